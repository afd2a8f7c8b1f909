import type { InternalAxiosRequestConfig } from 'axios';

import type { Method, RequestParameters, ResponseBody, Route } from '@/api/types';

export interface RecordedRequest {
  readonly method: string;
  /** Relative to the API root, without the query. */
  readonly pathname: string;
  readonly query: Readonly<Record<string, string | undefined>>;
  readonly body: unknown;
  /** By lower-case name. */
  readonly headers: Readonly<Record<string, string | undefined>>;
}

export type RouteRequest<M extends Method, R extends Route<M>> = Omit<RecordedRequest, 'body'> &
  Omit<RequestParameters<M, R>, 'query'>;

/** Returns the response body, or throws an `ApiError` to respond with its status. */
export type Handler<M extends Method, R extends Route<M>> = (
  request: RouteRequest<M, R>,
) => HandlerResult<ResponseBody<M, R>> | Promise<HandlerResult<ResponseBody<M, R>>>;

type HandlerResult<Body> = [Body] extends [undefined] ? void : Body;

export type Router = ReturnType<typeof createRouter>;

const PATH_PARAMETER = /\{(\w+)\}/g;

export function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const [pathname = '', search] = (config.url ?? '').split('?');
  const headers = Object.entries(config.headers.toJSON(true));
  return {
    method: config.method ?? 'get',
    pathname,
    query: Object.fromEntries(new URLSearchParams(search)),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), `${value}`])),
  };
}

/** Returns the request with its path parameters, or null when it is for another operation. */
export function matchRequest<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  request: RecordedRequest,
): RouteRequest<M, R> | null {
  const pattern = new RegExp(`^${route.replace(PATH_PARAMETER, '(?<$1>[^/]+)')}$`);
  const match = request.method === method && pattern.exec(request.pathname);
  // The typed client built the request, so its body has the operation's type.
  return match
    ? ({ ...request, path: { ...match.groups } } as unknown as RouteRequest<M, R>)
    : null;
}

export function createRouter() {
  type Responder = (request: RecordedRequest) => (() => unknown) | null;
  const responders: Responder[] = [];

  /** Sets the operation's handler, in place of any earlier one. Returns the function that undoes it. */
  function on<M extends Method, R extends Route<M>>(method: M, route: R, handler: Handler<M, R>) {
    const responder: Responder = (request) => {
      const routeRequest = matchRequest(method, route, request);
      return routeRequest && (() => handler(routeRequest));
    };
    responders.unshift(responder);
    return (): void => void responders.splice(responders.indexOf(responder), 1);
  }

  function findHandler(request: RecordedRequest): (() => unknown) | undefined {
    return responders.map((responder) => responder(request)).find((handler) => handler !== null);
  }

  return { on, findHandler };
}
