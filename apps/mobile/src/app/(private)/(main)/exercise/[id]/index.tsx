export { DetailScreen as default } from '../../../../../features/exercises/detail-screen';
