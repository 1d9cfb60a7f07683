/** Creates the store of a test's answers that the server has not confirmed yet. */
export function createAnswerDrafts(storage) {
	const getKey = (testId) => `answers:${testId}`;
	return {
		read: (testId) => storage.readValue(getKey(testId)),
		write: (testId, answers) => storage.writeValue(getKey(testId), answers),
		remove: (testId) => storage.removeValues([getKey(testId)]),
	};
}
