import { StyleSheet, View } from "react-native";
import { BRAND_COLORS, RADIUS, SPACING, TITLE_VARIANTS } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Stack from "../ui/Stack";

/** A certificate's frame, name and subject. A preview omits the emblem, to keep the name in view. */
export default function CertificatePaper({ name, subjectName, isPreview, children }) {
	const { t } = useLocale();
	const nameVariant = useFittedVariant(name, {
		variants: [...TITLE_VARIANTS, "strong"],
		reservedWidth: 82,
	});

	return (
		<View style={styles.paper}>
			<Stack gap="sm" align="center" style={styles.frame}>
				{!isPreview && (
					<>
						<Icon name="ribbon" size={44} color="paperAccent" />
						<AppText variant="smallTitle" color="paperText" language="en">
							Gangway
						</AppText>
					</>
				)}
				<Label color="paperSecondaryText" align="center">
					{t("certificate.document.heading")}
				</Label>
				<AppText variant={nameVariant} color="paperText" align="center" style={styles.name}>
					{name}
				</AppText>
				{subjectName && (
					<AppText variant="heading" color="paperAccent" align="center">
						{subjectName}
					</AppText>
				)}
				{children}
			</Stack>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: { padding: SPACING.sm, borderRadius: RADIUS.xl, backgroundColor: BRAND_COLORS.paper },
	frame: {
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.lg,
		borderWidth: 1,
		borderColor: BRAND_COLORS.paperBorder,
		borderRadius: RADIUS.lg,
	},
	name: { alignSelf: "stretch" },
});
