/** A refused input or operation. Its `message` is written for the user and is shown unchanged. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
}

/** Throws a `ValidationError` unless `errorMessage` is null. */
export function assertNoError(errorMessage: string | null): void {
  if (errorMessage !== null) throw new ValidationError(errorMessage);
}
