kind: position
position: cabin
title:
  text: Kabine und Housekeeping
  tr: Kabin ve Kat Hizmetleri
  en: Cabin and Housekeeping
description:
  tr: Oda standartları, misafir istekleri, bildirimler
  en: Standards, guest requests and reporting
image: fluent-emoji-flat:bed
order: 8
lessons:
  - der-etagenwagen
  - anklopfen
  - die-kabine-zeigen
  - das-bett-machen
  - das-bad-putzen
  - frische-handtuecher
  - die-zimmerliste
  - reinigungsmittel
  - gaestewuensche
  - der-kabinenstandard
  - die-minibar
  - der-abendservice
  - gaestewaesche
  - defekte-melden
  - fundsachen
  - eine-beschwerde
  - privatsphaere
  - ein-kranker-gast
  - der-wechseltag
  - ein-besonderer-tag
  - die-farben-der-tuecher
  - reinigung-bei-einem-ausbruch
