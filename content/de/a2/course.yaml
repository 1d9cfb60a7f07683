kind: level
level: A2
title:
  text: Deutsch A2
  tr: Almanca A2
  en: German A2
description:
  tr: Günlük hayat, seyahat ve iş
  en: Daily life, travel and work
image: fluent-emoji-flat:herb
order: 12
lessons:
  - ausflug-am-wochenende
  - ein-chaotischer-morgen
  - im-fundbuero
  - warum-deutsch
  - geschenke-aussuchen
  - im-kaufhaus
  - der-umzug
  - vor-der-schicht
  - zimmer-vergleichen
  - sehenswuerdigkeiten
  - stadt-oder-land
  - am-bahnhof
  - kindheit
  - hoefliche-bitten
  - termin-verschieben
  - in-der-apotheke
  - personen-beschreiben
  - auf-dem-flohmarkt
  - am-buffet
  - ein-rezept
  - in-der-baeckerei
  - wem-gehoert-das
  - etwas-ist-kaputt
  - sport-und-interessen
  - nachbarn
  - am-flughafen
  - radtour-am-fluss
  - konto-eroeffnen
  - traumberufe
  - beim-friseur
  - nachricht-hinterlassen
  - urlaubsplaene
  - ein-neues-handy
  - sturm-an-bord
  - in-der-waescherei
  - falsche-bestellung
  - feste-und-feiertage
  - im-zoo
  - die-hochzeit
  - abschied-von-der-crew
