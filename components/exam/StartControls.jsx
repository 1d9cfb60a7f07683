import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useAction } from "../../hooks/ui/useAction";
import { selectIsOnline } from "../../src/stores/connectionStore";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** The button that starts the test of `bankKey`, below the reason why it cannot start, if any. */
export default function StartControls({ bankKey }) {
	const navigation = useNavigation();
	const { t, translateError } = useLocale();
	const isOnline = useAppStore("connection", selectIsOnline);
	const startAttempt = useAppStore("exams", (state) => state.startAttempt);
	const [limitError, setLimitError] = useState(null);

	const [startTest, isStarting] = useAction(async () => {
		try {
			const attemptId = await startAttempt(bankKey);
			// A learner who has left meanwhile finds the attempt on Home.
			if (navigation.isFocused()) navigation.replace("Exam", { attemptId });
		} catch (error) {
			if (error.code !== "rate_limited") throw error;
			setLimitError(error);
		}
	});

	return (
		<>
			{!isOnline && <Notice icon="cloud-offline" message={t("errors.offline")} />}
			{limitError && (
				<Notice icon="time" message={`${translateError(limitError)} ${t("exam.startLimit")}`} />
			)}
			<Button label={t("exam.start")} isPending={isStarting} onPress={startTest} />
		</>
	);
}
