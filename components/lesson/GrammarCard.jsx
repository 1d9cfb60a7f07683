import { useLocale } from "../../hooks/app/useLocale";
import { getStudyLang } from "../../src/domain/contentIds";
import { formatGrammarText } from "../../src/domain/grammarText";
import AppText from "../ui/AppText";
import Section from "../ui/Section";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";
import ExampleCard from "./ExampleCard";
import HighlightedText from "./HighlightedText";

/** The grammar card `item`. With `lessonItems`, more of its forms are recognised and highlighted. */
export default function GrammarCard({ item, lessonItems = [item] }) {
	const { t, language } = useLocale();
	const { title, examples } = item.grammar;

	return (
		<>
			<Stack gap="xs">
				<WordFitText
					role="heading"
					variant="cardTitle"
					text={title.text}
					language={getStudyLang(item.id)}
				/>
				{title[language] && (
					<AppText variant="small" color="secondaryText">
						{title[language]}
					</AppText>
				)}
			</Stack>
			<Stack>
				{formatGrammarText(item, lessonItems, language).map((segments, index) => (
					<HighlightedText key={index} segments={segments} />
				))}
			</Stack>
			<Section title={t("lesson.examples")}>
				{examples.map(({ text, tr, en }) => (
					<ExampleCard
						key={text}
						sentence={{ textTarget: text, explanationTr: tr, explanationEn: en }}
					/>
				))}
			</Section>
		</>
	);
}
