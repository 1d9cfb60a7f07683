import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import {
	useIsCertificateUnissued,
	useLevelCertificate,
} from "../../hooks/certificates/useLevelCertificate";
import { useLocale } from "../../hooks/app/useLocale";
import { TEST_FORMATS } from "../../src/domain/assessments";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

export default function ExamRow({ course, remainingCount }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const certificate = useLevelCertificate(course);
	const isUnissued = useIsCertificateUnissued(course);
	const { studyLang, level } = course;
	const rowProps = {
		title: t("exam.titles.level", { level }),
		leading: <PictureTile source={PICTURES.certificate} />,
	};

	if (certificate) {
		return (
			<LinkCard
				{...rowProps}
				tone="correct"
				icon="ribbon"
				subtitle={t("course.examPassed")}
				onPress={() => navigation.navigate("Certificate", { certificate })}
			/>
		);
	}
	if (isUnissued) {
		return (
			<LinkCard
				{...rowProps}
				tone="correct"
				subtitle={t("certificate.needsName")}
				onPress={() => navigation.navigate("Certificates")}
			/>
		);
	}
	const isLocked = remainingCount > 0;
	return (
		<LinkCard
			{...rowProps}
			tone={isLocked ? undefined : "accent"}
			subtitle={
				isLocked
					? t("course.examLocked", { count: remainingCount })
					: t("exam.format", TEST_FORMATS.level)
			}
			isLocked={isLocked}
			disabled={isLocked}
			onPress={() => navigation.navigate("ExamIntro", { kind: "level", studyLang, level })}
		/>
	);
}
