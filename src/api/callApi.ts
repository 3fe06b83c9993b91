import type { ApiClient, ApiRequest, ApiResponse } from './apiClient';
import { ApiAbortError, ApiTimeoutError } from './apiErrors';
import type {
  CancellationOptions,
  OperationId,
  OperationOptions,
  OperationResult,
} from './apiTypes';
import { OPERATIONS } from './generated/operations';
import { parseResponse } from './parseResponse';
import { expandPathTemplate, type PathParameters } from './pathTemplate';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The options argument may be omitted only when the operation has no required input. */
type OptionsArgument<Id extends OperationId> =
  CancellationOptions extends OperationOptions<Id>
    ? [options?: OperationOptions<Id>]
    : [options: OperationOptions<Id>];

interface AnyOperationOptions
  extends
    CancellationOptions,
    Pick<ApiRequest, 'query' | 'headers' | 'body' | 'file'> {
  pathParameters?: PathParameters;
}

/**
 * Calls an operation of the server's OpenAPI document and returns its validated result.
 * Rejects with one of the errors in apiErrors.ts.
 */
export function callApi<Id extends OperationId>(
  api: ApiClient,
  operationId: Id,
  ...options: OptionsArgument<Id>
): Promise<OperationResult<Id>>;
export async function callApi(
  api: ApiClient,
  operationId: OperationId,
  { pathParameters, timeoutMs, signal, ...content }: AnyOperationOptions = {},
): Promise<unknown> {
  const { method, pathTemplate, responseSchemaName } = OPERATIONS[operationId];
  const path = expandPathTemplate(pathTemplate, pathParameters);
  const response = await sendWithTimeout(
    api,
    { method, path, ...content },
    { timeoutMs, signal },
  );
  return parseResponse(response, responseSchemaName);
}

// React Native has neither AbortSignal.timeout nor AbortSignal.any.
async function sendWithTimeout(
  api: ApiClient,
  request: Omit<ApiRequest, 'signal'>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: CancellationOptions,
): Promise<ApiResponse> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await api.sendRequest({ ...request, signal: controller.signal });
  } catch (error) {
    throwIfAborted(signal);
    if (controller.signal.aborted) {
      throw new ApiTimeoutError(`No response within ${timeoutMs} ms`);
    }
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ApiAbortError('The caller aborted the request');
  }
}
