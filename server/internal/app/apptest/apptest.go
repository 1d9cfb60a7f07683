// Package apptest runs the whole API over HTTP, on its own database and SMTP peer.
package apptest

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account/accounttest"
	"gangway/internal/app"
	"gangway/internal/clock/clocktest"
	"gangway/internal/config"
	"gangway/internal/database"
	"gangway/internal/database/databasetest"
	"gangway/internal/mail"
	"gangway/internal/mail/mailtest"
)

// Values of the test configuration.
const (
	PublicURL  = "https://gangway.example.com"
	JWTSecret  = "test-jwt-secret-0123456789abcdef0123"
	AdminToken = "test-admin-token-0123456789abcdef012"
)

// InstanceCountVariable names the environment variable that makes every Server run several
// instances on its database. Clients then send consecutive requests to different instances.
const InstanceCountVariable = "TEST_INSTANCE_COUNT"

// Server is a running API without content.
type Server struct {
	// App is the first instance.
	App    *app.App
	Config config.Config
	DB     *gorm.DB
	Clock  *clocktest.Fake
	Mail   *mailtest.Server
	Logs   *LogBuffer
	// URL is the address of the first instance.
	URL string

	t    testing.TB
	urls []string
}

// GetEnvironment returns the required variables of a server, as KEY=value entries.
func GetEnvironment(databaseURL, mediaDirectory string, smtp config.SMTP) []string {
	return []string{
		"DATABASE_URL=" + databaseURL,
		"MEDIA_DIRECTORY=" + mediaDirectory,
		"PUBLIC_URL=" + PublicURL,
		"JWT_SECRET=" + JWTSecret,
		"ADMIN_TOKEN=" + AdminToken,
		"SMTP_HOST=" + smtp.Host,
		"SMTP_PORT=" + strconv.Itoa(smtp.Port),
		"SMTP_FROM=" + smtp.From,
	}
}

// New starts a server that stops when the test ends. Each KEY=value entry of environment overrides
// the test configuration.
func New(t testing.TB, environment ...string) *Server {
	t.Helper()
	return newServer(t, migratedTemplate, environment)
}

func newServer(t testing.TB, template template, environment []string) *Server {
	t.Helper()
	databaseURL, mediaDirectory := template.copyStorage(t)
	s := &Server{t: t, Clock: clocktest.NewFake(), Mail: mailtest.NewServer(t), Logs: &LogBuffer{}}
	var err error
	s.Config, err = config.Load(slices.Concat(GetEnvironment(databaseURL, mediaDirectory, s.Mail.Config), environment))
	require.NoError(t, err)
	s.DB = databasetest.Open(t, s.Config.DatabaseURL)
	require.NoError(t, database.Migrate(t.Context(), s.DB))

	s.App = s.startInstance(s.DB)
	s.URL = s.urls[0]
	instanceCount, _ := strconv.Atoi(os.Getenv(InstanceCountVariable))
	for len(s.urls) < instanceCount {
		s.startInstance(databasetest.Open(t, s.Config.DatabaseURL))
	}
	return s
}

func (s *Server) startInstance(db *gorm.DB) *app.App {
	s.t.Helper()
	mailer, err := mail.NewSMTPSender(s.Config.SMTP)
	require.NoError(s.t, err)
	instance, err := app.New(s.Config, app.Dependencies{
		DB:              db,
		Clock:           s.Clock,
		Logger:          slog.New(slog.NewTextHandler(io.MultiWriter(s.Logs, s.t.Output()), nil)),
		Mailer:          mailer,
		IDTokenVerifier: accounttest.FakeIDTokenVerifier{},
	})
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.urls = append(s.urls, fmt.Sprintf("http://%s", listener.Addr()))

	ctx, stop := context.WithCancel(context.Background())
	serveErr := make(chan error, 1)
	go func() { serveErr <- instance.Serve(ctx, listener) }()
	s.t.Cleanup(func() {
		stop()
		require.NoError(s.t, <-serveErr)
	})
	return instance
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.urls...)
}

// NewAdminClient returns a client with the admin token.
func (s *Server) NewAdminClient() *Client {
	return s.NewClient().WithToken(AdminToken)
}

// SignIn opens a new session on the account of email, which it creates if necessary.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	response := s.NewClient().Post("/auth/social", JSON{"provider": "google", "idToken": accounttest.FakeTokenPrefix + email})
	session := Decode[api.Session](response.RequireStatus(http.StatusOK))
	client := s.NewClient().WithToken(session.Token)
	client.UserID = session.User.ID
	return client
}
