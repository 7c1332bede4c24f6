import {
  ERROR_CODES,
  type CloudKitModule,
  type CloudKitResult,
  type RecordResults,
} from '@/modules/cloud-sync/cloud-kit-module';

const PAGE_SIZE = 200;
const ACCOUNT_AVAILABLE = 1;

interface FakeCloudKit extends CloudKitModule {
  accountStatus: number;
  userRecordName: string;
  hasZone: boolean;
  maxRecordCount: number;
  records: Map<string, { content: string; changeTag: string }>;
  /** Error codes for the next zone requests. */
  requestErrorCodes: number[];
  /** By record name, an error code for the next request that includes the record. */
  recordErrorCodes: Map<string, number>;
}

function buildFailure(code: number) {
  return { failure: { code, message: 'Simulated failure', retryAfterSeconds: 0 } };
}

/** Stands in for the native module. A change token is an index into the log of changed names. */
export function createFakeCloudKit() {
  const changedNames: string[] = [];

  function takeRequestErrorCode() {
    return (
      cloudKit.requestErrorCodes.shift() ?? (cloudKit.hasZone ? null : ERROR_CODES.zoneNotFound)
    );
  }

  async function applyToRecords<T>(
    names: string[],
    applyToRecord: (name: string, index: number) => CloudKitResult<T>,
  ): Promise<CloudKitResult<RecordResults<T>>> {
    if (names.length > cloudKit.maxRecordCount) return buildFailure(ERROR_CODES.limitExceeded);
    const requestErrorCode = takeRequestErrorCode();
    if (requestErrorCode) return buildFailure(requestErrorCode);

    const entries = names.map((name, index) => {
      const errorCode = cloudKit.recordErrorCodes.get(name);
      cloudKit.recordErrorCodes.delete(name);
      return [name, errorCode ? buildFailure(errorCode) : applyToRecord(name, index)];
    });
    return { value: Object.fromEntries(entries) };
  }

  const cloudKit: FakeCloudKit = {
    accountStatus: ACCOUNT_AVAILABLE,
    userRecordName: 'user-1',
    hasZone: true,
    maxRecordCount: 400,
    records: new Map(),
    requestErrorCodes: [],
    recordErrorCodes: new Map(),
    getAccountStatus: async () => ({ value: cloudKit.accountStatus }),
    getUserRecordName: async () => ({ value: cloudKit.userRecordName }),
    async createZone() {
      cloudKit.hasZone = true;
      return { value: true };
    },
    async fetchZoneChanges(changeToken) {
      const endIndex = Math.min(Number(changeToken) + PAGE_SIZE, changedNames.length);
      const names = changedNames.slice(Number(changeToken), endIndex);
      const changeTags = await applyToRecords(
        names.filter((name) => cloudKit.records.has(name)),
        (name) => ({ value: cloudKit.records.get(name)!.changeTag }),
      );
      if ('failure' in changeTags) return changeTags;

      return {
        value: {
          changeTags: changeTags.value,
          deletedNames: names.filter((name) => !cloudKit.records.has(name)),
          changeToken: String(endIndex),
          moreComing: endIndex < changedNames.length,
        },
      };
    },
    fetchRecords: (names) =>
      applyToRecords(names, (name) => {
        const record = cloudKit.records.get(name);
        return record ? { value: record.content } : buildFailure(ERROR_CODES.unknownItem);
      }),
    saveRecords: (records) =>
      applyToRecords(
        records.map((record) => record.name),
        (name, index) => {
          const changeTag = `tag-${changedNames.push(name)}`;
          cloudKit.records.set(name, { content: records[index].content, changeTag });
          return { value: changeTag };
        },
      ),
    deleteRecords: (names) =>
      applyToRecords<true>(names, (name) => {
        changedNames.push(name);
        cloudKit.records.delete(name);
        return { value: true };
      }),
  };
  return cloudKit;
}
