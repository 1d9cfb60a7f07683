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
lessons: []
