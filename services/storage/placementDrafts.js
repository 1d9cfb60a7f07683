/** Creates the storage of a placement test's answers, which the server receives only at the end. */
export function createPlacementDrafts(storage) {
	const getKey = (placementId) => `placement:${placementId}`;
	return {
		read: (placementId) => storage.readValue(getKey(placementId)),
		write: (placementId, answers) => storage.writeValue(getKey(placementId), answers),
		remove: (placementId) => storage.removeValues([getKey(placementId)]),
	};
}
