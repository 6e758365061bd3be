export { NewPlanScreen as default } from '../../../../features/plans/editor/plan-editor-screens';
