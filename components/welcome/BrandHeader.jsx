import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { PICTURES } from "../../constants/pictures";
import { BRAND_COLORS } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import PictureTile from "../ui/PictureTile";
import Stack from "../ui/Stack";

/** The logo and wordmark over a glow. */
export default function BrandHeader({ caption }) {
	const isCompact = useIsCompact();
	return (
		<Stack align="center" style={styles.header}>
			<Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
				<Defs>
					<RadialGradient id="glow">
						<Stop offset="0" stopColor={BRAND_COLORS.primary} stopOpacity={0.22} />
						<Stop offset="1" stopColor={BRAND_COLORS.primary} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width="100%" height="100%" fill="url(#glow)" />
			</Svg>
			{!isCompact && <PictureTile source={PICTURES.logo} size={120} />}
			<AppText role="heading" variant="brand" language="en">
				Gangway
			</AppText>
			<AppText color="secondaryText" align="center">
				{caption}
			</AppText>
		</Stack>
	);
}

const styles = StyleSheet.create({ header: { flexGrow: 1, justifyContent: "center" } });
