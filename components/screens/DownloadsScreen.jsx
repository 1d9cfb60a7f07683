import { useState } from "react";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useLocale } from "../../hooks/app/useLocale";
import BrowseCoursesButton from "../courses/BrowseCoursesButton";
import DownloadProgress from "../downloads/DownloadProgress";
import ConfirmSheet from "../modals/ConfirmSheet";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

export default function DownloadsScreen() {
	const { t, formatBytes, translateField } = useLocale();
	const {
		downloads,
		total,
		queuedBytes,
		outdatedCount,
		outdatedBytes,
		updateLessons,
		cancelQueue,
		removeLessons,
	} = useDownloads();
	const [removal, setRemoval] = useState(null);
	const hasDownloads = downloads.length > 0;

	function renderDownload(download) {
		const { course, lessonIds, packBytes } = download;
		const title = translateField(course, "title");
		const details = [
			t(`languages.${course.studyLang}`),
			t("common.lessonCount", { count: lessonIds.length }),
			formatBytes(packBytes),
		];
		return (
			<ListRow key={course.id} title={title} subtitle={details.join(" · ")}>
				<IconButton
					icon="trash-outline"
					color="wrong"
					label={t("downloads.removeCourse", { title })}
					onPress={() => setRemoval(download)}
				/>
			</ListRow>
		);
	}

	return (
		<Screen
			header={<ScreenHeader title={t("downloads.title")} />}
			footer={
				hasDownloads && (
					<Button
						variant="secondary"
						label={t("downloads.removeAll")}
						onPress={() => setRemoval(total)}
					/>
				)
			}
		>
			{queuedBytes > 0 && (
				<DownloadProgress
					installedBytes={total.packBytes}
					queuedBytes={queuedBytes}
					onCancel={cancelQueue}
				/>
			)}
			{outdatedCount > 0 && (
				<Notice message={t("downloads.outdated", { count: outdatedCount })}>
					<Button
						variant="link"
						label={t("downloads.update", { size: formatBytes(outdatedBytes) })}
						onPress={updateLessons}
					/>
				</Notice>
			)}
			{hasDownloads ? (
				<>
					<PageTitle title={formatBytes(total.packBytes)} subtitle={t("downloads.onThisPhone")} />
					<ListGroup>{downloads.map(renderDownload)}</ListGroup>
				</>
			) : (
				<StatusView
					picture="download"
					title={t("downloads.emptyTitle")}
					message={t("downloads.emptyMessage")}
				>
					<BrowseCoursesButton />
				</StatusView>
			)}
			{removal && (
				<ConfirmSheet
					isDestructive
					title={t("downloads.removeTitle", { size: formatBytes(removal.packBytes) })}
					message={t("downloads.removeMessage")}
					confirmLabel={t("downloads.remove")}
					onConfirm={() => removeLessons(removal.lessonIds)}
					onClose={() => setRemoval(null)}
				/>
			)}
		</Screen>
	);
}
