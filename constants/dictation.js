import { DICTATION_CLIPS } from "../assets/dictation/clips";
import de from "../assets/dictation/de.json";
import en from "../assets/dictation/en.json";

const SCRIPTS = { en, de };

/**
 * Returns the dictation sentences that ship with the app, each with its clip.
 *
 * @param {"en" | "de"} studyLang
 * @returns {import("../src/domain/practice/dictation").DictationSentence[]}
 */
export function listDictationSentences(studyLang) {
	const clips = DICTATION_CLIPS[studyLang];
	return SCRIPTS[studyLang].sentences.map((sentence, index) => ({
		...sentence,
		clip: clips[index],
	}));
}
