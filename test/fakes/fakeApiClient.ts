import type {
  ApiRequest,
  ApiResponse,
  ApiSocketListeners,
} from '../../src/api/apiClient';
import { ApiRefusalError, ApiUnreachableError } from '../../src/api/apiErrors';
import type {
  ApiErrorCode,
  OperationId,
  OperationResult,
} from '../../src/api/apiTypes';
import { OPERATIONS } from '../../src/api/generated/operations';
import { createFakeApiSocket, type FakeApiSocket } from './fakeApiSocket';

export interface RecordedRequest extends ApiRequest {
  operationId: OperationId;
  pathParameters: Record<string, string>;
}

/** Returns the response body, or throws `ApiRefusalError` or `ApiUnreachableError`. */
type RequestHandler<Result = unknown> = (
  request: RecordedRequest,
) => Result | Promise<Result>;

/** An `ApiClient` on which each operation is unreachable until a test configures it. */
export function createFakeApiClient() {
  const handlers = new Map<OperationId, RequestHandler>();
  const requests: RecordedRequest[] = [];
  const sockets: FakeApiSocket[] = [];

  return {
    baseUrl: 'https://api.mynah.test',
    requests,
    sockets,

    async sendRequest(request: ApiRequest) {
      const recordedRequest = { ...request, ...matchOperation(request) };
      requests.push(recordedRequest);
      return Promise.race([
        rejectOnAbort(request.signal),
        runHandler(handlers.get(recordedRequest.operationId), recordedRequest),
      ]);
    },
    openSocket(path: string, listeners: ApiSocketListeners) {
      const socket = createFakeApiSocket(path, listeners);
      sockets.push(socket);
      return socket;
    },

    setSuccess<Id extends OperationId>(
      operationId: Id,
      result?: OperationResult<Id> | RequestHandler<OperationResult<Id>>,
    ) {
      handlers.set(operationId, request =>
        typeof result === 'function' ? result(request) : result,
      );
    },
    setRefusal(
      operationId: OperationId,
      code: ApiErrorCode,
      { message = `Refused with code ${code}`, status = 409 } = {},
    ) {
      handlers.set(operationId, () => {
        throw new ApiRefusalError(status, { code, message });
      });
    },
    /** Leaves requests pending, so they time out when the test advances its timers. */
    setTimeout(operationId: OperationId) {
      handlers.set(operationId, () => new Promise(() => {}));
    },
    setUnreachable(operationId: OperationId) {
      handlers.delete(operationId);
    },
    getRequests(operationId: OperationId) {
      return requests.filter(request => request.operationId === operationId);
    },
  };
}

/** Returns the first operation that matches, in the server's routing order. */
function matchOperation({ method, path }: ApiRequest) {
  for (const [operationId, operation] of Object.entries(OPERATIONS)) {
    const pattern = operation.pathTemplate.replace(
      /\{(\w+)\}/g,
      '(?<$1>[^/]+)',
    );
    const match = new RegExp(`^${pattern}$`).exec(path);
    if (match && operation.method === method) {
      const parameterEntries = Object.entries(match.groups ?? {}).map(
        ([name, value]) => [name, decodeURIComponent(value)],
      );
      return {
        operationId: operationId as OperationId,
        pathParameters: Object.fromEntries(parameterEntries),
      };
    }
  }
  throw new Error(`No operation matches ${method} ${path}`);
}

async function runHandler(
  handler: RequestHandler | undefined,
  request: RecordedRequest,
): Promise<ApiResponse> {
  if (!handler) {
    throw new ApiUnreachableError(`${request.operationId} has no handler`);
  }
  try {
    const body = await handler(request);
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (error instanceof ApiRefusalError) {
      const { status, code, message } = error;
      return { status, body: { code, message } };
    }
    throw error;
  }
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new ApiUnreachableError('The request was aborted')),
    );
  });
}
