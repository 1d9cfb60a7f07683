import { isShiftPhrase } from "../phraseEntries";

const MAX_RESULT_COUNT = 60;
// An entry is listed when it matches the query at least this well, relative to the best match.
const MIN_RELATIVE_RELEVANCE = 0.42;
// With this share of the query's weight an entry is a full match: it lacks a filler word at most.
const FULL_MATCH_COVERAGE = 0.8;
const SOURCE_BOOSTS = { shift: 1.7, own: 1.3, lesson: 1, partner: 0.75 };
// The part of a score that goes to brevity, so that a word precedes a sentence that contains it.
const BREVITY_WEIGHT = 0.2;

function getSourceBoost(entry) {
	if (isShiftPhrase(entry)) return SOURCE_BOOSTS.shift;
	if (entry.isOwn) return SOURCE_BOOSTS.own;
	return entry.speaker === "partner" ? SOURCE_BOOSTS.partner : SOURCE_BOOSTS.lesson;
}

function computeBoost(entry) {
	const brevity = 1 / Math.sqrt(entry.textTarget.split(" ").length);
	return getSourceBoost(entry) * (1 - BREVITY_WEIGHT + BREVITY_WEIGHT * brevity);
}

/**
 * Creates the function that returns the best of `entries` for a query's terms, best first. Beside
 * a full match, the only partial matches are shift phrases.
 *
 * @template {import("../phraseEntries").PhraseEntry} Entry
 * @param {Entry[]} entries
 * @returns {(terms: import("./searchIndex").Term[]) => Entry[]}
 */
export function createRanking(entries) {
	const boosts = entries.map(computeBoost);

	function selectCandidates(terms) {
		const relevances = new Float64Array(entries.length);
		const coverages = new Float64Array(entries.length);
		const matchedIndexes = [];
		const fullWeight = FULL_MATCH_COVERAGE * terms.reduce((sum, { weight }) => sum + weight, 0);
		let maxRelevance = 0;
		let minCoverage = 0;
		for (const { similarities, weight } of terms) {
			similarities.forEach((similarity, index) => {
				if (coverages[index] === 0) matchedIndexes.push(index);
				coverages[index] += weight;
				relevances[index] += weight * similarity;
				if (coverages[index] >= fullWeight) minCoverage = fullWeight;
				if (relevances[index] > maxRelevance) maxRelevance = relevances[index];
			});
		}
		const indexes = matchedIndexes.filter(
			(index) =>
				relevances[index] >= maxRelevance * MIN_RELATIVE_RELEVANCE &&
				(coverages[index] >= minCoverage || isShiftPhrase(entries[index])),
		);
		return { indexes, getScore: (index) => relevances[index] * boosts[index] };
	}

	return function rankMatches(terms) {
		const { indexes, getScore } = selectCandidates(terms);
		// A typed array sorts natively, which leaves only the best candidates to the comparator.
		const minScore = new Float64Array(indexes.map(getScore)).sort().at(-MAX_RESULT_COUNT) ?? 0;
		return indexes
			.filter((index) => getScore(index) >= minScore)
			.sort((first, second) => getScore(second) - getScore(first) || first - second)
			.slice(0, MAX_RESULT_COUNT)
			.map((index) => entries[index]);
	};
}
