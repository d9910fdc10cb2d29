import { COMPLETION_POINTS, PLANNING_POINTS, PRIORITY_POINTS } from '../../domain/momentum/momentum';

export const MOMENTUM_PARTS = [
  {
    field: 'planningPts',
    maxPoints: PLANNING_POINTS,
    label: 'Planning',
    icon: 'sunrise',
    explanation: 'Have a task planned for the day by noon.',
  },
  {
    field: 'priorityPts',
    maxPoints: PRIORITY_POINTS,
    label: 'Priority',
    icon: 'flag',
    explanation: 'Mark one of the day’s tasks as high priority.',
  },
  {
    field: 'completionPts',
    maxPoints: COMPLETION_POINTS,
    label: 'Completion',
    icon: 'check-circle',
    explanation: 'Finish what you planned. Heavier tasks count for more.',
  },
] as const;
