import { useLocale } from "../../hooks/app/useLocale";
import { addMonths, getDayOfMonth, getMonth, listMonthDates } from "../../src/domain/dates";
import PickerSheet from "./PickerSheet";

const MONTH_COUNT = 18;

/** Picks a local date from `minDate` on. */
export default function DateSheet({ minDate, ...props }) {
	const { t, formatMonth } = useLocale();
	const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
		addMonths(getMonth(minDate), index),
	);
	const listAllowedDates = (month) => listMonthDates(month).filter((date) => date >= minDate);

	function findNearestDate(month, dayOfMonth) {
		const dates = listAllowedDates(month);
		return dates.find((date) => getDayOfMonth(date) >= dayOfMonth) ?? dates.at(-1);
	}

	function getColumns(selectedDate) {
		const dayOptions = listAllowedDates(getMonth(selectedDate)).map((date) => ({
			value: date,
			label: String(getDayOfMonth(date)),
		}));
		const monthOptions = months.map((month) => ({
			value: findNearestDate(month, getDayOfMonth(selectedDate)),
			label: formatMonth(month),
		}));
		return [
			{ label: t("common.day"), flex: 3, options: dayOptions },
			{ label: t("common.month"), flex: 5, options: monthOptions },
		];
	}

	return <PickerSheet getColumns={getColumns} {...props} />;
}
