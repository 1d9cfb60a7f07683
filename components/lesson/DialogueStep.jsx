import { useLocale } from "../../hooks/app/useLocale";
import { listDialogueLines } from "../../src/domain/lessonItems";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import DialogueLine from "./DialogueLine";

/** The dialogue up to and including the line `item`. */
export default function DialogueStep({ lesson, item }) {
	const { t, language } = useLocale();
	const lines = listDialogueLines(lesson);

	return (
		<Stack>
			<Label>{t("lesson.listenAndRepeat")}</Label>
			{lines.slice(0, lines.indexOf(item) + 1).map((line) => (
				<DialogueLine key={line.id} line={line} roles={lesson.roles} isCurrent={line === item} />
			))}
			{item.note && <Notice tone="accent" message={item.note[language]} />}
		</Stack>
	);
}
