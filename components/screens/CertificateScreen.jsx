import { useCertificate } from "../../hooks/certificates/useCertificate";
import { useLocale } from "../../hooks/app/useLocale";
import CertificateCard from "../certificates/CertificateCard";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function CertificateScreen({ route }) {
	const { t } = useLocale();
	const { certificate } = route.params;
	const { wording, canExport, shareUrl, exportPdf, isExporting, openVerification } =
		useCertificate(certificate);

	const footer = (
		<>
			<Button icon="share-social" label={t("certificate.shareLink")} onPress={shareUrl} />
			<Button
				variant="secondary"
				icon={canExport ? "document-text-outline" : "lock-closed"}
				label={t(canExport ? "certificate.exportPdf" : "certificate.exportPdfWithGold")}
				isPending={isExporting}
				onPress={exportPdf}
			/>
		</>
	);
	return (
		<Screen header={<ScreenHeader title={t("certificate.title")} />} footer={footer}>
			<CertificateCard certificate={certificate} wording={wording} onOpenUrl={openVerification} />
			<AppText variant="caption" color="secondaryText">
				{wording.disclaimer}
			</AppText>
		</Screen>
	);
}
