import { createApiClient } from "@/api/client";
import type { connectSyncSocket } from "@/api/syncSocket";
import type { Services } from "@/services/types";
import type { Database } from "@/storage/database";
import { openAccountSession, type AccountSession, type SessionServices } from "@/sync";

import { createFakeKeyValueStore, createFakeTokenStore } from "../testing/fakeStores";
import { createInMemorySqlOpener } from "../testing/sqlConnections";
import { SeededRandom } from "./random";
import type { LocalServer } from "./server";
import { deliverRequest, failRequest, type Transport } from "./transport";

interface DeviceOptions {
  /** Seeds the device's record ids. */
  name: string;
  clockSkewMs?: number;
  /** By default there is no socket, so that only the caller decides when the device syncs. */
  connectSocket?: typeof connectSyncSocket;
}

/** The app's session, engine and SQLite, with a network that the caller controls. */
export class Device {
  private constructor(
    public session: AccountSession,
    private readonly openSession: () => Promise<AccountSession>,
    private readonly network: { transport: Transport },
    private readonly server: LocalServer,
  ) {}

  /** The device starts as an offline guest. */
  static async start(server: LocalServer, options: DeviceOptions): Promise<Device> {
    const { name, clockSkewMs = 0, connectSocket = () => () => {} } = options;
    const random = new SeededRandom(name);
    const network: { transport: Transport } = { transport: failRequest };
    const services: SessionServices & Pick<Services, "sendRequest"> = {
      apiUrl: server.apiUrl,
      sendRequest: (request) => network.transport(request),
      openSqlConnection: createInMemorySqlOpener(),
      getTime: () => Date.now() + clockSkewMs,
      generateUuid: () => random.drawUuid(),
      keyValueStore: createFakeKeyValueStore(),
      tokenStore: createFakeTokenStore(),
    };
    const openSession = (): Promise<AccountSession> =>
      openAccountSession(services, createApiClient(services), connectSocket);
    return new Device(await openSession(), openSession, network, server);
  }

  get database(): Database {
    return this.session.accountStore.getState().database;
  }

  get isSignedIn(): boolean {
    return this.session.accountStore.getState().status === "signedIn";
  }

  /** Sends requests through `transport` while `task` runs. */
  async runWithTransport(transport: Transport, task: () => Promise<void>): Promise<void> {
    const previousTransport = this.network.transport;
    this.network.transport = transport;
    try {
      await task();
    } finally {
      this.network.transport = previousTransport;
    }
  }

  /** Syncs over a reliable network, and throws if that fails. */
  async sync(): Promise<void> {
    await this.runWithTransport(deliverRequest, () => this.session.requestSync());
    const progress = this.session.progressStore.getState();
    if (progress.status === "failed") {
      throw progress.error;
    }
  }

  /** Signs in with a mailed code, and waits for the first sync. */
  signIn(email: string): Promise<void> {
    return this.runWithTransport(deliverRequest, async () => {
      const [code] = await Promise.all([
        this.server.receiveCode(email),
        this.session.requestCode(email),
      ]);
      await this.session.verifyCode(email, code);
      await this.sync();
    });
  }

  /** Discards all state that is not stored, including the response to a request in progress. */
  restart(): Promise<void> {
    return this.runWithTransport(failRequest, async () => {
      await this.session.close();
      this.session = await this.openSession();
      await this.session.requestSync();
    });
  }
}
