import { splitIntoBatches } from '@/domain/sync/batches';
import {
  ACCOUNT_STATUSES,
  ERROR_CODES,
  type CloudKitModule,
  type CloudKitResult,
  type RecordResults,
} from '@/modules/cloud-sync/cloud-kit-module';
import type { CloudDocument, DocumentVersions } from '@/services/sync';

import {
  hasErrorCode,
  isZoneMissing,
  listResults,
  unwrapRecordResults,
  unwrapResult,
} from './cloud-kit-results';
import type { CloudStore } from './cloud-store';
import { runWithRetries } from './retries';

const MAX_RECORDS_PER_REQUEST = 400;

/** The zone's change tags as of `changeToken`. */
interface ZoneListing {
  changeToken: string | null;
  versions: DocumentVersions;
}

const EMPTY_LISTING: ZoneListing = { changeToken: null, versions: {} };

type RecordRequest<Item, Value> = (items: Item[]) => Promise<CloudKitResult<RecordResults<Value>>>;

/** Stores each document as one record in a custom zone of the user's private database. */
export function createCloudKitStore(cloudKit: CloudKitModule, retryDelaysMs: number[]): CloudStore {
  let accountId: string | null = null;
  let listing = EMPTY_LISTING;

  /** Applies one page of changes to `listing`, and returns whether another page is needed. */
  async function fetchListingPage(): Promise<boolean> {
    const result = await cloudKit.fetchZoneChanges(listing.changeToken);
    const isExpired =
      listing.changeToken !== null && hasErrorCode(result, ERROR_CODES.changeTokenExpired);
    if (isExpired || isZoneMissing(result)) {
      listing = EMPTY_LISTING;
      return isExpired;
    }

    const { changeTags, deletedNames, changeToken, moreComing } = unwrapResult(result);
    const versions = { ...listing.versions };
    for (const name of deletedNames) delete versions[name];
    listing = { changeToken, versions: { ...versions, ...unwrapRecordResults(changeTags) } };
    return moreComing;
  }

  async function saveRecords(
    documents: CloudDocument[],
  ): Promise<CloudKitResult<RecordResults<string>>> {
    const result = await cloudKit.saveRecords(documents);
    if (!listResults(result).some(isZoneMissing)) return result;

    unwrapResult(await cloudKit.createZone());
    return cloudKit.saveRecords(documents);
  }

  /** Halves a batch that the server refuses for its size. */
  async function sendInBatches<Item, Value>(
    items: Item[],
    sendRequest: RecordRequest<Item, Value>,
    batchSize = MAX_RECORDS_PER_REQUEST,
  ): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    for (const batch of splitIntoBatches(items, batchSize)) {
      const batchValues = await runWithRetries(retryDelaysMs, async () => {
        const result = await sendRequest(batch);
        return batch.length > 1 && hasErrorCode(result, ERROR_CODES.limitExceeded)
          ? sendInBatches(batch, sendRequest, Math.ceil(batch.length / 2))
          : unwrapRecordResults(unwrapResult(result));
      });
      Object.assign(values, batchValues);
    }
    return values;
  }

  return {
    cloudName: 'iCloud',
    async getAvailability() {
      const status = unwrapResult(await cloudKit.getAccountStatus());
      if (status === ACCOUNT_STATUSES.noAccount) return 'signedOut';
      return status === ACCOUNT_STATUSES.restricted ? 'unsupported' : 'available';
    },
    // The private database needs no consent.
    requestAccess: async () => true,
    async getAccountId() {
      const recordName = await runWithRetries(retryDelaysMs, async () =>
        unwrapResult(await cloudKit.getUserRecordName()),
      );
      if (recordName !== accountId) listing = EMPTY_LISTING;
      accountId = recordName;
      return recordName;
    },
    async listDocuments() {
      let needsPage = true;
      while (needsPage) needsPage = await runWithRetries(retryDelaysMs, fetchListingPage);
      return listing.versions;
    },
    async pullDocuments(names) {
      const contents = await sendInBatches(names, (batch) => cloudKit.fetchRecords(batch));
      return Object.entries(contents).map(([name, content]) => ({ name, content }));
    },
    pushDocuments: (documents) => sendInBatches(documents, saveRecords),
    async removeDocuments(names) {
      await sendInBatches(names, (batch) => cloudKit.deleteRecords(batch));
    },
  };
}
