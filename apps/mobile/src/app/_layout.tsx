export { RootErrorScreen as ErrorBoundary } from '../features/shell/root-error-screen';
export { RootLayout as default } from '../features/shell/root-layout';

export const unstable_settings = { anchor: '(private)' };
