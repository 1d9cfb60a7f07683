// Package ratelimit limits the rate and the concurrency of requests.
package ratelimit

import (
	"net/netip"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"gangway/internal/apperror"
	"gangway/internal/clock"
)

const (
	maxKeyCount     = 50_000
	ipv6NetworkBits = 64
)

// Limiter holds one token bucket for each recently seen client, in the memory of one instance.
type Limiter struct {
	clock         clock.Clock
	burst         int
	tokenInterval time.Duration
	buckets       *lru.Cache[string, *rate.Limiter]
}

// New returns a limiter that gives each client count tokens per interval.
func New(clock clock.Clock, count int, interval time.Duration) *Limiter {
	buckets, _ := lru.New[string, *rate.Limiter](maxKeyCount) // Fails only for a size below 1.
	return &Limiter{clock: clock, burst: count, tokenInterval: interval / time.Duration(count), buckets: buckets}
}

// Take consumes count tokens of clientIP, or returns apperror.ErrRateLimited with the retry time.
func (l *Limiter) Take(clientIP string, count int) error {
	bucket := l.getBucket(GetClientKey(clientIP))
	now := l.clock.Now()
	if bucket.AllowN(now, count) {
		return nil
	}
	missingTokens := float64(count) - bucket.TokensAt(now)
	return apperror.ErrRateLimited.WithRetryAt(now.Add(time.Duration(missingTokens * float64(l.tokenInterval))))
}

// GetClientKey groups IPv6 addresses by network, because one client can use every address of a /64.
func GetClientKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

func (l *Limiter) getBucket(key string) *rate.Limiter {
	if bucket, ok := l.buckets.Get(key); ok {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Every(l.tokenInterval), l.burst)
	if concurrentBucket, ok, _ := l.buckets.PeekOrAdd(key, bucket); ok {
		return concurrentBucket
	}
	return bucket
}
