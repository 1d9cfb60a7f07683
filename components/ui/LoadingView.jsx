import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "./Button";
import ErrorView from "./ErrorView";
import Skeleton from "./Skeleton";

/** Shows a skeleton until `resource` has data, or its error with the next step. */
export default function LoadingView({ resource: { error, reload }, heights }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	if (!error) return <Skeleton heights={heights} />;
	return (
		<ErrorView error={error} onRetry={reload}>
			{error.code === "plan_required" && (
				<Button label={t("common.seePlans")} onPress={() => navigation.replace("Paywall")} />
			)}
		</ErrorView>
	);
}
