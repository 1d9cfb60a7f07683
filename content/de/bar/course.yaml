kind: position
position: bar
title:
  text: Bar
  tr: Bar
  en: Bar
description:
  tr: İlk siparişten kapanışa kadar
  en: From first order to closing
image: fluent-emoji-flat:cocktail-glass
order: 5
lessons:
  - barwerkzeug
  - glaeser
  - bar-vorbereiten
  - gaeste-an-der-theke
  - alkoholfreie-getraenke
  - bestellung-am-tisch
  - bier-zapfen
  - kaffee-und-tee
  - offene-weine
  - flasche-servieren
  - spirituosen
  - cocktails-mixen
  - kassieren
  - alter-pruefen
  - getraenke-empfehlen
  - allergien-an-der-bar
  - fehler-und-beschwerden
  - ausschank-ablehnen
  - inventur
  - bar-schliessen
  - an-der-poolbar
  - ein-gast-braucht-hilfe
