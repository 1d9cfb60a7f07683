import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useAccess } from "../../hooks/courses/useAccess";
import { useScreeningResults } from "../../hooks/exam/useAttempt";
import { TEST_FORMATS } from "../../src/domain/assessments";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

const SHOWN_RESULT_COUNT = 3;

/** Leads to the screening test, and shows its last results from oldest to newest. */
export default function ScreeningRow() {
	const { t } = useLocale();
	const { tier, openScreening } = useAccess();
	const scores = useScreeningResults(useStudyLang())
		.slice(0, SHOWN_RESULT_COUNT)
		.reverse()
		.map(({ scorePct }) => t("practice.screening.score", { scorePct }))
		.join(" · ");

	return (
		<LinkCard
			leading={<PictureTile source={PICTURES.exam} size={44} />}
			title={t("exam.titles.screening")}
			subtitle={
				scores
					? t("practice.screening.lastResults", { scores })
					: t("exam.format", TEST_FORMATS.screening)
			}
			isLocked={tier === "free"}
			onPress={openScreening}
		/>
	);
}
