import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { formatSyncProblem } from '@/formatting/sync-text';
import { useRuntime } from '@/stores/runtime-context';
import { acceptAccountChange, disableSync } from '@/stores/sync/sync-actions';

/** Asks before this device's records are merged with those of another cloud account. */
export function AccountChangePrompt(): ReactNode {
  const runtime = useRuntime();
  const { cloudName } = runtime.services.sync;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Notice
        icon="person"
        title="Sync is paused"
        message={formatSyncProblem('accountChanged', cloudName)}
        action={{ label: 'Review', onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Merge with this account?"
        message={`Your habits and history will be added to the ${cloudName} account that is signed in now, and anything it holds will be added here. If the account is someone else’s, turn sync off.`}
        onClose={() => setIsSheetVisible(false)}
      >
        <Button label="Merge and sync" onPress={() => acceptAccountChange(runtime)} />
        <Button label="Turn sync off" variant="secondary" onPress={() => disableSync(runtime)} />
        <Button label="Not now" variant="text" onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
}
