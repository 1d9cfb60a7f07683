import { createHash, randomUUID } from "node:crypto";
import { fn as createMock } from "jest-mock";
import { WebSocket } from "ws";
import { createFakeBilling } from "../../dev/fakeBilling";
import { createFakeFiles } from "../../dev/fakeFiles";
import { createFakeReminders } from "../../dev/fakeReminders";
import { createApi } from "../../services/api/createApi";
import { createWebSheet } from "../../services/webSheet";
import { toLocalDate } from "../../src/domain/dates";
import { formatTimestamp } from "../../src/domain/timestamps";
import { createFakeKeyValue } from "./fakeKeyValue";
import { refuseConnection } from "./transports";

/** Creates a `subscribe` service whose `emit` calls the listeners. */
function createEmitter(initialValue) {
	const listeners = new Set();
	let lastValue = initialValue;
	return {
		subscribe(listener) {
			listeners.add(listener);
			if (initialValue !== undefined) listener(lastValue);
			return () => listeners.delete(listener);
		},
		emit(value) {
			lastValue = value;
			listeners.forEach((listener) => listener(value));
		},
	};
}

/**
 * Creates a phone whose storage outlives the app. It makes real requests to `server`, through
 * `device.transport`, and shares the server's clock.
 */
export function createFakeDevice(server, session = null) {
	const links = {
		...createEmitter(),
		openUrl: createMock(),
		openSystemSettings: createMock(),
		shareJsonFile: createMock(),
		shareText: createMock(),
	};
	const network = createEmitter(true);
	const getWallMs = () => server.getNow().getTime() + device.clockErrorMs;

	function sendRequest(request) {
		device.requestedPaths.push(new URL(request.url).pathname);
		return device.transport(request);
	}

	const device = {
		session,
		signedOutTokens: [],
		transport: fetch,
		requestedPaths: [],
		clockErrorMs: 0,
		checkoutOutcome: "completed",
		fileContents: new Map(),
		recorder: {
			requestPermission: createMock(async () => true),
			start: createMock(),
			stop: async () => "file:///recording.m4a",
		},

		setConnected(isConnected) {
			device.transport = isConnected ? fetch : refuseConnection;
			network.emit(isConnected);
		},
	};

	device.services = {
		apiUrl: server.url,
		appVersion: "1.0.0",
		deviceLanguage: "en",
		doubleTapIntervalMs: 0,
		createApi: (options) =>
			createApi({ ...options, baseUrl: server.url, fetch: sendRequest, WebSocket }),
		createBilling: (api) =>
			createFakeBilling({ api, apiUrl: server.url, outcome: device.checkoutOutcome }),
		appearance: { setThemeMode: createMock() },
		audio: { play: createMock(), stop: createMock() },
		bundledAssets: { getUri: async () => "file:///bundled.mp3" },
		clock: {
			now: () => new Date(getWallMs()),
			getLocalDate: toLocalDate,
			getLocalTimestamp: (instant) => formatTimestamp(instant, -instant.getTimezoneOffset()),
			getUtcOffsetMinutes: () => -new Date(getWallMs()).getTimezoneOffset(),
			takeReading: () => ({ wallMs: getWallMs(), monotonicMs: server.getNow().getTime() }),
		},
		credentials: {
			read: async () => device.session,
			write: async (newSession) => Object.assign(device, { session: newSession }),
			remove: async () => Object.assign(device, { session: null }),
			readSignedOutTokens: async () => device.signedOutTokens,
			writeSignedOutTokens: async (signedOutTokens) => Object.assign(device, { signedOutTokens }),
		},
		crypto: {
			createUuid: randomUUID,
			computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
		},
		files: createFakeFiles(device.fileContents),
		foreground: createEmitter(),
		googleSignIn: { isAvailable: false },
		haptics: { signalAnswer: createMock() },
		keyValue: createFakeKeyValue(),
		links,
		network,
		pdf: { getFontUrl: async () => "font.ttf", share: createMock() },
		recognizer: { start: async () => null },
		reminders: createFakeReminders(),
		speech: { listVoices: async () => [], speak: createMock(), stop: createMock() },
		useRecorder: () => device.recorder,
		webSheet: createWebSheet(links),
	};
	return device;
}

/** Creates an onboarded account with `settings` and an optional `tier`, and a phone signed in to it. */
export async function createLearner(server, { tier, ...settings } = {}) {
	const account = await server.createAccount(settings);
	if (tier) await account.grantSubscription(tier);
	return { account, device: createFakeDevice(server, await account.createSession()) };
}
