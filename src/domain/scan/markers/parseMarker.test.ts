import { parseMarker } from './parseMarker';

describe.each([
  ['done', ['☑', '☒', '✓', '✔️', '[x]', '[X]', '(x)', 'X]', '- [x]', '1. ✓']],
  ['box', ['☐', '□', '○', '[ ]', '[]', '( )', '[J', '[1', '[OJ', 'L]', '- [ ]']],
  ['number', ['1.', '1 .', '12)', '(3)', 'a)', '②']],
  ['bullet', ['-', '–', '•', '*', '>', '->', '→']],
])('a %s marker', (marker, prefixes) => {
  it.each(prefixes)('is removed when written as %s', (prefix) => {
    expect(parseMarker(`${prefix} Pay rent`)).toMatchObject({ marker, text: 'Pay rent' });
  });
});

it.each(['-Milk', '1.Milk', '☐Milk'])('needs no space after the marker in %s', (text) => {
  expect(parseMarker(text).text).toBe('Milk');
});

it('reads a tick after the title', () => {
  expect(parseMarker('- Pay rent ✓')).toEqual({ marker: 'done', text: 'Pay rent' });
});

it('reports the value of a list number', () => {
  expect(parseMarker('12. Pay rent').listNumber).toBe(12);
});

it('keeps a quantity after a marker', () => {
  expect(parseMarker('2. 1.5 kg flour').text).toBe('1.5 kg flour');
});

it.each(['3 eggs', 'X-ray results', '[Work] Send invoice', '(020) 7946 0000', '+44 office', '-5 offset'])(
  'finds no marker in %s',
  (text) => {
    expect(parseMarker(text)).toEqual({ marker: null, text });
  },
);
