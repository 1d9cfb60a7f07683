import { useCallback } from "react";
import { findCurrentAttempt, listResults } from "../../src/domain/attempts";
import { useAppStore } from "../app/useAppContext";
import { useResource } from "../app/useResource";

/** @import { BankSubject } from "../../src/domain/assessments" */
/** @import { Attempt } from "../../src/domain/attempts" */

/**
 * @param {string} attemptId
 * @returns {Attempt | undefined}
 */
export function useAttempt(attemptId) {
	return useAppStore("exams", ({ attempts }) => attempts.find(({ id }) => id === attemptId));
}

/**
 * Loads an attempt with its questions and mistakes.
 *
 * @param {string} attemptId
 */
export function useAttemptDetails(attemptId) {
	const loadDetails = useAppStore("exams", (state) => state.loadDetails);
	return useResource(useCallback(() => loadDetails(attemptId), [loadDetails, attemptId]));
}

/**
 * Returns the open attempt of a test, else its pass, else its newest.
 *
 * @param {BankSubject} subject
 * @returns {Attempt | undefined}
 */
export function useCurrentAttempt(subject) {
	return useAppStore("exams", ({ attempts }) => findCurrentAttempt(attempts, subject));
}

/**
 * Returns up to 20 screening results, newest first. They are on the device, so it works offline.
 * `skillScores` is empty where fewer than half of the questions were answered.
 *
 * @param {string} studyLang
 * @returns {Attempt[]}
 */
export function useScreeningResults(studyLang) {
	const attempts = useAppStore("exams", (state) => state.attempts);
	return listResults(attempts, { studyLang });
}
