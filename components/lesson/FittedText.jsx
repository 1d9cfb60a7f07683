import { useWindowDimensions } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import StudyText from "../ui/StudyText";

const VARIANTS = ["display", "prompt", "heading", "strong"];
const AVERAGE_GLYPH_WIDTH = 0.58;
const HORIZONTAL_MARGINS = 72;
const MAX_LINE_COUNT = 3;

/** Study text in the largest variant, from `maxVariant` down, that splits no word and needs few lines. */
export default function FittedText({ text, maxVariant = "display", ...props }) {
	const { width, fontScale } = useWindowDimensions();
	const theme = useTheme();
	const longestWordLength = Math.max(...text.split(" ").map((word) => word.length));
	const lineLength = Math.max(longestWordLength, text.length / MAX_LINE_COUNT);
	const maxFontSize = (width - HORIZONTAL_MARGINS) / (lineLength * AVERAGE_GLYPH_WIDTH * fontScale);
	const variant = VARIANTS.slice(VARIANTS.indexOf(maxVariant)).find(
		(name) => theme.text[name].fontSize <= maxFontSize,
	);

	return (
		<StudyText variant={variant ?? VARIANTS.at(-1)} {...props}>
			{text}
		</StudyText>
	);
}
