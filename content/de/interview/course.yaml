kind: interview
title:
  text: Vorstellungsgespräch
  tr: İş Görüşmesi
  en: Job Interview
description:
  tr: Kendinizi tanıtmaktan sözleşmeye kadar
  en: From introduction to contract
image: fluent-emoji-flat:handshake
order: 9
lessons: []
