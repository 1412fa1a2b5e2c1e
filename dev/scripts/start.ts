/** `npm run dev`: prepares the database, then runs the API, the worker, the mail sink and Expo. */
import { spawn, type ChildProcess } from "node:child_process";
import { lookup } from "node:dns/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import concurrently, { type ConcurrentlyResult } from "concurrently";

import {
  prepareDatabase,
  readServerEnvironment,
  ROOT_DIRECTORY,
  runServerCommand,
  SERVER_DIRECTORY,
} from "./server";

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const EXPO_API_HOST = "api.expo.dev";

const { values: options } = parseArgs({
  options: {
    "api-port": { type: "string", default: "8000" },
    "app-port": { type: "string", default: "8081" },
    maildir: { type: "string", default: path.join(DEV_DIRECTORY, ".mail") },
    "reset-database": { type: "boolean", default: false },
  },
});

const serverEnvironment = {
  CORS_ORIGINS: `http://localhost:${options["app-port"]},http://127.0.0.1:${options["app-port"]}`,
  ...readServerEnvironment(),
  MAILDIR: path.resolve(options.maildir),
};

const SERVER_COMMANDS = {
  // It listens on every interface, so that a phone on the same network can reach it.
  api: `gunicorn --workers 1 --reload --graceful-timeout 1 --bind 0.0.0.0:${options["api-port"]}`,
  worker: "celery --quiet --app fretleaf.worker worker --pool threads",
  mail: 'python -m dev.mail_sink "$MAILDIR"',
};

function loadSampleCatalog(): void {
  prepareDatabase(serverEnvironment, options["reset-database"]);
  runServerCommand(
    ["flask", "catalog", "import", path.join(DEV_DIRECTORY, "catalog")],
    serverEnvironment,
  );
}

function startServers(): ConcurrentlyResult {
  const commands = Object.entries(SERVER_COMMANDS).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    env: serverEnvironment,
  }));
  return concurrently(commands, { cwd: SERVER_DIRECTORY, killOthersOn: ["failure", "success"] });
}

/** Offline mode lets Expo start without the internet, but it then cannot install Expo Go. */
async function detectOfflineMode(): Promise<"0" | "1"> {
  try {
    await lookup(EXPO_API_HOST);
    return "0";
  } catch {
    return "1";
  }
}

/** Expo gets the terminal itself, since it shows its QR code and reads keys only on one. */
function startExpo(offlineMode: string): ChildProcess {
  const commandLine = [require.resolve("expo/bin/cli"), "start", "--port", options["app-port"]];
  return spawn(process.execPath, commandLine, {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: {
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_OFFLINE: offlineMode,
      EXPO_PUBLIC_API_PORT: options["api-port"],
    },
  });
}

async function runDevelopment(): Promise<void> {
  const offlineMode = process.env.EXPO_OFFLINE ?? (await detectOfflineMode());
  loadSampleCatalog();
  const servers = startServers();
  const expo = startExpo(offlineMode);

  // When either side stops, so does the other.
  expo.on("exit", () => servers.commands.forEach((command) => command.kill()));
  try {
    await servers.result;
  } catch {
    process.exitCode = 1;
  }
  expo.kill();
}

void runDevelopment();
