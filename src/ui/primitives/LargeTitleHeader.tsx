import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../theme/textVariants';
import { Typography } from './Typography';

interface LargeTitleHeaderProps {
  title: string;
  /** One short line above the title. */
  caption?: string;
  /** For text over artwork. */
  textColour?: string;
  trailing?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeTitleHeader({
  title,
  caption,
  textColour,
  trailing,
}: LargeTitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {caption !== undefined && (
          <Typography
            variant="label"
            tone="secondary"
            colour={textColour}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {caption}
          </Typography>
        )}
        <Typography
          role="heading"
          variant="largeTitle"
          colour={textColour}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Typography>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
