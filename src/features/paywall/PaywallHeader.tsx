import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { Avatar } from '../../ui/illustrations/avatar/Avatar';
import { Landscape } from '../../ui/illustrations/landscape/Landscape';
import { LANDSCAPE_FOREGROUNDS } from '../../ui/illustrations/landscape/landscapePalette';
import { IconButton } from '../../ui/primitives/IconButton';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';

/** `height` is measured from the top safe-area inset. */
const REGULAR_SIZES = { height: 164, avatarSize: 124 };
const COMPACT_SIZES = { height: 100, avatarSize: 76 };

const PREMIUM_COSMETICS: EquippedCosmetics = { hat: 'hat-crown' };

interface PaywallHeaderProps {
  isCompact: boolean;
  onClose: () => void;
}

export function PaywallHeader({ isCompact, onClose }: PaywallHeaderProps): ReactElement {
  const { scheme, colours } = useTheme();
  const timeOfDay = scheme === 'dark' ? 'evening' : 'morning';
  const { top } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { height, avatarSize } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View>
      <Landscape
        timeOfDay={timeOfDay}
        width={width}
        height={top + height}
        backgroundColour={colours.background}
      />
      <View style={styles.avatar}>
        <Avatar cosmetics={PREMIUM_COSMETICS} expression="happy" size={avatarSize} />
      </View>
      <IconButton
        icon="x"
        label="Close"
        variant={LANDSCAPE_FOREGROUNDS[timeOfDay].buttonVariant}
        onPress={onClose}
        style={[styles.closeButton, { top: top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
  closeButton: { position: 'absolute', left: spacing.gutter },
});
