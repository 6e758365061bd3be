export { EditPlanScreen as default } from '../../../../../features/plans/editor/plan-editor-screens';
