import { parseAmbiguousMarker } from './parseAmbiguousMarker';
import { parseMarker } from './parseMarker';

/** Returns the part of `fragmentText` that cannot be a marker. */
export function removePossibleMarkers(fragmentText: string): string {
  const { marker, text } = parseMarker(fragmentText);
  return marker ? text : (parseAmbiguousMarker(text)?.text ?? text);
}
