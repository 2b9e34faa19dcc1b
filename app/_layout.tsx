import { ScreenSizeProvider } from '../src/components/ScreenSize';
import { RootLayout } from '../src/screens/root/RootLayout';

export { ErrorScreen as ErrorBoundary } from '../src/screens/root/ErrorScreen';

/** A deep link opens over Home, so that Back has somewhere to go. */
export const unstable_settings = { anchor: 'index' };

export default function Layout() {
  return (
    <ScreenSizeProvider>
      <RootLayout />
    </ScreenSizeProvider>
  );
}
