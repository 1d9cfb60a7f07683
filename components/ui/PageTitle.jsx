import { StyleSheet } from "react-native";
import { useIsCompact } from "../../hooks/useIsCompact";
import AppText from "./AppText";
import Stack from "./Stack";

export default function PageTitle({ title, subtitle }) {
	const isCompact = useIsCompact();
	return (
		<Stack gap="xs" style={styles.title}>
			<AppText role="heading" variant={isCompact ? "cardTitle" : "title"}>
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
