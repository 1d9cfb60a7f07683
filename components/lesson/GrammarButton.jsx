import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { findGrammarItem } from "../../src/domain/lessonItems";
import Sheet from "../modals/Sheet";
import Button from "../ui/Button";
import GrammarCard from "./GrammarCard";

/** Opens the grammar card of `lesson` in a sheet. */
export default function GrammarButton({ lesson }) {
	const { t } = useLocale();
	const sheet = useSheet();
	const card = findGrammarItem(lesson);
	if (!card) return null;

	return (
		<>
			<Button variant="link" icon="book" label={t("lesson.openGrammar")} onPress={sheet.open} />
			{sheet.isOpen && (
				<Sheet title={t("skills.grammar")} onClose={sheet.close}>
					<GrammarCard item={card} lessonItems={lesson.items} />
				</Sheet>
			)}
		</>
	);
}
