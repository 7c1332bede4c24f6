import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { addDays, type LocalDate } from '@/domain/dates';
import { getRecentOutcome, type HabitSummary } from '@/domain/habit-summary';
import type { DayOutcome } from '@/domain/outcomes';
import { applyCardAction, correctCard } from '@/stores/deck-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsProgressKnown, selectToday } from '@/stores/selectors';

import { isEditable } from '../habit-permissions';
import { formatDayState } from '../habit-text';
import { useIsNarrowLayout } from '../use-is-narrow-layout';
import { DayTile } from './day-tile';

/** Today's and yesterday's state. A tap marks a due day of a manual habit done or not done. */
export function RecentDays({ summary }: { summary: HabitSummary }): ReactNode {
  const runtime = useRuntime();
  const today = useAppState(selectToday);
  const isProgressKnown = useAppState(selectIsProgressKnown);
  const isNarrow = useIsNarrowLayout();
  const [hasFailed, setHasFailed] = useState(false);

  async function toggleDay(date: LocalDate, outcome: DayOutcome): Promise<void> {
    const cardKey = { habitId: summary.habit.id, date };
    try {
      if (outcome === 'open') await applyCardAction(runtime, { ...cardKey, action: 'done' });
      else await correctCard(runtime, cardKey, outcome !== 'done');
      setHasFailed(false);
    } catch (error) {
      runtime.services.logger.logError(`Correcting the card of ${date} failed`, error);
      setHasFailed(true);
    }
  }

  function renderDay(dayName: string, date: LocalDate): ReactNode {
    const outcome = getRecentOutcome(summary, date, today);
    const canToggle = isEditable(summary) && outcome !== 'unscheduled';
    return (
      <View style={!isNarrow && styles.column}>
        <DayTile
          dayName={dayName}
          stateText={formatDayState(summary, date, today)}
          isDone={outcome === 'done'}
          onToggle={canToggle ? () => void toggleDay(date, outcome) : undefined}
        />
      </View>
    );
  }

  return (
    <>
      <View style={[styles.days, !isNarrow && styles.row]}>
        {isProgressKnown && renderDay('Yesterday', addDays(today, -1))}
        {renderDay('Today', today)}
      </View>
      {hasFailed && (
        <Notice tone="error" message="That day couldn’t be changed. Please try again." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
