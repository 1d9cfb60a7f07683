import { createStore } from "zustand/vanilla";
import { ignoreAppError } from "../domain/appError";
import { filterByBank, getBankKey } from "../domain/assessments";
import { createMutex } from "./mutex";

/** @import { Certificate, CertificateList } from "../../services/api/schema" */
/** @import { StoreDependencies } from "./dependencies" */

const CERTIFICATES_PATH = "certificates.json";

/**
 * Loads the store of the learner's certificates, which stay readable offline.
 *
 * @param {Pick<StoreDependencies, "storage" | "api" | "clock">} dependencies
 */
export async function openCertificateStore({ storage, api, clock }) {
	const stored = await storage.readJsonFile(CERTIFICATES_PATH);
	// Keeps an older response from replacing a newer one.
	const runRequest = createMutex();

	return createStore((set, get) => {
		function saveList(list) {
			set({ list });
			return storage.writeFile(CERTIFICATES_PATH, JSON.stringify(list));
		}

		return {
			/** @type {CertificateList | null} */
			list: stored && { ...stored, certificates: stored.certificates.map(addIssueDate) },

			refresh: () => runRequest(async () => saveList(await api.certificates.listCertificates())),

			/**
			 * Issues the certificate of a passed exam. The name is final, so it is never queued.
			 *
			 * @param {import("../domain/assessments").BankSubject} subject
			 * @param {string} certificateName
			 * @returns {Promise<Certificate>}
			 */
			issueCertificate: (subject, certificateName) =>
				runRequest(async () => {
					const { kind, ...exam } = getBankKey(subject);
					const utcOffsetMinutes = clock.getUtcOffsetMinutes();
					const request = { ...exam, certificateName, utcOffsetMinutes };
					const certificate = await api.certificates.issueCertificate(request);
					await saveList(addCertificate(get().list, certificate)).catch(ignoreAppError);
					return certificate;
				}),
		};
	});
}

/** Version 1.0.0 stored no `issueDate`, and showed the UTC date. */
function addIssueDate(certificate) {
	return { issueDate: new Date(certificate.issuedAt).toISOString().slice(0, 10), ...certificate };
}

function addCertificate(list, certificate) {
	function omitSameBank(entries = []) {
		const replaced = filterByBank(entries, certificate);
		return entries.filter((entry) => !replaced.includes(entry));
	}
	return {
		certificates: [certificate, ...omitSameBank(list?.certificates)],
		unissued: omitSameBank(list?.unissued),
	};
}
