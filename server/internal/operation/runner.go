package operation

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/clock"
	"yubisaki/server/internal/events"
	"yubisaki/server/internal/identity"
)

// Runner runs reads and writes.
type Runner struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Recorder  *audit.Recorder
	Publisher *events.Publisher
}

// ReadFunc returns the result of a read.
type ReadFunc[Result any] func(scope *Scope) (Result, error)

// WriteFunc applies a write and returns its response, or nil for an empty one. It also runs for a
// replay and is then rolled back, so its effects outside the transaction belong in AfterCommit.
type WriteFunc func(tx *Transaction) (any, error)

// Read runs read and returns its result once its audit events are committed.
func Read[Result any](ctx context.Context, runner *Runner, caller identity.Caller, read ReadFunc[Result]) (Result, error) {
	scope := &Scope{DB: runner.DB.WithContext(ctx), Caller: caller, Now: runner.Clock.Now()}
	result, err := read(scope)
	if err == nil && len(scope.auditEvents) > 0 {
		err = runner.Recorder.Record(ctx, scope.auditEvents)
	}
	return result, err
}

// Write runs write in a transaction and returns its response as JSON.
//
// The key is inserted last and is looked up only after a failure, so a first attempt spends no
// round trip on it. A replay always fails, at the latest on the key's unique constraint, where it
// also waits for a concurrent original.
func Write(ctx context.Context, runner *Runner, caller identity.Caller, key IdempotencyKey, write WriteFunc) ([]byte, error) {
	tx := &Transaction{Scope: &Scope{Caller: caller, Now: runner.Clock.Now()}}
	var responseBody []byte
	err := runner.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		response, err := write(tx)
		if err != nil {
			return err
		}
		if responseBody, err = json.Marshal(response); err != nil {
			return fmt.Errorf("encode response: %w", err)
		}
		return insertAuditEventsAndKey(tx, key, responseBody)
	})
	if err != nil {
		return findOriginalResponse(runner.DB.WithContext(ctx), caller, key, err)
	}

	runner.Publisher.Publish(caller.AgencyID, tx.events...)
	for _, hook := range tx.commitHooks {
		if err := hook(ctx); err != nil {
			return nil, err
		}
	}
	return responseBody, nil
}
