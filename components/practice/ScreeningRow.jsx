import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useAccess } from "../../hooks/courses/useAccess";
import { TEST_FORMATS } from "../../src/domain/assessments";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

export default function ScreeningRow() {
	const { t } = useLocale();
	const { tier, openScreening } = useAccess();
	return (
		<LinkCard
			leading={<PictureTile source={PICTURES.exam} size={44} />}
			title={t("exam.titles.screening")}
			subtitle={t("exam.format", TEST_FORMATS.screening)}
			isLocked={tier === "free"}
			onPress={openScreening}
		/>
	);
}
