import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Label from "../ui/Label";
import ScreenBody from "../ui/ScreenBody";
import GrammarCard from "./GrammarCard";

export default function GrammarStep({ lesson, card, onContinue }) {
	const { t } = useLocale();
	return (
		<ScreenBody showsOverflow footer={<Button label={t("common.continue")} onPress={onContinue} />}>
			<Label>{t("skills.grammar")}</Label>
			<GrammarCard item={card} lessonItems={lesson.items} />
		</ScreenBody>
	);
}
