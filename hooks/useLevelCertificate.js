import { useAppStore } from "./useAppContext";

/** Returns the learner's certificate for a level course, if any. */
export function useLevelCertificate({ studyLang, level }) {
	return useAppStore("certificates", ({ list }) =>
		list?.certificates.find(
			(certificate) => certificate.studyLang === studyLang && certificate.level === level,
		),
	);
}
