import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useStyles } from "../../hooks/ui/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const TAB_ICONS = {
	Home: "home",
	Courses: "book",
	Practice: "barbell",
	Phrases: "chatbubbles",
	Profile: "person",
};

export default function TabBar({ state, navigation, insets }) {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const isCompact = useIsCompact();

	return (
		<View
			role="tablist"
			style={[styles.bar, { marginBottom: Math.max(insets.bottom, SPACING.md) }]}
		>
			{state.routes.map(({ key, name }, index) => {
				const isSelected = index === state.index;
				const color = isSelected ? "accent" : "secondaryText";
				return (
					<Touchable
						key={key}
						role="tab"
						aria-label={t(`tabs.${name}`)}
						aria-selected={isSelected}
						onPress={() => navigation.navigate(name)}
						style={[styles.tab, isSelected && styles.selectedTab]}
					>
						<Icon
							name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
							color={color}
						/>
						{!isCompact && (
							<AppText variant={isSelected ? "label" : "caption"} color={color} numberOfLines={1}>
								{t(`tabs.${name}`)}
							</AppText>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

function createStyles({ colors, radius, spacing, touchTarget }) {
	return StyleSheet.create({
		bar: {
			flexDirection: "row",
			marginHorizontal: spacing.md,
			marginTop: spacing.xs,
			padding: spacing.xs,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.border,
			backgroundColor: colors.elevated,
		},
		tab: {
			// Each tab starts from the width of its label, so that five fit a narrow phone in Turkish.
			flexGrow: 1,
			flexShrink: 1,
			minWidth: touchTarget,
			minHeight: touchTarget,
			alignItems: "center",
			justifyContent: "center",
			paddingVertical: spacing.xs,
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.elevated,
		},
		selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
	});
}
