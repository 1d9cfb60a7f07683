import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/** Offers the two ways of repeating a finished lesson. */
export default function FinishedLessonSheet({ lesson, onClose }) {
	const navigation = useNavigation();
	const { t, translateField } = useLocale();

	function openScreen(routeName) {
		onClose();
		navigation.navigate(routeName, { lessonId: lesson.id });
	}

	const footer = (
		<>
			<Button
				variant="secondary"
				icon="mic"
				label={t("rolePlay.start")}
				onPress={() => openScreen("RolePlay")}
			/>
			<Button
				icon="refresh"
				label={t("course.repeatLesson")}
				onPress={() => openScreen("Lesson")}
			/>
		</>
	);
	return (
		<Sheet title={lesson.title} footer={footer} onClose={onClose}>
			<AppText color="secondaryText">{translateField(lesson, "objective")}</AppText>
		</Sheet>
	);
}
