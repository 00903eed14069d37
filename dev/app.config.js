const { name, slug, version, experiments } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  experiments,
  platforms: ["web"],
  web: { favicon: require.resolve("../src/assets/images/icon.png") },
};
