import * as fc from 'fast-check';
import { countPassedCheckpoints, sumValues } from '../../../tests/helpers/rewards';
import { FREE_ACCESS, INITIAL_PROGRESS, PRO_ACCESS, TEST_BOARDS } from '../../../tests/helpers/testBoards';
import type { Board } from '../boards/Board';
import { grantAward, reverseAward } from './awards';
import { activateNextBoard, getBoardAvailability, isActiveBoardFrozen } from './boardProgress';
import { type Award, COINS_PER_CHECKPOINT } from './Progress';

const PARAMETERS = { seed: 20270511, numRuns: 300 };

/** Applies the domain rules to the test boards, which are short enough to finish several cycles. */
class Simulation {
  progress = INITIAL_PROGRESS;
  access = FREE_ACCESS;
  awards: Award[] = [];

  completeTasks(weights: number[]) {
    for (const weight of weights) {
      const { progress, award } = grantAward(this.progress, { id: 'task', weight }, this.access);
      this.progress = progress;
      this.awards.push(award);
    }
  }

  reopenLatestTasks(taskCount: number) {
    this.progress = this.awards.splice(-taskCount).reduce(reverseAward, this.progress);
  }

  switchBoard(board: Board) {
    if (getBoardAvailability(this.progress, board, this.access) !== 'playable') return;
    this.progress = { ...this.progress, activeBoardId: board.id };
  }

  leaveFrozenBoard() {
    if (!isActiveBoardFrozen(this.progress, this.access)) return;
    this.progress = activateNextBoard(this.progress, this.access);
  }

  setIsPro(isPro: boolean) {
    this.access = isPro ? PRO_ACCESS : FREE_ACCESS;
  }
}

const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 14 });
const boardArbitrary = fc.constantFrom(...TEST_BOARDS);

const simulationArbitrary = fc
  .array(
    fc.oneof(
      fc.record({ type: fc.constant('complete'), weights: weightsArbitrary }),
      fc.record({ type: fc.constant('reopen'), taskCount: fc.integer({ min: 1, max: 8 }) }),
      fc.record({ type: fc.constant('switchBoard'), board: boardArbitrary }),
      fc.record({ type: fc.constant('setIsPro'), isPro: fc.boolean() }),
      fc.record({ type: fc.constant('leaveFrozenBoard') }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((operations) => {
    const simulation = new Simulation();
    for (const operation of operations) {
      if (operation.type === 'complete') simulation.completeTasks(operation.weights);
      if (operation.type === 'reopen') simulation.reopenLatestTasks(operation.taskCount);
      if (operation.type === 'switchBoard') simulation.switchBoard(operation.board);
      if (operation.type === 'setIsPro') simulation.setIsPro(operation.isPro);
      if (operation.type === 'leaveFrozenBoard') simulation.leaveFrozenBoard();
    }
    return simulation;
  });

it('generates histories that reach a third cycle', () => {
  const cycleIndexes = fc.sample(simulationArbitrary, PARAMETERS).map(({ progress }) => progress.cycleIndex);

  expect(cycleIndexes).toContain(2);
});

it('keeps XP and coins equal to the awards plus the checkpoint payouts', () => {
  const property = fc.property(simulationArbitrary, ({ progress, awards }) => {
    const payouts = COINS_PER_CHECKPOINT * countPassedCheckpoints(progress, TEST_BOARDS);

    expect(progress).toMatchObject({
      xp: sumValues(awards.map(({ xp }) => xp)),
      coins: sumValues(awards.map(({ coins }) => coins)) + payouts,
    });
  });

  fc.assert(property, PARAMETERS);
});

it('gains nothing from unticking tasks, switching board and ticking them again', () => {
  const property = fc.property(
    simulationArbitrary,
    weightsArbitrary,
    fc.array(boardArbitrary, { minLength: 1 }),
    (simulation, weights, boards) => {
      // A completion on a frozen board earns no step, so it can still earn its first one.
      simulation.leaveFrozenBoard();
      simulation.completeTasks(weights);
      const { xp, coins, cycleIndex, boardPositions } = simulation.progress;

      for (const board of boards) {
        simulation.reopenLatestTasks(weights.length);
        simulation.switchBoard(board);
        simulation.completeTasks(weights);
      }

      expect(simulation.progress).toMatchObject({ xp, coins, cycleIndex, boardPositions });
    },
  );

  fc.assert(property, PARAMETERS);
});
