import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BRAND_COLORS } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { createQrPath } from "../../src/domain/qrCode";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import CertificatePaper from "./CertificatePaper";

const QR_SIZE = 168;

export default function CertificateCard({ certificate, wording, onOpenUrl }) {
	const { t } = useLocale();
	const { nameOnCertificate, code, verificationUrl } = certificate;
	const qr = useMemo(() => createQrPath(verificationUrl), [verificationUrl]);

	return (
		<CertificatePaper name={nameOnCertificate} subjectName={wording.subject}>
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
			<Touchable role="link" onPress={onOpenUrl} style={styles.url}>
				<AppText variant="caption" color="paperAccent" align="center">
					{verificationUrl}
				</AppText>
			</Touchable>
		</CertificatePaper>
	);
}

const styles = StyleSheet.create({
	code: { letterSpacing: 3 },
	url: { alignSelf: "stretch", minHeight: 48, justifyContent: "center" },
});
