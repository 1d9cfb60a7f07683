import { useNavigation } from "@react-navigation/native";
import { useAppContext } from "../app/useAppContext";
import { useUpdateUser } from "../app/useUser";

/** Returns a function that sets `certificateName`, issues a passed exam's certificate and opens it. */
export function useCertificateIssue() {
	const navigation = useNavigation();
	const { progress, certificates } = useAppContext().stores;
	const updateUser = useUpdateUser();

	return async function issueCertificate(languageLevel, certificateName) {
		await updateUser({ certificateName });
		await progress.getState().sync();
		const certificate = await certificates.getState().issue(languageLevel);
		navigation.navigate("Certificate", { certificate });
	};
}
