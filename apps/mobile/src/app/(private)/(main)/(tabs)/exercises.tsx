export { StartupScreen as default } from '../../../../features/shell/startup-screen';
