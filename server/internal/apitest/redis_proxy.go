package apitest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/config"
)

// RedisProxy stands between a server and Redis, so that a test can cut that one server off.
type RedisProxy struct {
	url          string
	redisAddress string

	mutex       sync.Mutex
	isAvailable bool
	connections []net.Conn
}

// StartRedisProxy returns a proxy that forwards to the Redis of the tests.
func StartRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	proxyURL, err := url.Parse(GetRedisURL())
	require.NoError(t, err)
	listener := ListenOnLoopback(t)
	proxyURL.Host = listener.Addr().String()

	proxy := &RedisProxy{url: proxyURL.String(), redisAddress: options.Addr, isAvailable: true}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forwardConnection(client)
		}
	}()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return proxy
}

// Configure is the Option that routes a server through the proxy.
func (p *RedisProxy) Configure(settings *config.Config) {
	settings.RedisURL = p.url
}

// SetAvailable drops the open connections, and accepts or drops each new one.
func (p *RedisProxy) SetAvailable(isAvailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isAvailable = isAvailable
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *RedisProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isAvailable {
		_ = client.Close()
		return
	}
	upstream, err := new(net.Dialer).DialContext(context.Background(), "tcp", p.redisAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client)
	go copyAndClose(client, upstream)
	go copyAndClose(upstream, client)
}

func copyAndClose(target, source net.Conn) {
	_, _ = io.Copy(target, source)
	_ = target.Close()
}
