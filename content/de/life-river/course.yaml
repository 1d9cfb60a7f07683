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
lessons: []
