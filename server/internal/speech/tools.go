package speech

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
)

func runTool(ctx context.Context, input []byte, name string, arguments ...string) ([]byte, error) {
	var standardError bytes.Buffer
	command := exec.CommandContext(ctx, name, arguments...)
	command.Stdin = bytes.NewReader(input)
	command.Stderr = &standardError
	output, err := command.Output()
	if errors.Is(err, exec.ErrNotFound) {
		return nil, fmt.Errorf("%w (docs/editing.md lists the speech tools)", err)
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w: %s", name, err, bytes.TrimSpace(standardError.Bytes()))
	}
	return output, nil
}
