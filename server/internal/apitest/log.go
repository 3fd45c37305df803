package apitest

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Log collects what the server logs.
type Log struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (l *Log) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(line)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

// WaitForMessage returns once the server has logged message.
func (l *Log) WaitForMessage(t testing.TB, message string) {
	t.Helper()
	require.Eventually(t, func() bool { return strings.Contains(l.String(), message) }, WaitTimeout, 10*time.Millisecond)
}
