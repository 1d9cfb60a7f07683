// Fails if the bundles that `npm run export` wrote contain development or test code.
import { readdirSync, readFileSync, statSync } from "node:fs";

const BUNDLE_DIRECTORY = "build/export/_expo/static/js";
const FORBIDDEN_SOURCE = /^\/?(dev|tests|e2e|bench)\/|node_modules\/react-native-web\//;

for (const platform of ["ios", "android"]) {
	const directory = `${BUNDLE_DIRECTORY}/${platform}`;
	const mapPath = `${directory}/${readdirSync(directory).find((name) => name.endsWith(".map"))}`;
	const { sources } = JSON.parse(readFileSync(mapPath, "utf8"));
	if (!sources.includes("/app/App.jsx")) throw new Error(`${mapPath} does not list /app/App.jsx`);

	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(", ")}`);
	}
	const { size } = statSync(mapPath.replace(/\.map$/, ""));
	console.log(`${platform} bundle: ${(size / 1_000_000).toFixed(2)} MB, ${sources.length} modules`);
}
