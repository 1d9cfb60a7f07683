situations:
  - title:
      text: An der Tür
      tr: Kapıda
      en: At the door
    image: fluent-emoji-flat:door
    phrases:
      - id: p1
        text: Guten Morgen, Housekeeping!
        tr: Günaydın, kat hizmetleri!
        en: Good morning, housekeeping!
      - id: p2
        text: Darf ich hereinkommen?
        tr: İçeri girebilir miyim?
        en: May I come in?
      - id: p3
        text: Darf ich jetzt Ihr Zimmer sauber machen?
        tr: Odanızı şimdi temizleyebilir miyim?
        en: May I clean your room now?
      - id: p4
        text: Wann darf ich Ihre Kabine reinigen?
        tr: Kabininizi ne zaman temizleyeyim?
        en: When may I clean your cabin?
      - id: p5
        text: Soll ich später wiederkommen?
        tr: Daha sonra mı geleyim?
        en: Shall I come back later?
      - id: p6
        text: Ich komme in einer halben Stunde wieder.
        tr: Yarım saat sonra tekrar gelirim.
        en: I'll come back in half an hour.
      - id: p7
        text: Möchten Sie heute eine Reinigung?
        tr: Bugün temizlik ister misiniz?
        en: Would you like your room cleaned today?
      - id: p8
        text: An der Tür hing das Schild „Bitte nicht stören“.
        tr: Kapıda "Rahatsız etmeyin" kartı asılıydı.
        en: The "Do not disturb" sign was on the door.
      - id: p9
        text: Ich bin für Ihre Kabine zuständig.
        tr: Kabininizden ben sorumluyum, kamarotunuz benim.
        en: I look after your cabin.
      - id: p10
        text: Ich darf die Tür leider nicht für Sie öffnen.
        tr: Maalesef kapıyı sizin için açamam.
        en: I'm afraid I can't open the door for you.
        note:
          tr: Kartı olmayan misafiri resepsiyona yönlendirin.
          en: Send a guest without a key card to reception.
      - id: p11
        text: Eine neue Karte bekommen Sie an der Rezeption.
        tr: Yeni kartı (anahtarı) resepsiyondan alabilirsiniz.
        en: You can get a new card at reception.
  - title:
      text: Beim Reinigen
      tr: Temizlik sırasında
      en: While cleaning
    image: illustrations:vacuum-cleaner
    phrases:
      - id: p12
        text: Ich brauche noch etwa zwanzig Minuten.
        tr: Yirmi dakika kadar işim kaldı.
        en: I need about twenty more minutes.
      - id: p13
        text: Sie können gern im Zimmer bleiben.
        tr: İsterseniz odada kalabilirsiniz.
        en: You're welcome to stay in the room.
      - id: p14
        text: Darf ich staubsaugen?
        tr: Süpürebilir miyim? Süpürgeyi çalıştırabilir miyim?
        en: May I vacuum?
      - id: p15
        text: Soll ich nur das Bad putzen?
        tr: Sadece banyoyu mu temizleyeyim?
        en: Shall I clean only the bathroom?
      - id: p16
        text: Ich nehme nur schnell den Müll mit.
        tr: Sadece çöpü alıp çıkacağım.
        en: I'll just take the trash.
      - id: p17
        text: Darf ich das wegwerfen?
        tr: Bunu atabilir miyim?
        en: May I throw this away?
      - id: p18
        text: Darf ich Ihre Sachen zur Seite legen?
        tr: Eşyalarınızı kenara koyabilir miyim?
        en: May I move your things aside?
      - id: p19
        text: Darf ich das Fenster öffnen und lüften?
        tr: Pencereyi açıp havalandırabilir miyim?
        en: May I open the window and air the room?
      - id: p20
        text: Darf ich das Geschirr mitnehmen?
        tr: Boş tabakları ve bardakları alabilir miyim?
        en: May I take the dishes?
      - id: p21
        text: Ich habe gerade den Boden gewischt.
        tr: Yeri yeni sildim, paspas yaptım.
        en: I have just mopped the floor.
      - id: p22
        text: Ihr Zimmer ist jetzt fertig.
        tr: Odanız hazır, temizlik bitti.
        en: Your room is ready now.
      - id: p23
        text: Ich mache das sofort noch einmal sauber.
        tr: Hemen yeniden temizliyorum.
        en: I'll clean that again right away.
  - title:
      text: Handtücher und Bad
      tr: Havlu ve banyo malzemeleri
      en: Towels and bathroom
    image: illustrations:towel
    phrases:
      - id: p24
        text: Brauchen Sie frische Handtücher?
        tr: Temiz havlu ister misiniz?
        en: Do you need fresh towels?
      - id: p25
        text: Ich bringe Ihnen gleich die Handtücher.
        tr: Havluları hemen getireyim.
        en: I'll bring you the towels right away.
      - id: p26
        text: Soll ich die Handtücher wechseln?
        tr: Havluları değiştireyim mi?
        en: Shall I change the towels?
      - id: p27
        text: Wie viele brauchen Sie?
        tr: Kaç tane lazım?
        en: How many do you need?
      - id: p28
        text: Legen Sie benutzte Handtücher bitte auf den Boden.
        tr: Kirli havluları lütfen yere bırakın.
        en: Please put used towels on the floor.
      - id: p29
        text: Ich bringe Ihnen Toilettenpapier.
        tr: Size tuvalet kâğıdı getireyim.
        en: I'll bring you toilet paper.
      - id: p30
        text: Ich habe Shampoo, Duschgel und Seife aufgefüllt.
        tr: Şampuan, duş jeli ve sabun koydum.
        en: I have refilled the shampoo, shower gel and soap.
      - id: p31
        text: Bademantel und Hausschuhe sind im Schrank.
        tr: Bornoz ve terlikler dolapta.
        en: The bathrobe and slippers are in the closet.
      - id: p32
        text: Der Föhn liegt in der Schublade.
        tr: Saç kurutma makinesi çekmecede.
        en: The hair dryer is in the drawer.
      - id: p33
        text: Badetücher bekommen Sie am Pool.
        tr: Havuz (plaj) havlusunu havuz başından alabilirsiniz.
        en: You can get pool towels at the pool.
      - id: p34
        text: Bitte werfen Sie nur Toilettenpapier in die Toilette.
        tr: Klozete lütfen tuvalet kâğıdından başka bir şey atmayın.
        en: Please put only toilet paper in the toilet.
  - title:
      text: Das Bett
      tr: Yatak
      en: The bed
    image: fluent-emoji-flat:bed
    phrases:
      - id: p35
        text: Soll ich das Bett machen?
        tr: Yatağı yapayım (toplayayım) mı?
        en: Shall I make the bed?
      - id: p36
        text: Soll ich die Bettwäsche wechseln?
        tr: Çarşafları ve nevresimi değiştireyim mi?
        en: Shall I change the bed linen?
      - id: p37
        text: Das Bett ist frisch bezogen.
        tr: Çarşafları değiştirdim, yatak temiz.
        en: The bed has fresh sheets.
      - id: p38
        text: Möchten Sie noch ein Kopfkissen?
        tr: Bir yastık daha (ekstra yastık) ister misiniz?
        en: Would you like another pillow?
      - id: p39
        text: Ich bringe Ihnen eine zusätzliche Decke.
        tr: Size bir battaniye (yorgan) daha getireyim.
        en: I'll bring you an extra blanket.
      - id: p40
        text: Soll ich die Betten auseinanderstellen?
        tr: Yatakları ayırayım mı?
        en: Shall I separate the beds?
      - id: p41
        text: Soll ich die Betten zusammenschieben?
        tr: Yatakları birleştireyim mi?
        en: Shall I push the beds together?
      - id: p42
        text: Wohin soll ich das Babybett stellen?
        tr: Bebek yatağını nereye koyayım?
        en: Where shall I put the crib?
      - id: p43
        text: Darf ich das Bett für die Nacht vorbereiten?
        tr: Yatağınızı gece için açabilir miyim?
        en: May I turn down the bed for the night?
  - title:
      text: Das Zimmer erklären
      tr: Odayı tanıtırken
      en: Explaining the room
    image: illustrations:ship-cabin
    phrases:
      - id: p44
        text: Hier stellen Sie die Klimaanlage ein.
        tr: Klimayı buradan ayarlıyorsunuz.
        en: You set the air conditioning here.
      - id: p45
        text: Der Safe ist oben im Schrank.
        tr: Kasa dolabın üst bölümünde.
        en: The safe is at the top of the closet.
      - id: p46
        text: Für Licht und Strom stecken Sie die Karte hier ein.
        tr: Işık ve elektrik için kartı buraya takın.
        en: Insert the card here for light and power.
      - id: p47
        text: Die Steckdose ist neben dem Schreibtisch.
        tr: Priz çalışma masasının yanında.
        en: The outlet is next to the desk.
      - id: p48
        text: Hier sind Ihre Rettungswesten.
        tr: Can yelekleriniz burada.
        en: Here are your life jackets.
      - id: p49
        text: Darf ich die Minibar kontrollieren und auffüllen?
        tr: Minibarı kontrol edip doldurabilir miyim?
        en: May I check and refill the minibar?
      - id: p50
        text: Das Wasser ist kostenlos.
        tr: Su ücretsiz.
        en: The water is free.
      - id: p51
        text: Die Getränke aus der Minibar kosten extra.
        tr: Minibardaki içecekler ücretli.
        en: The drinks from the minibar cost extra.
      - id: p52
        text: Soll ich Ihnen Wasser oder Eiswürfel bringen?
        tr: Size su ya da buz getireyim mi?
        en: Shall I bring you water or ice?
      - id: p53
        text: Stellen Sie Ihre Koffer bitte heute Abend vor die Tür.
        tr: Valizlerinizi (bavullarınızı) lütfen bu akşam kapının önüne koyun.
        en: Please put your suitcases outside the door tonight.
  - title:
      text: Gästewäsche
      tr: Misafir çamaşırı
      en: Guest laundry
    image: illustrations:laundry-bag
    phrases:
      - id: p54
        text: Haben Sie etwas zum Waschen?
        tr: Yıkanacak çamaşırınız var mı?
        en: Do you have any laundry?
      - id: p55
        text: Legen Sie die Wäsche bitte in diesen Beutel.
        tr: Çamaşırları lütfen bu torbaya koyun.
        en: Please put the laundry in this bag.
      - id: p56
        text: Bitte füllen Sie die Wäscheliste aus.
        tr: Lütfen çamaşır formunu doldurun.
        en: Please fill in the laundry list.
      - id: p57
        text: Sollen wir das auch bügeln?
        tr: Ütü de yapalım mı?
        en: Shall we iron it too?
      - id: p58
        text: Sie bekommen die Wäsche morgen zurück.
        tr: Çamaşırlarınız yarın hazır olur.
        en: You'll get the laundry back tomorrow.
      - id: p59
        text: Ich bringe Ihnen Ihre Wäsche.
        tr: Çamaşırlarınızı getirdim.
        en: I've brought your laundry.
      - id: p60
        text: Der Fleck ist leider nicht herausgegangen.
        tr: Leke maalesef çıkmadı.
        en: I'm afraid the stain didn't come out.
  - title:
      text: Defekte melden
      tr: Arıza bildirirken
      en: Reporting defects
    image: fluent-emoji-flat:wrench
    phrases:
      - id: p61
        text: Ich sage sofort dem Techniker Bescheid.
        tr: Hemen teknik servise haber veriyorum.
        en: I'll tell the technician right away.
      - id: p62
        text: Die Toilette ist verstopft.
        tr: Tuvalet tıkalı.
        en: The toilet is blocked.
      - id: p63
        text: Die Spülung geht nicht.
        tr: Sifon çalışmıyor.
        en: The toilet doesn't flush.
      - id: p64
        text: In der Dusche läuft das Wasser nicht ab.
        tr: Duşun gideri tıkanmış, su gitmiyor.
        en: The shower doesn't drain.
      - id: p65
        text: Der Wasserhahn tropft.
        tr: Musluk damlatıyor, su akıtıyor.
        en: The faucet is dripping.
      - id: p66
        text: Es kommt kein warmes Wasser.
        tr: Sıcak su yok, akmıyor.
        en: There is no hot water.
      - id: p67
        text: Die Klimaanlage funktioniert nicht.
        tr: Klima çalışmıyor.
        en: The air conditioning isn't working.
      - id: p68
        text: Die Glühbirne ist kaputt.
        tr: Ampul patlamış, lamba yanmıyor.
        en: The light bulb is out.
      - id: p69
        text: Der Fernseher geht nicht an.
        tr: Televizyon açılmıyor.
        en: The TV won't turn on.
      - id: p70
        text: Die Fernbedienung braucht neue Batterien.
        tr: Kumandanın pili bitmiş.
        en: The remote needs new batteries.
      - id: p71
        text: Es ist jetzt repariert.
        tr: Tamir edildi, arıza giderildi.
        en: It has been fixed.
  - title:
      text: Fundsachen und Vorfälle
      tr: Kayıp eşya ve olaylar
      en: Finds and incidents
    image: illustrations:lost-and-found-box
    phrases:
      - id: p72
        text: Ich habe das im Zimmer gefunden.
        tr: Bunu odada buldum, misafir unutmuş.
        en: I found this in the room.
      - id: p73
        text: Gehört das Ihnen?
        tr: Bu sizin mi?
        en: Is this yours?
      - id: p74
        text: Ich habe es an der Rezeption abgegeben.
        tr: Resepsiyona teslim ettim.
        en: I handed it in at reception.
      - id: p75
        text: Ich habe nichts angefasst.
        tr: Hiçbir şeye dokunmadım.
        en: I didn't touch anything.
      - id: p76
        text: Der Spiegel war schon zerbrochen.
        tr: Ayna zaten kırıktı.
        en: The mirror was already broken.
      - id: p77
        text: Auf dem Teppich ist ein großer Fleck.
        tr: Halıda büyük bir leke var.
        en: There is a large stain on the carpet.
      - id: p78
        text: In diesem Zimmer wurde geraucht.
        tr: Bu odada sigara içilmiş.
        en: Someone has smoked in this room.
      - id: p79
        text: In der Kabine hat sich jemand übergeben.
        tr: Kabinde biri kusmuş.
        en: Someone has thrown up in the cabin.
  - title:
      text: Mit der Hausdame
      tr: Kat şefiyle
      en: With the head housekeeper
    image: illustrations:housekeeping-cart
    phrases:
      - id: p80
        text: Welche Zimmer habe ich heute?
        tr: Bugün hangi odalar bende?
        en: Which rooms do I have today?
      - id: p81
        text: Ist das eine Abreise oder eine Bleibe?
        tr: Bu oda çıkış mı, misafir kalıyor mu?
        en: Is this a departure or a stayover?
      - id: p82
        text: Der Gast ist noch im Zimmer.
        tr: Misafir hâlâ odada, oda dolu.
        en: The guest is still in the room.
      - id: p83
        text: Die Gäste sind abgereist, das Zimmer ist leer.
        tr: Misafirler çıkış yapmış, oda boş.
        en: The guests have left and the room is empty.
      - id: p84
        text: Sie können die Kabine jetzt kontrollieren.
        tr: Kabini şimdi kontrol edebilirsiniz.
        en: You can inspect the cabin now.
      - id: p85
        text: Mir fehlen noch drei Zimmer.
        tr: Üç odam kaldı.
        en: I have three rooms left.
      - id: p86
        text: Das Türschild hängt seit gestern, und niemand antwortet.
        tr: Kapı kartı dünden beri asılı, cevap veren yok.
        en: The door sign has been up since yesterday, and nobody answers.
      - id: p87
        text: Ich habe keine sauberen Laken mehr.
        tr: Temiz çarşafım kalmadı.
        en: I have no clean sheets left.
      - id: p88
        text: Das Reinigungsmittel ist leer.
        tr: Deterjan (temizlik malzemesi) bitti.
        en: The cleaning product has run out.
      - id: p89
        text: Ich brauche Handschuhe, Tücher und Müllbeutel.
        tr: Eldiven, bez ve çöp poşeti lazım.
        en: I need gloves, cloths and trash bags.
      - id: p90
        text: Wo ist mein Etagenwagen?
        tr: Kat arabam nerede?
        en: Where is my housekeeping cart?
