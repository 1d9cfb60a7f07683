import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useAttempt, useAttemptDetails } from "../../hooks/exam/useAttempt";
import { ignoreAppError } from "../../src/domain/appError";
import { getBankKey } from "../../src/domain/assessments";
import MistakeView from "../exam/MistakeView";
import PassControls from "../exam/PassControls";
import ResultSummary from "../exam/ResultSummary";
import RetryWait from "../exam/RetryWait";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import LoadingScreen from "../ui/LoadingScreen";
import LoadingView from "../ui/LoadingView";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function ExamResultScreen({ route }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { attemptId } = route.params;
	const details = useAttemptDetails(attemptId);
	// The store drops an exam's attempt when another phone starts the next one.
	const attempt = useAttempt(attemptId) ?? details.data;
	const markResultSeen = useAppStore("exams", (state) => state.markResultSeen);

	useEffect(() => {
		markResultSeen(attemptId).catch(ignoreAppError);
	}, [markResultSeen, attemptId]);

	if (!attempt) return <LoadingScreen resource={details} />;

	const footer = attempt.passed ? (
		<PassControls subject={attempt} />
	) : (
		<RetryWait attempt={attempt}>
			<Button
				label={t("common.retry")}
				onPress={() => navigation.popTo("ExamIntro", getBankKey(attempt))}
			/>
		</RetryWait>
	);
	const hasMistakes = attempt.kind === "screening" && !attempt.isVoid && attempt.scorePct < 100;
	return (
		<Screen hasOwnScroll header={<ScreenHeader isClosable />} footer={footer}>
			<CardList
				data={hasMistakes ? details.data?.mistakes : []}
				keyExtractor={(mistake) => String(mistake.questionIndex)}
				renderItem={({ item }) => <MistakeView attempt={details.data} mistake={item} />}
				initialNumToRender={3}
				ListHeaderComponent={<ResultSummary attempt={attempt} hasMistakes={hasMistakes} />}
				ListHeaderComponentStyle={styles.summary}
				ListFooterComponent={
					hasMistakes && !details.data ? <LoadingView resource={details} /> : null
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 } });
