kind: level
level: B1
title:
  text: English B1
  tr: İngilizce B1
description:
  tr: Deneyimler, görüşler ve günlük sorunlar
  en: Experiences, opinions and everyday problems
image: fluent-emoji-flat:compass
order: 13
lessons:
  - catching-up
  - painting-the-apartment
  - the-missed-ferry
  - the-new-cabin-mate
  - at-the-excursion-desk
  - small-talk
  - we-have-a-lot-in-common
  - renting-a-place
  - money-matters
  - if-i-won
  - what-would-you-do
  - a-sports-injury
  - the-history-of-the-hotel
  - a-greener-hotel
  - passing-on-a-message
  - how-did-the-interview-go
  - whose-can-it-be
  - at-the-repair-shop
  - learning-to-dive
  - an-online-order
  - people-and-places
  - changing-habits
  - a-dish-from-home
  - getting-used-to-the-ship
  - in-the-news
  - a-witness
  - this-time-next-week
  - a-change-of-plan
  - the-guest-survey
  - city-or-country
  - a-good-book
  - my-phone-crashed
  - wild-places
  - holidays-and-customs
  - organizing-the-crew-party
  - the-big-final
  - back-to-school
  - at-the-flea-market
  - i-wish
  - looking-back
