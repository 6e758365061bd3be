export { PrivateLayout as default } from '../../features/shell/private-layout';
