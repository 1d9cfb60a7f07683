kind: starter
title:
  text: Erste Schritte
  tr: İlk Adımlar
  en: First Steps
description:
  tr: Hiç bilmeyenler için selamlar, harfler, sayılar ve sesler
  en: Greetings, letters, numbers and sounds for complete beginners
image: fluent-emoji-flat:hatching-chick
order: 10
lessons:
  - hallo-und-danke
  - langsam-bitte
  - das-alphabet
  - mein-name
  - null-bis-zwanzig
  - preise-und-uhrzeit
  - ich-ach-und-z
  - wein-und-bier
