import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { BRAND_COLORS, RADIUS } from "../../constants/theme";

/** A picture on the cream tile. It is decorative: the text beside it carries the meaning. */
export default function PictureTile({ source, size = 52, style }) {
	const tileStyle = { width: size, height: size, borderRadius: Math.min(size / 4, RADIUS.xl) };
	return (
		<View aria-hidden style={[styles.tile, tileStyle, style]}>
			<Image
				source={source}
				contentFit="contain"
				style={{ width: size * 0.72, height: size * 0.72 }}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderColor: BRAND_COLORS.paperEdge,
		backgroundColor: BRAND_COLORS.paper,
	},
});
