import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { estimateSpeakingSeconds } from "../../src/domain/interview/questionItems";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";
import ModelAnswerSheet from "./ModelAnswerSheet";

/** The row that opens a model answer. */
export default function ModelAnswer({ item }) {
	const { t } = useLocale();
	const sheet = useSheet();
	return (
		<>
			<LinkCard
				leading={<PictureTile source={PICTURES.listening} size={44} />}
				title={t("interview.model.open")}
				subtitle={t("interview.duration", { seconds: estimateSpeakingSeconds(item.textTarget) })}
				icon="play-circle"
				onPress={sheet.open}
			/>
			{sheet.isOpen && <ModelAnswerSheet item={item} onClose={sheet.close} />}
		</>
	);
}
