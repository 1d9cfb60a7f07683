import { useState } from "react";
import { useAccess } from "../../hooks/courses/useAccess";
import { useCourseDownload } from "../../hooks/downloads/useCourseDownload";
import { useLocale } from "../../hooks/app/useLocale";
import { countDoneLessons, isLessonDone } from "../../src/domain/courses";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Stack from "../ui/Stack";
import CourseHeader from "./CourseHeader";
import ExamRow from "./ExamRow";
import FinishedLessonSheet from "./FinishedLessonSheet";
import LessonRow from "./LessonRow";

export default function CourseDetail({ course, lessonProgress }) {
	const { t } = useLocale();
	const { canPlay, openLesson } = useAccess();
	const download = useCourseDownload(course);
	const doneCount = countDoneLessons(course, lessonProgress);
	const nextLesson = course.lessons.find(({ id }) => !isLessonDone(lessonProgress, id));
	const [finishedLesson, setFinishedLesson] = useState(null);

	function selectLesson(lesson) {
		if (isLessonDone(lessonProgress, lesson.id) && canPlay(lesson, course))
			setFinishedLesson(lesson);
		else openLesson(lesson, course);
	}

	function renderLesson({ item: lesson }) {
		return (
			<LessonRow
				lesson={lesson}
				progress={lessonProgress.get(lesson.id)}
				isNext={lesson === nextLesson}
				isLocked={!canPlay(lesson, course)}
				hasDownloadMark={!download.isComplete && download.isInstalled(lesson)}
				onPress={() => selectLesson(lesson)}
			/>
		);
	}

	// The exam stands above the 40 lessons, where the learner sees the goal without scrolling.
	const header = (
		<Stack gap="sm">
			<CourseHeader course={course} doneCount={doneCount} download={download} />
			{course.examBankId && (
				<ExamRow course={course} remainingCount={course.lessons.length - doneCount} />
			)}
			{course.level && !course.examBankId && <Notice message={t("course.inPreparation")} />}
		</Stack>
	);
	const isNextLocked = nextLesson && !canPlay(nextLesson, course);
	const footer = nextLesson && (
		<Button
			icon={isNextLocked ? "lock-closed" : "play"}
			label={t(isNextLocked ? "course.unlockNext" : "course.openNext", nextLesson)}
			onPress={() => openLesson(nextLesson, course)}
		/>
	);
	return (
		<Screen hasOwnScroll header={<ScreenHeader />} footer={footer}>
			<CardList data={course.lessons} renderItem={renderLesson} ListHeaderComponent={header} />
			{finishedLesson && (
				<FinishedLessonSheet lesson={finishedLesson} onClose={() => setFinishedLesson(null)} />
			)}
		</Screen>
	);
}
