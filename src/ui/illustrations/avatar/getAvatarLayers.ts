import type { ComponentType } from 'react';
import type { EquippedCosmetics } from '../../../domain/cosmetics/Cosmetic';
import { GreenScarf, SCARVES } from './accessories/scarves';
import type { ExpressionProps } from './AvatarExpression';
import { FoxBody, FoxHead } from './characters/fox';

interface AvatarLayers {
  Body: ComponentType;
  Head: ComponentType<ExpressionProps>;
  Scarf: ComponentType;
  Glasses?: ComponentType;
  Hat?: ComponentType;
}

export function getAvatarLayers({ scarf = '' }: EquippedCosmetics): AvatarLayers {
  return { Body: FoxBody, Head: FoxHead, Scarf: SCARVES[scarf] ?? GreenScarf };
}
