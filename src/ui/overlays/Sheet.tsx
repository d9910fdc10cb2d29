import type { ReactElement } from 'react';
import { PreloadedSheet, type SheetProps } from './PreloadedSheet';

/**
 * A bottom sheet that is as high as its content and scrolls when that does not fit. Unmounting it closes it
 * with the same animation as `isOpen={false}`.
 *
 * Props reach `children` through a portal, one commit late. Keep the state of a controlled text input in a
 * component inside the sheet, or the caret can jump.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <PreloadedSheet {...props} /> : null;
}
