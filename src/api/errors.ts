/** The request got no response: there is no connection, or it timed out. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

/** The response has an error status. `code` is absent when the response is from a proxy. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, code: string | undefined) {
    super(`The API responded with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}
