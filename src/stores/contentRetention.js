import { groupCardMediaUrls } from "../domain/cardMedia";
import { isCollection, listEssentialMediaUrls } from "../domain/collections";
import { getLessonId } from "../domain/contentIds";
import { isLessonDone } from "../domain/courses";
import { listAllCourses } from "./catalogStore";

/**
 * @typedef {object} CardMedia The review cards' media of a lesson that is not downloaded.
 * @property {string} lessonId
 * @property {number} storedBytes The size of the files that only review cards use.
 * @property {number} missingCount The number of files that the device lacks.
 */

/**
 * Creates the rules for which text and media the device still needs.
 *
 * @param {object} dependencies
 * @param {() => string[]} dependencies.listReservedUrls The media that other stores rely on.
 */
export function createContentRetention({
	media,
	lessonFiles,
	catalog,
	progress,
	listReservedUrls,
}) {
	const listCourses = () => listAllCourses(catalog.getState().catalogs);
	const groupCardUrls = () => groupCardMediaUrls(progress.getState().progress.cards.values());

	function listCollectionLessonIds() {
		return listCourses()
			.filter(isCollection)
			.flatMap(({ lessons }) => lessons.map(({ id }) => id));
	}

	/** Resolves to the media that stays whether or not a review card uses it. */
	async function collectRetainedUrls(index, queuedIds) {
		const downloadedIds = Object.keys(index).filter((id) => index[id].hasMedia);
		return new Set([
			...(await lessonFiles.collectMediaUrls([...downloadedIds, ...queuedIds])),
			...(await lessonFiles.collectMediaUrls(listCollectionLessonIds(), listEssentialMediaUrls)),
			...listCourses().map(({ imageUrl }) => imageUrl),
			...listReservedUrls(),
		]);
	}

	return {
		/** A lesson keeps its text if it is finished, has a card or a favourite, or is in a collection. */
		listDiscardableTextIds(lessonIds) {
			const { lessons, cards, favoriteIds } = progress.getState().progress;
			const keptIds = new Set([
				...[...cards.keys(), ...favoriteIds].map(getLessonId),
				...listCollectionLessonIds(),
			]);
			return lessonIds.filter((id) => !isLessonDone(lessons, id) && !keptIds.has(id));
		},

		/** Resolves to the stored media that nothing needs once the lessons of `removedIds` are gone. */
		async listUnusedUrls({ index, queuedIds, removedIds }) {
			const storedUrls = await media.listUrls();
			const usedUrls = await collectRetainedUrls(index, queuedIds);
			for (const [lessonId, urls] of groupCardUrls()) {
				if (!removedIds.includes(lessonId)) urls.forEach((url) => usedUrls.add(url));
			}
			return storedUrls.filter((url) => !usedUrls.has(url));
		},

		/** @returns {Promise<CardMedia[]>} A file that several lessons share counts for the first. */
		async measureCardMedia(index) {
			const groups = [...groupCardUrls()].filter(([lessonId]) => !index[lessonId]?.hasMedia);
			if (groups.length === 0) return [];

			const storedUrls = new Set(await media.listUrls());
			const countedUrls = await collectRetainedUrls(index, []);
			return groups.map(([lessonId, cardUrls]) => {
				const urls = [...new Set(cardUrls)];
				const ownUrls = urls.filter((url) => storedUrls.has(url) && !countedUrls.has(url));
				ownUrls.forEach((url) => countedUrls.add(url));
				return {
					lessonId,
					storedBytes: ownUrls.reduce((sum, url) => sum + media.getByteCount(url), 0),
					missingCount: urls.filter((url) => !storedUrls.has(url)).length,
				};
			});
		},
	};
}
