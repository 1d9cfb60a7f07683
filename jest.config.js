// These packages ship ES modules only, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
	"(jest-)?react-native",
	"@react-native",
	"@react-navigation",
	"expo",
	"@expo",
	"n2words",
	"standard-navigation",
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`];

const PLATFORM_DIRECTORIES = ["components", "services", "tests/screens"];
// Nothing in these depends on the platform, so they run under one preset.
const COMMON_DIRECTORIES = ["constants", "src", "tests/stores"];

function createProject(platform, directories) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: directories.map((name) => `<rootDir>/${name}`),
		testMatch: ["**/*.test.{js,jsx}"],
		testEnvironment: "<rootDir>/tests/support/environment.js",
		setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
		transformIgnorePatterns,
	};
}

module.exports = {
	globalSetup: "<rootDir>/tests/support/buildServer.js",
	projects: [
		createProject("ios", PLATFORM_DIRECTORIES),
		createProject("android", [...PLATFORM_DIRECTORIES, ...COMMON_DIRECTORIES]),
		{ displayName: "content", roots: ["<rootDir>/tests/content"], transformIgnorePatterns },
	],
	maxWorkers: "100%",
	// A worker's heap grows with each test file. Releasing a large one takes longer than the 500 ms
	// after which Jest kills an exiting worker.
	workerIdleMemoryLimit: "512MB",
	testTimeout: 120_000,
};
