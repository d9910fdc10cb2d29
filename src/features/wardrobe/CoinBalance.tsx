import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import { CoinIcon } from '../../ui/illustrations/CoinIcon';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { MAX_HEADER_FONT_SCALE } from '../../ui/theme/textVariants';

export function CoinBalance({ coins }: { coins: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Balance: ${formatCount(coins, 'coin')}`} style={styles.balance}>
      <CoinIcon />
      <Typography
        variant="bodyStrong"
        tone={coins < 0 ? 'warning' : 'primary'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {coins.toLocaleString('en').replace('-', '−')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.minTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: layout.borderWidth,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadows.floating,
  },
}));
