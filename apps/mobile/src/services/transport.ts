export interface HttpRequest {
  method: string;
  /** Path and query string, relative to `Transport.baseUrl`. */
  path: string;
  headers: Record<string, string>;
  bodyText: string | undefined;
  signal: AbortSignal;
  /** Receives the body of a successful JSON response as it arrives. `bodyText` is then empty. */
  onBodyChunk?: (chunk: Uint8Array) => void;
}

export interface HttpResponse {
  statusCode: number;
  bodyText: string;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection could not be established. */
  onClose(closeCode: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The connection to the backend. */
export interface Transport {
  baseUrl: string;
  /** Rejects when no response arrives. */
  send(request: HttpRequest): Promise<HttpResponse>;
  openSocket(path: string, listeners: SocketListeners): Socket;
}
