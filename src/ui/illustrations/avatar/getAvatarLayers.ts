import type { ComponentType } from 'react';
import type { EquippedCosmetics } from '../../../domain/cosmetics/Cosmetic';
import { GLASSES } from './accessories/glasses';
import { HATS } from './accessories/hats';
import { GreenScarf, SCARVES } from './accessories/scarves';
import type { ExpressionProps } from './AvatarExpression';
import { BearBody, BearHead } from './characters/bear';
import { FoxBody, FoxHead } from './characters/fox';
import { OwlBody, OwlHead } from './characters/owl';
import { RabbitBody, RabbitHead } from './characters/rabbit';
import { RaccoonBody, RaccoonHead } from './characters/raccoon';

interface CharacterLayers {
  Body: ComponentType;
  Head: ComponentType<ExpressionProps>;
}

interface AvatarLayers extends CharacterLayers {
  Scarf: ComponentType;
  Glasses: ComponentType | undefined;
  Hat: ComponentType | undefined;
}

const DEFAULT_CHARACTER: CharacterLayers = { Body: FoxBody, Head: FoxHead };

const CHARACTERS: Record<string, CharacterLayers> = {
  'character-rabbit': { Body: RabbitBody, Head: RabbitHead },
  'character-bear': { Body: BearBody, Head: BearHead },
  'character-raccoon': { Body: RaccoonBody, Head: RaccoonHead },
  'character-owl': { Body: OwlBody, Head: OwlHead },
};

export function getAvatarLayers(cosmetics: EquippedCosmetics): AvatarLayers {
  const { character = '', scarf = '', glasses = '', hat = '' } = cosmetics;
  return {
    ...(CHARACTERS[character] ?? DEFAULT_CHARACTER),
    Scarf: SCARVES[scarf] ?? GreenScarf,
    Glasses: GLASSES[glasses],
    Hat: HATS[hat],
  };
}
