import * as v from 'valibot';

import { compareText } from '@/domain/compare-text';
import { splitIntoBatches } from '@/domain/sync/batches';
import { parseDocument } from '@/domain/sync/documents';
import type { DriveAuthorizationModule } from '@/modules/cloud-sync/drive-authorization-module';
import { SyncError, type CloudDocument, type DocumentVersions } from '@/services/sync';

import type { CloudStore } from './cloud-store';
import { createDriveClient, type DriveOptions } from './drive-client';
import {
  ACCOUNT_REQUEST,
  buildCreateRequest,
  buildDeleteRequest,
  buildDownloadRequest,
  buildListRequest,
  buildUpdateRequest,
} from './drive-requests';

const CONCURRENT_DELETION_COUNT = 4;

const accountSchema = v.object({ user: v.object({ permissionId: v.string() }) });

/** The checksum is the version: Drive's own `version` also changes with metadata. */
const fileSchema = v.object({
  id: v.string(),
  name: v.string(),
  md5Checksum: v.optional(v.string(), ''),
});
const listedFileSchema = v.object({ ...fileSchema.entries, modifiedTime: v.string() });
const pageSchema = v.object({
  files: v.array(listedFileSchema),
  nextPageToken: v.optional(v.string()),
});

type ListedFile = v.InferOutput<typeof listedFileSchema>;

/** Stores each document as one file in the hidden app-data folder of the user's Drive. */
export function createDriveStore(
  authorization: DriveAuthorizationModule,
  options: DriveOptions,
): CloudStore {
  const { requestAccess, sendRequest } = createDriveClient(authorization, options);

  // Names are not unique: a retried creation can leave two files. The newest one is first.
  const fileIdsByName = new Map<string, string[]>();

  function getFileIds(name: string): string[] {
    return fileIdsByName.get(name) ?? [];
  }

  async function listFiles(pageToken?: string): Promise<ListedFile[]> {
    const page = parseResponse(pageSchema, await sendRequest(buildListRequest(pageToken)));
    if (!page.nextPageToken) return page.files;
    return [...page.files, ...(await listFiles(page.nextPageToken))];
  }

  async function downloadDocument(name: string): Promise<CloudDocument | null> {
    const [fileId] = getFileIds(name);
    const content = fileId ? await sendRequest(buildDownloadRequest(fileId)) : null;
    return content === null ? null : { name, content };
  }

  /** Returns the new version. It creates the file when the listed one has been removed. */
  async function uploadDocument(document: CloudDocument): Promise<string> {
    const [fileId, ...duplicateIds] = getFileIds(document.name);
    const updateBody = fileId && (await sendRequest(buildUpdateRequest(fileId, document.content)));
    const body = updateBody ?? (await sendRequest(buildCreateRequest(document)));
    const file = parseResponse(fileSchema, body);

    await deleteFiles(duplicateIds);
    fileIdsByName.set(document.name, [file.id]);
    return file.md5Checksum;
  }

  async function deleteFiles(fileIds: string[]): Promise<void> {
    for (const batch of splitIntoBatches(fileIds, CONCURRENT_DELETION_COUNT)) {
      await Promise.all(batch.map((fileId) => sendRequest(buildDeleteRequest(fileId))));
    }
  }

  return {
    cloudName: 'Google Drive',
    // An app cannot list Google accounts without a permission. The consent screen offers sign-in.
    getAvailability: async () =>
      (await authorization.hasPlayServices()) ? 'available' : 'unsupported',
    requestAccess,
    async getAccountId() {
      return parseResponse(accountSchema, await sendRequest(ACCOUNT_REQUEST)).user.permissionId;
    },
    async listDocuments() {
      const files = await listFiles();
      files.sort((left, right) => compareText(left.modifiedTime, right.modifiedTime));
      fileIdsByName.clear();
      for (const { id, name } of files) fileIdsByName.set(name, [id, ...getFileIds(name)]);
      return Object.fromEntries(files.map((file) => [file.name, file.md5Checksum]));
    },
    async pullDocuments(names) {
      const documents = await Promise.all(names.map(downloadDocument));
      return documents.filter((document) => document !== null);
    },
    // One at a time, so that no upload is still in flight after a rejection.
    async pushDocuments(documents) {
      const versions: DocumentVersions = {};
      for (const document of documents) versions[document.name] = await uploadDocument(document);
      return versions;
    },
    removeDocuments: (names) => deleteFiles(names.flatMap(getFileIds)),
  };
}

function parseResponse<T>(schema: v.GenericSchema<unknown, T>, body: string | null): T {
  const response = body === null ? null : parseDocument(schema, body);
  if (response === null) throw new SyncError('failed', 'Drive response does not match its schema');
  return response;
}
