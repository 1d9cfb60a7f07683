version: "2"
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - intrange
    - modernize
    - revive
    - unconvert
    - usestdlibvars
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    depguard:
      rules:
        production:
          files: ["!$test", "!**/*test/*.go", "!**/dev/*.go", "!**/bench/*.go"]
          deny:
            - { pkg: testing, desc: production code imports no test support }
            - { pkg: gangway/internal/account/accounttest, desc: production code imports no fakes }
            - { pkg: gangway/internal/clock/clocktest, desc: production code imports no fakes }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [gangway]
