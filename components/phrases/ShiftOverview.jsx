import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useCollectionDownload } from "../../hooks/downloads/useCollectionDownload";
import ErrorView from "../ui/ErrorView";
import LinkCard from "../ui/LinkCard";
import Notice from "../ui/Notice";
import PictureTile from "../ui/PictureTile";
import Skeleton from "../ui/Skeleton";
import Stack from "../ui/Stack";
import ClipDownload from "../downloads/ClipDownload";
import EmptyPhrases from "./EmptyPhrases";
import SituationGrid from "./SituationGrid";
import SituationPreview from "./SituationPreview";

/** The learner's situations, for `phrasebookState` from `usePhrasebooks`. */
export default function ShiftOverview({ situations, phrasebookState, onSelect }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { position } = useUser();
	const { phrasebooks, positionId, isPositionLocked, isTextMissing } = phrasebookState;
	const download = useCollectionDownload(phrasebooks);

	if (situations.length === 0) {
		if (!isTextMissing && phrasebooks.length === 0) return <EmptyPhrases view="shift" />;
		if (download.textError)
			return <ErrorView error={download.textError} onRetry={download.retryText} />;
		return <Skeleton heights={[72, 72, 180]} />;
	}

	const [firstSituation, ...others] = situations;
	return (
		<Stack gap="lg">
			{isTextMissing && download.textError && <Notice message={t("phrases.textMissing")} />}
			<SituationPreview situation={firstSituation} onSelect={onSelect}>
				<ClipDownload download={download} />
			</SituationPreview>
			<SituationGrid
				title={t("phrases.moreSituations")}
				situations={others.filter(({ lessonId }) => lessonId === positionId)}
			/>
			<SituationGrid
				title={t(positionId ? "phrases.commonSituations" : "phrases.moreSituations")}
				situations={others.filter(({ lessonId }) => lessonId !== positionId)}
			/>
			{isPositionLocked && (
				<LinkCard
					isLocked
					leading={<PictureTile source={PICTURES[position]} />}
					title={t("phrases.lockedTitle", { position: t(`positions.${position}`) })}
					subtitle={t("phrases.lockedMessage")}
					onPress={() => navigation.navigate("Paywall", { reason: "phrases" })}
				/>
			)}
		</Stack>
	);
}
