import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useLinePlayback } from "../../hooks/lesson/useDialoguePlayback";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconText from "../ui/IconText";
import Row from "../ui/Row";
import LineText from "./LineText";
import RoleLabel from "./RoleLabel";

/** One line of a dialogue, as a button that plays it. It is highlighted while it has a `request`. */
export default function DialogueLine({ line, roles, request, onFinish, ...cardProps }) {
	const { language } = useLocale();
	const { isReady } = useLinePlayback(line, request, onFinish);
	const indent = useIsCompact() ? SPACING.md : SPACING.xxxl;
	const indentStyle = line.speaker === "learner" ? { marginLeft: indent } : { marginRight: indent };

	return (
		<Card
			disabled={!isReady}
			tone={request ? "accent" : undefined}
			style={[styles.line, styles[line.speaker], indentStyle]}
			{...cardProps}
		>
			<Row justify="space-between">
				<RoleLabel line={line} roles={roles} />
				<Icon
					name={isReady ? "volume-medium" : "volume-mute"}
					size={18}
					color={request ? "accent" : "secondaryText"}
				/>
			</Row>
			<LineText line={line} />
			{line.note && (
				<IconText icon="bulb" color="accent">
					{line.note[language]}
				</IconText>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	line: { gap: SPACING.sm, paddingVertical: SPACING.md, marginBottom: -SPACING.xs },
	learner: { borderBottomRightRadius: SPACING.xs },
	partner: { borderBottomLeftRadius: SPACING.xs },
});
