import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useSettings } from "../../hooks/settings/useSettings";
import { useStyles } from "../../hooks/ui/useTheme";
import { EXPLAIN_LANGS } from "../../src/domain/options";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

export default function LanguageSwitch() {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const { language: selectedLanguage, updateSettings } = useSettings();

	return (
		<Row justify="flex-end" gap="xs" role="radiogroup" style={styles.options}>
			{EXPLAIN_LANGS.map((language) => (
				<Touchable
					key={language}
					role="radio"
					aria-checked={language === selectedLanguage}
					onPress={() => updateSettings({ language })}
					style={styles.option}
				>
					<AppText
						variant="smallStrong"
						color={language === selectedLanguage ? "accent" : "secondaryText"}
						language={language}
					>
						{t(`endonyms.${language}`)}
					</AppText>
				</Touchable>
			))}
		</Row>
	);
}

function createStyles({ spacing, touchTarget }) {
	return StyleSheet.create({
		options: { paddingHorizontal: spacing.md },
		option: { minHeight: touchTarget, justifyContent: "center", paddingHorizontal: spacing.sm },
	});
}
