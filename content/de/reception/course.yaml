kind: position
position: reception
title:
  text: Rezeption
  tr: Resepsiyon
  en: Reception
description:
  tr: Girişten gece vardiyasına kadar
  en: From check-in to the night shift
image: fluent-emoji-flat:bellhop-bell
order: 7
lessons: []
