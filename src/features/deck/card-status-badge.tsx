import type { ReactNode } from 'react';

import type { HabitSummary } from '@/domain/habit-summary';
import type { RingKind } from '@/domain/records';
import { PosterBadge } from '@/features/poster/poster-badge';
import { selectRingProgress } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

import { CircularGauge } from './circular-gauge';

/** The progress of a ring card, or how often another card was skipped today. */
export function CardStatusBadge({ summary }: { summary: HabitSummary }): ReactNode {
  const { kind } = summary.habit;
  const { skipCount } = summary.card;
  if (kind !== 'manual') return <RingBadge kind={kind} />;
  if (skipCount === 0) return null;

  return (
    <PosterBadge
      icon="skip"
      label={skipCount === 1 ? 'Skipped once' : `Skipped ${skipCount} times`}
    />
  );
}

function RingBadge({ kind }: { kind: RingKind }): ReactNode {
  const { status, fraction, label } = useAppState((state) => selectRingProgress(state, kind));
  if (status === 'needsPermission') return <PosterBadge icon="heart" label={label} />;

  const gauge = <CircularGauge fraction={fraction} size={24} strokeWidth={5} color="posterText" />;
  return <PosterBadge leading={gauge} label={label} />;
}
