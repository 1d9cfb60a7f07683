import { PICTURES } from "../../constants/pictures";
import { useAccess } from "../../hooks/courses/useAccess";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { TEST_FORMATS } from "../../src/domain/assessments";
import { countDoneLessons, groupCourses } from "../../src/domain/courses";
import LinkCard from "../ui/LinkCard";
import MediaTile from "../ui/MediaTile";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Section from "../ui/Section";
import CourseCard from "./CourseCard";
import LevelTile from "./LevelTile";

export default function CourseSections({ courses, lessonProgress }) {
	const { t, translateField } = useLocale();
	const user = useUser();
	const { tier, isCourseLocked, openCourse, openScreening } = useAccess();
	const { starterCourse, jobCourses, levelCourses, interviewCourse, otherPositionCourses } =
		groupCourses(courses, user);
	// The starter course leads the list until a beginner has finished it.
	const isStarterFirst =
		starterCourse &&
		user.currentLevel === "A1" &&
		countDoneLessons(starterCourse, lessonProgress) < starterCourse.lessons.length;
	const getAccessProps = (course) => ({
		isLocked: isCourseLocked(course),
		onPress: () => openCourse(course),
	});

	function renderCourseCard(course) {
		return (
			<CourseCard
				key={course.id}
				course={course}
				doneCount={countDoneLessons(course, lessonProgress)}
				{...getAccessProps(course)}
			/>
		);
	}

	return (
		<>
			{isStarterFirst && (
				<Section title={t("courses.startHere")}>{renderCourseCard(starterCourse)}</Section>
			)}
			<Section title={t("courses.forYourJob")}>{jobCourses.map(renderCourseCard)}</Section>
			<Section title={t(`courses.general.${user.studyLang}`)}>
				<Row wrap gap="xs">
					{levelCourses.map((course) => (
						<LevelTile key={course.id} course={course} {...getAccessProps(course)} />
					))}
				</Row>
				{starterCourse && !isStarterFirst && renderCourseCard(starterCourse)}
			</Section>
			<Section title={t("courses.getHired")}>
				{interviewCourse && renderCourseCard(interviewCourse)}
				<LinkCard
					leading={<PictureTile source={PICTURES.exam} />}
					title={t("exam.titles.screening")}
					subtitle={t("exam.format", TEST_FORMATS.screening)}
					isLocked={tier === "free"}
					onPress={openScreening}
				/>
			</Section>
			<Section title={t("courses.otherPositions")}>
				{otherPositionCourses.map((course) => (
					<LinkCard
						key={course.id}
						leading={<MediaTile url={course.imageUrl} fallback={PICTURES[course.position]} />}
						title={translateField(course, "title")}
						subtitle={t("common.lessonCount", { count: course.lessons.length })}
						{...getAccessProps(course)}
					/>
				))}
			</Section>
		</>
	);
}
