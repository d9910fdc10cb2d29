import { buildCandidate, buildLineContext } from '../../../tests/helpers/reviews';
import type { MatchCandidate } from './MatchCandidate';
import { findMatchOptions } from './matchIndex';

function isOption(text: string, candidate: MatchCandidate) {
  const { matchIndex, time } = buildLineContext([candidate]);
  return findMatchOptions(matchIndex, text, time).length > 0;
}

it.each(['Watr the plnts', 'Waterr the plannts', 'Woter fhe plants'])(
  'finds a task misread as "%s"',
  (text) => {
    expect(isOption(text, buildCandidate('Water the plants'))).toBe(true);
  },
);

it('finds a task that kept the time in its title', () => {
  expect(isOption('Call dentist 3pm', buildCandidate('Call dentist 3pm'))).toBe(true);
});

it('finds a task whose time suggestion was accepted', () => {
  expect(isOption('Call dentist 3pm', buildCandidate('Call dentist', { dueTime: '15:00' }))).toBe(true);
});

it('reads "tomorrow" as of the day on which the task was imported', () => {
  const candidate = buildCandidate('Pay rent', {
    createdAt: '2027-05-09T09:00:00.000Z',
    originalDueDate: '2027-05-10',
  });

  expect(isOption('Pay rent tomorrow', candidate)).toBe(true);
});

it('ignores a task with the same title at another time', () => {
  expect(isOption('Take pills 8pm', buildCandidate('Take pills', { dueTime: '08:00' }))).toBe(false);
});

it('ignores a task with the same title on another date', () => {
  expect(isOption('Pay rent 1 July', buildCandidate('Pay rent', { originalDueDate: '2027-06-01' }))).toBe(
    false,
  );
});
