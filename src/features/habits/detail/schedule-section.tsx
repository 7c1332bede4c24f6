import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { HabitSummary } from '@/domain/habit-summary';
import { formatFullDate, formatTime, formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';

import { getEditorHref } from '../habit-routes';
import { PauseSheet } from '../pause-sheet';

/** The schedule of an active or paused habit, and the way to pause it. */
export function ScheduleSection({ summary }: { summary: HabitSummary }): ReactNode {
  const { habit, schedule, weekdays, status, resumeDate } = summary;
  const router = useRouter();
  const { firstWeekdayIndex, uses24HourClock } = useCalendarPreferences();
  const [isPauseSheetVisible, setIsPauseSheetVisible] = useState(false);
  const startDate = schedule.entries[0]?.fromDate;
  const isPaused = status === 'paused';
  const reminderLabel = habit.reminderTime
    ? `Reminder at ${formatTime(habit.reminderTime, uses24HourClock)}`
    : 'Add a reminder';

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar"
          label={formatWeekdays(weekdays, firstWeekdayIndex)}
          description={startDate && `Started ${formatFullDate(startDate)}`}
        />
        {habit.kind === 'manual' ? (
          <ListRow
            icon="bell"
            label={reminderLabel}
            onPress={() => router.navigate(getEditorHref(habit.id))}
          />
        ) : (
          <ListRow icon="rings" label="Ring settings" onPress={() => router.navigate('/health')} />
        )}
        <ListRow
          icon="pause"
          label={isPaused ? 'Change pause' : 'Pause habit'}
          onPress={() => setIsPauseSheetVisible(true)}
        />
      </ListGroup>
      <PauseSheet
        isVisible={isPauseSheetVisible}
        title="Pause this habit"
        habitIds={[habit.id]}
        currentResumeDate={isPaused ? resumeDate : undefined}
        onClose={() => setIsPauseSheetVisible(false)}
      />
    </>
  );
}
