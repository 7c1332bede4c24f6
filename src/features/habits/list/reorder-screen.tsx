import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createSelector } from 'reselect';

import { announceMessage } from '@/components/ui/announcements';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { TEXT_STYLES } from '@/constants/theme';
import type { Habit } from '@/domain/records';
import { reorderHabits } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { selectWritableSummaries } from '../habit-selectors';
import { moveItem } from './move-item';
import { ReorderRow } from './reorder-row';

/** Rows have equal heights, with room for a title of two lines. */
const TITLE_HEIGHT = 2 * TEXT_STYLES.button.lineHeight;
const SPACE_BETWEEN_TITLES = 40;

const selectWritableIds = createSelector([selectWritableSummaries], (summaries) =>
  summaries.map(({ habit }) => habit.id),
);

/** Each move is saved at once. */
export function ReorderScreen(): ReactNode {
  const runtime = useRuntime();
  const summaries = useAppState(selectWritableSummaries);
  const savedIds = useAppState(selectWritableIds);
  const displayedIds = useSharedValue(savedIds);
  const { fontScale } = useWindowDimensions();
  const rowInterval = Math.ceil(TITLE_HEIGHT * fontScale) + SPACE_BETWEEN_TITLES;

  useEffect(() => {
    displayedIds.set(savedIds);
  }, [displayedIds, savedIds]);

  function moveHabit(habit: Habit, toIndex: number): void {
    reorderHabits(runtime, moveItem(savedIds, habit.id, toIndex));
    announceMessage(`${habit.title}, ${toIndex + 1} of ${savedIds.length}`);
  }

  return (
    <Screen header={<TitleBar title="Reorder" />}>
      <AppText color="textSecondary">
        Each day’s deck starts in this order. Drag a habit by its handle, or use the arrows.
      </AppText>
      <View style={{ height: summaries.length * rowInterval }}>
        {summaries.map(({ habit }, index) => (
          <ReorderRow
            key={habit.id}
            habit={habit}
            index={index}
            isLast={index === summaries.length - 1}
            rowInterval={rowInterval}
            displayedIds={displayedIds}
            onMove={(toIndex) => moveHabit(habit, toIndex)}
          />
        ))}
      </View>
    </Screen>
  );
}
