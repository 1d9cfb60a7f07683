import { useNavigation } from "@react-navigation/native";
import { useCertificateIssue } from "../../hooks/certificates/useCertificateIssue";
import { useLevelCertificate } from "../../hooks/certificates/useLevelCertificate";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import NameSheet from "../modals/NameSheet";
import Button from "../ui/Button";

/** Leads from a passed exam to its certificate, asking for the name first if there is none. */
export default function PassControls({ attempt }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const nameSheet = useSheet();
	const issueCertificate = useCertificateIssue();
	const certificate = useLevelCertificate(attempt) ?? attempt.certificate;

	return (
		<>
			{certificate ? (
				<Button
					icon="ribbon"
					label={t("certificate.view")}
					onPress={() => navigation.navigate("Certificate", { certificate })}
				/>
			) : (
				<Button icon="ribbon" label={t("certificate.get")} onPress={nameSheet.open} />
			)}
			{nameSheet.isOpen && (
				<NameSheet
					field="certificateName"
					onSave={(name) => issueCertificate(attempt, name)}
					onClose={nameSheet.close}
				/>
			)}
		</>
	);
}
