import { useCalendars } from 'expo-localization';

const MONDAY_INDEX = 1;

interface CalendarPreferences {
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
  uses24HourClock: boolean;
}

export function useCalendarPreferences(): CalendarPreferences {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  return {
    firstWeekdayIndex: firstWeekday ? firstWeekday - 1 : MONDAY_INDEX,
    uses24HourClock: uses24hourClock ?? false,
  };
}
