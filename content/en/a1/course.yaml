kind: level
level: A1
title:
  text: English A1
  tr: İngilizce A1
description:
  tr: İlk sözcüklerden günlük konuşmalara
  en: From first words to everyday talk
image: fluent-emoji-flat:seedling
order: 11
lessons:
  - hello
  - where-are-you-from
  - jobs
  - in-my-bag
  - numbers-one-to-ten
  - my-family
  - how-old-are-you
  - spell-your-name
  - how-are-you
  - colors-and-clothes
  - whose-is-this
  - at-the-market
  - my-room
  - where-is-the-cat
  - what-time-is-it
  - my-day
  - food-i-like
  - do-you-speak-english
  - my-best-friend
  - days-of-the-week
  - opening-hours
  - pets-and-animals
  - at-the-cafe
  - free-time
  - i-can-swim
  - can-you-help-me
  - finding-the-way
  - the-shopping-list
  - bus-or-train
  - at-the-doctor
  - what-are-you-doing
  - the-weather
  - buying-clothes
  - seasons-and-dates
  - who-is-she
  - where-were-you
  - a-busy-morning
  - a-day-off
  - did-you-have-fun
  - next-year
