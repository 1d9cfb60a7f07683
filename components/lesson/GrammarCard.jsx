import { useLocale } from "../../hooks/app/useLocale";
import { getStudyLang } from "../../src/domain/contentIds";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";
import TitledText from "../ui/TitledText";

export default function GrammarCard({ item }) {
	const { t, language, translateField } = useLocale();
	const { title, examples } = item.grammar;

	return (
		<>
			<Label>{t("skills.grammar")}</Label>
			<Stack gap="xs">
				<StudyText role="heading" variant="cardTitle">
					{title.text}
				</StudyText>
				{title[language] && (
					<AppText variant="smallStrong" color="accent">
						{title[language]}
					</AppText>
				)}
			</Stack>
			<Card>
				<AppText>{translateField(item, "explanation")}</AppText>
			</Card>
			<Section title={t("lesson.examples")}>
				{examples.map((example) => (
					<Card key={example.text} tone="information">
						<Row>
							<TitledText
								title={example.text}
								subtitle={example[language]}
								language={getStudyLang(item.id)}
							/>
						</Row>
					</Card>
				))}
			</Section>
		</>
	);
}
