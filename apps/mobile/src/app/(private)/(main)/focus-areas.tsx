export { FocusAreasScreen as default } from '../../../features/settings/focus-areas-screen';
