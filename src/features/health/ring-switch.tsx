import type { ReactNode } from 'react';

import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { RING_POSTERS } from '@/domain/health/ring-habits';
import type { RingKind } from '@/domain/records';
import { useTheme } from '@/hooks/use-theme';
import { setRingEnabled } from '@/stores/health-actions';
import { selectEnabledMetrics, selectRingProgress } from '@/stores/health-selectors';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { ActivityRing } from './activity-ring';

export function RingSwitch({ kind }: { kind: RingKind }): ReactNode {
  const runtime = useRuntime();
  const theme = useTheme();
  const isOn = useAppState((state) => selectEnabledMetrics(state).includes(kind));
  const isSupported = useAppState((state) => state.health.access[kind] !== 'unsupported');
  const progress = useAppState((state) => selectRingProgress(state, kind));

  const { title } = RING_POSTERS[kind];
  const ring = <ActivityRing kind={kind} size={22} strokeWidth={4} theme={theme} isEmpty={!isOn} />;
  if (!isSupported) {
    const requirement = kind === 'ring_move' ? 'Needs a goal in Fitness' : 'Needs an Apple Watch';
    return <ListRow leading={ring} label={title} description={requirement} />;
  }

  const progressText = progress.status === 'needsPermission' ? 'No access' : progress.label;
  return (
    <SwitchRow
      leading={ring}
      label={title}
      description={isOn ? progressText : 'Not in your deck'}
      isOn={isOn}
      onChange={(isEnabled) => setRingEnabled(runtime, kind, isEnabled)}
    />
  );
}
