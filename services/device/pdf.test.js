import { File, Paths } from "expo-file-system";
import { installNativeModules } from "../../tests/support/nativeModules";

function writeCacheFile(name, content) {
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	file.write(content);
	return file.uri;
}

const { ExpoPrint, ExpoSharing } = installNativeModules({
	ExpoAsset: { downloadAsync: async () => writeCacheFile("font.ttf", "font") },
	ExpoPrint: {
		printToFileAsync: jest.fn(async ({ html }) => ({ uri: writeCacheFile("print.pdf", html) })),
	},
	ExpoSharing: { shareAsync: jest.fn() },
});
const { pdf } = require("./pdf");

it("prints A4 without the system's font scale", async () => {
	await pdf.share({ html: "page", fileName: "A1.pdf" });

	expect(ExpoPrint.printToFileAsync).toHaveBeenLastCalledWith({
		html: "page",
		textZoom: 100,
		width: 595,
		height: 842,
	});
});

it("shares the latest PDF under its file name", async () => {
	await pdf.share({ html: "first", fileName: "A1.pdf" });
	await pdf.share({ html: "second", fileName: "A1.pdf" });

	const [uri, { mimeType }] = ExpoSharing.shareAsync.mock.lastCall;
	const file = new File(uri);
	expect([file.name, await file.text(), mimeType]).toEqual(["A1.pdf", "second", "application/pdf"]);
});

it("reads a bundled font as a data URL", async () => {
	expect(await pdf.getFontUrl(1)).toBe(`data:font/ttf;base64,${btoa("font")}`);
});
