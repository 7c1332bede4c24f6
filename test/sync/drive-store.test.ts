import { createDriveStore } from '@/adapters/sync/drive-store';
import {
  STATUS_CODES,
  type DriveAuthorizationModule,
} from '@/modules/cloud-sync/drive-authorization-module';

import { buildErrorReply, startDriveServer, type DriveServer } from './support/drive-server';

let server: DriveServer;

beforeEach(async () => {
  server = await startDriveServer();
});

afterEach(() => server.stop());

/** Like Play services, the authorization returns the same token until it is cleared. */
function createStore(overrides: Partial<DriveAuthorizationModule> = {}, timeoutMs = 30_000) {
  let tokenNumber = 1;
  const authorization: DriveAuthorizationModule = {
    hasPlayServices: async () => true,
    authorize: async () => ({ accessToken: `token-${tokenNumber}` }),
    async clearToken() {
      tokenNumber += 1;
    },
    ...overrides,
  };
  return createDriveStore(authorization, {
    baseUrl: server.baseUrl,
    timeoutMs,
    retryDelaysMs: [0, 0],
  });
}

function listFileContents() {
  return [...server.files.values()].map((file) => file.content);
}

describe('documents', () => {
  test('another device reads back text that contains emoji and the multipart boundary', async () => {
    const document = { name: 'a.json', content: JSON.stringify('🏃 跑步\r\n--sundeck-document--') };
    await createStore().pushDocuments([document]);
    const reader = createStore();
    await reader.listDocuments();

    expect(await reader.pullDocuments(['a.json'])).toEqual([document]);
  });

  test('an upload returns the version that the next listing reports', async () => {
    const store = createStore();

    const versions = await store.pushDocuments([{ name: 'a.json', content: '1' }]);

    expect(await store.listDocuments()).toEqual(versions);
  });

  test('a second upload replaces the file', async () => {
    const store = createStore();

    await store.pushDocuments([{ name: 'a.json', content: '1' }]);
    await store.pushDocuments([{ name: 'a.json', content: '2' }]);

    expect(listFileContents()).toEqual(['2']);
  });

  test('lists every page', async () => {
    const names = ['a', 'b', 'c', 'd', 'e'];
    for (const name of names) server.writeFile(name, '{}');

    expect(Object.keys(await createStore().listDocuments())).toEqual(names);
  });

  test('omits a file that was removed after the listing', async () => {
    const store = createStore();
    await store.pushDocuments([{ name: 'a.json', content: '1' }]);
    server.files.clear();

    expect(await store.pullDocuments(['a.json'])).toEqual([]);
  });

  test('creates a file again when it was removed after the listing', async () => {
    const store = createStore();
    await store.pushDocuments([{ name: 'a.json', content: '1' }]);
    server.files.clear();

    await store.pushDocuments([{ name: 'a.json', content: '2' }]);

    expect(listFileContents()).toEqual(['2']);
  });
});

describe('duplicate names', () => {
  async function createStoreWithDuplicates() {
    const { id } = server.writeFile('a.json', 'first');
    server.writeFile('a.json', 'second');
    server.writeFile('a.json', 'newest', id);
    const store = createStore();
    await store.listDocuments();
    return store;
  }

  test('reads the file that was modified last', async () => {
    const store = await createStoreWithDuplicates();

    expect(await store.pullDocuments(['a.json'])).toEqual([{ name: 'a.json', content: 'newest' }]);
  });

  test('an upload leaves one file', async () => {
    const store = await createStoreWithDuplicates();

    await store.pushDocuments([{ name: 'a.json', content: 'merged' }]);

    expect(listFileContents()).toEqual(['merged']);
  });

  test('a removal leaves no file', async () => {
    const store = await createStoreWithDuplicates();

    await store.removeDocuments(['a.json']);

    expect(listFileContents()).toEqual([]);
  });
});

describe('authorization', () => {
  test('refreshes the token after status 401', async () => {
    server.validToken = 'token-2';

    expect(await createStore().getAccountId()).toBe('user-1');
  });

  test('reports unauthorized when the refreshed token gets status 401 too', async () => {
    server.validToken = 'revoked';

    await expect(createStore().getAccountId()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(server.requestCount).toBe(2);
  });

  test('reports a missing grant without showing the consent screen', async () => {
    const authorize = jest.fn(async () => ({ statusCode: STATUS_CODES.resolutionRequired }));

    await expect(createStore({ authorize }).listDocuments()).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect(authorize.mock.calls).toEqual([[false]]);
  });

  test('requestAccess returns false when the user dismisses the consent screen', async () => {
    const store = createStore({ authorize: async () => ({ statusCode: STATUS_CODES.canceled }) });

    expect(await store.requestAccess()).toBe(false);
  });

  test('reports missing Play services as unsupported, without a request', async () => {
    const store = createStore({ hasPlayServices: async () => false });

    expect(await store.getAvailability()).toBe('unsupported');
    expect(server.requestCount).toBe(0);
  });
});

describe('failures', () => {
  test('reports storageFull for status 403 with an exceeded quota', async () => {
    server.scriptedReplies.push(buildErrorReply(403, 'storageQuotaExceeded'));

    const upload = createStore().pushDocuments([{ name: 'a.json', content: '1' }]);

    await expect(upload).rejects.toMatchObject({ code: 'storageFull' });
  });

  test.each([
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [500, 'internalError'],
    [503, 'backendError'],
  ])('retries after status %i with reason %s', async (status, reason) => {
    server.scriptedReplies.push(buildErrorReply(status, reason));

    expect(await createStore().getAccountId()).toBe('user-1');
  });

  test('reports unreachable after three responses with status 502', async () => {
    server.scriptedReplies = Array(4).fill({ status: 502, body: '<html>Bad Gateway</html>' });

    await expect(createStore().listDocuments()).rejects.toMatchObject({ code: 'unreachable' });
    expect(server.requestCount).toBe(3);
  });

  test('does not retry when Retry-After is an hour', async () => {
    server.scriptedReplies.push(
      buildErrorReply(429, 'rateLimitExceeded', { 'Retry-After': '3600' }),
    );

    await expect(createStore().listDocuments()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('reports unreachable after the timeout', async () => {
    server.scriptedReplies.push('noResponse');

    await expect(createStore({}, 50).listDocuments()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('reports unreachable when fetch resolves with part of the body, as on Android', async () => {
    const response = new Response('{"files":', { headers: { 'Content-Length': '12' } });
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);

    await expect(createStore().listDocuments()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('does not treat a response that is not a listing as an empty cloud', async () => {
    server.scriptedReplies.push({ status: 200, body: '<html>Hotel Wi-Fi</html>' });

    await expect(createStore().listDocuments()).rejects.toMatchObject({ code: 'failed' });
  });
});
