import { FIXTURE_EXPORT_TEXT, ignoreProgress } from '../../../tests/helpers/backups';
import { ValidationError } from '../ValidationError';
import { validateBackup } from './validateBackup';

const { tasks, areas, awards, momentumDays, importRecords, ownedCosmetics, progress } =
  JSON.parse(FIXTURE_EXPORT_TEXT);

/** Validates the fixture with `value` at a dotted `path`. */
function validateEditedFixture(path: string, value: unknown) {
  const input = JSON.parse(FIXTURE_EXPORT_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop() ?? '';
  keys.reduce((parent, key) => parent[key], input)[lastKey] = value;
  return validateBackup(input, ignoreProgress);
}

/** Returns the fixture with `taskCount` open tasks, each linked to the following one by `field`. */
function buildChainInput(field: string, taskCount: number) {
  const chain = Array.from({ length: taskCount }, (_, index) => ({
    ...tasks[0],
    id: `task-${index}`,
    [field]: index + 1 < taskCount ? `task-${index + 1}` : null,
  }));
  return { ...JSON.parse(FIXTURE_EXPORT_TEXT), tasks: chain };
}

it.each([
  ['has an invalid “weight”: 11', 'weight', 11],
  ['has an invalid “weight”: “3”', 'weight', '3'],
  ['has an invalid “sortIndex”: 1.5', 'sortIndex', 1.5],
  ['has an invalid “carryCount”: -1', 'carryCount', -1],
  ['has an invalid “dueDate”: “2027-02-30”', 'dueDate', '2027-02-30'],
  ['has an invalid “dueTime”: “24:00”', 'dueTime', '24:00'],
  ['has an invalid “createdAt”: “yesterday”', 'createdAt', 'yesterday'],
  ['has an invalid “priority”: “urgent”', 'priority', 'urgent'],
  ['has an invalid “source”: “scan ”', 'source', 'scan '],
  ['has an invalid “notes”', 'notes', ['a list']],
  ['has an invalid “repeatRule.interval”: 0', 'repeatRule', { unit: 'day', interval: 0, weekdays: [] }],
  ['has no “status”', 'status', undefined],
  ['has notes of more than 5,000 characters', 'notes', 'x'.repeat(5001)],
  ['has a “status” that does not match its “completedAt”', 'status', 'done'],
  ['has a “status” that does not match its “completedDate”', 'completedDate', '2027-05-10'],
  ['has a “status” that does not match its “cancelledAt”', 'status', 'cancelled'],
  ['has only one of “repeatRule” and “repeatAnchorDate”', 'repeatAnchorDate', '2027-05-10'],
  ['has a time, reminder or repeat but no date', 'reminderOffsetMin', 0],
  ['is in an area that is missing', 'areaId', 'missing'],
  ['is a subtask of a task that is missing', 'parentId', 'missing'],
  ['is not in the same area as its parent', 'parentId', tasks[4].id],
  ['is nested inside itself', 'parentId', tasks[2].id],
  ['repeats as a task that is missing', 'nextOccurrenceId', 'missing'],
  ['has repeats that lead back to itself', 'nextOccurrenceId', tasks[0].id],
])('refuses a task that %s', async (problem, field, value) => {
  await expect(validateEditedFixture(`tasks.0.${field}`, value)).rejects.toEqual(
    new ValidationError(`Task 1 (“Launch the website”) ${problem}.`),
  );
});

it.each([
  ['The export has no “tasks”.', 'tasks', undefined],
  ['The export has an invalid “settings.dayStartHour”: 12.', 'settings.dayStartHour', 12],
  ['The export has no active area.', 'areas', [areas[3]]],
  ['Task 2 is not in the expected format.', 'tasks.1', null],
  ['Task 2 has an empty title.', 'tasks.1.title', ' '],
  [
    `Task 2 (“${'🎂'.repeat(40)}…”) has a title of more than 200 characters.`,
    'tasks.1.title',
    '🎂'.repeat(201),
  ],
  ['Task 9 (“Buy stamps”) has the same “id” as another task.', 'tasks.8.id', tasks[0].id],
  ['Task 4 (“Choose a portrait”) is nested more than 4 levels deep.', 'tasks.0.parentId', tasks[8].id],
  ['Task 5 (“Morning run”) has repeats that lead back to itself.', 'tasks.7.nextOccurrenceId', tasks[4].id],
  [
    'Task 9 (“Buy stamps”) shares its next repeat with another task.',
    'tasks.8.nextOccurrenceId',
    tasks[7].id,
  ],
  ['Area 2 has an empty name.', 'areas.1.name', ''],
  [`Area 2 (“${'x'.repeat(31)}”) has a name of more than 30 characters.`, 'areas.1.name', 'x'.repeat(31)],
  ['Area 2 (“Fitness”) has an invalid “colour”: “pink”.', 'areas.1.colour', 'pink'],
  ['Area 2 (“Fitness”) has the same “id” as another area.', 'areas.1.id', areas[0].id],
  ['Area 2 (“WORK”) has the same name as another area.', 'areas.1.name', 'WORK'],
  [`Award 2 (“${awards[0].taskId}”) appears twice.`, 'awards.1', awards[0]],
  [`Award 1 (“${tasks[0].id}”) is for a task that is not done.`, 'awards.0.taskId', tasks[0].id],
  ['Momentum day 2 (“2027-05-09”) appears twice.', 'momentumDays.1', momentumDays[0]],
  ['Momentum day 1 (“2027-05-09”) has a total that is not the sum of its points.', 'momentumDays.0.total', 1],
  ['Momentum day 1 (“0027-05-09”) has an invalid “date”: “0027-05-09”.', 'momentumDays.0.date', '0027-05-09'],
  ['Import 2 (“2027-05”) has the same “id” as another import.', 'importRecords.1', importRecords[0]],
  ['Import 1 (“2027-05”) has an invalid “lineCount”: 0.', 'importRecords.0.lineCount', 0],
  ['Wardrobe item 2 (“hat-flowers”) appears twice.', 'ownedCosmetics.1', ownedCosmetics[0]],
  ['Wardrobe item 2 (“cape”) is not in this version of Inktrail.', 'ownedCosmetics.1.cosmeticId', 'cape'],
  [
    'Wardrobe item 2 (“hat-beret”) is worn together with another of its kind.',
    'ownedCosmetics.1.cosmeticId',
    'hat-beret',
  ],
  ['Board 2 (“fern-meadow”) appears twice.', 'progress.boardPositions.1', progress.boardPositions[0]],
  ['Board 1 (“moon”) is not in this version of Inktrail.', 'progress.boardPositions.0.boardId', 'moon'],
  ['Board 1 (“fern-meadow”) has a position past its finish.', 'progress.boardPositions.0.stepCount', 1000],
  ['The adventure progress has 20 XP, but its awards add up to 130.', 'progress.xp', 20],
  [
    'The adventure progress is on the board “amber-woods”, which is locked.',
    'progress.activeBoardId',
    'amber-woods',
  ],
  [
    'The adventure progress is on the board “moon”, which is not in this version of Inktrail.',
    'progress.activeBoardId',
    'moon',
  ],
])('refuses with the message: %s', async (message, path, value) => {
  await expect(validateEditedFixture(path, value)).rejects.toEqual(new ValidationError(message));
});

it('accepts a title of 200 code points that take two UTF-16 units each', async () => {
  const backup = await validateEditedFixture('tasks.0.title', '🎂'.repeat(200));

  expect(backup.tasks[0]?.title).toBe('🎂'.repeat(200));
});

it('converts a timestamp with an offset to UTC', async () => {
  const backup = await validateEditedFixture('tasks.0.createdAt', '2027-05-09T11:00:00+02:00');

  expect(backup.tasks[0]?.createdAt).toBe('2027-05-09T09:00:00.000Z');
});

it('accepts a negative coin balance', async () => {
  const backup = await validateEditedFixture('progress.coins', -1);

  expect(backup.progress.coins).toBe(-1);
});

it('accepts a chain of 20,000 occurrences', async () => {
  const backup = await validateBackup(buildChainInput('nextOccurrenceId', 20_000), ignoreProgress);

  expect(backup.tasks).toHaveLength(20_000);
});

it('numbers an invalid task by its index in the file, beyond the first page', async () => {
  const input = buildChainInput('nextOccurrenceId', 1200);
  input.tasks[1100].title = '';

  await expect(validateBackup(input, ignoreProgress)).rejects.toThrow('Task 1101 has an empty title.');
});
