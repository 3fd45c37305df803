package events

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"yubisaki/server/internal/contract"
)

// Hub receives every agency's events on one Redis connection and fans them out to this instance's
// subscribers.
type Hub struct {
	client        *redis.Client
	channelPrefix string
	logger        *slog.Logger

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan contract.Event]struct{}
}

// NewHub returns a hub that delivers while Run is running.
func NewHub(client *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		client:        client,
		channelPrefix: getChannelPrefix(namespace),
		logger:        logger,
		subscribers:   map[uuid.UUID]map[chan contract.Event]struct{}{},
	}
}

// Subscribe delivers the agency's events until unsubscribe is called. A resync replaces the events
// that a slow subscriber or a Redis outage loses.
func (h *Hub) Subscribe(agencyID uuid.UUID) (events <-chan contract.Event, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	subscriber := make(chan contract.Event, maxBacklog)
	if h.subscribers[agencyID] == nil {
		h.subscribers[agencyID] = map[chan contract.Event]struct{}{}
	}
	h.subscribers[agencyID][subscriber] = struct{}{}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[agencyID], subscriber)
	}
}

// Run delivers events until ctx is cancelled. The Redis client reconnects by itself and confirms
// each new subscription, which marks the end of a gap.
func (h *Hub) Run(ctx context.Context) {
	subscription := h.client.PSubscribe(ctx, h.channelPrefix+"*")
	context.AfterFunc(ctx, func() {
		if err := subscription.Close(); err != nil {
			h.logger.Warn("close event subscription failed", "error", err)
		}
	})
	for received := range subscription.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			h.resyncSubscribers()
			h.logger.Info("subscribed to events", "pattern", message.Channel)
		case *redis.Message:
			h.dispatchMessage(message)
		}
	}
}

func (h *Hub) resyncSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()

	for _, agencySubscribers := range h.subscribers {
		for subscriber := range agencySubscribers {
			deliverEvent(subscriber, resyncEvent)
		}
	}
}

func (h *Hub) dispatchMessage(message *redis.Message) {
	var events []contract.Event
	agencyID, err := uuid.Parse(strings.TrimPrefix(message.Channel, h.channelPrefix))
	if err = errors.Join(err, json.Unmarshal([]byte(message.Payload), &events)); err != nil {
		h.logger.Error("decode events failed", "channel", message.Channel, "error", err)
		return
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[agencyID] {
		for _, event := range events {
			deliverEvent(subscriber, event)
		}
	}
}

// deliverEvent never blocks. It gives the buffer's last slot to a resync, so a full buffer ends
// with one, which covers every event that is dropped.
func deliverEvent(subscriber chan contract.Event, event contract.Event) {
	if len(subscriber) >= cap(subscriber)-1 {
		event = resyncEvent
	}
	select {
	case subscriber <- event:
	default:
	}
}
