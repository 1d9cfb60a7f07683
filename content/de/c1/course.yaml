kind: level
level: C1
title:
  text: Deutsch C1
  tr: Almanca C1
  en: German C1
description:
  tr: İncelikli, resmî ve etkili konuşun
  en: Speak with precision and tact
image: fluent-emoji-flat:mountain
order: 15
lessons: []
