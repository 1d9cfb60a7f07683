import { useLocale } from "../../hooks/app/useLocale";
import { PASS_MARK_PCT } from "../../src/domain/assessments";
import { getShortName } from "../../src/locales/examNames";
import AppText from "../ui/AppText";
import CountBarList from "../ui/CountBarList";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import StatusView from "../ui/StatusView";

const OUTCOMES = {
	passed: { picture: "certificate" },
	failed: { picture: "placement", messageKey: "exam.passMark" },
	screening: { picture: "exam" },
	void: { picture: "exam", messageKey: "exam.voidMessage" },
};

export default function ResultSummary({ attempt, hasMistakes }) {
	const { t } = useLocale();
	const outcome = getOutcome(attempt);
	const { picture, messageKey } = OUTCOMES[outcome];

	return (
		<StatusView
			picture={picture}
			title={t(`exam.outcomes.${outcome}`, { name: getShortName(t, attempt) })}
			message={messageKey && t(messageKey, { passMark: PASS_MARK_PCT })}
		>
			{attempt.lateAnswerCount > 0 && (
				<Notice
					icon="cloud-offline"
					message={t("exam.lateAnswers", { count: attempt.lateAnswerCount })}
				/>
			)}
			{outcome !== "void" && <Scores attempt={attempt} />}
			{hasMistakes && <Label>{t("exam.mistakes")}</Label>}
		</StatusView>
	);
}

function getOutcome({ kind, isVoid, passed }) {
	if (isVoid) return "void";
	if (kind === "screening") return kind;
	return passed ? "passed" : "failed";
}

function Scores({ attempt: { passed, scorePct, correctCount, questionCount, skillScores } }) {
	const { t } = useLocale();
	const skillRows = skillScores.map((score) => ({
		label: t(`skills.${score.skill}`),
		value: score.correctCount,
		max: score.questionCount,
	}));

	return (
		<>
			<Stack gap="xs">
				<AppText variant="display" color={passed ? "correct" : "accent"} align="center">
					{t("exam.score", { scorePct })}
				</AppText>
				<AppText color="secondaryText" align="center">
					{t("common.correctOfTotal", { value: correctCount, max: questionCount })}
				</AppText>
			</Stack>
			{skillRows.length > 0 ? (
				<CountBarList rows={skillRows} />
			) : (
				<AppText variant="small" color="secondaryText" align="center">
					{t("exam.noSkillScores")}
				</AppText>
			)}
		</>
	);
}
