import { parseQuickAddText } from '../parseQuickAddText';

const TUESDAY_MORNING = { now: new Date('2027-05-11T09:00'), dayStartHour: 4, areas: [] };

it.each([
  ['Fix tap p1', 'high'],
  ['Fix tap p3', 'low'],
  ['Fix tap !med', 'med'],
  ['Fix tap !!!', 'high'],
  ['Urgent: Fix tap', 'high'],
  ['Fix tap (urgent)', 'high'],
  ['Fix tap URGENT', 'high'],
  ['Fix tap low priority', 'low'],
  ['Fix tap, priority: medium', 'med'],
])('reads "%s" as %s priority', (text, priority) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toMatchObject({ title: 'Fix tap', priority });
});

it.each([
  'Answer urgent emails',
  'Mark email as urgent',
  'Triage high priority bugs',
  'P1 incident review',
  'Read p2',
  'Celebrate!!!',
])('leaves "%s" unchanged', (text) => {
  expect(parseQuickAddText(text, TUESDAY_MORNING)).toStrictEqual({ title: text, matches: [] });
});
