situations:
  - title:
      text: Beim Frühstück
      tr: Kahvaltıda
      en: At breakfast
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: Frühstück gibt es bis zehn.
        tr: Kahvaltı saat ona kadar.
        en: Breakfast is until ten.
      - id: p2
        text: Ich bringe eine saubere Gabel.
        tr: Temiz bir çatal getireyim.
        en: I'll bring a clean fork.
