package auth

import (
	"crypto/rand"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// maxPasswordBytes is bcrypt's limit; its comparison ignores any further byte.
const maxPasswordBytes = 72

// PasswordHasher hashes and compares passwords with bcrypt.
type PasswordHasher struct {
	cost int
	// dummyHash matches no password. Comparing it makes an unknown address as slow as a known one.
	dummyHash string
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) (PasswordHasher, error) {
	dummyHash, err := PasswordHasher{cost: cost}.hashPassword(rand.Text())
	return PasswordHasher{cost: cost, dummyHash: dummyHash}, err
}

func (h PasswordHasher) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password cost=%d: %w", h.cost, err)
	}
	return string(hash), nil
}

// matchesPassword compares password with the hash of stored, which is nil for an unknown address.
func (h PasswordHasher) matchesPassword(stored *account, password string) bool {
	hash := h.dummyHash
	if stored != nil {
		hash = stored.PasswordHash
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

func checkPasswordLength(fieldErrors apperror.FieldErrors, password string) {
	if len(password) > maxPasswordBytes {
		fieldErrors.Add("password", contract.FieldErrorCodeTooLong)
	}
}
