kind: interview
title:
  text: Job Interview
  tr: İş Mülakatı
description:
  tr: Kendinizi tanıtmaktan sözleşmeye kadar
  en: From introductions to the contract
image: fluent-emoji-flat:handshake
order: 9
lessons:
  - introducing-yourself
  - work-experience
  - why-this-job
  - a-difficult-guest
  - documents-and-contract
  - restaurant-interview
  - bar-interview
  - galley-interview
  - reception-interview
  - cabin-interview
  - safety-certificates
  - the-visa-interview
