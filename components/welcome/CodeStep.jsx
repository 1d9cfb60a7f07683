import { useLocale } from "../../hooks/app/useLocale";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { signInCodeSchema } from "../../src/domain/formSchemas";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import Screen from "../ui/Screen";

export default function CodeStep({ signIn }) {
	const { t } = useLocale();
	const { control, submitForm, isSubmitting } = useValidatedForm({
		schema: signInCodeSchema,
		defaultValues: { code: "" },
		onSubmit: ({ code }) => signIn.verifyCode(code),
	});

	return (
		<Screen
			footer={<Button label={t("welcome.signIn")} isPending={isSubmitting} onPress={submitForm} />}
		>
			<PageTitle
				title={t("welcome.checkInbox")}
				subtitle={t("welcome.codeSent", { email: signIn.email })}
			/>
			<FormField
				control={control}
				name="code"
				label={t("welcome.code")}
				icon="keypad-outline"
				autoFocus
				inputMode="numeric"
				autoComplete="one-time-code"
				textContentType="oneTimeCode"
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<Row wrap gap="xs" justify="center">
				<Button
					variant="link"
					label={t("welcome.resendCode")}
					isPending={signIn.isResending}
					onPress={signIn.resendCode}
				/>
				<Button variant="link" label={t("welcome.changeEmail")} onPress={signIn.editEmail} />
			</Row>
			<Notice icon="mail" message={t("welcome.spamHint")} />
		</Screen>
	);
}
