package onetimecode_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"yubisaki/server/internal/onetimecode"
)

var secret = []byte("test-only-secret-0123456789abcdef")

func TestCodesHaveTheirFormats(t *testing.T) {
	require.Regexp(t, `^\d{6}$`, onetimecode.NewVerificationGenerator(secret).DeriveCode(uuid.New()))
	require.Regexp(t, `^[2-9A-HJ-NP-Z]{10}$`, onetimecode.NewInvitationGenerator(secret).DeriveCode(uuid.New()))
}

func TestCodeDependsOnIDAndSecret(t *testing.T) {
	codes, id := onetimecode.NewInvitationGenerator(secret), uuid.New()

	require.False(t, codes.MatchesCode(uuid.New(), codes.DeriveCode(id)))
	require.False(t, onetimecode.NewInvitationGenerator([]byte("another secret")).MatchesCode(id, codes.DeriveCode(id)))
}

func TestMatchesCodeIgnoresWidthCaseAndSeparators(t *testing.T) {
	codes, id := onetimecode.NewInvitationGenerator(secret), uuid.New()
	code := codes.DeriveCode(id)

	require.True(t, codes.MatchesCode(id, " "+strings.ToLower(code[:5])+"ー"+width.Widen.String(code[5:])+"\n"))
}
