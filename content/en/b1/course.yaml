kind: level
level: B1
title:
  text: English B1
  tr: İngilizce B1
description:
  tr: Deneyimler, görüşler ve günlük sorunlar
  en: Experiences, opinions and everyday problems
image: fluent-emoji-flat:compass
order: 13
lessons: []
