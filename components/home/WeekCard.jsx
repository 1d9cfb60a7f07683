import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useToday } from "../../hooks/app/useNow";
import { useStudyPlan } from "../../hooks/studyPlan/useStudyPlan";
import { listWeekDates } from "../../src/domain/dates";
import AppText from "../ui/AppText";
import Label from "../ui/Label";
import ListGroup from "../ui/ListGroup";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import PlanRow from "./PlanRow";
import StudyDay from "./StudyDay";

/** This week's study days, with the study plan's one-line status. */
export default function WeekCard() {
	const navigation = useNavigation();
	const { t, formatWeekday } = useLocale();
	const today = useToday();
	const plan = useStudyPlan();
	const studyDates = useAppStore("progress", (state) => state.progress.studyDates);

	return (
		<ListGroup>
			<Stack gap="sm" style={styles.week}>
				<Label>{t("home.thisWeek")}</Label>
				<Row gap="xs">
					{listWeekDates(today).map((date) => (
						<StudyDay key={date} date={date} today={today} isStudied={studyDates.has(date)}>
							<AppText variant="caption" color="secondaryText">
								{formatWeekday(date)}
							</AppText>
						</StudyDay>
					))}
				</Row>
			</Stack>
			<PlanRow plan={plan} onPress={() => navigation.navigate("StudyPlan")} />
		</ListGroup>
	);
}

const styles = StyleSheet.create({ week: { paddingVertical: SPACING.md } });
