import { useLocale } from "../../hooks/app/useLocale";
import Badge from "../ui/Badge";
import Stack from "../ui/Stack";

/** One date of the week strip or the calendar. `children` is its caption. */
export default function StudyDay({ date, today, isStudied, text, children }) {
	const { t, formatDate } = useLocale();
	const label = t(isStudied ? "calendar.studiedOn" : "calendar.notStudiedOn", {
		date: formatDate(date),
	});
	const studiedProps = { surface: "primary", color: "onPrimary", icon: text ? undefined : "flame" };

	return (
		<Stack fill gap="xs" align="center" accessible aria-label={label}>
			<Badge
				size={32}
				text={text}
				color="secondaryText"
				isOutlined={date === today}
				{...(isStudied && studiedProps)}
			/>
			{children}
		</Stack>
	);
}
