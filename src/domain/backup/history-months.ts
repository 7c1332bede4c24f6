import { PENDING_CARD } from '../cards';
import {
  getDayOfMonth,
  getMonthKey,
  MS_PER_DAY,
  toDayNumber,
  type LocalDate,
  type MonthKey,
} from '../dates';
import type { MonthHistory } from '../month-history';
import type { DayCard } from '../records';
import { EMPTY_SCHEDULE, isScheduled, type HabitSchedule } from '../schedule';
import type { HabitMatch } from './habit-matching';
import type { ImportedState } from './imported-history';
import type { ProgressTask } from './progress-task';

// With `updatedAt` 0, neither card replaces one that the user has acted on.
const EXCUSED_CARD: DayCard = { ...PENDING_CARD, state: 'excused' };
const SKIPPED_CARD: DayCard = { ...PENDING_CARD, state: 'skipped', skipCount: 1 };

/** Returns the cards of `matches` by month. `schedules` are those after the import. */
export function* buildHistoryMonths(
  matches: HabitMatch[],
  schedules: Map<string, HabitSchedule>,
  today: LocalDate,
): ProgressTask<Map<MonthKey, MonthHistory>> {
  const months = new Map<MonthKey, MonthHistory>();
  for (const [index, { habitId, imported }] of matches.entries()) {
    yield index / matches.length;
    const schedule = schedules.get(habitId) ?? EMPTY_SCHEDULE;
    imported.days.forEach((state, date) => {
      const card = buildCard(state, date, schedule, today);
      if (!card) return;

      const history = months.get(getMonthKey(date)) ?? { cards: {}, days: {} };
      months.set(getMonthKey(date), history);
      (history.cards[habitId] ??= {})[getDayOfMonth(date)] = card;
    });
  }
  return months;
}

/** Returns null when the date has the right outcome without a stored card. */
function buildCard(
  state: ImportedState,
  date: LocalDate,
  schedule: HabitSchedule,
  today: LocalDate,
): DayCard | null {
  switch (state) {
    case 'done':
      // An instant before `date` begins in any time zone: it wins over a skip, not a correction.
      return { ...PENDING_CARD, state, updatedAt: (toDayNumber(date) - 1) * MS_PER_DAY };
    case 'excused':
      // The weekdays alone decide whether today has a card.
      return date < today && isScheduled(schedule, date) ? EXCUSED_CARD : null;
    case 'skipped':
      return SKIPPED_CARD;
    case 'missed':
      return null;
  }
}
