import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useStyles, useTheme } from "../../hooks/ui/useTheme";
import Notice from "./Notice";

const VISIBLE_MS = 5_000;

export default function Toast() {
	const styles = useStyles(createStyles);
	const { colors } = useTheme();
	const { top } = useSafeAreaInsets();
	const { toast, dismiss } = useAppStore("toast");
	useAnnouncement(toast?.message);

	useEffect(() => {
		if (!toast) return;
		const timer = setTimeout(dismiss, VISIBLE_MS);
		return () => clearTimeout(timer);
	}, [toast, dismiss]);

	if (!toast) return null;
	return (
		<View role="alert" style={[styles.toast, { top, borderColor: colors[toast.tone] }]}>
			<Notice tone={toast.tone} message={toast.message} />
		</View>
	);
}

function createStyles({ radius, spacing, touchTarget }) {
	return StyleSheet.create({
		toast: {
			position: "absolute",
			left: 0,
			right: 0,
			marginHorizontal: spacing.md,
			// Leaves the header's Back or Close button in view.
			marginTop: touchTarget + spacing.sm,
			borderWidth: 1,
			borderRadius: radius.md + 1,
			pointerEvents: "none",
		},
	});
}
