package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOpenListener_BindsListenHost(t *testing.T) {
	t.Setenv("LISTEN_HOST", "127.0.0.1")
	t.Setenv("PORT", "0")

	listener, err := openListener(false)

	require.NoError(t, err)
	defer listener.Close()
	assert.Equal(t, "127.0.0.1", listener.Addr().(*net.TCPAddr).IP.String())
	assert.Contains(t, formatURL(listener, "192.0.2.1"), "http://localhost:")
}
