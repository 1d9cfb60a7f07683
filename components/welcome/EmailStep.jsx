import { View } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { emailSchema } from "../../src/domain/formSchemas";
import PageLinks from "../support/PageLinks";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import { VERBATIM_INPUT_PROPS } from "../ui/TextField";
import BrandHeader from "./BrandHeader";
import LanguageSwitch from "./LanguageSwitch";

export default function EmailStep({ signIn }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { control, submitForm, isSubmitting } = useValidatedForm({
		schema: emailSchema,
		defaultValues: { email: signIn.email },
		onSubmit: ({ email }) => signIn.sendCode(email),
	});

	// The field comes last, so that it stays in view above the keyboard.
	return (
		<Screen
			followsEnd
			header={<LanguageSwitch />}
			footer={
				<>
					<Button label={t("welcome.sendCode")} isPending={isSubmitting} onPress={submitForm} />
					{signIn.codeRequest && (
						<Button variant="link" label={t("welcome.haveCode")} onPress={signIn.returnToCode} />
					)}
				</>
			}
		>
			<BrandHeader caption={isCompact ? undefined : t("welcome.tagline")} />
			<View>
				{signIn.endReason ? (
					<Notice message={t(`errors.${signIn.endReason}`)} />
				) : (
					<AppText variant="caption" color="secondaryText" align="center">
						{t("welcome.accountHint")}
					</AppText>
				)}
				<PageLinks />
			</View>
			{signIn.isGoogleAvailable && (
				<Button
					variant="secondary"
					icon="logo-google"
					label={t("welcome.google")}
					isPending={signIn.isGooglePending}
					onPress={signIn.signInWithGoogle}
				/>
			)}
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
		</Screen>
	);
}
