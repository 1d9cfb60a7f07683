kind: level
level: A1
title:
  text: Deutsch A1
  tr: Almanca A1
  en: German A1
description:
  tr: İlk kelimeler, günlük konuşmalar
  en: First words and everyday talk
image: fluent-emoji-flat:seedling
order: 11
lessons: []
