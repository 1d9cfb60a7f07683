import { Text } from "react-native";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useTheme } from "../../hooks/ui/useTheme";
import WordFitText from "../ui/WordFitText";

/** The text of `segments`, whose highlighted ones are in the study language. */
export default function HighlightedText({ segments, ...props }) {
	const studyLang = useStudyLang();
	const { colors, text: textStyles } = useTheme();
	const highlightStyle = { color: colors.accent, fontFamily: textStyles.strong.fontFamily };
	return (
		<WordFitText text={segments.map(({ text }) => text).join("")} {...props}>
			{segments.map(({ text, isHighlighted }, index) =>
				isHighlighted ? (
					<Text key={index} accessibilityLanguage={studyLang} style={highlightStyle}>
						{text}
					</Text>
				) : (
					text
				),
			)}
		</WordFitText>
	);
}
