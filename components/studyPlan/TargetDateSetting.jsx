import { useLocale } from "../../hooks/app/useLocale";
import { useToday } from "../../hooks/app/useNow";
import { useSheet } from "../../hooks/ui/useSheet";
import DateSheet from "../modals/DateSheet";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import LinkCard from "../ui/LinkCard";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

export default function TargetDateSetting({ choices: { goal, targetDate }, onSave, onRemove }) {
	const { t, formatDate } = useLocale();
	const today = useToday();
	const sheet = useSheet();
	const title = t(`goal.dateTitles.${goal}`);

	return (
		<Row gap="xs">
			<Stack fill>
				<LinkCard
					leading={<Icon name="calendar" color="accent" />}
					title={title}
					subtitle={targetDate ? formatDate(targetDate) : t("goal.noDate")}
					onPress={sheet.open}
				/>
			</Stack>
			{targetDate && (
				<IconButton
					icon="trash-outline"
					color="secondaryText"
					label={t("goal.removeDate")}
					onPress={onRemove}
				/>
			)}
			{sheet.isOpen && (
				<DateSheet
					title={title}
					minDate={today}
					initialValue={targetDate ?? today}
					onSave={onSave}
					onClose={sheet.close}
				/>
			)}
		</Row>
	);
}
