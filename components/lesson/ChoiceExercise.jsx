import { useState } from "react";
import { shuffleOptions } from "../../src/domain/shuffle";
import OptionList from "./OptionList";
import Prompt from "./Prompt";

export default function ChoiceExercise({
	item: { textTarget, exercise },
	response,
	grade,
	onChange,
}) {
	const [options] = useState(() => shuffleOptions(exercise));
	return (
		<>
			<Prompt
				text={textTarget}
				instruction={exercise.instruction}
				textLanguage={exercise.promptLanguage}
			/>
			<OptionList
				options={options}
				language={exercise.optionLanguage}
				selectedIndex={options.indexOf(response)}
				correctIndex={grade && options.indexOf(exercise.answer)}
				onSelect={(index) => onChange(options[index])}
			/>
		</>
	);
}
