kind: position
position: restaurant
title:
  text: Restaurant
  tr: Restoran
description:
  tr: Karşılamadan hesaba kadar
  en: From greeting to the bill
image: fluent-emoji-flat:fork-and-knife-with-plate
order: 4
lessons:
  - setting-the-table
  - side-station
  - greeting-guests
  - seating-guests
  - water-and-bread
  - presenting-the-menu
  - taking-the-order
  - cooking-methods
  - steak-orders
  - allergies
  - special-diets
  - breakfast
  - buffet
  - order-of-service
  - recommending-wine
  - delays
  - complaints
  - reporting-a-spill
  - dessert-and-coffee
  - the-bill
  - an-allergic-reaction
  - a-guest-is-choking
