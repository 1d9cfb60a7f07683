{{define "title"}}{{.Texts.Deletion.Title}}{{end}}
{{define "content"}}{{$texts := .Texts.Deletion}}{{$action := .GetPageURL "delete-account"}}
{{- if eq .Step "done"}}
	<section class="hero done">
		<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="m7.5 12.5 3 3 6-7"/></svg>
		<h1>{{$texts.DoneTitle}}</h1>
		<p>{{$texts.DoneMessage}}</p>
	</section>
{{- else}}
	<h1>{{$texts.Title}}</h1>
	<p>{{$texts.Introduction}}</p>
	<ul class="losses">{{range $texts.Losses}}<li>{{.}}{{end}}</ul>
	<form class="card" method="post" action="{{$action}}">
	{{- if eq .Step "email"}}
		<label for="email">{{$texts.EmailLabel}}</label>
		<input id="email" name="email" value="{{.Email}}" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" maxlength="254" required aria-describedby="hint"{{if .ErrorMessage}} autofocus{{end}}>
		{{- with .ErrorMessage}}<p class="error" role="alert">{{.}}</p>{{end}}
		<p class="note" id="hint">{{$texts.EmailHint}}</p>
		<button>{{$texts.SendLabel}}</button>
	{{- else}}
		<input type="hidden" name="email" value="{{.Email}}">
		<label for="code">{{$texts.CodeLabel}}</label>
		<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="32" required autofocus aria-describedby="hint">
		{{- with .ErrorMessage}}<p class="error" role="alert">{{.}}</p>{{end}}
		<p class="note" id="hint">{{printf $texts.CodeHintFormat .Email}}</p>
		<button class="destructive">{{$texts.DeleteLabel}}</button>
	{{- end}}
	</form>
	{{- if eq .Step "code"}}
	<form class="plain" method="post" action="{{$action}}"><button class="link" name="email" value="{{.Email}}">{{$texts.ResendLabel}}</button></form>
	{{- end}}
	<p class="note">{{$texts.Retained}}</p>
{{- end}}
{{end}}
