import { Paths } from "expo-file-system";
import { files } from "./files";

jest.mock("expo-file-system", () => ({
	Paths: {},
	File: class FakeFile {
		exists = true;
		constructor(...segments) {
			this.uri = segments.join("/");
		}
	},
}));

it("finds a clip after the document directory has moved", () => {
	Paths.document = "file:///old";
	files.findUri("media/clip.mp3");
	Paths.document = "file:///new";
	expect(files.findUri("media/clip.mp3")).toBe("file:///new/media/clip.mp3");
});
