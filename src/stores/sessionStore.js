import { createStore } from "zustand/vanilla";
import { removeSnapshot } from "../../services/storage/snapshotFile";
import { openLearnerStores } from "./learnerStores";
import { createRevocationQueue } from "./revocationQueue";

/** @import { Services } from "../../services/createServices" */
/** @import { StoreDependencies } from "./dependencies" */

/**
 * Creates the store that signs in and out, and holds the signed-in learner's stores.
 *
 * @param {Services} services
 * @param {StoreDependencies["connection"]} connection
 */
export function createSessionStore(services, connection) {
	const onReachabilityChange = connection.getState().setReachable;
	const { account } = services.createApi({ onReachabilityChange });
	const revocations = createRevocationQueue(services, connection);

	return createStore((set, get) => {
		/** Opens the learner's local data. It makes no request. */
		async function openSession({ token, user }) {
			let currentToken = token;
			const getToken = () => currentToken;
			const api = services.createApi({
				onReachabilityChange,
				getToken,
				onUnauthorized: (code) => get().learner?.api === api && closeSession(code),
			});

			async function saveToken(renewedToken) {
				// A response that arrives after sign-out must not store the session again.
				if (get().learner?.api !== api) return;
				try {
					await services.credentials.write({ token: renewedToken, user });
					currentToken = renewedToken;
				} catch {
					// The old token stays valid, and the next sync with it brings another renewal.
				}
			}

			const learner = await openLearnerStores({ services, api, user, saveToken });
			set({ learner: { ...learner, getToken }, endReason: null, lastEmail: user.email });
		}

		async function startSession(session) {
			await services.credentials.write(session);
			await openSession(session);
		}

		/** The queue and the downloads stay on the device unless the account is gone. */
		async function closeSession(endReason) {
			const { storage } = get().learner;
			storage.close();
			set({ learner: null, endReason });
			if (endReason === "account_deleted") await storage.erase();
			await services.credentials.remove();
			await services.reminders.cancel();
		}

		return {
			/** @type {Awaited<ReturnType<typeof openLearnerStores>> | null} */
			learner: null,
			/** @type {"unauthorized" | "account_deleted" | null} */
			endReason: null,
			lastEmail: "",

			async restore() {
				const [session] = await Promise.all([services.credentials.read(), revocations.load()]);
				if (session) await openSession(session);
			},

			startRevocations: revocations.start,

			sendSignInCode: account.sendSignInCode,

			async signInWithCode(email, code) {
				await startSession(await account.verifySignInCode(email, code));
			},

			async signInWithGoogle() {
				const idToken = await services.googleSignIn.requestIdToken();
				if (idToken) await startSession(await account.verifyGoogleToken(idToken));
			},

			async signOut() {
				const { getToken, storage } = get().learner;
				await removeSnapshot(storage);
				await revocations.add(getToken());
				await closeSession(null);
			},

			async deleteAccount() {
				await get().learner.api.account.deleteAccount();
				// A concurrent request may have closed the session already.
				if (get().learner) await closeSession("account_deleted");
			},
		};
	});
}
