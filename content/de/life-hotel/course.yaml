kind: life_hotel
track: hotel
title:
  text: Leben im Hotel
  tr: Otelde Yaşam
  en: Life in the Hotel
description:
  tr: İlk günden sezon sonuna kadar
  en: From day one to season's end
image: fluent-emoji-flat:hotel
order: 3
lessons: []
