export { ProgrammeScreen as default } from '../../../../../features/programmes/programme-screen';
