import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { NO_ANSWER } from "../../src/domain/assessments";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** A sheet that shows which questions are answered, jumps to any of them, and submits the attempt. */
export default function QuestionOverview({ answers, onSelect, onSubmit, onClose }) {
	const { t } = useLocale();
	const unansweredCount = answers.filter((answer) => answer === NO_ANSWER).length;

	function openQuestion(questionIndex) {
		onSelect(questionIndex);
		onClose();
	}

	return (
		<Sheet
			title={t("exam.overview")}
			footer={<Button label={t("exam.submit")} onPress={onSubmit} />}
			onClose={onClose}
		>
			{unansweredCount > 0 ? (
				<Notice message={t("exam.unanswered", { count: unansweredCount })} />
			) : (
				<Notice tone="correct" message={t("exam.allAnswered")} />
			)}
			<Row wrap gap="sm">
				{answers.map((answer, index) => {
					const isAnswered = answer !== NO_ANSWER;
					return (
						<Chip
							key={index}
							aria-label={t(isAnswered ? "exam.questionAnswered" : "exam.questionOpen", {
								number: index + 1,
							})}
							tone={isAnswered ? "accent" : undefined}
							onPress={() => openQuestion(index)}
							style={styles.question}
						>
							<AppText variant="smallStrong" color={isAnswered ? "accent" : "secondaryText"}>
								{index + 1}
							</AppText>
							<Icon
								name={isAnswered ? "ellipse" : "ellipse-outline"}
								size={8}
								color={isAnswered ? "accent" : "secondaryText"}
							/>
						</Chip>
					);
				})}
			</Row>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	question: { flexBasis: "17%", flexGrow: 1, alignItems: "center", gap: 0, paddingHorizontal: 0 },
});
