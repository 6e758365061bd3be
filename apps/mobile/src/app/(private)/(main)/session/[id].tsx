export { SessionScreen as default } from '../../../../features/history/session-screen';
