import { DAY_MS, HOUR_MS } from "../../src/domain/dates";
import { createServerClient } from "./serverClient";
import { startServer } from "./serverProcess";

/** Runs one real server for a test file. The returned client is filled in before the first test. */
export function setUpServer() {
	const server = {};
	let serverProcess;

	beforeAll(async () => {
		serverProcess = await startServer();
		Object.assign(server, createServerClient(serverProcess.url));
	});
	// Every test starts at 13:00 UTC, so that none crosses midnight.
	beforeEach(() => server.setClockOffset(13 * HOUR_MS - (Date.now() % DAY_MS)));
	afterAll(() => serverProcess.stop());

	server.advanceClock = (durationMs) =>
		server.setClockOffset(server.getNow() - Date.now() + durationMs);
	server.setClock = (timestamp) => server.setClockOffset(Date.parse(timestamp) - Date.now());
	return server;
}
