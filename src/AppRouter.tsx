import { ExpoRoot } from 'expo-router';

/** In its own file, so that Fast Refresh can replace the routes without restarting the app. */
export function AppRouter() {
  return <ExpoRoot context={require.context('../app')} />;
}
