import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooterRegistration } from '../../ui/overlays/useFooterRegistration';
import { Icon } from '../../ui/primitives/Icon';
import { IconButton } from '../../ui/primitives/IconButton';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useTheme } from '../../ui/theme/useTheme';

const SHUTTER_DIAMETER = 76;

interface CameraFooterProps {
  isReady: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onPickPhoto: () => void;
}

export function CameraFooter({
  isReady,
  isCapturing,
  onCapture,
  onPickPhoto,
}: CameraFooterProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const handleLayout = useFooterRegistration();
  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom: bottom + spacing.xl }]}>
      <View style={styles.note}>
        <Icon name="lock" size="sm" colour={colours.onCamera} />
        <Typography variant="bodySmall" colour={colours.onCamera} style={styles.noteText}>
          Read on your phone, then deleted
        </Typography>
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          <IconButton
            icon="image"
            label="Choose from photos"
            size="large"
            variant="overDarkScene"
            isDisabled={isCapturing}
            onPress={onPickPhoto}
            style={styles.pickerButton}
          />
        </View>
        <PressableBase
          label="Take photo"
          isDisabled={!isReady || isCapturing}
          onPress={onCapture}
          style={styles.shutter}
        >
          <View style={styles.shutterFill} />
        </PressableBase>
        <View style={styles.side} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  footer: {
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colours.cameraScrim,
  },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  pickerButton: { borderRadius: radii.lg, backgroundColor: colours.cameraControl },
  shutter: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderRadius: radii.pill,
    borderColor: colours.onCamera,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.onCamera },
}));
