import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useResource } from "../../hooks/app/useResource";
import CertificateList from "../certificates/CertificateList";
import LoadingView from "../ui/LoadingView";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function CertificatesScreen() {
	const { t } = useLocale();
	const { list, refresh } = useAppStore("certificates");
	const request = useResource(refresh);

	return (
		<Screen header={<ScreenHeader title={t("certificate.listTitle")} />}>
			{list ? (
				<CertificateList list={list} />
			) : (
				<LoadingView resource={request} heights={[76, 76]} />
			)}
		</Screen>
	);
}
