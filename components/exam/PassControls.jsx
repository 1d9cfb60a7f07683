import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useExamCertificate } from "../../hooks/certificates/useExamCertificate";
import { useSheet } from "../../hooks/ui/useSheet";
import IssueSheet from "../certificates/IssueSheet";
import Button from "../ui/Button";

/** Leads from a passed exam to its certificate, asking for the name first if there is none. */
export default function PassControls({ subject }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const issueSheet = useSheet();
	const { certificate } = useExamCertificate(subject);

	return (
		<>
			{certificate ? (
				<Button
					icon="ribbon"
					label={t("certificate.view")}
					onPress={() => navigation.navigate("Certificate", { certificate })}
				/>
			) : (
				<Button icon="ribbon" label={t("certificate.get")} onPress={issueSheet.open} />
			)}
			{issueSheet.isOpen && <IssueSheet subject={subject} onClose={issueSheet.close} />}
		</>
	);
}
