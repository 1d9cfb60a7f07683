situations:
  - title:
      text: Einchecken
      tr: Giriş (check-in)
      en: Check-in
    image: fluent-emoji-flat:bellhop-bell
    phrases:
      - id: p1
        text: Haben Sie eine Reservierung?
        tr: Rezervasyonunuz var mı?
        en: Do you have a reservation?
      - id: p2
        text: Hatten Sie eine gute Anreise?
        tr: Yolculuğunuz nasıl geçti?
        en: Did you have a good trip?
      - id: p3
        text: Wie ist Ihr Name, bitte?
        tr: Adınızı (isminizi) öğrenebilir miyim?
        en: What is your name, please?
      - id: p4
        text: Können Sie Ihren Nachnamen bitte buchstabieren?
        tr: Soyadınızı harf harf kodlar mısınız?
        en: Can you spell your last name, please?
      - id: p5
        text: Darf ich Ihren Reisepass oder Ausweis sehen?
        tr: Pasaportunuzu ya da kimliğinizi alabilir miyim?
        en: May I see your passport or ID?
      - id: p6
        text: Bitte füllen Sie dieses Formular aus.
        tr: Lütfen bu formu doldurun.
        en: Please fill in this form.
      - id: p7
        text: Unterschreiben Sie bitte hier unten.
        tr: Lütfen şu alt kısmı imzalayın.
        en: Please sign down here.
      - id: p8
        text: Ich finde Ihre Buchung nicht. Haben Sie eine Bestätigung?
        tr: Rezervasyonunuzu bulamıyorum. Onay belgeniz var mı?
        en: I can't find your booking. Do you have a confirmation?
      - id: p9
        text: Ihr Zimmer ist leider noch nicht fertig.
        tr: Odanız maalesef henüz hazır değil.
        en: I'm afraid your room isn't ready yet.
      - id: p10
        text: Sie können ab fünfzehn Uhr einchecken.
        tr: Giriş saat üçte başlıyor.
        en: You can check in from three o'clock.
      - id: p11
        text: Nehmen Sie gern in der Lobby Platz.
        tr: Lobide oturup bekleyebilirsiniz.
        en: You're welcome to take a seat in the lobby.
      - id: p12
        text: Hier ist Ihre Zimmerkarte.
        tr: Buyurun, oda kartınız (anahtarınız).
        en: Here is your key card.
      - id: p13
        text: Ihr Zimmer ist im dritten Stock.
        tr: Odanız üçüncü katta.
        en: Your room is on floor three.
      - id: p14
        text: Wir bringen Ihr Gepäck aufs Zimmer.
        tr: Valizlerinizi (bagajınızı) odanıza getireceğiz.
        en: We'll bring your luggage to your room.
      - id: p15
        text: Ich wünsche Ihnen einen angenehmen Aufenthalt.
        tr: Keyifli bir konaklama dilerim.
        en: I hope you enjoy your stay.
  - title:
      text: Auskunft zum Haus
      tr: Tesis hakkında bilgi
      en: About the hotel
    image: fluent-emoji-flat:information
    phrases:
      - id: p16
        text: Frühstück gibt es von sieben bis zehn Uhr.
        tr: Kahvaltı saat yedi ile on arasında.
        en: Breakfast is from seven to ten.
      - id: p17
        text: Das Abendessen beginnt um neunzehn Uhr.
        tr: Akşam yemeği saat yedide başlıyor.
        en: Dinner starts at seven.
      - id: p18
        text: Hier ist das Passwort für das WLAN.
        tr: İnternet (wifi) şifresi burada.
        en: Here is the Wi-Fi password.
      - id: p19
        text: Das ist für unsere Gäste kostenlos.
        tr: Bu, misafirlerimiz için ücretsiz; fiyata dâhil.
        en: That is free for our guests.
      - id: p20
        text: Dafür berechnen wir einen Aufpreis.
        tr: Bunun için ek ücret alıyoruz.
        en: There is an extra charge for that.
      - id: p21
        text: Sauna und Fitnessraum sind im Untergeschoss.
        tr: Sauna (spa) ve spor salonu bodrum katta.
        en: The sauna and the gym are in the basement.
      - id: p22
        text: Bitte tragen Sie dieses Armband.
        tr: Lütfen bu bilekliği takın.
        en: Please wear this wristband.
      - id: p23
        text: Sie können in der Tiefgarage parken.
        tr: Arabanızı kapalı otoparka park edebilirsiniz.
        en: You can park in the underground garage.
      - id: p24
        text: Die Rezeption ist rund um die Uhr besetzt.
        tr: Resepsiyon yirmi dört saat açık.
        en: Reception is open around the clock.
  - title:
      text: Telefon und Reservierung
      tr: Telefon ve rezervasyon
      en: Calls and bookings
    image: illustrations:desk-phone
    phrases:
      - id: p25
        text: Rezeption, guten Tag! Was kann ich für Sie tun?
        tr: Resepsiyon, iyi günler! Buyurun, sizi dinliyorum.
        en: Reception, hello! What can I do for you?
      - id: p26
        text: Bitte bleiben Sie dran, ich verbinde Sie.
        tr: Lütfen hatta kalın, bağlıyorum.
        en: Please hold, I'll put you through.
      - id: p27
        text: Möchten Sie eine Nachricht hinterlassen?
        tr: Mesaj (not) bırakmak ister misiniz?
        en: Would you like to leave a message?
      - id: p28
        text: Ich rufe Sie gleich zurück.
        tr: Sizi birazdan geri arayacağım.
        en: I'll call you back shortly.
      - id: p29
        text: Wann reisen Sie an, und wie viele Nächte bleiben Sie?
        tr: Hangi tarihte geliyorsunuz, kaç gece kalacaksınız?
        en: When do you arrive, and how many nights are you staying?
      - id: p30
        text: Möchten Sie ein Einzelzimmer oder ein Doppelzimmer?
        tr: Tek kişilik oda mı istersiniz, çift kişilik mi?
        en: Would you like a single or a double room?
      - id: p31
        text: Wie viele Erwachsene und wie viele Kinder?
        tr: Kaç yetişkin, kaç çocuk?
        en: How many adults and how many children?
      - id: p32
        text: Das Zimmer kostet hundert Euro pro Nacht, mit Frühstück.
        tr: Odanın gecelik fiyatı kahvaltı dâhil yüz avro.
        en: The room is a hundred euros a night, with breakfast.
      - id: p33
        text: Wir sind leider ausgebucht.
        tr: Maalesef doluyuz, boş odamız yok.
        en: I'm afraid we are fully booked.
      - id: p34
        text: Wie lauten Ihre Telefonnummer und Ihre E-Mail-Adresse?
        tr: Telefon numaranızı ve e-posta adresinizi alabilir miyim?
        en: What are your phone number and email address?
  - title:
      text: Wünsche
      tr: Misafir istekleri
      en: Requests
    image: illustrations:receptionist
    phrases:
      - id: p35
        text: Welche Zimmernummer haben Sie?
        tr: Oda numaranız kaç?
        en: What is your room number?
        note:
          tr: 'Gemide: Kabinennummer.'
          en: 'On a ship, say: Kabinennummer.'
      - id: p36
        text: Ich lasse es Ihnen aufs Zimmer bringen.
        tr: Odanıza gönderiyorum.
        en: I'll have it brought to your room.
      - id: p37
        text: Wann möchten Sie geweckt werden?
        tr: Sizi saat kaçta uyandıralım?
        en: When would you like your wake-up call?
      - id: p38
        text: Soll ich Ihnen ein Taxi bestellen?
        tr: Size taksi çağırayım mı?
        en: Shall I order you a taxi?
      - id: p39
        text: Ihr Taxi wartet vor dem Eingang.
        tr: Taksiniz geldi, kapıda bekliyor.
        en: Your taxi is waiting at the entrance.
      - id: p40
        text: Soll ich einen Tisch für Sie reservieren?
        tr: Size restoranda masa ayırtayım mı?
        en: Shall I book a table for you?
      - id: p41
        text: Ich drucke das gern für Sie aus.
        tr: Sizin için çıktısını alayım.
        en: I'll gladly print that for you.
      - id: p42
        text: Brauchen Sie einen Arzt?
        tr: Doktora ihtiyacınız var mı?
        en: Do you need a doctor?
  - title:
      text: Stadt und Ausflüge
      tr: Şehir ve turlar
      en: The town and excursions
    image: illustrations:city-map
    phrases:
      - id: p43
        text: Ich zeige es Ihnen auf dem Stadtplan.
        tr: Size haritada göstereyim.
        en: I'll show you on the map.
      - id: p44
        text: Ins Zentrum sind es zehn Minuten zu Fuß.
        tr: Şehir merkezi yürüyerek on dakika.
        en: The center is ten minutes away on foot.
      - id: p45
        text: Die Bushaltestelle ist direkt vor dem Hotel.
        tr: Otobüs durağı otelin hemen önünde.
        en: The bus stop is right outside the hotel.
      - id: p46
        text: Apotheke und Geldautomat sind gleich um die Ecke.
        tr: Eczane ve bankamatik (ATM) hemen köşede.
        en: The pharmacy and the ATM are just around the corner.
      - id: p47
        text: Zum Strand geht es durch den Garten.
        tr: Plaja (sahile) bahçeden geçerek gidiliyor.
        en: The way to the beach is through the garden.
      - id: p48
        text: Möchten Sie einen Ausflug buchen?
        tr: Tura (geziye) yazılmak ister misiniz?
        en: Would you like to book an excursion?
      - id: p49
        text: Der Bus fährt um neun Uhr ab.
        tr: Otobüs saat dokuzda kalkıyor.
        en: The bus leaves at nine.
      - id: p50
        text: Der Ausflug fällt wegen des Wetters aus.
        tr: Tur hava nedeniyle iptal edildi.
        en: The excursion is canceled because of the weather.
      - id: p51
        text: Bitte seien Sie spätestens um siebzehn Uhr wieder an Bord.
        tr: Lütfen en geç saat beşte gemiye dönün.
        en: Please be back on board by five at the latest.
      - id: p52
        text: Bitte nehmen Sie Ihre Bordkarte mit.
        tr: Lütfen gemi kartınızı yanınıza alın.
        en: Please take your cruise card with you.
  - title:
      text: Probleme und Beschwerden
      tr: Sorunlar ve şikâyetler
      en: Problems and complaints
    image: fluent-emoji-flat:wrench
    phrases:
      - id: p53
        text: Was genau ist das Problem?
        tr: Sorun tam olarak nedir?
        en: What exactly is the problem?
      - id: p54
        text: Ich schicke sofort einen Techniker.
        tr: Hemen teknik servisi gönderiyorum.
        en: I'll send a technician right away.
      - id: p55
        text: Ich informiere das Housekeeping.
        tr: Kat hizmetlerine haber veriyorum.
        en: I'll let housekeeping know.
      - id: p56
        text: Ihre Karte geht nicht? Ich mache Ihnen eine neue.
        tr: Kartınız çalışmıyor mu? Hemen yenisini yapayım.
        en: Your card doesn't work? I'll make you a new one.
      - id: p57
        text: Ich kann Ihnen ein anderes Zimmer anbieten.
        tr: Odanızı değiştirebilirim, size başka bir oda verebilirim.
        en: I can offer you another room.
      - id: p58
        text: Mit Meerblick ist leider nichts mehr frei.
        tr: Deniz manzaralı odamız maalesef kalmadı.
        en: I'm afraid nothing with a sea view is left.
      - id: p59
        text: Entschuldigen Sie bitte den Lärm.
        tr: Gürültü için özür dileriz.
        en: We apologize for the noise.
      - id: p60
        text: Ich gebe Ihre Beschwerde an die Direktion weiter.
        tr: Şikâyetinizi yönetime ileteceğim.
        en: I'll pass your complaint on to the management.
      - id: p61
        text: Was haben Sie verloren, und wie sieht es aus?
        tr: Ne kaybettiniz, tarif eder misiniz?
        en: What have you lost, and what does it look like?
      - id: p62
        text: Bei uns wurde leider nichts abgegeben.
        tr: Kayıp eşyaya maalesef bir şey gelmedi.
        en: I'm afraid nothing has been handed in.
      - id: p63
        text: Über unsere Gäste darf ich keine Auskunft geben.
        tr: Misafirlerimiz hakkında bilgi veremem.
        en: I can't give out information about our guests.
  - title:
      text: Bezahlen
      tr: Ödeme
      en: Payment
    image: fluent-emoji-flat:credit-card
    phrases:
      - id: p64
        text: Hier ist Ihre Rechnung. Bitte prüfen Sie sie.
        tr: Buyurun, faturanız (hesabınız). Lütfen kontrol edin.
        en: Here is your bill. Please check it.
      - id: p65
        text: Möchten Sie bar oder mit Karte zahlen?
        tr: Nakit mi ödemek istersiniz, kartla mı?
        en: Would you like to pay cash or by card?
      - id: p66
        text: Ich brauche eine Kreditkarte als Sicherheit.
        tr: Depozito (provizyon) için kredi kartınız gerekiyor.
        en: I need a credit card as a guarantee.
      - id: p67
        text: Bitte geben Sie Ihre Geheimzahl ein.
        tr: Lütfen kart şifrenizi girin.
        en: Please enter your PIN.
      - id: p68
        text: Die Zahlung hat leider nicht funktioniert.
        tr: Ödeme maalesef geçmedi, kart onay vermedi.
        en: I'm afraid the payment didn't go through.
      - id: p69
        text: Das ist schon bezahlt.
        tr: Bu zaten ödenmiş.
        en: That has already been paid.
      - id: p70
        text: Ich korrigiere die Rechnung sofort.
        tr: Faturayı hemen düzeltiyorum.
        en: I'll correct the bill right away.
      - id: p71
        text: Wir erstatten Ihnen den Betrag.
        tr: Paranızı iade edeceğiz.
        en: We will refund the amount.
      - id: p72
        text: Wie viel Geld möchten Sie wechseln?
        tr: Ne kadar para (döviz) bozdurmak istiyorsunuz?
        en: How much money would you like to change?
  - title:
      text: Auschecken
      tr: Çıkış (check-out)
      en: Check-out
    image: fluent-emoji-flat:luggage
    phrases:
      - id: p73
        text: Bitte checken Sie bis elf Uhr aus.
        tr: Çıkış saati en geç on bir.
        en: Please check out by eleven.
      - id: p74
        text: Sie können das Zimmer bis vierzehn Uhr behalten.
        tr: Geç çıkış yapabilirsiniz, oda saat ikiye kadar sizin.
        en: You can keep the room until two.
      - id: p75
        text: Möchten Sie Ihren Aufenthalt verlängern?
        tr: Konaklamanızı uzatmak ister misiniz?
        en: Would you like to extend your stay?
      - id: p76
        text: Hatten Sie etwas aus der Minibar?
        tr: Minibardan bir şey kullandınız mı?
        en: Did you have anything from the minibar?
      - id: p77
        text: Darf ich Ihre Zimmerkarte zurückhaben?
        tr: Oda kartınızı geri alabilir miyim?
        en: May I have your key card back?
      - id: p78
        text: Haben Sie auch nichts im Safe vergessen?
        tr: Kasada bir şey unutmadınız, değil mi?
        en: You haven't left anything in the safe?
      - id: p79
        text: Sie können Ihr Gepäck gern bei uns lassen.
        tr: Bavullarınızı bize emanet bırakabilirsiniz.
        en: You're welcome to leave your luggage with us.
      - id: p80
        text: Ihr Transfer zum Flughafen kommt um zehn Uhr.
        tr: Havalimanı transferiniz saat onda gelecek.
        en: Your airport transfer comes at ten.
      - id: p81
        text: Waren Sie mit Ihrem Aufenthalt zufrieden?
        tr: Konaklamanızdan memnun kaldınız mı?
        en: Were you happy with your stay?
      - id: p82
        text: Wir freuen uns auf Ihren nächsten Besuch.
        tr: Yine bekleriz.
        en: We look forward to your next visit.
