import { readdirSync, readFileSync } from "node:fs";
import { parse } from "yaml";

/** Parses a file of content/, with every scalar as a string, as the seed loader does. */
export function readSeedFile(path) {
	return parse(readFileSync(`content/${path}`, "utf8"), { schema: "failsafe" });
}

/** Returns the paths, relative to content/, of a language's files that match `pattern`. */
export function listSeedPaths(studyLang, pattern) {
	return readdirSync(`content/${studyLang}`, { recursive: true })
		.map((path) => `${studyLang}/${path}`)
		.filter((path) => pattern.test(path));
}
