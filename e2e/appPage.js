import { createI18n } from "../src/locales/createI18n";

/** Creates the actions of a learner whose phone is set to `locale`. Buttons are named by locale key. */
export function createAppPage({ page, locale, server }) {
	const { t } = createI18n(locale.slice(0, 2));
	const getControl = (role, name) => page.getByRole(role, { name, exact: true }).first();
	const pressButton = (key, values) => getControl("button", t(key, values)).click();

	async function signIn(email) {
		await page.goto("/");
		await page.getByLabel(t("welcome.email")).fill(email);
		await pressButton("welcome.sendCode");
		const codeField = page.getByLabel(t("welcome.code"));
		await codeField.waitFor();
		await codeField.fill(await server.getSignInCode(email));
		await pressButton("welcome.signIn");
	}

	async function answerExercise({ format, answer }) {
		if (format === "fill_in") {
			await page.getByLabel(t("lesson.yourAnswer")).fill(answer);
		} else if (format === "word_order") {
			for (const word of answer.split(" ")) await pressButton("lesson.addWord", { word });
		} else {
			await getControl("radio", answer).click();
		}
		await pressButton("lesson.check");
	}

	async function playLesson({ items }) {
		for (const [index, { exercise }] of items.entries()) {
			await page.getByText(`${index + 1}/${items.length}`).waitFor();
			if (exercise) await answerExercise(exercise);
			await pressButton("common.continue");
		}
		await pressButton("common.done");
	}

	return { getControl, pressButton, signIn, playLesson };
}
