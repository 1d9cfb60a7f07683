situations:
  - title:
      text: At the pool bar
      tr: Havuz barında
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: I'll bring a towel.
        tr: Bir havlu getireyim.
        en: You get something to dry yourself.
      - id: p2
        text: The Wi-Fi is free.
        tr: Wi-Fi ücretsiz.
        en: You pay nothing for the internet.
