import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { computeLessonPoints } from "../../src/domain/points";
import Button from "../ui/Button";
import EndScreen from "../ui/EndScreen";
import Notice from "../ui/Notice";
import SessionStats from "./SessionStats";

export default function LessonSummary({ lesson, correctCount }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const rolePlayButton = (
		<Button
			variant="secondary"
			icon="mic"
			label={t("rolePlay.start")}
			onPress={() => navigation.replace("RolePlay", { lessonId: lesson.id })}
		/>
	);

	return (
		<EndScreen
			picture="success"
			title={t("lesson.complete")}
			message={lesson.title}
			secondaryAction={rolePlayButton}
		>
			<SessionStats
				points={computeLessonPoints(correctCount)}
				correctCount={correctCount}
				totalCount={lesson.exerciseCount}
			/>
			<Notice icon="albums" message={t("lesson.reviewHint")} />
		</EndScreen>
	);
}
