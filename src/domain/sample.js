/**
 * Yields `values` in random order. Unlike a shuffle, it draws only as many as the caller reads.
 *
 * @template T
 * @param {T[]} values
 * @param {() => number} random
 * @returns {Generator<T>}
 */
export function* sampleValues(values, random) {
	const remaining = values.slice();
	while (remaining.length > 0) {
		const index = Math.floor(random() * remaining.length);
		yield remaining[index];
		remaining[index] = remaining.at(-1);
		remaining.pop();
	}
}

/**
 * Returns the first `count` of `values` that satisfy `isMatch`, and reads no further.
 *
 * @template T
 * @param {Iterable<T>} values
 * @param {number} count
 * @param {(value: T, matches: T[]) => boolean} [isMatch]
 */
export function takeMatches(values, count, isMatch = () => true) {
	const matches = [];
	for (const value of values) {
		if (matches.length === count) break;
		if (isMatch(value, matches)) matches.push(value);
	}
	return matches;
}
