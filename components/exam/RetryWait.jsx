import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useAccess } from "../../hooks/courses/useAccess";
import { useCountdown } from "../../hooks/ui/useCountdown";
import { getRetryCountdown } from "../../src/domain/attempts";
import { formatCountdown } from "../../src/locales/formatters";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

// Repeated scores below this wait on every tier, so Gold cannot promise a retry after one.
const LOW_SCORE_PCT = 50;

/** Shows the wait that follows `attempt`, and `children` once there is none. Gold never waits. */
export default function RetryWait({ attempt, children }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { tier } = useAccess();
	const retrySeconds = useCountdown(getRetryCountdown(attempt));

	if (retrySeconds === 0 || tier === "gold") return children;
	return (
		<>
			<Notice icon="time" message={t("exam.retryIn", { time: formatCountdown(retrySeconds) })} />
			{attempt.scorePct >= LOW_SCORE_PCT && (
				<Button
					variant="secondary"
					label={t("exam.retryWithGold")}
					onPress={() => navigation.navigate("Paywall", { reason: "retry" })}
				/>
			)}
		</>
	);
}
