import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';

interface DecorativeSvgProps {
  width: number;
  height: number;
  viewBox?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An SVG root that screen readers skip and touches pass through. */
export function DecorativeSvg({ width, height, viewBox, style, children }: DecorativeSvgProps): ReactElement {
  return (
    <View aria-hidden style={[{ width, height, pointerEvents: 'none' }, style]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
