kind: life_board
track: ocean
title:
  text: Leben an Bord
  tr: Gemide Yaşam
  en: Life on Board
description:
  tr: Açık denizde güvenlik, kurallar, ekip
  en: Safety, rules and teamwork at sea
image: fluent-emoji-flat:passenger-ship
order: 1
lessons:
  - willkommen-an-bord
  - meine-kabine
  - wege-an-bord
  - wer-ist-wer
  - der-dienstplan
  - in-der-messe
  - der-generalalarm
  - an-der-sammelstation
  - feuer-melden
  - mann-ueber-bord
  - muell-trennen
  - ladetag
  - bordregeln
  - krank-an-bord
  - landgang
  - starker-seegang
  - ruhezeiten
  - die-heuer
  - probleme-im-team
  - abmustern
