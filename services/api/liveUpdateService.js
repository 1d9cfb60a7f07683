import { computeRetryDelayMs } from "../../src/domain/backoff";

const TOPICS = ["entitlement", "progress", "certificates", "exams"];
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Creates the subscription to the server's hints that something changed.
 *
 * @param {{baseUrl: string, getToken: () => string, WebSocket: typeof WebSocket}} dependencies
 */
export function createLiveUpdateService({ baseUrl, getToken, WebSocket }) {
	const socketUrl = `${baseUrl.replace(/^http/, "ws")}/ws`;

	return {
		/**
		 * Connects, and reconnects with backoff, until the returned function is called.
		 *
		 * @param {(topic: "entitlement" | "progress" | "certificates" | "exams") => void} onChange
		 */
		subscribe(onChange) {
			let socket;
			let retryTimer;
			let failureCount = 0;

			function openSocket() {
				socket = new WebSocket(socketUrl);
				socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
				socket.onmessage = ({ data }) => {
					const { type } = JSON.parse(data);
					if (type !== "ready") return onChange(type);
					// Hints that were sent while the socket was down are lost.
					if (failureCount > 0) TOPICS.forEach((topic) => onChange(topic));
					failureCount = 0;
				};
				// Every error is followed by a close event, which schedules the retry.
				socket.onerror = () => {};
				socket.onclose = ({ code }) => {
					// The refetch gets the 401 that ends the session, unless the token was renewed since.
					if (code === UNAUTHORIZED_CLOSE_CODE) onChange("entitlement");
					failureCount += 1;
					retryTimer = setTimeout(openSocket, computeRetryDelayMs(failureCount));
				};
			}

			openSocket();
			return function unsubscribe() {
				clearTimeout(retryTimer);
				// Android ignores `close` during the handshake.
				Object.assign(socket, { onopen: () => socket.close(), onmessage: null, onclose: null });
				socket.close();
			};
		},
	};
}
