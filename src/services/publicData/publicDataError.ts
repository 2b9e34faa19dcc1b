export type FailureKind =
  /** No reply: the host is unreachable or the request timed out. */
  | 'unreachable'
  | 'providerFault'
  | 'badRequest'
  /** The key is missing, unknown, expired or not approved for the dataset. */
  | 'keyDenied'
  | 'quotaSpent'
  | 'rateLimited';

/** Holds no URL, request or provider text, because any of them can contain the service key. */
export class PublicDataError extends Error {
  override readonly name = 'PublicDataError';

  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
  }
}

export function hasFailureKind(error: unknown, ...kinds: FailureKind[]): error is PublicDataError {
  return error instanceof PublicDataError && kinds.includes(error.kind);
}
