import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BRAND_COLORS, RADIUS, SPACING } from "../../constants/theme";
import StudyText from "../ui/StudyText";

const MIN_FONT_SIZE = 26;
const MAX_FONT_SIZE = 64;
// Both in units of the font size.
const GLYPH_WIDTH = 0.62;
const LINE_HEIGHT = 1.2;
// Of the window's height. The rest goes to the controls and to the ragged ends of the lines.
const TEXT_AREA_SHARE = 0.36;

/** `text` on paper, as large as its longest word and its length allow. */
export default function LargeText({ text }) {
	const { width, height } = useWindowDimensions();
	const lineWidth = width - 2 * (SPACING.xl + SPACING.md);
	const longestWordLength = Math.max(...text.split(" ").map((word) => word.length));
	const fittingSize = Math.min(
		lineWidth / (longestWordLength * GLYPH_WIDTH),
		Math.sqrt((lineWidth * height * TEXT_AREA_SHARE) / (text.length * GLYPH_WIDTH * LINE_HEIGHT)),
	);
	const fontSize = Math.floor(Math.min(Math.max(fittingSize, MIN_FONT_SIZE), MAX_FONT_SIZE));

	return (
		<View style={styles.paper}>
			<StudyText
				role="heading"
				variant="display"
				color="paperText"
				align="center"
				allowFontScaling={false}
				style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) }}
			>
				{text}
			</StudyText>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: {
		flexGrow: 1,
		justifyContent: "center",
		padding: SPACING.md,
		borderRadius: RADIUS.xl,
		backgroundColor: BRAND_COLORS.paper,
	},
});
