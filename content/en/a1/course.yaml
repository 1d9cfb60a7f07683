kind: level
level: A1
title:
  text: English A1
  tr: İngilizce A1
description:
  tr: İlk sözcüklerden günlük konuşmalara
  en: From first words to everyday talk
image: fluent-emoji-flat:seedling
order: 11
lessons: []
