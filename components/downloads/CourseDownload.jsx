import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import DownloadProgress from "./DownloadProgress";

export default function CourseDownload({ download }) {
	const { t, formatBytes } = useLocale();
	const { installedBytes, queuedBytes, missingBytes, isWholeCourse } = download;

	if (queuedBytes > 0)
		return (
			<DownloadProgress
				installedBytes={installedBytes}
				queuedBytes={queuedBytes}
				onCancel={download.cancelDownload}
			/>
		);
	if (missingBytes > 0) {
		const label = t(isWholeCourse ? "downloads.downloadCourse" : "downloads.downloadFree", {
			size: formatBytes(missingBytes),
		});
		return (
			<Button
				variant="secondary"
				icon="cloud-download-outline"
				label={label}
				onPress={download.downloadCourse}
			/>
		);
	}
	if (installedBytes === 0) return null;
	return (
		<Notice
			tone="correct"
			icon="cloud-done"
			message={t(isWholeCourse ? "downloads.courseReady" : "downloads.freeReady")}
		/>
	);
}
