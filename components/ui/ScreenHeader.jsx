import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** The bar with the back button. `isClosable` shows a close button in its place. */
export default function ScreenHeader({ title, isClosable, children }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const [canGoBack] = useState(navigation.canGoBack);
	return (
		<Row gap="sm" style={styles.header}>
			{canGoBack && (
				<IconButton
					icon={isClosable ? "close" : "chevron-back"}
					label={t(isClosable ? "common.close" : "common.back")}
					size={26}
					onPress={navigation.goBack}
					style={styles.backButton}
				/>
			)}
			{title && (
				<AppText role="heading" variant="strong">
					{title}
				</AppText>
			)}
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: 56, paddingHorizontal: SPACING.xl },
	backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
