package seed

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"reflect"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"
	"unicode"
	"unicode/utf8"

	"go.yaml.in/yaml/v3"
	"golang.org/x/text/unicode/norm"
)

const maxFileBytes = 1 << 20

var syntaxErrorPattern = regexp.MustCompile(`(?s)^(?:yaml: )?(?:line (\d+): )?(.*)$`)

// syntaxHints names the usual causes of the parser's least helpful messages.
var syntaxHints = map[string]string{
	"found character that cannot start any token":    "; indent with spaces, not tabs, and quote a text that starts with @, % or `",
	"mapping values are not allowed in this context": `; quote a text that contains ": ", and check the line above for a missing or no-break space after its key`,
	"did not find expected key":                      "; check the indentation below, and put single quotes around a text that starts with a quotation mark",
}

// decoder fills seed structs from YAML nodes. The library's own struct decoding does not fit: it
// reads the German word "null" as no value, and it keeps no line numbers for later rules.
type decoder struct {
	file string
	errs ErrorList
}

// decodeFile fills the struct or map that target points to. Scalars are read as written, then
// trimmed and normalized to NFC.
func decodeFile(file string, data []byte, target any) ErrorList {
	d := decoder{file: file}
	if root := d.parseDocument(data); root != nil {
		d.decodeNode("the file", root, reflect.ValueOf(target).Elem())
	}
	return d.errs
}

func (d *decoder) addErrorf(line int, format string, arguments ...any) {
	d.errs = append(d.errs, Error{File: d.file, Line: max(line, 1), Message: fmt.Sprintf(format, arguments...)})
}

func (d *decoder) parseDocument(data []byte) *yaml.Node {
	if len(data) > maxFileBytes {
		d.addErrorf(1, "the file has %d bytes; the limit is %d", len(data), maxFileBytes)
		return nil
	}
	if line := findNonUTF8Line(data); line > 0 {
		d.addErrorf(line, "the file is not UTF-8 (it may be UTF-16 or a Windows code page); save it as UTF-8")
		return nil
	}
	parser := yaml.NewDecoder(bytes.NewReader(data))
	var document, nextDocument yaml.Node
	if err := parser.Decode(&document); errors.Is(err, io.EOF) {
		return &yaml.Node{Kind: yaml.MappingNode}
	} else if err != nil {
		match := syntaxErrorPattern.FindStringSubmatch(err.Error())
		line, _ := strconv.Atoi(match[1])
		d.addErrorf(line, "invalid YAML: %s%s", match[2], syntaxHints[match[2]])
		return nil
	}
	if err := parser.Decode(&nextDocument); !errors.Is(err, io.EOF) {
		d.addErrorf(nextDocument.Line, "the file must hold one YAML document")
		return nil
	}
	root := document.Content[0]
	if root.Kind != yaml.MappingNode {
		d.addErrorf(root.Line, `the file must consist of "key: value" lines`)
		return nil
	}
	return root
}

// findNonUTF8Line returns the first line with an invalid sequence or a NUL byte (UTF-16), or 0.
func findNonUTF8Line(data []byte) int {
	lineNumber := 0
	for line := range bytes.Lines(data) {
		lineNumber++
		if !utf8.Valid(line) || bytes.IndexByte(line, 0) >= 0 {
			return lineNumber
		}
	}
	return 0
}

func (d *decoder) decodeNode(key string, node *yaml.Node, target reflect.Value) {
	if node.Kind == yaml.AliasNode || node.Anchor != "" || node.Style&yaml.TaggedStyle != 0 {
		d.addErrorf(node.Line, "%s starts with a YAML anchor, alias or tag; quote a text that starts with &, * or !", key)
		return
	}
	if node.Kind == yaml.ScalarNode && node.Value == "" {
		return
	}
	switch target.Kind() {
	case reflect.Pointer:
		target.Set(reflect.New(target.Type().Elem()))
		d.decodeNode(key, node, target.Elem())
	case reflect.Struct, reflect.Map:
		d.decodeMapping(key, node, target)
	case reflect.Slice:
		d.decodeSequence(key, node, target)
	case reflect.Int:
		number, err := strconv.ParseInt(node.Value, 10, 16)
		if err != nil {
			d.addErrorf(node.Line, "%s is %q; expected an integer up to 32767", key, node.Value)
		}
		target.SetInt(number)
	default:
		target.SetString(d.decodeText(key, node))
	}
}

func (d *decoder) decodeText(key string, node *yaml.Node) string {
	if node.Kind != yaml.ScalarNode {
		d.addErrorf(node.Line, `%s must be a text; quote a text that contains ": " or starts with [, { or "- "`, key)
		return ""
	}
	if comment := node.LineComment; node.Style == 0 && len(comment) > 1 && comment[1] != ' ' {
		d.addErrorf(node.Line, "%s is followed by %q, which YAML reads as a comment; quote the text or put a space after #", key, comment)
	}
	text := norm.NFC.String(strings.TrimSpace(node.Value))
	if node.Style&(yaml.FoldedStyle|yaml.LiteralStyle) != 0 {
		text = collapseSpaces(text)
	}
	if strings.ContainsFunc(text, func(r rune) bool { return r != '\n' && unicode.IsControl(r) || r == utf8.RuneError }) {
		d.addErrorf(node.Line, "%s contains a control or replacement character: %+q", key, text)
	}
	return text
}

// collapseSpaces removes the trailing spaces that YAML preserves inside a block scalar.
func collapseSpaces(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	return strings.Join(lines, "\n")
}

func (d *decoder) decodeSequence(key string, node *yaml.Node, target reflect.Value) {
	if node.Kind != yaml.SequenceNode {
		d.addErrorf(node.Line, "%s must be a list", key)
		return
	}
	isUnquoted := func(item *yaml.Node) bool { return item.Kind == yaml.ScalarNode && item.Style == 0 }
	// Lesson names cannot contain a comma, so only their list is unambiguous in brackets.
	if node.Style&yaml.FlowStyle != 0 && key != "lessons" && len(node.Content) > 1 && slices.ContainsFunc(node.Content, isUnquoted) {
		d.addErrorf(node.Line, `%s is a list in brackets, where a comma splits a text such as 3,50 €; write one "- item" a line`, key)
		return
	}
	target.Set(reflect.MakeSlice(target.Type(), len(node.Content), len(node.Content)))
	for index, item := range node.Content {
		if item.Kind == yaml.ScalarNode && strings.TrimSpace(item.Value) == "" {
			d.addErrorf(item.Line, "an item of %s is empty", key)
			continue
		}
		d.decodeNode("an item of "+key, item, target.Index(index))
	}
}

func (d *decoder) decodeMapping(parentKey string, node *yaml.Node, target reflect.Value) {
	if node.Kind != yaml.MappingNode {
		d.addErrorf(node.Line, `%s must consist of "key: value" lines`, parentKey)
		return
	}
	location := Location{File: d.file, Line: node.Line, keyLines: make([]keyLine, 0, len(node.Content)/2)}
	for pair := range slices.Chunk(node.Content, 2) {
		key, line := d.decodeText("a key", pair[0]), pair[0].Line
		if slices.ContainsFunc(location.keyLines, func(entry keyLine) bool { return entry.key == key }) {
			d.addErrorf(line, "duplicate key %q (first on line %d)", key, location.findLine(key))
			continue
		}
		location.keyLines = append(location.keyLines, keyLine{key: key, line: line})
		if target.Kind() == reflect.Map {
			value := locatedText{Location: Location{File: d.file, Line: line}, text: d.decodeText(key, pair[1])}
			target.SetMapIndex(reflect.ValueOf(key), reflect.ValueOf(value))
		} else if index, isKnown := getFieldIndexes(target.Type())[key]; isKnown {
			d.decodeNode(key, pair[1], target.Field(index))
		} else {
			d.addErrorf(line, "unknown key %q in %s", key, parentKey)
		}
	}
	if target.Kind() == reflect.Struct {
		target.FieldByName("Location").Set(reflect.ValueOf(location))
	}
}

// locatedText is the value type of a mapping whose keys are free text.
type locatedText struct {
	Location
	text string
}

var fieldIndexesByType sync.Map

// getFieldIndexes maps the yaml tags of structType to field indexes.
func getFieldIndexes(structType reflect.Type) map[string]int {
	if cached, isCached := fieldIndexesByType.Load(structType); isCached {
		return cached.(map[string]int)
	}
	indexes := map[string]int{}
	for index := range structType.NumField() {
		if key := structType.Field(index).Tag.Get("yaml"); key != "" {
			indexes[key] = index
		}
	}
	fieldIndexesByType.Store(structType, indexes)
	return indexes
}
