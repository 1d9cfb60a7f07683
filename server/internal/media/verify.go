package media

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
)

var errDamaged = errors.New("the content does not match the SHA-256 in the file name")

// openVerified opens a file that is named by its SHA-256. Clients and proxies cache such a file
// forever, so one that a full disk or an interrupted copy has damaged must never be sent.
func openVerified(path string) (*os.File, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	if err := verifyDigest(file); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func isIntact(path string) bool {
	file, err := openVerified(path)
	return err == nil && file.Close() == nil
}

// verifyDigest leaves the offset of file at its start.
func verifyDigest(file *os.File) error {
	hash := sha256.New()
	byteCount, err := io.Copy(hash, file)
	if err != nil {
		return err
	}
	if !strings.HasPrefix(filepath.Base(file.Name()), hex.EncodeToString(hash.Sum(nil))) {
		return fmt.Errorf("%w (%d bytes)", errDamaged, byteCount)
	}
	_, err = file.Seek(0, io.SeekStart)
	return err
}
