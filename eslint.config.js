const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const APP_FILES = ["index.js", "{app,components,constants,hooks,services,src}/**"];
const TEST_FILES = ["**/*.test.{js,jsx}", "tests/**"];

// Imports point one way: screens, hooks, stores, services, domain.
const IMPORT_ZONES = [
	{ target: "./", from: ["./dev", "./tests", "./e2e", "./bench"] },
	{ target: "./components", from: ["./app", "./services"] },
	{ target: "./hooks", from: ["./app", "./components", "./services"] },
	{ target: "./src", from: ["./app", "./components", "./hooks", "./services/device"] },
	{ target: "./services", from: ["./app", "./components", "./hooks", "./src/stores"] },
	{ target: "./src/domain", from: ["./services", "./src/stores"] },
];

module.exports = defineConfig([
	globalIgnores(["build/", "content/", "server/", "**/.expo/", "services/api/schema.d.ts"]),
	expoConfig,
	{
		rules: {
			eqeqeq: "error",
			"no-nested-ternary": "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"prefer-const": "error",
		},
	},
	{
		files: APP_FILES,
		ignores: TEST_FILES,
		rules: {
			"import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
			"no-restricted-globals": [
				"error",
				{ name: "__DEV__", message: "Development code belongs in dev/." },
			],
			"no-restricted-syntax": [
				"error",
				{ selector: "Literal[value='web']", message: "Browser code belongs in dev/." },
			],
		},
	},
	{
		files: ["src/domain/**"],
		rules: {
			"no-restricted-imports": ["error", { patterns: ["react*", "@react*", "expo*", "@expo*"] }],
		},
	},
	{ files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{
		files: ["**/*.config.js", "{bench,e2e,scripts}/**"],
		languageOptions: { globals: globals.node },
	},
]);
