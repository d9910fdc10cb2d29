import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import type { AvatarExpression } from '../../ui/illustrations/avatar/AvatarExpression';
import { useEquippedCosmetics } from './useEquippedCosmetics';

const EMPTY_STATE_SIZE = 140;

interface UserAvatarProps {
  expression?: AvatarExpression;
  size?: number;
}

/** The avatar with the user's equipped cosmetics. */
export function UserAvatar({ expression, size = EMPTY_STATE_SIZE }: UserAvatarProps): ReactElement {
  const cosmetics = useEquippedCosmetics();
  if (!cosmetics) return <View style={{ width: size, height: size }} />;
  return <Avatar cosmetics={cosmetics} expression={expression} size={size} />;
}
