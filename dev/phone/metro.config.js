module.exports = require("../create-metro-config").createMetroConfig(__dirname);
