kind: position
position: bar
title:
  text: Bar
  tr: Bar
  en: Bar
description:
  tr: İlk siparişten kapanışa kadar
  en: From first order to closing
image: fluent-emoji-flat:cocktail-glass
order: 5
lessons: []
