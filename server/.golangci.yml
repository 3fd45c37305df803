version: '2'

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [yubisaki/server]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        transport:
          files: [$all, '!**/internal/api/*.go', '!**/internal/app/*.go']
          deny:
            - pkg: github.com/gofiber
              desc: Only internal/api and its wiring know the HTTP framework.
            - pkg: yubisaki/server/internal/api$
              desc: Handlers call features, never the reverse.
        handlers:
          files: ['**/internal/api/*.go', '!$test']
          deny:
            - pkg: gorm.io
              desc: Queries belong to a feature package.
        product:
          files: [$all, '!$test', '!**/internal/apitest/*.go']
          deny:
            - pkg: yubisaki/server/internal/apitest
              desc: The harness is for tests only.
            - pkg: log$
              desc: Use the injected slog.Logger.
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save becomes an upsert when no row matches, past the version and agency checks.
        - pattern: ^gorm\.DB\.AutoMigrate$
          msg: The schema changes only through migrations/.
        - pattern: ^gorm\.DB\.Or$
          msg: Or escapes the agency filter; write the alternatives inside one Where.
        - pattern: ^gorm\.DB\.(First|Last|FirstOrCreate|FirstOrInit)$
          msg: These treat a text argument as SQL; use Where with Take.
        - pattern: ^gorm\.DB\.Debug$
          msg: GORM's logger prints bound values, which hold patient data.
        - pattern: ^time\.(Now|Local)$
          msg: Use the injected clock.Clock and calendar.Tokyo.
        - pattern: ^(fmt\.Print.*|print|println)$
          msg: Use the injected slog.Logger.
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    rules:
      - path: (_test\.go|internal/clock/clock\.go)$
        linters: [forbidigo]
        text: time\.Now
      - path: (_test\.go|internal/apitest/)
        linters: [gosec]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
