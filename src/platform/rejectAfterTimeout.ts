export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`The operation did not settle within ${timeoutMs} ms`);
  }
}

/**
 * Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`.
 * The operation is not cancelled, so the caller must dispose of a late result.
 */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
