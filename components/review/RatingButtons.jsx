import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";
import Row from "../ui/Row";

const FIRST_BUTTONS = [
	{ rating: "forgot", labelKey: "review.forgot", variant: "wrong", icon: "close" },
	{ rating: "knew", labelKey: "review.knew", variant: "correct", icon: "checkmark" },
];
const RETRY_BUTTONS = [
	{ rating: "forgot", labelKey: "review.repeatAgain", variant: "secondary" },
	{ rating: "knew", labelKey: "review.repeatDone" },
];

export default function RatingButtons({ isRetry, onRate }) {
	const { t } = useLocale();
	return (
		<Row wrap gap="sm">
			{(isRetry ? RETRY_BUTTONS : FIRST_BUTTONS).map(({ rating, labelKey, ...props }) => (
				<Button key={rating} fill label={t(labelKey)} onPress={() => onRate(rating)} {...props} />
			))}
		</Row>
	);
}
