import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { findWordExample } from "../../src/domain/wordExamples";
import SoundControls from "../audio/SoundControls";
import SpeakButton from "../audio/SpeakButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import Section from "../ui/Section";
import Stack from "../ui/Stack";
import ExampleCard from "./ExampleCard";
import FittedText from "./FittedText";
import WordForms from "./WordForms";
import WordPicture from "./WordPicture";

/** A new word with its picture, or else with its sentence from the lesson. */
export default function WordStep({ lesson, word, onContinue }) {
	const { t, language, translateField } = useLocale();
	const isCompact = useIsCompact();
	const sound = useSound(word, { autoPlay: true });
	const example = useMemo(() => !word.imageUrl && findWordExample(lesson, word), [lesson, word]);

	const footer = (
		<Row gap="sm">
			<SpeakButton item={word} />
			<Button fill label={t("common.continue")} onPress={onContinue} />
		</Row>
	);
	return (
		<ScreenBody showsOverflow footer={footer}>
			<Label>{t("lesson.newWord")}</Label>
			<WordPicture url={word.imageUrl} heightShare={0.3} />
			<Stack gap={isCompact ? "lg" : "xxxl"} style={styles.word}>
				<Stack gap="lg">
					<Stack gap="xs">
						<FittedText text={word.textTarget} align="center" />
						<AppText variant={isCompact ? "small" : "lead"} color="secondaryText" align="center">
							{translateField(word, "explanation")}
						</AppText>
						{word.plural && <WordForms text={word.plural} label={t("lesson.plural", word)} />}
						{word.forms && <WordForms text={word.forms} />}
					</Stack>
					<SoundControls sound={sound} />
				</Stack>
				{example && (
					<Section title={t("lesson.inSentence")}>
						<ExampleCard {...example} />
					</Section>
				)}
			</Stack>
			{word.note && <Notice tone="accent" message={word.note[language]} />}
		</ScreenBody>
	);
}

const styles = StyleSheet.create({ word: { flexGrow: 1, justifyContent: "center" } });
