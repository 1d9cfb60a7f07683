package: api
output: api.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  include-tags: [assessment, certificate, catalog, content, progress, billing, health, account]
