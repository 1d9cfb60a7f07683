// Package jobs runs periodic work through asynq, so that the instances of a deployment share it.
//
// A job finds its work in PostgreSQL and its task has no payload, so losing Redis loses nothing.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	queueName   = "gangway"
	taskTimeout = 5 * time.Minute
)

// go-redis would log every failed reconnection. Runner.reportHealth logs an outage once.
func init() {
	redis.SetLogger(discardLogger{})
}

type discardLogger struct{}

func (discardLogger) Printf(context.Context, string, ...any) {}

// Job does all the work that is due. It must be safe to repeat.
type Job func(ctx context.Context) error

// Runner schedules and processes jobs.
type Runner struct {
	redis       asynq.RedisConnOpt
	interval    time.Duration
	jobs        map[string]Job
	logger      *slog.Logger
	isRedisDown atomic.Bool
}

// NewRunner returns a runner for jobs, by task type. It runs none if redisURL is empty.
func NewRunner(redisURL string, interval time.Duration, logger *slog.Logger, jobs map[string]Job) (*Runner, error) {
	runner := &Runner{interval: interval, jobs: jobs, logger: logger}
	if redisURL == "" {
		return runner, nil
	}
	options, err := redis.ParseURL(redisURL) // asynq's parser drops the user name and the default port.
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("REDIS_URL must be a URL such as redis://host:6379/0")
	}
	runner.redis = redisOptions(*options)
	return runner, nil
}

// redisOptions implements asynq.RedisConnOpt.
type redisOptions redis.Options

func (o redisOptions) MakeRedisClient() any {
	return redis.NewClient(new(redis.Options(o)))
}

// Run enqueues each job once per interval and processes the queue, until ctx ends.
func (r *Runner) Run(ctx context.Context) error {
	if r.redis == nil {
		r.logger.InfoContext(ctx, "background jobs are off, because REDIS_URL is not set")
		return nil
	}
	server := asynq.NewServer(r.redis, asynq.Config{
		Concurrency:         len(r.jobs),
		Queues:              map[string]int{queueName: 1},
		BaseContext:         func() context.Context { return ctx },
		HealthCheckFunc:     r.reportHealth,
		HealthCheckInterval: r.interval,
		LogLevel:            asynq.FatalLevel,
	})
	scheduler := asynq.NewScheduler(r.redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	mux := asynq.NewServeMux()
	for taskType, job := range r.jobs {
		mux.Handle(taskType, r.newHandler(job))
		// Unique drops the task while another instance's is queued or running.
		task := asynq.NewTask(taskType, nil, asynq.Queue(queueName), asynq.Unique(taskTimeout), asynq.Timeout(taskTimeout))
		if _, err := scheduler.Register("@every "+r.interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", taskType, err)
		}
	}

	r.reportHealth(server.Ping())
	defer server.Shutdown()
	defer scheduler.Shutdown()
	if err := errors.Join(server.Start(mux), scheduler.Start()); err != nil {
		return fmt.Errorf("start asynq: %w", err)
	}
	<-ctx.Done()
	return nil
}

// newHandler reports no failure to asynq, because the next scheduled run is the retry.
func (r *Runner) newHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		if err := job(ctx); err != nil && !errors.Is(err, context.Canceled) {
			r.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}
		return nil
	}
}

func (r *Runner) reportHealth(err error) {
	wasDown := r.isRedisDown.Swap(err != nil)
	if err != nil && !wasDown {
		r.logger.Warn("background jobs are paused, because Redis (REDIS_URL) is unreachable", "error", err)
	}
	if err == nil && wasDown {
		r.logger.Info("background jobs resumed")
	}
}
