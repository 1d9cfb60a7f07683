kind: level
level: A2
title:
  text: English A2
  tr: İngilizce A2
description:
  tr: Günlük hayat, seyahat ve iş
  en: Daily life, travel and work
image: fluent-emoji-flat:herb
order: 12
lessons:
  - new-neighbors
  - housework
  - a-terrible-morning
  - my-life-story
  - a-kitchen-accident
  - grandmas-recipe
  - at-the-grocery-store
  - choosing-a-phone
  - the-best-in-town
  - packing-for-the-ship
  - at-the-airport
  - making-plans
  - a-picnic-by-the-lake
  - the-weather-forecast
  - ill-do-it-now
  - rules-at-work
  - on-the-road
  - at-the-pharmacy
  - eating-out
  - sports-and-hobbies
  - a-new-career
  - have-you-ever
  - is-the-hall-ready
  - a-lost-wallet
  - old-friends
  - errands-in-port
  - presents-for-everyone
  - taking-it-back
  - phones-and-passwords
  - a-noise-at-night
  - the-way-to-the-old-town
  - if-it-rains
  - maybe-later
  - how-am-i-doing
  - when-i-was-a-child
  - whats-it-called
  - how-was-the-movie
  - from-farm-to-table
  - the-language-course
  - the-end-of-the-season
