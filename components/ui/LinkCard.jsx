import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import TitledText from "./TitledText";

/** A card that leads to another screen. `leading` is decorative and gives way to large text. */
export default function LinkCard({
	leading,
	title,
	subtitle,
	icon = "chevron-forward",
	isLocked,
	children,
	...cardProps
}) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const lockedLabel = isLocked ? [title, subtitle, t("common.locked")].join(", ") : undefined;
	return (
		<Card aria-label={lockedLabel} style={styles.card} {...cardProps}>
			<Row>
				{!isCompact && leading}
				<TitledText title={title} subtitle={subtitle}>
					{children}
				</TitledText>
				<Icon name={isLocked ? "lock-closed" : icon} color={cardProps.tone ?? "secondaryText"} />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
