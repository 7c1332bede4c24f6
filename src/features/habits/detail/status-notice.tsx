import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { HabitSummary } from '@/domain/habit-summary';
import { resumeHabits } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';

import { formatPause } from '../habit-text';
import { ReadOnlyNotice } from '../read-only-notice';
import { useRestoreHabit } from '../use-restore-habit';

/** Says why the habit is not in the deck and offers the way back. Empty for an active habit. */
export function StatusNotice({ summary }: { summary: HabitSummary }): ReactNode {
  const { habit, status, resumeDate } = summary;
  const runtime = useRuntime();
  const router = useRouter();
  const restoreHabit = useRestoreHabit(habit);
  const isManual = habit.kind === 'manual';

  switch (status) {
    case 'active':
      return null;
    case 'paused':
      return (
        <Notice
          icon="pause"
          title={formatPause(resumeDate)}
          message="Paused days don’t break your streak."
          action={{ label: 'Resume', onPress: () => resumeHabits(runtime, [habit.id]) }}
        />
      );
    case 'readOnly':
      return isManual ? (
        <ReadOnlyNotice title="This habit is read-only" />
      ) : (
        <Notice
          icon="lock"
          title="Ring cards need Pro"
          message="Its history and streak are kept."
          action={{ label: 'See Pro', onPress: () => router.navigate('/pro') }}
        />
      );
    case 'archived':
      return isManual ? (
        <Notice
          icon="archive"
          title="Archived"
          message="Restore it and its streak picks up where you left it."
          action={{ label: 'Restore', onPress: restoreHabit }}
        />
      ) : (
        <Notice
          icon="rings"
          title="This ring is switched off"
          message="Its history and streak are kept."
          action={{ label: 'Ring settings', onPress: () => router.navigate('/health') }}
        />
      );
  }
}
