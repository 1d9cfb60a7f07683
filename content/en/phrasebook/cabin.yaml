situations:
  - title:
      text: At the door
      tr: Kapıda
    image: fluent-emoji-flat:door
    phrases:
      - id: p1
        text: Housekeeping! May I come in?
        tr: Kat hizmetleri! Girebilir miyim?
        en: I am the cleaner. Is it okay to enter?
        note:
          tr: Kapıyı çalın, seslenin ve yanıt için bekleyin.
          en: Knock, call out and wait for an answer.
      - id: p2
        text: May I clean your room now?
        tr: Odanızı şimdi temizleyebilir miyim?
        en: Is this a good time for cleaning?
        note:
          tr: Gemide "room" yerine "cabin" ya da "stateroom" denir.
          en: On a ship, say "cabin" or "stateroom".
      - id: p3
        text: I'll come back later.
        tr: Daha sonra tekrar gelirim.
        en: I will return at another time.
      - id: p4
        text: What time should I come back?
        tr: Saat kaçta geleyim, ne zaman müsaitsiniz?
        en: When is good for you?
      - id: p5
        text: Would you like service today?
        tr: Bugün temizlik ister misiniz?
        en: Do you want me to clean today?
      - id: p6
        text: I'm your cabin steward.
        tr: Ben kabin görevlinizim.
        en: I look after your room on this ship.
      - id: p7
        text: I'll be finished in ten minutes.
        tr: On dakikaya bitiririm.
        en: I need ten more minutes.
      - id: p8
        text: You can stay while I clean.
        tr: Ben temizlerken odada kalabilirsiniz.
        en: You don't have to go out.
      - id: p9
        text: Your room is clean and ready.
        tr: Odanız temizlendi, hazır.
        en: I have finished your room.
      - id: p10
        text: The do not disturb sign was on your door.
        tr: Kapınızda "rahatsız etmeyin" kartı asılıydı.
        en: I didn't come in because of the sign.
      - id: p11
        text: Are you checking out today?
        tr: Bugün çıkış yapıyor musunuz?
        en: Is this your last day?
      - id: p12
        text: Sorry, I can't open the door for you.
        tr: Üzgünüm, size kapıyı açamam.
        en: I must not let anyone into a room.
      - id: p13
        text: The front desk can give you a new key.
        tr: Resepsiyon size yeni anahtar kartı verebilir.
        en: Ask reception for another card.
  - title:
      text: Towels and toiletries
      tr: Havlu ve banyo malzemeleri
    image: illustrations:towel
    phrases:
      - id: p14
        text: I'll bring you fresh towels.
        tr: Size temiz havlu getireyim.
        en: I will get clean towels for you.
      - id: p15
        text: Shall I change the towels?
        tr: Havluları değiştireyim mi?
        en: Do you want new towels?
      - id: p16
        text: How many do you need?
        tr: Kaç tane lazım?
        en: Tell me the number that you want.
      - id: p17
        text: Please leave used towels on the floor.
        tr: Kirli havluları lütfen yere bırakın.
        en: I change the towels that are on the floor.
      - id: p18
        text: You can get beach towels at the pool.
        tr: Plaj havlularını havuz başından alabilirsiniz.
        en: The pool staff give out towels for swimming.
      - id: p19
        text: I'll get you more toilet paper.
        tr: Tuvalet kâğıdı getireyim.
        en: I will bring another roll.
      - id: p20
        text: Do you need shampoo, soap or shower gel?
        tr: Şampuan, sabun ya da duş jeli lazım mı?
        en: Should I bring things for washing?
      - id: p21
        text: Would you like a bathrobe and slippers?
        tr: Bornoz ve terlik ister misiniz?
        en: Shall I bring a robe and soft shoes?
      - id: p22
        text: I can bring you a toothbrush and toothpaste.
        tr: Diş fırçası ve diş macunu getirebilirim.
        en: We have things for cleaning your teeth.
      - id: p23
        text: The hair dryer is in the drawer.
        tr: Saç kurutma makinesi çekmecede.
        en: Open the drawer to find the dryer.
  - title:
      text: The bed
      tr: Yatak
    image: fluent-emoji-flat:bed
    phrases:
      - id: p24
        text: Shall I make the bed?
        tr: Yatağı yapayım (toplayayım) mı?
        en: Do you want me to tidy the bed?
      - id: p25
        text: Would you like me to change the sheets?
        tr: Çarşafları değiştirmemi ister misiniz?
        en: Do you want clean bed linen?
      - id: p26
        text: I've changed the sheets and the duvet cover.
        tr: Çarşafları ve nevresimi değiştirdim.
        en: All the bed linen is clean.
      - id: p27
        text: Would you like an extra pillow?
        tr: Fazladan yastık ister misiniz?
        en: Do you want one more pillow?
      - id: p28
        text: I'll bring you another blanket.
        tr: Bir battaniye daha getireyim.
        en: I will get one more warm cover.
      - id: p29
        text: Would you like the beds together or apart?
        tr: Yatakları birleştireyim mi, ayırayım mı?
        en: Do you want one big bed or two small ones?
      - id: p30
        text: Where would you like the crib?
        tr: Bebek yatağını nereye koyayım?
        en: Show me the place for the baby's bed.
      - id: p31
        text: I'll open the sofa bed this evening.
        tr: Çekyatı (ek yatağı) bu akşam açarım.
        en: The extra bed will be ready tonight.
      - id: p32
        text: May I turn down your bed?
        tr: Yatağınızı gece için hazırlayabilir miyim?
        en: Can I get the bed ready for sleeping?
  - title:
      text: Around the room
      tr: Odada
    image: illustrations:ship-cabin
    phrases:
      - id: p33
        text: May I empty the trash?
        tr: Çöpü alabilir miyim?
        en: Can I take the rubbish away?
      - id: p34
        text: Can I throw this away?
        tr: Bunu atabilir miyim?
        en: Is this trash?
      - id: p35
        text: May I move your things?
        tr: Eşyalarınızı kenara alabilir miyim?
        en: Can I put these in another place?
      - id: p36
        text: Is it okay if I vacuum now?
        tr: Şimdi süpürgeyi çalıştırsam, yeri süpürsem olur mu?
        en: Can I clean the carpet? It will be noisy.
      - id: p37
        text: I'll just clean the bathroom.
        tr: Yalnızca banyoyu temizleyeyim.
        en: I will do the shower and toilet and nothing else.
      - id: p38
        text: Shall I close the curtains?
        spokenText: Shall I cloze the curtains?
        tr: Perdeleri kapatayım mı?
        en: Do you want the window covered?
      - id: p39
        text: May I open the window?
        tr: Pencereyi açıp odayı havalandırabilir miyim?
        en: Can I let fresh air in?
      - id: p40
        text: You can adjust the air conditioning here.
        tr: Klimayı buradan ayarlayabilirsiniz.
        en: This makes the room warmer or cooler.
      - id: p41
        text: The safe is in the closet.
        tr: Kasa dolabın içinde.
        en: The locked box is in the wardrobe.
      - id: p42
        text: Your life jackets are under the bed.
        tr: Can yelekleriniz yatağın altında.
        en: Look below the bed for the safety vests.
      - id: p43
        text: Please keep the balcony door closed.
        tr: Lütfen balkon kapısını kapalı tutun.
        en: Don't leave the outside door open.
      - id: p44
        text: Please put only toilet paper in the toilet.
        tr: Lütfen klozete tuvalet kâğıdından başka bir şey atmayın.
        en: Other things block the pipes.
      - id: p45
        text: Please leave your luggage outside the door tonight.
        tr: Lütfen valizlerinizi bu gece kapının önüne bırakın.
        en: Put your suitcases in the hallway this evening.
  - title:
      text: Minibar and laundry
      tr: Minibar ve çamaşır
    image: illustrations:laundry-bag
    phrases:
      - id: p46
        text: May I check and refill the minibar?
        tr: Minibarı kontrol edip doldurabilir miyim?
        en: Can I put new drinks in the small fridge?
      - id: p47
        text: The water is free of charge.
        tr: Su ücretsizdir.
        en: You don't pay for the water.
      - id: p48
        text: There is a charge for the minibar.
        tr: Minibar ücretlidir.
        en: These drinks and snacks cost money.
      - id: p49
        text: I'll bring some water and ice.
        tr: Su ve buz getireyim.
        en: I will get you drinking water and ice cubes.
      - id: p50
        text: Would you like more tea and coffee?
        tr: Çay ve kahve bırakayım mı?
        en: Shall I leave more for hot drinks?
      - id: p51
        text: Do you have any laundry?
        tr: Yıkanacak çamaşırınız var mı?
        en: Are there clothes to wash?
      - id: p52
        text: Please put it in this bag and fill out the list.
        tr: Lütfen bu torbaya koyup listeyi doldurun.
        en: Bag the clothes and write what they are.
      - id: p53
        text: Your laundry will be ready tomorrow.
        tr: Çamaşırlarınız yarın hazır olur.
        en: You get the clean clothes back tomorrow.
      - id: p54
        text: Would you like this ironed?
        tr: Bunun ütülenmesini ister misiniz?
        en: Should we press it?
      - id: p55
        text: I'll bring more hangers.
        tr: Askı getireyim.
        en: I will get more things to hang clothes on.
  - title:
      text: Something is broken
      tr: Arıza bildirmek
    image: fluent-emoji-flat:wrench
    phrases:
      - id: p56
        text: I'll call maintenance right away.
        tr: Hemen teknik servise haber veriyorum.
        en: I will ask a technician to come.
      - id: p57
        text: Someone will come and repair it today.
        tr: Bugün biri gelip tamir edecek.
        en: It will be fixed today.
      - id: p58
        text: The toilet is clogged and won't flush.
        tr: Tuvalet tıkalı, sifon çalışmıyor.
        en: The toilet is blocked.
      - id: p59
        text: The faucet is leaking.
        tr: Musluk su akıtıyor, damlatıyor.
        en: Water is dripping from the tap.
      - id: p60
        text: The shower isn't draining.
        tr: Duşun gideri tıkalı, su gitmiyor.
        en: The water stays in the shower.
      - id: p61
        text: There's no hot water.
        tr: Sıcak su yok.
        en: The water is only cold.
      - id: p62
        text: The air conditioning isn't working.
        tr: Klima çalışmıyor, bozuk.
        en: The room doesn't get cool.
      - id: p63
        text: A light bulb has burned out.
        tr: Ampul patlamış, lamba yanmıyor.
        en: One light doesn't work.
      - id: p64
        text: The TV remote needs new batteries.
        tr: Televizyon kumandasının pili bitmiş.
        en: The remote control has no power.
      - id: p65
        text: There's a stain on the carpet.
        tr: Halıda leke var.
        en: The floor covering has a dirty mark.
      - id: p66
        text: I'm sorry, I'll clean it again now.
        tr: Özür dilerim, hemen yeniden temizliyorum.
        en: I apologize and will do it a second time.
  - title:
      text: Lost and found
      tr: Kayıp eşya
    image: illustrations:lost-and-found-box
    phrases:
      - id: p67
        text: I found this in the room.
        tr: Bunu odada buldum.
        en: This was left in the room.
      - id: p68
        text: The guest left a phone behind.
        tr: Misafir telefonunu unutmuş.
        en: There is a forgotten phone.
      - id: p69
        text: Excuse me, is this yours?
        tr: Affedersiniz, bu sizin mi?
        en: Does this belong to you?
      - id: p70
        text: I haven't seen it, but I'll look.
        tr: Görmedim ama bakayım.
        en: I don't know where it is. I will search.
      - id: p71
        text: I handed it in to lost and found.
        tr: Kayıp eşya bürosuna teslim ettim.
        en: I gave it to the office for lost things.
      - id: p72
        text: I didn't touch anything.
        tr: Hiçbir şeye dokunmadım.
        en: I left everything as it was.
  - title:
      text: With your supervisor
      tr: Kat şefiyle
    image: illustrations:head-housekeeper
    phrases:
      - id: p73
        text: Which rooms do I have today?
        tr: Bugün hangi odalar bende?
        en: Tell me my rooms for this shift.
      - id: p74
        text: Which room should I do first?
        tr: Önce hangi odayı yapayım?
        en: Where do I start?
      - id: p75
        text: This room is ready for inspection.
        tr: Bu oda bitti, kontrole hazır.
        en: You can check this room now.
      - id: p76
        text: I have three rooms left.
        tr: Üç odam kaldı.
        en: I must still clean three rooms.
      - id: p77
        text: The guest is still in the room.
        tr: Oda dolu, misafir hâlâ içeride.
        en: The room is occupied.
      - id: p78
        text: This room is vacant but still dirty.
        tr: Bu oda boş ama henüz kirli.
        en: Nobody is in it, and it needs cleaning.
      - id: p79
        text: The guest doesn't want service.
        tr: Misafir temizlik istemiyor.
        en: The guest said no to cleaning.
      - id: p80
        text: The sign has been on the door all day.
        tr: Kart bütün gündür kapıda asılı.
        en: I couldn't go in today because of the sign.
      - id: p81
        text: Someone has been smoking in this room.
        tr: Bu odada sigara içilmiş.
        en: The room smells of cigarettes.
      - id: p82
        text: A guest has vomited in here.
        tr: Burada bir misafir kusmuş.
        en: Someone was sick in this room.
        note:
          tr: Kendiniz temizlemeden önce bildirin; çoğu gemide bunu eğitimli ekip yapar.
          en: Report it before you clean. On most ships a trained team does this.
      - id: p83
        text: I found a needle. I need a sharps box.
        tr: İğne buldum. Kesici atık kutusu lazım.
        en: Please bring the safe box for needles.
  - title:
      text: Cart and supplies
      tr: Kat arabası ve malzeme
    image: illustrations:housekeeping-cart
    phrases:
      - id: p84
        text: I've run out of sheets and pillowcases.
        tr: Çarşaf ve yastık kılıfı kalmadı, bitti.
        en: I have no more bed linen.
      - id: p85
        text: I need gloves and trash bags.
        tr: Eldiven ve çöp poşeti lazım.
        en: Please give me hand protection and bin bags.
      - id: p86
        text: Where are the cleaning supplies?
        tr: Temizlik malzemeleri (deterjanlar) nerede?
        en: I am looking for the things that we clean with.
      - id: p87
        text: Which cloth do I use for this?
        tr: Bunun için hangi bezi kullanayım?
        en: What color is right for this job?
      - id: p88
        text: Which chemical is for the bathroom?
        tr: Banyo için hangi kimyasal (ilaç) kullanılıyor?
        en: What product do I clean the bathroom with?
      - id: p89
        text: Where can I get a mop and bucket?
        tr: Paspas ve kovayı nereden alabilirim?
        en: I need the things for washing the floor.
      - id: p90
        text: My vacuum cleaner is broken.
        tr: Elektrikli süpürgem bozuldu.
        en: My machine for carpets doesn't work.
      - id: p91
        text: I'm going to restock my cart.
        tr: Kat arabamı doldurmaya gidiyorum.
        en: I will get more supplies for my trolley.
      - id: p92
        text: Where does the dirty linen go?
        tr: Kirli çarşafları nereye bırakayım?
        en: What is the place for used sheets?
      - id: p93
        text: My master key isn't working.
        tr: Master anahtarım (kartım) çalışmıyor.
        en: My card doesn't open the doors.
