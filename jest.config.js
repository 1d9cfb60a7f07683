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

function createProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ["components", "constants", "services", "src", "tests/screens", "tests/stores"].map(
			(name) => `<rootDir>/${name}`,
		),
		testMatch: ["**/*.test.{js,jsx}"],
		testEnvironment: "<rootDir>/tests/support/environment.js",
		setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
		transformIgnorePatterns,
	};
}

module.exports = {
	globalSetup: "<rootDir>/tests/support/buildServer.js",
	projects: [
		createProject("ios"),
		createProject("android"),
		{ displayName: "content", roots: ["<rootDir>/tests/content"], transformIgnorePatterns },
	],
	maxWorkers: "100%",
	// A worker's heap grows with each test file. Releasing a large one takes longer than the 500 ms
	// after which Jest kills an exiting worker.
	workerIdleMemoryLimit: "512MB",
	testTimeout: 120_000,
};
