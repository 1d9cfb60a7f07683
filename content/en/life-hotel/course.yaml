kind: life_hotel
track: hotel
title:
  text: Life in the Hotel
  tr: Otelde Yaşam
description:
  tr: İlk günden sezon sonuna kadar
  en: From first day to season's end
image: fluent-emoji-flat:hotel
order: 3
lessons: []
