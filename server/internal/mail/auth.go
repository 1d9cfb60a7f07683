package mail

import (
	"errors"
	"net/smtp"
	"slices"
	"strings"

	"gangway/internal/config"
)

// selectAuth chooses among mechanisms, the parameter of the server's AUTH extension.
func selectAuth(mechanisms string, config config.SMTP) smtp.Auth {
	switch offered := strings.Fields(mechanisms); {
	case slices.Contains(offered, "PLAIN"):
		return smtp.PlainAuth("", config.Username, config.Password, config.Host)
	case slices.Contains(offered, "LOGIN"):
		return &loginAuth{responses: []string{config.Username, config.Password}}
	default:
		return smtp.CRAMMD5Auth(config.Username, config.Password)
	}
}

// loginAuth implements the LOGIN mechanism, which net/smtp lacks and some servers require.
type loginAuth struct {
	responses []string
}

func (*loginAuth) Start(*smtp.ServerInfo) (mechanism string, initialResponse []byte, err error) {
	return "LOGIN", nil, nil
}

func (a *loginAuth) Next(_ []byte, isResponseExpected bool) ([]byte, error) {
	if !isResponseExpected {
		return nil, nil
	}
	if len(a.responses) == 0 {
		return nil, errors.New("unexpected LOGIN challenge after the password")
	}
	response := a.responses[0]
	a.responses = a.responses[1:]
	return []byte(response), nil
}
