import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../theme/textVariants';
import type { Tone } from '../theme/Theme';
import { useTheme } from '../theme/useTheme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A theme colour that no tone names, such as an area's. Overrides `tone`. */
  colour?: string;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  tone = 'primary',
  colour,
  weight,
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { toneColours } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colour ?? toneColours[tone], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
