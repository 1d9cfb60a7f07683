import { expect } from "@playwright/test";
import { listLessonIds } from "../tests/support/serverClient";
import { test } from "./fixtures";

test("a passed exam's certificate links to its public page", async ({ page, app, server }) => {
	const account = await server.createAccount({ certificateName: "A & B <C>" });
	await account.grantSubscription("gold");
	await account.finishLessons(listLessonIds("en-a1", 40));
	await app.signIn(account.email);
	await app.getControl("tab", "Courses").click();
	await app.getControl("button", "A1, current level").click();
	await app.getControl("button", /^A1 exam/).click();
	await app.pressButton("exam.start");
	for (let questionNumber = 1; questionNumber <= 30; questionNumber += 1) {
		await app.getControl("radio", "correct option").click();
		await app.pressButton(questionNumber < 30 ? "exam.next" : "exam.finish");
	}
	await app.pressButton("exam.submit");
	await app.pressButton("certificate.view");

	await page.getByRole("link").click();
	await page.waitForURL("**/verify/*");
	await expect(page.getByText("A & B <C>")).toBeVisible();
});
