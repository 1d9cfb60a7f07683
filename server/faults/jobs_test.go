//go:build faults

package faults

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/database/databasetest"
)

func hasRow(t *testing.T, db *gorm.DB, table, condition string) bool {
	t.Helper()
	var rowCount int64
	assert.NoError(t, db.Table(table).Where(condition).Count(&rowCount).Error)
	return rowCount > 0
}

// abandonPassingExam saves every correct answer, then moves the deadline into the past.
func (d *deployment) abandonPassingExam(client *apptest.Client) {
	d.t.Helper()
	client.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"}).RequireStatus(http.StatusOK)
	attemptID, answers := client.StartA1Exam(time.Now())
	for index, answer := range answers {
		client.Put(fmt.Sprintf("/exams/%s/answers/%d", attemptID, index), apptest.JSON{"optionIndex": answer}).RequireStatus(http.StatusNoContent)
	}
	require.NoError(d.t, databasetest.Open(d.t, d.postgres.url).Exec("UPDATE exam_attempts SET deadline_at = started_at").Error)
}

func (d *deployment) waitForCertificateMail() {
	d.t.Helper()
	waitUntil(d.t, "the certificate e-mail arrives", func() bool {
		messages := d.mail.GetMessages(learnerEmail)
		return strings.Contains(messages[len(messages)-1].Body, apptest.PublicURL+"/verify/")
	})
}

func TestJobs_CloseAbandonedExamAndMailItsCertificate(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	client := d.signIn(d.startServer(redis.getEnvironment()...), learnerEmail)

	d.abandonPassingExam(client)

	d.waitForCertificateMail()
}

func TestJobs_RunWithRedisUserName(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	redis := startRedis(t, strings.Fields("--user default off --user gangway on >secret ~* &* +@all")...)
	server := d.startServer("REDIS_URL=redis://gangway:secret@127.0.0.1:"+redis.port, "JOB_INTERVAL=1s")

	d.abandonPassingExam(d.signIn(server, learnerEmail))

	d.waitForCertificateMail()
}

func TestJobs_HintDeviceWhenPeriodEnds(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	socket := d.signIn(d.startServer(redis.getEnvironment()...), learnerEmail).Subscribe()

	require.NoError(t, databasetest.Open(t, d.postgres.url).Exec("UPDATE users SET period_ends_at = now()").Error)

	assert.Equal(t, "entitlement", socket.ReadHint().Type)
}

func TestJobs_RunAgainAfterRedisRestarts(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	d.signIn(d.startServer(redis.getEnvironment()...), learnerEmail)
	db := databasetest.Open(t, d.postgres.url)

	for range 2 {
		require.EqualValues(t, 1, db.Exec("UPDATE users SET period_ends_at = now()").RowsAffected)

		waitUntil(t, "the period's end is processed", func() bool { return hasRow(t, db, "users", "period_ends_at IS NULL") })

		redis.kill()
		redis.start()
	}
}

func TestServer_ScoresAbandonedExamWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	redis.kill()
	client := d.signIn(d.startServer(redis.getEnvironment()...), learnerEmail)

	d.abandonPassingExam(client)

	assert.Equal(t, api.LevelA2, apptest.Decode[api.User](client.Get("/me")).CurrentLevel)
	assert.Len(t, apptest.Decode[api.CertificateList](client.Get("/certificates")).Certificates, 1)
}

func TestJobs_LogOutageOnceAndCatchUpWhenRedisStartsLate(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	redis.kill()
	server := d.startServer(redis.getEnvironment()...)
	d.abandonPassingExam(d.signIn(server, learnerEmail))
	time.Sleep(3 * time.Second) // Several job intervals, each of which fails to reach Redis.

	redis.start()

	d.waitForCertificateMail()
	assert.Equal(t, 1, strings.Count(server.Output.String(), "127.0.0.1:"+redis.port))
}
