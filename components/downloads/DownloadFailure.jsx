import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** The lessons that could not be completed, if any, for a `queueStatus` from `useQueueStatus`. */
export default function DownloadFailure({ queueStatus }) {
	const { t } = useLocale();
	const { failedIds, errorCode, dismissFailed, retryDownloads } = queueStatus;
	if (failedIds.length === 0) return null;

	const reason = t([`downloads.reasons.${errorCode}`, "downloads.reasons.unknown"]);
	return (
		<Notice tone="wrong" message={t("downloads.failed", { count: failedIds.length, reason })}>
			<Row wrap justify="center">
				<Button variant="link" label={t("common.retry")} onPress={retryDownloads} />
				<Button variant="link" label={t("common.dismiss")} onPress={dismissFailed} />
			</Row>
		</Notice>
	);
}
