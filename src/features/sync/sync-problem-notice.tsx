import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { SyncProblem } from '@/domain/sync/sync-state';
import { formatSyncProblem } from '@/formatting/sync-text';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsSyncOn } from '@/stores/sync/sync-selectors';

import { AccountChangePrompt } from './account-change-prompt';

const RETRY_LABELS: Partial<Record<SyncProblem, string>> = {
  unauthorized: 'Allow access',
  unreachable: 'Try again',
  storageFull: 'Try again',
  failed: 'Try again',
};

interface SyncProblemNoticeProps {
  problem: SyncProblem;
  onRetry: () => void;
}

export function SyncProblemNotice({ problem, onRetry }: SyncProblemNoticeProps): ReactNode {
  const { cloudName } = useRuntime().services.sync;
  const isSyncOn = useAppState(selectIsSyncOn);
  if (problem === 'accountChanged') return <AccountChangePrompt />;

  const retryLabel = RETRY_LABELS[problem];
  const message =
    problem === 'unreachable' && isSyncOn
      ? `${cloudName} can’t be reached. Your changes are safe here and will sync next time.`
      : formatSyncProblem(problem, cloudName);

  return (
    <Notice
      tone={problem === 'storageFull' || problem === 'failed' ? 'error' : 'info'}
      message={message}
      action={retryLabel ? { label: retryLabel, onPress: onRetry } : undefined}
    />
  );
}
