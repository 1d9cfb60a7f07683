import { useLocale } from "../../hooks/app/useLocale";
import Badge from "../ui/Badge";
import ChoiceCard from "../ui/ChoiceCard";
import Stack from "../ui/Stack";

/** The options of `studyLang` or `explainLang`, whichever `field` names. */
export default function LanguageChoices({ field, languages, selectedLanguage, onChange }) {
	const { t } = useLocale();
	return (
		<Stack role="radiogroup">
			{languages.map((language) => (
				<ChoiceCard
					key={language}
					leading={
						<Badge text={language.toUpperCase()} size={52} surface="paper" color="paperAccent" />
					}
					title={t(`languages.${language}`)}
					subtitle={t(`onboarding.${field}.${language}`)}
					isSelected={language === selectedLanguage}
					onPress={() => onChange(language)}
				/>
			))}
		</Stack>
	);
}
