import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import RoundPlayButton from "../audio/RoundPlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";
import LineText from "./LineText";
import RoleLabel from "./RoleLabel";

/** The line before the learner's. A partner's plays with its text hidden, unless it has no sound. */
export default function PreviousLineCard({ line, roles }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const isPartner = line.speaker === "partner";
	const sound = useSound(line, { autoPlay: isPartner });
	const [isRevealed, setIsRevealed] = useState(false);
	const roleLabel = <RoleLabel line={line} roles={roles} numberOfLines={1} />;
	const playButton = isPartner && <RoundPlayButton sound={sound} size={48} />;

	if (isRevealed || !isPartner || sound.isUnavailable) {
		return (
			<Card style={styles.card}>
				<Row justify="space-between">
					{roleLabel}
					{playButton}
				</Row>
				<LineText line={line} />
			</Card>
		);
	}
	return (
		<Card style={styles.card}>
			<Row>
				<Stack fill>
					<Touchable
						aria-label={t("yourTurn.showText")}
						onPress={() => setIsRevealed(true)}
						style={styles.hiddenLine}
					>
						{roleLabel}
						{!isCompact && <AppText variant="strong">{t("yourTurn.listen")}</AppText>}
						<AppText variant="small" color="accent">
							{t("yourTurn.showText")}
						</AppText>
					</Touchable>
				</Stack>
				{playButton}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.xs, paddingVertical: SPACING.md },
	hiddenLine: { gap: SPACING.xs },
});
