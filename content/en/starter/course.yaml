kind: starter
title:
  text: First Steps
  tr: İlk Adımlar
description:
  tr: Hiç bilmeyenler için selamlar, harfler, sayılar ve sesler
  en: Greetings, letters, numbers and sounds for complete beginners
image: fluent-emoji-flat:hatching-chick
order: 10
lessons:
  - first-words
  - slowly-please
  - the-alphabet
  - spelling-your-name
  - numbers
  - prices-and-times
  - th-w-and-v
  - long-and-short-sounds
