import createClient from "openapi-fetch";
import { AppError } from "../../src/domain/appError";

/** @typedef {ReturnType<typeof createHttpClient>} SendRequest */

const DEFAULT_TIMEOUT_MS = 25_000;
export const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Returns an `isExpected` predicate for a JSON object that has `fieldName`.
 *
 * @param {string} fieldName
 */
export function hasField(fieldName) {
	return ({ data }) => data?.[fieldName] !== undefined;
}

/**
 * Reports whether an API error means that the request's token will never work again.
 *
 * @param {string} code
 */
export function isSessionEndCode(code) {
	return code === "unauthorized" || code === "account_deleted";
}

function isNoContent({ response }) {
	return response.status === 204;
}

/**
 * Creates the function through which every API call goes. It resolves to openapi-fetch's result or
 * rejects with an AppError. A reply that is not the API's own (a captive portal's page, a redirect,
 * a timeout) has the code `offline`, and a request that its `signal` option aborts has `canceled`.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {typeof fetch} options.fetch
 * @param {(isReachable: boolean) => void} options.onReachabilityChange
 * @param {() => string} [options.getToken]
 * @param {(code: string) => void} [options.onUnauthorized]
 */
export function createHttpClient({
	baseUrl,
	fetch,
	onReachabilityChange,
	getToken,
	onUnauthorized,
}) {
	/** @type {import("openapi-fetch").Client<import("./schema").paths>} */
	const client = createClient({
		baseUrl,
		fetch: (request) => fetch(request, { redirect: "error" }),
	});

	async function fetchApiReply(method, path, options) {
		const {
			isExpected = isNoContent,
			timeoutMs = DEFAULT_TIMEOUT_MS,
			reportsUnreachable = true,
			signal,
			...init
		} = options;
		const controller = new AbortController();
		const abortRequest = () => controller.abort();
		const timer = setTimeout(abortRequest, timeoutMs);
		signal?.addEventListener("abort", abortRequest);
		if (signal?.aborted) abortRequest();
		try {
			const headers = { ...init.headers, Authorization: getToken && `Bearer ${getToken()}` };
			const reply = await client.request(method, path, {
				...init,
				headers,
				signal: controller.signal,
			});
			if (isApiError(reply.error) || isExpected(reply)) return reply;
			throw new Error(`unexpected reply with status ${reply.response.status}`);
		} catch (cause) {
			if (signal?.aborted) throw new AppError("canceled", `${method} ${path} was aborted`);
			if (reportsUnreachable) onReachabilityChange(false);
			throw new AppError("offline", `${method} ${path} did not reach the API`, { cause });
		} finally {
			clearTimeout(timer);
		}
	}

	return async function sendRequest(method, path, options = {}) {
		const reply = await fetchApiReply(method, path, options);
		onReachabilityChange(true);
		if (!isApiError(reply.error)) return reply;

		const { code, message, retrySeconds } = reply.error;
		if (isSessionEndCode(code)) onUnauthorized?.(code);
		throw new AppError(code, `${method} ${path}: ${message}`, { retrySeconds });
	};
}

function isApiError(body) {
	return typeof body?.code === "string" && typeof body.message === "string";
}
