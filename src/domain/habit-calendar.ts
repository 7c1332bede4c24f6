import {
  getDateInMonth,
  getLastDateOfMonth,
  getWeekdayIndex,
  listMonthDatesThrough,
  type LocalDate,
  type MonthKey,
} from './dates';
import type { CardsByDay } from './month-history';
import { getDayOutcome, type DayOutcome } from './outcomes';
import type { HabitSchedule } from './schedule';
import { listWeekdayIndexes } from './weekdays';

/** Returns the outcome of each date of `month` up to today. Index 0 is the first of the month. */
export function listMonthOutcomes(
  schedule: HabitSchedule,
  cardsByDay: CardsByDay | undefined,
  month: MonthKey,
  { today, openDate }: { today: LocalDate; openDate: LocalDate | null },
): DayOutcome[] {
  return listMonthDatesThrough(getLastDateOfMonth(month))
    .filter((date) => date <= today)
    .map((date, index) => getDayOutcome(schedule, cardsByDay?.[index + 1], date, openDate));
}

/** Returns the rows of a month's calendar. A cell outside the month is null. */
export function listCalendarWeeks(
  month: MonthKey,
  firstWeekdayIndex: number,
): (LocalDate | null)[][] {
  const weekdayIndexes = listWeekdayIndexes(firstWeekdayIndex);
  const dates = listMonthDatesThrough(getLastDateOfMonth(month));
  const firstColumn = weekdayIndexes.indexOf(getWeekdayIndex(getDateInMonth(month, 1)));
  const weekCount = Math.ceil((firstColumn + dates.length) / weekdayIndexes.length);
  return Array.from({ length: weekCount }, (_, row) =>
    weekdayIndexes.map(
      (_weekdayIndex, column) => dates[row * weekdayIndexes.length + column - firstColumn] ?? null,
    ),
  );
}
