import { useLocale } from "../../hooks/app/useLocale";
import { useOnboarding } from "../../hooks/onboarding/useOnboarding";
import { useSettings } from "../../hooks/settings/useSettings";
import { EXPLAIN_LANGS, STUDY_LANGS } from "../../src/domain/options";
import JobChoices from "../onboarding/JobChoices";
import LanguageChoices from "../onboarding/LanguageChoices";
import Button from "../ui/Button";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";
import StepHeader from "../ui/StepHeader";

const STEPS = ["studyLang", "explainLang", "job"];

export default function OnboardingScreen() {
	const { t } = useLocale();
	const { updateSettings } = useSettings();
	const { stepIndex, choices, setChoice, openNextStep, finishOnboarding } = useOnboarding();
	const step = STEPS[stepIndex];
	const isIncomplete = !choices.track || !choices.position;

	const footer =
		step === "job" ? (
			<>
				<Button
					label={t("onboarding.takePlacement")}
					disabled={isIncomplete}
					onPress={() => finishOnboarding({ withPlacement: true })}
				/>
				<Button
					variant="secondary"
					label={t("onboarding.startAtA1")}
					disabled={isIncomplete}
					onPress={() => finishOnboarding({ withPlacement: false })}
				/>
			</>
		) : (
			<Button label={t("common.continue")} onPress={openNextStep} />
		);

	return (
		<Screen
			header={<StepHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} isClosable={false} />}
			footer={footer}
		>
			<PageTitle title={t(`onboarding.${step}.title`)} subtitle={t("onboarding.changeLater")} />
			{step === "studyLang" && (
				<LanguageChoices
					field={step}
					languages={STUDY_LANGS}
					selectedLanguage={choices.studyLang}
					onChange={(studyLang) => setChoice({ studyLang })}
				/>
			)}
			{step === "explainLang" && (
				<LanguageChoices
					field={step}
					languages={EXPLAIN_LANGS}
					selectedLanguage={choices.explainLang}
					onChange={(language) => updateSettings({ language })}
				/>
			)}
			{step === "job" && <JobChoices choices={choices} onChange={setChoice} />}
		</Screen>
	);
}
