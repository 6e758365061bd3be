export { MainLayout as default } from '../../../features/shell/main-layout';

export const unstable_settings = { anchor: '(tabs)' };
