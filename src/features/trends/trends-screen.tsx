import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LargeTitle } from '@/components/ui/large-title';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { TrendDayCount } from '@/domain/trends';
import { updateCheckpoint } from '@/stores/history-actions';
import { logFailure } from '@/stores/runtime';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro, selectIsProgressKnown } from '@/stores/selectors';

import { ChartIllustration, FirstDayIllustration } from './history-illustrations';
import { HistoryPlaceholder } from './history-placeholder';
import { MilestoneSection } from './milestone-section';
import { PeriodPicker } from './period-picker';
import { PreviewCard } from './preview-card';
import { StreakSection } from './streak-section';
import { TrendCard } from './trend-card';

const PLACEHOLDER_HEIGHT = 96;

export function TrendsScreen(): ReactNode {
  const hasHabits = useAppState((state) => state.catalog.habits.length > 0);
  const isPro = useAppState(selectIsPro);

  if (!hasHabits) return <EmptyTrends />;
  return isPro ? <ProTrends /> : <FreeTrends />;
}

function ProTrends(): ReactNode {
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);

  return (
    <Screen>
      <LargeTitle
        title="Trends"
        accessory={<PeriodPicker value={dayCount} onChange={setDayCount} />}
      />
      <ProgressBoundary>
        <TrendCard dayCount={dayCount} />
        <MilestoneSection />
        <StreakSection />
      </ProgressBoundary>
    </Screen>
  );
}

function FreeTrends(): ReactNode {
  return (
    <Screen>
      <LargeTitle title="Trends" />
      <ProgressBoundary>
        <StreakSection />
      </ProgressBoundary>
      <PreviewCard
        illustration={<ChartIllustration />}
        title="See the long run"
        message="30- and 365-day charts, best streaks and milestones to share. Your history is already being kept."
        unlockLabel="Unlock trends"
      />
    </Screen>
  );
}

function EmptyTrends(): ReactNode {
  const router = useRouter();

  return (
    <Screen
      footer={
        <Button label="Add habit" icon="plus" onPress={() => router.navigate('/habit/new')} />
      }
    >
      <LargeTitle title="Trends" />
      <EmptyState
        illustration={<FirstDayIllustration />}
        title="No streaks yet"
        message="Add a habit and finish its card to start a streak."
      />
    </Screen>
  );
}

/** Shows `children` once the earlier months have been counted. */
function ProgressBoundary({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const isProgressKnown = useAppState(selectIsProgressKnown);
  const hasUnreadableHistory = useAppState((state) => state.hasUnreadableHistory);
  if (isProgressKnown) return children;

  return (
    <Card style={styles.placeholderCard}>
      <ChartIllustration isEmpty />
      <HistoryPlaceholder
        hasFailed={hasUnreadableHistory}
        retryLoading={() => logFailure(runtime, 'Checkpoint retry', updateCheckpoint(runtime))}
        minHeight={PLACEHOLDER_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholderCard: { gap: SPACING.lg },
});
