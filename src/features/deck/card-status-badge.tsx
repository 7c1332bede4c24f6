import type { ReactNode } from 'react';

import { CircularGauge } from '@/components/ui/circular-gauge';
import type { HabitSummary } from '@/domain/habit-summary';
import type { RingKind } from '@/domain/records';
import { PosterBadge } from '@/features/poster/poster-badge';
import { useTheme } from '@/hooks/use-theme';
import { selectRingProgress } from '@/stores/health-selectors';
import { useAppState } from '@/stores/runtime-context';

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
  const { colors } = useTheme();
  const { status, fraction, label } = useAppState((state) => selectRingProgress(state, kind));
  if (status === 'needsPermission') return <PosterBadge icon="heart" label={label} />;

  const gauge = (
    <CircularGauge fraction={fraction} size={24} strokeWidth={5} color={colors.confettiCoral} />
  );
  return <PosterBadge leading={gauge} label={label} />;
}
