import { ErrorScreen } from '../../features/shell/error-screen';

export { PrivateLayout as default } from '../../features/shell/private-layout';

// `screenErrorBoundary` wraps each screen. `ErrorBoundary` covers the sheets and dialogs above them.
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
export const ErrorBoundary = ErrorScreen;
