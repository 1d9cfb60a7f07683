import { ignoreAppError } from "../../src/domain/appError";
import { summarizeQueue } from "../../src/domain/downloadQueue";
import { listMediaUrls } from "../../src/domain/lessonItems";
import { createLearner } from "./fakeDevice";
import { openStores } from "./storeDriver";
import { neverReply } from "./transports";

/** Opens a new learner's stores with the catalog loaded and no request recorded. */
export async function openLearnerWithCatalog(server, settings) {
	const { account, device } = await createLearner(server, settings);
	const stores = await openStores(device);
	await stores.catalog.getState().refresh();
	await stores.entitlement.getState().refresh();
	device.requestedPaths = [];
	return { account, device, stores };
}

/** Runs the download queue until it is empty, paused or waiting for a retry. */
export function processQueue({ downloads }) {
	return downloads.getState().processQueue().catch(ignoreAppError);
}

export async function downloadLessons(stores, lessonIds) {
	await stores.downloads.getState().enqueue(lessonIds);
	await processQueue(stores);
}

export function getQueueSummary({ downloads }, lessonIds) {
	return summarizeQueue(downloads.getState().queue, lessonIds);
}

/** Returns the lessons that are marked as downloaded. */
export function listInstalledIds({ lessons }) {
	const { index } = lessons.getState();
	return Object.keys(index).filter((id) => index[id].hasMedia);
}

/** Resolves to the media of a stored lesson that the device lacks. */
export async function listMissingUrls({ lessons, session }, lessonId) {
	const { media } = session.getState().learner;
	const lesson = await lessons.getState().readLesson(lessonId);
	return listMediaUrls(lesson).filter((url) => !media.findUri(url));
}

/** Leaves the next request whose URL contains `urlPart` unanswered, and resolves when it is sent. */
export function stallNextRequest(device, urlPart) {
	return new Promise((resolve) => {
		device.transport = (request) => {
			if (!request.url.includes(urlPart)) return fetch(request);
			device.transport = fetch;
			resolve(request);
			return neverReply(request);
		};
	});
}

export async function replyWithNotFound() {
	return Response.json({ code: "not_found", message: "no such file" }, { status: 404 });
}
