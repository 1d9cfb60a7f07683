kind: interview
title:
  text: Vorstellungsgespräch
  tr: İş Mülakatı
  en: Job Interview
description:
  tr: Kendinizi tanıtmaktan sözleşmeye kadar
  en: From introduction to contract
image: fluent-emoji-flat:handshake
order: 9
lessons:
  - sich-vorstellen
  - berufserfahrung
  - motivation-und-staerken
  - ein-schwieriger-gast
  - unterlagen-und-vertrag
  - stelle-im-restaurant
  - stelle-an-der-bar
  - stelle-in-der-kueche
  - stelle-an-der-rezeption
  - stelle-im-housekeeping
  - der-visumtermin
  - die-sicherheitszertifikate
