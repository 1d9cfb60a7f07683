package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/apperror"
	"gangway/internal/clock/clocktest"
	"gangway/internal/ratelimit"
)

func TestTake_LimitsEachAddressSeparately(t *testing.T) {
	limiter := ratelimit.New(clocktest.NewFake(), 4, time.Minute)
	require.NoError(t, limiter.Take("192.0.2.1", 4))

	assert.ErrorIs(t, limiter.Take("192.0.2.1", 1), apperror.ErrRateLimited)
	assert.NoError(t, limiter.Take("192.0.2.2", 1))
}

func TestTake_SucceedsAtRetryAt(t *testing.T) {
	clock := clocktest.NewFake()
	limiter := ratelimit.New(clock, 4, time.Minute)
	require.NoError(t, limiter.Take("192.0.2.1", 4))

	var actual *apperror.Error
	require.ErrorAs(t, limiter.Take("192.0.2.1", 2), &actual)

	require.Equal(t, clock.Now().Add(30*time.Second), *actual.RetryAt)
	clock.Set(*actual.RetryAt)
	assert.NoError(t, limiter.Take("192.0.2.1", 2))
}

func TestTake_SharesLimitWithinIPv6Network(t *testing.T) {
	limiter := ratelimit.New(clocktest.NewFake(), 4, time.Minute)
	require.NoError(t, limiter.Take("2001:db8::1", 4))

	assert.ErrorIs(t, limiter.Take("2001:db8::2", 1), apperror.ErrRateLimited)
	assert.NoError(t, limiter.Take("2001:db8:0:1::1", 1))
}
