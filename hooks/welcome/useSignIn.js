import { useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useAction } from "../ui/useAction";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToast } from "../ui/useToast";

/** Returns the state and actions of the two sign-in steps: the address, then the code. */
export function useSignIn() {
	const { googleSignIn } = useAppContext().services;
	const { t, language } = useLocale();
	const { showToast } = useToast();
	const session = useAppStore("session");
	const [email, setEmail] = useState(session.endReason === "unauthorized" ? session.lastEmail : "");
	const [isCodeSent, setIsCodeSent] = useState(false);

	const [signInWithGoogle, isGooglePending] = useAction(session.signInWithGoogle);
	const [resendCode, isResending] = useAction(async () => {
		await session.sendSignInCode(email, language);
		showToast("correct", t("welcome.codeResent"));
	});

	async function sendCode(address) {
		await session.sendSignInCode(address, language);
		setEmail(address);
		setIsCodeSent(true);
	}

	// Android's back button returns from the code to the address.
	useEffect(() => {
		if (!isCodeSent) return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			setIsCodeSent(false);
			return true;
		});
		return () => subscription.remove();
	}, [isCodeSent]);

	return {
		email,
		isCodeSent,
		endReason: session.endReason,
		sendCode,
		resendCode,
		isResending,
		verifyCode: (code) => session.signInWithCode(email, code),
		editEmail: () => setIsCodeSent(false),
		isGoogleAvailable: googleSignIn.isAvailable,
		signInWithGoogle,
		isGooglePending,
	};
}
