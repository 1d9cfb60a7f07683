import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import ConfirmSheet from "./ConfirmSheet";

/** While mounted, asks before the screen closes by any means, Android's back button included. */
export default function LeaveGuard({ title, message }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const [request, setRequest] = useState(null);
	const [confirmedAction, setConfirmedAction] = useState(null);
	usePreventRemove(true, ({ data }) => setRequest(data));

	// Navigates after the sheet has closed, so that no screen is removed while it presents a modal.
	useEffect(() => {
		if (confirmedAction && !request) navigation.dispatch(confirmedAction);
	}, [confirmedAction, request, navigation]);

	if (!request) return null;
	return (
		<ConfirmSheet
			title={title}
			message={message}
			confirmLabel={t("common.leave")}
			cancelLabel={t("common.stay")}
			onConfirm={() => setConfirmedAction(request.action)}
			onClose={() => setRequest(null)}
		/>
	);
}
