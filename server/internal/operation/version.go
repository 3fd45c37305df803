package operation

import (
	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// CheckVersion refuses an update whose version is missing or differs from storedVersion.
func CheckVersion(version *int, storedVersion int, currentResource any) error {
	if version == nil {
		return apperror.InvalidField("version", contract.FieldErrorCodeRequired)
	}
	if *version != storedVersion {
		return apperror.StaleVersion(currentResource)
	}
	return nil
}
