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
lessons:
  - damning-with-faint-praise
  - be-that-as-it-may
  - faded-grandeur
  - the-small-print
  - a-storm-in-a-teacup
  - the-board-of-inquiry
  - corporate-speak
  - the-virtuoso
  - the-impossible-guest
  - correlation-and-cause
  - a-eulogy
  - the-spin-room
  - the-forgery
  - boardroom-coup
  - the-unreliable-narrator
  - the-night-of-the-gale
  - the-lesser-evil
  - old-money
  - kitchen-tyrant
  - the-bubble-bursts
  - an-olive-branch
  - the-language-police
  - the-salt-marsh
  - the-non-apology
  - the-recluse
  - red-tape
  - the-roast
  - closing-arguments
  - the-art-of-invisible-service
  - the-fall-of-an-empire
  - snake-oil
  - thinking-machines
  - paradise-for-sale
  - strings-attached
  - sibling-rivalry
  - the-turnaround
  - lost-in-translation
  - mess-room-talk
  - on-the-brink
  - passing-the-torch
