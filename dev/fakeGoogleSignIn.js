/** Creates a Google sign-in for `email`, whose token only the dev server accepts. */
export function createFakeGoogleSignIn(email) {
	return { isAvailable: true, requestIdToken: async () => `fake:${email}` };
}
