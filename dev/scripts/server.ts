import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");

/** The development settings, each overridden by the environment. */
export function readServerEnvironment(): NodeJS.ProcessEnv {
  const settingsText = readFileSync(path.join(SERVER_DIRECTORY, "dev/settings.env"), "utf8");
  return { ...parseEnv(settingsText), ...process.env };
}

/** The settings of a server that shares neither its database nor its Redis keys with another. */
export function buildIsolatedSettings(name: string): {
  DATABASE_URL: string;
  REDIS_KEY_PREFIX: string;
} {
  const databaseUrl = new URL(readServerEnvironment().DATABASE_URL ?? "");
  databaseUrl.pathname = `/${name}`;
  return { DATABASE_URL: databaseUrl.href, REDIS_KEY_PREFIX: name };
}

/** Runs `command` in the server's virtual environment, and exits the process if it fails. */
export function runServerCommand(command: string[], env: NodeJS.ProcessEnv): void {
  const { status, error } = spawnSync("poetry", ["run", ...command], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: "inherit",
  });
  if (error) {
    console.error(`Poetry could not be started: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}

/** Creates the database that `env` names, empty if `shouldReset` is set, and migrates it. */
export function prepareDatabase(env: NodeJS.ProcessEnv, shouldReset: boolean): void {
  runServerCommand(
    ["python", "-m", "dev.prepare_database", ...(shouldReset ? ["--reset"] : [])],
    env,
  );
  runServerCommand(["flask", "db", "upgrade"], env);
}
