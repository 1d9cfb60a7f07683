import { Modal, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { useStore } from "zustand";
import { useAppContext } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useStyles } from "../../hooks/ui/useTheme";
import { useToast } from "../../hooks/ui/useToast";
import Button from "../ui/Button";
import ErrorView from "../ui/ErrorView";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import TitledText from "../ui/TitledText";
import Toast from "../ui/Toast";

// The default list drops app URLs silently, so `shouldLoadUrl` decides on every URL.
const ALL_ORIGINS = ["*"];
const PAGE_URL = /^(https?|about|blob|data):/;

/** Shows the page that `services.webSheet.open` was given. */
export default function WebSheet() {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const { showError } = useToast();
	const { webSheet } = useAppContext().services;
	const page = useStore(webSheet.store, (state) => state.page);
	if (!page) return null;

	function shouldLoadUrl({ url }) {
		if (page.interceptReturnUrl(url)) return false;
		if (PAGE_URL.test(url)) return true;
		// Any other URL belongs to an app, such as a bank's.
		webSheet.openApp(url).catch(showError);
		return false;
	}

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
					originWhitelist={ALL_ORIGINS}
					onShouldStartLoadWithRequest={shouldLoadUrl}
					// Android would open a bank's pop-up in a hidden view.
					setSupportMultipleWindows={false}
					javaScriptCanOpenWindowsAutomatically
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
			<Toast />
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
