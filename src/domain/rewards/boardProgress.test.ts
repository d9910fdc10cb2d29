import {
  applyCompletions,
  FIRST_BOARD,
  FREE_ACCESS,
  INITIAL_PROGRESS,
  PREMIUM_BOARD,
  PRO_ACCESS,
  SECOND_BOARD,
} from '../../../tests/helpers/testBoards';
import {
  getAvatarPosition,
  getBoardAvailability,
  getBoardPosition,
  isActiveBoardFrozen,
} from './boardProgress';

const PREMIUM_PROGRESS = { ...INITIAL_PROGRESS, activeBoardId: 'premium' };

describe('getBoardAvailability', () => {
  it('locks a free board until the previous one is finished', () => {
    expect(getBoardAvailability(applyCompletions(INITIAL_PROGRESS, 5), SECOND_BOARD, FREE_ACCESS)).toBe(
      'locked',
    );
  });

  it('unlocks a free board when the previous one is finished', () => {
    expect(getBoardAvailability(applyCompletions(INITIAL_PROGRESS, 6), SECOND_BOARD, FREE_ACCESS)).toBe(
      'playable',
    );
  });

  it('does not let Pro skip the order of the free boards', () => {
    expect(getBoardAvailability(INITIAL_PROGRESS, SECOND_BOARD, PRO_ACCESS)).toBe('locked');
  });

  it('reports a board at its last node as finished', () => {
    expect(getBoardAvailability(applyCompletions(INITIAL_PROGRESS, 6), FIRST_BOARD, FREE_ACCESS)).toBe(
      'finished',
    );
  });

  it('withholds a premium board without Pro', () => {
    expect(getBoardAvailability(INITIAL_PROGRESS, PREMIUM_BOARD, FREE_ACCESS)).toBe('premium');
  });

  it('requires only Pro for a premium board', () => {
    expect(getBoardAvailability(INITIAL_PROGRESS, PREMIUM_BOARD, PRO_ACCESS)).toBe('playable');
  });
});

describe('finishing a board', () => {
  it('activates the next board', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 6)).toMatchObject({ activeBoardId: 'second', cycleIndex: 0 });
  });

  it('continues on a premium board with Pro', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 12, PRO_ACCESS)).toMatchObject({
      activeBoardId: 'premium',
      cycleIndex: 0,
    });
  });

  it('returns to an earlier unfinished board after the last board', () => {
    expect(applyCompletions(PREMIUM_PROGRESS, 6, PRO_ACCESS)).toMatchObject({
      activeBoardId: 'first',
      cycleIndex: 0,
    });
  });

  it('starts a new cycle when no board is playable', () => {
    expect(applyCompletions(INITIAL_PROGRESS, 12)).toMatchObject({ activeBoardId: 'first', cycleIndex: 1 });
  });
});

describe('a new cycle', () => {
  it('resets the finished boards', () => {
    const { boardPositions } = applyCompletions(INITIAL_PROGRESS, 12);

    expect(boardPositions.map(({ stepCount }) => stepCount)).toEqual([0, 0]);
  });

  it('keeps the free boards unlocked', () => {
    expect(getBoardAvailability(applyCompletions(INITIAL_PROGRESS, 12), SECOND_BOARD, FREE_ACCESS)).toBe(
      'playable',
    );
  });

  it('keeps the position on an unfinished premium board', () => {
    const lapsedProgress = { ...applyCompletions(PREMIUM_PROGRESS, 4, PRO_ACCESS), activeBoardId: 'first' };

    expect(getBoardPosition(applyCompletions(lapsedProgress, 12), 'premium').stepCount).toBe(4);
  });
});

describe('isActiveBoardFrozen', () => {
  it.each([
    { activeBoardId: 'premium', isPro: false, expected: true },
    { activeBoardId: 'premium', isPro: true, expected: false },
    { activeBoardId: 'first', isPro: false, expected: false },
  ])(
    'is $expected on the $activeBoardId board when isPro is $isPro',
    ({ activeBoardId, isPro, expected }) => {
      expect(isActiveBoardFrozen({ ...INITIAL_PROGRESS, activeBoardId }, { ...FREE_ACCESS, isPro })).toBe(
        expected,
      );
    },
  );
});

describe('getAvatarPosition', () => {
  it('advances one node for three completions', () => {
    expect(getAvatarPosition(applyCompletions(INITIAL_PROGRESS, 4), 'first')).toEqual({
      nodeIndex: 1,
      remainingTaskCount: 2,
    });
  });

  it('moves back by the reversed steps', () => {
    const progress = { ...applyCompletions(INITIAL_PROGRESS, 3), reversedStepCount: 1 };

    expect(getAvatarPosition(progress, 'first')).toEqual({ nodeIndex: 0, remainingTaskCount: 1 });
  });

  it('adds reversed steps before the start to the remaining tasks', () => {
    const progress = { ...INITIAL_PROGRESS, reversedStepCount: 2 };

    expect(getAvatarPosition(progress, 'first')).toEqual({ nodeIndex: 0, remainingTaskCount: 5 });
  });
});
