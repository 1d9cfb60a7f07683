import { useNavigation } from "@react-navigation/native";
import { useAccess } from "../../hooks/courses/useAccess";
import { useCountdown } from "../../hooks/ui/useCountdown";
import { useLocale } from "../../hooks/app/useLocale";
import { formatCountdown } from "../../src/locales/formatters";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** The button that starts `test`, or the countdown until it may start. Gold never waits. */
export default function StartControls({ test: { kind, studyLang, level }, label, retryAnchor }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { tier } = useAccess();
	const retrySeconds = useCountdown(retryAnchor);

	if (retrySeconds === 0 || tier === "gold") {
		return (
			<Button
				label={label}
				onPress={() => navigation.replace("Exam", { kind, studyLang, level })}
			/>
		);
	}
	return (
		<>
			<Notice icon="time" message={t("exam.retryIn", { time: formatCountdown(retrySeconds) })} />
			<Button
				variant="secondary"
				label={t("exam.retryWithGold")}
				onPress={() => navigation.navigate("Paywall", { reason: "retry" })}
			/>
		</>
	);
}
