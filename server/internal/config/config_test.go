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

func TestLoad_DefaultsOperatorToSender(t *testing.T) {
	actual, err := config.Load(requiredEnvironment)

	require.NoError(t, err)
	assert.Equal(t, config.Operator{Name: "Gangway", Email: "hello@example.com"}, actual.Operator)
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
		"TRUSTED_PROXIES=proxy", "SUPPORT_EMAIL=help", "DATABASE_MAX_CONNECTIONS=0", "SIGN_IN_REQUESTS_PER_HOUR=0",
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

func TestLoad_NamesMalformedVariableAndItsFormat(t *testing.T) {
	for entry, expected := range map[string]string{
		"PORT=abc":                    `PORT must be an integer from 0 to 65535, got "abc"`,
		"SMTP_PORT=abc":               `SMTP_PORT must be an integer, got "abc"`,
		"JOB_INTERVAL=30":             `JOB_INTERVAL must be a duration with a unit, such as 30s, got "30"`,
		"LOG_LEVEL=verbose":           `LOG_LEVEL must be debug, info, warn or error, got "verbose"`,
		"BILLING_GOLD_PRICES=1:14.99": `BILLING_GOLD_PRICES must be months and prices in hundredths, such as 1:999,3:2499,6:3999, got "1:14.99"`,
	} {
		_, err := config.Load(slices.Concat(requiredEnvironment, []string{entry}))

		assert.EqualError(t, err, expected)
	}
}

func TestLoad_AcceptsSpaceAfterCommaInLists(t *testing.T) {
	actual, err := config.Load(slices.Concat(requiredEnvironment, []string{
		"TRUSTED_PROXIES=10.0.0.0/8, 192.168.0.0/16", "GOOGLE_CLIENT_IDS=ios, android", "BILLING_GOLD_PRICES=1:1499, 3:3699, 6:5999",
	}))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.168.0.0/16"}, actual.TrustedProxies)
	assert.Equal(t, []string{"ios", "android"}, actual.GoogleClientIDs)
	assert.Equal(t, map[int]int{1: 1499, 3: 3699, 6: 5999}, actual.Billing.GoldPrices)
}
