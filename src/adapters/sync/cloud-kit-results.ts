import {
  ERROR_CODES,
  type CloudKitFailure,
  type CloudKitResult,
  type RecordResults,
} from '@/modules/cloud-sync/cloud-kit-module';
import { SyncError, type SyncErrorCode } from '@/services/sync';

import { TransientError } from './retries';

const SYNC_ERROR_CODES: Record<number, SyncErrorCode> = {
  [ERROR_CODES.networkUnavailable]: 'unreachable',
  [ERROR_CODES.networkFailure]: 'unreachable',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.accountTemporarilyUnavailable]: 'signedOut',
  [ERROR_CODES.managedAccountRestricted]: 'unsupported',
  [ERROR_CODES.quotaExceeded]: 'storageFull',
};

const TRANSIENT_CODES: number[] = [
  ERROR_CODES.serviceUnavailable,
  ERROR_CODES.requestRateLimited,
  ERROR_CODES.zoneBusy,
  ERROR_CODES.serverResponseLost,
  // A record has one writer, so the conflict is with its own earlier save or with a deletion.
  ERROR_CODES.serverRecordChanged,
];

function toSyncError({ code, message, retryAfterSeconds }: CloudKitFailure): SyncError {
  const description = `CloudKit error ${code}: ${message}`;
  return TRANSIENT_CODES.includes(code)
    ? new TransientError(description, retryAfterSeconds)
    : new SyncError(SYNC_ERROR_CODES[code] ?? 'failed', description);
}

export function hasErrorCode(result: CloudKitResult<unknown>, code: number): boolean {
  return 'failure' in result && result.failure.code === code;
}

/** The zone is missing before the first upload, and after the user deletes it in iOS Settings. */
export function isZoneMissing(result: CloudKitResult<unknown>): boolean {
  return (
    hasErrorCode(result, ERROR_CODES.zoneNotFound) ||
    hasErrorCode(result, ERROR_CODES.userDeletedZone)
  );
}

/** Returns the result of the whole request if it failed, and otherwise that of each record. */
export function listResults(
  result: CloudKitResult<RecordResults<unknown>>,
): CloudKitResult<unknown>[] {
  return 'failure' in result ? [result] : Object.values(result.value);
}

/** Throws a failure as a `SyncError`. */
export function unwrapResult<T>(result: CloudKitResult<T>): T {
  if ('failure' in result) throw toSyncError(result.failure);
  return result.value;
}

/** Omits each record that does not exist, and throws any other failure. */
export function unwrapRecordResults<T>(results: RecordResults<T>): Record<string, T> {
  return Object.fromEntries(
    Object.entries(results)
      .filter(([, result]) => !hasErrorCode(result, ERROR_CODES.unknownItem))
      .map(([name, result]) => [name, unwrapResult(result)]),
  );
}
