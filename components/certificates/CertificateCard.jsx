import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BRAND_COLORS, RADIUS, SPACING, TITLE_VARIANTS } from "../../constants/theme";
import { useFittedVariant } from "../../hooks/ui/useFittedVariant";
import { useLocale } from "../../hooks/app/useLocale";
import { createQrPath } from "../../src/domain/qrCode";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";

const QR_SIZE = 168;

export default function CertificateCard({ certificate, wording, onOpenLink }) {
	const { t } = useLocale();
	const { nameOnCertificate, code, verificationUrl } = certificate;
	const nameVariant = useFittedVariant(nameOnCertificate, {
		variants: [...TITLE_VARIANTS, "strong"],
		reservedWidth: 82,
	});
	const qr = useMemo(() => createQrPath(verificationUrl), [verificationUrl]);

	return (
		<View style={styles.paper}>
			<Stack gap="sm" align="center" style={styles.frame}>
				<Icon name="ribbon" size={44} color="paperAccent" />
				<AppText variant="smallTitle" color="paperText" language="en">
					Gangway
				</AppText>
				<Label color="paperSecondaryText" align="center">
					{wording.heading}
				</Label>
				<AppText variant={nameVariant} color="paperText" align="center" style={styles.fullWidth}>
					{nameOnCertificate}
				</AppText>
				<AppText variant="heading" color="paperAccent" align="center">
					{wording.subject}
				</AppText>
				<AppText variant="small" color="paperSecondaryText">
					{wording.issueDate}
				</AppText>
				<View accessible role="img" aria-label={t("certificate.qrCode")}>
					<Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${qr.size} ${qr.size}`}>
						<Path d={qr.path} fill={BRAND_COLORS.paperText} />
					</Svg>
				</View>
				<AppText selectable variant="strong" color="paperText" style={styles.code}>
					{code}
				</AppText>
				<Touchable role="link" onPress={onOpenLink} style={[styles.fullWidth, styles.link]}>
					<AppText variant="caption" color="paperAccent" align="center">
						{verificationUrl}
					</AppText>
				</Touchable>
			</Stack>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: { padding: SPACING.sm, borderRadius: RADIUS.xl, backgroundColor: BRAND_COLORS.paper },
	frame: {
		paddingHorizontal: SPACING.md,
		paddingTop: SPACING.xl,
		borderWidth: 1,
		borderColor: BRAND_COLORS.paperBorder,
		borderRadius: RADIUS.lg,
	},
	fullWidth: { alignSelf: "stretch" },
	code: { letterSpacing: 3 },
	link: { minHeight: 48, paddingBottom: SPACING.md, justifyContent: "center" },
});
