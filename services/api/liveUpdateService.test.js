import { createLiveUpdateService } from "./liveUpdateService";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("announces every topic after a reconnection", () => {
	const WebSocket = jest.fn();
	const onChange = jest.fn();
	createLiveUpdateService({ baseUrl: "http://api.test", WebSocket }).subscribe(onChange);

	WebSocket.mock.instances[0].onclose({ code: 1006 });
	jest.runOnlyPendingTimers();
	WebSocket.mock.instances[1].onmessage({ data: JSON.stringify({ type: "ready" }) });

	expect(onChange.mock.calls.flat()).toEqual(["entitlement", "progress", "certificates", "exams"]);
});
