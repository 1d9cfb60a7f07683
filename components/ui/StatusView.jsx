import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "./AppText";
import PictureTile from "./PictureTile";
import Stack from "./Stack";

/** A centred picture, title and message, for empty states and results. `children` is the next step. */
export default function StatusView({ picture, title, message, children }) {
	const isCompact = useIsCompact();
	return (
		<Stack gap="lg" style={styles.view}>
			<PictureTile source={PICTURES[picture]} size={isCompact ? 64 : 96} style={styles.picture} />
			<Stack gap="sm">
				<AppText role="heading" variant="cardTitle" align="center">
					{title}
				</AppText>
				{message && (
					<AppText variant={isCompact ? "small" : "body"} color="secondaryText" align="center">
						{message}
					</AppText>
				)}
			</Stack>
			{children}
		</Stack>
	);
}

const styles = StyleSheet.create({
	view: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.sm },
	picture: { alignSelf: "center" },
});
