import type { CloudDocument } from '@/services/sync';

import type { DriveRequest } from './drive-client';

const APP_DATA_SPACE = 'appDataFolder';
const FILE_FIELDS = 'id,name,md5Checksum';
const JSON_CONTENT_TYPE = 'application/json; charset=UTF-8';

/** A delimiter starts with a line break, which serialized JSON never contains. */
const MULTIPART_BOUNDARY = 'sundeck-document';

export const ACCOUNT_REQUEST: DriveRequest = {
  method: 'GET',
  path: '/drive/v3/about',
  query: { fields: 'user(permissionId)' },
};

/** Lists in order of creation, so that an upload between two pages moves no file. */
export function buildListRequest(pageToken: string | undefined): DriveRequest {
  return {
    method: 'GET',
    path: '/drive/v3/files',
    query: {
      spaces: APP_DATA_SPACE,
      fields: `nextPageToken,files(${FILE_FIELDS},modifiedTime)`,
      orderBy: 'createdTime',
      pageSize: '1000',
      ...(pageToken && { pageToken }),
    },
  };
}

export function buildDownloadRequest(fileId: string): DriveRequest {
  return { method: 'GET', path: `/drive/v3/files/${fileId}`, query: { alt: 'media' } };
}

export function buildDeleteRequest(fileId: string): DriveRequest {
  return { method: 'DELETE', path: `/drive/v3/files/${fileId}` };
}

export function buildUpdateRequest(fileId: string, content: string): DriveRequest {
  return {
    method: 'PATCH',
    path: `/upload/drive/v3/files/${fileId}`,
    query: { uploadType: 'media', fields: FILE_FIELDS },
    body: { contentType: JSON_CONTENT_TYPE, text: content },
  };
}

export function buildCreateRequest({ name, content }: CloudDocument): DriveRequest {
  const parts = [JSON.stringify({ name, parents: [APP_DATA_SPACE] }), content].map(
    (part) => `--${MULTIPART_BOUNDARY}\r\nContent-Type: ${JSON_CONTENT_TYPE}\r\n\r\n${part}\r\n`,
  );
  return {
    method: 'POST',
    path: '/upload/drive/v3/files',
    query: { uploadType: 'multipart', fields: FILE_FIELDS },
    body: {
      contentType: `multipart/related; boundary=${MULTIPART_BOUNDARY}`,
      text: `${parts.join('')}--${MULTIPART_BOUNDARY}--`,
    },
  };
}
