import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const pdf = {
	/** Resolves to a data URL of a bundled font, since iOS prints no local file that HTML refers to. */
	async getFontUrl(fontModule) {
		const { localUri } = await Asset.fromModule(fontModule).downloadAsync();
		return `data:font/ttf;base64,${await new File(localUri).base64()}`;
	},

	/** Prints `html` to an A4 PDF named `fileName` and opens the share sheet. */
	async share({ html, fileName }) {
		// Without textZoom, Android applies the system font scale and the page overflows.
		const { uri } = await printToFileAsync({ html, textZoom: 100, ...A4_SIZE_POINTS });
		const namedFile = new File(Paths.cache, fileName);
		await new File(uri).move(namedFile, { overwrite: true });
		await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
	},
};
