const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const SOURCE_DIRECTORIES = [
	"app",
	"assets",
	"components",
	"constants",
	"hooks",
	"node_modules",
	"services",
	"src",
];

const config = getDefaultConfig(__dirname);
// Not the whole repository: content/ holds thousands of clips that Metro would index.
config.watchFolders = SOURCE_DIRECTORIES.map((directory) => path.join(repositoryRoot, directory));

module.exports = config;
