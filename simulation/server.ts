/** Gunicorn, a Celery worker and the mail sink, on loopback and with a database of their own. */
import { spawn, type ChildProcessByStdio } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

import {
  buildIsolatedSettings,
  prepareDatabase,
  readServerEnvironment,
  runServerCommand,
  SERVER_DIRECTORY,
} from "../dev/scripts/server";

const LOOPBACK_ADDRESS = "127.0.0.1";
const TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 200;
const CODE_LINE = /^Sign-in code for (?<email>\S+): (?<code>\d+)$/;

const CLEAN_UP_SCRIPT = `
import os
from redis import Redis
from dev.databases import drop_database

name = os.environ["REDIS_KEY_PREFIX"]
drop_database(name)
redis = Redis.from_url(os.environ["REDIS_URL"])
for key in redis.scan_iter(f"{name}:*"):
    redis.delete(key)
`;

type ServerProcess = ChildProcessByStdio<null, Readable, null>;

export interface LocalServer {
  apiUrl: string;
  /** Resolves to the next code that is mailed to `email`. */
  receiveCode(email: string): Promise<string>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(listener, "listening");
  const address = listener.address();
  await once(listener.close(), "close");
  if (address === null || typeof address === "string") {
    throw new Error(`Expected a TCP address, but got ${address}`);
  }
  return address.port;
}

function startProcess(command: string[], env: NodeJS.ProcessEnv): ServerProcess {
  return spawn("poetry", ["run", ...command], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
}

async function stopProcess(child: ServerProcess): Promise<void> {
  if (child.kill()) {
    await once(child, "exit");
  }
}

/** False also while the port refuses connections. */
async function isHealthy(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`, { signal }).catch(() => null);
  return response?.ok ?? false;
}

async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isHealthy(apiUrl, signal))) {
    await sleep(HEALTH_POLL_INTERVAL_MS, undefined, { signal });
  }
}

function createCodeReceiver(mailSink: ServerProcess): LocalServer["receiveCode"] {
  const codes = new EventEmitter();
  createInterface(mailSink.stdout).on("line", (line) => {
    const { email = "", code } = CODE_LINE.exec(line)?.groups ?? {};
    codes.emit(email, code);
  });
  return async (email) => {
    const [code] = await once(codes, email, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return code;
  };
}

async function rejectOnInterrupt(): Promise<never> {
  const [signalName] = await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  throw new Error(`Interrupted by ${signalName}`);
}

/** Runs `task` against a new server, then removes the server and all that it stored. */
export async function runWithServer(task: (server: LocalServer) => Promise<void>): Promise<void> {
  const env = {
    ...readServerEnvironment(),
    ...buildIsolatedSettings(`fretleaf_simulation_${process.pid}`),
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(await findFreePort()),
    SMTP_SECURITY: "none",
    SMTP_USERNAME: "",
    AUTH_IP_RATE_LIMIT: "1000 per second",
  };
  prepareDatabase(env, true);

  const maildir = mkdtempSync(path.join(tmpdir(), "fretleaf-mail-"));
  const apiAddress = `${LOOPBACK_ADDRESS}:${await findFreePort()}`;
  const apiCommand = `gunicorn --workers 2 --bind ${apiAddress} --graceful-timeout 1 --keep-alive 60 --log-level warning`;
  const workerCommand = "celery --quiet --app fretleaf.worker worker --pool threads";
  const mailSink = startProcess(["python", "-m", "dev.mail_sink", maildir], env);
  const services = [apiCommand, workerCommand].map((command) =>
    startProcess(command.split(" "), env),
  );
  // Discards the access log, which would otherwise fill its pipe.
  services.forEach((child) => child.stdout.resume());

  try {
    const server = { apiUrl: `http://${apiAddress}`, receiveCode: createCodeReceiver(mailSink) };
    const taskResult = waitUntilHealthy(server.apiUrl).then(() => task(server));
    await Promise.race([taskResult, rejectOnInterrupt()]);
  } finally {
    await Promise.all([mailSink, ...services].map(stopProcess));
    rmSync(maildir, { recursive: true });
    runServerCommand(["python", "-c", CLEAN_UP_SCRIPT], env);
  }
}
