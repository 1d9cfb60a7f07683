/**
 * @typedef {object} DownloadJob
 * @property {string} lessonId
 * @property {"lesson" | "cards" | "media" | "text"} kind What to fetch: the whole lesson, the media
 *   of its review cards, the media of its stored text, or its text alone.
 * @property {number} [byteCount] The expected size of a job that the progress bar shows.
 * @property {number} [attemptCount] The number of attempts that the connection interrupted.
 * @property {string} [errorCode] Set while the job has failed and waits for the learner's retry.
 *
 * @typedef {object} DownloadQueue
 * @property {DownloadJob[]} jobs
 * @property {DownloadJob[]} completedJobs The finished part of the progress bar.
 * @property {string[]} removedIds The lessons whose removal has not finished.
 */

// The app queues the other kinds by itself, and they show no progress bar.
const VISIBLE_KINDS = ["lesson", "cards"];

/** @type {DownloadQueue} */
export const EMPTY_QUEUE = { jobs: [], completedJobs: [], removedIds: [] };

const getJobKey = ({ kind, lessonId }) => `${kind}:${lessonId}`;
const isVisible = ({ kind }) => VISIBLE_KINDS.includes(kind);
// Phrases needs this text, so the learner can neither cancel nor dismiss its job.
const isRequired = ({ kind }) => kind === "text";
const isPending = ({ errorCode }) => !errorCode;

/**
 * @param {{id: string, packBytes?: number}} lesson
 * @returns {DownloadJob}
 */
export function createLessonJob({ id, packBytes = 0 }) {
	return { lessonId: id, kind: "lesson", byteCount: packBytes };
}

/** @param {{byteCount: number}[]} jobs */
export function sumBytes(jobs) {
	return jobs.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns the `jobs` that have no job of the same kind and lesson in `excludedJobs`. */
function excludeJobs(jobs, excludedJobs) {
	const excludedKeys = new Set(excludedJobs.map(getJobKey));
	return jobs.filter((job) => !excludedKeys.has(getJobKey(job)));
}

/** Replaces the jobs, and resets the progress bar once nothing visible is left. */
function replaceJobs(queue, jobs) {
	const isInProgress = jobs.filter(isPending).some(isVisible);
	return { ...queue, jobs, completedJobs: isInProgress ? queue.completedJobs : [] };
}

/**
 * Adds `newJobs`, in place of equal ones. Invisible jobs go first: they are small, and an open
 * screen may be waiting for them.
 *
 * @param {DownloadQueue} queue
 * @param {DownloadJob[]} newJobs
 * @returns {DownloadQueue}
 */
export function addJobs(queue, newJobs) {
	const visibleJobs = newJobs.filter(isVisible);
	const requestedIds = new Set(visibleJobs.map(({ lessonId }) => lessonId));
	return {
		...queue,
		jobs: [
			...excludeJobs(newJobs, visibleJobs),
			...excludeJobs(queue.jobs, newJobs),
			...visibleJobs,
		],
		removedIds: queue.removedIds.filter((id) => !requestedIds.has(id)),
	};
}

/**
 * Returns the first pending job with the fewest attempts, so that a job which always fails blocks
 * no other.
 *
 * @param {DownloadQueue} queue
 * @returns {DownloadJob | undefined}
 */
export function findNextJob({ jobs }) {
	const getAttemptCount = ({ attemptCount = 0 }) => attemptCount;
	const pendingJobs = jobs.filter(isPending);
	const minAttemptCount = Math.min(...pendingJobs.map(getAttemptCount));
	return pendingJobs.find((job) => getAttemptCount(job) === minAttemptCount);
}

/**
 * Removes `job`. The lesson's failed jobs become pending, since it may have fetched what they lack.
 *
 * @param {DownloadQueue} queue
 * @param {DownloadJob} job
 * @returns {DownloadQueue}
 */
export function completeJob(queue, job) {
	const jobs = excludeJobs(queue.jobs, [job]).map((other) =>
		other.lessonId === job.lessonId ? resetJob(other) : other,
	);
	return replaceJobs({ ...queue, completedJobs: [...queue.completedJobs, job] }, jobs);
}

/**
 * @param {DownloadQueue} queue
 * @param {DownloadJob} job
 * @param {Partial<DownloadJob>} fields
 * @returns {DownloadQueue}
 */
export function updateJob(queue, job, fields) {
	const jobs = queue.jobs.map((other) =>
		getJobKey(other) === getJobKey(job) ? { ...other, ...fields } : other,
	);
	return replaceJobs(queue, jobs);
}

/**
 * @param {DownloadQueue} queue
 * @param {string[]} lessonIds
 * @returns {DownloadQueue}
 */
export function removeJobs(queue, lessonIds) {
	const removedIds = new Set(lessonIds);
	const isKept = (job) => isRequired(job) || !removedIds.has(job.lessonId);
	const completedJobs = queue.completedJobs.filter(isKept);
	return replaceJobs({ ...queue, completedJobs }, queue.jobs.filter(isKept));
}

/**
 * @param {DownloadQueue} queue
 * @returns {DownloadQueue}
 */
export function resetFailedJobs(queue) {
	return { ...queue, jobs: queue.jobs.map(resetJob) };
}

/**
 * Returns a stored queue as a new start of the app continues it. The text jobs are left out, since
 * background sync queues those that are still needed.
 *
 * @param {DownloadQueue} queue
 * @returns {DownloadQueue}
 */
export function restoreQueue(queue) {
	return resetFailedJobs({ ...queue, jobs: queue.jobs.filter((job) => !isRequired(job)) });
}

function resetJob({ errorCode, ...job }) {
	return job;
}

/**
 * Returns what a screen shows of the queue: of `lessonIds`, or by default of every lesson.
 *
 * @param {DownloadQueue} queue
 * @param {string[]} [lessonIds]
 * @returns {{pendingIds: string[], pendingBytes: number, completedIds: string[], completedBytes: number, failedIds: string[], errorCode?: string}}
 */
export function summarizeQueue({ jobs, completedJobs }, lessonIds) {
	const isIncluded = ({ lessonId }) => !lessonIds || lessonIds.includes(lessonId);
	const listIds = (someJobs) => [...new Set(someJobs.map(({ lessonId }) => lessonId))];
	const includedJobs = jobs.filter(isIncluded);
	const pendingJobs = includedJobs.filter(isPending).filter(isVisible);
	const finishedJobs = completedJobs.filter(isIncluded).filter(isVisible);
	const failedJobs = includedJobs.filter((job) => !isPending(job));
	return {
		pendingIds: listIds(pendingJobs),
		pendingBytes: sumBytes(pendingJobs),
		completedIds: listIds(finishedJobs),
		completedBytes: sumBytes(finishedJobs),
		failedIds: listIds(failedJobs.filter((job) => !isRequired(job))),
		errorCode: failedJobs[0]?.errorCode,
	};
}
