package mail

import (
	netmail "net/mail"
	"strings"
	"unicode"

	"yubisaki/server/internal/text"
)

// punctuationReplacer maps what a Japanese keyboard types for "-" and ".".
var punctuationReplacer = strings.NewReplacer("ー", "-", "−", "-", "‐", "-", "。", ".")

// NormalizeAddress returns input trimmed, in half width and in lower case, and whether that is a
// bare ASCII address with a dotted domain.
func NormalizeAddress(input string) (address string, isValid bool) {
	address = strings.ToLower(punctuationReplacer.Replace(text.Normalize(input)))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return address, false
	}
	_, domain, _ := strings.Cut(address, "@")
	isASCII := !strings.ContainsFunc(address, func(character rune) bool { return character > unicode.MaxASCII })
	return address, isASCII && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
