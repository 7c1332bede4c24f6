import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { HEIGHTS, SPACING } from '@/constants/theme';
import { getDayOfMonth, type LocalDate, type MonthKey } from '@/domain/dates';
import { listCalendarWeeks } from '@/domain/habit-calendar';
import type { Habit } from '@/domain/records';
import { listWeekdayIndexes } from '@/domain/weekdays';
import { getWeekdayName } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { correctCard } from '@/stores/deck-actions';
import { logFailure } from '@/stores/runtime';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectMonthOutcomes } from '@/stores/trend-selectors';

import { CalendarDay } from './calendar-day';
import { HistoryPlaceholder } from './history-placeholder';
import { useMonthLoading } from './use-month-loading';

/** The days of one month of `habit`. Tapping a due day of a manual habit corrects it. */
export function CalendarGrid({ habit, month }: { habit: Habit; month: MonthKey }): ReactNode {
  const runtime = useRuntime();
  const { firstWeekdayIndex } = useCalendarPreferences();
  const loading = useMonthLoading(month, month);
  const outcomes = useAppState((state) => selectMonthOutcomes(state, habit.id, month));
  const weeks = listCalendarWeeks(month, firstWeekdayIndex);

  function correctDay(date: LocalDate, isDone: boolean): void {
    const correction = correctCard(runtime, { habitId: habit.id, date }, isDone);
    logFailure(runtime, `Correction of ${date}`, correction);
  }

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdayIndexes(firstWeekdayIndex).map((weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="badge"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {getWeekdayName(weekdayIndex).charAt(0)}
          </AppText>
        ))}
      </View>
      {outcomes ? (
        weeks.map((week, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {week.map((date, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {date !== null && (
                  <CalendarDay
                    date={date}
                    outcome={outcomes[getDayOfMonth(date) - 1] ?? 'unscheduled'}
                    onChange={habit.kind === 'manual' ? correctDay : undefined}
                  />
                )}
              </View>
            ))}
          </View>
        ))
      ) : (
        <HistoryPlaceholder {...loading} minHeight={weeks.length * HEIGHTS.target} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.xs },
  cell: { flex: 1 },
});
