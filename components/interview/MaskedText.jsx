import { Text } from "react-native";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useTheme } from "../../hooks/ui/useTheme";
import { maskText } from "../../src/domain/interview/rehearsal";
import StudyText from "../ui/StudyText";

/** An answer at a `stage` of rehearsal. Hidden letters keep their width, so no word ever moves. */
export default function MaskedText({ text, stage }) {
	const { colors } = useTheme();
	const isCompact = useIsCompact();
	const parts = maskText(text, stage);
	const hiddenStyle = { color: colors.track, backgroundColor: colors.track };

	return (
		<StudyText
			variant={isCompact ? "body" : "lead"}
			aria-label={parts.map((part) => (part.isHidden ? "…" : part.text)).join("")}
		>
			{parts.map((part, index) =>
				part.isHidden ? (
					<Text key={index} style={hiddenStyle}>
						{part.text}
					</Text>
				) : (
					part.text
				),
			)}
		</StudyText>
	);
}
