<!doctype html>
<html lang="{{.Texts.Lang}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{template "title" .}} · Gangway</title>
<link rel="icon" href="data:,">
<style>{{template "layout.css"}}</style>
{{block "head" .}}<style>{{template "document.css"}}</style>{{end}}
</head>
<body>
<header>
	<a class="brand" href="{{.GetPageURL ""}}">Gangway</a>
	<a class="language" href="{{.OtherLanguageURL}}" lang="{{.Texts.OtherLang}}">{{.Texts.OtherLanguageName}}</a>
</header>
<main>{{template "content" .}}</main>
<footer>{{range .Texts.FooterLinks}}<a href="{{$.GetPageURL .Path}}">{{.Label}}</a>{{end}}</footer>
</body>
</html>
{{- define "operator"}}{{.Operator.Name}}{{with .Operator.PostalAddress}} ({{.}}){{end}}{{end}}
{{- define "contact"}}<a href="mailto:{{.Operator.Email}}">{{.Operator.Email}}</a>{{end}}
