import type { ReactElement } from 'react';
import { SheetModal, type SheetControlProps, type SheetModalProps } from './SheetModal';
import { SheetScrollContent, type SheetScrollContentProps } from './SheetScrollContent';

type SheetProps = SheetControlProps & SheetScrollContentProps & Pick<SheetModalProps, 'confirmClose'>;

/**
 * A bottom sheet that is as high as its content and scrolls when that does not fit. Unmounting it closes it
 * with the same animation as `isOpen={false}`.
 *
 * Props reach `children` through a portal, one commit late. Keep the state of a controlled text input in a
 * component inside the sheet, or the caret can jump.
 */
export function Sheet({ isOpen, onClose, confirmClose, ...contentProps }: SheetProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal title={contentProps.title} onClose={onClose} confirmClose={confirmClose}>
      <SheetScrollContent {...contentProps} />
    </SheetModal>
  );
}
