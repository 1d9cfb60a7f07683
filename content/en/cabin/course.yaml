kind: position
position: cabin
title:
  text: Cabin and Housekeeping
  tr: Kabin ve Kat Hizmetleri
description:
  tr: Kapıyı çalmaktan son kontrole kadar
  en: From first knock to final check
image: fluent-emoji-flat:bed
order: 8
lessons:
  - in-the-cabin
  - meeting-guests
  - making-the-bed
  - the-bathroom
  - loading-the-cart
  - knocking-and-entering
  - cleaning-the-room
  - chemicals
  - guest-requests
  - the-room-list
  - minibar
  - turndown
  - laundry
  - reporting-defects
  - lost-and-found
  - complaints
  - privacy-and-security
  - a-sick-guest
  - cabin-inspection
  - turnaround-day
  - cloth-colors
  - outbreak-cleaning
