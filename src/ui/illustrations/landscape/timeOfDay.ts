export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

const START_HOURS: Record<TimeOfDay, number> = { morning: 5, afternoon: 12, evening: 17, night: 21 };

/** `hour` is a local clock hour from 0 to 23. */
export function getTimeOfDay(hour: number): TimeOfDay {
  if (hour < START_HOURS.morning || hour >= START_HOURS.night) return 'night';
  if (hour < START_HOURS.afternoon) return 'morning';
  if (hour < START_HOURS.evening) return 'afternoon';
  return 'evening';
}
