const { name, slug, version, scheme, platforms, experiments } = require("../../app.json").expo;

module.exports = { name, slug, version, scheme, platforms, experiments };
