import type { AreaFields } from '../../src/domain/areas/Area';
import type { NewTaskFields } from '../../src/domain/tasks/createTask';

export interface SampleTask extends Omit<NewTaskFields, 'dueDate'> {
  /** The due date in days from today. */
  dayOffset?: number;
  /** A done task was completed on its due date, or today when it has none. */
  isDone?: boolean;
  carryCount?: number;
  children?: SampleTask[];
}

export interface SampleArea extends AreaFields {
  tasks: SampleTask[];
}

const WORK_TASKS: SampleTask[] = [
  {
    title: 'Spring launch',
    dayOffset: 10,
    children: [
      {
        title: 'Website copy',
        children: [
          { title: 'Write the home page', weight: 3, dayOffset: -1, isDone: true },
          { title: 'Proofread pricing page', dayOffset: 0 },
        ],
      },
      {
        title: 'Draft launch email',
        notes: 'Lead with the new price. Link the two customer stories.',
        dayOffset: -1,
        carryCount: 2,
        priority: 'med',
      },
      { title: 'Brief the photographer' },
    ],
  },
  {
    title: 'Send the quarterly budget',
    dayOffset: 0,
    dueTime: '10:30',
    reminderOffsetMin: 15,
    priority: 'high',
  },
  {
    title: 'Hire a designer',
    children: [
      { title: 'Post the role', dayOffset: -3, isDone: true },
      { title: 'Review portfolios', dayOffset: 2 },
    ],
  },
];

export const SAMPLE_PLAN: SampleArea[] = [
  { name: 'Work', colour: 'blue', icon: 'briefcase', tasks: WORK_TASKS },
  {
    name: 'Fitness',
    colour: 'green',
    icon: 'activity',
    tasks: [
      {
        title: 'Run 5k by the river',
        dayOffset: 0,
        dueTime: '18:00',
        repeatRule: { unit: 'week', interval: 1, weekdays: [2, 4] },
      },
      { title: 'Morning stretch', dayOffset: 0, isDone: true },
      { title: 'Book a swim lane', dayOffset: 3 },
    ],
  },
  {
    name: 'Personal',
    colour: 'amber',
    icon: 'heart',
    tasks: [
      { title: 'Feed the sourdough', dayOffset: 0, isDone: true },
      { title: 'Book an eye test', dayOffset: 1, dueTime: '15:00' },
      { title: 'Renew passport', notes: 'Photo booth next to the café.', priority: 'low' },
    ],
  },
  {
    name: 'Kitchen refit',
    colour: 'violet',
    icon: 'home',
    tasks: [
      { title: 'Choose tiles', dayOffset: 4 },
      { title: 'Get two quotes', weight: 3 },
    ],
  },
];
