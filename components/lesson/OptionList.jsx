import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import FittedText from "./FittedText";
import { GRADE_ICONS } from "./gradeTone";

const TONE_ICONS = { ...GRADE_ICONS, accent: "radio-button-on" };

/** The options of a question. Once `correctIndex` is given, they show the result and take no input. */
export default function OptionList({ options, language, selectedIndex, correctIndex, onSelect }) {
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
					>
						<Row justify="space-between">
							<FittedText text={option} maxVariant="strong" language={language} />
							<Icon name={TONE_ICONS[tone] ?? "radio-button-off"} color={tone ?? "secondaryText"} />
						</Row>
					</Card>
				);
			})}
		</Stack>
	);
}
