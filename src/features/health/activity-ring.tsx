import type { ReactNode } from 'react';

import { CircularGauge } from '@/components/ui/circular-gauge';
import type { ColorName, Theme } from '@/constants/theme';
import type { RingKind } from '@/domain/records';
import { selectRingProgress } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

const RING_COLOR_NAMES: Record<RingKind, ColorName> = {
  ring_move: 'badgeText',
  ring_exercise: 'success',
  ring_stand: 'textPrimary',
};

interface ActivityRingProps {
  kind: RingKind;
  size: number;
  strokeWidth: number;
  theme: Theme;
  /** Draws only the track. */
  isEmpty?: boolean;
}

/** Today's progress of one ring. Decorative: the text beside it has the numbers. */
export function ActivityRing({
  kind,
  theme,
  isEmpty = false,
  ...dimensions
}: ActivityRingProps): ReactNode {
  const { fraction } = useAppState((state) => selectRingProgress(state, kind));
  const color = theme.colors[RING_COLOR_NAMES[kind]];

  return <CircularGauge {...dimensions} color={color} fraction={isEmpty ? 0 : fraction} />;
}
