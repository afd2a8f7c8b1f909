import type { Schemas } from './types';

/** An error code of the API, or the reason why a request or a storage write failed on the device. */
export type ErrorCode =
  Schemas['ErrorCode'] | 'timeout' | 'unreachable' | 'aborted' | 'storage_failed';

interface ApiErrorDetails {
  readonly code: ErrorCode;
  readonly message: string;
  /** The HTTP status; null when the API did not answer. */
  readonly status?: number | null;
  /** Validation errors by request field. */
  readonly fields?: Readonly<Record<string, string>>;
}

/** The rejection of every failed request. `message` is for developers; screens translate `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number | null;
  readonly fields: Readonly<Record<string, string>>;

  constructor({ code, message, status = null, fields = {} }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError({ code: 'internal_error', message: String(error) });
}
