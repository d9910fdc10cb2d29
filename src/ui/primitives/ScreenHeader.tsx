import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../theme/textVariants';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title?: string;
  /** For a title over artwork. */
  titleColour?: string;
  /** Shows a button named "Back". */
  onBack?: () => void;
  /** Shows a button named "Close". */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  titleColour,
  onBack,
  onClose,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
      </View>
      {title !== undefined && (
        <Typography
          role="heading"
          variant="subheading"
          colour={titleColour}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={trailing ? styles.narrowTitle : styles.wideTitle}
        >
          {title}
        </Typography>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minTouchTarget,
  },
  trailing: { justifyContent: 'flex-end' },
  wideTitle: { maxWidth: '62%' },
  narrowTitle: { maxWidth: '40%' },
});
