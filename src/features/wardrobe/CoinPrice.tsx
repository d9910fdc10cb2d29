import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoinIcon } from '../../ui/illustrations/CoinIcon';
import { Typography } from '../../ui/primitives/Typography';
import { spacing } from '../../ui/theme/spacing';
import type { TextVariant } from '../../ui/theme/textVariants';
import type { Tone } from '../../ui/theme/Theme';

interface CoinPriceProps {
  coinPrice: number;
  variant: TextVariant;
  tone: Tone;
}

export function CoinPrice({ coinPrice, variant, tone }: CoinPriceProps): ReactElement {
  return (
    <View style={styles.price}>
      <CoinIcon />
      <Typography variant={variant} tone={tone}>
        {coinPrice}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
