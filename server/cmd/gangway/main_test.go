package main

import (
	"net/http"
	"os/exec"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/account/accounttest"
	"gangway/internal/app/apptest"
	"gangway/internal/database"
	"gangway/internal/database/databasetest"
	"gangway/internal/mail/mailtest"
	"gangway/internal/processtest"
	"gangway/internal/seed/seedtest"
)

const learnerEmail = "deniz@example.com"

func TestBinary_LinksNoFakeOrDevPackage(t *testing.T) {
	t.Parallel()
	output, err := processtest.RunCommand(exec.Command("go", "list", "-deps", "."))
	require.NoError(t, err)

	require.Contains(t, output, "gangway/internal/httpapi")
	for importPath := range strings.FieldsSeq(output) {
		assert.NotRegexp(t, `^gangway/(dev|.*test)$`, importPath)
	}
}

func TestBinary(t *testing.T) {
	t.Parallel()
	binaries, err := processtest.BuildBinaries(t.Context(), t.TempDir())
	require.NoError(t, err)
	mailServer := mailtest.NewServer(t)
	databaseURL := databasetest.CreateEmpty(t)
	environment := apptest.GetEnvironment(databaseURL, t.TempDir(), mailServer.Config)
	server, err := binaries.NewServer(environment)
	require.NoError(t, err)
	require.NoError(t, server.Start())
	t.Cleanup(func() { assert.NoError(t, server.Stop(syscall.SIGTERM)) })

	t.Run("RefusesToStartWithMissingOrShortSecret", func(t *testing.T) {
		for _, entry := range []string{"JWT_SECRET=", "JWT_SECRET=short"} {
			_, err := processtest.RunCommand(binaries.NewCommand(append(slices.Clone(environment), entry), "gangway", "serve"))

			assert.ErrorContains(t, err, "JWT_SECRET")
		}
	})

	t.Run("MigratesWithOnlyDatabaseURL", func(t *testing.T) {
		databaseURL := databasetest.CreateEmpty(t)

		_, err := processtest.RunCommand(binaries.NewCommand([]string{"DATABASE_URL=" + databaseURL}, "gangway", "migrate"))

		require.NoError(t, err)
		assert.True(t, databasetest.Open(t, databaseURL).Migrator().HasTable("users"))
	})

	t.Run("MarksDatabaseAsProduction", func(t *testing.T) {
		isMarked, err := database.IsMarkedAsProduction(t.Context(), databasetest.Open(t, databaseURL))

		require.NoError(t, err)
		assert.True(t, isMarked)
	})

	t.Run("HasNoDevRoutes", func(t *testing.T) {
		client := apptest.NewClient(t, server.URL)
		for _, path := range []string{"sign-in-codes", "clock", "entitlements", "answer-keys/1", "checkout", "checkouts/1"} {
			client.Get("/dev/"+path).RequireError(http.StatusNotFound, "not_found")
			client.Post("/dev/"+path, nil).RequireError(http.StatusNotFound, "not_found")
		}
	})

	t.Run("RejectsFakeIDToken", func(t *testing.T) {
		body := apptest.JSON{"provider": "google", "idToken": accounttest.FakeTokenPrefix + learnerEmail}

		apptest.NewClient(t, server.URL).Post("/auth/social", body).RequireError(http.StatusUnauthorized, "invalid_id_token")
	})

	t.Run("ServesLearnerFromSignInToCertificate", func(t *testing.T) {
		contentDirectory := t.TempDir()
		require.NoError(t, seedtest.WriteContent(contentDirectory))
		require.NoError(t, binaries.PublishContent(server.URL, contentDirectory))
		anonymous := apptest.NewClient(t, server.URL)

		learner := anonymous.SignInByEmail(mailServer, learnerEmail)
		learner.Patch("/me", apptest.JSON{"certificateName": "Çağrı İşıköz"}).RequireStatus(http.StatusOK)
		lesson := apptest.Decode[api.Lesson](learner.Get("/lessons/en-a1-lesson-1"))
		anonymous.Get(*lesson.Items[0].AudioURL).RequireStatus(http.StatusOK)
		attemptID, answers := learner.StartA1Exam(time.Now())
		certificate := apptest.Decode[api.ExamAttempt](learner.Post("/exams/"+attemptID+"/submit", apptest.JSON{"answers": answers})).Certificate

		require.NotNil(t, certificate)
		page := anonymous.Get(strings.TrimPrefix(certificate.VerificationURL, apptest.PublicURL)).RequireStatus(http.StatusOK)
		assert.Contains(t, string(page.Body), "Çağrı İşıköz")
	})
}
