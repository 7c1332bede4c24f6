import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import type { HabitSummary } from '@/domain/habit-summary';
import { PosterHero } from '@/features/poster/poster-hero';
import { formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppState } from '@/stores/runtime-context';
import { selectHabitSummary, selectIsPro } from '@/stores/selectors';

import { isEditable, isWritable } from '../habit-permissions';
import { getEditorHref } from '../habit-routes';
import { formatPosterCaption } from '../habit-text';
import { MissingHabitScreen } from '../missing-habit-screen';
import { RecentDays } from './recent-days';
import { RingProgressCard } from './ring-progress-card';
import { ScheduleSection } from './schedule-section';
import { StatusNotice } from './status-notice';

/** Other features supply `stats`, `motivation` and `history`. */
interface HabitDetailScreenProps {
  habitId: string;
  stats: ReactNode;
  motivation: ReactNode;
  history: ReactNode;
}

export function HabitDetailScreen({
  habitId,
  stats,
  motivation,
  history,
}: HabitDetailScreenProps): ReactNode {
  const summary = useAppState((state) => selectHabitSummary(state, habitId));
  const isPro = useAppState(selectIsPro);
  if (!summary) return <MissingHabitScreen />;
  const { habit, status } = summary;

  return (
    <Screen hero={<HabitHero summary={summary} />}>
      {stats}
      <StatusNotice summary={summary} />
      {motivation}
      {habit.kind !== 'manual' && status === 'active' && <RingProgressCard kind={habit.kind} />}
      {isWritable(summary) && <RecentDays summary={summary} />}
      {isPro && history}
      {isWritable(summary) && <ScheduleSection summary={summary} />}
      {/* Without Pro, the history is a locked preview, so it follows the usable controls. */}
      {!isPro && history}
    </Screen>
  );
}

function HabitHero({ summary }: { summary: HabitSummary }): ReactNode {
  const { habit, weekdays } = summary;
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const { firstWeekdayIndex } = useCalendarPreferences();
  const scheduleText = formatWeekdays(weekdays, firstWeekdayIndex);

  return (
    <PosterHero
      sceneId={habit.sceneId}
      word={habit.word}
      caption={formatPosterCaption(habit, scheduleText)}
    >
      <IconButton icon="chevronLeft" label="Back" variant="poster" onPress={closeScreen} />
      {isEditable(summary) && (
        <IconButton
          icon="pencil"
          label="Edit"
          variant="poster"
          onPress={() => router.navigate(getEditorHref(habit.id))}
        />
      )}
    </PosterHero>
  );
}
