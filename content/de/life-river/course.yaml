kind: life_board
track: river
title:
  text: Leben an Bord
  tr: Gemide Yaşam
  en: Life on Board
description:
  tr: Nehirde güvenlik, kurallar ve ekip
  en: Locks, drills and a small team
image: illustrations:river-ship
order: 2
lessons:
  - das-schiff-finden
  - das-kleine-team
  - der-rundgang
  - die-kabine-teilen
  - der-fahrplan
  - koffer-tragen
  - ware-laden
  - muell-abgeben
  - die-sicherheitsrolle
  - die-feueruebung
  - in-der-schleuse
  - niedrige-bruecken
  - im-paeckchen
  - hochwasser-und-niedrigwasser
  - regeln-und-landgang
  - person-im-wasser
  - krank-ohne-schiffsarzt
  - arbeitszeit-und-ruhezeit
  - lohn-und-trinkgeld
  - saisonende
