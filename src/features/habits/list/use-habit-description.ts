import type { HabitSummary } from '@/domain/habit-summary';
import { findLinkedPerson } from '@/domain/people';
import { formatTime, formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { selectPeople } from '@/stores/people-selectors';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { formatPause } from '../habit-text';

/** Returns why the habit is not in the deck, or else its schedule with its reminder or person. */
export function useHabitDescription({ habit, status, weekdays, resumeDate }: HabitSummary): string {
  const { firstWeekdayIndex, uses24HourClock } = useCalendarPreferences();
  const isPro = useAppState(selectIsPro);
  const person = findLinkedPerson(useAppState(selectPeople), habit.personId);

  if (status === 'readOnly') return habit.kind === 'manual' ? 'Read-only' : 'Needs Pro';
  if (status === 'paused') return formatPause(resumeDate);

  const schedule = formatWeekdays(weekdays, firstWeekdayIndex);
  if (habit.reminderTime) return `${schedule} · ${formatTime(habit.reminderTime, uses24HourClock)}`;
  return isPro && person ? `${schedule} · for ${person.name}` : schedule;
}
