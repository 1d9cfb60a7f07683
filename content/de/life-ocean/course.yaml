kind: life_board
track: ocean
title:
  text: Leben an Bord
  tr: Gemide Yaşam
  en: Life on Board
description:
  tr: Açık denizde güvenlik, kurallar, ekip
  en: Safety, rules and teamwork at sea
image: fluent-emoji-flat:passenger-ship
order: 1
lessons: []
