/** No response arrived: the phone is offline, the server is unreachable or the request timed out. */
export class NetworkError extends Error {
  override readonly name: string = 'NetworkError';
}

export class TimeoutError extends NetworkError {
  override readonly name = 'TimeoutError';
}
