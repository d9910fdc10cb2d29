import * as v from 'valibot';
import { ValidationError } from '../ValidationError';
import { quoteText } from './rowErrors';

/** Throws a `ValidationError` whose sentence starts with `describeSubject()` when `input` is invalid. */
export function parseWithSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  describeSubject: () => string,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new ValidationError(`${describeSubject()} ${describeIssue(result.issues[0])}.`);
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const { input, type, message } = issue;
  const fieldPath = v.getDotPath(issue);
  if (fieldPath === null) return type === 'check' ? message : 'is not in the expected format';
  if (input === undefined || input === null) return `has no “${fieldPath}”`;
  if (typeof input === 'object') return `has an invalid “${fieldPath}”`;
  return `has an invalid “${fieldPath}”: ${typeof input === 'string' ? quoteText(input) : JSON.stringify(input)}`;
}
