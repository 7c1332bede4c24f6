import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';
import { disableSync, enableSync } from '@/stores/sync/sync-actions';
import { selectIsSyncOn } from '@/stores/sync/sync-selectors';

import { SyncProblemNotice } from './sync-problem-notice';
import { useCloudAvailability } from './use-cloud-availability';
import { useSyncDescription } from './use-sync-description';

const ROW_PROPS = { icon: 'cloud', label: 'Cloud sync' } as const;

/** The cloud sync toggle of Settings, with the status below it. A row of a `ListGroup`. */
export function SyncRow(): ReactNode {
  const router = useRouter();
  const isPro = useAppState(selectIsPro);

  if (isPro) return <UnlockedSyncRow />;
  return (
    <SwitchRow {...ROW_PROPS} isLocked isOn={false} onChange={() => router.navigate('/pro')} />
  );
}

function UnlockedSyncRow(): ReactNode {
  const runtime = useRuntime();
  const isSyncOn = useAppState(selectIsSyncOn);
  const progress = useAppState((state) => state.syncStatus.progress);
  const runProblem = useAppState((state) => state.syncStatus.problem);
  const availability = useCloudAvailability();
  const description = useSyncDescription();
  const [isRequestingAccess, setIsRequestingAccess] = useState(false);

  const problem = availability === 'available' ? runProblem : availability;
  // A routine run goes from 0 to 1 in one or two steps, so a bar would only flash.
  const hasProgressBar = progress !== null && progress > 0 && progress < 1;

  async function startSyncing(): Promise<void> {
    setIsRequestingAccess(true);
    await enableSync(runtime);
    setIsRequestingAccess(false);
  }

  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        description={availability === 'available' ? description : undefined}
        isOn={isSyncOn}
        isBusy={isRequestingAccess}
        isDisabled={availability !== 'available'}
        onChange={(isOn) => (isOn ? startSyncing() : disableSync(runtime))}
      />
      {isSyncOn && hasProgressBar && (
        <View style={styles.status}>
          <ProgressBar label="Sync progress" fraction={progress} />
        </View>
      )}
      {problem !== null && (
        <View style={styles.status}>
          <SyncProblemNotice problem={problem} onRetry={startSyncing} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: SPACING.md },
});
