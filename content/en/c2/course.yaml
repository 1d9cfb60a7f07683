kind: level
level: C2
title:
  text: English C2
  tr: İngilizce C2
description:
  tr: İma, üslup ve ince anlamlar
  en: Implication, style and fine distinctions
image: fluent-emoji-flat:crown
order: 16
lessons: []
