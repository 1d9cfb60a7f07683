kind: level
level: B2
title:
  text: Deutsch B2
  tr: Almanca B2
  en: German B2
description:
  tr: Tartışın, pazarlık edin, ikna edin
  en: Discuss, negotiate and persuade
image: fluent-emoji-flat:deciduous-tree
order: 14
lessons:
  - verpasste-chancen
  - ueberbucht
  - das-vorstellungsgespraech
  - eine-ausstellung
  - die-hygienekontrolle
  - im-reparaturcafe
  - laut-polizeibericht
  - geruechte-an-bord
  - folgen-des-klimawandels
  - gehalt-verhandeln
  - arbeiten-von-zu-hause
  - koerpersprache
  - ein-bankett-planen
  - die-weinprobe
  - die-sicherheitsuebung
  - stress-und-schlaf
  - ehrenamt
  - schimmel-in-der-wohnung
  - eine-firma-gruenden
  - online-bewertungen
  - vorsicht-betrug
  - massentourismus
  - im-labor
  - konflikt-im-team
  - auswandern
  - zahlen-und-trends
  - ein-spannender-krimi
  - karneval
  - barrierefrei-reisen
  - schule-und-chancen
  - nachtschicht
  - schnelle-mode
  - aerger-mit-dem-lieferanten
  - die-rueckkehr-der-woelfe
  - neue-kollegen-einarbeiten
  - die-autofreie-stadt
  - seekrank
  - generationen
  - in-der-werft
  - glueck-und-zufall
