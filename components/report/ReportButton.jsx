import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ReportSheet from "./ReportSheet";

/**
 * The flag that reports a problem in one of `items`. `isLink` adds its label. It is
 * disabled without items, as for the learner's own phrase.
 */
export default function ReportButton({ items, isLink }) {
	const { t } = useLocale();
	const sheet = useSheet();
	const buttonProps = {
		icon: "flag-outline",
		label: t("report.title"),
		disabled: items.length === 0,
		onPress: sheet.open,
	};

	return (
		<>
			{isLink ? (
				<Button variant="link" {...buttonProps} />
			) : (
				<IconButton size={22} color="secondaryText" {...buttonProps} />
			)}
			{sheet.isOpen && <ReportSheet items={items} onClose={sheet.close} />}
		</>
	);
}
