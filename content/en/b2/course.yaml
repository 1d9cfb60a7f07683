kind: level
level: B2
title:
  text: English B2
  tr: İngilizce B2
description:
  tr: Tartışın, pazarlık edin, ikna edin
  en: Discuss, negotiate and persuade
image: fluent-emoji-flat:sailboat
order: 14
lessons:
  - moving-up
  - what-went-wrong
  - you-should-have-told-me
  - by-the-end-of-the-year
  - the-road-not-taken
  - no-hard-feelings
  - it-is-said-to-be-haunted
  - he-denied-everything
  - terms-and-conditions
  - summers-at-the-farm
  - the-warming-sea
  - reading-the-numbers
  - fake-or-fact
  - a-formal-complaint
  - on-the-jury
  - starting-a-business
  - sleep-and-shift-work
  - will-robots-replace-us
  - at-the-gallery
  - culture-shock
  - stranded
  - buying-a-home
  - the-gala-dinner
  - a-close-call
  - why-we-buy
  - its-time-we-talked
  - the-town-votes
  - a-lucky-discovery
  - rough-seas
  - scammed
  - the-restaurant-critic
  - giving-something-back
  - the-marathon
  - training-the-trainee
  - what-if
  - on-safari
  - family-ties
  - behind-the-scenes
  - making-ends-meet
  - a-farewell-speech
