import { THEMES, type Theme } from './Theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(colour: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColourName = keyof Theme['colours'];
type ColourPair = [description: string, foreground: string, background: string];

const SURFACES: ColourName[] = ['background', 'surface', 'surfaceRaised'];
const CONTAINERS: ColourName[] = ['accentContainer', 'warningContainer', 'dangerContainer'];

const BACKGROUNDS_BY_TEXT_COLOUR: [ColourName, ColourName[]][] = [
  ['text', [...SURFACES, ...CONTAINERS]],
  ['textSecondary', [...SURFACES, ...CONTAINERS]],
  ['placeholder', [...SURFACES, 'accentContainer']],
  ['accentForeground', [...SURFACES, 'accentContainer']],
  ['warningForeground', [...SURFACES, ...CONTAINERS]],
  ['dangerForeground', [...SURFACES, ...CONTAINERS]],
  ['onAccent', ['accent', 'danger']],
  ['onForeground', ['accentForeground', 'warningForeground', 'dangerForeground']],
  ['paperText', ['paper']],
  ['paperTextSecondary', ['paper']],
  ['onToast', ['toast']],
  ['toastAction', ['toast']],
  ['toastDanger', ['toast']],
  ['onCamera', ['cameraBackground']],
];

function listColourPairs({ colours, areaColours, heatmapLevels }: Theme): ColourPair[] {
  return [
    ...BACKGROUNDS_BY_TEXT_COLOUR.flatMap(([text, backgrounds]) =>
      backgrounds.map((name): ColourPair => [`${text} on ${name}`, colours[text], colours[name]]),
    ),
    ...Object.entries(areaColours).flatMap(([area, values]): ColourPair[] => [
      ...SURFACES.map((name): ColourPair => [`${area} on ${name}`, values.foreground, colours[name]]),
      [`${area} on its container`, values.foreground, values.container],
      [`onAreaCard on the ${area} card`, colours.onAreaCard, values.cardFront],
    ]),
    ...heatmapLevels.map(({ text, fill }, index): ColourPair => [`heatmap level ${index}`, text, fill]),
  ];
}

describe.each([THEMES.light, THEMES.dark])('$scheme theme', (theme) => {
  it.each(listColourPairs(theme))(
    'gives %s a contrast of at least 4.5:1',
    (_description, foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
