package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/billing/billingtest"
	"gangway/internal/config"
)

var requiredEnvironment = []string{
	"DATABASE_URL=postgres:///gangway",
	"MEDIA_DIRECTORY=media",
	"PUBLIC_URL=https://gangway.example.com/",
	"JWT_SECRET=" + strings.Repeat("j", 32),
	"ADMIN_TOKEN=" + strings.Repeat("a", 32),
	"SMTP_HOST=smtp.example.com",
	"SMTP_FROM=Gangway <hello@example.com>",
}

func TestLoad_RemovesTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := config.Load(requiredEnvironment)

	require.NoError(t, err)
	assert.Equal(t, "https://gangway.example.com", actual.PublicURL)
}

func TestLoad_NamesEveryMissingVariableAtOnce(t *testing.T) {
	_, err := config.Load([]string{"PORT=8080"})

	for _, entry := range requiredEnvironment {
		name, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	entries := []string{
		"JWT_SECRET=short", "ADMIN_TOKEN=short", "PUBLIC_URL=gangway.example.com", "SMTP_FROM=Gangway",
		"TRUSTED_PROXIES=proxy", "DATABASE_MAX_CONNECTIONS=0", "SIGN_IN_REQUESTS_PER_HOUR=0",
		"BILLING_CHECKOUT_URL=", "BILLING_WEBHOOK_SECRET=", "BILLING_WEBHOOK_SECRET=" + strings.Repeat("!", 32),
		"BILLING_CURRENCY=euro", "BILLING_GOLD_PRICES=1:100,3:200", "BILLING_PREMIUM_PRICES=1:0,3:200,6:300",
	}
	for _, entry := range entries {
		t.Run(entry, func(t *testing.T) {
			_, err := config.Load(slices.Concat(requiredEnvironment, billingtest.GetEnvironment("https://pay.example.com"), []string{entry}))

			name, _, _ := strings.Cut(entry, "=")
			assert.ErrorContains(t, err, name)
		})
	}
}
