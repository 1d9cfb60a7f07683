situations:
  - title:
      text: Gäste empfangen
      tr: Misafiri karşılarken
      en: Welcoming guests
    image: illustrations:restaurant
    phrases:
      - id: p1
        text: Haben Sie reserviert?
        tr: Rezervasyonunuz var mı?
        en: Do you have a reservation?
      - id: p2
        text: Für wie viele Personen?
        tr: Kaç kişisiniz?
        en: For how many people?
      - id: p3
        text: Wie ist Ihre Zimmernummer, bitte?
        tr: Oda numaranızı alabilir miyim?
        en: What is your room number, please?
        note:
          tr: 'Gemide: Ihre Kabinennummer.'
          en: 'On a ship, say: Ihre Kabinennummer.'
      - id: p4
        text: Möchten Sie drinnen oder draußen sitzen?
        tr: İçeride mi, dışarıda mı oturmak istersiniz?
        en: Would you like to sit inside or outside?
      - id: p5
        text: Ich bringe Sie zu Ihrem Tisch.
        tr: Sizi masanıza götüreyim.
        en: I'll take you to your table.
      - id: p6
        text: Ist Ihnen der Tisch am Fenster recht?
        tr: Cam kenarındaki masa uygun mu?
        en: Is the table by the window all right?
      - id: p7
        text: Bitte nehmen Sie Platz.
        tr: Buyurun, oturun.
        en: Please have a seat.
      - id: p8
        text: Dieser Tisch ist leider reserviert.
        tr: Bu masa maalesef rezerve.
        en: I'm afraid this table is reserved.
      - id: p9
        text: Im Moment ist leider kein Tisch frei.
        tr: Şu an maalesef boş masamız yok, doluyuz.
        en: I'm afraid no table is free at the moment.
      - id: p10
        text: Brauchen Sie einen Hochstuhl?
        tr: Mama sandalyesi ister misiniz?
        en: Do you need a high chair?
  - title:
      text: Getränke
      tr: İçecekler
      en: Drinks
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p11
        text: Was möchten Sie trinken?
        tr: Ne içersiniz? İçecek ne alırsınız?
        en: What would you like to drink?
      - id: p12
        text: Möchten Sie das Wasser mit oder ohne Kohlensäure?
        tr: Suyu gazlı mı, gazsız mı istersiniz?
        en: Would you like sparkling or still water?
      - id: p13
        text: Mit Eis und Zitrone?
        tr: Buz ve limon olsun mu?
        en: With ice and lemon?
      - id: p14
        text: Möchten Sie Rotwein oder Weißwein?
        tr: Kırmızı şarap mı istersiniz, beyaz mı?
        en: Would you like red or white wine?
      - id: p15
        text: Ein Glas oder eine Flasche?
        tr: Kadeh mi, şişe mi?
        en: A glass or a bottle?
      - id: p16
        text: Möchten Sie den Wein probieren?
        tr: Şarabın tadına bakmak ister misiniz?
        en: Would you like to taste the wine?
      - id: p17
        text: Darf ich nachschenken?
        tr: Bardağınızı doldurayım (tazeleyeyim) mı?
        en: May I top up your glass?
      - id: p18
        text: Darf es noch etwas zu trinken sein?
        tr: Bir içecek daha ister misiniz?
        en: Would you like another drink?
  - title:
      text: Die Bestellung
      tr: Sipariş alırken
      en: Taking the order
    image: illustrations:order-pad
    phrases:
      - id: p19
        text: Hier ist die Speisekarte.
        tr: Buyurun, menünüz.
        en: Here is the menu.
      - id: p20
        text: Darf ich Ihre Bestellung aufnehmen?
        tr: Siparişinizi alabilir miyim?
        en: May I take your order?
      - id: p21
        text: Haben Sie schon gewählt?
        tr: Karar verdiniz mi, seçtiniz mi?
        en: Have you decided?
      - id: p22
        text: Lassen Sie sich ruhig Zeit.
        tr: Acele etmeyin.
        en: Take your time.
      - id: p23
        text: Heute empfehle ich den Fisch.
        tr: Bugün balığı tavsiye ederim (öneririm).
        en: Today I recommend the fish.
      - id: p24
        text: Die Tagessuppe ist eine Linsensuppe.
        tr: Günün çorbası mercimek.
        en: The soup of the day is lentil soup.
      - id: p25
        text: Möchten Sie eine Vorspeise?
        tr: Başlangıç ister misiniz?
        en: Would you like a starter?
      - id: p26
        text: Und was möchten Sie als Hauptgericht?
        tr: Ana yemek olarak ne alırsınız?
        en: And what would you like as a main course?
      - id: p27
        text: 'Wie möchten Sie Ihr Steak: blutig, medium oder durch?'
        tr: 'Etiniz nasıl pişsin: az, orta, iyi pişmiş?'
        en: 'How would you like your steak: rare, medium or well done?'
      - id: p28
        text: Welche Beilage möchten Sie dazu?
        tr: Yanında garnitür olarak ne istersiniz?
        en: Which side would you like with it?
      - id: p29
        text: Das Gericht ist heute leider aus.
        tr: Bu yemek maalesef bitti, kalmadı.
        en: I'm afraid we're out of that dish today.
      - id: p30
        text: Ich wiederhole kurz Ihre Bestellung.
        tr: Siparişinizi tekrar edeyim.
        en: Let me repeat your order.
  - title:
      text: Allergien und Zutaten
      tr: Alerji ve içindekiler
      en: Allergies and ingredients
    image: illustrations:allergen-list
    phrases:
      - id: p31
        text: Haben Sie eine Allergie oder eine Unverträglichkeit?
        tr: Alerjiniz ya da size dokunan bir şey var mı?
        en: Do you have an allergy or an intolerance?
      - id: p32
        text: Ich frage zur Sicherheit den Küchenchef.
        tr: Emin olmak için şefe (mutfağa) sorayım.
        en: I'll ask the chef to be sure.
        note:
          tr: Alerji sorusunda asla tahmin yürütmeyin.
          en: Never guess when asked about an allergy.
      - id: p33
        text: Ich bringe Ihnen die Allergenliste.
        tr: Size alerjen listesini getireyim.
        en: I'll bring you the allergen list.
      - id: p34
        text: Dieses Gericht enthält Nüsse.
        tr: Bu yemeğin içinde kuruyemiş (fındık, ceviz) var.
        en: This dish contains nuts.
      - id: p35
        text: Wir haben auch glutenfreies Brot.
        tr: Glütensiz ekmeğimiz de var.
        en: We also have gluten-free bread.
      - id: p36
        text: Diese Gerichte sind vegetarisch.
        tr: Bu yemekler vejetaryen, etsiz.
        en: These dishes are vegetarian.
      - id: p37
        text: Da ist kein Schweinefleisch drin.
        tr: İçinde domuz eti yok.
        en: There is no pork in it.
      - id: p38
        text: Das ist Rindfleisch, und das ist Hähnchen.
        tr: Bu dana eti, bu da tavuk.
        en: This is beef, and this is chicken.
      - id: p39
        text: Das ist ein bisschen scharf.
        tr: Bu biraz acı.
        en: This is a little spicy.
      - id: p40
        text: Möchten Sie die Soße extra?
        tr: Sosu ayrı ister misiniz?
        en: Would you like the sauce on the side?
      - id: p89
        text: Haben Sie sich verschluckt? Können Sie husten?
        tr: Boğazınıza bir şey mi kaçtı? Öksürebiliyor musunuz?
        en: Are you choking? Can you cough?
  - title:
      text: Servieren und abräumen
      tr: Servis ve boş toplama
      en: Serving and clearing
    image: illustrations:tray
    phrases:
      - id: p41
        text: Ihr Essen kommt gleich.
        tr: Yemeğiniz birazdan geliyor.
        en: Your food is coming shortly.
      - id: p42
        text: Für wen ist der Salat?
        tr: Salata kimindi?
        en: Who is the salad for?
      - id: p43
        text: Vorsicht, der Teller ist heiß.
        tr: Dikkat edin, tabak sıcak.
        en: Careful, the plate is hot.
      - id: p44
        text: Guten Appetit!
        tr: Afiyet olsun!
        en: Enjoy your meal!
        note:
          tr: Yalnızca yemekten önce söylenir.
          en: Said only before the meal.
      - id: p45
        text: Möchten Sie noch etwas Brot?
        tr: Biraz daha ekmek ister misiniz?
        en: Would you like some more bread?
      - id: p46
        text: Ich bringe Ihnen Salz und Pfeffer.
        tr: Tuz ve karabiber getireyim.
        en: I'll bring you salt and pepper.
      - id: p47
        text: Ist alles in Ordnung bei Ihnen?
        tr: Her şey yolunda mı, memnun musunuz?
        en: Is everything all right?
      - id: p48
        text: Sind Sie fertig? Darf ich abräumen?
        tr: Bitirdiniz mi? Tabağınızı (boşları) alabilir miyim?
        en: Have you finished? May I clear the table?
      - id: p49
        text: Hat es Ihnen geschmeckt?
        tr: Yemeği beğendiniz mi, nasıldı?
        en: Did you enjoy your meal?
      - id: p50
        text: Möchten Sie noch ein Dessert?
        tr: Tatlı ister misiniz?
        en: Would you like a dessert?
      - id: p51
        text: Alles Gute zum Geburtstag!
        tr: Doğum gününüz kutlu olsun!
        en: Happy birthday!
  - title:
      text: Frühstück und Buffet
      tr: Kahvaltı ve açık büfe
      en: Breakfast and buffet
    image: illustrations:buffet
    phrases:
      - id: p52
        text: Möchten Sie Kaffee oder Tee?
        tr: Kahve mi alırsınız, çay mı?
        en: Would you like coffee or tea?
      - id: p53
        text: Mit Milch und Zucker?
        tr: Süt ve şeker ister misiniz?
        en: With milk and sugar?
      - id: p54
        text: Wie möchten Sie Ihre Eier?
        tr: Yumurtanızı nasıl istersiniz?
        en: How would you like your eggs?
      - id: p55
        text: Bitte bedienen Sie sich am Buffet.
        tr: Açık büfeden kendiniz alabilirsiniz.
        en: Please help yourself at the buffet.
      - id: p56
        text: Saubere Teller stehen dort drüben.
        tr: Temiz tabaklar şu tarafta.
        en: Clean plates are over there.
      - id: p57
        text: Bitte benutzen Sie die Zange.
        tr: Lütfen maşayı kullanın.
        en: Please use the tongs.
      - id: p58
        text: Wir füllen das gleich wieder auf.
        tr: Hemen yenisini getiriyoruz.
        en: We'll refill that in a moment.
      - id: p59
        text: Das Buffet schließt in fünfzehn Minuten.
        tr: Büfe on beş dakika sonra kapanıyor.
        en: The buffet closes in fifteen minutes.
      - id: p60
        text: Zimmerservice! Ich bringe Ihr Frühstück.
        tr: Oda servisi! Kahvaltınızı getirdim.
        en: Room service! I've brought your breakfast.
  - title:
      text: Wenn etwas schiefgeht
      tr: Şikâyet ve aksilikler
      en: When something goes wrong
    image: illustrations:spilled-drink
    phrases:
      - id: p61
        text: Was ist mit dem Essen nicht in Ordnung?
        tr: Yemekte ne sorun var?
        en: What is wrong with the food?
      - id: p62
        text: Das Essen ist kalt? Ich tausche es sofort aus.
        tr: Yemek soğuk mu? Hemen değiştireyim.
        en: The food is cold? I'll replace it right away.
      - id: p63
        text: Entschuldigung, ich habe das Falsche gebracht.
        tr: Özür dilerim, yanlış sipariş getirdim.
        en: Sorry, I brought the wrong order.
      - id: p64
        text: Es dauert leider etwas länger. Ich frage in der Küche nach.
        tr: Siparişiniz maalesef biraz gecikti. Mutfağa sorayım.
        en: I'm afraid it's taking a little longer. I'll ask the kitchen.
      - id: p65
        text: Ich bringe Ihnen neues Besteck.
        tr: Yeni çatal, bıçak, kaşık getireyim.
        en: I'll bring you new cutlery.
      - id: p66
        text: Ich wische das sofort auf und bringe Servietten.
        tr: Döküleni hemen silip peçete getiriyorum.
        en: I'll wipe that up at once and bring napkins.
      - id: p67
        text: Möchten Sie stattdessen etwas anderes?
        tr: Yerine başka bir şey ister misiniz?
        en: Would you like something else instead?
      - id: p68
        text: Das geht aufs Haus.
        tr: Bu bizim ikramımız.
        en: This is on the house.
        note:
          tr: Önce amirinizin onayını alın.
          en: Get your manager's approval first.
  - title:
      text: Die Rechnung
      tr: Hesap
      en: The bill
    image: illustrations:restaurant-bill
    phrases:
      - id: p69
        text: Ich bringe Ihnen sofort die Rechnung.
        tr: Hesabı hemen getiriyorum.
        en: I'll bring you the bill right away.
      - id: p70
        text: Zahlen Sie zusammen oder getrennt?
        tr: Birlikte mi ödeyeceksiniz, ayrı ayrı mı?
        en: Are you paying together or separately?
      - id: p71
        text: Bar oder mit Karte?
        tr: Nakit mi, kredi kartı mı?
        en: Cash or card?
      - id: p72
        text: Soll ich es auf Ihr Zimmer buchen?
        tr: Oda hesabınıza yazayım mı?
        en: Shall I charge it to your room?
      - id: p73
        text: Bitte unterschreiben Sie hier.
        tr: Şurayı imzalar mısınız?
        en: Please sign here.
      - id: p74
        text: Das ist im Preis inbegriffen.
        tr: Bu fiyata dâhil, ücretsiz.
        en: That is included in the price.
      - id: p75
        text: Dieses Getränk kostet extra.
        tr: Bu içecek ekstra ücretli.
        en: This drink costs extra.
      - id: p76
        text: Hier sind Ihr Wechselgeld und der Beleg.
        tr: Buyurun, para üstünüz ve fişiniz.
        en: Here are your change and the receipt.
      - id: p77
        text: Vielen Dank für das Trinkgeld!
        tr: Bahşiş için çok teşekkürler!
        en: Thank you very much for the tip!
      - id: p78
        text: Danke für Ihren Besuch, bis bald!
        tr: Geldiğiniz için teşekkürler, yine bekleriz!
        en: Thank you for coming, see you soon!
  - title:
      text: Mit Küche und Kollegen
      tr: Mutfak ve ekiple
      en: With the kitchen and the team
    image: illustrations:kitchen-pass
    phrases:
      - id: p79
        text: Welche Station habe ich heute?
        tr: Bugün hangi masalar (posta) bende?
        en: Which station do I have today?
      - id: p80
        text: Wie lange braucht Tisch fünf noch?
        tr: Beş numaralı masanın siparişi ne zaman çıkar?
        en: How much longer for table five?
      - id: p81
        text: Tisch drei ist bereit für den Hauptgang.
        tr: Üç numaralı masanın ana yemekleri çıkabilir.
        en: Table three is ready for the main course.
      - id: p82
        text: Hier fehlt noch eine Beilage.
        tr: Burada bir garnitür eksik.
        en: A side is still missing here.
      - id: p83
        text: Einmal ohne Zwiebeln, bitte.
        tr: Bir tanesi soğansız olsun lütfen.
        en: One without onions, please.
      - id: p84
        text: Achtung, der Gast hat eine Allergie.
        tr: Dikkat, misafirin alerjisi var.
        en: Careful, the guest has an allergy.
      - id: p85
        text: Der Gast hat das Essen zurückgehen lassen.
        tr: Misafir yemeği geri gönderdi.
        en: The guest has sent the food back.
      - id: p86
        text: Kannst du kurz auf meine Tische achten?
        tr: Masalarıma biraz bakar mısın?
        en: Can you watch my tables for a moment?
      - id: p87
        text: Ich decke den Tisch neu ein.
        tr: Masayı yeniden hazırlıyorum, kuver açıyorum.
        en: I'll reset the table.
      - id: p88
        text: Wir brauchen saubere Gläser und Tischdecken.
        tr: Temiz bardak ve masa örtüsü lazım.
        en: We need clean glasses and tablecloths.
