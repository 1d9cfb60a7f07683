import { hasField } from "./httpClient";

/** @import { SendRequest } from "./httpClient" */

/**
 * Creates the calls that list and issue certificates.
 *
 * @param {SendRequest} sendRequest
 */
export function createCertificateService(sendRequest) {
	return {
		/** @returns {Promise<import("./schema").CertificateList>} */
		async listCertificates() {
			const options = {
				params: { query: { includePositions: true } },
				isExpected: hasField("certificates"),
			};
			return (await sendRequest("GET", "/certificates", options)).data;
		},

		/**
		 * @param {import("./schema").CertificateRequest} body
		 * @returns {Promise<import("./schema").Certificate>}
		 */
		async issueCertificate(body) {
			const options = { body, isExpected: hasField("nameOnCertificate") };
			return (await sendRequest("POST", "/certificates", options)).data;
		},
	};
}
