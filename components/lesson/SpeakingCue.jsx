import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { getStudyLang } from "../../src/domain/contentIds";
import { maskKeyWords } from "../../src/domain/hints";
import Card from "../ui/Card";
import Label from "../ui/Label";
import WordFitText from "../ui/WordFitText";

/**
 * The meaning from which the learner says `line`. A masked hint follows after a miss, and under an
 * English paraphrase of English, which cannot fix the wording.
 */
export default function SpeakingCue({ line, isRetry, onLayout }) {
	const { t, language, translateField } = useLocale();
	const isCompact = useIsCompact();
	const studyLang = getStudyLang(line.id);
	const isParaphrase = studyLang === language;

	return (
		<Card tone="information" onLayout={onLayout}>
			<Label color="information">
				{t(isParaphrase ? "yourTurn.paraphraseCue" : `yourTurn.cues.${studyLang}`)}
			</Label>
			<WordFitText
				variant={isCompact ? "smallStrong" : "heading"}
				text={translateField(line, "explanation")}
			/>
			{(isParaphrase || isRetry) && (
				<WordFitText
					aria-hidden
					variant="small"
					color="secondaryText"
					text={maskKeyWords(line.textTarget)}
				/>
			)}
		</Card>
	);
}
