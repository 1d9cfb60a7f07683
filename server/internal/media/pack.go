package media

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
)

// Lesson packs have their own subdirectory, which Open does not reach and an operator may delete.
const packDirectoryName = "packs"

// SavePack writes a lesson pack unless the store has it, and returns its SHA-256 in hexadecimal.
func (s *Store) SavePack(data []byte) (digest string, err error) {
	digest = fmt.Sprintf("%x", sha256.Sum256(data))
	path := s.getPackPath(digest)
	if _, err := os.Stat(path); err == nil {
		return digest, nil
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil {
		return "", err
	}
	return digest, WriteFileAtomically(path, data)
}

// OpenPack takes a digest from SavePack. It returns fs.ErrNotExist for a deleted pack.
func (s *Store) OpenPack(digest string) (*os.File, error) {
	return os.Open(s.getPackPath(digest))
}

func (s *Store) getPackPath(digest string) string {
	return filepath.Join(s.directory, packDirectoryName, digest+".zip")
}
