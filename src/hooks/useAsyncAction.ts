import { useRef, useState } from 'react';

import { showErrorToast } from '../components/ui/toast';

/**
 * Wraps a button's asynchronous work: ignores a second press while it runs, and shows
 * `failureMessage` in a toast when it rejects.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string,
) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...args)
      .catch(() => showErrorToast(failureMessage))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
