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
lessons:
  - first-impressions
  - the-maiden-voyage
  - should-you-require-anything
  - burning-out
  - driving-a-hard-bargain
  - the-changing-neighborhood
  - tricks-of-memory
  - the-audit
  - a-scathing-review
  - too-many-tourists
  - gut-feeling
  - the-whistleblower
  - the-tasting-menu
  - a-dying-craft
  - friction-in-the-team
  - boom-and-bust
  - the-expedition
  - who-owns-your-data
  - between-two-languages
  - handling-the-press
  - the-will
  - only-joking
  - bringing-back-the-wild
  - under-new-management
  - what-are-schools-for
  - a-second-opinion
  - the-near-miss
  - less-is-more
  - the-dig
  - rebranding-the-resort
  - overnight-success
  - winning-at-all-costs
  - working-the-room
  - leaving-home
  - the-neighbor-dispute
  - life-on-mars
  - the-loyal-guest
  - the-con-artist
  - put-it-in-writing
  - coming-ashore
