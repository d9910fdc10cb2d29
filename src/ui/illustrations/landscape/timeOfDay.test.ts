import { getTimeOfDay } from './timeOfDay';

describe('getTimeOfDay', () => {
  it.each([
    [0, 'night'],
    [4, 'night'],
    [5, 'morning'],
    [11, 'morning'],
    [12, 'afternoon'],
    [16, 'afternoon'],
    [17, 'evening'],
    [20, 'evening'],
    [21, 'night'],
    [23, 'night'],
  ])('maps hour %i to %s', (hour, expected) => {
    expect(getTimeOfDay(hour)).toBe(expected);
  });
});
