package patient

import (
	"regexp"

	"github.com/nyaruka/phonenumbers"

	"yubisaki/server/internal/text"
)

const phoneRegion = "JP"

var (
	// A Japanese keyboard produces U+2212 or U+30FC where a hyphen is meant.
	phoneSeparatorPattern = regexp.MustCompile(`[\s().\p{Pd}\x{2212}\x{30FC}]`)
	// libphonenumber alone would accept letters, extensions and a missing leading zero.
	phoneDigitsPattern = regexp.MustCompile(`^[0+][0-9]+$`)
)

// formatPhone returns input in national format with hyphens, and whether it is a Japanese number.
func formatPhone(input string) (string, bool) {
	digits := phoneSeparatorPattern.ReplaceAllString(text.Normalize(input), "")
	if !phoneDigitsPattern.MatchString(digits) {
		return "", false
	}
	number, err := phonenumbers.Parse(digits, phoneRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, phoneRegion) {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL), true
}
