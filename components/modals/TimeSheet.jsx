import { useLocale } from "../../hooks/app/useLocale";
import { padTwoDigits } from "../../src/locales/formatters";
import PickerSheet from "./PickerSheet";

const listNumbers = (length) => Array.from({ length }, (_, index) => padTwoDigits(index));

/** Picks an "HH:MM" time. */
export default function TimeSheet(props) {
	const { t } = useLocale();

	function getColumns(time) {
		const [hour, minute] = time.split(":");
		return [
			{
				label: t("common.hour"),
				options: listNumbers(24).map((label) => ({ label, value: `${label}:${minute}` })),
			},
			{
				label: t("common.minute"),
				options: listNumbers(60).map((label) => ({ label, value: `${hour}:${label}` })),
			},
		];
	}

	return <PickerSheet getColumns={getColumns} {...props} />;
}
