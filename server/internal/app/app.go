// Package app wires the services into one server instance.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"gangway/internal/account"
	"gangway/internal/assessment"
	"gangway/internal/billing"
	"gangway/internal/catalog"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/config"
	"gangway/internal/httpapi"
	"gangway/internal/jobs"
	"gangway/internal/mail"
	"gangway/internal/media"
	"gangway/internal/progress"
	"gangway/internal/ratelimit"
	"gangway/internal/realtime"
	"gangway/internal/report"
	"gangway/internal/support"
)

// Dependencies are the parts that an entry point chooses.
type Dependencies struct {
	DB              *gorm.DB
	Clock           clock.Clock
	Logger          *slog.Logger
	Mailer          mail.Sender
	IDTokenVerifier account.IDTokenVerifier
}

// App is one server instance.
type App struct {
	*httpapi.Server
	// Handler is what Serve serves. An entry point may wrap it first.
	Handler http.Handler

	jobRunner *jobs.Runner
}

// New builds an instance on a migrated database.
func New(config config.Config, deps Dependencies) (*App, error) {
	mediaStore, err := media.NewStore(config.MediaDirectory, deps.Logger)
	if err != nil {
		return nil, err
	}
	hub := realtime.NewHub(deps.DB, config.DatabaseURL, deps.Logger)
	server := &httpapi.Server{
		Config:        config,
		Logger:        deps.Logger,
		Clock:         deps.Clock,
		DB:            deps.DB,
		Hub:           hub,
		SignInLimiter: ratelimit.New(deps.Clock, config.SignInsPerHour, time.Hour),
	}
	server.Catalog = catalog.NewService(deps.DB, mediaStore)
	server.Accounts = &account.Service{
		DB:                 deps.DB,
		Clock:              deps.Clock,
		Logger:             deps.Logger,
		Mailer:             deps.Mailer,
		IDTokenVerifier:    deps.IDTokenVerifier,
		Hub:                hub,
		Secret:             []byte(config.JWTSecret),
		TombstoneDirectory: filepath.Join(config.MediaDirectory, "tombstones"),
		BeforeDelete:       []func(*gorm.DB, string) error{certificate.RevokeAll},
	}
	server.Progress = progress.NewService(deps.DB, deps.Clock, hub)
	server.Reports = &report.Service{DB: deps.DB}
	server.Certificates = &certificate.Service{DB: deps.DB, Clock: deps.Clock, Hub: hub, PublicURL: config.PublicURL}
	server.Assessments = &assessment.Service{DB: deps.DB, Clock: deps.Clock, Hub: hub, Certificates: server.Certificates}
	server.Billing = &billing.Service{
		DB: deps.DB, Clock: deps.Clock, Hub: hub, Config: config.Billing, Accounts: server.Accounts, SupportEmail: config.Operator.Email,
	}
	server.Accounts.AfterSignIn = append(server.Accounts.AfterSignIn, server.Billing.ClaimPendingGrants)
	server.Support = &support.Service{
		DB:            deps.DB,
		Clock:         deps.Clock,
		ExportLimiter: ratelimit.New(deps.Clock, support.ExportsPerHour, time.Hour),
		Accounts:      server.Accounts,
		Assessments:   server.Assessments,
		Billing:       server.Billing,
		Certificates:  server.Certificates,
		Progress:      server.Progress,
		Reports:       server.Reports,
	}

	jobRunner, err := jobs.NewRunner(config.RedisURL, config.JobInterval, deps.Logger, map[string]jobs.Job{
		"certificates:send_mail": func(ctx context.Context) error { return server.Certificates.SendPendingMail(ctx, deps.Mailer) },
		"exams:close_expired":    server.Assessments.CloseExpiredAttempts,
		"plans:expire":           server.Billing.ExpirePeriods,
	})
	if err != nil {
		return nil, err
	}
	handler, err := server.NewHandler()
	if err != nil {
		return nil, err
	}
	return &App{Server: server, Handler: handler, jobRunner: jobRunner}, nil
}
