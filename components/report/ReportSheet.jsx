import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useReportForm } from "../../hooks/report/useReportForm";
import { listReportReasons } from "../../src/domain/reports";
import Sheet from "../modals/Sheet";
import Button from "../ui/Button";
import ChoiceCard from "../ui/ChoiceCard";
import FormField from "../ui/FormField";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";

/** Asks which of `items` has a problem, if there are several, and then what it is. */
export default function ReportSheet({ items, onClose }) {
	const { t } = useLocale();
	const [item, setItem] = useState(items.length === 1 ? items[0] : undefined);
	const { control, reason, setReason, submitForm, isSubmitting, isDirty } = useReportForm(
		item?.id,
		onClose,
	);

	if (!item) {
		return (
			<Sheet title={t("report.whichItem")} onClose={onClose}>
				<ListGroup>
					{items.map((candidate) => (
						<ListRow
							key={candidate.id}
							title={candidate.textTarget}
							onPress={() => setItem(candidate)}
						/>
					))}
				</ListGroup>
			</Sheet>
		);
	}

	const footer = (
		<Button
			label={t("report.send")}
			disabled={!reason}
			isPending={isSubmitting}
			onPress={submitForm}
		/>
	);
	return (
		<Sheet title={t("report.title")} footer={footer} isPersistent={isDirty} onClose={onClose}>
			{items.length > 1 && (
				<StudyText variant="small" color="secondaryText" numberOfLines={2}>
					{item.textTarget}
				</StudyText>
			)}
			<Stack gap="sm" role="radiogroup">
				{listReportReasons(item).map((option) => (
					<ChoiceCard
						key={option}
						title={t(`report.reasons.${option}`)}
						isSelected={option === reason}
						onPress={() => setReason(option)}
					/>
				))}
			</Stack>
			<FormField
				control={control}
				name="note"
				label={t("report.note")}
				placeholder={t("report.notePlaceholder")}
				multiline
				height={84}
				textAlignVertical="top"
			/>
		</Sheet>
	);
}
