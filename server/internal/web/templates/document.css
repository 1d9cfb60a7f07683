main h2 { font-size: 1.25rem; }
main > h2 { margin-top: 16px; font-size: 1.5rem; }
h3 { font-size: 1rem; }
section { display: grid; gap: 8px; align-content: start; }
section.card { padding: 20px; }
ul { display: grid; gap: 8px; padding-left: 1.25em; color: var(--secondary); }
li::marker { color: var(--accent); }
b { color: var(--text); font-weight: 600; }
p a, li a { padding: 0; }
input { font: inherit; }
.button { display: grid; place-items: center; margin-top: 8px; padding: 8px 16px; text-decoration: none; }

.hero { gap: 16px; padding: 16px 0; background: radial-gradient(closest-side, #f59e0b30, #0000); text-align: center; }
.hero h1 { font-size: clamp(1.75rem, 8vw, 2.5rem); }
.features { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 12px; }
.features svg, .done svg { width: 32px; fill: none; stroke: var(--accent); stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }

details { border-bottom: 1px solid var(--border); }
details:last-child { border: 0; }
summary { padding: 14px 20px; font-weight: 600; cursor: pointer; }
summary::marker { color: var(--accent); }
details p { padding: 0 20px 16px; }

.losses li { padding-left: 8px; list-style: "✕"; }
.losses li::marker { color: var(--wrong); }
button.destructive { background: #be123c; color: #fff; }
button.link { background: none; color: var(--accent); }
form.plain { margin: 0; padding: 0; }
.done { justify-items: center; }
.done svg { width: 56px; stroke: var(--correct); }
