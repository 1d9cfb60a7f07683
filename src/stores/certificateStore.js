import { createStore } from "zustand/vanilla";
import { ignoreAppError } from "../domain/appError";
import { createMutex } from "./mutex";

const CERTIFICATES_PATH = "certificates.json";

/** Loads the store of the learner's certificates, which stay readable offline. */
export async function openCertificateStore({ storage, api }) {
	const stored = await storage.readJsonFile(CERTIFICATES_PATH);
	const runRefresh = createMutex();

	return createStore((set, get) => ({
		/** @type {import("../../services/api/schema").CertificateList | null} */
		list: stored,

		refresh: () =>
			runRefresh(async () => {
				const list = await api.certificates.listCertificates();
				set({ list });
				await storage.writeFile(CERTIFICATES_PATH, JSON.stringify(list));
			}),

		/** @returns {Promise<import("../../services/api/schema").Certificate>} */
		async issue({ studyLang, level }) {
			const certificate = await api.certificates.issueCertificate(studyLang, level);
			await get().refresh().catch(ignoreAppError);
			return certificate;
		},
	}));
}
