// Lets a script that runs without Babel import the SQLite migrations: `tsx --require` this file.
const { readFileSync } = require("node:fs");

require.extensions[".sql"] = (module, filePath) => {
  module.exports = readFileSync(filePath, "utf8");
};
