package main

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestCreateTestLogins(t *testing.T) {
	t.Parallel()
	server := apptest.NewWithContent(t)
	require.NoError(t, createTestLogins(t.Context(), server.App))

	t.Run("NewLearnerHasNotOnboarded", func(t *testing.T) {
		assert.Nil(t, server.Sync(server.SignIn("new@example.com")).User.Track)
	})

	t.Run("FreeLearnerHasCardsDue", func(t *testing.T) {
		cards := server.Sync(server.SignIn("free@example.com")).ReviewCards

		require.NotEmpty(t, cards)
		assert.Equal(t, civil.DateOf(server.Clock.Now().Local()), cards[0].DueDate)
	})

	t.Run("PremiumLearnerHasFinished39Lessons", func(t *testing.T) {
		assert.Len(t, server.Sync(server.SignIn("premium@example.com")).LessonProgress, 39)
	})

	t.Run("GoldLearnerHasCertificate", func(t *testing.T) {
		assert.Len(t, apptest.Decode[api.CertificateList](server.SignIn("gold@example.com").Get("/certificates")).Certificates, 1)
	})

	t.Run("SecondRunChangesNothing", func(t *testing.T) {
		client := server.SignIn("gold@example.com")
		expectedProgress, expectedEntitlement := server.Sync(client), client.Get("/billing/entitlement").Body

		require.NoError(t, createTestLogins(t.Context(), server.App))

		assert.Equal(t, expectedProgress, server.Sync(client))
		assert.Equal(t, expectedEntitlement, client.Get("/billing/entitlement").Body)
	})
}

func TestCreateTestLogins_SucceedsWithoutContent(t *testing.T) {
	t.Parallel()
	assert.NoError(t, createTestLogins(t.Context(), apptest.New(t).App))
}
