import { ValidationError } from '../../domain/ValidationError';

const SAVE_FAILURE_MESSAGE = 'That could not be saved. Check your free storage and try again.';

/** Returns the text to show for `error`. Only a `ValidationError` carries a message written for the user. */
export function getErrorMessage(error: unknown, failureMessage = SAVE_FAILURE_MESSAGE): string {
  return error instanceof ValidationError ? error.message : failureMessage;
}
