import { useLocale } from "../../hooks/app/useLocale";
import { formatCountdown } from "../../src/locales/formatters";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

/** The screen of an attempt that is submitted or out of time, until the server has scored it. */
export default function PendingResult({ remainingSeconds, unsentCount, isOnline }) {
	const { t } = useLocale();
	const isTimeUp = remainingSeconds === 0;
	const time = formatCountdown(remainingSeconds);

	return (
		<Screen header={<ScreenHeader isClosable />}>
			<StatusView
				picture={isOnline ? "exam" : "offline"}
				title={t(isTimeUp ? "exam.timeUp" : "exam.finished")}
				message={t(isOnline ? "exam.scoring" : "errors.offline")}
			>
				{!isOnline && !isTimeUp && unsentCount > 0 && (
					<Notice
						tone="accent"
						icon="time"
						message={t("exam.unsentAnswers", { count: unsentCount, time })}
					/>
				)}
			</StatusView>
		</Screen>
	);
}
