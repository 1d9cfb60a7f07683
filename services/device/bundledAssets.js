import { Asset } from "expo-asset";

export const bundledAssets = {
	/** Resolves to a file URI of an asset that ships with the app. */
	async getUri(assetModule) {
		return (await Asset.fromModule(assetModule).downloadAsync()).localUri;
	},
};
