kind: life_hotel
track: hotel
title:
  text: Leben im Hotel
  tr: Otelde Yaşam
  en: Life in the Hotel
description:
  tr: İlk günden sezon sonuna kadar
  en: From day one to season's end
image: fluent-emoji-flat:hotel
order: 3
lessons:
  - der-erste-tag
  - rundgang-durchs-haus
  - die-abteilungen
  - die-dienstkleidung
  - frueh-und-spaetdienst
  - im-personalhaus
  - in-der-kantine
  - wie-bitte
  - die-hausregeln
  - muell-und-pfand
  - die-lieferung
  - die-brandschutzuebung
  - der-notruf
  - die-krankmeldung
  - dienst-tauschen
  - die-teambesprechung
  - im-buergeramt
  - die-lohnabrechnung
  - streit-im-team
  - das-saisonende
