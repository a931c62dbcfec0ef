const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The default adds node_modules, whose crawl is half of Metro's start-up. Expo reads unwatched files on demand.
config.watchFolders = ["dev", "mobile", "core"].map((workspace) => path.join(__dirname, "..", workspace));

module.exports = config;
