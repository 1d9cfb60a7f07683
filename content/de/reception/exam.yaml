questions:
  - id: q1
    skill: listening
    audioText: Ich habe letzte Nacht so gefroren. Haben Sie etwas Wärmeres zum Schlafen?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, ich lasse Ihnen eine Bettdecke bringen.
    distractors:
      - Gern, ich lasse Ihnen ein Bügeleisen bringen.
      - Gern, ich lasse Ihnen einen Föhn bringen.
      - Gern, ich lasse Ihnen ein Ladegerät bringen.
    tr: Misafir gece üşümüş; yorgan gerekir.
    en: The guest was cold at night, so she needs a duvet.
  - id: q2
    skill: listening
    audioText: Mein Taxi kommt um Viertel vor sieben. Wecken Sie mich bitte eine halbe Stunde vorher.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, der Weckruf kommt um 6:15 Uhr.
    distractors:
      - Gern, der Weckruf kommt um 5:30 Uhr.
      - Gern, der Weckruf kommt um 5:45 Uhr.
      - Gern, der Weckruf kommt um 6:30 Uhr.
    tr: 6.45'ten yarım saat önce 6.15'tir.
    en: Half an hour before 6:45 is 6:15.
  - id: q3
    skill: listening
    audioText: Ich reise mit einem Kollegen. Jeder von uns möchte natürlich seine eigene Tür zumachen können.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann empfehle ich zwei Einzelzimmer.
    distractors:
      - Dann empfehle ich ein Zweibettzimmer.
      - Dann empfehle ich ein Doppelzimmer mit Babybett.
      - Dann empfehle ich ein Zimmer im Erdgeschoss.
    tr: İkisi de kendi odasını istiyor.
    en: Each of them wants a room of their own.
  - id: q4
    skill: listening
    audioText: Bei uns sind es nur sechzehn Grad, obwohl ich den Regler ganz aufgedreht habe.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Der Techniker sieht sich die Heizung an.
    distractors:
      - Der Techniker sieht sich den Abfluss an.
      - Der Techniker sieht sich den Tresor an.
      - Der Techniker sieht sich den Fernseher an.
    tr: Oda ısınmıyor; sorun kaloriferde.
    en: The room stays cold, so the heating is at fault.
  - id: q5
    skill: listening
    audioText: Auf dem Kärtchen steht eine lange Reihe aus Buchstaben und Zahlen. Wofür brauche ich die?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Das ist das Passwort für das WLAN.
    distractors:
      - Das ist die Kurtaxe.
      - Das ist Ihre Anzahlung.
      - Das ist der Wechselkurs von heute.
    tr: Harf ve rakamlardan oluşan dizi internet şifresidir.
    en: The string of letters and numbers is the Wi-Fi password.
  - id: q6
    skill: listening
    audioText: Wir möchten eine Rundfahrt auf dem Fluss machen. Wo steigt man da ein?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Die Anlegestelle ist unten an der Brücke.
    distractors:
      - Die Apotheke ist gleich gegenüber.
      - Der Geldautomat ist an der Kreuzung.
      - Die Tiefgarage ist hinter dem Haus.
    tr: Tekneye iskeleden (Anlegestelle) binilir.
    en: You board a boat at the landing stage (Anlegestelle).
  - id: q7
    skill: listening
    audioText: Wir haben schon ausgecheckt, aber unser Zug fährt erst abends. Mit den Koffern wollen wir nicht in die Stadt.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, wir bewahren Ihr Gepäck auf.
    distractors:
      - Gern, Sie können das Zimmer bis zwei behalten.
      - Gern, ich verlängere um eine Nacht.
      - Gern, ich schicke jemanden mit dem Gepäckwagen.
    tr: Çıkış yapmışlar; bavullarını bırakmak istiyorlar.
    en: They have checked out and want to leave their suitcases.
  - id: q8
    skill: listening
    audioText: Ihre Kollegin heißt also Frau Aydin. Wie schreibt man das?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Natürlich, ich buchstabiere den Namen.
    distractors:
      - Einen Moment, ich verbinde Sie.
      - Gern, ich richte es ihr aus.
      - Gut, ich rufe Sie später zurück.
    tr: Misafir adın nasıl yazıldığını soruyor.
    en: The caller asks how the name is spelled.
  - id: q9
    skill: listening
    audioText: Ich suche die Sauna. Wie komme ich dahin?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Im Untergeschoss, neben dem Aufzug.
    distractors:
      - Täglich bis einundzwanzig Uhr.
      - Zwölf Euro pro Person.
      - Ab sechzehn Jahren.
    tr: Misafir saunanın yerini soruyor.
    en: The guest asks the way to the sauna.
  - id: q10
    skill: listening
    audioText: Wir kommen am Donnerstag an und reisen am Montag wieder ab.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, also vier Nächte.
    distractors:
      - Gern, also zwei Nächte.
      - Gern, also drei Nächte.
      - Gern, also fünf Nächte.
    tr: Perşembeden pazartesiye dört gece vardır.
    en: Thursday to Monday is four nights.
  - id: q11
    skill: listening
    audioText: Das Zimmer ist schön groß und hell. Aber ab sechs Uhr früh hören wir die Baustelle.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich suche Ihnen ein ruhigeres Zimmer.
    distractors:
      - Ich suche Ihnen ein größeres Zimmer.
      - Ich suche Ihnen ein helleres Zimmer.
      - Ich suche Ihnen ein günstigeres Zimmer.
    tr: Sorun inşaat gürültüsüdür.
    en: The problem is the noise of the building site.
  - id: q12
    skill: listening
    audioText: Ich kann meine Armbanduhr nicht finden. Wurde bei Ihnen eine abgegeben?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Können Sie die Uhr bitte beschreiben?
    distractors:
      - Danke, wo haben Sie die Uhr gefunden?
      - An welche Adresse dürfen wir die Uhr schicken?
      - Wir legen die Uhr gern in unseren Tresor.
    tr: Kayıp eşyayı arayan misafirden önce tarif istenir.
    en: Ask a guest who has lost something to describe it first.
  - id: q13
    skill: listening
    audioText: Ich habe den Ausflug heute Morgen verschlafen. Bekomme ich mein Geld zurück?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Das können wir leider nicht mehr erstatten.
    distractors:
      - Dazu darf ich leider keine Auskunft geben.
      - Da sind wir leider schon ausgebucht.
      - Das ist leider noch nicht angekommen.
    tr: Misafir para iadesi (erstatten) istiyor.
    en: The guest asks for a refund (erstatten).
  - id: q14
    skill: listening
    audioText: Meine Firma möchte den Betrag direkt auf Ihr Konto zahlen. Geht das?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Natürlich, hier sind die Daten für die Überweisung.
    distractors:
      - Natürlich, ich drucke Ihnen eine Quittung.
      - Natürlich, ich gebe Ihnen Münzen dafür.
      - Natürlich, ich ändere die Adresse auf der Rechnung.
    tr: Hesaba ödeme havaleyle (Überweisung) yapılır.
    en: Paying into an account is a bank transfer (Überweisung).
  - id: q15
    skill: listening
    audioText: Wir gehen allein in die Stadt. Wann müssen wir wieder an Bord sein?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Spätestens um halb sechs.
    distractors:
      - Ungefähr vier Stunden.
      - Direkt vor dem Schiff.
      - Nur Ihre Bordkarte.
    tr: '"Wann" dönüş saatini sorar.'
    en: '"Wann" asks for the time to be back.'
  - id: q16
    skill: listening
    audioText: Wir wandern morgen den ganzen Tag und brauchen etwas zu essen für unterwegs.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann bestelle ich Ihnen ein Lunchpaket.
    distractors:
      - Dann buche ich Halbpension für Sie.
      - Dann reserviere ich Ihnen einen Tisch.
      - Dann schicke ich das Frühstück aufs Zimmer.
    tr: Yolda yenecek yemek kumanyadır (Lunchpaket).
    en: Food for the road is a packed lunch.
  - id: q17
    skill: listening
    audioText: Ich wollte gerade den Meldeschein ausfüllen, aber der Stift schreibt nicht.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Kein Problem, hier ist ein anderer Kugelschreiber.
    distractors:
      - Kein Problem, der Personalausweis genügt.
      - Kein Problem, ich finde die Buchung über Ihren Namen.
      - Kein Problem, Sie können auch bar zahlen.
    tr: Kalem (Stift) yazmıyor.
    en: The pen (Stift) does not write.
  - id: q18
    skill: listening
    audioText: Hier im vierten Stock kommt dichter Rauch aus einer Tür!
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich löse den Alarm aus. Nehmen Sie die Treppe!
    distractors:
      - Ich rufe den Krankenwagen. Atmet er normal?
      - Ich rufe den Notdienst. Wie viele Personen sind im Aufzug?
      - Ich schicke den Sicherheitsdienst. Lassen Sie die Tür zu!
    tr: Yoğun duman yangın belirtisidir; alarm verilir ve merdiven kullanılır.
    en: 'Thick smoke means fire: raise the alarm and use the stairs.'
  - id: q19
    skill: listening
    audioText: Ich habe gestern bei Ihnen gebucht, aber keine E-Mail bekommen. Der Termin bleibt natürlich.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gut, ich schicke die Bestätigung noch einmal.
    distractors:
      - Gut, ich storniere die Reservierung.
      - Gut, ich verschiebe die Reservierung um eine Woche.
      - Gut, ich notiere Ihre späte Anreise.
    tr: Onay e-postası ulaşmamış; yeniden gönderilir.
    en: The confirmation email did not arrive, so send it again.
  - id: q20
    skill: listening
    audioText: 'Ich buchstabiere: Martha, Emil, Ida, Emil, Richard.'
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Danke, also Meier.
    distractors:
      - Danke, also Maier.
      - Danke, also Meyer.
      - Danke, also Mayer.
    tr: Adların baş harfleri M-E-I-E-R eder.
    en: The first letters of the names give M-E-I-E-R.
  - id: q21
    skill: listening
    audioText: Meine Mutter reist morgen an. Sie trinkt keinen Alkohol, aber über Äpfel und Trauben würde sie sich freuen.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, wir stellen einen Obstkorb ins Zimmer.
    distractors:
      - Gern, wir stellen einen Blumenstrauß ins Zimmer.
      - Gern, ich mache einen Gutschein für eine Massage fertig.
      - Gern, wir stellen eine Flasche Sekt kalt.
    tr: Elma ve üzüm meyve sepetinde olur.
    en: Apples and grapes come in a fruit basket.
  - id: q22
    skill: listening
    audioText: 'Bevor du irgendetwas anderes machst: Schau dir an, was der Spätdienst für dich aufgeschrieben hat.'
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gut, ich lese zuerst das Übergabebuch.
    distractors:
      - Gut, ich mache zuerst den Rundgang.
      - Gut, ich zähle zuerst die Kasse.
      - Gut, ich sortiere zuerst die Meldescheine.
    tr: Önceki vardiyanın notları devir defterindedir.
    en: The last shift's notes are in the handover book.
  - id: q23
    skill: listening
    audioText: Mein Mann kann nicht laufen. Kann er trotzdem am Ausflug teilnehmen?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ja, der Reisebus hat Platz für einen Rollstuhl.
    distractors:
      - Ja, die Führung ist auf Deutsch.
      - Ja, das Mittagessen ist inklusive.
      - Ja, der Ausflug findet auch bei Regen statt.
    tr: Yürüyemeyen misafir için tekerlekli sandalye yeri önemlidir.
    en: For a guest who cannot walk, wheelchair space is what matters.
  - id: q24
    skill: listening
    audioText: Hier stehen achtzehn Euro für drei Hemden. Ich habe aber gar nichts abgegeben.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Entschuldigung, ich nehme die Wäsche von der Rechnung.
    distractors:
      - Entschuldigung, ich nehme die Minibar von der Rechnung.
      - Entschuldigung, ich nehme die Tiefgarage von der Rechnung.
      - Entschuldigung, ich nehme das Frühstück von der Rechnung.
    tr: Gömlek ücreti çamaşırhane kalemidir.
    en: A charge for shirts is a laundry item.
  - id: q25
    skill: listening
    audioText: Grüß Gott! Ich liege so flach. Hätten Sie noch einen zweiten Polster für mich?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, ich schicke Ihnen noch ein Kopfkissen.
    distractors:
      - Gern, wir haben Fahrräder zum Ausleihen.
      - Gern, die Treppe ist gleich hier links.
      - Gern, hier ist ein Stadtplan für Sie.
    tr: Avusturya'da "Polster" yastıktır.
    en: In Austria a "Polster" is a pillow.
  - id: q26
    skill: listening
    audioText: Wie oft fährt denn der Bus zum Flughafen?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Etwa alle vierzig Minuten.
    distractors:
      - Etwa vierzig Euro.
      - Etwa vierzig Minuten.
      - Etwa vierzig Kilometer.
    tr: '"Wie oft" sıklık sorar: alle vierzig Minuten.'
    en: '"Wie oft" asks for a frequency: alle vierzig Minuten.'
  - id: q27
    skill: listening
    audioText: Gut, dann schlafen wir eben im anderen Hotel. Aber wer übernimmt die Kosten für das Taxi?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Den Transfer dorthin bezahlen natürlich wir.
    distractors:
      - Es ist nur für diese eine Nacht.
      - Das andere Hotel hat auch vier Sterne.
      - Wir sind leider überbucht, das ist unser Fehler.
    tr: Misafir taksiyi kimin ödeyeceğini soruyor.
    en: The guest asks who pays for the taxi.
  - id: q28
    skill: listening
    audioText: Es ist schon fünf Uhr, und bei uns sind die Betten noch nicht gemacht.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich schicke sofort das Housekeeping zu Ihnen.
    distractors:
      - Ich mache Ihnen eine neue Karte. Können Sie sich ausweisen?
      - Ich rufe dort an und erinnere an die Nachtruhe.
      - Ich gebe Ihnen einen neuen Code für das Internet.
    tr: Oda temizlenmemiş; kat hizmetleri gönderilir.
    en: The room has not been made up, so send housekeeping.
  - id: q29
    skill: listening
    audioText: Mein Koffer ist nicht angekommen. Ich habe alles Wichtige im Handgepäck, aber die Fluggesellschaft weiß noch nichts davon.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann machen wir die Verlustmeldung jetzt zusammen.
    distractors:
      - Dann lasse ich Ihnen eine Zahnbürste bringen.
      - Dann rufe ich einen Arzt für Sie an.
      - Dann lassen wir Ihre Kleidung heute Nacht waschen.
    tr: Hava yolunun haberi yok; önce kayıp bildirimi yapılır.
    en: The airline does not know yet, so a loss report is needed.
  - id: q30
    skill: listening
    audioText: Ich habe mein Flugticket nur auf dem Handy und hätte es gern auf Papier. Geht das hier?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ja, Sie können gern unseren Drucker benutzen.
    distractors:
      - Ja, wir nehmen das Paket gern für Sie an.
      - Ja, ich gebe Ihnen gern einen Umschlag.
      - Ja, Sie können gern von hier telefonieren.
    tr: Misafir biletin çıktısını istiyor.
    en: The guest wants his ticket printed.
  - id: q31
    skill: listening
    audioText: Hier ist Berger, Zimmer fünfhundertachtundzwanzig. Unser Föhn geht nicht.
    prompt: Aus welchem Zimmer kommt der Anruf?
    instruction:
      tr: Hangi odadan aranıyor?
      en: Which room is calling?
    answer: Zimmer 528
    distractors:
      - Zimmer 258
      - Zimmer 285
      - Zimmer 582
    tr: Fünfhundert 500, achtundzwanzig 28'dir.
    en: Fünfhundert is 500, and achtundzwanzig is 28.
  - id: q32
    skill: listening
    audioText: Wir wollten eigentlich am zweiten Juni kommen. Jetzt wird es genau zehn Tage später.
    voice: male
    prompt: Wann reist der Gast an?
    instruction:
      tr: Misafir ne zaman geliyor?
      en: When does the guest arrive?
    answer: am 12. Juni
    distractors:
      - am 2. Juni
      - am 2. Juli
      - am 12. Juli
    tr: 2 Haziran'dan on gün sonrası 12 Haziran'dır.
    en: Ten days after June 2 is June 12.
  - id: q33
    skill: listening
    audioText: Zum Museum gehen Sie an der Ampel geradeaus weiter. Erst an der Kirche biegen Sie rechts ab.
    prompt: Wo muss man abbiegen?
    instruction:
      tr: Nereden dönmek gerekiyor?
      en: Where do you turn?
    answer: an der Kirche rechts
    distractors:
      - an der Ampel links
      - an der Ampel rechts
      - an der Kirche links
    tr: Işıklarda düz gidilir, kiliseden sağa dönülür.
    en: Go straight at the lights and turn right at the church.
  - id: q34
    skill: listening
    audioText: Beim Frühstück hatte ich die Brille noch. Auf der Fahrt zur Burg habe ich sie dann auf den Sitz gelegt und vergessen.
    voice: male
    prompt: Wo hat der Gast die Brille vergessen?
    instruction:
      tr: Misafir gözlüğünü nerede unuttu?
      en: Where did the guest leave his glasses?
    answer: im Reisebus
    distractors:
      - in der Sauna
      - im Frühstücksraum
      - auf dem Balkon
    tr: Yolculuk sırasında koltuğa bırakmış; yani otobüste.
    en: He left them on the seat during the ride, so on the coach.
  - id: q35
    skill: listening
    audioText: Das Zimmer kostet achtundneunzig Euro. Mit Frühstück sind es hundertneunzehn.
    prompt: Was kostet das Zimmer mit Frühstück?
    instruction:
      tr: Oda kahvaltıyla ne kadar?
      en: What does the room cost with breakfast?
    answer: 119 Euro
    distractors:
      - 89 Euro
      - 98 Euro
      - 109 Euro
    tr: Hundertneunzehn 119'dur.
    en: Hundertneunzehn is 119.
  - id: q36
    skill: listening
    audioText: Hier ist der Reiseleiter. Wir sind pünktlich um vier bei Ihnen, aber mit dreißig Personen statt mit sechsundzwanzig.
    voice: male
    prompt: Was hat sich bei der Gruppe geändert?
    instruction:
      tr: Grupta ne değişti?
      en: What has changed about the group?
    answer: Sie ist größer geworden.
    distractors:
      - Sie kommt früher.
      - Sie kommt später.
      - Sie ist kleiner geworden.
    tr: Grup 26 yerine 30 kişiyle geliyor.
    en: The group has 30 people instead of 26.
  - id: q37
    skill: reading
    passage: 'Stornierung: Bis 14 Tage vor der Anreise kostenlos. Bis 7 Tage vorher berechnen wir 20 Euro, bis 3 Tage vorher eine Nacht, danach 50 Prozent. Notiz: Herr Falk hat sechs Nächte ab morgen gebucht und heute abgesagt.'
    prompt: Was muss Herr Falk bezahlen?
    instruction:
      tr: Bay Falk ne ödemeli?
      en: What must Mr. Falk pay?
    answer: den halben Gesamtpreis
    distractors:
      - nichts
      - 20 Euro
      - den Preis für eine Nacht
    tr: Gelişten bir gün önce iptal ettiği için yüzde 50 öder.
    en: He canceled one day before arrival, so he pays 50 percent.
  - id: q38
    skill: reading
    passage: 'Übergabe: Das Taxi für Zimmer 12 ist bestellt, die Rechnung für Zimmer 30 korrigiert. Frau Ott macht den Ausflug nun doch mit. Offen: Herr Haas erwartet eine Sendung. Laut Post ist sie hier, ich habe sie aber nicht gefunden.'
    prompt: Was muss die nächste Schicht noch tun?
    instruction:
      tr: Sonraki vardiya daha ne yapmalı?
      en: What must the next shift still do?
    answer: ein Paket suchen
    distractors:
      - ein Taxi bestellen
      - eine Rechnung ändern
      - einen Ausflug stornieren
    tr: Açık kalan tek iş, bulunamayan gönderidir (Sendung).
    en: The only open item is the parcel (Sendung) that was not found.
  - id: q39
    skill: reading
    passage: Liebe Gäste, das Schwimmbad ist nach der Reparatur wieder geöffnet. Der Fitnessraum zieht für eine Woche auf die Dachterrasse, beide können Sie weiter nutzen. Auf das Schwitzen bei 90 Grad müssen Sie bis Freitag leider verzichten.
    prompt: Was ist zurzeit geschlossen?
    instruction:
      tr: Şu anda neresi kapalı?
      en: What is closed at present?
    answer: die Sauna
    distractors:
      - das Schwimmbad
      - der Fitnessraum
      - die Dachterrasse
    tr: 90 derecede terlenen yer saunadır.
    en: The place for sweating at 90 degrees is the sauna.
  - id: q40
    skill: reading
    passage: 'Guten Tag, ich komme im Mai für drei Nächte. Einen Balkon brauche ich nicht, eine Dusche genügt mir, und arbeiten werde ich diesmal auch nicht. Wichtig ist nur: Nach meiner Operation kann ich keine langen Flure gehen.'
    prompt: Was braucht der Gast?
    instruction:
      tr: Misafirin neye ihtiyacı var?
      en: What does the guest need?
    answer: ein Zimmer nahe am Aufzug
    distractors:
      - einen Balkon
      - eine Badewanne
      - einen Schreibtisch
    tr: Uzun koridor yürüyemiyor; asansöre yakın oda gerekir.
    en: The guest cannot walk long corridors, so the room should be near the elevator.
  - id: q41
    skill: reading
    passage: 'Tagesprogramm: Wir verlassen Passau in der Nacht. In Linz steigen die Ausflugsgäste um neun Uhr in den Bus. Das Schiff fährt ohne sie weiter und nimmt sie in Melk wieder auf. Zum Abendessen erreichen wir alle zusammen Krems.'
    prompt: Wo kommen die Ausflugsgäste zurück an Bord?
    instruction:
      tr: Tura katılanlar gemiye nerede dönüyor?
      en: Where do the excursion guests come back on board?
    answer: in Melk
    distractors:
      - in Passau
      - in Linz
      - in Krems
    tr: Gemi onları Melk'te yeniden alıyor.
    en: The ship picks them up again in Melk.
  - id: q42
    skill: reading
    passage: 'Bewertung: Geschlafen haben wir wunderbar, und das Internet war schneller als zu Hause. Morgens gab es wenig Auswahl, uns hat es aber gereicht. Geärgert haben uns nur die 30 Euro pro Tag für das Auto.'
    prompt: Was hat den Gast gestört?
    instruction:
      tr: Misafiri ne rahatsız etti?
      en: What bothered the guest?
    answer: der Parkplatz
    distractors:
      - das Frühstück
      - die Matratze
      - das WLAN
    tr: Araba için günde 30 avro ödemek canını sıkmış.
    en: The 30 euros a day for the car annoyed the guest.
  - id: q43
    skill: reading
    passage: 'Fundsache Nr. 58, blauer Schal: Frau Lenz ist schon am Flughafen. Das Porto ist ihr zu teuer, und bis zu ihrem nächsten Urlaub möchte sie nicht warten. Am Samstag kommt Frau Kurz vorbei, die sie gut kennt, und nimmt ihn mit.'
    prompt: Was passiert mit dem Schal?
    instruction:
      tr: Atkıya ne olacak?
      en: What will happen to the scarf?
    answer: Eine Freundin holt ihn ab.
    distractors:
      - Er wird mit der Post geschickt.
      - Er bleibt bis zum nächsten Besuch im Hotel.
      - Ein Taxi bringt ihn zum Flughafen.
    tr: Yakın bir tanıdığı cumartesi gelip alacak.
    en: Someone she knows well will collect it on Saturday.
  - id: q44
    skill: reading
    passage: 'Nachtbericht, Rundgang um 3 Uhr: Fenster geschlossen, Notausgänge frei. Die Lampe im zweiten Stock geht wieder. Herrn Brandt aus Zimmer 17 habe ich im Sessel neben dem Eingang geweckt und zum Aufzug begleitet.'
    prompt: Was hat der Nachtdienst bemerkt?
    instruction:
      tr: Gece görevlisi ne fark etti?
      en: What did the night clerk notice?
    answer: Ein Gast schlief in der Lobby.
    distractors:
      - Ein Fenster war offen.
      - Ein Notausgang war zugestellt.
      - Eine Lampe war kaputt.
    tr: Bir misafiri girişteki koltukta uyandırmış.
    en: He woke a guest in the armchair by the entrance.
  - id: q45
    skill: reading
    passage: 'Kurtaxe in unserem Ort: Erwachsene zahlen 3 Euro pro Nacht, auch auf Geschäftsreise. Kinder unter 16 und Gäste über 70 zahlen die Hälfte. Die Taxe gilt für alle Aufenthalte ab zwei Nächten.'
    prompt: Wer zahlt in diesem Ort nie Kurtaxe?
    instruction:
      tr: Bu beldede kim hiç konaklama vergisi ödemez?
      en: Who never pays the visitor's tax in this town?
    answer: Gäste mit nur einer Übernachtung
    distractors:
      - Kinder unter 16 Jahren
      - Gäste auf Geschäftsreise
      - Gäste über 70 Jahre
    tr: Vergi iki geceden itibaren alınır; tek gece kalan ödemez.
    en: The tax applies to stays of two nights or more.
  - id: q46
    skill: grammar
    prompt: ___ kommen Sie? – Aus Hamburg.
    answer: Woher
    distractors:
      - Wohin
      - Wo
      - Wann
    tr: '"Nereden" sorusu "woher" ile sorulur.'
    en: '"Woher" asks where from.'
  - id: q47
    skill: grammar
    prompt: Darf ich bitte ___ Personalausweis sehen?
    answer: Ihren
    distractors:
      - Ihr
      - Ihre
      - Ihrem
    tr: '"Der Personalausweis" nesnedir: Ihren.'
    en: '"Der Personalausweis" is the object: Ihren.'
  - id: q48
    skill: grammar
    prompt: Der Fitnessraum ist im ___ Stock.
    answer: vierten
    distractors:
      - vier
      - vierte
      - vierter
    tr: '"Im"den sonra sıra sayısı -en alır.'
    en: After "im" the ordinal ends in -en.
  - id: q49
    skill: grammar
    prompt: Das Schwimmbad ist ___ acht bis zwanzig Uhr geöffnet.
    answer: von
    distractors:
      - um
      - am
      - im
    tr: Saat aralığı "von … bis" ile söylenir.
    en: A span of time is "von … bis".
  - id: q50
    skill: grammar
    prompt: Frau Kaya ist in einer Besprechung. Sie ruft Sie später ___.
    answer: zurück
    distractors:
      - hinter
      - nach
      - ein
    tr: Geri aramak "zurückrufen"dir.
    en: To call back is "zurückrufen".
  - id: q51
    skill: grammar
    prompt: Ihre Anreise ist ___ fünften August.
    answer: am
    distractors:
      - im
      - um
      - in
    tr: Tarih "am" ile söylenir.
    en: Dates take "am".
  - id: q52
    skill: grammar
    prompt: Herr Wolf braucht ein Ladegerät. Ich leihe ___ eins.
    answer: ihm
    distractors:
      - ihn
      - ihr
      - er
    tr: 'Ödünç verilen kişi Dativ olur: er → ihm.'
    en: 'The person you lend to is in the dative: er → ihm.'
  - id: q53
    skill: grammar
    prompt: Gehen Sie geradeaus bis ___ Kreuzung.
    answer: zur
    distractors:
      - zum
      - zu die
      - zu den
    tr: '"Die Kreuzung" dişildir: zu der → zur.'
    en: '"Die Kreuzung" is feminine: zu der → zur.'
  - id: q54
    skill: grammar
    prompt: Alle Gäste müssen um 17 Uhr wieder an Bord ___.
    answer: sein
    distractors:
      - sind
      - zu sein
      - gewesen
    tr: '"Müssen"den sonra yalın mastar gelir.'
    en: '"Müssen" takes a plain infinitive.'
  - id: q55
    skill: grammar
    prompt: Haben Sie etwas aus der Minibar ___?
    answer: genommen
    distractors:
      - nahmen
      - nehmen
      - zu nehmen
    tr: '"Nehmen" düzensizdir: hat genommen.'
    en: '"Nehmen" is irregular: hat genommen.'
  - id: q56
    skill: grammar
    prompt: ___ Sie vielleicht eine andere Kreditkarte?
    answer: Hätten
    distractors:
      - Wären
      - Würden
      - Müssten
    tr: '"Haben" fiilinin kibar biçimi "hätten"dir.'
    en: The polite form of "haben" is "hätten".
  - id: q57
    skill: grammar
    prompt: Der Betrag ist höher, weil Sie eine Massage ___.
    answer: gebucht haben
    distractors:
      - haben buchen
      - buchen gehabt
      - gebucht sind
    tr: '"Weil" cümlesinde çekimli "haben" en sona gider.'
    en: After "weil" the conjugated "haben" goes last.
  - id: q58
    skill: grammar
    prompt: Die Klimaanlage funktioniert ___ gestern nicht mehr.
    answer: seit
    distractors:
      - vor
      - in
      - für
    tr: Geçmişte başlayıp süren durum "seit" ile söylenir.
    en: '"Seit" is for something that began earlier and continues.'
  - id: q59
    skill: grammar
    prompt: Von allen Zimmern ist die Nummer 40 am ___.
    answer: ruhigsten
    distractors:
      - ruhiger
      - ruhigste
      - ruhig
    tr: En üstünlük "am …-sten" ile kurulur.
    en: The superlative is "am …-sten".
  - id: q60
    skill: grammar
    prompt: Bei uns wurde ein ___ Geldbeutel abgegeben.
    answer: schwarzer
    distractors:
      - schwarzen
      - schwarzes
      - schwarze
    tr: Eril özne "ein"den sonra -er alır.
    en: A masculine subject takes -er after "ein".
  - id: q61
    skill: grammar
    prompt: Können Sie mir sagen, wann ___?
    answer: Sie morgen abreisen
    distractors:
      - reisen Sie morgen ab
      - Sie reisen morgen ab
      - abreisen Sie morgen
    tr: Dolaylı soruda fiil ayrılmadan sona gider.
    en: In an indirect question the verb goes last, in one piece.
  - id: q62
    skill: grammar
    prompt: ___ der Rauchmelder piept, rufen Sie uns bitte sofort an.
    answer: Wenn
    distractors:
      - Wann
      - Ob
      - Als
    tr: Koşul "wenn" ile kurulur.
    en: A condition starts with "wenn".
  - id: q63
    skill: grammar
    prompt: Ihre Buchung ___ gestern vom Portal storniert.
    answer: wurde
    distractors:
      - würde
      - hat
      - worden
    tr: Geçmiş zamanda edilgen yapı "wurde" ile kurulur.
    en: The past passive uses "wurde".
  - id: q64
    skill: grammar
    prompt: Das ist der Gast, ___ um fünf Uhr geweckt werden möchte.
    answer: der
    distractors:
      - den
      - dem
      - das
    tr: 'İlgi zamiri eril ve öznedir: der.'
    en: 'The relative pronoun is a masculine subject: der.'
  - id: q65
    skill: grammar
    prompt: Entschuldigung, was ___ Sie mit „Stiege“?
    answer: meinen
    distractors:
      - bedeuten
      - heißen
      - bedeutet
    tr: 'Kişi bir şeyi kasteder: meinen.'
    en: A person means something with "meinen".
  - id: q66
    skill: grammar
    prompt: Ich ___ Ihren Anzug bis morgen reinigen.
    answer: lasse
    distractors:
      - lässt
      - mache
      - habe
    tr: 'Bir işi yaptırmak "lassen" ile söylenir: ich lasse.'
    en: 'To have something done is "lassen": ich lasse.'
  - id: q67
    skill: vocabulary
    prompt: Ich heiße Anna Sommer. Sommer ist mein ___.
    answer: Nachname
    distractors:
      - Vorname
      - Buchstabe
      - Passwort
    tr: Soyadı "der Nachname"dir.
    en: The last name is "der Nachname".
  - id: q68
    skill: vocabulary
    prompt: Bitte tragen Sie Ihre Adresse in den ___ ein.
    answer: Meldeschein
    distractors:
      - Führerschein
      - Kugelschreiber
      - Stadtplan
    tr: Konaklama kayıt formu "der Meldeschein"dır.
    en: The registration form is "der Meldeschein".
  - id: q69
    skill: vocabulary
    prompt: Sie brauchen keine Treppe. Ihr Zimmer ist hier unten im ___.
    answer: Erdgeschoss
    distractors:
      - Dachgeschoss
      - Aufzug
      - Tresor
    tr: Zemin kat "das Erdgeschoss"tur.
    en: The ground floor is "das Erdgeschoss".
  - id: q70
    skill: vocabulary
    prompt: Für das WLAN zahlen Sie nichts. Es ist ___.
    answer: kostenlos
    distractors:
      - bewusstlos
      - besetzt
      - teuer
    tr: Ücretsiz "kostenlos" demektir.
    en: Free of charge is "kostenlos".
  - id: q71
    skill: vocabulary
    prompt: Herr Demir ist nicht im Haus. Kann ich ihm etwas ___?
    answer: ausrichten
    distractors:
      - ausweisen
      - verbinden
      - abbiegen
    tr: Mesaj iletmek "ausrichten"dir.
    en: To pass on a message is "ausrichten".
  - id: q72
    skill: vocabulary
    prompt: Übernachtung mit Frühstück und Abendessen heißt ___.
    answer: Halbpension
    distractors:
      - Vollpension
      - Anzahlung
      - Nachtruhe
    tr: Yarım pansiyon kahvaltı ve akşam yemeğini kapsar.
    en: Half board covers breakfast and dinner.
  - id: q73
    skill: vocabulary
    prompt: Mein Hemd hat Falten. Kann ich ein ___ leihen?
    answer: Bügeleisen
    distractors:
      - Ladegerät
      - Kopfkissen
      - Kartengerät
    tr: Kırışık gömlek için ütü (Bügeleisen) gerekir.
    en: A creased shirt needs an iron (Bügeleisen).
  - id: q74
    skill: vocabulary
    prompt: Die Bank ist auf der anderen Straßenseite, genau ___.
    answer: gegenüber
    distractors:
      - spätestens
      - unterwegs
      - zusammen
    tr: Karşıda "gegenüber" demektir.
    en: Opposite is "gegenüber".
  - id: q75
    skill: vocabulary
    prompt: Bitte kommen Sie pünktlich. Das Schiff ___ um 18 Uhr ab.
    answer: legt
    distractors:
      - liegt
      - stellt
      - setzt
    tr: Geminin kalkması "ablegen"dir.
    en: A ship's leaving is "ablegen".
  - id: q76
    skill: vocabulary
    prompt: Sie waren eine Woche bei uns. Wie war Ihr ___?
    answer: Aufenthalt
    distractors:
      - Eingang
      - Umschlag
      - Wechselkurs
    tr: Konaklama "der Aufenthalt"tır.
    en: A stay is "der Aufenthalt".
  - id: q77
    skill: vocabulary
    prompt: Stecken Sie die Karte ins Gerät und geben Sie Ihre ___ ein.
    answer: Geheimzahl
    distractors:
      - Quittung
      - Münze
      - Visitenkarte
    tr: Kart şifresi "die Geheimzahl"dır.
    en: The PIN is "die Geheimzahl".
  - id: q78
    skill: vocabulary
    prompt: Sie haben bei der Buchung schon 100 Euro bezahlt. Diese ___ ziehe ich ab.
    answer: Anzahlung
    distractors:
      - Anreise
      - Auskunft
      - Unterschrift
    tr: Ön ödeme "die Anzahlung"dur.
    en: A deposit paid in advance is "die Anzahlung".
  - id: q79
    skill: vocabulary
    prompt: Der Fernseher reagiert nicht. Vielleicht braucht die ___ neue Batterien.
    answer: Fernbedienung
    distractors:
      - Klimaanlage
      - Tiefgarage
      - Heizung
    tr: Uzaktan kumanda "die Fernbedienung"dur.
    en: The remote control is "die Fernbedienung".
  - id: q80
    skill: vocabulary
    prompt: Die Nachbarn feiern. Bei diesem ___ kann ich nicht schlafen.
    answer: Lärm
    distractors:
      - Flur
      - Betrag
      - Gutschein
    tr: Gürültü "der Lärm"dir.
    en: Noise is "der Lärm".
  - id: q81
    skill: vocabulary
    prompt: Schmuck und Bargeld schließen Sie am besten im ___ ein.
    answer: Tresor
    distractors:
      - Drucker
      - Sessel
      - Obstkorb
    tr: Değerli eşya kasaya (Tresor) konur.
    en: Valuables go in the safe (Tresor).
  - id: q82
    skill: vocabulary
    prompt: Wegen des ___ nennen wir keine Zimmernummern.
    answer: Datenschutzes
    distractors:
      - Brandschutzes
      - Rundgangs
      - Weckrufs
    tr: Kişisel verilerin korunması "der Datenschutz"tur.
    en: Data protection is "der Datenschutz".
  - id: q83
    skill: vocabulary
    prompt: Der Gast liegt am Boden und reagiert nicht. Er ist ___.
    answer: bewusstlos
    distractors:
      - arbeitslos
      - überbucht
      - verstopft
    tr: Bilinci kapalı "bewusstlos" demektir.
    en: Unconscious is "bewusstlos".
  - id: q84
    skill: vocabulary
    prompt: Bei Feueralarm treffen sich alle draußen am ___.
    answer: Sammelplatz
    distractors:
      - Rauchmelder
      - Verbandskasten
      - Tagesabschluss
    tr: Toplanma yeri "der Sammelplatz"tır.
    en: The assembly point is "der Sammelplatz".
  - id: q85
    skill: vocabulary
    prompt: Wir haben 80 Zimmer, aber 82 Reservierungen. Wir sind ___.
    answer: überbucht
    distractors:
      - überwiesen
      - umgezogen
      - abgereist
    tr: Kapasiteden fazla rezervasyon varsa otel "überbucht"tur.
    en: With more bookings than rooms, a hotel is "überbucht".
  - id: q86
    skill: vocabulary
    prompt: Ab 22 Uhr müssen alle leise sein. Dann beginnt die ___.
    answer: Nachtruhe
    distractors:
      - Unterkunft
      - Fundsache
      - Bestätigung
    tr: Gece sessizliği saatleri "die Nachtruhe"dir.
    en: Quiet hours at night are "die Nachtruhe".
  - id: q87
    skill: vocabulary
    prompt: Gäste aus der Schweiz sagen zur Begrüßung oft „___“.
    answer: Grüezi
    distractors:
      - Moin
      - Velo
      - Polster
    tr: İsviçre'nin selamı "Grüezi"dir.
    en: The Swiss greeting is "Grüezi".
  - id: q88
    skill: vocabulary
    prompt: Name und Adresse stehen außen am Koffer, auf dem ___.
    answer: Gepäckanhänger
    distractors:
      - Gepäckwagen
      - Geldautomaten
      - Blumenstrauß
    tr: Bagaj etiketi "der Gepäckanhänger"dir.
    en: A luggage tag is "der Gepäckanhänger".
  - id: q89
    skill: vocabulary
    prompt: Tabletten gegen Kopfschmerzen bekommen Sie in der ___.
    answer: Apotheke
    distractors:
      - Baustelle
      - Ampel
      - Burg
    tr: İlaç eczaneden (Apotheke) alınır.
    en: Medicine is sold at the pharmacy (Apotheke).
  - id: q90
    skill: vocabulary
    prompt: Die Kollegin telefoniert gerade. Die Leitung ist ___.
    answer: besetzt
    distractors:
      - bezahlt
      - geöffnet
      - ausgebucht
    tr: Hat meşgulse "besetzt" denir.
    en: A busy line is "besetzt".
