import { createLessonFiles } from "../../services/storage/lessonFiles";
import { createMediaCache } from "../../services/storage/mediaCache";
import { createUserStorage } from "../../services/storage/userStorage";
import { createBackgroundSync } from "./backgroundSync";
import { openCatalogStore } from "./catalogStore";
import { openCertificateStore } from "./certificateStore";
import { createContentRetention } from "./contentRetention";
import { openDownloadStore } from "./downloadStore";
import { openEntitlementStore } from "./entitlementStore";
import { openExamStore } from "./examStore";
import { openLessonStore } from "./lessonStore";
import { createPhraseStore } from "./phraseStore";
import { openPlacementStore } from "./placementStore";
import { openProgressStore } from "./progressStore";
import { openRecordingStore } from "./recordingStore";

/** @import { Api } from "../../services/api/createApi" */
/** @import { Services } from "../../services/createServices" */
/** @import { User } from "../../services/api/schema" */

/**
 * Loads one learner's stores from the device. A session gets new ones, so none outlives its user.
 *
 * @param {{services: Services, api: Api, user: User, saveToken: (token: string) => Promise<void>}} session
 */
export async function openLearnerStores({ services, api, user, saveToken }) {
	const { clock, crypto } = services;
	const storage = createUserStorage(services, user.id);
	const media = createMediaCache({ storage, api, crypto });
	const lessonFiles = createLessonFiles({ storage, media, api, crypto });
	const billing = services.createBilling(api);
	const backgroundSync = createBackgroundSync({ api, clock });
	const requestSync = () => backgroundSync.requestRun("progress");
	const requestDownload = () => backgroundSync.requestRun("downloads");

	const [progress, catalog, entitlement, certificates, recordings] = await Promise.all([
		openProgressStore({ storage, lessonFiles, api, clock, crypto, user, saveToken, requestSync }),
		openCatalogStore({ storage, api }),
		openEntitlementStore({ storage, billing, clock }),
		openCertificateStore({ storage, api, clock }),
		openRecordingStore({ storage, files: services.files }),
	]);
	const { requestRun } = backgroundSync;
	const exams = await openExamStore({ storage, api, media, clock, progress, requestRun });
	const placement = await openPlacementStore({ storage, api, progress });
	const retention = createContentRetention({
		media,
		lessonFiles,
		catalog,
		progress,
		listReservedUrls: exams.getState().listClipUrls,
	});
	const lessons = await openLessonStore({
		storage,
		api,
		media,
		lessonFiles,
		retention,
		progress,
		requestMedia: (lessonId) => downloads.getState().enqueueJobs([{ lessonId, kind: "media" }]),
	});
	const downloads = await openDownloadStore({ storage, lessons, catalog, requestDownload });
	const phrases = createPhraseStore({ lessonFiles });

	return {
		api,
		backgroundSync,
		billing,
		storage,
		media,
		stores: {
			progress,
			catalog,
			entitlement,
			certificates,
			exams,
			placement,
			lessons,
			downloads,
			phrases,
			recordings,
		},
	};
}
