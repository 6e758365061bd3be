export { DisclaimerScreen as default } from '../../../features/legal/disclaimer-screen';
