kind: level
level: B1
title:
  text: Deutsch B1
  tr: Almanca B1
  en: German B1
description:
  tr: Anlatın, açıklayın, fikrinizi söyleyin
  en: Tell stories, explain, give opinions
image: fluent-emoji-flat:potted-plant
order: 13
lessons: []
