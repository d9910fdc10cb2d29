export { useReminderResponses } from './useReminderResponses';
