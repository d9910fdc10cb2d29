import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Typography } from '../../ui/primitives/Typography';
import { motion } from '../../ui/theme/motion';
import { spacing } from '../../ui/theme/spacing';

const VISIBLE_DURATION_MS = 2500;

interface XpLabelProps {
  xp: number;
  onTimeout: () => void;
}

export function XpLabel({ xp, onTimeout }: XpLabelProps): ReactElement {
  const notifyTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timeoutId = setTimeout(() => notifyTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Animated.View entering={FadeInDown.duration(motion.fadeDurationMs)} style={styles.label}>
      <Typography variant="label" weight="semibold" tone="accent">
        +{xp} XP
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ label: { marginRight: spacing.lg } });
