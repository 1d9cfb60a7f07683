import AppText from "./AppText";
import Stack from "./Stack";

/** The text block of a row: a title over an optional subtitle. `language` is the title's. */
export default function TitledText({ title, subtitle, language, children }) {
	return (
		<Stack fill gap="xs">
			<AppText variant="strong" language={language}>
				{title}
			</AppText>
			{Boolean(subtitle) && (
				<AppText variant="small" color="secondaryText">
					{subtitle}
				</AppText>
			)}
			{children}
		</Stack>
	);
}
