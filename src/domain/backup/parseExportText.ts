import * as v from 'valibot';
import { ValidationError } from '../ValidationError';
import { FORMAT_HEADER } from './Backup';
import { parseWithSchema } from './parseWithSchema';
import { createRangeSchema } from './valueSchemas';

const FOREIGN_FILE_MESSAGE =
  'This is not an Inktrail export. Look for a file whose name starts with “inktrail” and ends in “.json”.';

const AppSchema = v.object({ app: v.literal(FORMAT_HEADER.app) });
const VersionSchema = v.object({ formatVersion: createRangeSchema(1) });

/** Returns the JSON value of `text`. Throws a `ValidationError` unless its header is one that this release reads. */
export function parseExportText(text: string): unknown {
  // trim() also removes a byte order mark.
  const value = parseJsonObject(text.trim());
  if (!v.is(AppSchema, value)) throw new ValidationError(FOREIGN_FILE_MESSAGE);

  const { formatVersion } = parseWithSchema(VersionSchema, value, () => 'The export');
  if (formatVersion > FORMAT_HEADER.formatVersion) {
    throw new ValidationError(
      'This export comes from a newer version of Inktrail. Update the app, then try again.',
    );
  }
  // Decoding puts U+FFFD in place of bytes that are not UTF-8. An export holds it only as an escape.
  if (text.includes('\uFFFD')) {
    throw new ValidationError(
      'Some letters are unreadable, because the file was not saved as UTF-8. Use the original export.',
    );
  }
  return value;
}

function parseJsonObject(json: string): unknown {
  if (json === '') throw new ValidationError('The file is empty. Copy or download it again.');
  if (!json.startsWith('{')) throw new ValidationError(FOREIGN_FILE_MESSAGE);
  try {
    return JSON.parse(json);
  } catch (error) {
    const message = json.endsWith('}')
      ? 'The file is damaged or cut off: it is not valid JSON. Use the original export.'
      : 'The end of the file is missing or damaged. Copy or download it again.';
    throw new ValidationError(message, { cause: error });
  }
}
