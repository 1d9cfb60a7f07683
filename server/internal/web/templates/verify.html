{{define "title"}}{{.Texts.Title}}{{end}}
{{define "head"}}<meta name="robots" content="noindex, nofollow">
<style>{{template "verify.css"}}{{if gt (len .Results) 1}}body { max-width: 960px; }{{end}}</style>{{end}}
{{define "content"}}{{$texts := .Texts}}
{{- if eq (len .Results) 1}}{{with index .Results 0}}{{$status := index $texts.Statuses .Status}}
	<section class="verdict {{.Status}}">
		<svg viewBox="0 0 24 24" aria-hidden="true">
			<circle cx="12" cy="12" r="10"/>
			{{- if .Certificate}}<path d="m7.5 12.5 3 3 6-7"/>
			{{- else if ne .Status "not-found"}}<path d="m5 5 14 14"/>
			{{- else}}<path d="M12 7v6m0 4v.01"/>{{end}}
		</svg>
		<div><h1>{{$status.Heading}}</h1><p>{{$status.Explanation}}</p>{{if not .Certificate}}<code>{{.Code}}</code>{{end}}</div>
	</section>
	{{- with .Certificate}}
	<section class="certificate">
		<svg viewBox="0 0 48 48" aria-hidden="true">
			<path d="m15 28-6 13 7-1 4 6 4-11 4 11 4-6 7 1-6-13"/><circle cx="24" cy="18" r="14"/><circle cx="24" cy="18" r="7"/>
		</svg>
		<h2 dir="auto">{{.NameOnCertificate}}</h2>
		<p class="level">{{$texts.FormatSubject .}}</p>
		<dl>
			{{- with .Level}}<div><dt>{{$texts.Level}}</dt><dd>{{$texts.GetLevelDescription .}}</dd></div>{{end}}
			<div><dt>{{$texts.IssueDate}}</dt><dd>{{$texts.FormatDate .IssueDate}}</dd></div>
			<div><dt>{{$texts.Code}}</dt><dd><code>{{.Code}}</code></dd></div>
		</dl>
	</section>
	{{- end}}
{{- end}}{{else}}
	<h1>{{$texts.Title}}</h1>
	{{- if .Results}}
	<div class="card table" role="region" aria-label="{{$texts.Title}}" tabindex="0"><table>
	<thead><tr><th>{{$texts.Code}}<th>{{$texts.Status}}<th>{{$texts.Name}}<th>{{$texts.Certificate}}<th>{{$texts.IssueDate}}</thead>
	<tbody>
	{{- range .Results -}}
		<tr><th scope="row">{{.Code}}<td><b class="{{.Status}}">{{(index $texts.Statuses .Status).Label}}</b>
		{{- with .Certificate -}}
			<td>{{.NameOnCertificate}}<td>{{$texts.FormatSubject .}}<td>{{$texts.FormatDate .IssueDate}}
		{{- else -}}
			<td colspan="3">{{if ne .Status "not-found"}}{{(index $texts.Statuses .Status).Explanation}}{{end}}
		{{- end}}
	{{- end -}}
	</tbody></table></div>
	<a class="download" href="{{.DownloadURL}}">{{$texts.DownloadLabel}}</a>
	{{- else}}
	<p>{{$texts.Introduction}}</p>
	{{- end}}
{{- end}}
	{{- with .DescribeExams}}
	<section class="card coverage">
		<h2>{{$texts.TestedHeading}}</h2>
		{{- range .}}
		<p><b>{{.Name}}.</b> {{.Scope}}</p>
		<ul>{{range .Quotas}}<li>{{index $texts.SkillNames .Group}} <small>{{.Count}} {{$texts.Questions}}</small>{{end}}</ul>
		{{- end}}
		<p class="note">{{$texts.ExamFormat}}</p>
		<h2>{{$texts.UntestedHeading}}</h2>
		<ul class="untested">{{range $texts.Untested}}<li>{{.}}{{end}}</ul>
		<p class="note">{{$texts.Disclaimer}}</p>
	</section>
	{{- end}}
	{{- if .Results}}
	<p class="note">{{$texts.CheckDate}}: {{$texts.FormatDate .CheckDate}} (UTC)</p>
	{{- end}}
	{{template "codeForm" .}}
{{- end}}
