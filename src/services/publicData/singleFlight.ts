/** Returns a function that runs one task per key at a time; concurrent callers share its result. */
export function createSingleFlight<Result>() {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key: string, runTask: () => Promise<Result>): Promise<Result> => {
    let result = pendingResults.get(key);
    if (!result) {
      result = runTask().finally(() => pendingResults.delete(key));
      pendingResults.set(key, result);
    }
    return result;
  };
}
