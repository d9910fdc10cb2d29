import { buildCandidate, buildLineContext, buildLines } from '../../../tests/helpers/reviews';
import { assignMatches } from './assignMatches';
import type { MatchCandidate } from './MatchCandidate';

const OPEN = buildCandidate('Stretch', { id: 'open' });
const DONE_TODAY = buildCandidate('Stretch', {
  id: 'doneToday',
  status: 'done',
  completedDate: '2027-05-11',
});
const DONE_EARLIER = buildCandidate('Stretch', {
  id: 'doneEarlier',
  status: 'done',
  completedDate: '2027-05-09',
});

function getMatchIds(texts: string[], candidates: MatchCandidate[]) {
  const lines = buildLines(texts, buildLineContext(candidates));
  return assignMatches(lines, '2027-05-11').map((match) => match?.id ?? null);
}

describe('a ticked line', () => {
  it('prefers a task completed today to an open one', () => {
    expect(getMatchIds(['[x] Stretch'], [OPEN, DONE_TODAY])).toEqual(['doneToday']);
  });

  it('prefers an open task to one completed earlier', () => {
    expect(getMatchIds(['[x] Stretch'], [DONE_EARLIER, OPEN])).toEqual(['open']);
  });

  it('matches a task completed earlier', () => {
    expect(getMatchIds(['[x] Stretch'], [DONE_EARLIER])).toEqual(['doneEarlier']);
  });
});

describe('an unticked line', () => {
  it('matches a task that was completed in the app today', () => {
    expect(getMatchIds(['Stretch'], [DONE_TODAY])).toEqual(['doneToday']);
  });

  it('does not match a task completed earlier', () => {
    expect(getMatchIds(['Stretch'], [DONE_EARLIER])).toEqual([null]);
  });
});

it('matches a task to at most one line', () => {
  expect(getMatchIds(['Stretch', 'Stretch'], [OPEN])).toEqual(['open', null]);
});

it('gives a task to the line with the smallest edit distance', () => {
  const candidates = [buildCandidate('Call grandpa')];

  expect(getMatchIds(['[x] Call grandma', 'Call grandpa'], candidates)).toEqual([null, 'Call grandpa']);
});

it('tells equal subtasks apart by their parents', () => {
  const candidates = [buildCandidate('Kitchen'), buildCandidate('Mop the floor', { parentId: 'Kitchen' })];

  const matchIds = getMatchIds(['Bathroom', '  [x] Mop the floor', 'Kitchen', '  Mop the floor'], candidates);

  expect(matchIds).toEqual([null, null, 'Kitchen', 'Mop the floor']);
});

it('matches a subtask that is written without its parent', () => {
  const candidates = [buildCandidate('Mop the floor', { parentId: 'Kitchen' })];

  expect(getMatchIds(['Mop the floor'], candidates)).toEqual(['Mop the floor']);
});
