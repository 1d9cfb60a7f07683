import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { usePlacementDraft } from "../../hooks/exam/usePlacement";
import { PLACEMENT_QUESTION_COUNT } from "../../src/domain/assessments";
import { isOpen } from "../../src/domain/attempts";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";
import AttemptCard from "./AttemptCard";

/** Home's way back to open attempts, unseen results and an unfinished placement test. Usually empty. */
export default function UnfinishedTests() {
	const navigation = useNavigation();
	const { t } = useLocale();
	const attempts = useAppStore("exams", (state) => state.attempts);
	const placementDraft = usePlacementDraft();

	return (
		<>
			{attempts
				.filter((attempt) => isOpen(attempt) || attempt.hasUnseenResult)
				.map((attempt) => (
					<AttemptCard key={attempt.id} attempt={attempt} />
				))}
			{placementDraft && (
				<LinkCard
					tone="accent"
					leading={<PictureTile source={PICTURES.placement} />}
					title={t("placement.unfinished")}
					subtitle={t("placement.answered", {
						value: placementDraft.answers.length,
						max: PLACEMENT_QUESTION_COUNT,
					})}
					onPress={() => navigation.navigate("PlacementIntro")}
				/>
			)}
		</>
	);
}
