import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { PICTURES } from "../../constants/pictures";
import { useCertificateIssue } from "../../hooks/certificates/useCertificateIssue";
import { useLocale } from "../../hooks/app/useLocale";
import BrowseCoursesButton from "../courses/BrowseCoursesButton";
import NameSheet from "../modals/NameSheet";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";
import Stack from "../ui/Stack";
import StatusView from "../ui/StatusView";

export default function CertificateList({ list: { certificates, unissued } }) {
	const navigation = useNavigation();
	const { t, formatDate } = useLocale();
	const issueCertificate = useCertificateIssue();
	const [selectedPass, setSelectedPass] = useState(null);
	const getSubject = ({ studyLang, level }) => t(`certificate.subject.${studyLang}`, { level });
	const picture = <PictureTile source={PICTURES.certificate} />;

	if (certificates.length + unissued.length === 0) {
		return (
			<StatusView
				picture="certificate"
				title={t("certificate.emptyTitle")}
				message={t("certificate.emptyMessage")}
			>
				<BrowseCoursesButton />
			</StatusView>
		);
	}
	return (
		<Stack gap="sm">
			{unissued.map((pass) => (
				<LinkCard
					key={getSubject(pass)}
					tone="accent"
					leading={picture}
					title={getSubject(pass)}
					subtitle={t("certificate.needsName")}
					onPress={() => setSelectedPass(pass)}
				/>
			))}
			{certificates.map((certificate) => (
				<LinkCard
					key={certificate.id}
					leading={picture}
					title={getSubject(certificate)}
					subtitle={formatDate(certificate.issuedAt)}
					onPress={() => navigation.navigate("Certificate", { certificate })}
				/>
			))}
			{selectedPass && (
				<NameSheet
					field="certificateName"
					onSave={(name) => issueCertificate(selectedPass, name)}
					onClose={() => setSelectedPass(null)}
				/>
			)}
		</Stack>
	);
}
