import { Asset } from "expo-asset";
import { DICTATION_CLIPS } from "../../assets/dictation/clips";

/** A phone build contains the dictation clips. A browser must load them before it goes offline. */
export function createBrowserAssets() {
	const urisByModule = new Map();

	async function getUri(assetModule) {
		if (!urisByModule.has(assetModule)) {
			const response = await fetch(Asset.fromModule(assetModule).uri);
			urisByModule.set(assetModule, URL.createObjectURL(await response.blob()));
		}
		return urisByModule.get(assetModule);
	}

	async function loadClips() {
		for (const clip of Object.values(DICTATION_CLIPS).flat()) await getUri(clip);
	}

	// A clip that fails here is fetched again when it is played.
	loadClips().catch(() => {});
	return { getUri };
}
