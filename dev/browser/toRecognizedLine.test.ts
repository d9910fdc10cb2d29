import { toRecognizedLine } from './toRecognizedLine';

const LINE = {
  text: 'Buy oat milk\n',
  bbox: { x0: 10, y0: 100, x1: 210, y1: 150 },
  baseline: { x0: 10, y0: 140, x1: 210, y1: 150 },
};

it('removes the trailing line break', () => {
  expect(toRecognizedLine(LINE).text).toBe('Buy oat milk');
});

it('converts the bounding box to a frame', () => {
  expect(toRecognizedLine(LINE).frame).toEqual({ left: 10, top: 100, width: 200, height: 50 });
});

it('gives the corner points the slope of the baseline', () => {
  expect(toRecognizedLine(LINE).cornerPoints).toEqual([
    { x: 10, y: 100 },
    { x: 210, y: 110 },
    { x: 210, y: 150 },
    { x: 10, y: 140 },
  ]);
});
