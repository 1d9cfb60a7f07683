import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";

/**
 * The frame of every screen: safe areas, a fixed header, scrolling content, and a footer that stays
 * above the keyboard.
 *
 * @param {object} props
 * @param {boolean} [props.hasOwnScroll] `children` is a list that scrolls by itself.
 * @param {string | number} [props.scrollKey] A new value starts the content at the top.
 * @param {boolean} [props.followsEnd] Keeps the end of growing content in view.
 * @param {string} [props.footerTone] Tints the footer with a status colour.
 */
export default function Screen({
	header,
	footer,
	footerTone,
	hasOwnScroll,
	scrollKey,
	followsEnd,
	children,
}) {
	const styles = useStyles(createStyles);
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const scrollView = useRef(null);
	const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
	const scrollToEnd = () => followsEnd && scrollView.current?.scrollToEnd();
	const bottomAreaStyle = {
		paddingBottom: hasTabBar ? 0 : insets.bottom,
		backgroundColor: colors[`${footerTone}Surface`],
	};

	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
			{header}
			{hasOwnScroll ? (
				children
			) : (
				<ScrollView
					key={scrollKey}
					ref={scrollView}
					keyboardShouldPersistTaps="handled"
					onContentSizeChange={scrollToEnd}
					onLayout={scrollToEnd}
					contentContainerStyle={[styles.content, !header && styles.headerless]}
				>
					{children}
				</ScrollView>
			)}
			<View style={[styles.bottomArea, bottomAreaStyle]}>
				{footer && <View style={styles.footer}>{footer}</View>}
			</View>
		</KeyboardAvoidingView>
	);
}

function createStyles({ colors, radius, spacing }) {
	return StyleSheet.create({
		screen: { flex: 1, backgroundColor: colors.background },
		content: {
			flexGrow: 1,
			gap: spacing.lg,
			paddingHorizontal: spacing.xl,
			paddingTop: spacing.sm,
			paddingBottom: spacing.lg,
		},
		headerless: { paddingTop: spacing.xl },
		bottomArea: {
			maxHeight: "60%",
			borderTopLeftRadius: radius.xl,
			borderTopRightRadius: radius.xl,
		},
		footer: {
			flexShrink: 1,
			gap: spacing.sm,
			paddingHorizontal: spacing.xl,
			paddingTop: spacing.md,
			paddingBottom: spacing.lg,
		},
	});
}
