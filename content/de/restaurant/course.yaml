kind: position
position: restaurant
title:
  text: Restaurant
  tr: Restoran
  en: Restaurant
description:
  tr: Karşılamadan hesaba kadar
  en: From greeting to the bill
image: fluent-emoji-flat:fork-and-knife-with-plate
order: 4
lessons:
  - tisch-decken
  - gaeste-begruessen
  - getraenke-anbieten
  - speisekarte
  - bestellung-aufnehmen
  - fruehstueck
  - am-buffet
  - zubereitung
  - allergien
  - vegan-und-glutenfrei
  - vor-dem-service
  - serviceablauf
  - wein-am-tisch
  - familien-mit-kindern
  - am-pass
  - dessert-und-feier
  - missgeschick
  - beschwerde
  - rechnung
  - galaabend
  - notfall-am-tisch
  - zimmerservice
