import { isReadingLegible } from './isReadingLegible';

function toLines(...titles: string[]) {
  return titles.map((title) => ({ title }));
}

it('accepts words among numbers and punctuation', () => {
  expect(isReadingLegible(toLines('1.5 kg flour', 'CALL MUM!', 'Café at 10:30'), [])).toBe(true);
});

it('rejects a reading without lines', () => {
  expect(isReadingLegible([], [])).toBe(false);
});

it('rejects the reading of a sideways page', () => {
  expect(isReadingLegible(toLines('XxX | ©', 'oo ogo +', 'ERS la Re le x | +'), [])).toBe(false);
});

it('rejects the reading of an upside-down page', () => {
  expect(isReadingLegible(toLines('SaY2IMpUDS ably []', 'dow ay} jug [J'), [])).toBe(false);
});

it('rejects a stray word when an earlier reading had more', () => {
  expect(isReadingLegible(toLines('the'), toLines('2 x 500 g rice', '12 x 330 ml cola'))).toBe(false);
});
