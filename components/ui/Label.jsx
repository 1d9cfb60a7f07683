import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { toUpperCase } from "../../src/domain/text";
import AppText from "./AppText";

/** Small capitals. `textTransform` is not used, since it follows the phone's locale and not the text's. */
export default function Label({ children, color = "secondaryText", ...props }) {
	const { language } = useLocale();
	return (
		<AppText variant="label" color={color} style={styles.label} {...props}>
			{toUpperCase(children, language)}
		</AppText>
	);
}

const styles = StyleSheet.create({ label: { letterSpacing: 0.8 } });
