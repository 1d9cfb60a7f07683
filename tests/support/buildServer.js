import { execFileSync } from "node:child_process";
import { SERVER_BINARY_PATH } from "./serverProcess";

/** Builds the dev server once, so that each test file only has to start it. */
export default function buildServer() {
	execFileSync("go", ["-C", "server", "build", "-o", SERVER_BINARY_PATH, "./dev"], {
		stdio: "inherit",
	});
}
