import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { usePublicPage } from "../../hooks/support/usePublicPage";
import { useStyles } from "../../hooks/ui/useTheme";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

const PAGES = ["terms", "privacy", "support"];

/** Links to the server's terms, privacy and support pages. */
export default function PageLinks() {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const openPage = usePublicPage();

	return (
		<Row wrap gap="xs" justify="center">
			{PAGES.map((page) => (
				<Touchable key={page} role="link" onPress={() => openPage(page)} style={styles.link}>
					<AppText variant="caption" color="secondaryText" style={styles.label}>
						{t(`support.pages.${page}`)}
					</AppText>
				</Touchable>
			))}
		</Row>
	);
}

function createStyles({ spacing, touchTarget }) {
	return StyleSheet.create({
		link: { minHeight: touchTarget, justifyContent: "center", paddingHorizontal: spacing.sm },
		label: { textDecorationLine: "underline" },
	});
}
