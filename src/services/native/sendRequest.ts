async function fetchBufferedResponse(request: Request): Promise<Response> {
  const response = await fetch(request);
  const body = await response.text();
  // A 204 response must not have a body, not even an empty one.
  return new Response(body || null, { status: response.status, headers: response.headers });
}

function rejectOnAbort({ signal, url }: Request): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error(`The request to ${url} was aborted`)));
  });
}

/**
 * Resolves once the whole body has arrived, and rejects when `request.signal` aborts. On Android,
 * Expo's `Response.text()` never settles if the request fails or is aborted after its headers.
 */
export function sendRequest(request: Request): Promise<Response> {
  return Promise.race([fetchBufferedResponse(request), rejectOnAbort(request)]);
}
