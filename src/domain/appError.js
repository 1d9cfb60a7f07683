/** An expected failure. `code` is stable and has a translation under `errors` in the locales. */
export class AppError extends Error {
	/**
	 * @param {string} code `offline`, `storage_failed`, `corrupt_download`, or a code of the API.
	 * @param {string} message
	 * @param {{cause?: unknown, retrySeconds?: number}} [options] `retrySeconds` is the wait that the server asks for.
	 */
	constructor(code, message, options) {
		super(message, options);
		this.name = "AppError";
		this.code = code;
		this.retrySeconds = options?.retrySeconds;
	}
}

/**
 * A rejection handler for work whose failure needs no action. Programming errors still surface.
 *
 * @param {unknown} error
 */
export function ignoreAppError(error) {
	if (!(error instanceof AppError)) throw error;
}
