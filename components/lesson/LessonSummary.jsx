import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useNextLesson } from "../../hooks/courses/useNextLesson";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { findVoiceSample } from "../../src/domain/lessonItems";
import { listMissedExercises, rateRun } from "../../src/domain/lessonRun";
import { computeLessonPoints } from "../../src/domain/points";
import VoiceInstallLink from "../audio/VoiceInstallLink";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import StatusView from "../ui/StatusView";
import MistakeList from "./MistakeList";
import SessionStats from "./SessionStats";

const PICTURES_BY_RATING = {
	perfect: "success",
	good: "applause",
	fair: "mistakes",
	weak: "strengthen",
};

/** The result of a complete `run`. It leads to the mistakes first, and else to the next lesson. */
export default function LessonSummary({ lesson, run }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const next = useNextLesson(lesson.courseId);
	const mistakes = listMissedExercises(lesson, run);
	const hasMistakes = mistakes.length > 0;
	const correctCount = run.correctItemIds.length;
	const rating = rateRun(lesson, run);
	const voiceSample = findVoiceSample(lesson);

	function openNextLesson() {
		if (next.isLocked) navigation.navigate("Paywall", { courseId: next.lesson.courseId });
		else navigation.replace("Lesson", { lessonId: next.lesson.id });
	}

	const footer = (
		<>
			{hasMistakes && (
				<Button
					label={t("summary.practiseMistakes")}
					onPress={() =>
						navigation.replace("PracticeRound", { kind: "mistakes", lessonId: lesson.id })
					}
				/>
			)}
			<Row gap="sm" align="stretch">
				{isCompact && next ? (
					<IconButton isFilled icon="close" label={t("common.done")} onPress={navigation.goBack} />
				) : (
					<Button
						fill
						variant={hasMistakes || next ? "secondary" : "primary"}
						label={t("common.done")}
						onPress={navigation.goBack}
					/>
				)}
				{next && (
					<Button
						fill
						variant={hasMistakes ? "secondary" : "primary"}
						icon={next.isLocked ? "lock-closed" : undefined}
						label={t(next.isLocked ? "summary.unlockNext" : "summary.nextLesson")}
						onPress={openNextLesson}
					/>
				)}
			</Row>
		</>
	);
	return (
		<Screen showsOverflow footer={footer}>
			<StatusView
				picture={PICTURES_BY_RATING[rating]}
				title={t(`summary.titles.${rating}`)}
				message={t(`summary.messages.${rating}`)}
			>
				<SessionStats
					points={computeLessonPoints(correctCount)}
					correctCount={correctCount}
					totalCount={correctCount + mistakes.length}
				/>
				{hasMistakes && <MistakeList items={mistakes} />}
				<Notice icon="albums" message={t("summary.reviewHint")} />
				{lesson.order === 1 && voiceSample && <VoiceInstallLink sample={voiceSample} />}
			</StatusView>
		</Screen>
	);
}
