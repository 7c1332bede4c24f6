import * as v from 'valibot';

import { parseDocument } from '@/domain/sync/documents';
import {
  STATUS_CODES,
  type AuthorizationResult,
  type DriveAuthorizationModule,
} from '@/modules/cloud-sync/drive-authorization-module';
import { SyncError, type SyncErrorCode } from '@/services/sync';

import { runWithRetries, TransientError } from './retries';

export interface DriveOptions {
  baseUrl: string;
  timeoutMs: number;
  retryDelaysMs: number[];
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: { contentType: string; text: string };
}

interface DriveResponse {
  status: number;
  text: string;
  retryAfterSeconds: number;
}

/** Authorized requests to Drive's REST API, with timeout, token refresh and retries. */
interface DriveClient {
  requestAccess(): Promise<boolean>;
  /** Returns the response body, or null for status 404. */
  sendRequest(request: DriveRequest): Promise<string | null>;
}

const SYNC_ERROR_CODES: Record<number, SyncErrorCode> = {
  [STATUS_CODES.signInRequired]: 'signedOut',
  [STATUS_CODES.invalidAccount]: 'signedOut',
  [STATUS_CODES.resolutionRequired]: 'unauthorized',
  [STATUS_CODES.networkError]: 'unreachable',
  [STATUS_CODES.timeout]: 'unreachable',
  [STATUS_CODES.apiNotConnected]: 'unsupported',
};

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = v.object({
  error: v.object({ errors: v.array(v.object({ reason: v.string() })) }),
});

export function createDriveClient(
  authorization: DriveAuthorizationModule,
  options: DriveOptions,
): DriveClient {
  let cachedToken: string | null = null;

  async function getAccessToken(): Promise<string> {
    cachedToken ??= unwrapAccessToken(await authorization.authorize(false));
    return cachedToken;
  }

  async function sendAuthorizedRequest(request: DriveRequest): Promise<DriveResponse> {
    const accessToken = await getAccessToken();
    const response = await fetchResponse(request, accessToken, options);
    if (response.status !== 401) return response;

    cachedToken = null;
    await authorization.clearToken(accessToken);
    return fetchResponse(request, await getAccessToken(), options);
  }

  return {
    async requestAccess() {
      const result = await authorization.authorize(true);
      if ('statusCode' in result && result.statusCode === STATUS_CODES.canceled) return false;

      cachedToken = unwrapAccessToken(result);
      return true;
    },
    sendRequest: (request) =>
      runWithRetries(options.retryDelaysMs, async () => {
        const response = await sendAuthorizedRequest(request);
        if (response.status === 404) return null;
        if (response.status >= 300) throw toSyncError(request, response);
        return response.text;
      }),
  };
}

function unwrapAccessToken(result: AuthorizationResult): string {
  if ('accessToken' in result) return result.accessToken;

  const message = `Drive authorization failed with status code ${result.statusCode}`;
  throw new SyncError(SYNC_ERROR_CODES[result.statusCode] ?? 'failed', message);
}

/** `timeoutMs` covers the body as well as the headers. */
async function fetchResponse(
  { method, path, query = {}, body }: DriveRequest,
  accessToken: string,
  { baseUrl, timeoutMs }: DriveOptions,
): Promise<DriveResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(body && { 'Content-Type': body.contentType }),
      },
      body: body?.text,
      signal: controller.signal,
    });
    const text = await readWholeBody(response, controller.signal);
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    return { status: response.status, text, retryAfterSeconds };
  } catch (cause) {
    throw new SyncError('unreachable', `Drive request ${method} ${path} got no response`, {
      cause,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** On Android, `text()` resolves with a partial body after an abort or a lost connection. */
async function readWholeBody(response: Response, signal: AbortSignal): Promise<string> {
  const text = await response.text();
  const byteCount = new TextEncoder().encode(text).length;
  if (signal.aborted || byteCount < Number(response.headers.get('Content-Length'))) {
    throw new Error(`The response body ended early, after ${byteCount} bytes`);
  }
  return text;
}

function toSyncError({ method, path }: DriveRequest, response: DriveResponse): SyncError {
  const { status, text, retryAfterSeconds } = response;
  const reason = parseDocument(errorBodySchema, text)?.error.errors[0]?.reason ?? 'unknown';
  const message = `Drive request ${method} ${path} failed with status ${status}, reason ${reason}`;

  if (status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason)) {
    return new TransientError(message, retryAfterSeconds);
  }
  if (reason === 'storageQuotaExceeded') return new SyncError('storageFull', message);
  const isUnauthorized = status === 401 || reason === 'insufficientPermissions';
  return new SyncError(isUnauthorized ? 'unauthorized' : 'failed', message);
}
