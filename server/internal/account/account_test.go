package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestDeleteMe_StopsEveryTokenAtOnce(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	caller, otherDevice := server.SignIn(signInEmail), server.SignIn(signInEmail)

	caller.Delete("/me").RequireStatus(http.StatusNoContent)

	caller.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	otherDevice.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeleteMe_FreesAddressForNewAccount(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	deleted := server.SignIn(signInEmail)
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	created := server.SignIn(signInEmail)

	assert.NotEqual(t, deleted.UserID, created.UserID)
	deleted.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeleteMe_LeavesNoRowOfUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewWithContent(t)
	client, now := server.SignIn(signInEmail), server.Clock.Now()
	server.FinishLessons(client, "en-a1-lesson-1")
	require.Empty(t, server.Sync(client,
		apptest.NewEvent("favorite_changed", now, apptest.JSON{"itemId": "en-a1-lesson-1.w1", "isFavorite": true}),
		apptest.NewEvent("interview_answer_saved", now, apptest.JSON{
			"lessonId": "en-interview-questions-about-yourself", "answerText": "I am Deniz.", "blankValues": apptest.JSON{},
		}),
		apptest.NewEvent("phrase_saved", now, apptest.JSON{
			"phraseId": "phrase-" + uuid.NewString(), "studyLang": "en", "textTarget": "Cheers", "explanation": "Şerefe",
		}),
	).RejectedEvents)
	server.GrantSubscription(client, api.PaidTierGold, 1)
	requestCode(server)
	submitCode(server, "wrong")

	client.Delete("/me").RequireStatus(http.StatusNoContent)

	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var tablesWithUser []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table+" AS t").Where("t::text ~ ?", client.UserID+"|"+signInEmail).Count(&rowCount).Error)
		if rowCount > 0 {
			tablesWithUser = append(tablesWithUser, table)
		}
	}
	assert.Equal(t, []string{"deleted_users"}, tablesWithUser)
}
