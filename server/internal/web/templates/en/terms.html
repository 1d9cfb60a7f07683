{{define "title"}}Terms of use{{end}}
{{define "content"}}
	<h1>Terms of use</h1>
	<p>These terms are between you and {{template "operator" .}}, who runs Gangway. You accept them by creating an account.</p>

	<h2>What Gangway is</h2>
	<p>Gangway teaches English and German for hotel and cruise work. It is not a recruitment agency, and promises no job, visa or test result.</p>
	<p>The lessons are written and reviewed by AI models, not by teachers, and most audio is a synthetic voice. They can contain mistakes, which you can report in the app. They do not replace your employer’s safety, medical or hygiene training.</p>

	<h2>Your account</h2>
	<p>An account is for one person. Anyone who can read your e-mail can sign in, so keep it and your codes to yourself. What you write in the app stays yours; the <a href="{{.GetPageURL "privacy"}}">privacy page</a> says how we keep it.</p>

	<h2>Plans and refunds</h2>
	<ul>
		<li>Premium and Gold are prepaid for 1, 3 or 6 months, at the price shown before you pay. Nothing renews by itself.
		<li>New months are added to the time you have. Gold starts at once, and your remaining Premium days follow it.
		<li>When a plan ends, paid content locks. Your progress, review cards and certificates stay.
		<li>For a refund, write to {{template "contact" .}}. A refund ends the plan that it paid for. Your rights under consumer law, including any right of withdrawal, are not affected.
	</ul>

	<h2>Certificates</h2>
	<p>A certificate shows that you passed one of Gangway’s online exams. The exam is unsupervised, tests neither speaking nor writing, and is not an official CEFR exam. Take it yourself, under your real name. We may revoke a certificate that was obtained otherwise.</p>

	<h2>Fair use</h2>
	<p>Use Gangway for your own study. Do not resell access, publish test questions, or disrupt the service.</p>

	<h2>Availability and liability</h2>
	<p>We work to keep Gangway available, but it can be interrupted, and courses can change. Download what you need before you go to sea. As far as the law allows, we are not liable for the decisions of employers or agencies. Nothing here limits a liability that the law does not let us limit.</p>

	<h2>Ending and changes</h2>
	<p>You can <a href="{{.GetPageURL "delete-account"}}">delete your account</a> at any time, which ends your plan and revokes your certificates. Changes to these terms appear on this page, and do not shorten a plan that you have paid for.</p>
{{end}}
