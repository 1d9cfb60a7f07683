kind: life_board
track: river
title:
  text: Life on Board
  tr: Gemide Yaşam
description:
  tr: Nehirde bir sezon
  en: A season on the river
image: illustrations:river-ship
order: 2
lessons:
  - finding-your-ship
  - a-small-team
  - around-the-ship
  - sharing-a-cabin
  - the-daily-program
  - ship-rules
  - carrying-luggage
  - loading-day
  - garbage-day
  - the-safety-drill
  - fire-and-evacuation
  - person-in-the-water
  - through-the-lock
  - low-bridge-ahead
  - double-docking
  - high-and-low-water
  - sick-on-board
  - hours-and-pay
  - talking-it-over
  - end-of-the-season
