import { parseQuickAddText } from './parseQuickAddText';
import type { QuickAddField } from './QuickAddResult';

const AREAS = [
  { id: 'kitchen', name: 'Kitchen' },
  { id: 'refit', name: 'Kitchen refit' },
  { id: 'cafe', name: 'Café' },
  { id: 'code', name: 'C++' },
];

function parseText(text: string, ignoredFields: QuickAddField[] = []) {
  return parseQuickAddText(text, {
    now: new Date('2027-05-11T09:00'),
    dayStartHour: 4,
    areas: AREAS,
    ignoredFields,
  });
}

describe('matches', () => {
  it('locates each phrase in text order', () => {
    const text = '🧱 Tile on Friday at 3pm !high #kitchen weekly, remind me 5 min before';

    const phrases = parseText(text).matches.map(({ field, start, end }) => [field, text.slice(start, end)]);

    expect(phrases).toEqual([
      ['date', 'on Friday'],
      ['time', 'at 3pm'],
      ['priority', '!high'],
      ['area', '#kitchen'],
      ['repeat', 'weekly'],
      ['reminder', 'remind me 5 min before'],
    ]);
  });

  it('has no date match when a time implies the date', () => {
    expect(parseText('Swim 3pm')).toStrictEqual({
      title: 'Swim',
      dueDate: '2027-05-11',
      dueTime: '15:00',
      matches: [{ field: 'time', start: 5, end: 8 }],
    });
  });
});

describe('title', () => {
  it.each([
    ['Haircut, Thursday, 10am', 'Haircut'],
    ['Haircut - Thursday - !low', 'Haircut'],
    ['Haircut (Thursday 10am)', 'Haircut'],
    ['Thursday: haircut', 'haircut'],
    ['Call Al on Friday about the lease', 'Call Al about the lease'],
    ['Call Al tomorrow, ask about keys.', 'Call Al, ask about keys.'],
  ])('of "%s" is "%s"', (text, expected) => {
    expect(parseText(text).title).toBe(expected);
  });

  it.each([
    ['is empty', ''],
    ['consists only of details', 'tomorrow 3pm'],
    ['quotes the phrase', 'Print "closed on Friday for repairs" sign'],
    ['is far above the title limit', `${'word '.repeat(100)}tomorrow`],
  ])('is the whole text when the text %s', (_, text) => {
    expect(parseText(text)).toStrictEqual({ title: text, matches: [] });
  });
});

describe('area', () => {
  it('prefers the longest name', () => {
    expect(parseText('Order tiles #kitchen refit')).toMatchObject({ title: 'Order tiles', areaId: 'refit' });
  });

  it('ignores case and accents', () => {
    expect(parseText('#CAFE order beans')).toMatchObject({ title: 'order beans', areaId: 'cafe' });
  });

  it('matches symbols in a name literally', () => {
    expect(parseText('Revise templates #c++').areaId).toBe('code');
  });

  it('leaves an unknown tag in the title', () => {
    expect(parseText('Close issue #12')).toStrictEqual({ title: 'Close issue #12', matches: [] });
  });
});

describe('ignoredFields', () => {
  it('returns the date words to the title and keeps the time', () => {
    expect(parseText('Swim fri at 3pm', ['date'])).toMatchObject({
      title: 'Swim fri',
      dueDate: '2027-05-11',
      dueTime: '15:00',
    });
  });

  it('returns the time words to the title and keeps the date', () => {
    expect(parseText('Swim fri at 3pm', ['time'])).toStrictEqual({
      title: 'Swim at 3pm',
      dueDate: '2027-05-14',
      matches: [{ field: 'date', start: 5, end: 8 }],
    });
  });
});
