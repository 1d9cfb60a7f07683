// Runs the production bundles, with the real entry point and services, on faked native modules.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { before, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import vm from "node:vm";
import appConfig from "../../app.config.js";

const OUTPUT_DIRECTORY = "build/startup";
const STARTUP_TIMEOUT_MS = 60_000;
const { welcome } = JSON.parse(readFileSync("src/locales/tr/welcome.json", "utf8"));

before(() => {
	const options = ["--no-bytecode", "--no-minify", "--output-dir", OUTPUT_DIRECTORY];
	execFileSync("npx", ["expo", "export", "--platform", "ios", "--platform", "android", ...options]);
});

/** Resolves to what the bundle has rendered and reported once it shows `expectedText` or fails. */
async function startBundle(platform, expectedText) {
	const texts = [];
	const errors = [];
	const context = vm.createContext({
		// Hermes has these, and a bare context does not. The app's timers must not keep Node running.
		queueMicrotask,
		TextEncoder,
		atob,
		btoa,
		setTimeout: (...timer) => setTimeout(...timer).unref(),
		setInterval: (...timer) => setInterval(...timer).unref(),
		clearTimeout,
		clearInterval,

		appConfig: { ...appConfig, extra: { ...appConfig.extra, apiUrl: "https://api.example.com" } },
		onText: (text) => texts.push(text),
		onError: (error) => errors.push(error.stack),
	});
	const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
	for (const filename of [
		"tests/build/fakeNativeRuntime.js",
		`${directory}/${readdirSync(directory)[0]}`,
	]) {
		vm.runInContext(readFileSync(filename, "utf8"), context, { filename });
	}
	if (errors.length === 0)
		context.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });

	const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
	while (!texts.includes(expectedText) && errors.length === 0 && Date.now() < deadlineMs) {
		await sleep(100);
	}
	return { texts, errors };
}

for (const platform of ["android", "ios"]) {
	test(`the ${platform} bundle starts to Welcome without an error`, async () => {
		const { texts, errors } = await startBundle(platform, welcome.sendCode);

		assert.deepEqual(errors, []);
		assert.ok(texts.includes(welcome.sendCode), `the rendered texts are ${JSON.stringify(texts)}`);
	});
}
