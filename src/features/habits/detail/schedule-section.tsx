import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { HabitSummary } from '@/domain/habit-summary';
import { formatFullDate, formatTime, formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { resumeHabits } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';

import { formatPause } from '../habit-text';
import { PauseSheet } from '../pause-sheet';

/** The schedule of an active or paused habit, with Pause or Resume. */
export function ScheduleSection({ summary }: { summary: HabitSummary }): ReactNode {
  const { habit, schedule, weekdays, status, resumeDate } = summary;
  const runtime = useRuntime();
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
        {status === 'paused' ? (
          <ListRow
            icon="play"
            label="Resume habit"
            description={formatPause(resumeDate)}
            trailing={null}
            onPress={() => resumeHabits(runtime, [habit.id])}
          />
        ) : (
          <ListRow icon="pause" label="Pause habit" onPress={() => setIsPauseSheetVisible(true)} />
        )}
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
