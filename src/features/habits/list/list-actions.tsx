import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import type { HabitStatus, HabitSummary } from '@/domain/habit-summary';
import { resumeHabits } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { selectArchivedSummaries, selectWritableSummaries } from '../habit-selectors';
import { PauseSheet } from '../pause-sheet';

/** The actions on the whole list. Each shows only when it has a habit to act on. */
export function ListActions(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const summaries = useAppState(selectWritableSummaries);
  const archivedCount = useAppState(selectArchivedSummaries).length;
  const [isPauseSheetVisible, setIsPauseSheetVisible] = useState(false);
  if (summaries.length === 0 && archivedCount === 0) return null;

  const activeIds = listHabitIds(summaries, 'active');
  const pausedIds = listHabitIds(summaries, 'paused');

  return (
    <>
      <ListGroup>
        {summaries.length > 1 && (
          <ListRow icon="reorder" label="Reorder" onPress={() => router.navigate('/reorder')} />
        )}
        {activeIds.length > 0 && (
          <ListRow icon="pause" label="Pause all" onPress={() => setIsPauseSheetVisible(true)} />
        )}
        {pausedIds.length > 0 && (
          <ListRow
            icon="play"
            label="Resume all"
            value={`${pausedIds.length} paused`}
            trailing={null}
            onPress={() => resumeHabits(runtime, pausedIds)}
          />
        )}
        {archivedCount > 0 && (
          <ListRow
            icon="archive"
            label="Archived"
            value={String(archivedCount)}
            onPress={() => router.navigate('/archived')}
          />
        )}
      </ListGroup>
      <PauseSheet
        isVisible={isPauseSheetVisible}
        title="Pause all habits"
        habitIds={activeIds}
        onClose={() => setIsPauseSheetVisible(false)}
      />
    </>
  );
}

function listHabitIds(summaries: HabitSummary[], status: HabitStatus): string[] {
  return summaries.filter((summary) => summary.status === status).map(({ habit }) => habit.id);
}
