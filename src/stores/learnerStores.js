import { createLessonFiles } from "../../services/storage/lessonFiles";
import { createMediaCache } from "../../services/storage/mediaCache";
import { createPlacementDrafts } from "../../services/storage/placementDrafts";
import { createUserStorage } from "../../services/storage/userStorage";
import { openCatalogStore } from "./catalogStore";
import { openCertificateStore } from "./certificateStore";
import { openDownloadStore } from "./downloadStore";
import { openEntitlementStore } from "./entitlementStore";
import { openExamAnswerStore } from "./examAnswerStore";
import { openLessonStore } from "./lessonStore";
import { createPhraseStore } from "./phraseStore";
import { openProgressStore } from "./progressStore";
import { openRunningTestStore } from "./runningTestStore";

/** Loads one learner's stores from the device. A session gets new ones, so none outlives its user. */
export async function openLearnerStores({ services, api, user, saveToken }) {
	const { clock, crypto } = services;
	const storage = createUserStorage(services, user.id);
	const media = createMediaCache({ storage, api, crypto });
	const lessonFiles = createLessonFiles({ storage, media, api, crypto });
	const billing = services.createBilling(api);

	const [progress, catalog, entitlement, certificates, examAnswers, runningTest] =
		await Promise.all([
			openProgressStore({ storage, api, clock, crypto, user, saveToken }),
			openCatalogStore({ storage, api }),
			openEntitlementStore({ storage, billing, clock }),
			openCertificateStore({ storage, api }),
			openExamAnswerStore({ storage, api }),
			openRunningTestStore({ storage, clock }),
		]);
	const lessons = await openLessonStore({ storage, api, media, lessonFiles, catalog, progress });
	const downloads = await openDownloadStore({ storage, lessons, catalog });
	const phrases = createPhraseStore({ lessonFiles });

	return {
		api,
		billing,
		storage,
		media,
		placementDrafts: createPlacementDrafts(storage),
		stores: {
			progress,
			catalog,
			entitlement,
			certificates,
			examAnswers,
			runningTest,
			lessons,
			downloads,
			phrases,
		},
	};
}
