import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import DownloadFailure from "./DownloadFailure";
import DownloadProgress from "./DownloadProgress";

/** The download state of a course, for a `download` from `useCourseDownload`. */
export default function CourseDownload({ download }) {
	const { t, formatBytes } = useLocale();
	const { queueStatus, unrequestedBytes, isWholeCourse } = download;
	const size = formatBytes(unrequestedBytes);

	return (
		<>
			<DownloadProgress queueStatus={queueStatus} />
			<DownloadFailure queueStatus={queueStatus} />
			{download.isAwaitingEntitlement && <Notice message={t("downloads.awaitingEntitlement")} />}
			{unrequestedBytes > 0 && (
				<Button
					variant="secondary"
					icon="cloud-download-outline"
					label={t(isWholeCourse ? "downloads.downloadCourse" : "downloads.downloadFree", { size })}
					onPress={download.downloadCourse}
				/>
			)}
			{download.isComplete && (
				<Notice
					tone="correct"
					icon="cloud-done"
					message={t(isWholeCourse ? "downloads.courseReady" : "downloads.freeReady")}
				/>
			)}
		</>
	);
}
