import { createSelector, weakMapMemoize } from 'reselect';

import {
  addDays,
  getLastDateOfMonth,
  getMonthKey,
  listMonths,
  type LocalDate,
  type MonthKey,
} from '@/domain/dates';
import { listMonthOutcomes } from '@/domain/habit-calendar';
import { findTodayMilestone, listMilestones } from '@/domain/milestones';
import type { HabitSchedule } from '@/domain/schedule';
import {
  buildTrend,
  countMonthCompletions,
  getRequiredDayCount,
  sumCompletions,
  type DayCompletion,
  type TrendDayCount,
} from '@/domain/trends';

import type { AppState } from './app-state';
import {
  selectHabitSummaries,
  selectIsDayClosed,
  selectSchedule,
  selectSchedules,
  selectToday,
} from './selectors';

export const HABIT_RATE_DAY_COUNT: TrendDayCount = 365;

interface LoadedHistory extends Pick<AppState, 'months' | 'today'> {
  openDate: LocalDate | null;
}

/** A trend or a rate over `dayCount` days needs this month and each later one to be loaded. */
export function getFirstTrendMonth(today: LocalDate, dayCount: TrendDayCount): MonthKey {
  return getMonthKey(addDays(today, 1 - getRequiredDayCount(dayCount)));
}

// A swipe changes one month, so the counts of the others are reused.
const countMonthCompletionsMemoized = weakMapMemoize(countMonthCompletions);

function listDayCompletions(
  schedules: Map<string, HabitSchedule>,
  { months, today, openDate }: LoadedHistory,
  dayCount: TrendDayCount,
): DayCompletion[] | null {
  const days: DayCompletion[] = [];
  for (const month of listMonths(getFirstTrendMonth(today, dayCount), getMonthKey(today))) {
    const history = months[month];
    if (!history) return null;
    const lastDate = month === getMonthKey(today) ? today : getLastDateOfMonth(month);
    days.push(...countMonthCompletionsMemoized(schedules, history, lastDate, openDate));
  }
  return days.slice(-getRequiredDayCount(dayCount));
}

const selectLoadedHistory = createSelector(
  [(state: AppState) => state.months, selectToday, selectIsDayClosed],
  (months, today, isClosed): LoadedHistory => ({
    months,
    today,
    openDate: isClosed ? null : today,
  }),
);

function selectHabitId(_state: AppState, habitId: string): string {
  return habitId;
}

/** Null until the months from `getFirstTrendMonth` on are loaded. */
export const selectTrend = createSelector(
  [selectSchedules, selectLoadedHistory, (_state: AppState, dayCount: TrendDayCount) => dayCount],
  (schedules, history, dayCount) => {
    const days = listDayCompletions(schedules, history, dayCount);
    return days && buildTrend(days, dayCount);
  },
);

const selectSingleHabitSchedules = createSelector(
  [selectHabitId, selectSchedule],
  (habitId, schedule) => new Map([[habitId, schedule]]),
);

/** One habit's cards in the last `HABIT_RATE_DAY_COUNT` days. Null until their months are loaded. */
export const selectHabitCompletion = createSelector(
  [selectSingleHabitSchedules, selectLoadedHistory],
  (schedules, history) => {
    const days = listDayCompletions(schedules, history, HABIT_RATE_DAY_COUNT);
    return days && sumCompletions(days);
  },
);

/** Null until `month` is loaded. */
export const selectMonthOutcomes = createSelector(
  [
    selectSchedule,
    selectLoadedHistory,
    selectHabitId,
    (_state: AppState, _habitId: string, month: MonthKey) => month,
  ],
  (schedule, history, habitId, month) => {
    const cards = history.months[month]?.cards;
    return cards ? listMonthOutcomes(schedule, cards[habitId], month, history) : null;
  },
);

/** The habits that are not archived, longest current streak first. */
export const selectSummariesByStreak = createSelector([selectHabitSummaries], (summaries) =>
  summaries
    .filter(({ status }) => status !== 'archived')
    .sort((left, right) => right.progress.streak - left.progress.streak),
);

export const selectMilestones = createSelector([selectHabitSummaries], listMilestones);

export const selectTodayMilestone = createSelector(
  [selectHabitSummaries, selectToday],
  findTodayMilestone,
);
