import type { SyncProblem } from '@/domain/sync/sync-state';
import type { CloudName } from '@/services/sync';

const SIGNED_OUT_MESSAGES: Record<CloudName, string> = {
  iCloud: 'This device is signed out of iCloud. Sign in from the Settings app first.',
  'Google Drive':
    'This device is signed out of Google. Add your account in the Settings app first.',
};

const UNSUPPORTED_MESSAGES: Record<CloudName, string> = {
  iCloud: 'iCloud is blocked on this device by Screen Time or by your organization.',
  'Google Drive': 'Google Drive needs Google Play services, which are missing or out of date here.',
};

/** Says what happened and what the user can do about it. */
export function formatSyncProblem(problem: SyncProblem, cloudName: CloudName): string {
  const messages: Record<SyncProblem, string> = {
    signedOut: SIGNED_OUT_MESSAGES[cloudName],
    unsupported: UNSUPPORTED_MESSAGES[cloudName],
    unauthorized: `Sundeck needs your permission to use its own folder in ${cloudName}.`,
    unreachable: `${cloudName} can’t be reached. Check your connection and try again.`,
    storageFull: `Your ${cloudName} storage is full. Free up some space and try again.`,
    failed: `Something went wrong with ${cloudName}. Try again in a moment.`,
    accountChanged: `This device is signed in to a different ${cloudName} account than before.`,
    newerFormat: 'Another device has a newer Sundeck. Update this one to get its changes.',
    malformedDocument: `Part of your ${cloudName} copy can’t be read, so it was left untouched.`,
  };
  return messages[problem];
}
