import { listExercises } from "../src/domain/lessonItems";
import { listSpeakingTurns, listStudySteps } from "../src/domain/lessonSteps";
import { getTranslatedField } from "../src/domain/text";
import { createI18n } from "../src/locales/createI18n";

/** Creates the actions of a learner whose phone is set to `locale`. Buttons are named by locale key. */
export function createAppPage({ page, locale, server }) {
	const language = locale.slice(0, 2);
	const { t } = createI18n(language);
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

	async function matchPairs(words) {
		for (const word of words) {
			await getControl("button", getTranslatedField(word, "explanation", language)).click();
			await getControl("button", word.textTarget).click();
		}
	}

	async function playLesson(lesson) {
		for (const { kind, items } of listStudySteps(lesson)) {
			if (kind === "warmUp") await matchPairs(items);
			await pressButton("common.continue");
		}
		for (const { exercise } of listExercises(lesson)) {
			await answerExercise(exercise);
			await pressButton("common.continue");
		}
		for (const { line } of listSpeakingTurns(lesson)) {
			await pressButton("yourTurn.speak");
			await pressButton("speak.stop");
			await page.getByText(line.textTarget).waitFor();
			await pressButton("yourTurn.saidRight");
		}
		await pressButton("common.done");
	}

	return { getControl, pressButton, signIn, playLesson };
}
