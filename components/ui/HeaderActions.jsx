import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import Row from "./Row";

/** The IconButtons that end a header, with the last icon on the screen's margin. */
export default function HeaderActions({ children }) {
	return <Row style={styles.actions}>{children}</Row>;
}

const styles = StyleSheet.create({
	actions: { gap: 0, marginLeft: "auto", marginRight: -SPACING.md },
});
