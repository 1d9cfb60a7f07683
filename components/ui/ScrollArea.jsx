import { useImperativeHandle, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useStyles } from "../../hooks/ui/useTheme";
import Icon from "./Icon";
import Touchable from "./Touchable";

// An overflow of up to this height hides only the content's padding.
const MAX_IGNORED_OVERFLOW = SPACING.xxl;
const SCROLL_STEP_SHARE = 0.7;

/**
 * A vertical ScrollView that takes the free height.
 *
 * @param {object} props
 * @param {boolean} [props.followsEnd] Keeps the end of growing content in view.
 * @param {boolean} [props.showsOverflow] Shows an arrow while content is hidden below.
 * @param {import("react").Ref<{scrollIntoView: (layout: {y: number, height: number}) => void}>} [props.scrollRef]
 *   Scrolls to a direct child. Of one that is taller than the area, it shows the start.
 */
export default function ScrollArea({
	followsEnd,
	showsOverflow,
	scrollRef,
	contentStyle,
	children,
}) {
	const styles = useStyles(createStyles);
	const scrollView = useRef(null);
	const metrics = useRef({ contentHeight: 0, viewportHeight: Infinity, offset: 0 });
	const [hasOverflow, setHasOverflow] = useState(false);

	useImperativeHandle(scrollRef, () => ({
		scrollIntoView({ y, height }) {
			const { offset, viewportHeight } = metrics.current;
			const offsetForEnd = y + height + SPACING.lg - viewportHeight;
			scrollView.current.scrollTo({ y: Math.min(Math.max(offset, offsetForEnd), y - SPACING.sm) });
		},
	}));

	function updateMetrics(changes) {
		const { contentHeight, viewportHeight, offset } = Object.assign(metrics.current, changes);
		if (showsOverflow)
			setHasOverflow(contentHeight - viewportHeight - offset > MAX_IGNORED_OVERFLOW);
	}

	function handleResize(changes) {
		updateMetrics(changes);
		if (followsEnd) scrollView.current?.scrollToEnd();
	}

	function scrollDown() {
		const { offset, viewportHeight } = metrics.current;
		scrollView.current.scrollTo({ y: offset + viewportHeight * SCROLL_STEP_SHARE });
	}

	return (
		<View style={styles.area}>
			<ScrollView
				ref={scrollView}
				keyboardShouldPersistTaps="handled"
				scrollEventThrottle={16}
				onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
				onLayout={({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height })}
				onContentSizeChange={(_, contentHeight) => handleResize({ contentHeight })}
				contentContainerStyle={contentStyle}
			>
				{children}
			</ScrollView>
			{hasOverflow && (
				<Touchable aria-hidden hitSlop={SPACING.md} onPress={scrollDown} style={styles.arrow}>
					<Icon name="chevron-down" size={18} color="accent" />
				</Touchable>
			)}
		</View>
	);
}

function createStyles({ colors, radius, spacing }) {
	return StyleSheet.create({
		area: { flexGrow: 1, flexShrink: 1 },
		arrow: {
			position: "absolute",
			// In the content's margin, where it covers no text.
			right: 2,
			bottom: spacing.xs,
			padding: spacing.xs,
			borderRadius: radius.round,
			borderWidth: 1,
			borderColor: colors.accent,
			backgroundColor: colors.elevated,
		},
	});
}
