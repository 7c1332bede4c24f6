import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import { PosterFan } from '@/features/poster/poster-fan';
import { formatFullDate } from '@/formatting/date-text';
import { deleteHabit } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectCanAddHabit } from '@/stores/selectors';

import { DeleteHabitSheet } from '../delete-habit-sheet';
import { HabitLabel } from '../habit-label';
import { getDetailHref } from '../habit-routes';
import { selectArchivedSummaries } from '../habit-selectors';
import { useRestoreHabit } from '../use-restore-habit';

export function ArchivedScreen(): ReactNode {
  const summaries = useAppState(selectArchivedSummaries);
  const canAddHabit = useAppState(selectCanAddHabit);
  const header = <TitleBar title="Archived" />;

  if (summaries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<PosterFan sceneIds={['lake', 'cabin', 'orchard']} word="Rest" />}
          title="Nothing archived"
          message="Archive a habit from its editor to put it away and keep its history."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <AppText color="textSecondary">
        Restore a habit and its streak picks up where you left it.
      </AppText>
      {!canAddHabit && (
        <Notice
          icon="lock"
          message="Your free deck is full. To restore a habit, archive another one or get Pro."
        />
      )}
      {summaries.map((summary) => (
        <ArchivedRow key={summary.habit.id} summary={summary} />
      ))}
    </Screen>
  );
}

function ArchivedRow({ summary: { habit, schedule } }: { summary: HabitSummary }): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const restoreHabit = useRestoreHabit(habit);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const period = schedule.pauses.find(
    ({ cause, toDate }) => cause === 'archive' && toDate === null,
  );
  const description = period ? `Since ${formatFullDate(period.fromDate)}` : 'Archived';

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${habit.title}, ${description}`}
        onPress={() => router.navigate(getDetailHref(habit.id))}
        style={styles.row}
      >
        <HabitLabel habit={habit} description={description} />
        <Icon name="chevronRight" size={17} color="textSecondary" />
      </Touchable>
      <View style={styles.row}>
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${habit.title}`}
          icon="undo"
          variant="secondary"
          isCompact
          onPress={restoreHabit}
          style={styles.restoreButton}
        />
        <IconButton
          icon="trash"
          label={`Delete ${habit.title}`}
          onPress={() => setIsDeleteSheetVisible(true)}
        />
      </View>
      <DeleteHabitSheet
        isVisible={isDeleteSheetVisible}
        habitTitle={habit.title}
        onConfirm={() => deleteHabit(runtime, habit.id)}
        onCancel={() => setIsDeleteSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  restoreButton: { flex: 1 },
});
