import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useExamCertificate } from "../../hooks/certificates/useExamCertificate";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";

const ONE_ROW_MIN_WIDTH = 350;
const STATUS_ICONS = {
	certified: { name: "ribbon", color: "correct" },
	current: { name: "play", color: "accent" },
	locked: { name: "lock-closed", color: "secondaryText" },
	open: { name: "book-outline", color: "secondaryText" },
};

export default function LevelTile({ course, isLocked, onPress }) {
	const { t } = useLocale();
	const isCurrent = useUser().currentLevel === course.level;
	const isCertified = useExamCertificate(course).certificate !== undefined;
	const status = getStatus({ isCertified, isCurrent, isLocked });
	const fitsOneRow = !useIsCompact(ONE_ROW_MIN_WIDTH);

	return (
		<Card
			aria-label={`${course.level}, ${t(`courses.levelStatuses.${status}`)}`}
			tone={isCurrent ? "accent" : undefined}
			onPress={onPress}
			style={[styles.tile, { flexBasis: fitsOneRow ? 0 : "30%" }]}
		>
			<AppText variant="strong" color={isCurrent ? "accent" : "text"}>
				{course.level}
			</AppText>
			<Icon size={18} {...STATUS_ICONS[status]} />
		</Card>
	);
}

function getStatus({ isCertified, isCurrent, isLocked }) {
	if (isCurrent) return "current";
	if (isLocked) return "locked";
	return isCertified ? "certified" : "open";
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: 0,
		paddingVertical: SPACING.md,
	},
});
