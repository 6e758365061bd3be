export { ProgrammeListScreen as default } from '../../../features/programmes/programme-list-screen';
