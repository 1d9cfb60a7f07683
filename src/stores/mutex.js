/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createMutex() {
	let lastTask = Promise.resolve();
	return function runExclusively(task) {
		lastTask = lastTask.then(task, task);
		return lastTask;
	};
}
