import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactElement } from 'react';
import type { Tone } from '../theme/Theme';
import { useTheme } from '../theme/useTheme';

export type IconName = FeatherIconName;

const ICON_SIZES = { xs: 12, sm: 16, md: 20, lg: 24, xl: 28 } as const;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  /** Overrides `tone`. */
  colour?: string;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 'md', tone = 'primary', colour }: IconProps): ReactElement {
  const { toneColours } = useTheme();
  return <Feather aria-hidden name={name} size={ICON_SIZES[size]} color={colour ?? toneColours[tone]} />;
}
