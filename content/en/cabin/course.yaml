kind: position
position: cabin
title:
  text: Cabin and Housekeeping
  tr: Kabin ve Kat Hizmetleri
description:
  tr: Kapıyı çalmaktan son kontrole kadar
  en: From first knock to final check
image: fluent-emoji-flat:bed
order: 8
lessons: []
