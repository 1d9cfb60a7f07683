import { StyleSheet } from "react-native";
import { TITLE_VARIANTS } from "../../constants/theme";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "./AppText";
import Stack from "./Stack";

/** `reservedWidth` is the width of the margins and of whatever stands beside the title. */
export default function PageTitle({ title, subtitle, reservedWidth = 40 }) {
	const variants = useIsCompact() ? TITLE_VARIANTS.slice(1) : TITLE_VARIANTS;
	const variant = useFittedVariant(title, { variants, reservedWidth });
	return (
		<Stack gap="xs" style={styles.title}>
			<AppText role="heading" variant={variant}>
				{title}
			</AppText>
			{subtitle && (
				<AppText variant="small" color="secondaryText">
					{subtitle}
				</AppText>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
