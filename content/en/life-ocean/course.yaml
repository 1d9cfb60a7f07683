kind: life_board
track: ocean
title:
  text: Life on Board
  tr: Gemide Yaşam
description:
  tr: İlk günden kontrat sonuna kadar
  en: From joining to signing off
image: fluent-emoji-flat:passenger-ship
order: 1
lessons: []
