// Package onetimecode derives mailed codes from a row's random id and the server's secret, so that
// neither PostgreSQL nor Redis holds a code.
package onetimecode

import (
	"crypto/hmac"
	"crypto/sha256"
	"math/big"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// MaxAttemptCount is the number of tries that a code allows.
const MaxAttemptCount = 5

// ErrInvalid is the one answer to a code that is wrong, expired, used or out of tries.
var ErrInvalid = apperror.InvalidField("code", contract.FieldErrorCodeInvalidCode)

// Generator derives the codes of one format.
type Generator struct {
	secret   []byte
	alphabet string
	length   int
}

// NewVerificationGenerator returns a generator of 6 digits.
func NewVerificationGenerator(secret []byte) Generator {
	return Generator{secret: secret, alphabet: "0123456789", length: 6}
}

// NewInvitationGenerator returns a generator of 10 capital letters and digits, without the
// look-alikes 0, 1, I and O.
func NewInvitationGenerator(secret []byte) Generator {
	return Generator{secret: secret, alphabet: "23456789ABCDEFGHJKLMNPQRSTUVWXYZ", length: 10}
}

// DeriveCode returns the code of id.
func (g Generator) DeriveCode(id uuid.UUID) string {
	mac := hmac.New(sha256.New, g.secret)
	mac.Write([]byte("one-time code:" + id.String()))
	remainder, digit := new(big.Int).SetBytes(mac.Sum(nil)), new(big.Int)
	base := big.NewInt(int64(len(g.alphabet)))

	code := make([]byte, g.length)
	for index := range code {
		remainder.DivMod(remainder, base, digit)
		code[index] = g.alphabet[digit.Int64()]
	}
	return string(code)
}

// MatchesCode reports whether input is the code of id, ignoring width, case and separators.
func (g Generator) MatchesCode(id uuid.UUID, input string) bool {
	normalized := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Latin, unicode.Digit) {
			return unicode.ToUpper(character)
		}
		return -1
	}, norm.NFKC.String(input))
	return hmac.Equal([]byte(normalized), []byte(g.DeriveCode(id)))
}
