import { useLocale } from "../../hooks/app/useLocale";
import DownloadFailure from "../downloads/DownloadFailure";
import DownloadProgress from "../downloads/DownloadProgress";
import Button from "../ui/Button";

/** Offers the clips of the shift phrases, for a `download` from `usePhrasebookDownload`. */
export default function ClipDownload({ download }) {
	const { t, formatBytes } = useLocale();
	const { queueStatus, missingClipBytes, downloadClips } = download;
	const isRequested = queueStatus.pendingIds.length + queueStatus.failedIds.length > 0;

	return (
		<>
			<DownloadProgress queueStatus={queueStatus} />
			<DownloadFailure queueStatus={queueStatus} />
			{missingClipBytes > 0 && !isRequested && (
				<Button
					variant="link"
					icon="cloud-download-outline"
					label={t("phrases.downloadClips", { size: formatBytes(missingClipBytes) })}
					onPress={downloadClips}
				/>
			)}
		</>
	);
}
