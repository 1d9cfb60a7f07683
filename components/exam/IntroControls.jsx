import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { isOpen } from "../../src/domain/attempts";
import Button from "../ui/Button";
import PassControls from "./PassControls";
import RetryWait from "./RetryWait";
import StartControls from "./StartControls";

/** The next step on a test's introduction, which depends on its current `attempt`, if any. */
export default function IntroControls({ bankKey, attempt }) {
	const navigation = useNavigation();
	const { t } = useLocale();

	if (!attempt) return <StartControls bankKey={bankKey} />;
	if (attempt.passed) return <PassControls subject={bankKey} />;
	if (isOpen(attempt)) {
		const resumeAttempt = () => navigation.replace("Exam", { attemptId: attempt.id });
		return <Button label={t("exam.resume")} onPress={resumeAttempt} />;
	}
	return (
		<RetryWait attempt={attempt}>
			<StartControls bankKey={bankKey} />
		</RetryWait>
	);
}
