import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { usePlacementDraft } from "../../hooks/exam/usePlacement";
import { useAction } from "../../hooks/ui/useAction";
import { PLACEMENT_QUESTION_COUNT } from "../../src/domain/assessments";
import RuleList from "../exam/RuleList";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

const RULE_ICONS = {
	order: "trending-up",
	result: "compass",
	progress: "ribbon",
	wait: "calendar",
};

export default function PlacementIntroScreen({ navigation }) {
	const { t } = useLocale();
	const { studyLang, currentLevel: level } = useUser();
	const draft = usePlacementDraft();
	const discardDraft = useAppStore("placement", (state) => state.discardDraft);
	const [keepLevel] = useAction(async () => {
		await discardDraft(studyLang);
		navigation.goBack();
	});

	const footer = (
		<>
			<Button
				label={t(draft?.answers.length > 0 ? "exam.resume" : "exam.start")}
				onPress={() => navigation.replace("Placement")}
			/>
			{draft && (
				<Button variant="link" label={t("placement.discard", { level })} onPress={keepLevel} />
			)}
		</>
	);
	return (
		<Screen header={<ScreenHeader />} footer={footer}>
			<StatusView
				picture="placement"
				title={t("placement.title")}
				message={t("placement.format", { questionCount: PLACEMENT_QUESTION_COUNT })}
			>
				<RuleList icons={RULE_ICONS} getText={(rule) => t(`placement.rules.${rule}`, { level })} />
			</StatusView>
		</Screen>
	);
}
