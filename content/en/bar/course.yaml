kind: position
position: bar
title:
  text: Bar
  tr: Bar
description:
  tr: İlk siparişten kapanışa kadar
  en: From first order to last call
image: fluent-emoji-flat:cocktail-glass
order: 5
lessons:
  - bar-tools
  - glasses
  - taking-an-order
  - soft-drinks
  - beer
  - coffee-and-tea
  - opening-the-bar
  - spirits
  - making-a-cocktail
  - pool-bar
  - mocktails-and-allergies
  - wine-by-the-glass
  - champagne-service
  - paying
  - recommending
  - fixing-a-mistake
  - checking-age
  - refusing-service
  - counting-stock
  - closing-time
  - a-loud-night
  - a-spiked-drink
