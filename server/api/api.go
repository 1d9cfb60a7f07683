// Package api holds the HTTP contract and the models and Gin interfaces generated from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specSource []byte

// GetSpec returns the parsed openapi.yaml. Callers must not modify it.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	spec, err := openapi3.NewLoader().LoadFromData(specSource)
	if err != nil {
		panic(fmt.Sprintf("parse embedded openapi.yaml: %v", err))
	}
	return spec
})
