package api

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/auth"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
)

const (
	closeCodeUnauthorized = 4401
	maxClientMessageBytes = 4 << 10
	streamTimeout         = 10 * time.Second
	pingInterval          = 25 * time.Second
	// pongTimeout ends a stream whose device has missed two pings.
	pongTimeout = 2*pingInterval + streamTimeout
)

var errStreamRefused = errors.New("event stream token is missing, refused or revoked")

func (h *handler) OpenEventStream(c fiber.Ctx) error {
	return websocket.New(h.serveEventStream)(c)
}

func (h *handler) serveEventStream(connection *websocket.Conn) {
	stream := &eventStream{handler: h, connection: connection}
	closeCode := websocket.CloseTryAgainLater
	if err := stream.forwardEvents(); errors.Is(err, errStreamRefused) {
		closeCode = closeCodeUnauthorized
	}
	// These fail when the device is already gone, which needs no action.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), getDeadline(streamTimeout))
	_ = connection.Close()
}

// eventStream is one device's connection. Only forwardEvents writes messages to it.
type eventStream struct {
	*handler
	connection *websocket.Conn
	token      string
}

// forwardEvents returns when the device disconnects, its token is refused or the server stops.
func (s *eventStream) forwardEvents() error {
	caller, err := s.readAuthentication()
	if err != nil {
		return err
	}
	events, unsubscribe := s.Hub.Subscribe(caller.AgencyID)
	defer unsubscribe()
	disconnected := s.watchConnection()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	event := contract.Event{Type: contract.EventTypeReady}
	for {
		if err := s.sendEvent(caller, event); err != nil {
			return err
		}
		select {
		case event = <-events:
		case <-pings.C:
			event = contract.Event{Type: contract.EventTypePing}
		case err := <-disconnected:
			return err
		case <-s.Stopping:
			return nil
		}
	}
}

func (s *eventStream) readAuthentication() (identity.Caller, error) {
	s.connection.SetReadLimit(maxClientMessageBytes)
	if err := s.connection.SetReadDeadline(getDeadline(streamTimeout)); err != nil {
		return identity.Caller{}, err
	}
	_, encoded, err := s.connection.ReadMessage()
	if err != nil {
		return identity.Caller{}, err
	}
	var message contract.EventAuthentication
	if err := json.Unmarshal(encoded, &message); err != nil {
		return identity.Caller{}, errStreamRefused
	}
	s.token = message.Token
	return s.authenticateToken()
}

// authenticateToken tells a refusal from an outage, which must not sign the device out.
func (s *eventStream) authenticateToken() (identity.Caller, error) {
	ctx, cancel := context.WithTimeout(context.Background(), streamTimeout)
	defer cancel()
	caller, err := s.Auth.Authenticate(ctx, s.token)
	if errors.Is(err, auth.ErrUnauthenticated) || (err == nil && caller.RequireActiveStaff() != nil) {
		return identity.Caller{}, errStreamRefused
	}
	return caller, err
}

// watchConnection reads in the background, which processes pongs and detects a disconnection.
func (s *eventStream) watchConnection() <-chan error {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(getDeadline(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	disconnected := make(chan error, 1)
	go func() {
		err := extendDeadline("")
		for err == nil {
			_, _, err = s.connection.NextReader()
		}
		disconnected <- err
	}()
	return disconnected
}

func (s *eventStream) sendEvent(caller identity.Caller, event contract.Event) error {
	if mayFollowRevocation(caller, event) {
		if _, err := s.authenticateToken(); err != nil {
			return err
		}
	}
	deadline := getDeadline(streamTimeout)
	// The app cannot see a ping frame, and the server gets no answer to a ping event.
	if event.Type == contract.EventTypePing {
		if err := s.connection.WriteControl(websocket.PingMessage, nil, deadline); err != nil {
			return err
		}
	}
	if err := s.connection.SetWriteDeadline(deadline); err != nil {
		return err
	}
	return s.connection.WriteJSON(event)
}

// mayFollowRevocation is true for the staff event that a revocation or a deactivation publishes,
// and for the events that come when that one may have been lost.
func mayFollowRevocation(caller identity.Caller, event contract.Event) bool {
	if event.Type == contract.EventTypeStaff {
		return *event.ID == caller.StaffID
	}
	return event.Type == contract.EventTypePing || event.Type == contract.EventTypeResync
}

func getDeadline(timeout time.Duration) time.Time {
	return time.Now().Add(timeout) //nolint:forbidigo // A socket's deadline is in the machine's time.
}
