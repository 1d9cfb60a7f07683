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

// Node and Chromium have these, so no test would notice that Hermes lacks them.
const ITERATOR_SOURCES = "/^(keys|values|entries|matchAll)$/";
const ITERATOR_HELPERS =
	"/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/";
const MISSING_IN_HERMES = [
	"MemberExpression[property.name='toSorted']",
	"MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
	"MemberExpression[object.name='Array'][property.name='fromAsync']",
	"MemberExpression[object.name='Iterator']",
	"MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
	`MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=${ITERATOR_SOURCES}][object.callee.object.name!='Object']`,
].map((selector) => ({ selector, message: "Hermes lacks this built-in." }));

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
				...MISSING_IN_HERMES,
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
		files: ["**/*.config.js", "{bench,e2e,plugins,scripts}/**"],
		languageOptions: { globals: globals.node },
	},
]);
