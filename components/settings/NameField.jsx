import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import FormField from "../ui/FormField";

/** The form field of the User's `displayName` or `certificateName`, with its hint. */
export default function NameField({ control, field, onSubmit }) {
	const { t } = useLocale();
	return (
		<>
			<FormField
				control={control}
				name={field}
				label={t(`names.${field}.label`)}
				autoFocus
				autoCapitalize="words"
				autoComplete="name"
				autoCorrect={false}
				returnKeyType="done"
				onSubmitEditing={onSubmit}
			/>
			<AppText variant="small" color="secondaryText">
				{t(`names.${field}.hint`)}
			</AppText>
		</>
	);
}
