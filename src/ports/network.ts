export interface HttpRequest {
  url: string;
  /** Sent with POST when present; otherwise the method is GET. */
  jsonBody?: unknown;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: Uint8Array;
}

/** Every HTTP request that the app's own code makes goes through this port. */
export interface Network {
  /** A hint only: a request can still fail or stall when it is true. */
  isOnline: () => Promise<boolean>;
  /** Rejects when the server is unreachable or `signal` aborts. An error status resolves. */
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
}
