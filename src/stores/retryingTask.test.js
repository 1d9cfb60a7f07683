import { AppError } from "../domain/appError";
import { HOUR_MS } from "../domain/dates";
import { createRetryingTask } from "./retryingTask";

const offlineError = new AppError("offline", "no connection");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("retries until the work succeeds", async () => {
	const work = jest.fn().mockRejectedValueOnce(offlineError).mockRejectedValueOnce(offlineError);
	createRetryingTask(work).trigger();
	await jest.advanceTimersByTimeAsync(HOUR_MS);
	expect(work).toHaveBeenCalledTimes(3);
});

it("backs off to about 30 tries in an hour of failures", async () => {
	const work = jest.fn().mockRejectedValue(offlineError);
	createRetryingTask(work).trigger();
	await jest.advanceTimersByTimeAsync(HOUR_MS);
	expect(work.mock.calls.length).toBeGreaterThanOrEqual(17);
	expect(work.mock.calls.length).toBeLessThanOrEqual(30);
});

it("merges the triggers during a run into one more run", async () => {
	const work = jest.fn();
	const task = createRetryingTask(work);
	await Promise.all([task.trigger(), task.trigger(), task.trigger()]);
	expect(work).toHaveBeenCalledTimes(2);
});

it("does not retry after it is stopped", async () => {
	const work = jest.fn().mockRejectedValue(offlineError);
	const task = createRetryingTask(work);
	task.trigger();
	task.stop();
	await jest.advanceTimersByTimeAsync(HOUR_MS);
	expect(work).toHaveBeenCalledTimes(1);
});

it("retries at once when the delay is skipped", async () => {
	const work = jest.fn().mockRejectedValueOnce(offlineError);
	const task = createRetryingTask(work);
	await task.trigger();
	await task.skipRetryDelay();
	expect(work).toHaveBeenCalledTimes(2);
});

it("keeps the shortest delay while each failing run makes progress", async () => {
	const work = jest.fn(async (resetBackoff) => {
		resetBackoff();
		throw offlineError;
	});
	createRetryingTask(work).trigger();
	await jest.advanceTimersByTimeAsync(60_000);
	expect(work.mock.calls.length).toBeGreaterThanOrEqual(13);
});

it("never waits longer than maxDelayMs", async () => {
	const work = jest.fn().mockRejectedValue(offlineError);
	createRetryingTask(work, { maxDelayMs: 5_000 }).trigger();
	await jest.advanceTimersByTimeAsync(60_000);
	expect(work.mock.calls.length).toBeGreaterThanOrEqual(13);
});
