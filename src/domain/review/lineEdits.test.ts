import { buildCandidate, buildLineContext, buildLines } from '../../../tests/helpers/reviews';
import { createReviewLine, updateMatches } from './createReviewLines';
import { acceptSuggestion, revertSuggestion, setLineKept, setLineTitle, setMatchIgnored } from './lineEdits';
import { getActiveMatch, getLineOutcome } from './lineOutcome';

const context = buildLineContext([buildCandidate('Buy milk')]);

it('imports an unticked match as a new task once Keep is on', () => {
  const [line] = buildLines(['Buy milk'], context);

  expect(getLineOutcome(setLineKept(line, true))).toBe('create');
});

it('restores the match when Keep is turned off again', () => {
  const [line] = buildLines(['Buy milk'], context);

  expect(getActiveMatch(setLineKept(setLineKept(line, true), false))?.id).toBe('Buy milk');
});

it('still completes a ticked match after Keep is turned off and on', () => {
  const [line] = buildLines(['[x] Buy milk'], context);

  expect(getLineOutcome(setLineKept(setLineKept(line, false), true))).toBe('complete');
});

it('imports a ticked line as a new task when its match is ignored', () => {
  const [line] = buildLines(['[x] Buy milk'], context);

  expect(getLineOutcome(setMatchIgnored(line, true))).toBe('create');
});

it('drops the match of a line that is rewritten', () => {
  const [line] = buildLines(['[x] Buy milk'], context);

  expect(updateMatches([setLineTitle(line, 'Buy bread', context)], context)).toMatchObject([{ match: null }]);
});

it('matches a line once its misreading is corrected', () => {
  const [line] = buildLines(['Buy silk'], context);

  expect(updateMatches([setLineTitle(line, 'Buy milk', context)], context)).toMatchObject([
    { match: { id: 'Buy milk' } },
  ]);
});

it('keeps a noise line once it is corrected', () => {
  const line = createReviewLine({ title: '~e;', depth: 0, isDone: false, exclusionReason: 'noise' }, context);

  expect(getLineOutcome(setLineTitle(line, 'Tea', context))).toBe('create');
});

it('skips a line whose text was deleted', () => {
  const [line] = buildLines(['Pay rent']);

  expect(getLineOutcome(setLineTitle(line, ' ', context))).toBe('skip');
});

it('removes the date from the title when the suggestion is accepted', () => {
  const [line] = buildLines(['Pay rent tomorrow']);

  expect(acceptSuggestion(line).title).toBe('Pay rent');
});

it('returns the date to the title when the suggestion is reverted', () => {
  const [line] = buildLines(['Pay rent tomorrow']);

  expect(revertSuggestion(acceptSuggestion(line), context)).toEqual(line);
});
