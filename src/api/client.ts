import {
  AxiosError,
  create as createAxios,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { ApiError } from './api-error';
import { buildUrl, type UrlParameters } from './build-url';
import type { Method, OptionsArgument, RequestParameters, ResponseBody, Route } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

interface ApiClientOptions {
  /** The server's origin. */
  readonly baseUrl: string;
  readonly adapter?: AxiosAdapter;
  readonly getToken: () => string | null;
  /** Called when the server rejects the token that `getToken` still returns. */
  readonly onUnauthorized: () => void;
  /** Called for every response of the API, with the server's time in epoch milliseconds. */
  readonly onResponse: (serverTime: number) => void;
  /** Called when a request ends without a response of the API. */
  readonly onNoResponse: (code: 'timeout' | 'unreachable') => void;
}

interface RequestOptions {
  readonly idempotencyKey?: string;
  /** Aborting rejects the request with the code `aborted`. */
  readonly signal?: AbortSignal;
  /** Receives the fraction of the body that has been sent, from 0 to 1. */
  readonly onUploadProgress?: (fraction: number) => void;
  /** `text` returns the body unparsed. */
  readonly responseType?: 'text';
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(options: ApiClientOptions) {
  const { baseUrl, adapter, getToken, onUnauthorized, onResponse, onNoResponse } = options;
  const baseURL = `${baseUrl}/api/v1`;
  const http = createAxios({
    baseURL,
    adapter,
    validateStatus: null,
    responseType: 'json',
    // A truncated body is then a failed request, not a string in place of a record.
    transitional: { silentJSONParsing: false },
  });

  function reportNoResponse(code: 'timeout' | 'unreachable', message: string): ApiError {
    onNoResponse(code);
    return new ApiError({ code, message });
  }

  function convertTransportError(error: unknown): unknown {
    if (isCancel(error)) return new ApiError({ code: 'aborted', message: 'Request aborted' });
    if (!isAxiosError(error)) return error;
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return reportNoResponse(isTimeout ? 'timeout' : 'unreachable', error.message);
  }

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const token = getToken();
    const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
    const timeout = config.data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const response = await http.request({ ...config, headers, timeout }).catch((error: unknown) => {
      throw convertTransportError(error);
    });

    // The API sets this header on every response; a captive portal or a gateway does not.
    const serverTime = Number(response.headers['x-server-time']);
    if (!serverTime) {
      throw reportNoResponse('unreachable', `status=${response.status} has no X-Server-Time`);
    }
    onResponse(serverTime);

    if (response.status < 400) return response;
    const error = parseErrorResponse(response);
    if (error.code === 'unauthorized' && token !== null && token === getToken()) onUnauthorized();
    throw error;
  }

  /** Resolves to the response body, or rejects with an `ApiError`. */
  async function request<M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    ...[typedOptions]: OptionsArgument<RequestParameters<M, R> & RequestOptions>
  ): Promise<ResponseBody<M, R>> {
    // TypeScript cannot resolve `RequestParameters` for a generic route.
    const { body, idempotencyKey, signal, onUploadProgress, responseType, ...urlParameters } =
      (typedOptions ?? {}) as UrlParameters & RequestOptions & { body?: unknown };
    const response = await sendRequest({
      method,
      url: buildUrl(route, urlParameters),
      data: body,
      headers: { 'Idempotency-Key': idempotencyKey },
      signal,
      responseType,
      onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
    });
    return response.data;
  }

  /** Resolves to null when the response still has the given ETag. */
  async function fetchIfChanged(
    url: string,
    etag: string | null,
  ): Promise<{ data: unknown; etag: string | null } | null> {
    const response = await sendRequest({ url, headers: { 'If-None-Match': etag ?? undefined } });
    if (response.status === 304) return null;
    return { data: response.data, etag: response.headers.etag ?? null };
  }

  /** The absolute URL and the token, for a download that a device service performs. */
  function getDownloadRequest({ url }: { url: string }): { url: string; token: string } {
    return { url: `${baseURL}${url}`, token: getToken() ?? '' };
  }

  return { request, fetchIfChanged, getDownloadRequest };
}

function parseErrorResponse({ status, data, config }: AxiosResponse): ApiError {
  // Axios leaves the body of a `text` request unparsed, even when it is a JSON error.
  const body = config.responseType === 'text' ? JSON.parse(data) : data;
  return new ApiError({
    code: 'internal_error',
    message: `status=${status}`,
    ...body?.error,
    status,
  });
}
