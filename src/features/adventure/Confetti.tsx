import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PALETTE } from '../../ui/illustrations/illustrationPalette';

const PARTICLE_COUNT = 30;
const DURATION_MS = 1700;
const MAX_SPREAD = { x: 210, y: 110 };
const FALL_DISTANCE = 130;
const FADE_OUT_RANGE = [0.7, 1];
const SPIN_RADIANS = 3 * Math.PI;
/** Successive multiples of this angle cover a circle evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const COLOURS = [
  PALETTE.gold,
  PALETTE.greenLight,
  PALETTE.red,
  PALETTE.blueLight,
  PALETTE.orange,
  PALETTE.pink,
];

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  angle: index * GOLDEN_ANGLE,
  distanceRatio: Math.cbrt((index + 1) / PARTICLE_COUNT),
  colour: COLOURS[index % COLOURS.length],
}));

type ParticleProps = (typeof PARTICLES)[number] & { elapsedRatio: SharedValue<number> };

/** One burst from the centre of the parent. */
export function Confetti(): ReactElement {
  const elapsedRatio = useSharedValue(0);
  useEffect(() => {
    elapsedRatio.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [elapsedRatio]);
  return (
    <View testID="confetti" style={styles.origin}>
      {PARTICLES.map((particle) => (
        <Particle key={particle.angle} {...particle} elapsedRatio={elapsedRatio} />
      ))}
    </View>
  );
}

function Particle({ angle, distanceRatio, colour, elapsedRatio }: ParticleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const time = elapsedRatio.get();
    const spreadRatio = distanceRatio * (1 - (1 - time) ** 4);
    return {
      opacity: interpolate(time, FADE_OUT_RANGE, [1, 0], 'clamp'),
      transform: [
        { translateX: Math.cos(angle) * MAX_SPREAD.x * spreadRatio },
        { translateY: Math.sin(angle) * MAX_SPREAD.y * spreadRatio + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + Math.cos(angle) * SPIN_RADIANS * time}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor: colour }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
