/**
 * Returns a copy of `values` in random order (Fisher-Yates).
 *
 * @template T
 * @param {T[]} values
 * @param {() => number} [random]
 */
export function shuffleValues(values, random = Math.random) {
	const shuffled = [...values];
	for (let index = shuffled.length - 1; index > 0; index -= 1) {
		const swapIndex = Math.floor(random() * (index + 1));
		[shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
	}
	return shuffled;
}

/**
 * Returns an exercise's options in random order. Tiles never start in the order of the answer.
 *
 * @param {import("../../services/api/schema").Exercise} exercise
 * @param {() => number} [random]
 */
export function shuffleOptions({ options, answer }, random = Math.random) {
	const shuffled = shuffleValues(options, random);
	return shuffled.join(" ") === answer ? shuffled.reverse() : shuffled;
}
