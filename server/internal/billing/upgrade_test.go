package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestUpgrade_GivesPaymentItsPriceOnlyIfItsCheckoutsAgree(t *testing.T) {
	t.Parallel()
	server := apptest.NewUpgraded(t, `
		INSERT INTO users (auth_id, email, explain_lang, created_at) VALUES ('email:deniz@example.com', 'deniz@example.com', 'en', now());
		INSERT INTO checkouts SELECT gen_random_uuid(), id, tier, 1, price, 'EUR', now()
		FROM users, (VALUES ('premium', 999), ('premium', 999), ('gold', 1499), ('gold', 1599)) AS prices (tier, price);
		INSERT INTO payments SELECT tier, id, tier, 1, 'paid', now(), now() FROM users, unnest(ARRAY['premium', 'gold']) AS tier`)

	actual := map[string]*int{}
	for _, payment := range apptest.Decode[api.DataExport](server.SignIn(signInEmail).Get("/me/export")).Account.Payments {
		actual[payment.ID] = payment.PriceMinorUnits
	}

	assert.Equal(t, map[string]*int{"premium": new(999), "gold": nil}, actual)
}
