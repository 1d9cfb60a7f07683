import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import StudyText from "../ui/StudyText";

const VARIANTS = ["display", "prompt", "heading", "strong"];

/** Study text in the largest variant that fits, from `maxVariant` down. */
export default function FittedText({ text, maxVariant = "display", ...props }) {
	const variants = VARIANTS.slice(VARIANTS.indexOf(maxVariant));
	const variant = useFittedVariant(text, { variants, reservedWidth: 72 });
	return (
		<StudyText variant={variant} {...props}>
			{text}
		</StudyText>
	);
}
