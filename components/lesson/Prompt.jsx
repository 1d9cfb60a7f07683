import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Stack from "../ui/Stack";
import FittedText from "./FittedText";

/** The question of an exercise or a test, with its translated instruction. */
export default function Prompt({ text, textLanguage, instruction }) {
	const { language } = useLocale();
	if (!text) return null;
	return (
		<Stack gap="xs">
			<FittedText role="heading" text={text} language={textLanguage} maxVariant="prompt" />
			{instruction?.[language] && (
				<AppText variant="small" color="secondaryText">
					{instruction[language]}
				</AppText>
			)}
		</Stack>
	);
}
