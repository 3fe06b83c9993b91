import type { ApiErrorCode, ApiSchema } from './apiTypes';

/** The server refused the request. `message` is the server's text for users. */
export class ApiRefusalError extends Error {
  override readonly name = 'ApiRefusalError';
  readonly status: number;
  readonly code: ApiErrorCode;

  constructor(status: number, { code, message }: ApiSchema<'ErrorResponse'>) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No response came from the server, which may still have processed the request. */
export class ApiUnreachableError extends Error {
  override readonly name = 'ApiUnreachableError';
}

/** The timeout elapsed. The server may still have processed the request. */
export class ApiTimeoutError extends Error {
  override readonly name = 'ApiTimeoutError';
}

/** The caller's `signal` aborted the request. */
export class ApiAbortError extends Error {
  override readonly name = 'ApiAbortError';
}

/** The response does not match the OpenAPI document, such as a captive portal's page. */
export class ApiInvalidResponseError extends Error {
  override readonly name = 'ApiInvalidResponseError';
}

/** Returns whether `error` means that no valid answer came from the server. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ApiUnreachableError ||
    error instanceof ApiTimeoutError ||
    error instanceof ApiInvalidResponseError
  );
}
