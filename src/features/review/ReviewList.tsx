import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';
import { MAX_CHECKLIST_LINE_COUNT } from '../../domain/scan/Checklist';
import { formatCount } from '../../domain/text/formatCount';
import { Banner } from '../../ui/primitives/Banner';
import { Card } from '../../ui/primitives/Card';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { spacing } from '../../ui/theme/spacing';
import { AddLineRow } from './AddLineRow';
import { ImportTarget } from './ImportTarget';
import { ReviewRow } from './ReviewRow';
import { useReviewState } from './reviewStore';

/** The height of a line's note and toolbar and of the footer, which lie between the cursor and the keyboard. */
const CURSOR_CLEARANCE = 204;

export function ReviewList(): ReactElement {
  const lineIds = useReviewState(useShallow((state) => state.lines.map((line) => line.id)));
  const omittedLineCount = useReviewState((state) => state.omittedLineCount);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <ScreenScrollView ref={scrollViewRef} bottomOffset={CURSOR_CLEARANCE}>
      <ImportTarget />
      {omittedLineCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(omittedLineCount, 'line')} left out. One scan holds the first ${MAX_CHECKLIST_LINE_COUNT}.`}
          style={styles.banner}
        />
      )}
      <SectionLabel
        label={formatCount(lineIds.length, 'line')}
        trailingLabel="Keep"
        style={styles.sectionLabel}
      />
      <Card style={styles.card}>
        {lineIds.map((lineId, index) => (
          <ReviewRow
            key={lineId}
            lineId={lineId}
            lineNumber={index + 1}
            onActiveLayout={() => scrollViewRef.current?.assureFocusedInputVisible()}
          />
        ))}
        <AddLineRow />
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
  sectionLabel: { paddingTop: spacing.md, paddingRight: spacing.xl },
  card: { padding: 0, overflow: 'hidden' },
});
