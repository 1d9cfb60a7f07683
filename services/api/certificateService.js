import { hasField } from "./httpClient";

/** Creates the calls that list and issue certificates. */
export function createCertificateService(sendRequest) {
	return {
		/** @returns {Promise<import("./schema").CertificateList>} */
		async listCertificates() {
			const options = { isExpected: hasField("certificates") };
			return (await sendRequest("GET", "/certificates", options)).data;
		},

		/** @returns {Promise<import("./schema").Certificate>} */
		async issueCertificate(studyLang, level) {
			const options = { body: { studyLang, level }, isExpected: hasField("nameOnCertificate") };
			return (await sendRequest("POST", "/certificates", options)).data;
		},
	};
}
