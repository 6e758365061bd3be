export { PlanEditorScreen as default } from '../../../../features/safety-plan/plan-editor-screen';
