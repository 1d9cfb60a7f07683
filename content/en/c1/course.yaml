kind: level
level: C1
title:
  text: English C1
  tr: İngilizce C1
description:
  tr: İnce anlamlar, üslup ve diplomasi
  en: Nuance, register and diplomacy
image: fluent-emoji-flat:passenger-ship
order: 15
lessons: []
