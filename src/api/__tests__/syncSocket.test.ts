import { connectSyncSocket } from "../syncSocket";

// The real Socket.IO client runs over a fake of its WebSocket in Node.
jest.mock("ws", () => ({ WebSocket: jest.fn() }));
const { WebSocket } = jest.requireMock("ws");

/** The server's packets, in the Engine.IO 4 and Socket.IO 5 encoding. */
const OPEN_PACKET = '0{"sid":"1","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';
const ACCEPTANCE_PACKET = '40{"sid":"2"}';
const REFUSAL_PACKET = '44{"message":"Connection rejected by server"}';
const CHANGE_PACKET = '42["changed"]';

let webSockets;
let onChange;
let disconnect;

async function receivePacket(packet) {
  webSockets.at(-1).onmessage({ data: packet });
  await jest.advanceTimersByTimeAsync(0);
}

async function completeHandshake(responsePacket) {
  webSockets.at(-1).onopen();
  await receivePacket(OPEN_PACKET);
  await receivePacket(responsePacket);
}

beforeEach(() => {
  jest.useFakeTimers();
  webSockets = [];
  WebSocket.mockImplementation((url) => {
    const webSocket = { url, send: jest.fn(), close: jest.fn() };
    webSockets.push(webSocket);
    return webSocket;
  });
  onChange = jest.fn();
  disconnect = connectSyncSocket("https://example.com/api/", "token-of-ana", onChange);
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

test("the socket's address keeps the API's path", () => {
  expect(webSockets[0].url).toBe("wss://example.com/api/socket.io/?EIO=4&transport=websocket");
});

test("the handshake sends the token", async () => {
  await completeHandshake(ACCEPTANCE_PACKET);

  expect(webSockets[0].send).toHaveBeenCalledWith('40{"token":"token-of-ana"}', expect.anything());
});

test("connecting counts as a change", async () => {
  await completeHandshake(ACCEPTANCE_PACKET);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test("the server's event counts as a change", async () => {
  await completeHandshake(ACCEPTANCE_PACKET);
  onChange.mockClear();

  await receivePacket(CHANGE_PACKET);

  expect(onChange).toHaveBeenCalledTimes(1);
});

describe("after the server refuses the connection", () => {
  beforeEach(() => completeHandshake(REFUSAL_PACKET));

  test("it is retried after 30 seconds", async () => {
    await jest.advanceTimersByTimeAsync(29_999);
    expect(webSockets).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(webSockets).toHaveLength(2);
  });

  test("the retries continue until one is accepted", async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    await completeHandshake(REFUSAL_PACKET);

    await jest.advanceTimersByTimeAsync(30_000);
    await completeHandshake(ACCEPTANCE_PACKET);

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test("disconnecting cancels the retry", async () => {
    disconnect();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(webSockets).toHaveLength(1);
  });
});
