situations:
  - title:
      text: An der Poolbar
      tr: Havuz barında
      en: At the pool bar
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: Ich bringe ein Handtuch.
        tr: Bir havlu getireyim.
        en: I'll bring a towel.
      - id: p2
        text: Das WLAN ist kostenlos.
        tr: Wi-Fi ücretsiz.
        en: The Wi-Fi is free.
