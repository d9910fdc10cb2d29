import { suggestSchedule } from './suggestSchedule';

const TIME = { now: new Date('2027-05-11T21:00'), dayStartHour: 4 };

it('suggests the date and time written in a line', () => {
  expect(suggestSchedule('Call dentist Friday 3pm', TIME)).toMatchObject({
    title: 'Call dentist',
    dueDate: '2027-05-14',
    dueTime: '15:00',
  });
});

it('suggests no date for a time alone', () => {
  expect(suggestSchedule('Call dentist 3pm', TIME)).toMatchObject({ dueDate: null, dueTime: '15:00' });
});

it('suggests nothing for details other than a date and a time', () => {
  expect(suggestSchedule('Stretch every day !high', TIME)).toBeNull();
});
