import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useStyles } from "../../hooks/ui/useTheme";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

/** The latest of `results` (newest first) from left to right, under a line at `targetPct`. */
export default function ScreeningChart({ results, targetPct }) {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const columns = results.slice(0, useIsCompact() ? 4 : 6).reverse();

	return (
		<Card>
			<AppText variant="smallStrong">{t("studyPlan.readiness.results")}</AppText>
			<Stack gap="xs">
				<Row aria-hidden gap="xs" align="flex-end" style={styles.plot}>
					{columns.map(({ id, scorePct }) => (
						<View key={id} style={[styles.column, { height: `${scorePct}%` }]}>
							<View style={[styles.bar, scorePct >= targetPct && styles.barOnTarget]} />
						</View>
					))}
					<View style={[styles.targetLine, { bottom: `${targetPct}%` }]} />
				</Row>
				<Row gap="xs">
					{columns.map(({ id, scorePct }) => (
						<Stack key={id} fill align="center">
							<AppText variant="label">{t("studyPlan.readiness.percent", { scorePct })}</AppText>
						</Stack>
					))}
				</Row>
			</Stack>
			<AppText variant="caption" color="secondaryText">
				{t("studyPlan.readiness.target", { targetPct })}
			</AppText>
		</Card>
	);
}

function createStyles({ colors, radius }) {
	return StyleSheet.create({
		plot: { height: 88 },
		column: { flex: 1, minHeight: 2, alignItems: "center" },
		bar: {
			flex: 1,
			width: 28,
			borderTopLeftRadius: radius.sm,
			borderTopRightRadius: radius.sm,
			backgroundColor: colors.primary,
		},
		barOnTarget: { backgroundColor: colors.correct },
		targetLine: {
			position: "absolute",
			left: 0,
			right: 0,
			height: 1,
			backgroundColor: colors.secondaryText,
		},
	});
}
