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

const HEAD_ROTATION_DEGREES: Record<AvatarExpression, number> = { idle: 0, happy: 0, asleep: 3, puzzled: -7 };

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
      <G transform={`rotate(${HEAD_ROTATION_DEGREES[expression]} 60 70)`}>
        <Head expression={expression} />
        <Eyes expression={expression} />
        {Glasses && <Glasses />}
        {Hat && <Hat />}
      </G>
      <ExpressionSymbol expression={expression} />
    </DecorativeSvg>
  );
}
