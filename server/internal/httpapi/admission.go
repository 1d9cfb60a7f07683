package httpapi

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"gangway/api"
	"gangway/internal/ratelimit"
)

const (
	// The app sends up to 50 queued exam answers in parallel.
	maxRequestsPerAccount = 100
	maxLargeUploads       = 16
	maxLargeRequests      = 2
)

// admission bounds the memory and the database connections that API requests use.
//
// A request has two phases. Receiving proceeds at the client's speed, so it holds only the bytes
// that were sent. Processing proceeds at the server's speed, and runs one request of an account at
// a time.
type admission struct {
	server        *Server
	operations    map[string]operation
	accountQueues *ratelimit.Queues
	// A body takes a slot of largeUploads if it is large as sent, and one of largeRequests if it
	// is large when decoded.
	largeUploads  *semaphore.Weighted
	largeRequests *semaphore.Weighted
}

func newAdmission(server *Server) *admission {
	return &admission{
		server:        server,
		operations:    indexOperations(api.GetSpec()),
		accountQueues: ratelimit.NewQueues(maxRequestsPerAccount),
		largeUploads:  semaphore.NewWeighted(maxLargeUploads),
		largeRequests: semaphore.NewWeighted(maxLargeRequests),
	}
}

// admitRequest is the middleware of every operation of openapi.yaml.
func (a *admission) admitRequest(c *gin.Context) {
	if err := a.serveRequest(c, a.operations[c.Request.Method+" "+c.FullPath()]); err != nil {
		abortRequest(c, err)
	}
}

func (a *admission) serveRequest(c *gin.Context, operation operation) error {
	token, err := a.server.checkCaller(c, operation)
	if err != nil {
		return err
	}
	var accountLock *semaphore.Weighted
	if token != nil {
		var leaveQueue func()
		if accountLock, leaveQueue, err = a.accountQueues.Join(token.UserID); err != nil {
			return err
		}
		defer leaveQueue()
	}

	slots := &heldSlots{}
	defer slots.releaseAll()
	c.Writer = releasingWriter{ResponseWriter: c.Writer, slots: slots}
	body, err := a.receiveBody(c, operation, slots)
	if err != nil {
		return err
	}

	// The timeout starts here, so that a slow upload does not reduce the handler's time.
	ctx, cancel := context.WithTimeout(c.Request.Context(), operation.timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	if token != nil {
		if err := slots.acquire(ctx, accountLock); err != nil {
			return err
		}
		if err := a.server.loadSession(c, *token); err != nil {
			return err
		}
	}
	if err := a.validateRequest(c, operation, body, slots); err != nil {
		return err
	}
	c.Next()
	return nil
}

// receiveBody limits the body and returns a JSON body as it was sent. The handler reads any other.
func (a *admission) receiveBody(c *gin.Context, operation operation, slots *heldSlots) ([]byte, error) {
	if c.Request.ContentLength > operation.maxBodyBytes {
		return nil, &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	if !operation.acceptsBody(gin.MIMEJSON) {
		return nil, nil
	}
	return readBody(c.Request.Body, func() error { return slots.acquire(c.Request.Context(), a.largeUploads) })
}

// validateRequest leaves the decompressed JSON body, if there is one, in c.Request.Body.
func (a *admission) validateRequest(c *gin.Context, operation operation, receivedBody []byte, slots *heldSlots) error {
	if err := operation.validateParameters(c); err != nil || !operation.acceptsBody(gin.MIMEJSON) {
		return err
	}
	decompressor, err := newDecompressor(c.GetHeader("Content-Encoding"), receivedBody)
	if err != nil {
		return err
	}
	acquireSlot := sync.OnceValue(func() error { return slots.acquire(c.Request.Context(), a.largeRequests) })
	body, err := readBody(http.MaxBytesReader(c.Writer, decompressor, operation.maxBodyBytes), acquireSlot)
	if err != nil {
		return err
	}
	if err := checkJSONSize(body, acquireSlot); err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return operation.validateJSONBody(c)
}
