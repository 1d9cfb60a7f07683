import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { RADIUS, SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import CountBar from "../ui/CountBar";
import Gradient from "../ui/Gradient";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";

/** Leads to My interview, and shows how many answers are prepared. */
export default function InterviewCard() {
	const navigation = useNavigation();
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { preparedCount, questionCount } = useInterviewProgress();

	return (
		<Touchable onPress={() => navigation.navigate("MyInterview")} style={styles.card}>
			<Gradient name="interview" />
			<Row>
				{!isCompact && <PictureTile source={PICTURES.dialogue} size={56} />}
				<Stack fill gap="xs">
					<AppText variant="cardTitle" color="onGradient">
						{t("interview.title")}
					</AppText>
					<AppText variant="small" color="onGradient">
						{t("interview.subtitle")}
					</AppText>
				</Stack>
			</Row>
			{questionCount > 0 && (
				<CountBar value={preparedCount} max={questionCount} color="onGradient" />
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.xl, overflow: "hidden" },
});
