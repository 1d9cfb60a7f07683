package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestUpdateMe_StoresEveryEditableField(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	expected := apptest.JSON{
		"displayName": "Deniz", "certificateName": "Deniz Kaya", "studyLang": "de", "explainLang": "tr",
		"track": "river", "position": "bar", "reminderTime": "21:00",
		"targetDate": "2027-03-01", "planStartDate": "2027-01-08", "targetKind": "joining",
		"goal": "joining", "dailyMinutes": 30.0, "plannedLessonCount": 42.0,
	}

	client.Patch("/me", expected).RequireStatus(http.StatusOK)

	assert.Subset(t, apptest.Decode[apptest.JSON](client.Get("/me")), expected)
}

func TestUpdateMe_ClearsNullFieldAndKeepsAbsentField(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	client.Patch("/me", apptest.JSON{"displayName": "Deniz", "reminderTime": "21:00", "targetDate": "2027-03-01"})

	client.Patch("/me", apptest.JSON{"displayName": "", "reminderTime": nil})

	expected := apptest.JSON{"displayName": "", "reminderTime": nil, "targetDate": "2027-03-01"}
	assert.Subset(t, apptest.Decode[apptest.JSON](client.Get("/me")), expected)
}

func TestUpdateMe_NormalizesCertificateName(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for name, expected := range map[string]string{
		"Çağrı İşıköz":                "Çağrı İşıköz",
		"A & B <C>":                   "A & B <C>",
		"  Deniz \n Kaya ":            "Deniz Kaya",
		strings.Repeat("o\u0308", 60): strings.Repeat("ö", 60),
	} {
		actual := apptest.Decode[api.User](client.Patch("/me", apptest.JSON{"certificateName": name}))

		assert.Equal(t, expected, actual.CertificateName)
	}
}

func TestUpdateMe_NamesInvalidField(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for field, values := range map[string][]any{
		"certificateName": {" A ", strings.Repeat("a", 61), "A\x00B", "\u200b\u200b", "\u3164\u3164", "Deniz\u202eKaya", nil},
		"displayName":     {strings.Repeat("a", 61), 7},
		"studyLang":       {"fr"},
		"reminderTime":    {"24:00"},
		"targetDate":      {"2027-02-30", "0000-01-01"},
	} {
		for _, value := range values {
			client.Patch("/me", apptest.JSON{field: value}).RequireInvalidField(field)
		}
	}
}

func TestUpdateMe_RejectsFieldsThatOnlyTheServerWrites(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for field, value := range (apptest.JSON{"points": 1000, "currentLevel": "C2", "tier": "gold", "email": "a@example.com"}) {
		actual := client.Patch("/me", apptest.JSON{field: value}).RequireError(http.StatusBadRequest, "invalid_request")

		assert.Contains(t, actual.Message, field)
	}
}
