package catalog

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"path"
	"slices"

	"gangway/api"
)

// BuildPack returns a ZIP of lesson.json and the lesson's media. One lesson version always gives the
// same bytes. Packs are built on request, since storing them would double the media's disk space.
func (s *Service) BuildPack(lesson *Lesson) ([]byte, error) {
	lessonJSON, err := lesson.Body.Decompress()
	if err != nil {
		return nil, err
	}
	return s.buildPack(lessonJSON)
}

func (s *Service) buildPack(lessonJSON []byte) ([]byte, error) {
	var lesson api.Lesson
	if err := json.Unmarshal(lessonJSON, &lesson); err != nil {
		return nil, err
	}
	var pack bytes.Buffer
	archive := zip.NewWriter(&pack)
	if err := addZipEntry(archive, "lesson.json", zip.Deflate, bytes.NewReader(lessonJSON)); err != nil {
		return nil, err
	}
	for _, name := range listMediaNames(lesson) {
		if err := s.addMediaEntry(archive, name); err != nil {
			return nil, err
		}
	}
	if err := archive.Close(); err != nil {
		return nil, err
	}
	return pack.Bytes(), nil
}

func listMediaNames(lesson api.Lesson) []string {
	var names []string
	for _, item := range lesson.Items {
		for _, url := range []*string{item.AudioURL, item.ImageURL} {
			if url != nil {
				names = append(names, path.Base(*url))
			}
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}

func (s *Service) addMediaEntry(archive *zip.Writer, name string) error {
	file, err := s.Media.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()
	// Media is already compressed, and a phone unpacks a stored entry much faster.
	return addZipEntry(archive, "media/"+name, zip.Store, file)
}

func addZipEntry(archive *zip.Writer, name string, method uint16, content io.Reader) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: method})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
