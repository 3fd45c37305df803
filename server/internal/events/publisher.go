// Package events carries change notifications between server instances through Redis.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"yubisaki/server/internal/contract"
)

const (
	// maxBacklog is the number of undelivered events beyond which one resync replaces them all.
	maxBacklog        = 128
	publishRetryDelay = 500 * time.Millisecond
)

var resyncEvent = contract.Event{Type: contract.EventTypeResync}

// getChannelPrefix returns the text that precedes the agency id in a Redis channel's name.
func getChannelPrefix(namespace string) string {
	return "yubisaki:" + namespace + ":events:"
}

// Publisher sends events to Redis in the background, so that an outage delays no request.
type Publisher struct {
	client        *redis.Client
	channelPrefix string
	logger        *slog.Logger
	hasBacklog    chan struct{}

	mutex   sync.Mutex
	backlog map[uuid.UUID][]contract.Event
}

// NewPublisher returns a publisher that sends while Run is running.
func NewPublisher(client *redis.Client, namespace string, logger *slog.Logger) *Publisher {
	return &Publisher{
		client:        client,
		channelPrefix: getChannelPrefix(namespace),
		logger:        logger,
		hasBacklog:    make(chan struct{}, 1),
		backlog:       map[uuid.UUID][]contract.Event{},
	}
}

// Publish queues events for the agency's devices and never blocks.
func (p *Publisher) Publish(agencyID uuid.UUID, events ...contract.Event) {
	if len(events) == 0 {
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()

	p.backlog[agencyID] = append(p.backlog[agencyID], events...)
	if len(p.backlog[agencyID]) > maxBacklog {
		p.backlog[agencyID] = []contract.Event{resyncEvent}
	}
	select {
	case p.hasBacklog <- struct{}{}:
	default:
	}
}

// Run sends queued events until ctx is cancelled, and then makes a last attempt.
func (p *Publisher) Run(ctx context.Context) {
	for ctx.Err() == nil {
		select {
		case <-p.hasBacklog:
		case <-ctx.Done():
		}
		backlog := p.takeBacklog()
		if err := p.send(context.WithoutCancel(ctx), backlog); err != nil {
			p.logger.Warn("publish events failed", "error", err)
			for agencyID := range backlog {
				p.Publish(agencyID, resyncEvent)
			}
			select {
			case <-time.After(publishRetryDelay):
			case <-ctx.Done():
			}
		}
	}
}

func (p *Publisher) takeBacklog() map[uuid.UUID][]contract.Event {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	backlog := p.backlog
	p.backlog = map[uuid.UUID][]contract.Event{}
	return backlog
}

func (p *Publisher) send(ctx context.Context, backlog map[uuid.UUID][]contract.Event) error {
	_, err := p.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for agencyID, events := range backlog {
			payload, err := json.Marshal(events)
			if err != nil {
				return fmt.Errorf("encode events agency_id=%s: %w", agencyID, err)
			}
			pipeline.Publish(ctx, p.channelPrefix+agencyID.String(), payload)
		}
		return nil
	})
	return err
}
