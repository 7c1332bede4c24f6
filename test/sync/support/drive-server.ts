import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const PAGE_SIZE = 2;

interface DriveFile {
  id: string;
  name: string;
  content: string;
  modifiedTime: string;
}

interface Reply {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

export function buildErrorReply(status: number, reason: string, headers?: Reply['headers']): Reply {
  return {
    status,
    headers,
    body: JSON.stringify({ error: { code: status, errors: [{ reason }] } }),
  };
}

function buildJsonReply(value: unknown): Reply {
  return { status: 200, body: JSON.stringify(value) };
}

function getMetadata({ content, ...metadata }: DriveFile) {
  return { ...metadata, md5Checksum: createHash('md5').update(content).digest('hex') };
}

function parseMultipartBody(body: string, contentType = '') {
  const boundary = contentType.replace('multipart/related; boundary=', '');
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`).slice(1, -1);
  return parts.map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
}

export type DriveServer = Awaited<ReturnType<typeof startDriveServer>>;

/** Serves the part of Drive's REST API v3 that the adapter uses, on a free loopback port. */
export async function startDriveServer() {
  let writeCount = 0;
  const files = new Map<string, DriveFile>();
  const state = {
    validToken: 'token-1',
    /** Sent in place of the next responses. `noResponse` leaves the request open. */
    scriptedReplies: [] as (Reply | 'noResponse')[],
    requestCount: 0,
  };

  function writeFile(name: string, content: string, id = `file-${writeCount}`) {
    const file = { id, name, content, modifiedTime: new Date(++writeCount).toISOString() };
    files.set(id, file);
    return getMetadata(file);
  }

  function listFiles(query: URLSearchParams) {
    const visibleFiles = query.get('spaces') === 'appDataFolder' ? [...files.values()] : [];
    const endIndex = Number(query.get('pageToken')) + PAGE_SIZE;
    return {
      files: visibleFiles.slice(endIndex - PAGE_SIZE, endIndex).map(getMetadata),
      nextPageToken: endIndex < visibleFiles.length ? String(endIndex) : undefined,
    };
  }

  function routeRequest({ method, url = '', headers }: IncomingMessage, body: string): Reply {
    if (headers.authorization !== `Bearer ${state.validToken}`)
      return buildErrorReply(401, 'authError');

    const { pathname, searchParams } = new URL(url, baseUrl);
    const route = `${method} ${pathname}`;
    if (route === 'GET /drive/v3/about')
      return buildJsonReply({ user: { permissionId: 'user-1' } });
    if (route === 'GET /drive/v3/files') return buildJsonReply(listFiles(searchParams));
    if (route === 'POST /upload/drive/v3/files') {
      const [metadata, content] = parseMultipartBody(body, headers['content-type']);
      const { name, parents } = JSON.parse(metadata);
      if (parents?.[0] !== 'appDataFolder') return buildErrorReply(403, 'insufficientPermissions');
      return buildJsonReply(writeFile(name, content));
    }

    const file = files.get(pathname.split('/').at(-1) ?? '');
    if (!file) return buildErrorReply(404, 'notFound');
    if (route === `PATCH /upload/drive/v3/files/${file.id}`)
      return buildJsonReply(writeFile(file.name, body, file.id));
    if (method === 'GET' && searchParams.get('alt') === 'media')
      return { status: 200, body: file.content };
    if (method !== 'DELETE') return buildErrorReply(400, 'badRequest');

    files.delete(file.id);
    return { status: 204 };
  }

  const server = createServer(async (request, response) => {
    state.requestCount += 1;
    const body = await text(request);
    const reply = state.scriptedReplies.shift() ?? routeRequest(request, body);
    if (reply !== 'noResponse') response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return Object.assign(state, { baseUrl, files, writeFile, stop });
}
