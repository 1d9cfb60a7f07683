import { ActivityIndicator } from "react-native";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useResource } from "../../hooks/app/useResource";
import { useTheme } from "../../hooks/ui/useTheme";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import StatusView from "../ui/StatusView";

/** Stands between sign-in and Home until a returning learner's progress has reached this phone. */
export default function ProgressLoadingScreen({ onSkip }) {
	const { t, translateError } = useLocale();
	const { colors } = useTheme();
	const { error, reload } = useResource(useAppStore("progress", (state) => state.sync));

	return (
		<Screen footer={<Button variant="link" label={t("sync.skipLoading")} onPress={onSkip} />}>
			{error ? (
				<StatusView
					picture={error.code === "offline" ? "offline" : "error"}
					title={t("sync.loadFailed")}
					message={`${t("sync.loadFailedHint")} ${translateError(error)}`}
				>
					<Button icon="refresh" label={t("common.retry")} onPress={reload} />
				</StatusView>
			) : (
				<StatusView picture="download" title={t("sync.loading")} message={t("sync.loadingHint")}>
					<ActivityIndicator size="large" color={colors.accent} />
				</StatusView>
			)}
		</Screen>
	);
}
