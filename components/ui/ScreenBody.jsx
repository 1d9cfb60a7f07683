import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/ui/useTheme";
import ScrollArea from "./ScrollArea";

/**
 * Scrolling content over a footer that stays above the keyboard and the home bar. The props that
 * are not listed here go to its ScrollArea.
 *
 * @param {object} props
 * @param {boolean} [props.hasOwnScroll] `children` is a list that scrolls by itself.
 * @param {string | number} [props.scrollKey] A new value starts the content at the top.
 * @param {string} [props.footerTone] Tints the footer with a status colour.
 */
export default function ScreenBody({
	footer,
	footerTone,
	hasOwnScroll,
	isHeaderless,
	scrollKey,
	children,
	...scrollProps
}) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
	const bottomAreaStyle = {
		paddingBottom: hasTabBar ? 0 : insets.bottom,
		backgroundColor: colors[`${footerTone}Surface`],
	};

	return (
		<>
			{hasOwnScroll ? (
				children
			) : (
				<ScrollArea
					key={scrollKey}
					contentStyle={[styles.content, isHeaderless && styles.headerless]}
					{...scrollProps}
				>
					{children}
				</ScrollArea>
			)}
			<View style={[styles.bottomArea, bottomAreaStyle]}>
				{footer && <View style={styles.footer}>{footer}</View>}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.lg,
	},
	headerless: { paddingTop: SPACING.xl },
	bottomArea: {
		maxHeight: "60%",
		borderTopLeftRadius: RADIUS.xl,
		borderTopRightRadius: RADIUS.xl,
	},
	footer: {
		flexShrink: 1,
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.md,
		paddingBottom: SPACING.lg,
	},
});
