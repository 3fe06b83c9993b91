import { z } from 'zod';
import type { ApiErrorCode } from './apiTypes';

/** Accepts any `code`, since a newer server can use one that this version does not know. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
});
type Refusal = z.infer<typeof refusalSchema>;

/** The server refused the request. `message` is the server's text for users. */
export class ApiRefusalError extends Error {
  override readonly name = 'ApiRefusalError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, { code, message }: Refusal) {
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

export function isRefusal(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiRefusalError && error.code === code;
}

/** Returns whether `error` means that no valid answer came from the server. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ApiUnreachableError ||
    error instanceof ApiTimeoutError ||
    error instanceof ApiInvalidResponseError
  );
}
