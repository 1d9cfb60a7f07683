kind: position
position: reception
title:
  text: Reception
  tr: Resepsiyon
description:
  tr: Girişten çıkışa misafir hizmetleri
  en: From check-in to check-out
image: fluent-emoji-flat:bellhop-bell
order: 7
lessons:
  - welcoming-guests
  - spelling-names
  - hotel-check-in
  - opening-hours
  - directions-inside
  - embarkation-day
  - answering-the-phone
  - taking-a-reservation
  - guest-requests
  - around-town
  - shore-excursions
  - changing-a-booking
  - room-problems
  - onboard-accounts
  - lost-and-found
  - guest-privacy
  - check-out
  - an-overbooked-night
  - night-shift
  - shift-handover
  - a-missing-child
  - a-change-of-plan
