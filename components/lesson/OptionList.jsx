import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";
import { GRADE_ICONS } from "./gradeTone";

const TONE_ICONS = { ...GRADE_ICONS, accent: "radio-button-on" };

/** The options of a question. Once `correctIndex` is given, they show the result and take no input. */
export default function OptionList({ options, language, selectedIndex, correctIndex, onSelect }) {
	const studyLang = useStudyLang();
	const isCompact = useIsCompact();
	const isGraded = correctIndex !== undefined;

	function getTone(index) {
		if (index === correctIndex) return "correct";
		if (index !== selectedIndex) return undefined;
		return isGraded ? "wrong" : "accent";
	}

	return (
		<Stack gap="sm" role="radiogroup">
			{options.map((option, index) => {
				const tone = getTone(index);
				return (
					<Card
						key={option}
						role="radio"
						aria-checked={index === selectedIndex}
						disabled={isGraded}
						tone={tone}
						onPress={() => onSelect(index)}
						style={isCompact && styles.compactOption}
					>
						<Row justify="space-between">
							<WordFitText
								text={option}
								variant={isCompact ? "smallStrong" : "strong"}
								language={language ?? studyLang}
							/>
							<Icon name={TONE_ICONS[tone] ?? "radio-button-off"} color={tone ?? "secondaryText"} />
						</Row>
					</Card>
				);
			})}
		</Stack>
	);
}

const styles = StyleSheet.create({ compactOption: { minHeight: 48, padding: SPACING.md } });
