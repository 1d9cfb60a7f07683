package httpapi

import (
	"context"
	"fmt"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
)

// heldSlots lists the semaphores of which a request holds one slot each.
type heldSlots []*semaphore.Weighted

// acquire waits at most defaultTimeout for a slot of pool.
func (h *heldSlots) acquire(ctx context.Context, pool *semaphore.Weighted) error {
	ctx, cancel := context.WithTimeout(ctx, defaultTimeout)
	defer cancel()
	if err := pool.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for earlier requests: %w", err)
	}
	*h = append(*h, pool)
	return nil
}

func (h *heldSlots) releaseAll() {
	for _, pool := range *h {
		pool.Release(1)
	}
	*h = nil
}

// releasingWriter releases a request's slots when its response starts, because a write blocks for
// as long as the client does not read.
type releasingWriter struct {
	gin.ResponseWriter
	slots *heldSlots
}

func (w releasingWriter) Write(data []byte) (int, error) {
	w.slots.releaseAll()
	return w.ResponseWriter.Write(data)
}
