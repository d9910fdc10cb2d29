import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DecorativeSvg } from '../DecorativeSvg';

const FADE_HEIGHT = 56;
const FADE_IN_SCROLL_RANGE = [8, 56];

interface HeaderScrimProps {
  colour: string;
  width: number;
  topInset: number;
  scrollOffset: SharedValue<number>;
}

/** Keeps the sky's colour behind the floating header once the scenery scrolls under it. */
export function HeaderScrim({ colour, width, topInset, scrollOffset }: HeaderScrimProps): ReactElement {
  const gradientId = useId();
  const height = topInset + FADE_HEIGHT;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_IN_SCROLL_RANGE, [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.scrim, animatedStyle]}>
      <DecorativeSvg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={topInset / height / 2} stopColor={colour} />
            <Stop offset={topInset / height} stopColor={colour} stopOpacity={0.82} />
            <Stop offset={1 - FADE_HEIGHT / height / 2} stopColor={colour} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colour} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </DecorativeSvg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0, pointerEvents: 'none' } });
