{{define "codeForm"}}
	<form class="card" action="{{.Root}}verify">
		{{- if .Results}}<h2>{{.Texts.AnotherHeading}}</h2>{{end}}
		<input type="hidden" name="lang" value="{{.Texts.Lang}}">
		<label for="code">{{.Texts.FieldLabel}}</label>
		<textarea id="code" name="code" rows="3" required autocapitalize="characters" autocomplete="off" spellcheck="false" aria-describedby="hint">{{.Input}}</textarea>
		{{- with .ErrorMessage}}<p class="error" role="alert">{{.}}</p>{{end}}
		<p class="note" id="hint">{{.Texts.FieldHint}}</p>
		<button>{{.Texts.SubmitLabel}}</button>
	</form>
{{end}}
