situations:
  - title:
      text: Welcoming and seating
      tr: Karşılama ve oturtma
    image: illustrations:restaurant
    phrases:
      - id: p1
        text: Do you have a reservation?
        tr: Rezervasyonunuz var mı?
        en: Did you book a table?
      - id: p2
        text: A table for how many?
        tr: Kaç kişisiniz?
        en: How big is your group?
      - id: p3
        text: May I have your room number?
        tr: Oda numaranızı alabilir miyim?
        en: Which room are you in?
      - id: p4
        text: I'll show you to your table.
        tr: Buyurun, masanızı göstereyim.
        en: Come with me to your seats.
      - id: p5
        text: Is this table all right?
        tr: Bu masa uygun mu?
        en: Are you happy to sit here?
      - id: p6
        text: Please sit wherever you like.
        tr: İstediğiniz yere oturabilirsiniz.
        en: Choose any free seat.
      - id: p7
        text: Would you like to sit inside or outside?
        tr: İçeride mi, dışarıda mı oturmak istersiniz?
        en: Do you prefer the dining room or the terrace?
      - id: p8
        text: I'm sorry, this table is reserved.
        tr: Üzgünüm, bu masa rezerve.
        en: Other guests have booked it.
      - id: p9
        text: We're full, but a table will be free soon.
        tr: Şu an boş masamız yok ama birazdan boşalacak.
        en: Please wait a little for a table.
      - id: p10
        text: Do you need a high chair?
        tr: Mama sandalyesi ister misiniz?
        en: Shall I bring a seat for the baby?
      - id: p11
        text: I'll be your server this evening.
        tr: Bu akşam sizinle ben ilgileneceğim.
        en: I am your waiter tonight.
  - title:
      text: Drinks
      tr: İçecekler
    image: fluent-emoji-flat:wine-glass
    phrases:
      - id: p12
        text: What would you like to drink?
        tr: Ne içersiniz, içecek ne alırsınız?
        en: Which drink can I bring you?
      - id: p13
        text: Still or sparkling water?
        tr: Su gazsız mı olsun, maden suyu mu?
        en: Do you want water with or without bubbles?
      - id: p14
        text: Would you like to see the wine list?
        tr: Şarap menüsüne bakmak ister misiniz?
        en: Shall I bring the menu of wines?
      - id: p15
        text: Red or white wine?
        tr: Kırmızı şarap mı, beyaz mı?
        en: Which color of wine do you want?
      - id: p16
        text: A glass or a bottle?
        tr: Kadeh mi, şişe mi?
        en: How much wine do you want?
      - id: p17
        text: Would you like to taste the wine?
        tr: Şarabı tatmak ister misiniz?
        en: Do you want to try a little first?
      - id: p18
        text: May I refill your glass?
        tr: Bardağınızı doldurayım mı?
        en: Do you want some more to drink?
      - id: p19
        text: Would you like tea or coffee?
        tr: Çay ya da kahve ister misiniz?
        en: Can I bring a hot drink?
      - id: p20
        text: With milk and sugar?
        tr: Süt ve şeker ister misiniz?
        en: How do you take your tea or coffee?
  - title:
      text: Taking the order
      tr: Sipariş almak
    image: illustrations:order-pad
    phrases:
      - id: p21
        text: Here is the menu.
        tr: Buyurun, menünüz.
        en: This is the list of dishes.
      - id: p22
        text: Are you ready to order?
        tr: Siparişinizi alabilir miyim?
        en: Have you chosen your food?
      - id: p23
        text: Take your time.
        tr: Acele etmeyin, rahatça seçin.
        en: There is no hurry.
      - id: p24
        text: What would you like to start with?
        tr: Başlangıç olarak ne alırsınız?
        en: Which appetizer do you want?
      - id: p25
        text: And for your main course?
        tr: Ana yemek olarak ne istersiniz?
        en: Which big dish do you want?
      - id: p26
        text: The soup of the day is lentil.
        tr: Günün çorbası mercimek.
        en: Today we have lentil soup.
      - id: p27
        text: I recommend the grilled fish.
        tr: Izgara balığı tavsiye ederim (öneririm).
        en: I think that you will like the fish.
      - id: p28
        text: How would you like your steak?
        tr: Etiniz nasıl pişsin?
        en: How long should we cook the meat?
      - id: p29
        text: Rare, medium or well-done?
        tr: Az mı, orta mı, iyi pişmiş mi?
        en: Red, pink or brown inside?
      - id: p30
        text: Would you like rice, fries or salad with that?
        tr: Yanında pilav mı, patates kızartması mı, salata mı istersiniz?
        en: Choose a side dish.
      - id: p31
        text: Which sauce would you like?
        tr: Hangi sosu istersiniz?
        en: Please choose a sauce.
      - id: p32
        text: I'm sorry, that dish is sold out.
        tr: Üzgünüm, o yemek kalmadı, bitti.
        en: We have no more of it.
      - id: p33
        text: We also have a children's menu.
        tr: Çocuk menümüz de var.
        en: There are special dishes for kids.
      - id: p34
        text: Let me repeat your order.
        tr: Siparişinizi tekrar edeyim.
        en: I will say it again to check.
  - title:
      text: Allergies and diets
      tr: Alerji ve özel beslenme
    image: illustrations:allergen-list
    phrases:
      - id: p35
        text: Do you have any food allergies?
        tr: Herhangi bir gıdaya alerjiniz var mı?
        en: Does any food make you sick?
      - id: p36
        text: I'll check with the chef.
        tr: Şefe (mutfağa) sorayım.
        en: I will ask the kitchen.
        note:
          tr: Alerji sorularında asla tahmin yürütmeyin.
          en: Never guess about an allergy.
      - id: p37
        text: This dish contains nuts.
        tr: Bu yemeğin içinde fındık, ceviz gibi kuruyemiş var.
        en: There are nuts in it.
      - id: p38
        text: It's made with milk and eggs.
        tr: İçinde süt ve yumurta var.
        en: It has dairy and egg in it.
      - id: p39
        text: The chef says this one is gluten-free.
        tr: Şef bunun glütensiz olduğunu söylüyor.
        en: The kitchen confirms that it has no gluten.
      - id: p40
        text: These dishes are vegetarian, and this one is vegan.
        tr: Bu yemekler vejetaryen, şu da vegan.
        en: These have no meat, and that has nothing from animals.
      - id: p41
        text: There's no pork in it. It's beef.
        tr: İçinde domuz eti yok, dana eti.
        en: The meat is from a cow, not a pig.
      - id: p42
        text: It's a little spicy.
        tr: Biraz acı (baharatlı).
        en: It has some hot pepper in it.
      - id: p43
        text: The kitchen will prepare yours separately.
        tr: Mutfak sizinkini ayrı hazırlayacak.
        en: Your food won't touch the other food.
      - id: p44
        text: A guest is having an allergic reaction!
        tr: Bir misafir alerjik reaksiyon geçiriyor!
        en: Someone is sick from an allergy and needs help!
      - id: p45
        text: Are you choking? Can you cough?
        tr: Boğazınıza bir şey mi kaçtı? Öksürebiliyor musunuz?
        en: Is food blocking your throat?
  - title:
      text: Serving and clearing
      tr: Servis ve boş toplama
    image: illustrations:cloche
    phrases:
      - id: p46
        text: Enjoy your meal!
        tr: Afiyet olsun!
        en: I hope you like the food.
      - id: p47
        text: Who ordered the chicken?
        tr: Tavuk kimindi?
        en: Which of you is having the chicken?
      - id: p48
        text: Careful, the plate is hot.
        tr: Dikkat edin, tabak sıcak.
        en: Don't touch the plate yet.
      - id: p49
        text: Is everything all right with your meal?
        tr: Her şey yolunda mı, yemeği beğendiniz mi?
        en: Do you like your food?
      - id: p50
        text: Would you like some more bread?
        tr: Biraz daha ekmek ister misiniz?
        en: Shall I bring another roll?
      - id: p51
        text: I'll bring the salt and pepper.
        tr: Tuz ve karabiber getireyim.
        en: I will get the seasoning.
      - id: p52
        text: I'll get you a clean fork and knife.
        tr: Size temiz çatal bıçak getireyim.
        en: I will bring new cutlery.
      - id: p53
        text: Here's a spoon and an extra napkin.
        tr: Buyurun, kaşık ve peçete.
        en: These are the things that you asked for.
      - id: p54
        text: Have you finished?
        tr: Bitirdiniz mi?
        en: Are you done eating?
      - id: p55
        text: May I take your plate?
        tr: Tabağınızı (boşları) alabilir miyim?
        en: Can I clear this?
      - id: p56
        text: Would you like some dessert?
        tr: Tatlı ister misiniz?
        en: Do you want something sweet?
  - title:
      text: Breakfast and buffet
      tr: Kahvaltı ve büfe
    image: illustrations:buffet
    phrases:
      - id: p57
        text: It's a buffet. Please help yourself.
        tr: Açık büfe, dilediğinizi kendiniz alabilirsiniz.
        en: You take your own food.
      - id: p58
        text: The plates are over there.
        tr: Tabaklar şu tarafta.
        en: You can get a plate in that place.
      - id: p59
        text: Please take a clean plate each time.
        tr: Lütfen her seferinde temiz tabak alın.
        en: Don't bring a used plate back to the buffet.
      - id: p60
        text: Please use the tongs.
        tr: Lütfen maşayı kullanın.
        en: Don't take food with your hands.
      - id: p61
        text: How would you like your eggs?
        tr: Yumurtanızı nasıl istersiniz?
        en: Fried, boiled or scrambled?
      - id: p62
        text: We're bringing more now.
        tr: Yenisini şimdi getiriyoruz.
        en: This dish will be refilled in a moment.
      - id: p63
        text: Dinner starts at seven.
        tr: Akşam yemeği yedide başlıyor.
        en: We serve the evening meal from 7:00.
      - id: p64
        text: The buffet closes in fifteen minutes.
        tr: Büfe on beş dakika sonra kapanıyor.
        en: You have a quarter of an hour to get food.
      - id: p65
        text: Room service! Where shall I put the tray?
        tr: Oda servisi! Tepsiyi nereye bırakayım?
        en: I have your order. Show me a place for it.
  - title:
      text: Delays and complaints
      tr: Gecikme ve şikâyet
    image: fluent-emoji-flat:hourglass-not-done
    phrases:
      - id: p66
        text: Your food is on its way.
        tr: Yemeğiniz birazdan geliyor.
        en: It will be here very soon.
      - id: p67
        text: I'm sorry for the delay. I'll check on your order.
        tr: Gecikme için özür dilerim. Siparişinize bakayım.
        en: I apologize, and I will ask the kitchen.
      - id: p68
        text: I'm sorry, I brought the wrong dish.
        tr: Özür dilerim, yanlış yemek getirdim.
        en: This isn't what you ordered.
      - id: p69
        text: I'll replace it right away.
        tr: Hemen değiştiriyorum.
        en: You will get a new one now.
      - id: p70
        text: I'm sorry it's cold. I'll bring a hot one.
        tr: Soğuk olduğu için özür dilerim, sıcağını getireyim.
        en: I apologize and will get a fresh plate.
      - id: p71
        text: Would you like something else instead?
        tr: Yerine başka bir şey ister misiniz?
        en: Can I bring a different dish?
      - id: p72
        text: I'm so sorry I spilled that. Let me clean it up.
        tr: Döktüğüm için çok özür dilerim. Hemen sileyim.
        en: I apologize for the mess and will wipe it.
  - title:
      text: The bill
      tr: Hesap
    image: illustrations:restaurant-bill
    phrases:
      - id: p73
        text: I'll bring the check.
        tr: Hesabı getireyim.
        en: I will get your bill.
        note:
          tr: İngiliz misafirler "bill" der.
          en: British guests say "bill".
      - id: p74
        text: Are you paying by card or in cash?
        tr: Kartla mı ödeyeceksiniz, nakit mi?
        en: How do you want to pay?
      - id: p75
        text: Together or separately?
        tr: Hesap birlikte mi, ayrı ayrı mı?
        en: One bill, or one for each person?
      - id: p76
        text: Shall I charge it to your room?
        tr: Oda hesabınıza yazayım mı?
        en: Do you want to pay when you check out?
      - id: p77
        text: That's included in the price.
        tr: Bu fiyata dâhil, ücretsiz.
        en: You don't pay more for it.
      - id: p78
        text: There's an extra charge for this dish.
        tr: Bu yemek ekstra ücretli.
        en: This one costs more money.
      - id: p79
        text: Could you sign here, please?
        tr: Şurayı imzalar mısınız lütfen?
        en: I need your signature.
      - id: p80
        text: I'll correct the bill.
        tr: Hesabı düzelteyim.
        en: I will fix the mistake on the check.
  - title:
      text: With the kitchen and the team
      tr: Mutfakla ve ekiple
    image: illustrations:kitchen-pass
    phrases:
      - id: p81
        text: Which tables are mine tonight?
        tr: Bu akşam hangi masalar bende, postam neresi?
        en: Where is my section?
      - id: p82
        text: How long for table five?
        tr: Beşinci masanın siparişi ne zaman çıkar?
        en: When will that table's food be ready?
      - id: p83
        text: This is an allergy order. No sesame.
        tr: Bu alerjili misafirin siparişi. Susam olmayacak.
        en: This guest must not eat sesame.
      - id: p84
        text: No onions, and the sauce on the side.
        tr: Soğansız olacak, sosu da ayrı.
        en: Leave out the onions and serve the sauce separately.
      - id: p85
        text: The guest sent this back.
        tr: Misafir bunu geri gönderdi.
        en: The guest didn't accept this dish.
      - id: p86
        text: Can you clear and set table eight?
        tr: Sekizinci masayı toplayıp kuver açar mısın?
        en: Please make that table ready for new guests.
      - id: p87
        text: We need more glasses and cutlery.
        tr: Bardak ve çatal bıçak takımı lazım.
        en: There aren't enough glasses, knives and forks.
      - id: p88
        text: This tablecloth needs changing.
        tr: Bu masa örtüsünün değişmesi lazım.
        en: The cloth on this table is dirty.
      - id: p89
        text: Table two wants to see the manager.
        tr: İkinci masa müdürle görüşmek istiyor.
        en: Those guests are asking for the boss.
