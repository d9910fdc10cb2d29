import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { COLOURS } from '../../theme/colours';
import { LANDSCAPE_FOREGROUNDS, LANDSCAPE_PALETTE } from './landscapePalette';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

const BUTTON_BACKGROUNDS = {
  overLightScene: COLOURS.light.lightSceneControl,
  overDarkScene: COLOURS.light.darkSceneControl,
};

function compositeColours(translucentColour: string, opaqueColour: string) {
  const top = colord(translucentColour).toRgb();
  const bottom = colord(opaqueColour).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

describe.each(['morning', 'afternoon', 'evening', 'night'] as const)('the %s foreground', (timeOfDay) => {
  const colours = LANDSCAPE_PALETTE[timeOfDay];
  const { text, buttonVariant, statusBarStyle } = LANDSCAPE_FOREGROUNDS[timeOfDay];

  it.each(['skyTop', 'skyMiddle'] as const)('has readable text on %s', (colourName) => {
    expect(colord(text).contrast(colours[colourName])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['skyTop', 'skyMiddle', 'skyHorizon'] as const)('has readable buttons on %s', (colourName) => {
    const background = compositeColours(BUTTON_BACKGROUNDS[buttonVariant], colours[colourName]);

    expect(colord(text).contrast(background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has a status bar style that contrasts with skyTop', () => {
    expect(statusBarStyle).toBe(colord(colours.skyTop).isDark() ? 'light' : 'dark');
  });
});
