import { useLocale } from "../../hooks/app/useLocale";
import { getDayOfMonth } from "../../src/domain/dates";
import Badge from "../ui/Badge";
import Stack from "../ui/Stack";

/** One date of the calendar. */
export default function StudyDay({ date, today, isStudied }) {
	const { t, formatDate } = useLocale();
	const label = t(isStudied ? "calendar.studiedOn" : "calendar.notStudiedOn", {
		date: formatDate(date),
	});

	return (
		<Stack fill align="center" accessible aria-label={label}>
			<Badge
				size={32}
				text={getDayOfMonth(date)}
				color="secondaryText"
				isOutlined={date === today}
				{...(isStudied && { surface: "primary", color: "onPrimary" })}
			/>
		</Stack>
	);
}
