import * as v from 'valibot';
import { ValidationError } from '../ValidationError';
import { FORMAT_HEADER } from './Backup';
import { parseWithSchema } from './parseWithSchema';
import { createRangeSchema } from './valueSchemas';

const FOREIGN_FILE_MESSAGE =
  'This is not an Inktrail export. Look for a file whose name starts with “inktrail” and ends in “.json”.';
const ENCODING_MESSAGE =
  'Some letters are unreadable, because the file was not saved as UTF-8. Use the original export.';

/** A UTF-16 byte order mark and an opening brace, decoded as UTF-8. */
const UTF_16_OBJECT_START = /^\uFFFD{2}\0?\{/;

const AppSchema = v.object({ app: v.literal(FORMAT_HEADER.app) });
const VersionSchema = v.object({ formatVersion: createRangeSchema(1) });

/** Returns the JSON value of `text`. Throws a `ValidationError` unless its header is one that this release reads. */
export function parseExportText(text: string): unknown {
  // trim() also removes a byte order mark.
  const value = parseJson(text.trim());
  if (!v.is(AppSchema, value)) throw new ValidationError(FOREIGN_FILE_MESSAGE);

  const { formatVersion } = parseWithSchema(VersionSchema, value, () => 'The export');
  if (formatVersion > FORMAT_HEADER.formatVersion) {
    throw new ValidationError(
      'This export comes from a newer version of Inktrail. Update the app, then try again.',
    );
  }
  // Decoding puts U+FFFD in place of bytes that are not UTF-8. An export holds it only as an escape.
  if (text.includes('\uFFFD')) throw new ValidationError(ENCODING_MESSAGE);
  return value;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new ValidationError(describeInvalidJson(json), { cause: error });
  }
}

function describeInvalidJson(json: string): string {
  if (json === '') return 'The file is empty. Copy or download it again.';
  if (UTF_16_OBJECT_START.test(json)) return ENCODING_MESSAGE;
  if (!json.startsWith('{') && !json.includes('"formatVersion"')) return FOREIGN_FILE_MESSAGE;
  return json.endsWith('}')
    ? 'The file is damaged or cut off: it is not valid JSON. Use the original export.'
    : 'The end of the file is missing or damaged. Copy or download it again.';
}
