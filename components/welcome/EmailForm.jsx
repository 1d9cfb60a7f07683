import { useLocale } from "../../hooks/useLocale";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { emailSchema } from "../../src/domain/formSchemas";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import { VERBATIM_INPUT_PROPS } from "../ui/TextField";

export default function EmailForm({ signIn }) {
	const { t } = useLocale();
	const { control, submitForm, isSubmitting } = useValidatedForm({
		schema: emailSchema,
		defaultValues: { email: signIn.email },
		onSubmit: ({ email }) => signIn.sendCode(email),
	});

	return (
		<Stack>
			{signIn.endReason && <Notice message={t(`errors.${signIn.endReason}`)} />}
			<FormField
				{...VERBATIM_INPUT_PROPS}
				control={control}
				name="email"
				label={t("welcome.email")}
				icon="mail-outline"
				placeholder={t("welcome.emailPlaceholder")}
				inputMode="email"
				autoComplete="email"
				returnKeyType="send"
				onSubmitEditing={submitForm}
			/>
			<Button label={t("welcome.sendCode")} isPending={isSubmitting} onPress={submitForm} />
			{signIn.isGoogleAvailable && (
				<Button
					variant="secondary"
					icon="logo-google"
					label={t("welcome.google")}
					isPending={signIn.isGooglePending}
					onPress={signIn.signInWithGoogle}
				/>
			)}
			<AppText variant="caption" color="secondaryText" align="center">
				{t("welcome.accountHint")}
			</AppText>
		</Stack>
	);
}
