import { useLocale } from "../../hooks/useLocale";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { signInCodeSchema } from "../../src/domain/formSchemas";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

export default function CodeForm({ signIn }) {
	const { t } = useLocale();
	const { control, submitForm, isSubmitting } = useValidatedForm({
		schema: signInCodeSchema,
		defaultValues: { code: "" },
		onSubmit: ({ code }) => signIn.verifyCode(code),
	});

	return (
		<Stack>
			<Notice icon="mail" message={t("welcome.codeSent", { email: signIn.email })} />
			<FormField
				control={control}
				name="code"
				label={t("welcome.code")}
				icon="keypad-outline"
				autoFocus
				inputMode="numeric"
				autoComplete="one-time-code"
				textContentType="oneTimeCode"
				onSubmitEditing={submitForm}
			/>
			<Button label={t("welcome.signIn")} isPending={isSubmitting} onPress={submitForm} />
			<Row wrap gap="xs" justify="center">
				<Button
					variant="link"
					label={t("welcome.resendCode")}
					isPending={signIn.isResending}
					onPress={signIn.resendCode}
				/>
				<Button variant="link" label={t("welcome.changeEmail")} onPress={signIn.editEmail} />
			</Row>
		</Stack>
	);
}
