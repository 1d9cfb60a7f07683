import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useNow } from "../../hooks/app/useNow";
import { MAX_ANSWER_SECONDS } from "../../src/domain/interview/mockInterview";
import Pill from "../ui/Pill";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";

/** The time that is left for an answer. Mount it when the recording starts. */
export default function AnswerTimer() {
	const { t } = useLocale();
	const { monotonicMs } = useNow(1000);
	const [startMs] = useState(monotonicMs);
	const seconds = Math.max(MAX_ANSWER_SECONDS - Math.round((monotonicMs - startMs) / 1000), 0);

	return (
		<Row>
			<ProgressBar value={seconds} max={MAX_ANSWER_SECONDS} />
			<Pill icon="time" label={t("interview.mock.timeLeft", { seconds })} />
		</Row>
	);
}
