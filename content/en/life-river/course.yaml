kind: life_board
track: river
title:
  text: Life on Board
  tr: Gemide Yaşam
description:
  tr: Nehirde bir sezon
  en: A season on the river
image: illustrations:river-ship
order: 2
lessons: []
