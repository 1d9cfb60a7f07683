kind: position
position: reception
title:
  text: Rezeption
  tr: Resepsiyon
  en: Reception
description:
  tr: Girişten gece vardiyasına kadar
  en: From check-in to the night shift
image: fluent-emoji-flat:bellhop-bell
order: 7
lessons:
  - am-empfang
  - namen-buchstabieren
  - einchecken
  - zimmer-und-etagen
  - oeffnungszeiten
  - am-telefon
  - zimmer-reservieren
  - wuensche-der-gaeste
  - den-weg-erklaeren
  - ausfluege-und-landgang
  - auschecken
  - bezahlen-und-wechseln
  - rechnung-erklaeren
  - defekte-melden
  - beschwerden
  - fundsachen
  - datenschutz
  - notfall
  - ueberbuchung-und-storno
  - nachtdienst
  - moin-und-gruess-gott
  - der-koffer-fehlt
