export { AreaIcon } from './AreaIcon';
export { TaskRow, type TaskRowAction } from './TaskRow';
export { useAreas } from './useAreas';
export { useCarryTask } from './useCarryTask';
export { useDeleteTask } from './useDeleteTask';
export { useReminderWarning } from './useReminderWarning';
export { useTaskCompletion } from './useTaskCompletion';
export { buildTaskRowItems, type TaskRowItem } from './buildTaskRowItems';
export { GroupedTaskRow } from './GroupedTaskRow';
