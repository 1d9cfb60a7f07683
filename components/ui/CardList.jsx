import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";

/** The virtualised list of a Screen with `hasOwnScroll`. */
export default function CardList(props) {
	return (
		<FlatList
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			windowSize={7}
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingBottom: SPACING.lg,
	},
});
