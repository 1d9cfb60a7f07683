{{define "title"}}Privacy{{end}}
{{define "content"}}
	<h1>Privacy</h1>
	<p>Gangway is run by {{template "operator" .}}, the controller of your data. Contact: {{template "contact" .}}.</p>
	<section class="card">
		<h2>In short</h2>
		<ul>
			<li>There is no advertising and no tracking, and we sell no data. These pages set no cookies.
			<li>The app never sends your voice anywhere.
			<li>You can export your data or delete your account at any time.
		</ul>
	</section>

	<h2>What we store, why, and for how long</h2>
	<section>
		<h3>Your account</h3>
		<p>Your e-mail address, the date you signed up, your Google account number if you signed up with Google, and the names you enter. Your settings too: languages, levels, track, position, reminder time, and your study plan with its goal, dates and daily minutes. We need them to sign you in and to show the right courses.</p>
		<p><b>Kept until you delete the account.</b></p>
	</section>
	<section>
		<h3>Your learning</h3>
		<p>Lesson progress and mistakes, points, review cards, favourites, your own phrases and your written interview answers. Also the days and times you studied, with your phone’s time zone offset. They keep your streak and reviews right on every phone.</p>
		<p><b>Kept until you delete the account.</b></p>
	</section>
	<section>
		<h3>Tests and certificates</h3>
		<p>The questions you got, your answers, their times, your results and your phone’s time zone offset, so that we can score tests and issue and date certificates. Tests are scored automatically. Anyone who has a certificate’s code can see the name on it, its language, its level or position, and its date. Certificates cannot be searched by name on this site.</p>
		<p><b>Kept until you delete the account.</b> The code then shows as revoked, and your name is erased.</p>
	</section>
	<section>
		<h3>Purchases</h3>
		<p>The plans you started to buy, bought or were given, with price, dates, status and the payment’s reference number. They open your plan and are part of our accounts. Gangway does not receive your card details.</p>
		<p><b>Payment records stay after you delete the account,</b> without your name, address or account number. If an agency gives you a plan before you have an account, we keep the address it gave us until you sign in, for one year at most.</p>
	</section>
	<section>
		<h3>Problem reports</h3>
		<p>The item you reported, the reason, your note, your explanation language and the time, so that we can correct the lessons. Editors do not see who sent a report.</p>
		<p><b>Kept until the report is closed</b> or you delete the account.</p>
	</section>
	<section>
		<h3>Sign-in and security</h3>
		<p>The address that a code was sent to, with a one-way fingerprint of the code and of your IP address, to stop guessing and abuse. The server also counts requests by IP address in its memory.</p>
		<p><b>Code requests are kept for 1 hour, and wrong tries for 24 hours.</b> A phone’s session ends when you sign out, or after at most 270 days without use.</p>
	</section>
	<section>
		<h3>Logs and backups</h3>
		<p>To find faults, we log the time, kind and result of each request with your account number, but not its content. The web servers in front of Gangway may log your IP address.</p>
		<p><b>Deleted data stays in backups and logs until they are replaced.</b> We keep the random number of a deleted account, so that restoring a backup cannot bring the account back.</p>
	</section>

	<h2>On your phone</h2>
	<p>The app keeps your progress, downloads and recorded interview answers on the phone, so that it works offline. An iPhone includes these files in its own backup, if you have turned that on. The app uses the microphone only when you start a speaking exercise. It uploads no recording, and speech recognition runs on the phone. Text without a recording is read aloud by your phone’s own speech service.</p>

	<h2>Who else handles it</h2>
	<p>Our hosting and e-mail providers process data for us, and may be in another country. The payment provider handles your payment under its own privacy terms. If you continue with Google, Google learns that you signed in to Gangway. We give data to authorities only when the law requires it.</p>

	<h2>Legal basis</h2>
	<p>We collect this data electronically, through the app and these pages. We use account, learning, test and purchase data to perform our contract with you, and keep payment records to meet legal duties. Reports, security data and logs serve our legitimate interest in a correct and safe service.</p>

	<h2>Your rights</h2>
	<p>Under Türkiye’s Law No. 6698 (KVKK) and, where it applies, the GDPR, you can:</p>
	<ul>
		<li><b>Get a copy:</b> in the app, choose Settings, then Export my data.
		<li><b>Correct it:</b> in Settings, or write to us for your address or an issued certificate.
		<li><b>Delete it:</b> in Settings, or <a href="{{.GetPageURL "delete-account"}}">on this site</a>.
		<li><b>Ask or object:</b> learn how and by whom it is used, restrict or object to a use, contest an automatic result, or claim compensation for unlawful use. Write to {{template "contact" .}}; we answer within 30 days.
		<li><b>Complain</b> to Türkiye’s Personal Data Protection Authority or the authority of your country.
	</ul>
{{end}}
