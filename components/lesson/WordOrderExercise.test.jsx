import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { createTheme } from "../../constants/theme";
import { ThemeContext } from "../../hooks/ui/useTheme";
import { createI18n } from "../../src/locales/createI18n";
import WordOrderExercise from "./WordOrderExercise";

jest.mock("../../hooks/app/useAppContext", () => ({ useAppStore: () => "en" }));

const exercise = {
	format: "word_order",
	answer: "the soup of the day",
	options: ["day", "of", "soup", "the", "the"],
};

it("builds the answer when the two equal tiles are swapped", () => {
	const onChange = jest.fn();
	render(
		<I18nextProvider i18n={createI18n("en")}>
			<ThemeContext value={createTheme("dark", 1)}>
				<WordOrderExercise item={{ exercise }} onChange={onChange} />
			</ThemeContext>
		</I18nextProvider>,
	);

	for (const word of exercise.answer.split(" "))
		fireEvent.press(screen.getAllByLabelText(`Add ${word}`).at(-1));
	expect(onChange).toHaveBeenLastCalledWith("the soup of the day");
});
