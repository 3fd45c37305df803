package apitest

import (
	"sync"
	"time"

	"yubisaki/server/internal/calendar"
)

// StartTime is what a server's clock shows at first: a Wednesday morning in Tokyo.
var StartTime = time.Date(2027, time.February, 10, 10, 0, 0, 0, calendar.Tokyo)

// Clock moves when a test sets it, and by one microsecond per reading, which keeps rows in order.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

func newClock() *Clock {
	return &Clock{now: StartTime}
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(time.Microsecond)
	return c.now.UTC()
}

// Set moves the clock to now. A session expires 30 days after its sign-in.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
