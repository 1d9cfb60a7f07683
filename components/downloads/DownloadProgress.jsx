import { useLocale } from "../../hooks/app/useLocale";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import TitledText from "../ui/TitledText";

/** The running download, if any, for a `queueStatus` from `useQueueStatus`. */
export default function DownloadProgress({ queueStatus }) {
	const { t, formatBytes } = useLocale();
	const { pendingBytes, completedBytes, isWaiting, storageError } = queueStatus;
	if (pendingBytes === 0) return null;

	const titleKey = isWaiting ? "downloads.waiting" : "downloads.inProgress";
	return (
		<Card>
			<Row>
				<TitledText
					title={t(storageError ? "downloads.paused" : titleKey)}
					subtitle={t("downloads.remaining", { size: formatBytes(pendingBytes) })}
				/>
				<IconButton
					icon="close-circle"
					color="secondaryText"
					label={t("downloads.cancel")}
					onPress={queueStatus.cancelPending}
				/>
			</Row>
			<Row>
				<ProgressBar value={completedBytes} max={completedBytes + pendingBytes} />
			</Row>
		</Card>
	);
}
