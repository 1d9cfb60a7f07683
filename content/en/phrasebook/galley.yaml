situations:
  - title:
      text: Taking instructions
      tr: Talimat alırken
    image: illustrations:chef-hat
    phrases:
      - id: p1
        text: Yes, Chef! Right away.
        tr: Tamam şefim! Hemen.
        en: I heard you and will do it now.
      - id: p2
        text: What's on the prep list today?
        tr: Bugün hazırlık listesinde ne var, ne hazırlayayım?
        en: What do I need to get ready?
      - id: p3
        text: Which station am I on?
        tr: Hangi bölümde (istasyonda) çalışıyorum?
        en: Where do I work today?
      - id: p4
        text: How many portions do we need?
        tr: Kaç porsiyon (kaç kişilik) lazım?
        en: For how many people am I cooking?
      - id: p5
        text: When do you need it?
        tr: Ne zamana hazır olsun?
        en: What is my time limit?
      - id: p6
        text: How should I cut this?
        tr: Bunu nasıl keseyim (doğrayayım)?
        en: What shape do you want?
      - id: p7
        text: Sliced or diced?
        tr: Dilim mi olsun, küp küp mü?
        en: Flat pieces or small cubes?
      - id: p8
        text: Is this thin enough?
        tr: Bu incelik yeterli mi?
        en: Is this the right thickness?
      - id: p9
        text: Should I peel the potatoes?
        tr: Patatesleri soyayım mı?
        en: Do you want the skins off?
      - id: p10
        text: How many grams should I add?
        tr: Ne kadar koyayım, kaç gram?
        en: Tell me the amount.
      - id: p11
        text: Can I see the recipe?
        tr: Tarife (reçeteye) bakabilir miyim?
        en: I want to read how it is made.
      - id: p12
        text: I've washed and chopped the vegetables.
        tr: Sebzeleri yıkayıp doğradım.
        en: The vegetables are clean and cut.
      - id: p13
        text: My station is ready.
        tr: Hazırlığım bitti, tezgâhım hazır.
        en: My mise en place is done.
  - title:
      text: Cooking
      tr: Pişirirken
    image: fluent-emoji-flat:cooking
    phrases:
      - id: p14
        text: What temperature should the oven be?
        tr: Fırın kaç derece olsun?
        en: How hot do I set the oven?
      - id: p15
        text: How long should it cook?
        tr: Ne kadar pişecek, kaç dakika?
        en: Tell me the cooking time.
      - id: p16
        text: Should I fry it or grill it?
        tr: Kızartayım mı, ızgara mı yapayım?
        en: In oil or on the grill?
      - id: p17
        text: The water is boiling.
        tr: Su kaynıyor.
        en: The water has reached 100 degrees.
      - id: p18
        text: The oil isn't hot enough yet.
        tr: Yağ henüz kızmadı.
        en: The oil needs more time to heat.
      - id: p19
        text: Turn down the heat, please.
        tr: Ocağın altını kısar mısın?
        en: Make the stove less hot.
      - id: p20
        text: Can you watch this pan for me?
        tr: Şu tavaya göz kulak olur musun?
        en: Please don't let this burn.
      - id: p21
        text: Could you taste this, Chef?
        tr: Şefim, tadına bakar mısınız?
        en: Please try it and tell me if it's good.
      - id: p22
        text: It needs more salt.
        tr: Tuzu az, biraz daha tuz lazım.
        en: It isn't salty enough.
      - id: p23
        text: The sauce is too thick.
        tr: Sos fazla koyu.
        en: It needs more liquid.
      - id: p24
        text: It's still raw inside.
        tr: İçi hâlâ çiğ, pişmemiş.
        en: The middle isn't cooked.
      - id: p25
        text: It's burnt. I'll make it again.
        tr: Yandı, yeniden yapıyorum.
        en: I cooked it too long and will start over.
  - title:
      text: During service
      tr: Servis sırasında
    image: illustrations:kitchen-pass
    phrases:
      - id: p26
        text: Heard! Two salmon, one steak.
        tr: Anlaşıldı! İki somon, bir biftek.
        en: I got the order and am repeating it.
        note:
          tr: Siparişi her zaman yüksek sesle tekrarlayın.
          en: Always call the order back.
      - id: p27
        text: Two more minutes, Chef.
        tr: İki dakikaya hazır şefim.
        en: It is almost done.
      - id: p28
        text: Order up! Table six is ready.
        tr: Sipariş hazır! Altıncı masa çıkıyor.
        en: Waiters can take this food now.
      - id: p29
        text: How many all day?
        tr: Toplam kaç tane oldu?
        en: What is the total on all the tickets?
      - id: p30
        text: I'm falling behind. I need a hand.
        tr: Yetiştiremiyorum, yardım lazım.
        en: I have too many orders.
      - id: p31
        text: Only three portions left.
        tr: Yalnızca üç porsiyon kaldı.
        en: We can serve three more.
      - id: p32
        text: We're out of sea bass.
        tr: Levrek bitti, kalmadı.
        en: There is no more of that fish.
        note:
          tr: Amerikan mutfaklarında "eighty-six the sea bass" da denir.
          en: American cooks also say "eighty-six the sea bass".
      - id: p33
        text: I need clean plates.
        tr: Temiz tabak lazım.
        en: Bring me plates, please.
      - id: p34
        text: What goes with this dish?
        tr: Bu tabağın garnitürü ne?
        en: Which side and garnish do I add?
      - id: p35
        text: The buffet needs more rice.
        tr: Büfeye pilav takviyesi lazım.
        en: The rice on the buffet is almost gone.
      - id: p36
        text: Why did it come back?
        tr: Tabak neden geri geldi?
        en: What didn't the guest like?
  - title:
      text: Warnings and accidents
      tr: Uyarılar ve kazalar
    image: fluent-emoji-flat:warning
    phrases:
      - id: p37
        text: Behind you!
        tr: Arkandayım, dikkat!
        en: I am passing at your back.
      - id: p38
        text: Hot pan, coming through!
        tr: Sıcak geliyor, yol verin!
        en: Move, I am carrying something hot!
      - id: p39
        text: Careful, sharp knife!
        tr: Dikkat, bıçak keskin!
        en: Watch out for the blade!
      - id: p40
        text: Don't touch that. It's hot!
        tr: Dokunma, sıcak!
        en: That will burn you!
      - id: p41
        text: There's oil on the floor.
        tr: Yere yağ döküldü.
        en: The floor is slippery here.
      - id: p42
        text: This is heavy. Can we lift it together?
        tr: Bu ağır, birlikte kaldıralım mı?
        en: I can't carry it alone.
      - id: p43
        text: I cut my finger. I need a bandage.
        tr: Parmağımı (elimi) kestim. Yara bandı lazım.
        en: My finger is bleeding.
      - id: p44
        text: I burned my hand.
        tr: Elimi yaktım. (Elim yandı.)
        en: Something hot hurt my hand.
      - id: p45
        text: The pan is on fire! No water!
        tr: Tava alev aldı! Su dökmeyin!
        en: The oil is burning, and water makes it worse!
      - id: p46
        text: Shut off the power and get the fire blanket!
        tr: Elektriği kesin, yangın battaniyesini getirin!
        en: Turn everything off and bring the cover for fires!
      - id: p47
        text: I smell gas.
        tr: Gaz kokusu var.
        en: I think gas is leaking.
  - title:
      text: Tools and machines
      tr: Araç gereç ve makineler
    image: fluent-emoji-flat:kitchen-knife
    phrases:
      - id: p48
        text: Can I borrow your knife?
        tr: Bıçağını ödünç alabilir miyim?
        en: May I use your knife for a moment?
      - id: p49
        text: This knife needs sharpening.
        tr: Bu bıçak kör, bilenmesi lazım.
        en: It doesn't cut well.
      - id: p50
        text: Which cutting board is for chicken?
        tr: Tavuk için hangi kesme tahtası kullanılıyor?
        en: What color board do I use for poultry?
      - id: p51
        text: I need a bigger pot.
        tr: Daha büyük bir tencere lazım.
        en: This one is too small.
      - id: p52
        text: Pass me the ladle, please.
        tr: Kepçeyi uzatır mısın?
        en: Give me the big soup spoon.
      - id: p53
        text: Where are the pans and trays?
        tr: Tavalar ve tepsiler nerede?
        en: I am looking for things to fry and bake in.
      - id: p54
        text: Is this oven free?
        tr: Bu fırın boş mu, kullanabilir miyim?
        en: Is anyone using it?
      - id: p55
        text: The oven isn't heating up.
        tr: Fırın ısınmıyor, çalışmıyor.
        en: It stays cold.
      - id: p56
        text: The dishwasher has stopped working.
        tr: Bulaşık makinesi bozuldu.
        en: The machine for dishes is broken.
  - title:
      text: Storage and deliveries
      tr: Depo ve mal kabul
    image: illustrations:walk-in-fridge
    phrases:
      - id: p57
        text: I'll get it from the walk-in.
        tr: Soğuk odadan (depodan) getireyim.
        en: I will bring it from the big fridge.
      - id: p58
        text: Should this go in the fridge or the freezer?
        tr: Bunu buzdolabına mı koyayım, dondurucuya mı?
        en: Do we keep it cold or frozen?
      - id: p59
        text: We're running low on eggs and butter.
        tr: Yumurta ve tereyağı azaldı.
        en: They are almost finished.
      - id: p60
        text: We need to order onions and tomatoes.
        tr: Soğan ve domates sipariş etmemiz lazım.
        en: Please buy more of these vegetables.
      - id: p61
        text: I've labeled and dated everything.
        tr: Hepsini etiketledim, tarihini yazdım.
        en: Every container shows its name and day.
      - id: p62
        text: This has no label. When was it made?
        tr: Bunun etiketi yok. Ne zaman yapıldı?
        en: I can't see how old this is.
      - id: p63
        text: This is past its date.
        tr: Bunun son kullanma tarihi geçmiş.
        en: It has expired.
      - id: p64
        text: It smells bad. Should I throw it away?
        tr: Kötü kokuyor, bozulmuş. Atayım mı?
        en: I think it is spoiled.
      - id: p65
        text: The meat is still frozen.
        tr: Et hâlâ donuk, çözülmemiş.
        en: It hasn't thawed yet.
      - id: p66
        text: Two boxes are missing from the delivery.
        tr: Gelen malda iki koli eksik.
        en: We got two boxes too few.
  - title:
      text: Temperatures and allergens
      tr: Sıcaklık ve alerjenler
    image: illustrations:probe-thermometer
    phrases:
      - id: p67
        text: Where's the thermometer?
        tr: Termometre nerede?
        en: I need to measure the temperature.
      - id: p68
        text: The core temperature is seventy-four degrees.
        tr: İç sıcaklık yetmiş dört derece.
        en: It is 74 °C in the middle.
      - id: p69
        text: I've checked the temperatures and filled in the log.
        tr: Sıcaklıkları ölçüp çizelgeye yazdım.
        en: The readings are written down.
      - id: p70
        text: The fridge is too warm.
        tr: Buzdolabı soğutmuyor.
        en: It isn't keeping the food cold.
      - id: p71
        text: How long has this been out?
        tr: Bu ne zamandır dışarıda?
        en: When did it leave the fridge?
      - id: p72
        text: I'm putting it in the blast chiller.
        tr: Şok soğutucuya koyuyorum.
        en: I will cool it fast in the machine.
      - id: p73
        text: What is the guest allergic to?
        tr: Misafirin neye alerjisi var?
        en: Which food must I leave out?
      - id: p74
        text: This contains gluten and milk.
        tr: Bunun içinde glüten ve süt var.
        en: It has wheat and dairy in it.
      - id: p75
        text: This is the allergy plate. Keep it separate.
        tr: Bu alerjili misafirin tabağı, ayrı tutun.
        en: Don't let other food touch this dish.
      - id: p76
        text: Keep the raw meat away from the salad.
        tr: Çiğ eti salatadan uzak tut.
        en: Uncooked meat must not be near ready food.
  - title:
      text: Cleaning
      tr: Temizlik ve bulaşık
    image: fluent-emoji-flat:sponge
    phrases:
      - id: p77
        text: I'll wash my hands and change my gloves.
        tr: Ellerimi yıkayıp eldivenimi değiştireyim.
        en: I need clean hands and new gloves first.
      - id: p78
        text: I need a clean apron and a hairnet.
        tr: Temiz önlük ve bone lazım.
        en: Please give me fresh things to wear.
      - id: p79
        text: I've cleaned and sanitized the counter.
        tr: Tezgâhı temizleyip dezenfekte ettim.
        en: The work table is safe to use.
      - id: p80
        text: I'll wash the dishes.
        tr: Bulaşıkları ben yıkarım.
        en: I will clean the plates and pots.
      - id: p81
        text: These are still dirty.
        tr: Bunlar hâlâ kirli.
        en: They need another wash.
      - id: p82
        text: We need more detergent.
        tr: Deterjan bitti, biraz daha deterjan lazım.
        en: We have run out of dish soap.
      - id: p83
        text: The sink is clogged.
        tr: Evye (lavabo) tıkandı.
        en: The water won't go down.
      - id: p84
        text: I'll take out the garbage and mop the floor.
        tr: Çöpü çıkarıp yerleri sileyim.
        en: I will empty the bins and wash the floor.
      - id: p85
        text: Which bin does this go in?
        tr: Bu hangi çöp kutusuna atılıyor?
        en: How do I sort this waste?
  - title:
      text: Cooking for guests
      tr: Büfede misafirle
    image: illustrations:buffet
    phrases:
      - id: p86
        text: What can I make for you?
        tr: Size ne hazırlayayım?
        en: Tell me what to cook.
      - id: p87
        text: What would you like in your omelet?
        tr: Omletinizin içine ne istersiniz?
        en: Choose the things for your eggs.
      - id: p88
        text: Is this enough, or a little more?
        tr: Bu kadar yeter mi, biraz daha koyayım mı?
        en: Do you want a bigger portion?
      - id: p89
        text: This is lamb, and that's beef.
        tr: Bu kuzu eti, şu da dana eti.
        en: These are the two kinds of meat.
      - id: p90
        text: Do you have an allergy? I'll ask the chef.
        tr: Alerjiniz var mı? Şefe sorayım.
        en: If a food makes you sick, I will check first.
      - id: p91
        text: It's ready. Enjoy!
        tr: Hazır, afiyet olsun!
        en: Here is your food.
