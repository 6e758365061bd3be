export { ProgrammeDayScreen as default } from '../../../../../features/programmes/programme-day-screen';
