.verdict, td b { color: var(--wrong); }
main .valid { color: var(--correct); }
main .not-found { color: var(--accent); }
.verdict { display: flex; gap: 12px; padding: 16px; border: 2px solid; border-radius: 18px; background: var(--card); }
.verdict h1 { margin: 2px 0 4px; font-size: 1.375rem; }
.verdict code { display: block; margin-top: 8px; color: var(--text); }
.verdict svg { flex: none; width: 32px; height: 32px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; }

.certificate {
	padding: 32px 24px;
	border-radius: 24px;
	outline: 1px solid #d97706;
	outline-offset: -10px;
	background: #fff7e8;
	color: #0f172a;
	text-align: center;
}
.certificate svg { width: 56px; fill: #b45309; stroke: #fff7e8; stroke-width: 2; }
.certificate h2 { font-size: clamp(1.25rem, 7vw, 2rem); }
.level { margin: 8px 0 24px; color: #b45309; font-size: 1.25rem; font-weight: 600; }
dl { display: flex; flex-wrap: wrap; justify-content: space-evenly; gap: 16px 24px; }
dt { color: #475569; }
dd { font-weight: 600; }

.table { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; overflow-wrap: normal; }
th, td { padding: 12px 16px; text-align: left; }
th, td:nth-child(5) { white-space: nowrap; }
tbody tr { border-top: 1px solid var(--border); }
td b { padding: 3px 10px; border: 1px solid; border-radius: 14px; font-size: .8125rem; white-space: nowrap; }

.download { justify-self: start; padding: 12px 20px; border: 1px solid; border-radius: 14px; text-decoration: none; }

.coverage { display: grid; gap: 12px; padding: 20px; }
.coverage h2 { font-size: 1.25rem; }
.coverage p + h2 { padding-top: 16px; border-top: 1px solid var(--border); }
.coverage b { color: var(--text); }
.coverage ul { display: grid; grid-template-columns: repeat(auto-fill, minmax(120px, 1fr)); gap: 8px 12px; padding: 0; }
.coverage li { margin-left: 1em; padding-left: 8px; font-weight: 600; list-style: "✓"; }
.coverage li::marker { color: var(--correct); }
.coverage small { display: block; color: var(--secondary); font-weight: 400; }
.coverage .untested li { list-style: "✕"; }
.coverage .untested li::marker { color: var(--wrong); }

@media screen and (max-width: 640px) {
	thead, td:empty { display: none; }
	tbody tr { display: flex; flex-wrap: wrap; gap: 4px 8px; margin-top: -1px; padding: 12px 16px; overflow-wrap: anywhere; }
	th, td { padding: 0; }
	th { flex: 1 45%; }
	td:nth-child(3) { width: 100%; }
	td:nth-child(n + 4) { color: var(--secondary); font-size: .875rem; }
	td:nth-child(5) { margin-left: auto; }
}
@media print {
	html { font-size: 10pt; }
	body { background: none; }
	th, td { padding: 6px 8px; }
	tr { break-inside: avoid; }
	.download { display: none; }
}
