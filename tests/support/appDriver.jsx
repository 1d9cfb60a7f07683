import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../app/App";

/** Starts the app on `device`. */
export function launchApp(device) {
	render(<App services={device.services} />);
}

/** Kills the app and starts it again on the same storage. */
export function restartApp(device) {
	screen.unmount();
	launchApp(device);
}

/** Waits for an enabled control, presses it, and waits for its handler to finish. */
export async function pressControl(role, name) {
	const [control] = await screen.findAllByRole(role, { name, disabled: false });
	await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
	return pressControl("button", name);
}

export function openTab(name) {
	return pressControl("tab", name);
}

export function chooseOption(name) {
	return pressControl("radio", name);
}

export async function typeText(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the picker with `label`. */
export async function pickValue(label, value) {
	fireEvent(await screen.findByLabelText(label), "valueChange", value);
}

export async function expectText(text) {
	expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label) {
	expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export async function openProfileLink(name) {
	await openTab("Profile");
	await pressButton(name);
}

export async function openCourse(name) {
	await openTab("Courses");
	await pressButton(name);
}

/** Gives `response` to an exercise and checks it. */
export async function answerExercise({ format, answer }, response = answer) {
	if (format === "fill_in") await typeText("Your answer", response);
	else if (format === "word_order")
		for (const word of response.split(" ")) await pressButton(`Add ${word}`);
	else await chooseOption(response);
	await pressButton("Check");
}

/** Answers a test's questions in order, the first `correctCount` of them correctly. */
export async function answerQuestions({ questionCount, correctCount }) {
	for (let index = 0; index < questionCount; index += 1) {
		await chooseOption(index < correctCount ? "correct option" : "distractor number 1");
		await pressButton(index === questionCount - 1 ? "Finish" : "Next");
	}
}

/** Changes a picker row of the open Settings screen. */
export async function changeSetting(title, value) {
	await pressButton(new RegExp(`^${title}`));
	await pickValue(title, value);
	await pressButton("Save");
}

export async function switchStudyLanguage(studyLang) {
	await openProfileLink("Settings");
	await changeSetting("Study language", studyLang);
	await pressButton("Back");
}

/** Sends the app to the background for as long as `action` runs. */
export async function runInBackground({ services }, action) {
	await act(async () => services.foreground.emit(false));
	await action();
	await act(async () => services.foreground.emit(true));
}
