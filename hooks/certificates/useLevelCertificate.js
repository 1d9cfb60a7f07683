import { useAppStore } from "../app/useAppContext";

/** Returns the learner's certificate for a level course, if any. */
export function useLevelCertificate(languageLevel) {
	return useAppStore("certificates", ({ list }) => findByLevel(list?.certificates, languageLevel));
}

/** Reports whether the level's exam is passed and its certificate waits for the learner's name. */
export function useIsCertificateUnissued(languageLevel) {
	return useAppStore("certificates", ({ list }) =>
		Boolean(findByLevel(list?.unissued, languageLevel)),
	);
}

function findByLevel(entries, { studyLang, level }) {
	return entries?.find((entry) => entry.studyLang === studyLang && entry.level === level);
}
