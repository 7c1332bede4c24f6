import { formatSyncProblem } from '@/formatting/sync-text';
import type { CloudName } from '@/services/sync';
import type { BillingResult } from '@/stores/entitlement-actions';
import type { CloudRestoreResult } from '@/stores/sync/restore-from-cloud';

export interface RestoreMessage {
  title: string;
  message: string;
}

export function getPurchaseMessage(result: BillingResult): RestoreMessage | null {
  if (result === 'active' || result === 'cancelled') return null;
  if (result === 'inactive') {
    return {
      title: 'No purchase found',
      message:
        'Cloud sync needs Pro, and this store account doesn’t have it. Importing a backup is free.',
    };
  }
  return {
    title: 'Couldn’t restore purchases',
    message: 'The store didn’t answer. Check your connection and try again.',
  };
}

export function getCloudMessage(
  result: CloudRestoreResult,
  cloudName: CloudName,
): RestoreMessage | null {
  if (result === 'restored' || result === 'cancelled') return null;
  if (result === 'empty') {
    return {
      title: `Nothing in ${cloudName} yet`,
      message: 'On your other device, turn on Cloud sync in Sundeck’s Settings. Then try again.',
    };
  }
  return {
    title: 'Couldn’t get your habits',
    message: formatSyncProblem(result, cloudName),
  };
}
