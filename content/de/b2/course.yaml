kind: level
level: B2
title:
  text: Deutsch B2
  tr: Almanca B2
  en: German B2
description:
  tr: Tartışın, pazarlık edin, ikna edin
  en: Discuss, negotiate and persuade
image: fluent-emoji-flat:deciduous-tree
order: 14
lessons: []
