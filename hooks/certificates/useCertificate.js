import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FONTS } from "../../constants/fonts";
import { renderCertificateHtml } from "../../src/documents/certificateHtml";
import { getSubjectName } from "../../src/locales/examNames";
import { createFormatters } from "../../src/locales/formatters";
import { useAccess } from "../courses/useAccess";
import { useAction } from "../ui/useAction";
import { useAppContext } from "../app/useAppContext";

// Employers abroad read the PDF, whatever the learner's interface language is.
const PDF_LANGUAGE = "en";

/**
 * Returns the wording of `certificate` and the actions that share it.
 *
 * @param {import("../../services/api/schema").Certificate} certificate
 */
export function useCertificate(certificate) {
	const navigation = useNavigation();
	const { links, pdf } = useAppContext().services;
	const { t, i18n } = useTranslation();
	const canExport = useAccess().tier === "gold";
	const { studyLang, level, position, code, verificationUrl } = certificate;

	function getWording(language) {
		const translate = i18n.getFixedT(language);
		return {
			...translate("certificate.document", { returnObjects: true }),
			subject: getSubjectName(translate, certificate),
			description: translate(
				position ? `certificate.positions.${position}.description` : `levelDescriptions.${level}`,
			),
			disclaimer: translate(`certificate.disclaimers.${position ? "position" : "level"}`),
			issueDate: createFormatters(language).formatDate(certificate.issueDate),
		};
	}

	const wording = getWording(i18n.language);
	const [shareUrl] = useAction(() =>
		links.shareText(
			t("certificate.shareMessage", { subject: wording.subject, url: verificationUrl }),
		),
	);
	const [exportPdf, isExporting] = useAction(async () => {
		if (!canExport) return navigation.navigate("Paywall", { reason: "pdf" });
		const fontUrls = {
			display: await pdf.getFontUrl(FONTS["PlayfairDisplay-Bold"]),
			body: await pdf.getFontUrl(FONTS["Inter-Regular"]),
		};
		await pdf.share({
			html: renderCertificateHtml({ certificate, wording: getWording(PDF_LANGUAGE), fontUrls }),
			fileName: `Gangway-${studyLang.toUpperCase()}-${level ?? position}-${code}.pdf`,
		});
	});

	return {
		wording,
		canExport,
		shareUrl,
		exportPdf,
		isExporting,
		openVerification: () => links.openUrl(verificationUrl),
	};
}
