import { useLocale } from "../../hooks/app/useLocale";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useOfflineReadiness } from "../../hooks/downloads/useOfflineReadiness";
import { useQueueStatus } from "../../hooks/downloads/useQueueStatus";
import DownloadFailure from "../downloads/DownloadFailure";
import DownloadList from "../downloads/DownloadList";
import DownloadProgress from "../downloads/DownloadProgress";
import OfflineReadiness from "../downloads/OfflineReadiness";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function DownloadsScreen() {
	const { t, formatBytes } = useLocale();
	const queueStatus = useQueueStatus();
	const readiness = useOfflineReadiness();
	const { outdatedCount, outdatedBytes, updateLessons, ...list } = useDownloads(
		readiness.cardMedia,
	);

	const footer = readiness.status === "missing" && (
		<Button
			icon="cloud-download-outline"
			label={t("readiness.downloadAll", { size: formatBytes(readiness.unrequestedBytes) })}
			onPress={readiness.downloadAll}
		/>
	);
	return (
		<Screen header={<ScreenHeader title={t("downloads.title")} />} footer={footer}>
			<DownloadProgress queueStatus={queueStatus} />
			<DownloadFailure queueStatus={queueStatus} />
			<OfflineReadiness readiness={readiness} />
			{outdatedCount > 0 && (
				<Notice message={t("downloads.outdated", { count: outdatedCount })}>
					<Button
						variant="link"
						label={t("downloads.update", { size: formatBytes(outdatedBytes) })}
						onPress={updateLessons}
					/>
				</Notice>
			)}
			<DownloadList {...list} />
		</Screen>
	);
}
