situations:
  - title:
      text: Nachfragen
      tr: Anlamadığınızda
      en: When you don't understand
    image: fluent-emoji-flat:thinking-face
    phrases:
      - id: p1
        text: Entschuldigung, das habe ich nicht verstanden.
        tr: Affedersiniz, anlamadım.
        en: Sorry, I didn't understand that.
      - id: p2
        text: Wie bitte?
        tr: Efendim?
        en: Pardon?
      - id: p3
        text: Können Sie das bitte wiederholen?
        tr: Tekrar eder misiniz? Bir daha söyler misiniz?
        en: Can you repeat that, please?
      - id: p4
        text: Bitte sprechen Sie etwas langsamer.
        tr: Biraz daha yavaş konuşur musunuz?
        en: Please speak a little more slowly.
      - id: p5
        text: Ich spreche nur ein bisschen Deutsch.
        tr: Çok az Almanca biliyorum.
        en: I only speak a little German.
      - id: p6
        text: Sprechen Sie Englisch?
        tr: İngilizce biliyor musunuz?
        en: Do you speak English?
      - id: p7
        text: Können Sie es mir zeigen?
        tr: Bana gösterebilir misiniz?
        en: Can you show me?
      - id: p8
        text: Können Sie das bitte aufschreiben?
        tr: Bunu yazabilir misiniz?
        en: Can you write that down, please?
      - id: p9
        text: Was bedeutet das?
        tr: Bu ne demek?
        en: What does that mean?
      - id: p10
        text: Wie heißt das auf Deutsch?
        tr: Bunun Almancası ne?
        en: What is this called in German?
      - id: p11
        text: Ich habe Sie nicht gehört.
        tr: Sizi duyamadım.
        en: I didn't hear you.
      - id: p12
        text: Alles klar, ich habe verstanden.
        tr: Tamam, anladım.
        en: All right, I understand.
      - id: p13
        text: Das weiß ich nicht, aber ich frage nach.
        tr: Bilmiyorum ama sorup öğreneyim.
        en: I don't know, but I'll ask.
      - id: p14
        text: Ich hole jemanden, der besser Deutsch spricht.
        tr: Almancası daha iyi olan bir arkadaşımı çağırayım.
        en: I'll get someone who speaks better German.
  - title:
      text: Im Notfall
      tr: Acil durumda
      en: In an emergency
    image: fluent-emoji-flat:police-car-light
    phrases:
      - id: p75
        text: Hilfe! Das ist ein Notfall!
        tr: İmdat, yardım edin! Acil durum!
        en: Help! This is an emergency!
      - id: p76
        text: Rufen Sie sofort einen Arzt!
        tr: Hemen doktor çağırın!
        en: Call a doctor now!
      - id: p77
        text: Rufen Sie einen Krankenwagen!
        tr: Ambulans çağırın!
        en: Call an ambulance!
        note:
          tr: Karada ve nehirde 112, açık denizde geminin acil numarası aranır.
          en: On land and on rivers, call 112. At sea, call the ship's emergency number.
      - id: p78
        text: Feuer! Es brennt!
        tr: Yangın var!
        en: Fire!
      - id: p79
        text: Hier riecht es nach Rauch.
        tr: Burada duman kokusu var.
        en: I can smell smoke here.
      - id: p80
        text: Mann über Bord!
        tr: Denize adam düştü!
        en: Man overboard!
      - id: p81
        text: Ein Gast ist bewusstlos.
        tr: Bir misafir bayıldı, bilinci kapalı.
        en: A guest is unconscious.
      - id: p82
        text: Die Person atmet nicht.
        tr: Nefes almıyor.
        en: The person is not breathing.
      - id: p83
        text: Ein Gast ist gestürzt.
        tr: Bir misafir düştü.
        en: A guest has fallen.
      - id: p84
        text: Geht es Ihnen gut? Sind Sie verletzt?
        tr: İyi misiniz? Yaralandınız mı?
        en: Are you all right? Are you hurt?
      - id: p85
        text: Bleiben Sie ruhig, Hilfe kommt gleich.
        tr: Sakin olun, yardım geliyor.
        en: Stay calm, help is on its way.
      - id: p86
        text: Gehen Sie bitte zu Ihrer Sammelstation.
        tr: Lütfen toplanma istasyonunuza gidin.
        en: Please go to your assembly station.
        note:
          tr: 'Otelde: zum Sammelplatz.'
          en: 'In a hotel, say: zum Sammelplatz.'
      - id: p87
        text: Ziehen Sie Ihre Rettungsweste an.
        tr: Can yeleğinizi giyin.
        en: Put on your life jacket.
      - id: p88
        text: Benutzen Sie nicht den Aufzug. Der Notausgang ist dort.
        tr: Asansörü kullanmayın. Acil çıkış orada.
        en: Do not use the elevator. The emergency exit is there.
      - id: p89
        text: Keine Sorge, das ist nur eine Übung.
        tr: Merak etmeyin, bu sadece bir tatbikat.
        en: Don't worry, this is only a drill.
        note:
          tr: Yalnızca tatbikat olduğu anons edildiyse söyleyin.
          en: Say this only when a drill has been announced.
      - id: p90
        text: Vorsicht, der Boden ist nass und rutschig!
        tr: Dikkat edin, yer ıslak ve kaygan!
        en: Careful, the floor is wet and slippery!
      - id: p91
        text: Vorsicht, Stufe! Halten Sie sich bitte fest.
        tr: Basamağa dikkat! Lütfen tutunun.
        en: Mind the step! Please hold on.
  - title:
      text: Grüßen und danken
      tr: Selamlaşma ve teşekkür
      en: Greetings and thanks
    image: fluent-emoji-flat:waving-hand
    phrases:
      - id: p15
        text: Guten Morgen!
        tr: Günaydın!
        en: Good morning!
      - id: p16
        text: Guten Tag!
        tr: Merhaba, iyi günler!
        en: Hello!
      - id: p17
        text: Guten Abend!
        tr: İyi akşamlar!
        en: Good evening!
      - id: p18
        text: Gute Nacht, schlafen Sie gut!
        tr: İyi geceler, iyi uykular!
        en: Good night, sleep well!
      - id: p19
        text: Herzlich willkommen!
        tr: Hoş geldiniz!
        en: Welcome!
      - id: p20
        text: Wie geht es Ihnen heute?
        tr: Bugün nasılsınız?
        en: How are you today?
      - id: p21
        text: Danke, gut. Und Ihnen?
        tr: İyiyim, teşekkürler. Siz nasılsınız?
        en: Fine, thanks. And you?
      - id: p22
        text: Vielen Dank, das ist sehr nett.
        tr: Çok teşekkür ederim, çok naziksiniz.
        en: Thank you very much, that's very kind.
      - id: p23
        text: Gern geschehen!
        tr: Rica ederim, bir şey değil!
        en: You're welcome!
      - id: p24
        text: Bitte schön!
        tr: Buyurun!
        en: Here you are!
        note:
          tr: Bir şey uzatırken söylenir; teşekküre karşılık olarak da kullanılır.
          en: Said when you hand something over, and also in reply to thanks.
      - id: p25
        text: Ich komme aus der Türkei.
        tr: Türkiye'den geliyorum, Türküm.
        en: I'm from Turkey.
      - id: p26
        text: Einen schönen Tag noch!
        tr: İyi günler dilerim!
        en: Have a nice day!
      - id: p27
        text: Viel Spaß und einen schönen Urlaub!
        tr: İyi eğlenceler, iyi tatiller!
        en: Have fun, and enjoy your vacation!
      - id: p28
        text: Auf Wiedersehen und gute Reise!
        tr: Güle güle, iyi yolculuklar!
        en: Goodbye, and have a good trip!
  - title:
      text: Gästen helfen
      tr: Misafire yardım ederken
      en: Helping guests
    image: fluent-emoji-flat:person-tipping-hand
    phrases:
      - id: p29
        text: Wie kann ich Ihnen helfen?
        tr: Size nasıl yardımcı olabilirim?
        en: How can I help you?
      - id: p30
        text: Ja, natürlich, sehr gern.
        tr: Evet, tabii ki, memnuniyetle.
        en: Yes, of course, with pleasure.
      - id: p31
        text: Einen Moment, bitte.
        tr: Bir dakika bekleyin lütfen.
        en: One moment, please.
      - id: p32
        text: Ich bin gleich wieder da.
        tr: Hemen geliyorum, şimdi dönerim.
        en: I'll be right back.
      - id: p33
        text: Ich bringe es Ihnen sofort.
        tr: Hemen getiriyorum.
        en: I'll bring it right away.
      - id: p34
        text: Ich kümmere mich sofort darum.
        tr: Hemen ilgileniyorum, ben hallederim.
        en: I'll take care of it right away.
      - id: p35
        text: Ich sehe kurz nach.
        tr: Hemen bakayım, kontrol edeyim.
        en: Let me check.
      - id: p36
        text: Ich gebe Ihnen Bescheid.
        tr: Size haber veririm.
        en: I'll let you know.
      - id: p37
        text: Haben Sie sonst noch einen Wunsch?
        tr: Başka bir isteğiniz (arzunuz) var mı?
        en: Would you like anything else?
      - id: p38
        text: Darf ich das für Sie tragen?
        tr: Sizin için taşıyayım mı?
        en: May I carry that for you?
      - id: p39
        text: Bitte fragen Sie an der Rezeption.
        tr: Lütfen resepsiyona sorun.
        en: Please ask at reception.
      - id: p40
        text: Soll ich ein Foto von Ihnen machen?
        tr: Fotoğrafınızı çekeyim mi?
        en: Shall I take a photo of you?
      - id: p41
        text: Bitte, nach Ihnen.
        tr: Önden buyurun.
        en: After you.
  - title:
      text: Entschuldigen und ablehnen
      tr: Özür dilemek ve hayır demek
      en: Apologizing and saying no
    image: fluent-emoji-flat:folded-hands
    phrases:
      - id: p42
        text: Das tut mir sehr leid.
        tr: Çok özür dilerim, çok üzgünüm.
        en: I'm very sorry.
      - id: p43
        text: Entschuldigung, das war mein Fehler.
        tr: Kusura bakmayın, benim hatam.
        en: Sorry, that was my mistake.
      - id: p44
        text: Entschuldigen Sie, dass Sie warten mussten.
        tr: Beklettiğim için özür dilerim.
        en: Sorry to have kept you waiting.
      - id: p45
        text: Entschuldigen Sie die Störung.
        tr: Rahatsız ettiğim için özür dilerim.
        en: Sorry to disturb you.
      - id: p46
        text: Entschuldigung, darf ich kurz vorbei?
        tr: Pardon, geçebilir miyim?
        en: Excuse me, may I get past?
      - id: p47
        text: Kein Problem, das macht nichts.
        tr: Sorun değil, önemli değil.
        en: No problem, it doesn't matter.
      - id: p48
        text: Sie haben recht, ich verstehe Ihren Ärger.
        tr: Haklısınız, kızmanızı anlıyorum.
        en: You're right, I understand why you're upset.
      - id: p49
        text: Das ist leider nicht möglich.
        tr: Maalesef bu mümkün değil.
        en: I'm afraid that isn't possible.
      - id: p50
        text: Das darf ich leider nicht.
        tr: Maalesef buna iznim (yetkim) yok.
        en: I'm afraid I'm not allowed to do that.
      - id: p51
        text: Ich hole meinen Vorgesetzten.
        tr: Amirimi (müdürümü) çağırayım.
        en: I'll get my supervisor.
        note:
          tr: 'Amiriniz kadınsa: meine Vorgesetzte.'
          en: 'For a woman, say: meine Vorgesetzte.'
      - id: p52
        text: Hier ist das Rauchen leider nicht erlaubt.
        tr: Maalesef burada sigara içmek yasak.
        en: I'm afraid smoking isn't allowed here.
      - id: p53
        text: Dieser Bereich ist nur für das Personal.
        tr: Buraya yalnızca personel girebilir.
        en: This area is for staff only.
      - id: p54
        text: Hören Sie bitte auf. Ich möchte das nicht.
        tr: Lütfen yapmayın, rahatsız oluyorum.
        en: Please stop. I don't want that.
  - title:
      text: Den Weg zeigen
      tr: Yol tarifi
      en: Directions
    image: fluent-emoji-flat:compass
    phrases:
      - id: p55
        text: Kommen Sie bitte mit, ich zeige es Ihnen.
        tr: Beni takip edin lütfen, size göstereyim.
        en: Please come with me, I'll show you.
      - id: p56
        text: Hier entlang, bitte.
        tr: Bu taraftan lütfen.
        en: This way, please.
      - id: p57
        text: Gehen Sie immer geradeaus.
        tr: Dümdüz gidin.
        en: Go straight ahead.
      - id: p58
        text: Gehen Sie dort nach links.
        tr: Oradan sola dönün.
        en: Turn left there.
      - id: p59
        text: Der Aufzug ist auf der rechten Seite.
        tr: Asansör sağ tarafta.
        en: The elevator is on the right.
      - id: p60
        text: Die Toiletten sind am Ende des Flurs.
        tr: Tuvalet (lavabo) koridorun sonunda.
        en: The restrooms are at the end of the corridor.
      - id: p61
        text: Das Restaurant ist eine Etage höher.
        tr: Restoran bir üst katta.
        en: The restaurant is one floor up.
        note:
          tr: 'Gemide: ein Deck höher.'
          en: 'On a ship, say: ein Deck höher.'
      - id: p62
        text: Nehmen Sie die Treppe nach unten.
        tr: Merdivenden aşağı, alt kata inin.
        en: Take the stairs down.
      - id: p63
        text: Der Pool ist ganz oben, auf dem Sonnendeck.
        tr: Havuz en yukarıda, güneş güvertesinde.
        en: The pool is at the very top, on the sun deck.
      - id: p64
        text: Das ist vorne im Schiff.
        tr: Geminin ön (baş) tarafında.
        en: It's at the front of the ship.
      - id: p65
        text: Das ist hinten im Schiff.
        tr: Geminin arka (kıç) tarafında.
        en: It's at the back of the ship.
      - id: p66
        text: Der Ausgang ist gegenüber der Rezeption.
        tr: Çıkış resepsiyonun karşısında.
        en: The exit is opposite reception.
  - title:
      text: Uhrzeit und Dauer
      tr: Saat ve süre
      en: Time
    image: fluent-emoji-flat:alarm-clock
    phrases:
      - id: p67
        text: Wie spät ist es?
        tr: Saat kaç?
        en: What time is it?
      - id: p68
        text: Es dauert ungefähr zehn Minuten.
        tr: Yaklaşık on dakika sürer.
        en: It takes about ten minutes.
      - id: p69
        text: In fünf Minuten ist es fertig.
        tr: Beş dakikaya hazır olur.
        en: It will be ready in five minutes.
      - id: p70
        text: Wir öffnen um sieben Uhr.
        tr: Saat yedide açıyoruz.
        en: We open at seven.
      - id: p71
        text: Wir haben bis zehn Uhr geöffnet.
        tr: Saat ona kadar açığız.
        en: We are open until ten.
      - id: p72
        text: Jetzt ist leider geschlossen.
        tr: Maalesef şu an kapalı.
        en: I'm afraid it's closed now.
      - id: p73
        text: Um wie viel Uhr passt es Ihnen?
        tr: Saat kaç size uygun?
        en: What time suits you?
      - id: p74
        text: Halb acht, also sieben Uhr dreißig?
        tr: Yedi buçuk, yani yedi otuz, değil mi?
        en: Half past seven, so seven thirty?
        note:
          tr: '"Halb acht" sekiz buçuk değil, yedi buçuktur. Emin olmak için saati böyle tekrarlayın.'
          en: '"Halb acht" is 7:30, not 8:30. Repeat a time like this to be sure.'
  - title:
      text: Krank oder verletzt
      tr: Hastalık ve yaralanma
      en: Sick or hurt
    image: fluent-emoji-flat:face-with-thermometer
    phrases:
      - id: p92
        text: Mir geht es nicht gut.
        tr: Kendimi iyi hissetmiyorum.
        en: I don't feel well.
      - id: p93
        text: Ich bin krank und kann heute nicht arbeiten.
        tr: Hastayım, bugün işe gelemiyorum.
        en: I'm sick and can't work today.
      - id: p94
        text: Ich muss zum Arzt.
        tr: Doktora (revire) gitmem lazım.
        en: I need to see the doctor.
      - id: p95
        text: Ich habe Fieber.
        tr: Ateşim var.
        en: I have a fever.
      - id: p96
        text: Ich habe Kopfschmerzen.
        tr: Başım ağrıyor.
        en: I have a headache.
      - id: p97
        text: Ich habe Bauchschmerzen.
        tr: Karnım ağrıyor.
        en: I have a stomachache.
      - id: p98
        text: Ich habe Durchfall und musste mich übergeben.
        tr: İshal oldum ve kustum.
        en: I have diarrhea and had to throw up.
        note:
          tr: İlk belirtide bildirin ve çalışmaya devam etmeyin.
          en: Report this at the first symptom, and stop working.
      - id: p99
        text: Mir ist übel, ich bin seekrank.
        tr: Midem bulanıyor, beni deniz tuttu.
        en: I feel sick, I'm seasick.
      - id: p100
        text: Mir ist schwindlig.
        tr: Başım dönüyor.
        en: I feel dizzy.
      - id: p101
        text: Mein Rücken tut weh.
        tr: Belim (sırtım) ağrıyor.
        en: My back hurts.
      - id: p102
        text: Ich habe mich geschnitten und brauche ein Pflaster.
        tr: Elimi kestim, yara bandı lazım.
        en: I've cut myself and need a bandage.
      - id: p103
        text: Wo ist der Verbandkasten?
        tr: İlk yardım çantası nerede?
        en: Where is the first-aid kit?
      - id: p104
        text: Gute Besserung!
        tr: Geçmiş olsun!
        en: Get well soon!
  - title:
      text: Im Team
      tr: İş arkadaşlarıyla
      en: With the team
    image: illustrations:coworkers
    phrases:
      - id: p105
        text: Hallo, ich bin neu hier. Wie heißt du?
        tr: Merhaba, ben yeni başladım. Adın ne?
        en: Hi, I'm new here. What's your name?
      - id: p106
        text: Freut mich!
        tr: Memnun oldum!
        en: Nice to meet you!
      - id: p107
        text: Kannst du mir kurz helfen?
        tr: Bana biraz yardım eder misin?
        en: Can you help me for a moment?
      - id: p108
        text: Brauchst du Hilfe?
        tr: Yardım lazım mı?
        en: Do you need help?
      - id: p109
        text: Zeigst du mir, wie das geht?
        tr: Nasıl yapıldığını gösterir misin?
        en: Will you show me how to do it?
      - id: p110
        text: Ich bin fertig. Was soll ich jetzt machen?
        tr: İşim bitti. Şimdi ne yapayım?
        en: I've finished. What should I do now?
      - id: p111
        text: Ich bin noch nicht fertig.
        tr: Daha bitirmedim.
        en: I haven't finished yet.
      - id: p112
        text: Ist das so richtig?
        tr: Böyle doğru mu, olmuş mu?
        en: Is this right?
      - id: p113
        text: Wo kommt das hin?
        tr: Bunu nereye koyayım?
        en: Where does this go?
      - id: p114
        text: Das ist kaputt, es funktioniert nicht.
        tr: Bu bozuk, çalışmıyor.
        en: This is broken, it doesn't work.
      - id: p115
        text: Das ist zu schwer. Tragen wir es zusammen?
        tr: Bu çok ağır. Birlikte taşıyalım mı?
        en: This is too heavy. Shall we carry it together?
      - id: p116
        text: Das übernehme ich.
        tr: Onu ben yaparım.
        en: I'll do that.
      - id: p117
        text: Frohes Schaffen!
        tr: Kolay gelsin!
        en: Have a good shift!
        note:
          tr: Yalnızca iş arkadaşları arasında, Türkçedekinden çok daha seyrek söylenir.
          en: A friendly remark among colleagues only.
      - id: p118
        text: Schönen Feierabend, bis morgen!
        tr: İyi istirahatler, yarın görüşürüz!
        en: Enjoy your evening off, see you tomorrow!
  - title:
      text: Dienstplan und Personalbüro
      tr: Vardiya, izin ve maaş
      en: Shifts, leave and pay
    image: illustrations:work-schedule
    phrases:
      - id: p119
        text: Wann fängt meine Schicht morgen an?
        tr: Yarın vardiyam kaçta başlıyor?
        en: When does my shift start tomorrow?
      - id: p120
        text: Wann habe ich heute Feierabend?
        tr: Bugün mesaim kaçta bitiyor?
        en: When do I finish today?
      - id: p121
        text: Kann ich jetzt Pause machen?
        tr: Şimdi molaya çıkabilir miyim?
        en: Can I take my break now?
      - id: p122
        text: Ich gehe kurz auf die Toilette.
        tr: Tuvalete gidip geliyorum.
        en: I'm going to the restroom for a moment.
      - id: p123
        text: Wann habe ich frei?
        tr: İzin günüm ne zaman?
        en: When is my day off?
      - id: p124
        text: Kann ich morgen freinehmen?
        tr: Yarın izin alabilir miyim?
        en: Can I take tomorrow off?
      - id: p125
        text: Können wir die Schicht tauschen?
        tr: Vardiyaları değişebilir miyiz?
        en: Can we swap shifts?
      - id: p126
        text: Entschuldigung, ich bin zu spät.
        tr: Özür dilerim, geç kaldım.
        en: Sorry, I'm late.
      - id: p127
        text: Ich habe zwei Überstunden gemacht.
        tr: İki saat fazla mesai yaptım.
        en: I worked two hours of overtime.
      - id: p128
        text: Wann kommt das Gehalt?
        tr: Maaş ne zaman yatacak?
        en: When do we get paid?
      - id: p129
        text: Darf ich heute an Land gehen?
        tr: Bugün karaya (limana) çıkabilir miyim?
        en: May I go ashore today?
      - id: p130
        text: Wann gibt es Personalessen?
        tr: Personel yemeği saat kaçta?
        en: When is the staff meal?
      - id: p131
        text: Ich brauche eine neue Uniform.
        tr: Yeni üniformaya ihtiyacım var.
        en: I need a new uniform.
      - id: p132
        text: Ich habe meinen Dienstausweis verloren.
        tr: Personel kartımı kaybettim.
        en: I've lost my staff card.
      - id: p133
        text: Kann ich kurz allein mit Ihnen sprechen?
        tr: Sizinle biraz özel konuşabilir miyim?
        en: Can I speak to you in private for a moment?
      - id: p134
        text: Ich werde belästigt und möchte das melden.
        tr: Taciz ediliyorum, şikâyette bulunmak istiyorum.
        en: I am being harassed and want to report it.
