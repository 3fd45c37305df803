// Package jobs runs background tasks through asynq. A task carries one id and runs at least once.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

const (
	// pollInterval is short because a user waits for each mailed code.
	pollInterval  = 100 * time.Millisecond
	retryInterval = 10 * time.Second
	maxRetryCount = 12
	taskTimeout   = time.Minute
	workerCount   = 8
)

// Handler runs the task for id.
type Handler func(ctx context.Context, id uuid.UUID) error

// Queue holds the tasks of the servers that share one database.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
	logger *slog.Logger
}

// NewQueue returns the queue named after namespace.
func NewQueue(client *redis.Client, namespace string, logger *slog.Logger) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), name: namespace, logger: logger}
}

// Enqueue adds a task. Call it after the row with that id is committed.
func (q *Queue) Enqueue(ctx context.Context, taskType string, id uuid.UUID) error {
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, id[:]),
		asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil {
		return errors.Join(apperror.New(contract.ErrorCodeUnavailable, "enqueue task type=%s failed", taskType), err)
	}
	return nil
}

// StartWorker runs the queue's tasks, by their type, until stop is called.
func (q *Queue) StartWorker(handlers map[string]Handler) (stop func(), err error) {
	mux := asynq.NewServeMux()
	for taskType, handle := range handlers {
		mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
			id, err := uuid.FromBytes(task.Payload())
			if err != nil {
				return errors.Join(err, asynq.SkipRetry)
			}
			return handle(ctx, id)
		})
	}
	worker := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:            map[string]int{q.name: 1},
		Concurrency:       workerCount,
		TaskCheckInterval: pollInterval,
		RetryDelayFunc:    func(int, error, *asynq.Task) time.Duration { return retryInterval },
		Logger:            workerLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			q.logger.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(mux); err != nil {
		return nil, fmt.Errorf("start worker queue=%s: %w", q.name, err)
	}
	return worker.Shutdown, nil
}

// workerLogger adapts slog to asynq.Logger.
type workerLogger struct {
	logger *slog.Logger
}

func (l workerLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l workerLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l workerLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l workerLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l workerLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
