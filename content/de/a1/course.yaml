kind: level
level: A1
title:
  text: Deutsch A1
  tr: Almanca A1
  en: German A1
description:
  tr: İlk kelimeler, günlük konuşmalar
  en: First words and everyday talk
image: fluent-emoji-flat:seedling
order: 11
lessons:
  - hallo
  - wie-geht-es-dir
  - herkunft
  - sprachen
  - zahlen-bis-zwoelf
  - buchstabieren
  - berufe-im-hotel
  - dinge-im-zimmer
  - was-ist-das
  - familie
  - alter-und-zahlen
  - auf-dem-markt
  - hobbys
  - fruehstueck
  - im-cafe
  - im-supermarkt
  - uhrzeit
  - wochentage
  - mein-tag
  - wohnung
  - kleidung-kaufen
  - farben
  - freier-tag
  - das-kann-ich
  - verabredung
  - im-restaurant
  - viel-arbeit
  - regeln
  - bus-und-bahn
  - nach-dem-weg-fragen
  - wo-ist-das
  - in-der-stadt
  - beim-arzt
  - hilf-mir-bitte
  - wetter
  - geburtstag
  - freunde
  - wie-war-der-urlaub
  - was-hast-du-gemacht
  - die-reise
