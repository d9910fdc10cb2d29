import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { setLineKept } from '../../domain/review/lineEdits';
import { isLineKept } from '../../domain/review/lineOutcome';
import { Checkbox } from '../../ui/primitives/Checkbox';
import { Divider } from '../../ui/primitives/Divider';
import { Toggle } from '../../ui/primitives/Toggle';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { spacing } from '../../ui/theme/spacing';
import { LineDetails } from './LineDetails';
import { LineInput } from './LineInput';
import { LineToolbar } from './LineToolbar';
import { useReviewActions, useReviewState } from './reviewStore';

const INDENT_WIDTH = spacing.xl;

interface ReviewRowProps {
  lineId: string;
  /** Starts at 1. */
  lineNumber: number;
  /** Called when the row moves or changes size while it is active. */
  onActiveLayout: () => void;
}

export function ReviewRow({ lineId, lineNumber, onActiveLayout }: ReviewRowProps): ReactElement | null {
  const styles = useStyles();
  const line = useReviewState((state) => state.lines.find(({ id }) => id === lineId));
  const isActive = useReviewState((state) => state.activeLineId === lineId);
  const { editLine } = useReviewActions();
  const cursorIndexRef = useRef<number>(null);
  if (!line) return null;

  // An input reports no selection until the cursor leaves its initial position, the end of the text.
  const getCursorIndex = (): number => cursorIndexRef.current ?? line.title.length;
  const name = line.title.trim() || `line ${lineNumber}`;
  const indent = line.depth * INDENT_WIDTH;
  return (
    <View onLayout={isActive ? onActiveLayout : undefined} style={isActive && styles.activeRow}>
      <View style={[styles.content, { marginLeft: indent }]}>
        <Checkbox
          label={`Done: ${name}`}
          isChecked={line.isDone}
          onChange={(isDone) => editLine(lineId, (current) => ({ ...current, isDone }))}
        />
        <View style={styles.text}>
          <LineInput
            line={line}
            label={`Line ${lineNumber}`}
            isActive={isActive}
            getCursorIndex={getCursorIndex}
            onCursorChange={(cursorIndex) => {
              cursorIndexRef.current = cursorIndex;
            }}
          />
          <LineDetails line={line} />
        </View>
        <Toggle
          label={`Keep ${name}`}
          isOn={isLineKept(line)}
          onChange={(isKept) => editLine(lineId, (current) => setLineKept(current, isKept))}
        />
      </View>
      {isActive && <LineToolbar line={line} getCursorIndex={getCursorIndex} />}
      <Divider inset={isActive ? 0 : layout.dividerInset} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  activeRow: { backgroundColor: colours.accentContainer },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: (layout.minRowHeight - layout.minTouchTarget) / 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.sm },
}));
