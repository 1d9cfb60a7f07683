version: "0.2"
files:
  - content/{en,de}/**/*.yaml
ignorePaths:
  - pronunciation.yaml
# Lessons teach British words beside American ones.
language: en-US,en-GB
# In cspell this also makes the check accent-sensitive.
caseSensitive: true
cache:
  useCache: true
  cacheStrategy: content
# The packages' own configuration is not imported, since it accepts "ue" for "ü" and "ss" for "ß".
dictionaryDefinitions:
  - name: german
    path: ./node_modules/@cspell/dict-de-de/de_DE.trie.gz
    ignoreForbiddenWords: true
  - name: turkish
    path: ./node_modules/@cspell/dict-tr-tr/Turkish.trie.gz
    # Turkish casing, and the circumflex, which the dictionary omits.
    repMap:
      - ["İ", "i"]
      - ["I", "ı"]
      - ["â", "a"]
      - ["î", "i"]
      - ["û", "u"]
  - name: gangway
    path: ./content/dictionary.txt
    addWords: true
dictionaries:
  - german
  - turkish
  - gangway
  - "!softwareTerms"
  - "!companies"
  - "!filetypes"
# The German dictionary would accept these as compounds of "Stuck".
flagWords:
  - Frühstuck
  - Frühstucks
ignoreRegExpList:
  # Identifiers and the keys that are not words.
  - "/^[ -]*(image|format|kind):.*$/gm"
  - '/^lessons:.*(\r?\n\s*[-#] .*)*/gm'
  # An ending that a grammar card cites, such as -ing.
  - '/(?<![\p{L}\p{N}])-[\p{L}\/-]+/gu'
  # A Turkish ending after a name or a foreign word, such as Akkusativ'de.
  - '/(?<=^ *tr:.*\p{L})[''’](?!t\b)\p{Ll}+/gmu'
