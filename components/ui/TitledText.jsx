import AppText from "./AppText";
import Stack from "./Stack";
import WordFitText from "./WordFitText";

/** The text block of a row: a title over an optional subtitle. `language` is the title's. */
export default function TitledText({ title, subtitle, language, children }) {
	return (
		<Stack fill gap="xs">
			<WordFitText variant="strong" language={language} text={title} />
			{Boolean(subtitle) && (
				<AppText variant="small" color="secondaryText">
					{subtitle}
				</AppText>
			)}
			{children}
		</Stack>
	);
}
