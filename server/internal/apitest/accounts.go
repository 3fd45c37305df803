package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"yubisaki/server/internal/contract"
)

// Password is the password of every account that this package creates.
const Password = "yubisaki-test-password"

// NewEmail returns an unused address.
func NewEmail() string {
	return uuid.NewString() + "@example.jp"
}

// RegisterAgency creates an agency and returns its admin.
func (s *Server) RegisterAgency(t testing.TB) *Client {
	t.Helper()
	input := contract.SignUpInput{Email: NewEmail(), Password: Password, DisplayName: "佐藤 恵", AgencyName: new("さくら訪問看護ステーション")}
	return s.verifyChallenge(t, input.Email, s.NewClient("").Post(t, "/auth/sign-up", input)).loadProfile(t)
}

// CreateAccount creates an account that belongs to no agency.
func (s *Server) CreateAccount(t testing.TB, email string) *Client {
	t.Helper()
	input := contract.SignUpInput{Email: email, Password: Password, DisplayName: "鈴木 花子"}
	return s.verifyChallenge(t, email, s.NewClient("").Post(t, "/auth/sign-up", input))
}

// SignIn starts another session of an active staff member.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	response := s.NewClient("").Post(t, "/auth/sign-in", contract.SignInInput{Email: email, Password: Password})
	return s.verifyChallenge(t, email, response).loadProfile(t)
}

// AddStaff invites a member to this admin's agency and returns them signed in.
func (c *Client) AddStaff(t testing.TB, role contract.Role) *Client {
	t.Helper()
	email := NewEmail()
	member := c.Server.CreateAccount(t, email)
	RequireStatus(t, c.Post(t, "/staff", contract.StaffInvitationInput{Email: email, DisplayName: "鈴木 花子", Role: role}), http.StatusCreated)
	response := member.Post(t, "/invitations/accept", contract.InvitationInput{Code: c.Server.Mailbox.ReadCode(t, email)})
	member.Profile = Decode[contract.Profile](t, response, http.StatusOK)
	return member
}

// SetActive has this admin deactivate or reactivate member.
func (c *Client) SetActive(t testing.TB, member *Client, active bool) Response {
	t.Helper()
	return c.Put(t, "/staff/"+member.Profile.ID.String(), contract.StaffUpdate{Active: &active})
}

func (s *Server) verifyChallenge(t testing.TB, email string, challengeResponse Response) *Client {
	t.Helper()
	challenge := Decode[contract.Challenge](t, challengeResponse, http.StatusOK)
	input := contract.VerifyInput{ChallengeID: challenge.ChallengeID, Code: s.Mailbox.ReadCode(t, email), DeviceName: new("iPhone")}
	return s.NewClient(Decode[contract.SessionToken](t, s.NewClient("").Post(t, "/auth/verify", input), http.StatusOK).Token)
}

func (c *Client) loadProfile(t testing.TB) *Client {
	t.Helper()
	c.Profile = Decode[contract.Profile](t, c.Get(t, "/me"), http.StatusOK)
	return c
}
