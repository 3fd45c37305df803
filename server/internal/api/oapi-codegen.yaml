package: api
output: routes.gen.go
generate:
  fiber-v3-server: true
additional-imports:
  - package: yubisaki/server/internal/contract
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
