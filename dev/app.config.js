const { name, slug, version, orientation, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { favicon: "./favicon.png" },
};
