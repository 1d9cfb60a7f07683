import { Directory, File, Paths } from "expo-file-system";
import { files } from "./files";

// The Jest preset runs expo-file-system on its own in-memory native module.
afterEach(() => jest.restoreAllMocks());

it("replaces a file in a new directory and leaves no temporary file", async () => {
	await files.write("replaced/lesson.json", "first");
	await files.write("replaced/lesson.json", "Çağrı");

	expect(await files.readText("replaced/lesson.json")).toBe("Çağrı");
	expect(await files.listNames("replaced")).toEqual(["lesson.json"]);
});

it("keeps the previous content when a write fails", async () => {
	await files.write("full/lesson.json", "first");
	jest.spyOn(File.prototype, "write").mockImplementation(() => {
		throw new Error("ENOSPC");
	});

	await expect(files.write("full/lesson.json", "second")).rejects.toThrow("ENOSPC");

	expect(await files.readText("full/lesson.json")).toBe("first");
});

it("reads the bytes of a file outside the document directory", async () => {
	const recording = new File(Paths.cache, "recording.m4a");
	recording.create();
	recording.write(Uint8Array.of(1, 2, 3));

	expect([...(await files.readBytes(recording.uri))]).toEqual([1, 2, 3]);
});

it("reads a removed file as null", async () => {
	await files.write("removed/lesson.json", "first");

	await files.removeDirectory("removed");

	expect(await files.readText("removed/lesson.json")).toBeNull();
});

it("finds a clip after the document directory has moved", async () => {
	await files.write("media/clip.mp3", "clip");
	const movedClip = new File(Paths.cache, "moved/media/clip.mp3");
	movedClip.create({ intermediates: true });

	jest.spyOn(Paths, "document", "get").mockReturnValue(new Directory(Paths.cache, "moved"));

	expect(files.findUri("media/clip.mp3")).toBe(movedClip.uri);
});
