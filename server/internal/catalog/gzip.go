package catalog

import (
	"bytes"
	"compress/gzip"
	"io"
)

// GzipJSON is a response body that was serialized and compressed once, for every request.
type GzipJSON []byte

func compressJSON(data []byte) GzipJSON {
	// The level is valid and a bytes.Buffer accepts every write, so none of these calls can fail.
	var compressed bytes.Buffer
	writer, _ := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	_, _ = writer.Write(data)
	_ = writer.Close()
	return compressed.Bytes()
}

// Decompress returns the JSON.
func (body GzipJSON) Decompress() ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}
