package events

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/contract"
)

func TestSlowSubscriberEndsWithResync(t *testing.T) {
	subscriber := make(chan contract.Event, 3)
	event := contract.Event{Type: contract.EventTypeRecord}

	for range 10 {
		deliverEvent(subscriber, event)
	}

	require.Equal(t, []contract.Event{event, event, resyncEvent}, []contract.Event{<-subscriber, <-subscriber, <-subscriber})
}

func TestOversizedBacklogBecomesOneResync(t *testing.T) {
	publisher, agencyID := NewPublisher(nil, "test", slog.Default()), uuid.New()

	publisher.Publish(agencyID, make([]contract.Event, maxBacklog+1)...)

	require.Equal(t, []contract.Event{resyncEvent}, publisher.takeBacklog()[agencyID])
}
