import type { ReactElement } from 'react';
import type { OutlineEdit } from '../../domain/review/outlineEdits';
import { selectLineById, useReviewActions, useReviewState } from './reviewStore';
import { ToolbarButton, type ToolbarButtonProps } from './ToolbarButton';

interface OutlineEditButtonProps extends Pick<ToolbarButtonProps, 'label' | 'aria-label' | 'icon'> {
  lineId: string;
  edit: OutlineEdit;
}

/** Applies `edit` to a line, and is disabled while that edit is impossible. */
export function OutlineEditButton({ lineId, edit, ...buttonProps }: OutlineEditButtonProps): ReactElement {
  const { editOutline } = useReviewActions();
  const isDisabled = useReviewState(({ lines }) => {
    const selection = selectLineById(lines, lineId);
    return selection === null || edit(selection) === null;
  });
  return <ToolbarButton {...buttonProps} isDisabled={isDisabled} onPress={() => editOutline(lineId, edit)} />;
}
