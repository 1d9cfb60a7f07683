import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { nameSchemas } from "../../src/domain/formSchemas";
import NameField from "../settings/NameField";
import Button from "../ui/Button";
import Sheet from "./Sheet";

/** Edits the name in the User's `field`. */
export default function NameSheet({ field, onSave, onClose }) {
	const { t } = useLocale();
	const user = useUser();
	const { control, submitForm, isSubmitting, isDirty } = useValidatedForm({
		schema: nameSchemas[field],
		defaultValues: { [field]: user[field] },
		async onSubmit(values) {
			await onSave(values[field]);
			onClose();
		},
	});

	return (
		<Sheet
			title={t(`names.${field}.title`)}
			footer={<Button label={t("common.save")} isPending={isSubmitting} onPress={submitForm} />}
			isPersistent={isDirty}
			onClose={onClose}
		>
			<NameField control={control} field={field} onSubmit={submitForm} />
		</Sheet>
	);
}
