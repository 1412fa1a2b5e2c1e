/** Fails if the OpenAPI file, the API types or either side's migrations are out of date. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import {
  buildIsolatedSettings,
  prepareDatabase,
  readServerEnvironment,
  runServerCommand,
} from "./server";

const GENERATED_FILES_BY_SCRIPT = {
  "generate:api": ["server/openapi.json", "src/api/schema.d.ts"],
  "generate:migration": ["src/storage/migrations/meta/_journal.json"],
};

for (const [script, filePaths] of Object.entries(GENERATED_FILES_BY_SCRIPT)) {
  const previousTexts = filePaths.map((filePath) => readFileSync(filePath, "utf8"));
  execFileSync("npm", ["run", "--silent", script], { stdio: "inherit" });
  const stalePaths = filePaths.filter(
    (filePath, index) => readFileSync(filePath, "utf8") !== previousTexts[index],
  );
  if (stalePaths.length > 0) {
    console.error(`"npm run ${script}" changed ${stalePaths.join(", ")}. Commit the result.`);
    process.exit(1);
  }
}

const environment = { ...readServerEnvironment(), ...buildIsolatedSettings("fretleaf_check") };
prepareDatabase(environment, true);
runServerCommand(["flask", "db", "check"], environment);
