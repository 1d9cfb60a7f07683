questions:
  - id: about-yourself
    text: Erzählen Sie von sich.
    tr: Kendinizden bahsedin.
    en: Tell me about yourself.
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich heiße Deniz. Ich bin ruhig.
      tr: Adım Deniz. Ben sakinim.
      en: My name is Deniz. I am calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich heiße {name}. Ich bin {strength}.
      tr: Adım {name}. Ben {strength}.
      en: My name is {name}. I am {strength}.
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
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: strength
    text: Was ist Ihre Stärke?
    tr: Güçlü yönünüz nedir?
    en: What is your strength?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: full-restaurant
    position: restaurant
    text: Wie arbeiten Sie im vollen Restaurant?
    tr: Dolu bir restoranda nasıl çalışırsınız?
    en: How do you work in a full restaurant?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: full-bar
    position: bar
    text: Wie arbeiten Sie an der vollen Bar?
    tr: Dolu bir barda nasıl çalışırsınız?
    en: How do you work at a full bar?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: teamwork
    text: Wie arbeiten Sie im Team?
    tr: Ekipte nasıl çalışırsınız?
    en: How do you work in a team?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: months-at-sea
    track: ocean
    text: Können Sie monatelang auf See leben?
    tr: Aylarca denizde yaşayabilir misiniz?
    en: Can you live at sea for months?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: night-shifts
    track: hotel
    text: Können Sie nachts arbeiten?
    tr: Gece vardiyasında çalışabilir misiniz?
    en: Can you work night shifts?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
  - id: why-you
    text: Warum sollen wir Sie einstellen?
    tr: Sizi neden işe alalım?
    en: Why should we hire you?
    voice: female
    note:
      tr: Kısa ve somut bir yanıt bekleniyor.
      en: The interviewer wants a short, concrete answer.
    modelAnswer:
      text: Ich bin immer ruhig.
      tr: Ben her zaman sakinim.
      en: I am always calm.
    followUp:
      text: Haben Sie ein Beispiel?
      tr: Bir örnek verebilir misiniz?
      en: Can you give an example?
    frame:
      text: Ich bin immer {strength}.
      tr: Ben her zaman {strength}.
      en: I am always {strength}.
    blanks:
      - id: strength
        label:
          tr: güçlü bir yön
          en: a strength
        choices:
          - text: ruhig
            tr: sakinim
            en: calm
          - text: schnell
            tr: hızlıyım
            en: fast
