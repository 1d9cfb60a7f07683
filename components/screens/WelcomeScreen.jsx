import { useLocale } from "../../hooks/useLocale";
import { useSignIn } from "../../hooks/useSignIn";
import Screen from "../ui/Screen";
import BrandHeader from "../welcome/BrandHeader";
import CodeForm from "../welcome/CodeForm";
import EmailForm from "../welcome/EmailForm";
import LanguageSwitch from "../welcome/LanguageSwitch";

export default function WelcomeScreen() {
	const { t } = useLocale();
	const signIn = useSignIn();

	return (
		<Screen>
			<BrandHeader caption={t("welcome.tagline")} />
			{signIn.isCodeSent ? <CodeForm signIn={signIn} /> : <EmailForm signIn={signIn} />}
			<LanguageSwitch />
		</Screen>
	);
}
