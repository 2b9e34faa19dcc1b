/** Resolves once `promise` settles, or after `timeoutMs`. Never rejects. */
export function waitForOutcome(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<'resolved' | 'rejected' | 'timedOut'> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('timedOut'), timeoutMs);
    void promise
      .then(
        () => resolve('resolved'),
        () => resolve('rejected'),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Awaits work whose failure must not stop the caller, and that the user cannot act on. */
export async function logOnFailure(
  operationName: string,
  promise: Promise<unknown>,
): Promise<void> {
  try {
    await promise;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
