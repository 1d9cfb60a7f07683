import { useAttempt } from "../../hooks/exam/useAttempt";
import { useLocale } from "../../hooks/app/useLocale";
import { isPassedLevelExam } from "../../src/domain/assessments";
import MistakeView from "../exam/MistakeView";
import PassControls from "../exam/PassControls";
import ResultSummary from "../exam/ResultSummary";
import StartControls from "../exam/StartControls";
import CardList from "../ui/CardList";
import LoadingScreen from "../ui/LoadingScreen";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function ExamResultScreen({ route }) {
	const { t } = useLocale();
	const result = useAttempt(route.params);
	if (!result.data) return <LoadingScreen resource={result} />;

	const { attempt, retryAnchor } = result.data;
	const footer = isPassedLevelExam(attempt) ? (
		<PassControls attempt={attempt} />
	) : (
		<StartControls test={attempt} label={t("common.retry")} retryAnchor={retryAnchor} />
	);
	return (
		<Screen hasOwnScroll header={<ScreenHeader isClosable />} footer={footer}>
			<CardList
				data={attempt.mistakes}
				keyExtractor={(mistake) => String(mistake.questionIndex)}
				renderItem={({ item }) => <MistakeView attempt={attempt} mistake={item} />}
				initialNumToRender={3}
				ListHeaderComponent={<ResultSummary attempt={attempt} />}
			/>
		</Screen>
	);
}
