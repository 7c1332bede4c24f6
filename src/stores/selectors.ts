import { createSelector, weakMapMemoize } from 'reselect';

import type { Catalog } from '@/domain/catalog';
import { createInitialCheckpoint, getRequiredThroughMonth } from '@/domain/checkpoint';
import { getMonthKey, listMonthDatesThrough, type LocalDate } from '@/domain/dates';
import { buildDeck } from '@/domain/deck';
import { isProActive } from '@/domain/entitlement';
import { canAddHabit } from '@/domain/free-limit';
import { summarizeHabit, type CurrentMonth, type HabitSummary } from '@/domain/habit-summary';
import { sortHabits } from '@/domain/habits';
import { EMPTY_MONTH, getDay, type MonthHistory } from '@/domain/month-history';
import { EMPTY_PROGRESS } from '@/domain/progress';
import type { Voice } from '@/domain/records';
import { EMPTY_SCHEDULE, groupSchedules, type HabitSchedule } from '@/domain/schedule';

import type { AppState } from './app-state';

export function selectCatalog(state: AppState): Catalog {
  return state.catalog;
}

export function selectToday(state: AppState): LocalDate {
  return state.today;
}

/** The one Pro gate. */
export function selectIsPro(state: AppState): boolean {
  return isProActive(state.entitlement, state.now);
}

export function selectIsOnboarded(state: AppState): boolean {
  return state.catalog.profile !== null;
}

/** Returns an empty string before onboarding. */
export function selectFirstName(state: AppState): string {
  return state.catalog.profile?.firstName ?? '';
}

/** The voice in effect, which is Balanced while the Pro gate is closed. */
export function selectVoice(state: AppState): Voice {
  const { profile } = state.catalog;
  return profile && selectIsPro(state) ? profile.voice : 'balanced';
}

export function selectCanAddHabit(state: AppState): boolean {
  return canAddHabit(state.catalog, selectIsPro(state));
}

function selectCurrentHistory(state: AppState): MonthHistory {
  return state.months[getMonthKey(state.today)] ?? EMPTY_MONTH;
}

export function selectIsDayClosed(state: AppState): boolean {
  return getDay(selectCurrentHistory(state), state.today)?.closed ?? false;
}

export const selectSchedules = createSelector([selectCatalog], groupSchedules);

export function selectSchedule(state: AppState, habitId: string): HabitSchedule {
  return selectSchedules(state).get(habitId) ?? EMPTY_SCHEDULE;
}

const selectSortedHabits = createSelector([(state: AppState) => state.catalog.habits], sortHabits);

const selectCurrentMonth = createSelector(
  [selectToday, selectIsDayClosed],
  (today, isClosed): CurrentMonth => ({
    today,
    dates: listMonthDatesThrough(today),
    openDate: isClosed ? null : today,
  }),
);

/** The checkpoint that ends with the previous month, or null until it has been built. */
const selectUsableCheckpoint = createSelector(
  [(state: AppState) => state.checkpoint, selectCatalog, selectToday],
  (storedCheckpoint, catalog, today) => {
    const checkpoint = storedCheckpoint ?? createInitialCheckpoint(catalog, today);
    return checkpoint.throughMonth === getRequiredThroughMonth(today) ? checkpoint : null;
  },
);

/** False while earlier months are being counted. Each habit's progress is then empty. */
export function selectIsProgressKnown(state: AppState): boolean {
  return selectUsableCheckpoint(state) !== null;
}

// A swipe changes one habit's cards, so the other summaries keep their identity.
const summarizeHabitMemoized = weakMapMemoize(summarizeHabit);

/** Every habit in `sortOrder`, archived and ring habits included. */
export const selectHabitSummaries = createSelector(
  [
    selectSortedHabits,
    selectSchedules,
    selectCurrentMonth,
    selectCurrentHistory,
    selectUsableCheckpoint,
  ],
  (habits, schedules, currentMonth, history, checkpoint): HabitSummary[] =>
    habits.map((habit) =>
      summarizeHabitMemoized(
        habit,
        schedules.get(habit.id) ?? EMPTY_SCHEDULE,
        currentMonth,
        history.cards[habit.id],
        checkpoint && (checkpoint.progressByHabitId[habit.id] ?? EMPTY_PROGRESS),
      ),
    ),
);

export function selectHabitSummary(state: AppState, habitId: string): HabitSummary | undefined {
  return selectHabitSummaries(state).find((summary) => summary.habit.id === habitId);
}

export const selectDeck = createSelector(
  [selectHabitSummaries, selectToday, selectIsDayClosed, (state: AppState) => state.frontHabitId],
  buildDeck,
);
