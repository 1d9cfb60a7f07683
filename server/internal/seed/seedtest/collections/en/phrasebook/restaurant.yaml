situations:
  - title:
      text: At breakfast
      tr: Kahvaltıda
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: Breakfast is until ten.
        tr: Kahvaltı saat ona kadar.
        en: The morning meal ends at ten.
      - id: p2
        text: I'll bring a clean fork.
        tr: Temiz bir çatal getireyim.
        en: You get a new fork.
