{{define "title"}}Support{{end}}
{{define "content"}}
	<h1>Support</h1>
	<section class="card">
		<h2>Write to us</h2>
		<p>If you can, write from your account’s e-mail address. We never ask for a sign-in code.</p>
		<p>{{template "contact" .}}</p>
		<a class="button" href="mailto:{{.Operator.Email}}">Send an e-mail</a>
	</section>

	<h2>Common questions</h2>
	<div class="card">
		<details>
			<summary>My sign-in code does not arrive</summary>
			<p>Look in your spam folder and check the address. On ship Wi-Fi, log in to the Wi-Fi page first. If you asked more than once, any code from the last 10 minutes works.</p>
		</details>
		<details>
			<summary>I lost access to my e-mail</summary>
			<p>Write from your new address, and do not create an account with it. Tell us the old address and something that only you would know, such as the reference number on your receipt. We move your account with everything in it.</p>
		</details>
		<details>
			<summary>I paid, but lessons are locked</summary>
			<p>Go online and choose Restore purchases under Manage subscription. If they stay locked, send us your receipt.</p>
		</details>
		<details>
			<summary>The name on my certificate is wrong</summary>
			<p>Send us the certificate’s code and the right spelling. The code and the link stay the same.</p>
		</details>
		<details>
			<summary>I found a mistake in a lesson</summary>
			<p>Tap the flag beside it in the app. That works offline too.</p>
		</details>
		<details>
			<summary>I want a plan for myself or for our candidates</summary>
			<p>Write to us with the e-mail addresses, the plan and its length. A candidate without an account gets the plan at their first sign-in.</p>
		</details>
	</div>
	<p class="note">{{template "operator" .}} runs Gangway.</p>
{{end}}
