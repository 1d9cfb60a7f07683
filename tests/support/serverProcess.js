import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const SERVER_BINARY_PATH = path.resolve("build/dev-server");

/** Starts the dev server on a free port; by default with the fixture courses in its own database. */
export async function startServer(serverArguments = ["-fixture"]) {
	const child = spawn(SERVER_BINARY_PATH, serverArguments, {
		cwd: "server",
		env: { ...process.env, PORT: "0" },
	});
	let output = "";
	const url = await new Promise((resolve, reject) => {
		function readOutput(chunk) {
			output += chunk;
			const match = chunk.toString().match(/Gangway API: (\S+)/);
			if (match) resolve(match[1]);
		}
		child.stdout.on("data", readOutput);
		child.stderr.on("data", readOutput);
		child.on("exit", (exitCode) =>
			reject(new Error(`the server exited with code ${exitCode}:\n${output}`)),
		);
	});

	async function stop() {
		child.kill("SIGTERM");
		await once(child, "exit");
	}
	return { url, stop };
}
