:root {
	--background: #f8fafc;
	--card: #fff;
	--text: #0f172a;
	--secondary: #475569;
	--border: #94a3b840;
	--accent: #b45309;
	--correct: #047857;
	--wrong: #be123c;
	--display: "Playfair Display", Georgia, "Noto Serif", serif;
	--mono: ui-monospace, Menlo, Consolas, monospace;
}
@media screen and (prefers-color-scheme: dark) {
	:root {
		color-scheme: dark;
		--background: #0c0f17;
		--card: #151923;
		--text: #f8fafc;
		--secondary: #94a3b8;
		--accent: #f59e0b;
		--correct: #10b981;
		--wrong: #fb7185;
	}
}
* { box-sizing: border-box; margin: 0; }
body {
	max-width: 640px;
	margin: auto;
	padding: 12px 20px 32px;
	background: var(--background);
	color: var(--text);
	font: 1rem/1.5 Inter, system-ui, sans-serif;
	overflow-wrap: anywhere;
}
header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 20px; }
a { padding: 12px 0; color: var(--accent); font-weight: 600; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.brand { color: inherit; font: 700 1.5rem var(--display); text-decoration: none; }
main, form { display: grid; grid-template-columns: 100%; gap: 16px; }
h1, h2 { font: 700 1.875rem/1.2 var(--display); }
p, thead, [colspan] { color: var(--secondary); }
code, textarea, tbody th { font: 600 1rem/1.5 var(--mono); letter-spacing: .06em; }
.note { font-size: .875rem; }
.error { color: var(--wrong); font-weight: 600; }
.card { border: 1px solid var(--border); border-radius: 18px; background: var(--card); }

form { gap: 10px; margin-top: 8px; padding: 20px; }
form h2 { margin-bottom: 6px; font-size: 1.25rem; }
dt, label, thead { font-size: .8125rem; font-weight: 600; letter-spacing: .06em; text-transform: uppercase; }
label { color: var(--secondary); }
input, textarea { padding: 12px; border: 1px solid #64748b; border-radius: 14px; background: var(--background); color: inherit; resize: vertical; }
button, .button {
	min-height: 52px;
	border: 0;
	border-radius: 14px;
	background: linear-gradient(135deg, #f59e0b, #d97706);
	color: #0f172a;
	font: inherit;
	font-weight: 700;
	cursor: pointer;
}
button:active, .button:active { opacity: .8; }
footer { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 32px; border-top: 1px solid var(--border); font-size: .875rem; }
@media print { form, footer, .language { display: none; } }
