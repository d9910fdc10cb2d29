import * as fc from 'fast-check';
import { buildLine, buildPage, parseLines } from '../../../tests/helpers/scanText';
import { analyzePage } from './analyzePage';
import { buildChecklist } from './buildChecklist';

const buildOpenLine = (title: string) => ({ title, isDone: false, depth: 0, exclusionReason: null });

it('keeps every line of a plain list', () => {
  const titles = ['Buy milk', 'Call the bank', 'Pay rent', 'Water the plants', 'Book a table', 'Gym'];

  expect(parseLines(buildPage(...titles))).toEqual(titles.map(buildOpenLine));
});

it('leaves titles that begin like a marker intact and open', () => {
  const titles = ['1.5 kg flour', '3 eggs', 'X-ray results', '10:30 dentist'];

  expect(parseLines(buildPage(...titles))).toEqual(titles.map(buildOpenLine));
});

it('applies a tick that was recognized as a separate line', () => {
  const lines = [buildLine('[x]', 20, 100), buildLine('Pay rent', 140, 103)];

  expect(parseLines(lines)).toEqual([{ ...buildOpenLine('Pay rent'), isDone: true }]);
});

it('keeps the first 100 lines and counts the rest', () => {
  const titles = Array.from({ length: 3000 }, (_, index) => `Task ${index}`);

  expect(buildChecklist(analyzePage(buildPage(...titles)), [])).toEqual({
    lines: titles.slice(0, 100).map(buildOpenLine),
    omittedLineCount: 2900,
  });
});

describe('with arbitrary geometry', () => {
  const coordinate = fc.oneof({ arbitrary: fc.integer({ min: 0, max: 600 }), weight: 20 }, fc.double());
  const frame = fc.record({ left: coordinate, top: coordinate, width: coordinate, height: fc.nat(60) });
  const text = fc.constantFrom('Milk', '☐ Milk', '- milk and', 'Milk:', 'Monday', '[x]', '7', '');
  const page = fc.array(fc.record({ text, frame }, { requiredKeys: ['text'] }), {
    maxLength: 40,
    size: 'max',
  });

  it('never nests a line more than one level below the previous line', () => {
    fc.assert(
      fc.property(page, (lines) => {
        const depths = parseLines(lines).map((line) => line.depth);

        expect(depths.filter((depth, index) => depth > (depths[index - 1] ?? -1) + 1)).toEqual([]);
      }),
    );
  });

  it('neither loses nor repeats a word', () => {
    const countWords = (value: unknown) => JSON.stringify(value).match(/milk/gi)?.length;

    fc.assert(
      fc.property(page, (lines) => {
        expect(countWords(parseLines(lines))).toBe(countWords(lines));
      }),
    );
  });
});
