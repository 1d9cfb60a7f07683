import { useNavigation } from "@react-navigation/native";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useUpdateUser } from "../../hooks/app/useUser";
import { ignoreAppError } from "../../src/domain/appError";
import { getSubjectName } from "../../src/locales/examNames";
import CertificateNameSheet from "./CertificateNameSheet";

/** Issues the certificate of the passed exam `subject` for a confirmed name, and opens it. */
export default function IssueSheet({ subject, onClose }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const issueCertificate = useAppStore("certificates", (state) => state.issueCertificate);
	const updateUser = useUpdateUser();

	async function issueWithName(certificateName) {
		const certificate = await issueCertificate(subject, certificateName);
		// It is only the name of later certificates, which ask again if this write fails.
		await updateUser({ certificateName }).catch(ignoreAppError);
		navigation.navigate("Certificate", { certificate });
	}

	return (
		<CertificateNameSheet
			subjectName={getSubjectName(t, subject)}
			confirmLabel={t("certificate.issue")}
			onSave={issueWithName}
			onClose={onClose}
		/>
	);
}
