// Package httpapi maps HTTP requests to the services. Handlers are thin: middleware authenticates
// and validates each request as openapi.yaml declares, and turns errors into responses.
package httpapi

import (
	"log/slog"

	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"gangway/internal/account"
	"gangway/internal/assessment"
	"gangway/internal/billing"
	"gangway/internal/catalog"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/config"
	"gangway/internal/progress"
	"gangway/internal/ratelimit"
	"gangway/internal/realtime"
	"gangway/internal/report"
	"gangway/internal/support"
)

// Server implements api.ServerInterface.
type Server struct {
	Config        config.Config
	Logger        *slog.Logger
	Clock         clock.Clock
	DB            *gorm.DB
	Hub           *realtime.Hub
	SignInLimiter *ratelimit.Limiter

	Accounts     *account.Service
	Catalog      *catalog.Service
	Assessments  *assessment.Service
	Certificates *certificate.Service
	Progress     *progress.Service
	Reports      *report.Service
	Billing      *billing.Service
	Support      *support.Service

	proxyReport rate.Sometimes
}
