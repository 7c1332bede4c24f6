import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { StreakBadge } from '@/components/ui/streak-badge';
import { HEIGHTS, RADII } from '@/constants/theme';
import type { HabitSummary } from '@/domain/habit-summary';
import type { HabitProgress } from '@/domain/progress';
import { SceneImage } from '@/features/poster/scene-image';
import { formatCount } from '@/formatting/count-text';
import { useDeferredRows } from '@/hooks/use-deferred-rows';
import { useAppState } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';
import { selectSummariesByStreak } from '@/stores/trend-selectors';

/** Each habit's current streak. Pro adds the best streak. */
export function StreakSection(): ReactNode {
  const summaries = useDeferredRows(useAppState(selectSummariesByStreak));
  if (summaries.length === 0) return null;

  return (
    <Section title="Streaks" titleVariant="titleSmall">
      <ListGroup>
        {summaries.map((summary) => (
          <StreakRow key={summary.habit.id} summary={summary} />
        ))}
      </ListGroup>
    </Section>
  );
}

function StreakRow({ summary }: { summary: HabitSummary }): ReactNode {
  const router = useRouter();
  const isPro = useAppState(selectIsPro);
  const { habit, progress, status } = summary;
  const currentStreakText = formatCurrentStreak(progress);
  const hasBestStreak = isPro && progress.bestStreak > 0;

  return (
    <ListRow
      label={habit.title}
      description={
        hasBestStreak ? `Best: ${formatCount(progress.bestStreak, 'day')}` : currentStreakText
      }
      accessibilityLabel={`${habit.title}, ${currentStreakText}`}
      leading={<SceneImage sceneId={habit.sceneId} style={styles.thumbnail} />}
      trailing={<StreakBadge streak={progress.streak} isPaused={status !== 'active'} />}
      onPress={() => router.navigate({ pathname: '/habit/[id]', params: { id: habit.id } })}
    />
  );
}

function formatCurrentStreak({ streak }: HabitProgress): string {
  return streak === 0 ? 'Starts with your next card' : `${formatCount(streak, 'day')} in a row`;
}

const styles = StyleSheet.create({
  thumbnail: { width: HEIGHTS.target, height: HEIGHTS.target, borderRadius: RADII.thumbnail },
});
