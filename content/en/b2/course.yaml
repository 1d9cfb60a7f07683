kind: level
level: B2
title:
  text: English B2
  tr: İngilizce B2
description:
  tr: Tartışın, pazarlık edin, ikna edin
  en: Discuss, negotiate and persuade
image: fluent-emoji-flat:sailboat
order: 14
lessons: []
