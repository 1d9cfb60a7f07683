{{define "title"}}English and German for hotel and cruise staff{{end}}
{{define "content"}}
	<section class="hero">
		<h1>English and German for your job on a ship or in a hotel</h1>
		<p>Gangway is a phone app that prepares you for the agency interview and your first shift, with explanations in Turkish or English. The first lessons are free.</p>
	</section>
	<h2>{{.Texts.Title}}</h2>
	{{template "codeForm" .}}
	<h2>In the app</h2>
	<div class="features">
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M3 18h18M5 15a7 7 0 0 1 14 0zM12 8V6m-2 0h4"/></svg>
			<h3>The language of your job</h3>
			<p>Restaurant, bar, galley, reception and housekeeping, life on board, and general courses from A1 to C2.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 5h16v11h-9l-4 4v-4H4zM8 9h8m-8 3h5"/></svg>
			<h3>Ready for the interview</h3>
			<p>Speak the dialogues aloud, rehearse the questions and take timed practice tests.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 3v11m-4-4 4 4 4-4M3 19q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0"/></svg>
			<h3>Works at sea</h3>
			<p>Download lessons before you sail. Your progress is sent when you are back online.</p>
		</section>
		<section class="card">
			<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="9" r="6"/><path d="m8.5 14-1.5 7 5-2.5 5 2.5-1.5-7"/></svg>
			<h3>Certificates to show</h3>
			<p>Pass an exam and share a code that any employer can check here. These are not official CEFR certificates.</p>
		</section>
	</div>
{{end}}
