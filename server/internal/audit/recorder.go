package audit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	maxBatchSize  = 256
	insertTimeout = 10 * time.Second
)

// Recorder stores the audit events of reads with group commit: the events that arrive during one
// insert share the next insert and its fsync.
type Recorder struct {
	db          *gorm.DB
	submissions chan submission
}

type submission struct {
	events []Event
	result chan error
}

// NewRecorder returns a recorder that stores events while Run is running.
func NewRecorder(db *gorm.DB) *Recorder {
	return &Recorder{db: db, submissions: make(chan submission, maxBatchSize)}
}

// Record returns once events are committed.
func (r *Recorder) Record(ctx context.Context, events []Event) error {
	result := make(chan error, 1)
	select {
	case r.submissions <- submission{events: events, result: result}:
	case <-ctx.Done():
		return fmt.Errorf("queue audit events: %w", ctx.Err())
	}
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for audit events: %w", ctx.Err())
	}
}

// Run stores submitted events until ctx is cancelled.
func (r *Recorder) Run(ctx context.Context) {
	for {
		select {
		case first := <-r.submissions:
			batch := []submission{first}
			for range len(r.submissions) {
				batch = append(batch, <-r.submissions)
			}
			r.commitBatch(ctx, batch)
		case <-ctx.Done():
			return
		}
	}
}

func (r *Recorder) commitBatch(ctx context.Context, batch []submission) {
	ctx, cancel := context.WithTimeout(ctx, insertTimeout)
	defer cancel()

	var events []Event
	for _, item := range batch {
		events = append(events, item.events...)
	}
	err := Insert(r.db.WithContext(ctx), events)
	for _, item := range batch {
		item.result <- err
	}
}
