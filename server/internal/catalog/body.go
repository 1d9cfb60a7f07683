package catalog

import (
	"bytes"
	"compress/gzip"
	"io"
	"sync"

	"github.com/andybalholm/brotli"
)

// brotliQuality makes a lesson about 13% smaller than gzip does. Quality 9 gains only 2%.
const brotliQuality = 10

// Body is a JSON response that is serialized and compressed once, for every request.
type Body struct {
	gzipData  []byte
	getBrotli func() ([]byte, error)
}

// newBody defers Brotli to its first use, since it would add about 10 ms to each lesson's import.
func newBody(gzipData []byte) *Body {
	body := &Body{gzipData: gzipData}
	body.getBrotli = sync.OnceValues(func() ([]byte, error) {
		data, err := body.Decompress()
		return compressBrotli(data), err
	})
	return body
}

// Encode returns the body in the HTTP content coding "br" or "gzip", and as plain JSON for any other.
func (body *Body) Encode(coding string) ([]byte, error) {
	switch coding {
	case "br":
		return body.getBrotli()
	case "gzip":
		return body.gzipData, nil
	default:
		return body.Decompress()
	}
}

// Decompress returns the JSON.
func (body *Body) Decompress() ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(body.gzipData))
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}

func compressGzip(data []byte) []byte {
	var output bytes.Buffer
	writer, _ := gzip.NewWriterLevel(&output, gzip.BestCompression) // Fails only for an invalid level.
	writeAndClose(writer, data)
	return output.Bytes()
}

func compressBrotli(data []byte) []byte {
	var output bytes.Buffer
	// A window of 2^16 bytes holds a whole lesson; the default one allocates 32 MB.
	writeAndClose(brotli.NewWriterOptions(&output, brotli.WriterOptions{Quality: brotliQuality, LGWin: 16}), data)
	return output.Bytes()
}

// writeAndClose takes a compressor over a bytes.Buffer, which accepts every write.
func writeAndClose(compressor io.WriteCloser, data []byte) {
	_, _ = compressor.Write(data)
	_ = compressor.Close()
}
