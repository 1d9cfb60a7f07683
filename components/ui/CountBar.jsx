import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";
import Row from "./Row";

/** A progress bar followed by "6 of 20". */
export default function CountBar({ value, max, color }) {
	const { t } = useLocale();
	return (
		<Row>
			<ProgressBar value={value} max={max} color={color} />
			<AppText variant="label" color={color ?? "secondaryText"} align="right" style={styles.count}>
				{t("common.countOfTotal", { value, max })}
			</AppText>
		</Row>
	);
}

// The minimum width gives the bars of a list the same length.
const styles = StyleSheet.create({ count: { minWidth: 56 } });
