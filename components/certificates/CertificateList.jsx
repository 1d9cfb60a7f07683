import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { getSubjectName } from "../../src/locales/examNames";
import BrowseCoursesButton from "../courses/BrowseCoursesButton";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";
import Stack from "../ui/Stack";
import StatusView from "../ui/StatusView";
import IssueSheet from "./IssueSheet";

export default function CertificateList({ list: { certificates, unissued } }) {
	const navigation = useNavigation();
	const { t, formatDate } = useLocale();
	const [selectedPass, setSelectedPass] = useState(null);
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
					key={getSubjectName(t, pass)}
					tone="accent"
					leading={picture}
					title={getSubjectName(t, pass)}
					subtitle={t("certificate.needsName")}
					onPress={() => setSelectedPass(pass)}
				/>
			))}
			{certificates.map((certificate) => (
				<LinkCard
					key={certificate.id}
					leading={picture}
					title={getSubjectName(t, certificate)}
					subtitle={formatDate(certificate.issueDate)}
					onPress={() => navigation.navigate("Certificate", { certificate })}
				/>
			))}
			{selectedPass && <IssueSheet subject={selectedPass} onClose={() => setSelectedPass(null)} />}
		</Stack>
	);
}
