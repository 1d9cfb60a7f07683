import { BlurView } from "expo-blur";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "../../hooks/app/useLocale";
import { useStyles } from "../../hooks/ui/useTheme";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import ScrollArea from "../ui/ScrollArea";
import Stack from "../ui/Stack";
import Toast from "../ui/Toast";
import WordFitText from "../ui/WordFitText";

/**
 * A bottom sheet, open while it is mounted. `isPersistent` ignores taps on the backdrop, which
 * would discard typed text. A new `scrollKey` starts the content at the top.
 */
export default function Sheet({ title, footer, isPersistent, scrollKey, onClose, children }) {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const { top, bottom } = useSafeAreaInsets();

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			onRequestClose={onClose}
		>
			<BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
			<KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: top }]}>
				<Pressable aria-hidden disabled={isPersistent} onPress={onClose} style={styles.backdrop} />
				<View style={[styles.sheet, { paddingBottom: bottom }]}>
					<Row justify="space-between" style={styles.header}>
						<WordFitText role="heading" variant="smallTitle" text={title} />
						<IconButton
							icon="close"
							color="secondaryText"
							label={t("common.dismiss")}
							onPress={onClose}
						/>
					</Row>
					<ScrollArea key={scrollKey} showsOverflow contentStyle={styles.content}>
						{children}
					</ScrollArea>
					<Stack gap="sm" style={styles.footer}>
						{footer}
					</Stack>
				</View>
			</KeyboardAvoidingView>
			{/* A modal covers the app's own toast. */}
			<Toast />
		</Modal>
	);
}

function createStyles({ colors, radius, spacing }) {
	return StyleSheet.create({
		container: { flex: 1, backgroundColor: colors.backdrop },
		backdrop: { flexGrow: 1, minHeight: spacing.xxl },
		sheet: {
			flexShrink: 1,
			borderTopLeftRadius: radius.xl,
			borderTopRightRadius: radius.xl,
			borderTopWidth: 1,
			borderColor: colors.track,
			backgroundColor: colors.background,
		},
		header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.sm },
		content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
		footer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
	});
}
