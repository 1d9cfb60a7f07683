import { useLocale } from "../../hooks/app/useLocale";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { signInCodeSchema } from "../../src/domain/formSchemas";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import CodeRequestNotice from "./CodeRequestNotice";

export default function CodeStep({ signIn }) {
	const { t } = useLocale();
	const { email, outcome } = signIn.codeRequest;
	const { control, submitForm, clearErrors, isSubmitting } = useValidatedForm({
		schema: signInCodeSchema,
		defaultValues: { code: "" },
		onSubmit: ({ code }) => signIn.verifyCode(code),
	});

	function resendCode() {
		clearErrors();
		return signIn.resendCode();
	}

	return (
		<Screen
			footer={<Button label={t("welcome.signIn")} isPending={isSubmitting} onPress={submitForm} />}
		>
			<PageTitle
				title={t("welcome.checkInbox")}
				subtitle={t(outcome === "sent" ? "welcome.codeSent" : "welcome.enterCode", { email })}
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
			<CodeRequestNotice codeRequest={signIn.codeRequest} />
			<Row wrap gap="xs" justify="center">
				<Button
					variant="link"
					label={t("welcome.resendCode")}
					isPending={signIn.isResending}
					onPress={resendCode}
				/>
				<Button variant="link" label={t("welcome.changeEmail")} onPress={signIn.editEmail} />
			</Row>
			{outcome === "sent" && <Notice icon="mail" message={t("welcome.spamHint")} />}
		</Screen>
	);
}
