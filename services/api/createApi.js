import { createAccountService } from "./accountService";
import { createAssessmentService } from "./assessmentService";
import { createBillingService } from "./billingService";
import { createCatalogService } from "./catalogService";
import { createCertificateService } from "./certificateService";
import { createHttpClient } from "./httpClient";
import { createLiveUpdateService } from "./liveUpdateService";
import { createSyncService } from "./syncService";

/** @typedef {ReturnType<typeof createApi>} Api */

/**
 * Creates the API for one session, so that a late request can never carry another user's token.
 *
 * @param {Parameters<typeof createHttpClient>[0] & {WebSocket: typeof WebSocket}} options
 */
export function createApi(options) {
	const sendRequest = createHttpClient(options);
	return {
		account: createAccountService(sendRequest),
		assessments: createAssessmentService(sendRequest),
		billing: createBillingService(sendRequest),
		catalog: createCatalogService(sendRequest),
		certificates: createCertificateService(sendRequest),
		sync: createSyncService(sendRequest),
		liveUpdates: createLiveUpdateService(options),
	};
}
