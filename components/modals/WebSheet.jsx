import { Modal, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { useStore } from "zustand";
import { useAppContext } from "../../hooks/useAppContext";
import { useLocale } from "../../hooks/useLocale";
import { useStyles } from "../../hooks/useTheme";
import Button from "../ui/Button";
import ErrorView from "../ui/ErrorView";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import TitledText from "../ui/TitledText";

// Other schemes, such as a bank app's, are handed to the system.
const HANDLED_ORIGINS = ["https://*", "http://*", "gangway://*"];

/** Shows the page that `services.webSheet.open` was given. */
export default function WebSheet() {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const page = useStore(useAppContext().services.webSheet.store, (state) => state.page);
	if (!page) return null;

	const header = (
		<Row style={styles.header}>
			<IconButton icon="close" label={t("paywall.cancelCheckout")} onPress={page.cancel} />
			<TitledText title={t("paywall.checkoutTitle")} subtitle={new URL(page.url).host} />
		</Row>
	);
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			animationType="slide"
			onRequestClose={page.cancel}
		>
			<Screen hasOwnScroll header={header}>
				<WebView
					source={{ uri: page.url }}
					originWhitelist={HANDLED_ORIGINS}
					onShouldStartLoadWithRequest={({ url }) => !page.interceptReturnLink(url)}
					startInLoadingState
					renderLoading={() => (
						<View style={styles.overlay}>
							<Skeleton />
						</View>
					)}
					renderError={() => (
						<View style={styles.overlay}>
							<ErrorView error={{ code: "offline" }}>
								<Button variant="secondary" label={t("common.back")} onPress={page.cancel} />
							</ErrorView>
						</View>
					)}
				/>
			</Screen>
		</Modal>
	);
}

function createStyles({ colors, spacing }) {
	return StyleSheet.create({
		header: { padding: spacing.sm },
		overlay: {
			position: "absolute",
			inset: 0,
			padding: spacing.xl,
			backgroundColor: colors.background,
		},
	});
}
