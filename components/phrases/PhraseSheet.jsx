import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { usePhraseActions } from "../../hooks/phrases/usePhraseActions";
import SpeakSheet from "../audio/SpeakSheet";
import Sheet from "../modals/Sheet";
import ReportButton from "../report/ReportButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";
import PhraseAction from "./PhraseAction";
import PhraseSound from "./PhraseSound";
import SpeakerLabel from "./SpeakerLabel";

/** One entry with its note and everything that the learner can do with it. */
export default function PhraseSheet({ entry, onClose }) {
	const navigation = useNavigation();
	const { t, language, translateField } = useLocale();
	const studyLang = useStudyLang();
	const { isFavorite, toggleFavorite, hasCard, addCard } = usePhraseActions(entry);
	const [isSpeaking, setIsSpeaking] = useState(false);
	const title = entry.situation
		? translateField(entry.situation, "explanation")
		: t(entry.isOwn ? "phrases.sources.own" : "phrases.sources.lesson");

	function openDisplay() {
		onClose();
		navigation.navigate("PhraseDisplay", { entry });
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<Card>
				<Stack gap="xs" align="center">
					<SpeakerLabel entry={entry} />
					<WordFitText
						text={entry.textTarget}
						language={studyLang}
						variant="heading"
						align="center"
					/>
					<AppText variant="small" color="secondaryText" align="center">
						{translateField(entry, "explanation")}
					</AppText>
				</Stack>
				<PhraseSound entry={entry} />
			</Card>
			{entry.note && <Notice tone="accent" message={entry.note[language]} />}
			<Row wrap gap="sm" align="stretch">
				<PhraseAction
					role="checkbox"
					aria-checked={isFavorite}
					icon={isFavorite ? "heart" : "heart-outline"}
					tone={isFavorite ? "wrong" : undefined}
					label={t("phrases.favorite")}
					onPress={toggleFavorite}
				/>
				<PhraseAction
					icon={hasCard ? "checkmark-circle" : "albums-outline"}
					tone={hasCard ? "correct" : undefined}
					label={t(hasCard ? "phrases.inReview" : "phrases.addToReview")}
					onPress={hasCard ? undefined : addCard}
				/>
				<PhraseAction icon="expand-outline" label={t("phrases.display")} onPress={openDisplay} />
				<PhraseAction
					icon="mic-outline"
					label={t("speak.title")}
					onPress={() => setIsSpeaking(true)}
				/>
			</Row>
			{!entry.isOwn && <ReportButton isLink items={[entry]} />}
			{isSpeaking && <SpeakSheet item={entry} onClose={() => setIsSpeaking(false)} />}
		</Sheet>
	);
}
