import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { BOARDS } from '../../../../domain/boards/boardCatalogue';
import { COSMETICS } from '../../../../domain/cosmetics/cosmeticCatalogue';
import { getBoardStyle } from './getBoardStyle';

extend([a11yPlugin]);

const THEME_IDS = [undefined, ...COSMETICS.filter(({ slot }) => slot === 'theme').map(({ id }) => id)];
const CASES = BOARDS.flatMap(({ landscape }) =>
  (['light', 'dark'] as const).map((scheme) => ({ landscape, scheme })),
);

describe.each(CASES)('$landscape in the $scheme scheme', ({ landscape, scheme }) => {
  const styles = THEME_IDS.map((themeId) => getBoardStyle(landscape, { scheme, themeId }));
  const frozenStyle = getBoardStyle(landscape, { scheme, isFrozen: true });

  it('has a different ground colour with each theme in the shop', () => {
    expect(new Set(styles.map(({ colours }) => colours.ground)).size).toBe(THEME_IDS.length);
  });

  it('gives header text a contrast of at least 4.5:1 on the top of the sky', () => {
    const ratios = [...styles, frozenStyle].map(({ colours, headerTextColour }) =>
      colord(headerTextColour).contrast(colours.skyTop),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

it('desaturates the checkpoints of a frozen board', () => {
  const { markerColours } = getBoardStyle('desert', { scheme: 'light', isFrozen: true });

  expect(colord(markerColours.checkpoint).toHsv().s).toBeLessThan(20);
});
