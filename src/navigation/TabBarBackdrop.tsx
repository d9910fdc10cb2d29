import { colord } from 'colord';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../ui/theme/createThemedStyles';
import { useTabBarClearance } from '../ui/theme/useTabBarClearance';

/** Fades out the list rows that scroll behind the tab bar. */
export function TabBarBackdrop(): ReactElement {
  const styles = useStyles();
  const height = useTabBarClearance();
  return <View style={[styles.backdrop, { height }]} />;
}

const useStyles = createThemedStyles(({ colours: { background } }) => ({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
    backgroundImage: `linear-gradient(${colord(background).alpha(0).toHex()}, ${background} 20%)`,
  },
}));
