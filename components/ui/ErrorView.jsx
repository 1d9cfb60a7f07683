import { useLocale } from "../../hooks/app/useLocale";
import Button from "./Button";
import StatusView from "./StatusView";

/** Explains `error`. The next step is a retry, unless `children` gives a better one. */
export default function ErrorView({ error, onRetry, children }) {
	const { t, translateError } = useLocale();
	const status =
		error.code === "offline"
			? { picture: "offline", title: t("errors.offline"), message: t("common.offlineHint") }
			: { picture: "error", title: t("common.errorTitle"), message: translateError(error) };

	return (
		<StatusView {...status}>
			{children || (
				<Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={onRetry} />
			)}
		</StatusView>
	);
}
