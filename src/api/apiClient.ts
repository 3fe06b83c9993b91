export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface UploadFile {
  /** Absolute path in the app's file system, with no URI scheme. */
  path: string;
  fileName: string;
  mimeType: string;
}

export interface ApiRequest {
  method: HttpMethod;
  /** Percent-encoded and relative to `baseUrl`. */
  path: string;
  /** Null and undefined values are omitted. */
  query?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent instead of `body`, as the multipart field `file`. */
  file?: UploadFile;
  signal: AbortSignal;
}

export interface ApiResponse {
  status: number;
  /** The parsed JSON, or the raw text when the body is not JSON. */
  body: unknown;
}

export interface ApiSocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, whether the connection fails to open, drops or is closed by either side. */
  onClose(): void;
}

export interface ApiSocket {
  /** Requires that `onOpen` has been called. */
  send(text: string): void;
  close(): void;
}

/** The transport to the server. Features send requests through `callApi`. */
export interface ApiClient {
  /** Has no trailing slash. */
  readonly baseUrl: string;
  /** Resolves for every HTTP status. Rejects with `ApiUnreachableError` when no response arrives. */
  sendRequest(request: ApiRequest): Promise<ApiResponse>;
  /** Opens a WebSocket at `path`, which is relative to `baseUrl`. */
  openSocket(path: string, listeners: ApiSocketListeners): ApiSocket;
}
