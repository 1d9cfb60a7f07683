import { useLocale } from "../../hooks/app/useLocale";
import { PASS_MARK_PCT } from "../../src/domain/assessments";
import AppText from "../ui/AppText";
import CountBarList from "../ui/CountBarList";
import Label from "../ui/Label";
import Stack from "../ui/Stack";
import StatusView from "../ui/StatusView";

const OUTCOME_PICTURES = { passed: "certificate", failed: "placement", screening: "exam" };

export default function ResultSummary({ attempt }) {
	const { t } = useLocale();
	const { kind, level, passed, scorePct, correctCount, questionCount, skillScores } = attempt;
	const levelOutcome = passed ? "passed" : "failed";
	const outcome = kind === "screening" ? kind : levelOutcome;
	const skillRows = skillScores.map((score) => ({
		label: t(`skills.${score.skill}`),
		value: score.correctCount,
		max: score.questionCount,
	}));

	return (
		<StatusView
			picture={OUTCOME_PICTURES[outcome]}
			title={t(`exam.outcomes.${outcome}`, { level })}
			message={outcome === "failed" ? t("exam.passMark", { passMark: PASS_MARK_PCT }) : undefined}
		>
			<Stack gap="xs">
				<AppText
					variant="display"
					color={outcome === "passed" ? "correct" : "accent"}
					align="center"
				>
					{t("exam.score", { scorePct })}
				</AppText>
				<AppText color="secondaryText" align="center">
					{t("common.correctOfTotal", { value: correctCount, max: questionCount })}
				</AppText>
			</Stack>
			<CountBarList rows={skillRows} />
			{attempt.mistakes?.length > 0 && <Label>{t("exam.mistakes")}</Label>}
		</StatusView>
	);
}
