import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { HabitSummary } from '@/domain/habit-summary';
import { formatFullDate, formatTime, formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';

import { PauseSheet } from '../pause-sheet';

/** The schedule of an active or paused habit, and the way to pause it. */
export function ScheduleSection({ summary }: { summary: HabitSummary }): ReactNode {
  const { habit, schedule, weekdays, status } = summary;
  const router = useRouter();
  const { firstWeekdayIndex, uses24HourClock } = useCalendarPreferences();
  const [isPauseSheetVisible, setIsPauseSheetVisible] = useState(false);
  const startDate = schedule.entries[0]?.fromDate;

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
            label="Reminder"
            value={habit.reminderTime ? formatTime(habit.reminderTime, uses24HourClock) : 'Off'}
          />
        ) : (
          <ListRow icon="rings" label="Ring settings" onPress={() => router.navigate('/health')} />
        )}
        <ListRow
          icon="pause"
          label={status === 'paused' ? 'Change pause' : 'Pause habit'}
          onPress={() => setIsPauseSheetVisible(true)}
        />
      </ListGroup>
      <PauseSheet
        isVisible={isPauseSheetVisible}
        title="Pause this habit"
        habitIds={[habit.id]}
        onClose={() => setIsPauseSheetVisible(false)}
      />
    </>
  );
}
