import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/radii';
import { useSpringTransition } from '../theme/useSpringTransition';
import { PressableBase } from './PressableBase';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_DIAMETER = 20;
const THUMB_ON_OFFSET = TRACK_WIDTH - THUMB_DIAMETER - 2 * TRACK_PADDING;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const transition = useSpringTransition();
  const translateX = isOn ? THUMB_ON_OFFSET : 0;
  return (
    <PressableBase
      label={label}
      role="switch"
      feedback="platform"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, transition, { transform: [{ translateX }] }]} />
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colours.controlBorder,
  },
  activeTrack: { backgroundColor: colours.accent },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colours.onAccent,
  },
}));
