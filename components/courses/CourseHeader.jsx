import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import CourseDownload from "../downloads/CourseDownload";
import CountBar from "../ui/CountBar";
import MediaTile from "../ui/MediaTile";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

export default function CourseHeader({ course, doneCount, download }) {
	const { translateField } = useLocale();
	const isCompact = useIsCompact();

	return (
		<Stack gap="lg" style={styles.header}>
			<Row>
				{!isCompact && <MediaTile url={course.imageUrl} fallback={PICTURES.logo} size={68} />}
				<Stack fill gap="xs">
					<PageTitle title={translateField(course, "title")} />
					<CountBar value={doneCount} max={course.lessons.length} />
				</Stack>
			</Row>
			<CourseDownload download={download} />
		</Stack>
	);
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });
