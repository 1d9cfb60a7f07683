questions:
  - id: about-yourself
    text: Tell me about yourself.
    tr: Kendinizden bahsedin.
    en: Say who you are.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: My name is Deniz. I am calm.
      tr: Adım Deniz. Ben sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: My name is {name}. I am {strength}.
      tr: Adım {name}. Ben {strength}.
    blanks:
      - id: name
        label:
          tr: adınız
          en: your name
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: strength
    text: What is your strength?
    tr: Güçlü yönünüz nedir?
    en: Say what you do well.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: full-restaurant
    position: restaurant
    text: How do you work in a full restaurant?
    tr: Dolu bir restoranda nasıl çalışırsınız?
    en: Say how you serve many tables.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: full-bar
    position: bar
    text: How do you work at a full bar?
    tr: Dolu bir barda nasıl çalışırsınız?
    en: Say how you make many drinks.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: teamwork
    text: How do you work in a team?
    tr: Ekipte nasıl çalışırsınız?
    en: Say how you are with colleagues.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: months-at-sea
    track: ocean
    text: Can you live at sea for months?
    tr: Aylarca denizde yaşayabilir misiniz?
    en: Say if a long contract suits you.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: night-shifts
    track: hotel
    text: Can you work night shifts?
    tr: Gece vardiyasında çalışabilir misiniz?
    en: Say if late hours suit you.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
  - id: why-you
    text: Why should we hire you?
    tr: Sizi neden işe alalım?
    en: Say why you fit the job.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: I am always calm.
      tr: Ben her zaman sakinim.
    followUp:
      text: Can you give an example?
      tr: Bir örnek verebilir misiniz?
    frame:
      text: I am always {strength}.
      tr: Ben her zaman {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: calm
            tr: sakinim
          - text: fast
            tr: hızlıyım
