/**
 * The course of a review or a practice round. Each step is asked once for a result. A missed one
 * then returns, without a result, until the learner gets it.
 *
 * @template Step
 * @typedef {{steps: Step[], results: boolean[], retrySteps: Step[], turnIndex: number}} RoundRun
 */

/**
 * @template Step
 * @param {Step[]} steps
 * @returns {RoundRun<Step>}
 */
export function startRound(steps) {
	return { steps, results: [], retrySteps: [], turnIndex: 0 };
}

/**
 * Moves past the current step.
 *
 * @template Step
 * @param {RoundRun<Step>} run
 * @param {boolean} isCorrect
 * @returns {RoundRun<Step>}
 */
export function advanceRound(run, isCorrect) {
	const { step, isRetry } = describeRound(run);
	const retrySteps = isRetry ? run.retrySteps.slice(1) : run.retrySteps;
	return {
		...run,
		results: isRetry ? run.results : [...run.results, isCorrect],
		retrySteps: isCorrect ? retrySteps : [...retrySteps, step],
		turnIndex: run.turnIndex + 1,
	};
}

/**
 * Returns what a screen shows of `run`. `step` is undefined once the round is over.
 *
 * @template Step
 * @param {RoundRun<Step>} run
 */
export function describeRound({ steps, results, retrySteps, turnIndex }) {
	return {
		step: steps[results.length] ?? retrySteps[0],
		turnIndex,
		isRetry: results.length === steps.length,
		stepNumber: Math.min(results.length + 1, steps.length),
		stepCount: steps.length,
		correctCount: results.filter(Boolean).length,
		missedSteps: steps.filter((_, index) => results[index] === false),
	};
}
