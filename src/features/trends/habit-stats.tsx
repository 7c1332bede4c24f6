import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { getMonthKey } from '@/domain/dates';
import { MILESTONE_DAY_COUNTS } from '@/domain/progress';
import { useAppState } from '@/stores/runtime-context';
import {
  selectHabitSummary,
  selectIsPro,
  selectIsProgressKnown,
  selectToday,
} from '@/stores/selectors';
import {
  getFirstTrendMonth,
  HABIT_RATE_DAY_COUNT,
  selectHabitCompletion,
} from '@/stores/trend-selectors';

import { formatPercent, UNKNOWN_VALUE } from './trend-text';
import { useMonthLoading } from './use-month-loading';

/** A habit's current streak. Pro adds the best streak and the completion rate. */
export function HabitStats({ habitId }: { habitId: string }): ReactNode {
  const isPro = useAppState(selectIsPro);
  const progress = useAppState((state) =>
    selectIsProgressKnown(state) ? selectHabitSummary(state, habitId)?.progress : undefined,
  );

  return (
    <View style={styles.row}>
      <Statistic label="Day streak" value={progress?.streak ?? UNKNOWN_VALUE} />
      {isPro && <Statistic label="Best streak" value={progress?.bestStreak ?? UNKNOWN_VALUE} />}
      {isPro && <CompletionStatistic habitId={habitId} />}
      {!isPro && progress && <NextMilestone streak={progress.streak} />}
    </View>
  );
}

function NextMilestone({ streak }: { streak: number }): ReactNode {
  const dayCount = MILESTONE_DAY_COUNTS.find((candidate) => candidate > streak);
  if (!dayCount) return null;

  const label = `${dayCount - streak} more to reach ${dayCount}`;
  return (
    <View style={styles.nextMilestone}>
      <ProgressBar label={label} fraction={streak / dayCount} />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

function CompletionStatistic({ habitId }: { habitId: string }): ReactNode {
  const today = useAppState(selectToday);
  useMonthLoading(getFirstTrendMonth(today, HABIT_RATE_DAY_COUNT), getMonthKey(today));
  const completion = useAppState((state) => selectHabitCompletion(state, habitId));

  return (
    <Statistic label={`Last ${HABIT_RATE_DAY_COUNT} days`} value={formatPercent(completion)} />
  );
}

function Statistic({ label, value }: { label: string; value: number | string }): ReactNode {
  const spokenValue = value === UNKNOWN_VALUE ? 'not known yet' : value;

  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.statistic}>
      <AppText variant="number">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  statistic: { flexGrow: 1 },
  nextMilestone: { flexGrow: 5, justifyContent: 'flex-end', gap: SPACING.md },
});
