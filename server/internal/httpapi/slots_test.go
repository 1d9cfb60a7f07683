package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"
)

func TestReleasingWriter_ReleasesSlotsWhenResponseStarts(t *testing.T) {
	pool, slots := semaphore.NewWeighted(1), &heldSlots{}
	require.NoError(t, slots.acquire(t.Context(), pool))
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.Writer = releasingWriter{ResponseWriter: c.Writer, slots: slots}

	c.JSON(http.StatusOK, gin.H{})

	assert.True(t, pool.TryAcquire(1))
}
