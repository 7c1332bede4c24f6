import { useCalendars } from 'expo-localization';
import { createContext, createElement, use, type ReactNode } from 'react';

interface CalendarPreferences {
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
  uses24HourClock: boolean;
}

const DEFAULT_PREFERENCES: CalendarPreferences = { firstWeekdayIndex: 1, uses24HourClock: false };

const CalendarPreferencesContext = createContext(DEFAULT_PREFERENCES);

/** Subscribes to the system's calendar settings once for the whole tree. */
export function CalendarPreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  const preferences = {
    firstWeekdayIndex: firstWeekday ? firstWeekday - 1 : DEFAULT_PREFERENCES.firstWeekdayIndex,
    uses24HourClock: uses24hourClock ?? DEFAULT_PREFERENCES.uses24HourClock,
  };
  return createElement(CalendarPreferencesContext, { value: preferences }, children);
}

export function useCalendarPreferences(): CalendarPreferences {
  return use(CalendarPreferencesContext);
}
