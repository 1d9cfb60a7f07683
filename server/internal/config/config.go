// Package config reads and checks the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config is documented in docs/deployment.md.
type Config struct {
	ListenHost             string        `env:"LISTEN_HOST"`
	Port                   uint16        `env:"PORT" envDefault:"8080"`
	PublicURL              string        `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16,::1/128,fc00::/7"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string        `env:"REDIS_URL"`
	JobInterval            time.Duration `env:"JOB_INTERVAL" envDefault:"30s"`
	MediaDirectory         string        `env:"MEDIA_DIRECTORY,notEmpty"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
	AdminToken             string        `env:"ADMIN_TOKEN,notEmpty"`
	GoogleClientIDs        []string      `env:"GOOGLE_CLIENT_IDS"`
	SignInsPerHour         int           `env:"SIGN_IN_REQUESTS_PER_HOUR" envDefault:"3000"`
	SMTP                   SMTP          `envPrefix:"SMTP_"`
	Operator               Operator
	Billing                Billing `envPrefix:"BILLING_"`
}

// SMTP is the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Load parses environment, a list of KEY=value entries, and reports every invalid variable.
func Load(environment []string) (Config, error) {
	variables := env.ToMap(environment)
	if err := checkVariables(variables); err != nil {
		return Config{}, err
	}
	config, err := parseVariables(variables)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.Operator.applyDefaults(config.SMTP.From)
	return config, config.validate()
}

func (c Config) validate() error {
	errs := []error{
		validateSecret("JWT_SECRET", c.JWTSecret),
		validateSecret("ADMIN_TOKEN", c.AdminToken),
		validateHTTPURL("PUBLIC_URL", c.PublicURL),
		validateMinimum("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections, 2),
		validateMinimum("SIGN_IN_REQUESTS_PER_HOUR", c.SignInsPerHour, 1),
		validateMinimum("JOB_INTERVAL", c.JobInterval, time.Second),
		c.Operator.validate(),
		c.Billing.validate(),
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM must be an e-mail address, got %q", c.SMTP.From))
	}
	for _, proxy := range c.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES must list CIDR ranges such as 10.0.0.0/8, got %q", proxy))
		}
	}
	return errors.Join(errs...)
}

func validateSecret(name, value string) error {
	if len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters", name, minSecretLength)
	}
	return nil
}

func validateMinimum[T int | time.Duration](name string, value, minimum T) error {
	if value < minimum {
		return fmt.Errorf("%s must be at least %v, got %v", name, minimum, value)
	}
	return nil
}

func validateHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL", name)
	}
	return nil
}
