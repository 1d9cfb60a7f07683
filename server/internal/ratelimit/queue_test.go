package ratelimit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/apperror"
	"gangway/internal/ratelimit"
)

func TestJoin_SharesLockOnlyWithinKey(t *testing.T) {
	queues := ratelimit.NewQueues(2)

	first, _, _ := queues.Join("a")
	second, _, _ := queues.Join("a")
	other, _, _ := queues.Join("b")

	assert.Same(t, first, second)
	assert.NotSame(t, first, other)
}

func TestJoin_RefusesFullQueueUntilRequestLeaves(t *testing.T) {
	queues := ratelimit.NewQueues(1)
	_, leave, err := queues.Join("a")
	require.NoError(t, err)

	_, _, err = queues.Join("a")
	require.ErrorIs(t, err, apperror.ErrRateLimited)

	leave()
	_, _, err = queues.Join("a")
	assert.NoError(t, err)
}
