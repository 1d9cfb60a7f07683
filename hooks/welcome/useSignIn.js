import { useEffect, useState } from "react";
import { BackHandler } from "react-native";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useAction } from "../ui/useAction";
import { useToast } from "../ui/useToast";

/** Returns the state and actions of the two sign-in steps: the address, then the code. */
export function useSignIn() {
	const { googleSignIn } = useAppContext().services;
	const { t, language } = useLocale();
	const { showToast } = useToast();
	const session = useAppStore("session");
	const { codeRequest, requestCode } = useAppStore("signIn");
	const [isEditingEmail, setIsEditingEmail] = useState(false);
	const isCodeStep = codeRequest !== null && !isEditingEmail;
	const email =
		codeRequest?.email ?? (session.endReason === "unauthorized" ? session.lastEmail : "");

	const [signInWithGoogle, isGooglePending] = useAction(session.signInWithGoogle);
	const [resendCode, isResending] = useAction(async () => {
		const outcome = await requestCode(email, language);
		if (outcome === "sent") showToast("correct", t("welcome.codeResent"));
	});

	async function sendCode(address) {
		await requestCode(address, language);
		setIsEditingEmail(false);
	}

	// Android's back button returns from the code to the address.
	useEffect(() => {
		if (!isCodeStep) return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			setIsEditingEmail(true);
			return true;
		});
		return () => subscription.remove();
	}, [isCodeStep]);

	return {
		email,
		codeRequest,
		isCodeStep,
		endReason: session.endReason,
		sendCode,
		resendCode,
		isResending,
		verifyCode: (code) => session.signInWithCode(email, code),
		editEmail: () => setIsEditingEmail(true),
		returnToCode: () => setIsEditingEmail(false),
		isGoogleAvailable: googleSignIn.isAvailable,
		signInWithGoogle,
		isGooglePending,
	};
}
