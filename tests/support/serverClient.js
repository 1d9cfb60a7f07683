import { randomUUID } from "node:crypto";
import { DAY_MS, toLocalDate } from "../../src/domain/dates";

const ONBOARDED_SETTINGS = {
	studyLang: "en",
	explainLang: "en",
	track: "ocean",
	position: "restaurant",
};

/** Creates the calls with which tests arrange and inspect the server at `url`, apart from the app. */
export function createServerClient(url) {
	let clockOffsetMs = 0;
	const getNow = () => new Date(Date.now() + clockOffsetMs);

	async function sendRequest(method, path, { body, token } = {}) {
		const headers = { "Content-Type": "application/json", Authorization: `Bearer ${token}` };
		const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
		if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
		return response.status === 204 ? null : response.json();
	}

	async function getSignInCode(email) {
		return (await sendRequest("GET", `/dev/sign-in-codes?email=${email}`)).code;
	}

	async function createSession(email) {
		await sendRequest("POST", "/auth/email/start", { body: { email } });
		const code = await getSignInCode(email);
		return sendRequest("POST", "/auth/email/verify", { body: { email, code } });
	}

	/** Creates an onboarded account. Its calls use a session of their own, like another phone. */
	async function createAccount(settings) {
		const email = createEmail();
		const { token } = await createSession(email);
		const callApi = (method, path, body) => sendRequest(method, path, { body, token });

		/** Sends events, each `daysAgo` old, and resolves to the first page of the account's state. */
		function sendEvents(events = []) {
			const getOccurrence = (daysAgo = 0) => {
				const instant = new Date(getNow() - daysAgo * DAY_MS);
				return { occurredAt: instant.toISOString(), localDate: toLocalDate(instant) };
			};
			const { occurredAt: sentAt, localDate } = getOccurrence();
			const datedEvents = events.map(({ daysAgo, ...event }) => ({
				id: randomUUID(),
				...getOccurrence(daysAgo),
				...event,
			}));
			return callApi("POST", "/sync", { sentAt, localDate, events: datedEvents });
		}

		await sendEvents([
			{ type: "settings_changed", settings: { ...ONBOARDED_SETTINGS, ...settings } },
		]);
		return {
			email,
			callApi,
			sendEvents,
			createSession: () => createSession(email),
			getState: () => sendEvents(),
			getLesson: (lessonId) => callApi("GET", `/lessons/${lessonId}`),
			finishLessons: (lessonIds, daysAgo) =>
				sendEvents(
					lessonIds.map((lessonId) => ({
						type: "lesson_finished",
						lessonId,
						correctItemIds: [],
						daysAgo,
					})),
				),
			grantSubscription: (tier, planMonths = 1) =>
				sendRequest("POST", "/dev/entitlements", { body: { email, tier, planMonths } }),
		};
	}

	return {
		url,
		getNow,
		getSignInCode,
		createAccount,
		revokeSession: ({ token }) => sendRequest("DELETE", "/auth/session", { token }),
		getAnswerKey: async (testId) =>
			(await sendRequest("GET", `/dev/answer-keys/${testId}`)).answers,
		getVerificationPage: async (code) => (await fetch(`${url}/verify/${code}`)).text(),

		/** Presses Pay on the dev provider's page, and resolves to the link that it redirects to. */
		async payOnProviderPage(pageUrl) {
			const headers = { "Content-Type": "application/x-www-form-urlencoded" };
			const response = await fetch(pageUrl, {
				method: "POST",
				headers,
				body: "outcome=completed",
				redirect: "manual",
			});
			return response.headers.get("Location");
		},

		/** Moves the server's clock, and that of every fake device, to `offsetMs` from real time. */
		async setClockOffset(offsetMs) {
			const offsetSeconds = Math.round(offsetMs / 1000);
			await sendRequest("POST", "/dev/clock", { body: { offsetSeconds } });
			clockOffsetMs = offsetSeconds * 1000;
		},
	};
}

export function createEmail() {
	return `${randomUUID()}@example.com`;
}

/** Returns the ids of the first `lessonCount` lessons of a fixture course. */
export function listLessonIds(courseId, lessonCount) {
	return Array.from({ length: lessonCount }, (_, index) => `${courseId}-lesson-${index + 1}`);
}
