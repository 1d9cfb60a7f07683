kind: level
level: A2
title:
  text: Deutsch A2
  tr: Almanca A2
  en: German A2
description:
  tr: Günlük hayat, seyahat ve iş
  en: Daily life, travel and work
image: fluent-emoji-flat:herb
order: 12
lessons: []
