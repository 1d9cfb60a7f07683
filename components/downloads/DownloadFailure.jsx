import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** A full disk or the lessons that failed, if any, for a `queueStatus` from `useQueueStatus`. */
export default function DownloadFailure({ queueStatus }) {
	const { t, translateError } = useLocale();
	const { failedIds, errorCode, storageError, dismissFailed, retryDownloads } = queueStatus;
	const retryButton = <Button variant="link" label={t("common.retry")} onPress={retryDownloads} />;
	if (storageError)
		return (
			<Notice tone="wrong" message={translateError(storageError)}>
				{retryButton}
			</Notice>
		);
	if (failedIds.length === 0) return null;

	const reason = t([`downloads.reasons.${errorCode}`, "downloads.reasons.unknown"]);
	return (
		<Notice tone="wrong" message={t("downloads.failed", { count: failedIds.length, reason })}>
			<Row wrap justify="center">
				{retryButton}
				<Button variant="link" label={t("common.dismiss")} onPress={dismissFailed} />
			</Row>
		</Notice>
	);
}
