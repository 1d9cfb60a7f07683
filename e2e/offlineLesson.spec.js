import { expect } from "@playwright/test";
import { test } from "./fixtures";

test("a lesson finished offline reaches the server on reconnection", async ({
	page,
	app,
	context,
	server,
}) => {
	const account = await server.createAccount();
	await app.signIn(account.email);
	await app.getControl("tab", "Courses").click();
	await app.getControl("button", "A1, current level").click();
	await app.getControl("button", /^Download free lessons/).click();
	await page.getByText("Your open lessons work offline.").waitFor();

	await context.setOffline(true);
	await app.getControl("button", /^Lesson 1,/).click();
	await app.playLesson(await account.getLesson("en-a1-lesson-1"));
	expect((await account.getState()).lessonProgress).toEqual([]);

	await context.setOffline(false);
	await expect
		.poll(async () => (await account.getState()).lessonProgress)
		.toMatchObject([{ status: "done" }]);
});
