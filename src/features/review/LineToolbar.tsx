import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { indentLine, moveLineDown, moveLineUp, outdentLine } from '../../domain/review/outlineEdits';
import type { ReviewLine } from '../../domain/review/Review';
import { useToast } from '../../ui/overlays/useToast';
import { spacing } from '../../ui/theme/spacing';
import { OutlineEditButton } from './OutlineEditButton';
import { selectLineById, useReviewActions, useReviewState } from './reviewStore';
import { ToolbarButton } from './ToolbarButton';

const OUTLINE_BUTTONS = [
  { label: 'Outdent', icon: 'chevrons-left', edit: outdentLine },
  { label: 'Indent', icon: 'chevrons-right', edit: indentLine },
  { label: 'Up', 'aria-label': 'Move up', icon: 'arrow-up', edit: moveLineUp },
  { label: 'Down', 'aria-label': 'Move down', icon: 'arrow-down', edit: moveLineDown },
] as const;

interface LineToolbarProps {
  line: ReviewLine;
  getCursorIndex: () => number;
}

export function LineToolbar({ line, getCursorIndex }: LineToolbarProps): ReactElement | null {
  const lineId = line.id;
  const lines = useReviewState((state) => state.lines);
  const { mergeLine, splitLine } = useReviewActions();
  const { showToast } = useToast();
  const selection = selectLineById(lines, lineId);
  if (selection === null) return null;

  function splitAtCursor(): void {
    const cursorIndex = getCursorIndex();
    if (cursorIndex > 0 && cursorIndex < line.title.trimEnd().length) splitLine(lineId, cursorIndex);
    else showToast({ message: 'Tap the text where it should split, then tap Split.' });
  }

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        label="Merge"
        aria-label="Merge with the line above"
        icon="minimize-2"
        isDisabled={selection.before.length === 0}
        onPress={() => mergeLine(lineId)}
      />
      <ToolbarButton label="Split" aria-label="Split at the cursor" icon="scissors" onPress={splitAtCursor} />
      {OUTLINE_BUTTONS.map((button) => (
        <OutlineEditButton key={button.label} {...button} lineId={lineId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
