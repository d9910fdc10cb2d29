export { AreaIcon } from './AreaIcon';
export { SwipeableTaskRow } from './SwipeableTaskRow';
export { TaskRow, type TaskRowAction } from './TaskRow';
export { useAreas } from './useAreas';
export { useCarryTask } from './useCarryTask';
export { useDeleteTask } from './useDeleteTask';
export { useReminderWarning } from './useReminderWarning';
export { useTaskCompletion } from './useTaskCompletion';
