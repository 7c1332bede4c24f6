import type { ReactNode } from 'react';

import { announceMessage } from '@/components/ui/announcements';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { formatNumber } from '@/domain/format-number';
import { RING_GOAL_RANGES, type GoalRingKind } from '@/domain/health/ring-goals';
import { setRingGoal } from '@/stores/health-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

const GOAL_NAMES: Record<GoalRingKind, string> = {
  ring_move: 'Move goal',
  ring_exercise: 'Exercise goal',
};

export function RingGoalRow({ kind }: { kind: GoalRingKind }): ReactNode {
  const runtime = useRuntime();
  const goal = useAppState((state) => state.health.goals[kind]);
  const { min, max, step, unit } = RING_GOAL_RANGES[kind];
  const name = GOAL_NAMES[kind];

  function changeGoal(nextGoal: number): void {
    setRingGoal(runtime, kind, nextGoal);
    announceMessage(`${name}: ${nextGoal} ${unit}`);
  }

  return (
    <ListRow
      icon={kind === 'ring_move' ? 'flame' : 'clock'}
      label={`${formatNumber(goal)} ${unit}`}
      description={name}
      trailing={
        <>
          <IconButton
            icon="minus"
            label={`Decrease ${name}`}
            isDisabled={goal <= min}
            onPress={() => changeGoal(goal - step)}
          />
          <IconButton
            icon="plus"
            label={`Increase ${name}`}
            isDisabled={goal >= max}
            onPress={() => changeGoal(goal + step)}
          />
        </>
      }
    />
  );
}
