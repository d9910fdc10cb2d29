import type { Milestone } from '../../domain/rewards/Progress';
import { describeMilestones } from './describeMilestones';

const CHECKPOINT: Milestone = { type: 'checkpoint', boardId: 'fern-meadow' };
const FINISH: Milestone = { type: 'boardFinished', boardId: 'fern-meadow', nextBoardId: 'seaglass-coast' };
const LEVEL_2: Milestone = { type: 'level', level: 2 };
const LEVEL_3: Milestone = { type: 'level', level: 3 };

it('returns null without milestones', () => {
  expect(describeMilestones([])).toBeNull();
});

it('names only the latest of several levels', () => {
  expect(describeMilestones([LEVEL_2, LEVEL_3])?.title).toBe('You reached level 3!');
});

it('adds up several checkpoints', () => {
  expect(describeMilestones([CHECKPOINT, CHECKPOINT])).toMatchObject({
    title: '2 checkpoints reached!',
    coins: 50,
  });
});

it('combines a checkpoint and a level under a finished board', () => {
  expect(describeMilestones([CHECKPOINT, FINISH, LEVEL_3])).toMatchObject({
    title: 'Fern Meadow finished!',
    message: 'Next up: Seaglass Coast.',
    coins: 50,
    additionalLevel: 3,
  });
});
