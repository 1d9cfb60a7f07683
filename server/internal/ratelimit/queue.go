package ratelimit

import (
	"fmt"
	"sync"

	"golang.org/x/sync/semaphore"

	"gangway/internal/apperror"
)

// Queues limits the requests in progress for each key, and gives them a lock to share.
type Queues struct {
	maxLength int
	mutex     sync.Mutex
	queues    map[string]*queue
}

type queue struct {
	length int
	lock   *semaphore.Weighted
}

// NewQueues returns queues that each hold at most maxLength requests.
func NewQueues(maxLength int) *Queues {
	return &Queues{maxLength: maxLength, queues: map[string]*queue{}}
}

// Join adds a request to the queue of key until leave is called, and returns the queue's FIFO lock.
// It returns apperror.ErrRateLimited if the queue is full.
func (q *Queues) Join(key string) (lock *semaphore.Weighted, leave func(), err error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.queues[key] == nil {
		q.queues[key] = &queue{lock: semaphore.NewWeighted(1)}
	}
	joined := q.queues[key]
	if joined.length >= q.maxLength {
		return nil, nil, apperror.ErrRateLimited.WithMessage(fmt.Sprintf("at most %d requests may be in progress", q.maxLength))
	}
	joined.length++

	return joined.lock, func() {
		q.mutex.Lock()
		defer q.mutex.Unlock()
		if joined.length--; joined.length == 0 {
			delete(q.queues, key)
		}
	}, nil
}
