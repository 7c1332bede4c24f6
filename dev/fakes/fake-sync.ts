import {
  SyncError,
  type CloudAvailability,
  type CloudName,
  type DocumentVersions,
  type Sync,
  type SyncErrorCode,
} from '@/services/sync';

/** One account's documents. Fakes that share an account are that user's devices. */
export interface FakeCloudAccount {
  id: string;
  documents: Map<string, { content: string; version: string }>;
  writeCount: number;
  installationCount: number;
}

export interface FakeSync extends Sync {
  cloudName: CloudName;
  account: FakeCloudAccount;
  availability: CloudAvailability;
  /** The user's answer on the consent screen. */
  grantsAccess: boolean;
  /** Makes requests reject. `storageFull` affects only uploads. */
  failure: SyncErrorCode | null;
  /** Counts what would use the network: each listing, account lookup and document transfer. */
  requestCount: number;
  latencyMs: number;
  /** Awaited before each request, so that a test can interleave other work. */
  beforeRequest(): Promise<void>;
}

export function createFakeCloudAccount(id = 'account-1'): FakeCloudAccount {
  return { id, documents: new Map(), writeCount: 0, installationCount: 0 };
}

/** Returns the document's new version. */
export function writeFakeDocument(
  account: FakeCloudAccount,
  name: string,
  content: string,
): string {
  const version = String(++account.writeCount);
  account.documents.set(name, { content, version });
  return version;
}

export function createFakeSync(account = createFakeCloudAccount()): FakeSync {
  let installationNumber = ++account.installationCount;

  async function sendRequest({ isUpload = false } = {}): Promise<void> {
    fake.requestCount += 1;
    if (fake.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.latencyMs));
    await fake.beforeRequest();
    const code = fake.availability === 'available' ? fake.failure : fake.availability;
    if (code !== null && (code !== 'storageFull' || isUpload)) {
      throw new SyncError(code, `Simulated cloud failure: ${code}`);
    }
  }

  const fake: FakeSync = {
    cloudName: 'iCloud',
    account,
    availability: 'available',
    grantsAccess: true,
    failure: null,
    requestCount: 0,
    latencyMs: 0,
    beforeRequest: () => Promise.resolve(),
    getAvailability: async () => fake.availability,
    getInstallationId: async () => `installation-${installationNumber}`,
    async resetInstallationId() {
      installationNumber = ++account.installationCount;
    },
    requestAccess: async () => fake.grantsAccess,
    async getAccountId() {
      await sendRequest();
      return fake.account.id;
    },
    async listDocuments() {
      await sendRequest();
      const entries = [...fake.account.documents];
      return Object.fromEntries(entries.map(([name, { version }]) => [name, version]));
    },
    async pullDocuments(names) {
      const documents = [];
      for (const name of names) {
        await sendRequest();
        const document = fake.account.documents.get(name);
        if (document) documents.push({ name, content: document.content });
      }
      return documents;
    },
    async pushDocuments(documents) {
      const versions: DocumentVersions = {};
      for (const { name, content } of documents) {
        await sendRequest({ isUpload: true });
        versions[name] = writeFakeDocument(fake.account, name, content);
      }
      return versions;
    },
    async removeDocuments(names) {
      for (const name of names) {
        await sendRequest();
        fake.account.documents.delete(name);
      }
    },
  };
  return fake;
}
