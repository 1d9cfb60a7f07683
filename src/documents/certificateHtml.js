import escapeHtml from "escape-html";
import { BRAND_COLORS } from "../../constants/theme";
import { createQrPath } from "../domain/qrCode";

const LONG_NAME_LENGTH = 26;
const { paper, paperText, paperSecondaryText, paperAccent, paperBorder, primary } = BRAND_COLORS;

// Sizes are in vw, since the two platforms print the same page at different pixel densities.
const PAGE_STYLES = `
	@page { size: A4; margin: 0; }
	* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
	html { background: ${paper}; }
	body { height: 141vw; padding: 4vw; overflow: hidden; color: ${paperText}; font: 2vw/1.5 Body, sans-serif; }
	main {
		display: flex; flex-direction: column; justify-content: space-between; align-items: center;
		height: 100%; padding: 0 7vw 4vw; text-align: center;
		border: 0.5vw solid ${paperText}; outline: 0.15vw solid ${paperBorder}; outline-offset: -1.5vw;
	}
	h1, h2, .brand, .name { font-family: Display, serif; font-weight: normal; font-variant-numeric: lining-nums; line-height: 1.25; }
	.brand { z-index: 1; padding: 3vw 7vw; border-radius: 0 0 2.5vw 2.5vw; background: ${paperText}; color: ${primary}; font-size: 4.6vw; }
	h1 { font-size: 5.4vw; }
	h2 { margin: 1vw 0; color: ${paperAccent}; font-size: 4.6vw; }
	section { width: 100%; }
	.name { margin: 1vw 0 3vw; padding-bottom: 2vw; border-bottom: 0.15vw solid ${paperBorder}; font-size: 7vw; overflow-wrap: anywhere; }
	.name.long { font-size: 4.4vw; }
	.seal { width: 17vw; border: 0.9vw double ${primary}; border-radius: 50%; background: ${paperText}; color: ${primary}; font-size: 6vw; line-height: 15.2vw; }
	.secondary, dt { color: ${paperSecondaryText}; }
	.details { display: flex; justify-content: space-between; align-items: center; gap: 3vw; text-align: left; }
	dt, .disclaimer { font-size: 1.6vw; }
	dd { margin-bottom: 1.2vw; overflow-wrap: anywhere; }
	.code { font-size: 2.6vw; letter-spacing: 0.1em; }
	svg { flex: none; width: 22vw; }
`;

/**
 * Returns the A4 page of a certificate's PDF.
 *
 * @param {{certificate: import("../../services/api/schema").Certificate, wording: Record<string, string>, fontUrls: {display: string, body: string}}} content
 */
export function renderCertificateHtml({ certificate, wording, fontUrls }) {
	const { nameOnCertificate: name, studyLang, level, code, verificationUrl } = certificate;
	const seal = level ?? studyLang.toUpperCase();
	const entries = Object.entries({ ...wording, name, seal, code, verificationUrl });
	const text = Object.fromEntries(entries.map(([key, value]) => [key, escapeHtml(value)]));
	const qr = createQrPath(verificationUrl);

	return `<!DOCTYPE html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<title>${text.subject}: ${text.name}</title>
	<style>
		@font-face { font-family: Display; src: url("${fontUrls.display}"); }
		@font-face { font-family: Body; src: url("${fontUrls.body}"); }
		${PAGE_STYLES}
	</style>
</head>
<body>
	<main>
		<p class="brand">Gangway</p>
		<h1>${text.heading}</h1>
		<section>
			<p class="secondary">${text.certifies}</p>
			<p class="name ${name.length > LONG_NAME_LENGTH ? "long" : ""}">${text.name}</p>
			<p class="secondary">${text.achievement}</p>
			<h2>${text.subject}</h2>
			<p>${text.description}</p>
		</section>
		<p class="seal">${text.seal}</p>
		<section class="details">
			<dl>
				<dt>${text.issueDateLabel}</dt><dd>${text.issueDate}</dd>
				<dt>${text.codeLabel}</dt><dd class="code">${text.code}</dd>
				<dt>${text.verificationLabel}</dt><dd>${text.verificationUrl}</dd>
			</dl>
			<svg viewBox="0 0 ${qr.size} ${qr.size}"><path d="${qr.path}" fill="${paperText}"/></svg>
		</section>
		<p class="secondary disclaimer">${text.disclaimer}</p>
	</main>
</body>
</html>`;
}
