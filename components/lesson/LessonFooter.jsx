import { useLocale } from "../../hooks/app/useLocale";
import SpeakButton from "../audio/SpeakButton";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Feedback from "./Feedback";

export default function LessonFooter({ player }) {
	const { t } = useLocale();
	const { item, grade, isRetry, canCheck, checkResponse, showNextStep } = player;

	if (grade)
		return <Feedback item={item} grade={grade} isRetry={isRetry} onContinue={showNextStep} />;
	if (item.type === "exercise")
		return <Button label={t("lesson.check")} disabled={!canCheck} onPress={checkResponse} />;
	return (
		<Row gap="sm">
			{item.type !== "grammar" && <SpeakButton item={item} />}
			<Button fill label={t("common.continue")} onPress={showNextStep} />
		</Row>
	);
}
