import { expect } from "@playwright/test";
import { createEmail } from "../tests/support/serverClient";
import { createAppPage } from "./appPage";
import { test } from "./fixtures";

test.use({ locale: "tr-TR" });

async function finishNextLesson(page, app) {
	const lessonResponse = page.waitForResponse(
		(response) => /\/lessons\/.*-lesson-1$/.test(response.url()) && response.status() === 200,
	);
	await app.pressButton("home.continue");
	await expect(app.getControl("button", "Dinle")).toBeEnabled();
	await expect(page.locator("img:visible").last()).toHaveJSProperty("complete", true);
	await app.playLesson(await (await lessonResponse).json());
}

test("a new learner's lessons in both languages show after a restart and on a second device", async ({
	page,
	app,
	browser,
	locale,
	server,
}) => {
	const email = createEmail();
	await app.signIn(email);
	await app.pressButton("common.continue");
	await page.getByText("Açıklamalar hangi dilde olsun?").waitFor();
	await app.pressButton("common.continue");
	await app.getControl("radio", "Okyanus gemisi").click();
	await app.getControl("radio", "Restoran").click();
	await app.pressButton("onboarding.startAtA1");
	await app.pressButton("goal.skip");
	await finishNextLesson(page, app);

	await app.getControl("tab", "Profil").click();
	await app.pressButton("settings.title");
	await app.getControl("button", /^Öğrenilen dil/).click();
	await page.getByRole("combobox").selectOption("de");
	await app.pressButton("common.save");
	await app.pressButton("common.back");
	await app.getControl("tab", "Ana sayfa").click();
	await finishNextLesson(page, app);

	await page.reload();
	const secondPage = await browser.newPage();
	await createAppPage({ page: secondPage, locale, server }).signIn(email);
	for (const devicePage of [page, secondPage]) {
		await expect(devicePage.getByLabel("180 puan")).toBeVisible();
		await expect(devicePage.getByLabel("1 günlük seri")).toBeVisible();
	}
});
