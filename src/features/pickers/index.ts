export { AreaPicker } from './AreaPicker';
export { CalendarDay } from './CalendarDay';
export { DatePicker } from './DatePicker';
export { MonthCalendar } from './MonthCalendar';
export { PriorityPicker } from './PriorityPicker';
export { ReminderPicker } from './ReminderPicker';
export { TimePicker } from './TimePicker';
export { useReminderTimeFormatter } from './useReminderTimeFormatter';
