import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import WordFitText from "../ui/WordFitText";

const VARIANTS = ["display", "prompt", "heading", "strong"];

/** Text in the largest variant that fits, from `maxVariant` down. `language` defaults to the study language. */
export default function FittedText({ text, maxVariant = "display", language, ...props }) {
	const studyLang = useStudyLang();
	const variants = VARIANTS.slice(VARIANTS.indexOf(maxVariant));
	const variant = useFittedVariant(text, { variants, reservedWidth: 72 });
	return <WordFitText text={text} variant={variant} language={language ?? studyLang} {...props} />;
}
