export { openTaskDetail } from './openTaskDetail';
export { TaskDetailScreen } from './TaskDetailScreen';
