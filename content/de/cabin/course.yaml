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
lessons: []
