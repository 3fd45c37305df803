package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

const closeCodeUnauthorized = 4401

func dialEventStream(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(apitest.WaitTimeout)))
	require.NoError(t, connection.WriteJSON(contract.EventAuthentication{Token: token}))
	return connection
}

// openEventStream returns a stream whose instance is known to be subscribed in Redis.
func openEventStream(t *testing.T, server *apitest.Server, member *apitest.Client) *websocket.Conn {
	t.Helper()
	server.Log.WaitForMessage(t, "subscribed to events")
	connection := dialEventStream(t, server, member.Token)
	waitForEvent(t, connection, contract.EventTypeReady)
	return connection
}

func waitForEvent(t *testing.T, connection *websocket.Conn, eventType contract.EventType) contract.Event {
	t.Helper()
	for {
		var event contract.Event
		require.NoError(t, connection.ReadJSON(&event))
		if event.Type == eventType {
			return event
		}
	}
}

func requireCloseCode(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	require.True(t, websocket.IsCloseError(err, expectedCode), "actual: %v", err)
}

func TestRecordEventReachesAnotherInstanceWithIDsOnly(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	stream := openEventStream(t, station.Server.StartInstance(t), station.Admin)

	record := station.Nurse.SubmitRecord(t, station.Visit.ID)

	expected := contract.Event{Type: contract.EventTypeRecord, ID: &record.ID, PatientID: &station.Patient.ID}
	require.Equal(t, expected, waitForEvent(t, stream, contract.EventTypeRecord))
}

func TestEventsStayWithinAgency(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.RegisterAgency(t)
	stream := openEventStream(t, server, admin)

	server.RegisterAgency(t).CreateTemplate(t)
	expected := admin.CreateTemplate(t).ID

	require.Equal(t, &expected, waitForEvent(t, stream, contract.EventTypeTemplate).ID)
}

func TestRolledBackWritePublishesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	stream := openEventStream(t, admin.Server, admin)
	admin.Post(t, "/templates", apitest.NewTemplateInput(), apitest.WithIdempotencyKey("replayed"))
	waitForEvent(t, stream, contract.EventTypeTemplate)

	admin.Post(t, "/templates", apitest.NewTemplateInput(), apitest.WithIdempotencyKey("replayed"))
	expected := admin.CreateTemplate(t).ID

	require.Equal(t, &expected, waitForEvent(t, stream, contract.EventTypeTemplate).ID)
}

func TestEventStreamRefusesInvalidTokenAndUnknownAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, token := range []string{"", "invalid", server.CreateAccount(t, apitest.NewEmail()).Token} {
		requireCloseCode(t, dialEventStream(t, server, token), closeCodeUnauthorized)
	}
}

func TestSignOutClosesEventStream(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	stream := openEventStream(t, admin.Server, admin)

	admin.Post(t, "/auth/sign-out", nil)

	requireCloseCode(t, stream, closeCodeUnauthorized)
}

func TestDeactivationClosesEventStream(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	stream := openEventStream(t, station.Server, station.Nurse)

	station.Admin.SetActive(t, station.Nurse, false)

	requireCloseCode(t, stream, closeCodeUnauthorized)
}

func TestShutdownAsksEventStreamToReconnect(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	stream := openEventStream(t, admin.Server, admin)

	admin.Server.Stop()

	requireCloseCode(t, stream, websocket.CloseTryAgainLater)
}

func TestRecordsSaveAndReadDuringRedisOutage(t *testing.T) {
	t.Parallel()
	station, proxy := apitest.StartStation(t), apitest.StartRedisProxy(t)
	proxy.SetAvailable(false)
	nurse := station.Server.StartInstance(t, proxy.Configure).NewClient(station.Nurse.Token)

	expected := nurse.SubmitRecord(t, station.Visit.ID)

	require.Equal(t, expected, nurse.GetRecord(t, expected.ID))
	require.Equal(t, contract.HealthStatusDegraded, apitest.Decode[contract.Health](t, nurse.Get(t, "/health"), http.StatusOK).Status)
}

func TestLiveUpdatesResumeWithResyncAfterRedisOutage(t *testing.T) {
	t.Parallel()
	admin, proxy := apitest.StartServer(t).RegisterAgency(t), apitest.StartRedisProxy(t)
	proxy.SetAvailable(false)
	stream := dialEventStream(t, admin.Server.StartInstance(t, proxy.Configure), admin.Token)
	waitForEvent(t, stream, contract.EventTypeReady)

	proxy.SetAvailable(true)

	waitForEvent(t, stream, contract.EventTypeResync)
	expected := admin.CreateTemplate(t).ID
	require.Equal(t, &expected, waitForEvent(t, stream, contract.EventTypeTemplate).ID)
}

func TestWriteOnCutOffInstanceIsAnnouncedWhenItReconnects(t *testing.T) {
	t.Parallel()
	admin, proxy := apitest.StartServer(t).RegisterAgency(t), apitest.StartRedisProxy(t)
	stream := openEventStream(t, admin.Server, admin)
	proxy.SetAvailable(false)
	instance := admin.Server.StartInstance(t, proxy.Configure)
	instance.NewClient(admin.Token).CreateTemplate(t)
	instance.Log.WaitForMessage(t, "publish events failed")

	proxy.SetAvailable(true)

	waitForEvent(t, stream, contract.EventTypeResync)
}
