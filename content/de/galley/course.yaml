kind: position
position: galley
title:
  text: Küche
  tr: Mutfak
  en: Galley
description:
  tr: Ekip, talimatlar, pişirme ve hijyen
  en: Brigade, instructions, cooking and hygiene
image: fluent-emoji-flat:cooking
order: 6
lessons:
  - die-kuechenbrigade
  - sauber-zur-arbeit
  - toepfe-und-werkzeug
  - gemuese-schneiden
  - wiegen-und-messen
  - die-geraete
  - garmethoden
  - schritt-fuer-schritt
  - am-pass
  - roh-und-gar-trennen
  - temperaturen
  - etiketten-und-lager
  - allergene
  - ware-annehmen
  - spuelen-und-reinigen
  - unfall-in-der-kueche
  - ein-teller-kommt-zurueck
  - die-uebergabe
  - die-hygienekontrolle
  - den-posten-leiten
  - an-der-eierstation
  - die-kuehlung-faellt-aus
