import { useDialoguePlayback } from "../../hooks/lesson/useDialoguePlayback";
import DialogueLine from "./DialogueLine";

/** The partner's reply to the learner's last line. It plays when it appears. */
export default function ClosingLine({ line, roles }) {
	const { request, playLine, finishRequest } = useDialoguePlayback(1);
	return (
		<DialogueLine
			line={line}
			roles={roles}
			request={request}
			onPress={() => playLine(0)}
			onFinish={finishRequest}
		/>
	);
}
