import { AxiosError, CanceledError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { ApiError, type ErrorCode } from '@/api/api-error';
import type { Method, Route } from '@/api/types';

import { addMeetingRoutes } from './meeting-routes';
import type { Records } from './records';
import { createRouter, matchRequest, parseRequest, type RecordedRequest } from './router';
import { addTaskRoutes } from './task-routes';

type Response = Pick<AxiosResponse, 'status' | 'data' | 'headers'>;

/** `portal` answers every request with a captive portal's page. */
export type Connection = 'online' | 'offline' | 'timeout' | 'portal';

interface Interception {
  readonly isMatch: (request: RecordedRequest) => boolean;
  /** Runs after the server has handled the request and before the client gets the response. */
  readonly run: () => Promise<void>;
}

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

/** An axios adapter that stores and returns `records`. It implements no business rule. */
export function createInMemoryServer(records: Records) {
  const router = createRouter();
  const requests: RecordedRequest[] = [];
  const interceptions: Interception[] = [];
  const idempotencyKeys = new Set<string>();
  const etagsByBody = new Map<string, string>();
  let connection: Connection = 'online';
  let clockOffsetMs = 0;

  router.on('post', '/auth/sign-in', () => ({
    token: `token-${records.user.id}`,
    user: records.user,
  }));
  router.on('post', '/auth/sign-out', () => undefined);
  router.on('get', '/me', () => records.user);
  addMeetingRoutes(router, records);
  addTaskRoutes(router, records);

  async function runHandler(request: RecordedRequest): Promise<Response> {
    const { method, pathname, headers } = request;
    const idempotencyKey = headers['idempotency-key'];
    if (idempotencyKey && idempotencyKeys.has(idempotencyKey)) {
      return { status: 204, data: '', headers: {} };
    }
    const handler = router.findHandler(request);
    if (!handler) {
      const message = `No handler for ${method} ${pathname}`;
      throw new ApiError({ status: 501, code: 'internal_error', message });
    }
    const body = await handler();
    if (idempotencyKey) idempotencyKeys.add(idempotencyKey);
    if (body === undefined) return { status: 204, data: '', headers: {} };

    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const etag = etagsByBody.get(data) ?? `"${etagsByBody.size}"`;
    etagsByBody.set(data, etag);
    const isUnchanged = headers['if-none-match'] === etag;
    return { status: isUnchanged ? 304 : 200, data: isUnchanged ? '' : data, headers: { etag } };
  }

  function renderError(error: unknown): Response {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fields } = error;
    const data = JSON.stringify({ error: { code, message, fields } });
    return { status: status ?? 500, data, headers: {} };
  }

  async function handleRequest(request: RecordedRequest): Promise<Response> {
    if (connection === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (connection === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    if (connection === 'portal') return { status: 200, data: '<html>Wi-Fi</html>', headers: {} };

    requests.push(request);
    const index = interceptions.findIndex(({ isMatch }) => isMatch(request));
    const [interception] = index === -1 ? [] : interceptions.splice(index, 1);
    const response = await runHandler(request).catch(renderError);
    await interception?.run();
    const serverTime = String(Date.now() + clockOffsetMs);
    return { ...response, headers: { ...response.headers, 'x-server-time': serverTime } };
  }

  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      handleRequest(parseRequest(config)).then(
        (response) => resolve({ ...response, statusText: '', config }),
        reject,
      );
    });

  function interceptNext<M extends Method>(method: M, route: Route<M>, run: Interception['run']) {
    interceptions.push({
      isMatch: (request) => matchRequest(method, route, request) !== null,
      run,
    });
  }

  return {
    adapter,
    /** Mutable: a test changes it to act as another user. */
    records,
    /** Every request that reached the server, oldest first. */
    requests,
    on: router.on,

    /** Makes the operation respond with an error until the result is called. */
    fail<M extends Method>(
      method: M,
      route: Route<M>,
      error: { status: number; code: ErrorCode; fields?: Record<string, string> },
    ) {
      return router.on(method, route, () => {
        throw new ApiError({ ...error, message: error.code });
      });
    },

    getRequests<M extends Method, R extends Route<M>>(method: M, route: R) {
      return requests.flatMap((request) => matchRequest(method, route, request) ?? []);
    },

    /** The server handles the next such request, and the client gets a network error. */
    loseNextResponse<M extends Method>(method: M, route: Route<M>): void {
      interceptNext(method, route, () =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
      );
    },

    /** The server handles the next such request, and responds when the result is called. */
    delayNextResponse<M extends Method>(method: M, route: Route<M>): () => void {
      let release = (): void => undefined;
      const released = new Promise<void>((resolve) => (release = resolve));
      interceptNext(method, route, () => released);
      return release;
    },

    setConnection(nextConnection: Connection): void {
      connection = nextConnection;
    },

    /** Sets the server's time minus the device's. */
    setClockOffset(offsetMs: number): void {
      clockOffsetMs = offsetMs;
    },
  };
}
