/** The request got no answer: there is no connection, or it timed out. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/** The server answered with an error status. `code` is absent when a proxy answered instead. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, code: string | undefined) {
    super(`The API answered with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}
