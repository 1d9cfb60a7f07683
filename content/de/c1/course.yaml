kind: level
level: C1
title:
  text: Deutsch C1
  tr: Almanca C1
  en: German C1
description:
  tr: İncelikli, resmî ve etkili konuşun
  en: Speak with precision and tact
image: fluent-emoji-flat:mountain
order: 15
lessons:
  - nach-der-havarie
  - der-betriebsrat
  - amtsdeutsch
  - das-qualitaetsaudit
  - denkmalschutz
  - kuenstliche-intelligenz
  - der-chartervertrag
  - ein-heikles-gespraech
  - die-energiewende
  - gedaechtnis-und-lernen
  - kulanz
  - vor-gericht
  - geld-anlegen
  - die-sprache-der-werbung
  - fachkraeftemangel
  - expedition-ins-eis
  - mehrsprachig-leben
  - eine-zweite-meinung
  - die-debatte
  - zwischen-den-zeilen
  - wem-gehoert-die-stadt
  - gehobene-kueche
  - die-abschlussarbeit
  - beinahe-ein-unglueck
  - falschmeldungen
  - die-hoteluebernahme
  - nach-der-premiere
  - redewendungen-im-dienst
  - das-erbe
  - lieferketten
  - spitzensport
  - zurueck-zur-wildnis
  - eine-rede-zum-jubilaeum
  - immer-schneller
  - verhandeln-ueber-grenzen
  - altes-handwerk
  - gruen-oder-gruen-gefaerbt
  - eine-gewissensfrage
  - die-ausgrabung
  - blick-in-die-sterne
