import { ApiError, NetworkError } from "@/api/errors";

const UNAUTHORIZED_STATUS = 401;
const CONTENT_TOO_LARGE_STATUS = 413;
const INVALID_INPUT_STATUS = 422;
const TOO_MANY_REQUESTS_STATUS = 429;

type AccountFailure =
  | "invalidInput"
  | "codeNotValid"
  | "tooManyAttempts"
  | "signedOut"
  | "unreachable";

/** An account request failed for a reason that the user can act on. */
export class AccountError extends Error {
  override name = "AccountError";
  readonly failure: AccountFailure;

  constructor(failure: AccountFailure, options?: ErrorOptions) {
    super(`The account request failed with ${failure}`, options);
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, failure: AccountFailure): boolean {
  return error instanceof AccountError && error.failure === failure;
}

export function isTokenRefused(error: unknown): boolean {
  return error instanceof ApiError && error.status === UNAUTHORIZED_STATUS;
}

export function isRequestTooLarge(error: unknown): boolean {
  return error instanceof ApiError && error.status === CONTENT_TOO_LARGE_STATUS;
}

function classifyApiError(error: ApiError): AccountFailure {
  if (error.code === "code_not_valid") {
    return "codeNotValid";
  }
  if (isTokenRefused(error)) {
    return "signedOut";
  }
  if (error.status === INVALID_INPUT_STATUS) {
    return "invalidInput";
  }
  return error.status === TOO_MANY_REQUESTS_STATUS ? "tooManyAttempts" : "unreachable";
}

/** Throws the error of an API call as an `AccountError`, and any other error unchanged. */
export function throwAccountError(cause: unknown): never {
  if (cause instanceof NetworkError) {
    throw new AccountError("unreachable", { cause });
  }
  throw cause instanceof ApiError ? new AccountError(classifyApiError(cause), { cause }) : cause;
}
