import { filterByBank } from "../../src/domain/assessments";
import { useAppStore } from "../app/useAppContext";
import { useCurrentAttempt } from "../exam/useAttempt";

/**
 * Returns whether an exam is passed, and its certificate once that is issued.
 *
 * @param {import("../../src/domain/assessments").BankSubject} subject
 * @returns {{isPassed: boolean, certificate?: import("../../services/api/schema").Certificate}}
 */
export function useExamCertificate(subject) {
	const list = useAppStore("certificates", (state) => state.list);
	// A new pass reaches the device before the list that has it.
	const attempt = useCurrentAttempt(subject);
	const [certificate = attempt?.certificate] = filterByBank(list?.certificates ?? [], subject);
	const [unissued] = filterByBank(list?.unissued ?? [], subject);
	return { certificate, isPassed: Boolean(certificate || unissued || attempt?.passed) };
}
