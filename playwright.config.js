const { defineConfig } = require("@playwright/test");
const which = require("which");

const API_PORT = "18080";
const PREVIEW_PORT = "18081";
const apiUrl = `http://localhost:${API_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

module.exports = defineConfig({
	testDir: "e2e",
	outputDir: "build/playwright",
	reporter: "list",
	workers: 1,
	// The first page load waits for Metro to build the bundle.
	timeout: 240_000,
	expect: { timeout: 15_000 },
	metadata: { apiUrl },
	use: {
		baseURL: previewUrl,
		viewport: { width: 390, height: 844 },
		actionTimeout: 20_000,
		permissions: ["microphone"],
		screenshot: "only-on-failure",
		launchOptions: {
			executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
			args: ["--use-fake-device-for-media-stream"],
		},
	},
	webServer: [
		{
			command: "go -C server run ./dev -fixture",
			url: `${apiUrl}/healthz`,
			env: { PORT: API_PORT },
			stderr: "ignore",
			timeout: 240_000,
			// The server drops its database on this signal.
			gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
		},
		{
			command: `npm run dev:app -- --port ${PREVIEW_PORT}`,
			url: previewUrl,
			env: {
				PORT: API_PORT,
				CI: "1",
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
			},
		},
	],
});
