import type { ReactNode } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/ui/app-text';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { ENTER_DURATION_MS } from '@/constants/motion';
import { SPACING } from '@/constants/theme';
import type { Habit } from '@/domain/records';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { reorderHabits } from '@/stores/habit-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { selectWritableSummaries } from '../habit-selectors';
import { ReorderRow } from './reorder-row';

const DRAGGED_ROW_SCALE = 1.03;

/** Each move is saved at once. */
export function ReorderScreen(): ReactNode {
  const runtime = useRuntime();
  const habits = useAppState(selectWritableSummaries).map(({ habit }) => habit);
  const scrollRef = useAnimatedRef<ScrollView>();
  const isMotionReduced = useReduceMotion();

  function moveHabit(habit: Habit, toIndex: number): void {
    const orderedIds = habits.map(({ id }) => id).filter((id) => id !== habit.id);
    orderedIds.splice(toIndex, 0, habit.id);
    reorderHabits(runtime, orderedIds);
    AccessibilityInfo.announceForAccessibility(
      `${habit.title}, ${toIndex + 1} of ${habits.length}`,
    );
  }

  return (
    <Screen header={<TitleBar title="Reorder" />} scrollRef={scrollRef}>
      <AppText color="textSecondary">
        Each day’s deck starts in this order. Hold a habit to drag it, or use the arrows.
      </AppText>
      <Sortable.Grid
        data={habits}
        renderItem={({ item, index }) => (
          <ReorderRow
            habit={item}
            index={index}
            rowCount={habits.length}
            onMove={(toIndex) => moveHabit(item, toIndex)}
          />
        )}
        rowGap={SPACING.md}
        customHandle
        overDrag="vertical"
        scrollableRef={scrollRef}
        enableActiveItemSnap={false}
        activeItemScale={isMotionReduced ? 1 : DRAGGED_ROW_SCALE}
        activeItemShadowOpacity={0}
        dropAnimationDuration={isMotionReduced ? 0 : ENTER_DURATION_MS}
        itemsLayoutTransitionMode={isMotionReduced ? 'reorder' : 'all'}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => playHaptic('press')}
        onOrderChange={() => playHaptic('selection')}
        onDragEnd={({ data }) =>
          reorderHabits(
            runtime,
            data.map(({ id }) => id),
          )
        }
      />
    </Screen>
  );
}
