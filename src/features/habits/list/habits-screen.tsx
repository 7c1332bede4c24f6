import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LargeTitle } from '@/components/ui/large-title';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import { PosterFan } from '@/features/poster/poster-fan';
import { formatCount } from '@/formatting/count-text';
import { useDeferredRows } from '@/hooks/use-deferred-rows';
import { useAppState } from '@/stores/runtime-context';
import { selectCanAddHabit } from '@/stores/selectors';

import { PRO_THEN_NEW_HABIT_HREF } from '../habit-routes';
import { selectListedSummaries, selectManualSummaries } from '../habit-selectors';
import { ReadOnlyNotice } from '../read-only-notice';
import { HabitRow } from './habit-row';
import { ListActions } from './list-actions';

export function HabitsScreen(): ReactNode {
  const router = useRouter();
  const summaries = useAppState(selectListedSummaries);
  const manualSummaries = useAppState(selectManualSummaries);
  const canAddHabit = useAppState(selectCanAddHabit);
  const readOnlyCount = manualSummaries.filter(({ status }) => status === 'readOnly').length;

  function openNewHabit(): void {
    router.navigate(canAddHabit ? '/habit/new' : PRO_THEN_NEW_HABIT_HREF);
  }

  if (summaries.length === 0) {
    return (
      <Screen footer={<Button label="Add habit" icon="plus" onPress={openNewHabit} />}>
        <LargeTitle title="Habits" />
        <EmptyState
          illustration={<PosterFan sceneIds={['blossom', 'balloons', 'falls']} word="Start" />}
          title="Start with one habit"
          message="Pick something small enough to do on your busiest day."
        />
        <ListActions />
      </Screen>
    );
  }

  return (
    <Screen>
      <LargeTitle
        title="Habits"
        overline={formatCount(summaries.length, 'habit')}
        accessory={<Button label="Add" icon="plus" isCompact onPress={openNewHabit} />}
      />
      {readOnlyCount > 0 && (
        <ReadOnlyNotice
          title={`${formatCount(readOnlyCount, 'habit is', 'habits are')} read-only`}
        />
      )}
      <HabitRows summaries={summaries} />
      {!canAddHabit && readOnlyCount === 0 && (
        <Notice
          icon="deck"
          message="Your free deck is full. Archive a habit to make room, or add more with Pro."
        />
      )}
      <ListActions />
    </Screen>
  );
}

function HabitRows({ summaries }: { summaries: HabitSummary[] }): ReactNode {
  const deferredSummaries = useDeferredRows(summaries);

  return (
    <View style={styles.rows}>
      {deferredSummaries.map((summary) => (
        <HabitRow key={summary.habit.id} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});
