import { useEffect, useState } from 'react';

export const DOUBLE_TAP_WINDOW_MS = 300;

/** True just after mounting, when a press is the second tap on a button that was in the same spot. */
export function useIsInDoubleTapWindow(): boolean {
  const [isInWindow, setIsInWindow] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsInWindow(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isInWindow;
}
