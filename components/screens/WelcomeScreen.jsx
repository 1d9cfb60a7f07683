import { useSignIn } from "../../hooks/welcome/useSignIn";
import CodeStep from "../welcome/CodeStep";
import EmailStep from "../welcome/EmailStep";

export default function WelcomeScreen() {
	const signIn = useSignIn();
	return signIn.isCodeStep ? <CodeStep signIn={signIn} /> : <EmailStep signIn={signIn} />;
}
