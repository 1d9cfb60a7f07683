kind: position
position: restaurant
title:
  text: Restaurant
  tr: Restoran
  en: Restaurant
description:
  tr: Karşılamadan hesaba kadar
  en: From greeting to the bill
image: fluent-emoji-flat:fork-and-knife-with-plate
order: 4
lessons: []
