import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Notice } from '@/components/ui/notice';
import { deleteAllData } from '@/stores/data-deletion';
import { loadStoredData } from '@/stores/launch-actions';
import { logFailure } from '@/stores/runtime';
import { useRuntime } from '@/stores/runtime-context';

import { ProblemScreen } from './problem-screen';

export function UnreadableDataScreen(): ReactNode {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ProblemScreen
      sceneId="lake"
      word="Hold on"
      title="Sundeck can’t read your data"
      message="Nothing has been changed or deleted. Restart your phone, then try again."
    >
      <RetryButton failureMessage="Your data still can’t be read." />
      <Button label="Start over" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete it and start over?"
        message="This deletes the habits and history on this phone for good. A backup file or cloud copy can be restored afterwards."
        confirmLabel="Delete and start over"
        isDestructive
        onConfirm={() => logFailure(runtime, 'Deleting local data', deleteAllData(runtime))}
        onCancel={() => setIsConfirming(false)}
      />
    </ProblemScreen>
  );
}

export function NewerDataScreen(): ReactNode {
  return (
    <ProblemScreen
      sceneId="balloons"
      word="Update"
      title="Update Sundeck to continue"
      message="Your habits were saved by a newer version of the app. They are untouched, and will be here after you update."
    >
      <RetryButton failureMessage="This version is still too old for your data." />
    </ProblemScreen>
  );
}

/** A successful retry unmounts this button, so a finished retry that it can show has failed. */
function RetryButton({ failureMessage }: { failureMessage: string }): ReactNode {
  const runtime = useRuntime();
  const [status, setStatus] = useState<'idle' | 'retrying' | 'finished'>('idle');

  async function retryLoad(): Promise<void> {
    setStatus('retrying');
    await loadStoredData(runtime);
    setStatus('finished');
  }

  return (
    <>
      {status === 'finished' && <Notice tone="error" message={failureMessage} />}
      <Button label="Try again" isBusy={status === 'retrying'} onPress={retryLoad} />
    </>
  );
}
