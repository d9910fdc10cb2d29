import { buildLine } from '../../../tests/helpers/scanText';
import { analyzePage } from './analyzePage';
import { planMarkerCrop } from './planMarkerCrop';
import type { RecognizedLine } from './RecognizedLine';

const planCrop = (...lines: RecognizedLine[]) =>
  planMarkerCrop(analyzePage(lines), { width: 2000, height: 2500 });

it('covers the space before and after the start of each row', () => {
  const crop = planCrop(buildLine('Milk', 400, 200), buildLine('Bread', 400, 600));

  expect(crop?.region).toEqual({ left: 220, top: 180, width: 300, height: 480 });
});

it('clips the region to whole pixels inside the image', () => {
  const crop = planCrop(buildLine('Milk', 10.5, 0.5), buildLine('Bread', 1950.5, 2470.5));

  expect(crop?.region).toEqual({ left: 0, top: 0, width: 2000, height: 2500 });
});

it('scales a large region down to a quarter of a megapixel', () => {
  const crop = planCrop(buildLine('Milk', 0, 0), buildLine('Bread', 1950, 2470));

  expect(crop?.outputSize).toEqual({ width: 447, height: 559 });
});

it('does not enlarge small handwriting', () => {
  expect(planCrop(buildLine('Milk', 400, 200, 20))?.outputSize).toEqual({ width: 150, height: 40 });
});

it('returns null when no row has geometry', () => {
  expect(planCrop({ text: 'Milk' })).toBeNull();
});

it('returns null when every row is outside the image', () => {
  expect(planCrop(buildLine('Milk', 9000, 200))).toBeNull();
});
