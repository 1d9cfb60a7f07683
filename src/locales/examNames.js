import { getBankKey } from "../domain/assessments";

/** @import { TFunction } from "i18next" */
/** @import { BankSubject } from "../domain/assessments" */

/**
 * Returns what a certificate attests, such as "English · Level A1" or "Restaurant English".
 *
 * @param {TFunction} t
 * @param {BankSubject} subject
 */
export function getSubjectName(t, { studyLang, level, position }) {
	if (!position) return t(`certificate.subject.${studyLang}`, { level });
	return t(`certificate.positionSubject.${studyLang}`, {
		position: t(`certificate.positions.${position}.name`),
	});
}

/**
 * Returns the title of a timed test, such as "A1 exam" or "Restaurant English exam".
 *
 * @param {TFunction} t
 * @param {BankSubject} subject
 */
export function getExamTitle(t, subject) {
	return t(`exam.titles.${getBankKey(subject).kind}`, { name: getShortName(t, subject) });
}

/**
 * Returns "A1" or "Restaurant English" for an exam, and nothing for the screening test.
 *
 * @param {TFunction} t
 * @param {BankSubject} subject
 */
export function getShortName(t, subject) {
	return subject.position ? getSubjectName(t, subject) : subject.level;
}
