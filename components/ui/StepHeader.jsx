import AppText from "./AppText";
import ProgressBar from "./ProgressBar";
import ScreenHeader from "./ScreenHeader";

export default function StepHeader({ stepNumber, stepCount, isClosable = true, children }) {
	return (
		<ScreenHeader isClosable={isClosable}>
			<ProgressBar value={stepNumber} max={stepCount} />
			<AppText variant="caption" color="secondaryText">
				{stepNumber}/{stepCount}
			</AppText>
			{children}
		</ScreenHeader>
	);
}
