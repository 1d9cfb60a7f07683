kind: life_board
track: ocean
title:
  text: Life on Board
  tr: Gemide Yaşam
description:
  tr: İlk günden kontrat sonuna kadar
  en: From joining to signing off
image: fluent-emoji-flat:passenger-ship
order: 1
lessons:
  - joining-the-ship
  - my-cabin
  - finding-the-way
  - who-is-who
  - in-the-crew-mess
  - ships-time
  - the-general-alarm
  - the-crew-drill
  - fire-on-board
  - helping-guests-in-an-emergency
  - man-overboard
  - sorting-garbage
  - loading-day
  - ship-rules
  - shore-leave
  - feeling-sick
  - rest-hours
  - payday
  - speaking-up
  - signing-off
