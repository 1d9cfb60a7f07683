import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useDistinctCourseTitle } from "../../hooks/courses/useDistinctCourseTitle";
import { isCollection } from "../../src/domain/collections";
import ConfirmSheet from "../modals/ConfirmSheet";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

/** What the device holds, with the controls that remove it. The props come from `useDownloads`. */
export default function DownloadList({ downloads, total, removeLessons }) {
	const { t, formatBytes } = useLocale();
	const getCourseTitle = useDistinctCourseTitle();
	const [removal, setRemoval] = useState(null);

	function renderDownload(download) {
		const { course, lessonCount, byteCount } = download;
		const title = course ? getCourseTitle(course) : t("downloads.cardMedia");
		const details = [
			course && t(`languages.${course.studyLang}`),
			course && !isCollection(course) && t("common.lessonCount", { count: lessonCount }),
			formatBytes(byteCount),
		];
		return (
			<ListRow
				key={course?.id ?? "cards"}
				title={title}
				subtitle={details.filter(Boolean).join(" · ")}
			>
				<IconButton
					icon="trash-outline"
					color="secondaryText"
					label={t("downloads.removeCourse", { title })}
					onPress={() => setRemoval(download)}
				/>
			</ListRow>
		);
	}

	return (
		<Section title={t("downloads.onThisPhone")}>
			<ListGroup>
				{downloads.map(renderDownload)}
				{downloads.length === 0 && (
					<ListRow title={t("downloads.emptyTitle")} subtitle={t("downloads.emptyMessage")} />
				)}
			</ListGroup>
			{downloads.length > 0 && (
				<Button
					variant="link"
					label={t("downloads.removeAll", { size: formatBytes(total.byteCount) })}
					onPress={() => setRemoval(total)}
				/>
			)}
			{removal && (
				<ConfirmSheet
					isDestructive
					title={t("downloads.removeTitle", { size: formatBytes(removal.byteCount) })}
					message={t("downloads.removeMessage")}
					confirmLabel={t("downloads.remove")}
					onConfirm={() => removeLessons(removal.lessonIds)}
					onClose={() => setRemoval(null)}
				/>
			)}
		</Section>
	);
}
