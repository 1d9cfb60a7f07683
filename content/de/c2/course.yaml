kind: level
level: C2
title:
  text: Deutsch C2
  tr: Almanca C2
  en: German C2
description:
  tr: Üslup, ironi ve söz ustalığı
  en: Style, irony and eloquence
image: fluent-emoji-flat:graduation-cap
order: 16
lessons: []
