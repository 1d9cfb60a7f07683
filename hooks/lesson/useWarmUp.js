import { useState } from "react";
import { shuffleValues } from "../../src/domain/shuffle";
import { useAppContext } from "../app/useAppContext";

/**
 * Holds a pair-matching game. Each of `words` is a tile on the "cue" side and one on the "word"
 * side, and the learner may tap either side first.
 *
 * @param {import("../../services/api/schema").Item[]} words
 */
export function useWarmUp(words) {
	const { haptics } = useAppContext().services;
	const [tiles] = useState(() => ({ cue: shuffleValues(words), word: shuffleValues(words) }));
	const [matchedWords, setMatchedWords] = useState([]);
	// Both sides are set only after a wrong pair, which stays marked until the next tap.
	const [selection, setSelection] = useState({});
	const isWrong = Boolean(selection.cue && selection.word);

	/** @param {{cue?: object, word?: object}} tappedTiles */
	function selectTiles(tappedTiles) {
		const { cue, word } = { ...(!isWrong && selection), ...tappedTiles };
		if (cue && word) haptics.signalAnswer(cue === word);
		if (cue === word) setMatchedWords([...matchedWords, word]);
		setSelection(cue === word ? {} : { cue, word });
	}

	function getTone(side, word) {
		if (matchedWords.includes(word)) return "correct";
		if (selection[side] !== word) return undefined;
		return isWrong ? "wrong" : "accent";
	}

	const nextCue = tiles.cue.find((word) => !matchedWords.includes(word));
	return { tiles, nextCue, isWrong, isComplete: !nextCue, selectTiles, getTone };
}
