import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { nameSchemas } from "../../src/domain/formSchemas";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Sheet from "./Sheet";

/** Edits the User's `displayName` or `certificateName`, whichever `field` names. */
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
			<FormField
				control={control}
				name={field}
				label={t(`names.${field}.label`)}
				autoFocus
				autoCapitalize="words"
				autoComplete="name"
				autoCorrect={false}
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<AppText variant="small" color="secondaryText">
				{t(`names.${field}.hint`)}
			</AppText>
		</Sheet>
	);
}
