import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';
import type { EquippedCosmetics } from '../../../domain/cosmetics/Cosmetic';
import { DecorativeSvg } from '../DecorativeSvg';
import { PALETTE } from '../illustrationPalette';
import type { AvatarExpression } from './AvatarExpression';
import { ExpressionSymbol } from './ExpressionSymbol';
import { Eyes } from './Eyes';
import { getAvatarLayers } from './getAvatarLayers';

interface AvatarProps {
  cosmetics: EquippedCosmetics;
  expression?: AvatarExpression;
  size: number;
}

/** A tilted head is also lowered, which keeps tall ears inside the canvas. */
const HEAD_TRANSFORMS: Record<AvatarExpression, string> = {
  idle: 'rotate(0)',
  happy: 'rotate(0)',
  asleep: 'translate(0 1.5) rotate(3 60 70)',
  puzzled: 'translate(0 2) rotate(-6 60 70)',
};

/**
 * Layers share a 120 × 120 canvas. Every character has the top of its head at (60, 24), its eyes at
 * (46, 52) and (74, 52) and its neck at (60, 77), so every accessory fits every character.
 */
export function Avatar({ cosmetics, expression = 'idle', size }: AvatarProps): ReactElement {
  const { Body, Scarf, Head, Glasses, Hat } = getAvatarLayers(cosmetics);
  return (
    <DecorativeSvg width={size} height={size} viewBox="0 0 120 120">
      <Ellipse cx={61} cy={115} rx={32} ry={4} fill={PALETTE.shadow} />
      <Body />
      <Scarf />
      <G transform={HEAD_TRANSFORMS[expression]}>
        <Head expression={expression} />
        <Eyes expression={expression} />
        {Glasses && <Glasses />}
        {Hat && <Hat />}
      </G>
      <ExpressionSymbol expression={expression} />
    </DecorativeSvg>
  );
}
