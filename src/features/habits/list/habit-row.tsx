import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { StreakBadge } from '@/components/ui/streak-badge';
import { Touchable } from '@/components/ui/touchable';
import { HEIGHTS, SPACING } from '@/constants/theme';
import { addDays, listDates } from '@/domain/dates';
import { getRecentOutcome, type HabitSummary } from '@/domain/habit-summary';
import { formatStreak } from '@/formatting/count-text';
import { useAppState } from '@/stores/runtime-context';
import { selectIsProgressKnown, selectToday } from '@/stores/selectors';

import { HabitLabel } from '../habit-label';
import { getDetailHref, getEditorHref } from '../habit-routes';
import { formatRecentOutcomes } from '../habit-text';
import { useIsNarrowLayout } from '../use-is-narrow-layout';
import { RecentOutcomes } from './recent-outcomes';
import { useHabitDescription } from './use-habit-description';

const RECENT_DAY_COUNT = 7;

export function HabitRow({ summary }: { summary: HabitSummary }): ReactNode {
  const router = useRouter();
  const today = useAppState(selectToday);
  const isProgressKnown = useAppState(selectIsProgressKnown);
  const description = useHabitDescription(summary);
  const isNarrow = useIsNarrowLayout();

  const { habit, status, progress } = summary;
  const recentDates = listDates(addDays(today, 1 - RECENT_DAY_COUNT), today);
  const outcomes = recentDates.map((date) => getRecentOutcome(summary, date, today));
  const progressLabels = isProgressKnown
    ? [formatStreak(progress.streak), formatRecentOutcomes(outcomes)]
    : [];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[habit.title, description, ...progressLabels].join(', ')}
        onPress={() => router.navigate(getDetailHref(habit.id))}
      >
        <Card style={styles.card}>
          <HabitLabel habit={habit} description={description} isInactive={status === 'readOnly'}>
            <RecentOutcomes outcomes={outcomes} />
          </HabitLabel>
          <View style={isNarrow ? styles.streakAboveControl : styles.streakBesideControl}>
            {isProgressKnown && (
              <StreakBadge streak={progress.streak} isPaused={status !== 'active'} />
            )}
          </View>
        </Card>
      </Touchable>
      {/* A sibling of the row's button, because a screen reader cannot reach a nested control. */}
      <View style={[styles.control, isNarrow && styles.controlBelowStreak]}>
        <EditControl summary={summary} />
      </View>
    </View>
  );
}

function EditControl({ summary: { habit, status } }: { summary: HabitSummary }): ReactNode {
  const router = useRouter();
  if (status === 'readOnly') return <Icon name="lock" size={20} color="textSecondary" />;

  if (habit.kind !== 'manual') {
    return (
      <IconButton
        icon="sliders"
        label={`Settings for ${habit.title}`}
        variant="plain"
        onPress={() => router.navigate('/health')}
      />
    );
  }
  return (
    <IconButton
      icon="pencil"
      label={`Edit ${habit.title}`}
      variant="plain"
      onPress={() => router.navigate(getEditorHref(habit.id))}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  streakBesideControl: { marginEnd: HEIGHTS.target - SPACING.sm },
  streakAboveControl: { minWidth: HEIGHTS.target, alignSelf: 'flex-start' },
  control: {
    position: 'absolute',
    end: SPACING.xs,
    width: HEIGHTS.target,
    height: HEIGHTS.target,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  controlBelowStreak: { end: SPACING.md, bottom: SPACING.xs },
});
