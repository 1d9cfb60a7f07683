import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import { AppError } from "../../src/domain/appError";

/**
 * Creates Google sign-in (authorization code with PKCE).
 *
 * @param {{clientId?: string, applicationId: string}} config
 */
export function createGoogleSignIn({ clientId, applicationId }) {
	const redirectUri = `${applicationId}:/oauthredirect`;

	return {
		isAvailable: Boolean(clientId),

		/** @returns {Promise<string | null>} Null when the learner cancels. */
		async requestIdToken() {
			const scopes = ["openid", "email", "profile"];
			const request = new AuthRequest({
				clientId,
				redirectUri,
				scopes,
				prompt: Prompt.SelectAccount,
			});
			const result = await request.promptAsync(discovery);
			if (result.type === "error") throwSignInError(result.error);
			if (result.type !== "success") return null;

			const extraParams = { code_verifier: request.codeVerifier };
			const exchange = { clientId, redirectUri, code: result.params.code, extraParams };
			return (await exchangeCodeAsync(exchange, discovery).catch(throwSignInError)).idToken;
		},
	};
}

function throwSignInError(cause) {
	throw new AppError("invalid_id_token", "Google authorization failed", { cause });
}
