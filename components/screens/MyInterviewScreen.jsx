import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useCollectionDownload } from "../../hooks/downloads/useCollectionDownload";
import { useCourses } from "../../hooks/courses/useCourses";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import { useInterviewQuestions } from "../../hooks/interview/useInterviewQuestions";
import { MOCK_QUESTION_COUNT } from "../../src/domain/interview/mockInterview";
import ClipDownload from "../downloads/ClipDownload";
import QuestionRow from "../interview/QuestionRow";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import EndScreen from "../ui/EndScreen";
import LinkCard from "../ui/LinkCard";
import LoadingScreen from "../ui/LoadingScreen";
import PictureTile from "../ui/PictureTile";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Section from "../ui/Section";
import StatTiles from "../ui/StatTiles";

export default function MyInterviewScreen() {
	const { t } = useLocale();
	const catalog = useCourses();
	const { questions, isMockLocked, openTask } = useInterviewQuestions();
	const { questionCount, preparedCount, rehearsedCount, nextTask } = useInterviewProgress();
	const openLessons = questions.filter(({ isLocked }) => !isLocked).map(({ lesson }) => lesson);
	const download = useCollectionDownload(openLessons);

	if (!catalog.courses) return <LoadingScreen resource={catalog} />;
	if (questionCount === 0) {
		return (
			<EndScreen picture="dialogue" title={t("interview.title")} message={t("interview.empty")} />
		);
	}

	const stats = [
		{
			icon: "document-text",
			color: "accent",
			value: `${preparedCount}/${questionCount}`,
			label: t("interview.stats.prepared"),
		},
		{
			icon: "mic",
			color: "correct",
			value: `${rehearsedCount}/${questionCount}`,
			label: t("interview.stats.rehearsed"),
		},
	];
	return (
		<Screen
			header={<ScreenHeader title={t("interview.title")} />}
			footer={
				nextTask && <Button label={t(`interview.tasks.${nextTask.kind}`)} onPress={nextTask.open} />
			}
		>
			{preparedCount > 0 ? (
				<StatTiles stats={stats} />
			) : (
				<AppText variant="small" color="secondaryText">
					{t("interview.intro")}
				</AppText>
			)}
			<LinkCard
				leading={<PictureTile source={PICTURES.dialogue} size={44} />}
				title={t("interview.mock.title")}
				subtitle={t("interview.mock.subtitle", { questionCount: MOCK_QUESTION_COUNT })}
				isLocked={isMockLocked}
				onPress={() => openTask({ kind: "mock" })}
			/>
			<Section title={t("interview.questions")}>
				{questions.map((question, index) => (
					<QuestionRow
						key={question.lesson.id}
						question={question}
						number={index + 1}
						onPress={() => openTask({ kind: "prepare", question })}
					/>
				))}
			</Section>
			<ClipDownload download={download} />
		</Screen>
	);
}
