import { sendRequest } from "../sendRequest";

const SONG_URL = "https://api.example.com/songs/s1";

function stubFetch(response: Response): void {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
}

afterEach(() => jest.restoreAllMocks());

test("keeps the response's body", async () => {
  stubFetch(new Response('{"title":"Café"}'));

  const response = await sendRequest(new Request(SONG_URL));

  expect(await response.json()).toEqual({ title: "Café" });
});

test("keeps the status of a response without a body", async () => {
  stubFetch(new Response(null, { status: 204 }));

  const response = await sendRequest(new Request(SONG_URL));

  expect(response.status).toBe(204);
});

test("rejects on abort when the body never completes", async () => {
  stubFetch(new Response(new ReadableStream()));
  const controller = new AbortController();

  const sending = sendRequest(new Request(SONG_URL, { signal: controller.signal }));
  controller.abort();

  await expect(sending).rejects.toThrow("was aborted");
});
