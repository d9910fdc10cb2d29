import type { ReactElement } from 'react';
import { SheetModal, type SheetControlProps, type SheetModalProps } from './SheetModal';
import { SheetScrollContent, type SheetScrollContentProps } from './SheetScrollContent';

export type SheetProps = SheetControlProps & SheetScrollContentProps & Pick<SheetModalProps, 'confirmClose'>;

/**
 * A `Sheet` that mounts and measures its content before `isOpen`, so that opening only starts the animation.
 * It opens once: unmount it to close it.
 */
export function PreloadedSheet({
  isOpen,
  onClose,
  confirmClose,
  title,
  hasHeader,
  hasGutter,
  footer,
  children,
}: SheetProps): ReactElement {
  // A rest object for the content's props would change with `isOpen` and render the content again.
  return (
    <SheetModal isOpen={isOpen} title={title} onClose={onClose} confirmClose={confirmClose}>
      <SheetScrollContent title={title} hasHeader={hasHeader} hasGutter={hasGutter} footer={footer}>
        {children}
      </SheetScrollContent>
    </SheetModal>
  );
}
