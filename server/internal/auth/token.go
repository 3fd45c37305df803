package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"yubisaki/server/internal/clock"
)

// TokenSigner issues and verifies JWTs whose subject is an account and whose id is a session.
type TokenSigner struct {
	secret []byte
	parser *jwt.Parser
}

// NewTokenSigner returns a signer that uses HS256.
func NewTokenSigner(secret []byte, clock clock.Clock) TokenSigner {
	return TokenSigner{
		secret: secret,
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(clock.Now),
		),
	}
}

func (t TokenSigner) signToken(issued session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        issued.ID.String(),
		Subject:   issued.AccountID.String(),
		ExpiresAt: jwt.NewNumericDate(issued.ExpiresAt),
	}).SignedString(t.secret)
	if err != nil {
		return "", fmt.Errorf("sign token session_id=%s: %w", issued.ID, err)
	}
	return token, nil
}

func (t TokenSigner) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := t.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.secret, nil }); err != nil {
		return uuid.Nil, fmt.Errorf("parse token: %w", err)
	}
	return uuid.Parse(claims.ID)
}
