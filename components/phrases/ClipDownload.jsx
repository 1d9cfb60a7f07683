import { useLocale } from "../../hooks/app/useLocale";
import DownloadFailure from "../downloads/DownloadFailure";
import DownloadProgress from "../downloads/DownloadProgress";
import Button from "../ui/Button";

/** Offers the clips of the shift phrases, for a `download` from `usePhrasebookDownload`. */
export default function ClipDownload({
	download: { queueStatus, missingClipBytes, downloadClips },
}) {
	const { t, formatBytes } = useLocale();
	if (queueStatus.pendingIds.length > 0) return <DownloadProgress queueStatus={queueStatus} />;
	if (queueStatus.failedIds.length > 0) return <DownloadFailure queueStatus={queueStatus} />;
	if (missingClipBytes === 0) return null;
	return (
		<Button
			variant="link"
			icon="cloud-download-outline"
			label={t("phrases.downloadClips", { size: formatBytes(missingClipBytes) })}
			onPress={downloadClips}
		/>
	);
}
