// Package operation runs a staff member's reads and writes. It owns what they all share: the
// transaction, the Idempotency-Key, the audit log and the change events.
package operation

import (
	"context"
	"time"

	"gorm.io/gorm"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
)

// Scope is what a feature needs to serve one request.
type Scope struct {
	// DB carries the request's context. Every query filters by Caller.AgencyID.
	DB     *gorm.DB
	Caller identity.Caller
	Now    time.Time

	auditEvents []audit.Event
}

// Audit adds entry to the audit log, which is committed before a successful response is sent.
func (s *Scope) Audit(entry audit.Entry) {
	s.auditEvents = append(s.auditEvents, audit.NewEvent(s.Caller, s.Now, entry))
}

// Transaction is a Scope whose DB is a transaction.
type Transaction struct {
	*Scope

	events      []contract.Event
	commitHooks []func(context.Context) error
}

// Publish notifies the agency's devices of event after the commit.
func (t *Transaction) Publish(event contract.Event) {
	t.events = append(t.events, event)
}

// AfterCommit runs hook after the commit. Its error fails the request, though the write stays.
func (t *Transaction) AfterCommit(hook func(context.Context) error) {
	t.commitHooks = append(t.commitHooks, hook)
}
