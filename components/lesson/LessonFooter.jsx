import { useLocale } from "../../hooks/app/useLocale";
import SpeakButton from "../audio/SpeakButton";
import Button from "../ui/Button";
import Row from "../ui/Row";

export default function LessonFooter({ player }) {
	const { t } = useLocale();
	const { item, showNextStep } = player;

	return (
		<Row gap="sm">
			{item.type !== "grammar" && <SpeakButton item={item} />}
			<Button fill label={t("common.continue")} onPress={showNextStep} />
		</Row>
	);
}
