situations:
  - title:
      text: Ich verstehe nicht
      tr: Anlamadım
      en: I don't understand
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: Entschuldigung, das verstehe ich nicht.
        tr: Kusura bakmayın, anlamadım.
        en: Sorry, I don't understand.
      - id: p2
        text: Langsamer, bitte.
        tr: Daha yavaş, lütfen.
        en: More slowly, please.
  - title:
      text: Höflichkeit
      tr: Nezaket
      en: Courtesies
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p3
        text: Gern geschehen.
        tr: Rica ederim.
        en: You're welcome.
      - id: p4
        text: Willkommen an Bord!
        tr: Gemiye hoş geldiniz!
        en: Welcome aboard!
