import type { AreaColour } from '../../domain/areas/Area';
import type { ColourScheme } from './colours';

export interface AreaColourValues {
  /** Text, icons and fills on the background, a surface or `container`. */
  foreground: string;
  container: string;
  /** The area card's front panel, under `onAreaCard` text. */
  cardFront: string;
  cardBack: string;
}

const CARDS = {
  blue: { cardFront: '#4268DD', cardBack: '#2F4BAD' },
  green: { cardFront: '#15845D', cardBack: '#0E6045' },
  amber: { cardFront: '#B55D12', cardBack: '#88440C' },
  violet: { cardFront: '#7F56D9', cardBack: '#5D3BAC' },
  rose: { cardFront: '#C93A76', cardBack: '#982756' },
  teal: { cardFront: '#0E7F92', cardBack: '#0A5D6B' },
  red: { cardFront: '#CC3F38', cardBack: '#992B26' },
  slate: { cardFront: '#617087', cardBack: '#445064' },
};

export const AREA_COLOUR_VALUES: Record<ColourScheme, Record<AreaColour, AreaColourValues>> = {
  light: {
    blue: { ...CARDS.blue, foreground: '#3159D6', container: '#E8EDFC' },
    green: { ...CARDS.green, foreground: '#047857', container: '#E0F4EB' },
    amber: { ...CARDS.amber, foreground: '#AB4F08', container: '#FDF0DA' },
    violet: { ...CARDS.violet, foreground: '#6D3FD0', container: '#F0EAFC' },
    rose: { ...CARDS.rose, foreground: '#BA2364', container: '#FCE8F1' },
    teal: { ...CARDS.teal, foreground: '#0B7083', container: '#DFF3F6' },
    red: { ...CARDS.red, foreground: '#BF2A24', container: '#FCEAE8' },
    slate: { ...CARDS.slate, foreground: '#4F5E75', container: '#EAEEF3' },
  },
  dark: {
    blue: { ...CARDS.blue, foreground: '#7C9CFF', container: '#292E42' },
    green: { ...CARDS.green, foreground: '#34D399', container: '#1F3733' },
    amber: { ...CARDS.amber, foreground: '#FBBF24', container: '#3C3421' },
    violet: { ...CARDS.violet, foreground: '#B69CFB', container: '#312C42' },
    rose: { ...CARDS.rose, foreground: '#F78DBB', container: '#3C2A36' },
    teal: { ...CARDS.teal, foreground: '#4CCFE0', container: '#21363D' },
    red: { ...CARDS.red, foreground: '#FB8A80', container: '#3D292C' },
    slate: { ...CARDS.slate, foreground: '#A8B5C8', container: '#2E3139' },
  },
};
