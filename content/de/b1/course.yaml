kind: level
level: B1
title:
  text: Deutsch B1
  tr: Almanca B1
  en: German B1
description:
  tr: Anlatın, açıklayın, fikrinizi söyleyin
  en: Tell stories, explain, give opinions
image: fluent-emoji-flat:potted-plant
order: 13
lessons:
  - gute-vorsaetze
  - mein-lebenslauf
  - ein-maerchen
  - die-autopanne
  - vor-dem-ablegen
  - wohnungssuche
  - wenn-ich-reich-waere
  - streit-in-der-kabine
  - wer-ist-wer
  - echte-freundschaft
  - die-route-aendert-sich
  - eine-stadtfuehrung
  - weiterbildung
  - muell-trennen
  - das-hotel-wurde-renoviert
  - zukunftsplaene
  - ein-unfall
  - gesund-essen
  - im-fitnessstudio
  - ausfluege-anbieten
  - eine-reklamation
  - auf-dem-amt
  - immer-online
  - die-uebergabe
  - heimweh
  - im-kleingarten
  - nach-dem-konzert
  - verwandte-und-bekannte
  - feueralarm
  - das-menue-erklaeren
  - wo-ist-der-schmuck
  - der-arbeitsvertrag
  - im-krankenhaus
  - andere-laender
  - das-mitarbeitergespraech
  - ein-haustier
  - nachrichten-von-heute
  - in-den-bergen
  - ein-team-viele-nationen
  - eine-praesentation
