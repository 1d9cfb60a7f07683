import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useToday } from "../../hooks/app/useNow";
import { addMonths, getMonth, listMonthWeeks } from "../../src/domain/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import StudyDay from "./StudyDay";

export default function StudyCalendar() {
	const { t, formatMonth, formatWeekday } = useLocale();
	const today = useToday();
	const studyDates = useAppStore("progress", (state) => state.progress.studyDates);
	const [month, setMonth] = useState(getMonth(today));
	const weeks = listMonthWeeks(month);

	return (
		<Card style={styles.calendar}>
			<Row justify="space-between">
				<IconButton
					icon="chevron-back"
					size={20}
					label={t("calendar.previousMonth")}
					onPress={() => setMonth(addMonths(month, -1))}
				/>
				<AppText variant="strong" align="center">
					{formatMonth(month)}
				</AppText>
				<IconButton
					icon="chevron-forward"
					size={20}
					label={t("calendar.nextMonth")}
					disabled={month >= getMonth(today)}
					onPress={() => setMonth(addMonths(month, 1))}
				/>
			</Row>
			<Row gap="xs" aria-hidden>
				{weeks[0].map((date) => (
					<Stack key={date} fill>
						<AppText variant="caption" color="secondaryText" align="center">
							{formatWeekday(date)}
						</AppText>
					</Stack>
				))}
			</Row>
			{weeks.map((dates) => (
				<Row key={dates[0]} gap="xs">
					{dates.map((date) =>
						getMonth(date) === month ? (
							<StudyDay key={date} date={date} today={today} isStudied={studyDates.has(date)} />
						) : (
							<Stack key={date} fill />
						),
					)}
				</Row>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	calendar: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
});
