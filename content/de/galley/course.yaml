kind: position
position: galley
title:
  text: Küche
  tr: Mutfak
  en: Galley
description:
  tr: Ekip, talimatlar, pişirme ve hijyen
  en: Brigade, instructions, cooking and hygiene
image: fluent-emoji-flat:cooking
order: 6
lessons: []
