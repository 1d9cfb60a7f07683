import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useExamCertificate } from "../../hooks/certificates/useExamCertificate";
import { useLocale } from "../../hooks/app/useLocale";
import { getBankKey, TEST_FORMATS } from "../../src/domain/assessments";
import { getExamTitle } from "../../src/locales/examNames";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

export default function ExamRow({ course, remainingCount }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { certificate, isPassed } = useExamCertificate(course);
	const bankKey = getBankKey(course);
	const rowProps = {
		title: getExamTitle(t, course),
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
	if (isPassed) {
		return (
			<LinkCard
				{...rowProps}
				tone="correct"
				subtitle={t("certificate.needsName")}
				onPress={() => navigation.navigate("ExamIntro", bankKey)}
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
					: t("exam.format", TEST_FORMATS[bankKey.kind])
			}
			isLocked={isLocked}
			disabled={isLocked}
			onPress={() => navigation.navigate("ExamIntro", bankKey)}
		/>
	);
}
