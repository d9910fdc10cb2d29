import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '../../domain/text/formatCount';
import { Card } from '../../ui/primitives/Card';
import { ScreenScrollView } from '../../ui/primitives/ScreenScrollView';
import { SectionLabel } from '../../ui/primitives/SectionLabel';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import { AddLineRow } from './AddLineRow';
import { ImportTarget } from './ImportTarget';
import { ReviewBanners } from './ReviewBanners';
import { ReviewRow } from './ReviewRow';
import { useReviewState } from './reviewStore';

/** The height of a line's note and toolbar and of the footer, which lie between the cursor and the keyboard. */
const CURSOR_CLEARANCE = 204;

/** With large text the toolbar wraps and the footer grows, but the cursor must stay on the screen. */
const MAX_CLEARANCE_SCALE = 1.5;

export function ReviewList(): ReactElement {
  const lineIds = useReviewState(useShallow((state) => state.lines.map((line) => line.id)));
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bottomOffset = CURSOR_CLEARANCE * Math.min(useWindowDimensions().fontScale, MAX_CLEARANCE_SCALE);

  return (
    <ScreenScrollView ref={scrollViewRef} bottomOffset={bottomOffset}>
      <ImportTarget />
      <ReviewBanners />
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
      <Typography variant="caption" tone="secondary" align="center" style={styles.hint}>
        Tap a line to correct, merge, split or move it.
      </Typography>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: spacing.md, paddingRight: spacing.xl },
  hint: { marginTop: spacing.md },
  card: { padding: 0, overflow: 'hidden' },
});
