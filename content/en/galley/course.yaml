kind: position
position: galley
title:
  text: Galley
  tr: Mutfak
description:
  tr: Hazırlıktan hijyen denetimine kadar
  en: From prep to the health inspection
image: fluent-emoji-flat:cooking
order: 6
lessons: []
