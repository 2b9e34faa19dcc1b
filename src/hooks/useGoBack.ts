import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to Home when a deep link opened the screen with nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
