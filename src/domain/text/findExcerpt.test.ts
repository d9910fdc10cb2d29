import { findExcerpt } from './findExcerpt';

it('keeps the case and accents of the text', () => {
  expect(findExcerpt('Meet at\nCafé Rouge', ['cafe'])).toBe('Meet at Café Rouge');
});

it('starts three words before the match', () => {
  expect(findExcerpt('Do not forget to bring the blue towel', ['towel'])).toBe('…bring the blue towel');
});

it('ends after twelve words', () => {
  expect(findExcerpt('1 2 3 4 5 6 7 8 9 10 11 12 13', ['1'])).toBe('1 2 3 4 5 6 7 8 9 10 11 12…');
});

it('returns null without a match', () => {
  expect(findExcerpt('Bring a towel', ['shoes'])).toBeNull();
});
