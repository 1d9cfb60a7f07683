import { useLocale } from "../../hooks/app/useLocale";
import DownloadFailure from "./DownloadFailure";
import DownloadProgress from "./DownloadProgress";
import Button from "../ui/Button";

/** Offers the clips of a collection, for a `download` from `useCollectionDownload`. */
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
