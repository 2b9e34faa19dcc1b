export { ErrorScreen as ErrorBoundary } from '../src/screens/root/ErrorScreen';
export { RootLayout as default } from '../src/screens/root/RootLayout';

/** A deep link opens over Home, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };
