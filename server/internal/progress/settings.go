package progress

import (
	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
)

func normalizeSettings(event api.SyncEvent) error {
	return account.NormalizeSettings(event.Settings)
}

func (b *batch) changeSettings(event api.SyncEvent) *apperror.Error {
	b.user.ApplySettings(*event.Settings, b.newWrite(event))
	return nil
}
