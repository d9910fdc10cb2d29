import { applyCompletions, FREE_ACCESS, INITIAL_PROGRESS } from '../../../tests/helpers/testBoards';
import { grantAward, reverseAward } from './awards';

const TASK = { id: 'task', weight: 1 };
const FROZEN_PROGRESS = { ...INITIAL_PROGRESS, activeBoardId: 'premium' };

describe('grantAward', () => {
  it('pays 10 XP for each point of weight and 1 coin', () => {
    expect(grantAward(INITIAL_PROGRESS, { ...TASK, weight: 4 }, FREE_ACCESS).progress).toMatchObject({
      xp: 40,
      coins: 1,
    });
  });

  it('pays 25 coins at a checkpoint', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 3).coins).toBe(3 + 25);
  });

  it('pays the finish of a board as a checkpoint', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 6).coins).toBe(6 + 2 * 25);
  });

  it('pays a checkpoint again in a new cycle', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 15).coins).toBe(15 + 5 * 25);
  });

  it('pays XP and a coin but no step on a frozen board', () => {
    expect(applyCompletions(FROZEN_PROGRESS, 1)).toEqual({ ...FROZEN_PROGRESS, xp: 10, coins: 1 });
  });

  it('reports a checkpoint milestone', () => {
    const { milestones } = grantAward(applyCompletions(INITIAL_PROGRESS, 2), TASK, FREE_ACCESS);

    expect(milestones).toEqual([{ type: 'checkpoint', boardId: 'first' }]);
  });

  it('reports a finished board with the next one', () => {
    const { milestones } = grantAward(applyCompletions(INITIAL_PROGRESS, 5), TASK, FREE_ACCESS);

    expect(milestones).toEqual([{ type: 'boardFinished', boardId: 'first', nextBoardId: 'second' }]);
  });

  it('reports level 1 at 100 XP', () => {
    const { milestones } = grantAward({ ...INITIAL_PROGRESS, xp: 90 }, TASK, FREE_ACCESS);

    expect(milestones).toEqual([{ type: 'level', level: 1 }]);
  });
});

describe('reverseAward', () => {
  it('leaves a finished board finished', () => {
    const { progress, award } = grantAward(applyCompletions(INITIAL_PROGRESS, 5), TASK, FREE_ACCESS);

    expect(reverseAward(progress, award)).toMatchObject({
      activeBoardId: 'second',
      boardPositions: progress.boardPositions,
      reversedStepCount: 1,
    });
  });

  it('reverses no step for a completion on a frozen board', () => {
    const { progress, award } = grantAward(FROZEN_PROGRESS, TASK, FREE_ACCESS);

    expect(reverseAward(progress, award)).toEqual(FROZEN_PROGRESS);
  });
});
