import { fetchCatalogSong, searchCatalog } from "../catalog";
import { createApiClient } from "../client";
import { ApiError, NetworkError } from "../errors";

function createClient(sendRequest) {
  return createApiClient({ apiUrl: "https://api.example.com", sendRequest });
}

function waitForAbort(request) {
  return new Promise((_resolve, reject) => request.signal.addEventListener("abort", reject));
}

afterEach(() => jest.useRealTimers());

test("a request without a response times out after 10 seconds", async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  searchCatalog(createClient(waitForAbort), "tide", 1).catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test("a song that the catalog removed is null", async () => {
  const api = createClient(async () => Response.json({ code: "song_not_found" }, { status: 404 }));

  expect(await fetchCatalogSong(api, "s1")).toBeNull();
});

test("a proxy's 404 page does not count as a removed song", async () => {
  const api = createClient(async () => new Response("<h1>Not Found</h1>", { status: 404 }));

  await expect(fetchCatalogSong(api, "s1")).rejects.toThrow(ApiError);
});

test("a Wi-Fi login page counts as no connection", async () => {
  const api = createClient(async () => new Response("<h1>Log in</h1>"));

  await expect(fetchCatalogSong(api, "s1")).rejects.toThrow(NetworkError);
});
