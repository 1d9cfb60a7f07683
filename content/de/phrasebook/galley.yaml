situations:
  - title:
      text: Mit dem Küchenchef
      tr: Şefle konuşurken
      en: With the chef
    image: illustrations:chef-hat
    phrases:
      - id: p1
        text: Ja, Chef, wird gemacht!
        tr: Tamam şefim, hemen yapıyorum!
        en: Yes, Chef, will do!
      - id: p2
        text: Auf welchem Posten arbeite ich heute?
        tr: Bugün hangi kısımda (istasyonda) çalışıyorum?
        en: Which section am I on today?
      - id: p3
        text: Was soll ich zuerst vorbereiten?
        tr: Önce neyi hazırlayayım?
        en: What should I prepare first?
      - id: p4
        text: Für wie viele Gäste kochen wir heute?
        tr: Bugün kaç kişilik yemek çıkarıyoruz?
        en: How many guests are we cooking for today?
      - id: p5
        text: Wie viele Portionen brauchen wir?
        tr: Kaç porsiyon lazım?
        en: How many portions do we need?
      - id: p6
        text: Bis wann muss das fertig sein?
        tr: Saat kaça kadar hazır olmalı?
        en: When does it have to be ready?
      - id: p7
        text: Wo finde ich das Rezept?
        tr: Tarif (reçete) nerede?
        en: Where can I find the recipe?
      - id: p8
        text: Können Sie das bitte probieren?
        tr: Tadına bakar mısınız?
        en: Can you taste this, please?
      - id: p9
        text: Meine Mise en place ist fertig.
        tr: Ön hazırlığım (mizanplas) bitti.
        en: My mise en place is done.
      - id: p10
        text: Ich schaffe das nicht rechtzeitig.
        tr: Yetiştiremiyorum.
        en: I won't get it done in time.
  - title:
      text: Vorbereiten
      tr: Hazırlık
      en: Prep
    image: illustrations:cutting-board
    phrases:
      - id: p11
        text: 'Wie soll ich das schneiden: in Würfel oder in Scheiben?'
        tr: 'Nasıl doğrayayım (keseyim): küp küp mü, dilim dilim mi?'
        en: 'How should I cut this: diced or sliced?'
      - id: p12
        text: Ist das fein genug?
        tr: Yeterince ince olmuş mu?
        en: Is this fine enough?
      - id: p13
        text: Soll ich die Kartoffeln schälen?
        tr: Patatesleri soyayım mı?
        en: Shall I peel the potatoes?
      - id: p14
        text: Die Zwiebeln sind geschnitten.
        tr: Soğanları doğradım.
        en: The onions are chopped.
      - id: p15
        text: Ich habe das Gemüse und den Salat gewaschen.
        tr: Sebzeleri ve yeşilliği yıkadım.
        en: I have washed the vegetables and the lettuce.
      - id: p16
        text: Wie viel Gramm pro Portion?
        tr: Bir porsiyon kaç gram?
        en: How many grams per portion?
      - id: p17
        text: Das Fleisch ist schon mariniert.
        tr: Et marine edildi.
        en: The meat is already marinated.
      - id: p18
        text: Der Fisch ist noch gefroren.
        tr: Balık hâlâ donuk, çözülmemiş.
        en: The fish is still frozen.
      - id: p19
        text: Der Teig muss noch ruhen.
        tr: Hamurun biraz daha dinlenmesi lazım.
        en: The dough still has to rest.
  - title:
      text: Am Herd
      tr: Ocak başında
      en: At the stove
    image: illustrations:stove
    phrases:
      - id: p20
        text: Auf wie viel Grad soll ich den Ofen stellen?
        tr: Fırını kaç dereceye ayarlayayım?
        en: What temperature should I set the oven to?
      - id: p21
        text: Wie lange muss das garen?
        tr: Bu kaç dakika pişecek?
        en: How long does this have to cook?
      - id: p22
        text: Das Wasser kocht.
        tr: Su kaynadı.
        en: The water is boiling.
      - id: p23
        text: Soll ich das braten, grillen oder frittieren?
        tr: Tavada mı pişireyim, ızgara mı yapayım, fritözde mi kızartayım?
        en: Shall I pan-fry, grill or deep-fry this?
      - id: p24
        text: Das Hähnchen ist noch nicht gar.
        tr: Tavuk daha pişmedi, içi çiğ.
        en: The chicken isn't cooked yet.
      - id: p25
        text: Stell bitte die Hitze kleiner.
        tr: Ocağın altını kısar mısın?
        en: Please turn down the heat.
      - id: p26
        text: Kannst du kurz die Soße umrühren?
        tr: Sosu biraz karıştırır mısın?
        en: Can you stir the sauce for a moment?
      - id: p27
        text: Da fehlt noch Salz.
        tr: Tuzu az olmuş.
        en: It needs more salt.
      - id: p28
        text: Die Suppe ist zu salzig.
        tr: Çorba çok tuzlu olmuş.
        en: The soup is too salty.
      - id: p29
        text: Das ist angebrannt, ich mache es neu.
        tr: Yandı, dibi tuttu; yeniden yapıyorum.
        en: It's burned, I'll make it again.
      - id: p30
        text: Das Öl muss gewechselt werden.
        tr: Yağın değişmesi lazım.
        en: The oil needs changing.
  - title:
      text: Am Pass
      tr: Servis sırasında
      en: At the pass
    image: illustrations:kitchen-pass
    phrases:
      - id: p31
        text: Service, bitte! Die Bestellung ist fertig.
        tr: Servis! Sipariş hazır.
        en: Service, please! The order is ready.
      - id: p32
        text: Noch zwei Minuten!
        tr: İki dakikaya çıkıyor!
        en: Two more minutes!
      - id: p33
        text: Für welchen Tisch ist das?
        tr: Bu hangi masanın?
        en: Which table is this for?
      - id: p34
        text: Was steht auf dem Bon?
        tr: Sipariş fişinde ne yazıyor?
        en: What does the ticket say?
      - id: p35
        text: Soll das Steak medium oder durch sein?
        tr: Et orta mı pişecek, iyi mi?
        en: Should the steak be medium or well done?
      - id: p36
        text: Kann ich anrichten?
        tr: Tabaklayabilir miyim?
        en: Can I plate up?
      - id: p37
        text: Die Beilage kommt sofort.
        tr: Garnitür hemen geliyor.
        en: The side is coming right up.
      - id: p38
        text: Der Lachs ist aus.
        tr: Somon bitti, kalmadı.
        en: We're out of salmon.
      - id: p39
        text: Wir haben nur noch drei Portionen.
        tr: Sadece üç porsiyon kaldı.
        en: We only have three portions left.
      - id: p40
        text: Welche Allergie hat der Gast?
        tr: Misafirin neye alerjisi var?
        en: What allergy does the guest have?
      - id: p41
        text: Das ist der glutenfreie Teller. Bitte getrennt tragen.
        tr: Glütensiz tabak bu. Lütfen ayrı götür.
        en: This is the gluten-free plate. Please carry it separately.
  - title:
      text: Warnen
      tr: Uyarılar
      en: Warnings
    image: fluent-emoji-flat:warning
    phrases:
      - id: p42
        text: Vorsicht, heiß!
        tr: Dikkat, sıcak!
        en: Careful, hot!
      - id: p43
        text: Achtung, hinter dir!
        tr: Dikkat, arkandayım!
        en: Behind you!
      - id: p44
        text: Vorsicht, scharfes Messer!
        tr: Dikkat, bıçak keskin!
        en: Careful, sharp knife!
      - id: p45
        text: Geh zur Seite, ich öffne den Ofen!
        tr: Kenara çekil, fırını açıyorum!
        en: Step aside, I'm opening the oven!
      - id: p46
        text: Hier ist Öl auf dem Boden.
        tr: Yere yağ dökülmüş.
        en: There is oil on the floor here.
      - id: p47
        text: Ich habe mir die Hand verbrannt.
        tr: Elimi yaktım, elim yandı.
        en: I've burned my hand.
      - id: p48
        text: Das Fett brennt! Kein Wasser!
        tr: Yağ tutuştu! Su dökmeyin!
        en: The fat is on fire! No water!
      - id: p49
        text: Es riecht nach Gas.
        tr: Gaz kokusu var.
        en: I smell gas.
      - id: p50
        text: Mach den Herd aus!
        tr: Ocağı kapat!
        en: Turn off the stove!
  - title:
      text: Lager und Temperatur
      tr: Depo ve sıcaklık
      en: Storage and temperature
    image: illustrations:walk-in-fridge
    phrases:
      - id: p51
        text: Ich hole es aus dem Kühlhaus.
        tr: Soğuk odadan (depodan) getireyim.
        en: I'll get it from the walk-in.
      - id: p52
        text: Kommt das in den Kühlschrank oder in den Tiefkühler?
        tr: Bunu buzdolabına mı koyayım, dondurucuya mı?
        en: Does this go in the fridge or the freezer?
      - id: p53
        text: Wir haben keine Milch und keine Eier mehr.
        tr: Süt ve yumurta kalmadı.
        en: We're out of milk and eggs.
      - id: p54
        text: Wir müssen Mehl und Butter bestellen.
        tr: Un ve tereyağı sipariş etmemiz lazım.
        en: We need to order flour and butter.
      - id: p55
        text: Die Lieferung ist da, aber eine Kiste fehlt.
        tr: Mal (malzeme) geldi ama bir kasa eksik.
        en: The delivery is here, but one crate is missing.
      - id: p56
        text: Das Haltbarkeitsdatum ist abgelaufen.
        tr: Son kullanma tarihi geçmiş.
        en: It's past its date.
      - id: p57
        text: Das ist verdorben. Soll ich es wegwerfen?
        tr: Bu bozulmuş. Atayım mı?
        en: This has gone bad. Shall I throw it away?
      - id: p58
        text: Ich habe alles abgedeckt und beschriftet.
        tr: Hepsinin üstünü kapatıp etiketledim.
        en: I have covered and labeled everything.
      - id: p59
        text: Ich habe die Temperatur gemessen und eingetragen.
        tr: Sıcaklığı (dereceyi) ölçüp çizelgeye yazdım.
        en: I have measured and logged the temperature.
      - id: p60
        text: Der Kühlschrank kühlt nicht richtig.
        tr: Buzdolabı iyi soğutmuyor.
        en: The fridge isn't cooling properly.
  - title:
      text: Geräte und Abwasch
      tr: Ekipman ve bulaşık
      en: Equipment and dishes
    image: illustrations:dishwasher
    phrases:
      - id: p61
        text: Ich brauche eine saubere Pfanne.
        tr: Temiz bir tava lazım.
        en: I need a clean pan.
      - id: p62
        text: Wo ist der große Topf?
        tr: Büyük tencere nerede?
        en: Where is the big pot?
      - id: p63
        text: Gib mir bitte die Kelle.
        tr: Kepçeyi uzatır mısın?
        en: Please pass me the ladle.
      - id: p64
        text: Das Messer ist stumpf. Wo kann ich es schärfen?
        tr: Bıçak kör, kesmiyor. Nerede bileyebilirim?
        en: The knife is blunt. Where can I sharpen it?
      - id: p65
        text: Welches Brett nehme ich für rohes Fleisch?
        tr: Çiğ et için hangi kesme tahtasını kullanayım?
        en: Which board do I use for raw meat?
      - id: p66
        text: Wir brauchen mehr Teller.
        tr: Tabak lazım, tabak yetmiyor.
        en: We need more plates.
      - id: p67
        text: Wo gibt es Handschuhe, Schürzen und Haarnetze?
        tr: Eldiven, önlük ve bone nerede?
        en: Where are the gloves, aprons and hairnets?
      - id: p68
        text: Am Waschbecken fehlen Seife und Papier.
        tr: Lavaboda sabun ve kâğıt havlu bitmiş.
        en: The sink has no soap or paper towels.
      - id: p69
        text: Die Spülmaschine ist defekt.
        tr: Bulaşık makinesi arızalı, çalışmıyor.
        en: The dishwasher is out of order.
      - id: p70
        text: Ich spüle das Geschirr.
        tr: Bulaşıkları ben yıkarım.
        en: I'll wash the dishes.
      - id: p71
        text: Die Arbeitsfläche ist gereinigt und desinfiziert.
        tr: Tezgâhı temizleyip dezenfekte ettim.
        en: The work surface is cleaned and sanitized.
      - id: p72
        text: Ich bringe den Müll weg.
        tr: Çöpü çıkarıyorum.
        en: I'll take out the trash.
  - title:
      text: Vor dem Gast
      tr: Büfede misafirle
      en: In front of guests
    image: illustrations:chafing-dish
    phrases:
      - id: p73
        text: Was darf ich Ihnen geben?
        tr: Ne vereyim, hangisinden istersiniz?
        en: What can I serve you?
      - id: p74
        text: Was möchten Sie in Ihr Omelett?
        tr: Omletinizin içine ne istersiniz?
        en: What would you like in your omelet?
      - id: p75
        text: Reicht das, oder darf es etwas mehr sein?
        tr: Yeterli mi, biraz daha koyayım mı?
        en: Is that enough, or would you like a little more?
      - id: p76
        text: Das ist Lamm, kein Schweinefleisch.
        tr: Bu kuzu eti, domuz eti değil.
        en: This is lamb, not pork.
      - id: p77
        text: Das ist nicht scharf.
        tr: Bu acı değil.
        en: This isn't spicy.
      - id: p78
        text: Ich schaue in der Allergenliste nach.
        tr: İçinde ne olduğuna alerjen listesinden bakayım.
        en: I'll check the allergen list.
      - id: p79
        text: Ich mache es frisch für Sie.
        tr: Size taze taze hazırlayayım.
        en: I'll make it fresh for you.
      - id: p80
        text: Lassen Sie es sich schmecken!
        tr: Afiyet olsun!
        en: Enjoy your meal!
