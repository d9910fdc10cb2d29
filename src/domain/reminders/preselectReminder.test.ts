import { preselectReminder } from './preselectReminder';

const UNTIMED_TASK = { dueTime: null, reminderOffsetMin: null };

it('adds the default offset when a task gets its first time', () => {
  expect(preselectReminder(UNTIMED_TASK, { dueTime: '15:00' }, 10)).toEqual({
    dueTime: '15:00',
    reminderOffsetMin: 10,
  });
});

it.each([
  ['the task already has a reminder', { dueTime: null, reminderOffsetMin: 30 }, { dueTime: '15:00' }],
  ['an existing time changes', { dueTime: '09:00', reminderOffsetMin: null }, { dueTime: '15:00' }],
  ['the edits decline a reminder', UNTIMED_TASK, { dueTime: '15:00', reminderOffsetMin: null }],
  ['the edits set no time', UNTIMED_TASK, { dueDate: '2027-05-12' }],
])('changes nothing when %s', (_description, task, edits) => {
  expect(preselectReminder(task, edits, 10)).toEqual(edits);
});
