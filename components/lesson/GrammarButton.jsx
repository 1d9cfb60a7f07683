import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import Sheet from "../modals/Sheet";
import Button from "../ui/Button";

/** Opens `children`, a GrammarCard, in a sheet. */
export default function GrammarButton({ children }) {
	const { t } = useLocale();
	const sheet = useSheet();

	return (
		<>
			<Button variant="link" icon="book" label={t("lesson.openGrammar")} onPress={sheet.open} />
			{sheet.isOpen && (
				<Sheet title={t("skills.grammar")} onClose={sheet.close}>
					{children}
				</Sheet>
			)}
		</>
	);
}
