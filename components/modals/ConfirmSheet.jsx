import { useAction } from "../../hooks/ui/useAction";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Sheet from "./Sheet";

/** Asks before `onConfirm` runs. It closes on success and stays open on failure. */
export default function ConfirmSheet({
	title,
	message,
	confirmLabel,
	cancelLabel,
	isDestructive,
	onConfirm,
	onClose,
	children,
}) {
	const { t } = useLocale();
	const [confirmAndClose, isPending] = useAction(async () => {
		await onConfirm();
		onClose();
	});

	const footer = (
		<>
			<Button
				variant={isDestructive ? "wrong" : "primary"}
				label={confirmLabel}
				isPending={isPending}
				onPress={confirmAndClose}
			/>
			<Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
		</>
	);
	return (
		<Sheet title={title} footer={footer} onClose={onClose}>
			<AppText color="secondaryText">{message}</AppText>
			{children}
		</Sheet>
	);
}
