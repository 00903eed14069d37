const { name, slug, version, experiments } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  experiments,
  platforms: ["web"],
  web: { favicon: "../src/assets/images/icon.png" },
};
