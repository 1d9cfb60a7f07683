kind: life_hotel
track: hotel
title:
  text: Life in the Hotel
  tr: Otelde Yaşam
description:
  tr: İlk günden sezon sonuna kadar
  en: From first day to season's end
image: fluent-emoji-flat:hotel
order: 3
lessons:
  - first-day
  - getting-a-uniform
  - around-the-hotel
  - departments
  - staff-housing
  - shifts
  - lunch-with-the-team
  - asking-for-help
  - helping-any-guest
  - staff-rules
  - fire-drill
  - sorting-waste
  - deliveries
  - calling-in-sick
  - an-accident-at-work
  - the-daily-briefing
  - payday
  - solving-a-disagreement
  - talking-to-hr
  - end-of-the-season
