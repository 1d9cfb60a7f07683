situations:
  - title:
      text: I don't understand
      tr: Anlamadım
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p1
        text: Sorry, I don't understand.
        tr: Kusura bakmayın, anlamadım.
        en: Your words are not clear to me.
      - id: p2
        text: More slowly, please.
        tr: Daha yavaş, lütfen.
        en: Do not speak so fast.
  - title:
      text: Courtesies
      tr: Nezaket
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p3
        text: You're welcome.
        tr: Rica ederim.
        en: It was no trouble.
      - id: p4
        text: Welcome aboard!
        tr: Gemiye hoş geldiniz!
        en: We are glad that you are here.
