import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { HEIGHTS, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { addDays, addMonths, getMonthKey, type LocalDate, type MonthKey } from '@/domain/dates';
import type { HabitSummary } from '@/domain/habit-summary';
import { hasStarted, type HabitSchedule } from '@/domain/schedule';
import { useAppState } from '@/stores/runtime-context';
import { selectHabitSummary, selectIsPro, selectToday } from '@/stores/selectors';

import { CalendarLegend } from './calendar-day';
import { CalendarGrid } from './calendar-grid';
import { CalendarIllustration } from './history-illustrations';
import { PreviewCard } from './preview-card';
import { formatMonthAndYear } from './trend-text';

/** Seven days of the smallest touch target. */
const MIN_GRID_WIDTH = 7 * HEIGHTS.target;

/** Below this width the card is not drawn, so that the grid can extend into the screen padding. */
const MIN_CARD_WIDTH = MIN_GRID_WIDTH + 2 * SPACING.sm;

/** A habit's calendar, or its locked preview without Pro. */
export function HabitHistory({ habitId }: { habitId: string }): ReactNode {
  const isPro = useAppState(selectIsPro);
  const summary = useAppState((state) => selectHabitSummary(state, habitId));

  if (isPro) return summary && <HabitCalendar summary={summary} />;
  return (
    <PreviewCard
      illustration={<CalendarIllustration />}
      title="Every day so far"
      message="See this habit’s calendar and best streak, and correct any day that you forgot to swipe."
      unlockLabel="Unlock history"
    />
  );
}

function HabitCalendar({ summary: { habit, schedule } }: { summary: HabitSummary }): ReactNode {
  const today = useAppState(selectToday);
  const currentMonth = getMonthKey(today);
  const firstMonth = getMonthKey(schedule.entries[0]?.fromDate ?? today);
  const [month, setMonth] = useState(getLastActiveMonth(schedule, today));
  const [width, setWidth] = useState(MIN_CARD_WIDTH);
  const minGridWidth = Math.min(MIN_GRID_WIDTH, width + 2 * SCREEN_PADDING);

  return (
    <Card
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.card, width < MIN_CARD_WIDTH && styles.flatCard]}
    >
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="titleSmall" style={styles.title}>
          {formatMonthAndYear(month)}
        </AppText>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          variant="plain"
          isDisabled={month <= firstMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevronRight"
          label="Next month"
          variant="plain"
          isDisabled={month >= currentMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={[styles.grid, { minWidth: minGridWidth }]}>
        <CalendarGrid habit={habit} month={month} />
      </View>
      <View style={styles.footer}>
        <CalendarLegend />
        <AppText variant="caption" color="textSecondary">
          {habit.kind === 'manual'
            ? 'Forgot to swipe? Tap a day to correct it.'
            : 'These days come from your health data.'}
        </AppText>
      </View>
    </Card>
  );
}

/** Returns the month of an archived habit's last day, and otherwise the current month. */
function getLastActiveMonth(schedule: HabitSchedule, today: LocalDate): MonthKey {
  const archive = schedule.pauses.find(({ cause, toDate }) => cause === 'archive' && !toDate);
  const lastDate = archive ? addDays(archive.fromDate, -1) : today;
  return getMonthKey(hasStarted(schedule, lastDate) ? lastDate : today);
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, gap: SPACING.xs },
  flatCard: { paddingHorizontal: 0, backgroundColor: 'transparent', boxShadow: 'none' },
  grid: { width: '100%', alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingStart: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
});
