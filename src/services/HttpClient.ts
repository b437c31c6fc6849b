export type HttpRequest = {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to the API's address. */
  url: string;
  params?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  /** An `ArrayBuffer` is sent as it is, and any other value as JSON. */
  data?: unknown;
  responseType?: 'json' | 'arraybuffer';
  timeoutMs: number;
  signal?: AbortSignal;
};

/** Header names are in lower case. */
export type HttpResponse = { status: number; headers: Record<string, unknown>; data: unknown };

/** The connection to the app's API. */
export interface HttpClient {
  /** Resolves for every status. Rejects if no complete response arrives. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
