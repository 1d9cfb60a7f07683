situations:
  - title:
      text: Taking an order
      tr: Sipariş almak
    image: illustrations:bartender
    phrases:
      - id: p1
        text: What can I get you?
        tr: Ne alırsınız, ne içersiniz?
        en: What do you want to drink?
      - id: p2
        text: Here's the drinks menu.
        tr: Buyurun, içecek menüsü.
        en: This is our list of drinks.
      - id: p3
        text: I'll be right with you.
        tr: Hemen sizinle ilgileneceğim.
        en: I will serve you in a moment.
      - id: p4
        text: Who's next, please?
        tr: Sıra kimde?
        en: Whose turn is it?
      - id: p5
        text: Sorry, the music is loud. Which drink was that?
        tr: Pardon, müzik çok yüksek. Hangi içecekti?
        en: I didn't hear the name of the drink.
      - id: p6
        text: How many would you like?
        tr: Kaç tane olsun?
        en: Tell me the number of drinks.
      - id: p7
        text: Coming right up!
        tr: Hemen hazırlıyorum!
        en: I am making it now.
      - id: p8
        text: Have a seat, and I'll bring it over.
        tr: Siz oturun, ben masanıza getiririm.
        en: Sit down and wait for your drink.
      - id: p9
        text: Would you like another one?
        tr: Bir tane daha ister misiniz?
        en: Can I get you one more?
      - id: p10
        text: The same again?
        tr: Aynısından mı?
        en: Do you want the drink that you had before?
      - id: p11
        text: Enjoy your drink. Cheers!
        tr: Afiyet olsun. Şerefe!
        en: I hope you like it.
      - id: p12
        text: Would you like some nuts or chips?
        tr: Çerez ya da cips ister misiniz?
        en: Do you want a snack?
      - id: p13
        text: May I take the empty glasses?
        tr: Boş bardakları (boşları) alabilir miyim?
        en: Can I clear these?
  - title:
      text: Spirits and cocktails
      tr: Sert içkiler ve kokteyller
    image: fluent-emoji-flat:cocktail-glass
    phrases:
      - id: p14
        text: With or without ice?
        tr: Buzlu mu, buzsuz mu?
        en: Do you want ice in it?
      - id: p15
        text: Neat or on the rocks?
        tr: Sek mi, buzlu mu?
        en: Just the spirit, or with ice?
      - id: p16
        text: Single or double?
        tr: Tek mi, duble mi?
        en: One measure or two?
      - id: p17
        text: Would you like a slice of lemon?
        tr: Limon dilimi ister misiniz?
        en: Shall I add lemon?
      - id: p18
        text: Which whiskey would you like?
        tr: Hangi marka viski istersiniz?
        en: Choose a brand of whiskey.
      - id: p19
        text: With tonic, soda or cola?
        tr: Tonikle mi, sodayla mı, kolayla mı?
        en: What shall I mix it with?
      - id: p20
        text: Do you prefer sweet or sour?
        tr: Tatlı mı seversiniz, ekşi mi?
        en: What kind of taste do you like?
      - id: p21
        text: I recommend our house cocktail.
        tr: Özel kokteylimizi tavsiye ederim (öneririm).
        en: Try the drink that this bar is known for.
      - id: p22
        text: It's made with rum, lime and mint.
        tr: İçinde rom, misket limonu ve nane var.
        en: These three things are in it.
      - id: p23
        text: It's quite strong.
        tr: Oldukça sert bir içki.
        en: It has a lot of alcohol.
      - id: p24
        text: I can make it lighter.
        tr: Daha hafif yapabilirim.
        en: I can use less alcohol.
      - id: p25
        text: I don't know that one. What's in it?
        tr: O kokteyli bilmiyorum. İçinde neler var?
        en: Tell me how that drink is made.
  - title:
      text: Beer and wine
      tr: Bira ve şarap
    image: fluent-emoji-flat:beer-mug
    phrases:
      - id: p26
        text: Draft or bottled beer?
        tr: Fıçı bira mı, şişe mi?
        en: From the tap or in a bottle?
      - id: p27
        text: Large or small?
        tr: Büyük mü, küçük mü?
        en: Which size do you want?
      - id: p28
        text: Would you like a glass with that?
        tr: Yanında bardak ister misiniz?
        en: Do you want to drink from a glass?
      - id: p29
        text: We also have alcohol-free beer.
        tr: Alkolsüz biramız da var.
        en: There is beer with no alcohol too.
      - id: p30
        text: Red, white or rosé?
        tr: Şarap kırmızı mı, beyaz mı, roze mi olsun?
        en: Which kind of wine do you want?
      - id: p31
        text: Dry or sweet?
        tr: Sek şarap mı, tatlı mı?
        en: Do you like wine with or without a sugary taste?
      - id: p32
        text: By the glass or the whole bottle?
        tr: Kadeh mi olsun, şişe mi?
        en: How much wine shall I bring?
      - id: p33
        text: Would you like to try it first?
        tr: Önce tadına bakmak ister misiniz?
        en: Do you want a small taste?
      - id: p34
        text: Shall I open the champagne now?
        tr: Şampanyayı şimdi açayım mı?
        en: Are you ready for the bottle?
      - id: p35
        text: May I top up your glass?
        tr: Kadehinizi tazeleyeyim (doldurayım) mı?
        en: Can I pour you some more?
  - title:
      text: Coffee and soft drinks
      tr: Kahve ve alkolsüz içecekler
    image: fluent-emoji-flat:hot-beverage
    phrases:
      - id: p36
        text: How do you take your coffee?
        tr: Kahvenizi nasıl alırsınız? Sütlü, şekerli?
        en: Do you want milk or sugar?
      - id: p37
        text: Regular or decaf?
        tr: Normal mi, kafeinsiz mi?
        en: With or without caffeine?
      - id: p38
        text: We have black, green and herbal tea.
        tr: Siyah çay, yeşil çay ve bitki çayımız var.
        en: There are three kinds of tea.
      - id: p39
        text: For here or to go?
        tr: Burada mı içeceksiniz, yanınıza mı alacaksınız?
        en: Will you drink it here or take it away?
      - id: p40
        text: Careful, it's very hot.
        tr: Dikkat edin, çok sıcak.
        en: Don't burn yourself.
      - id: p41
        text: Still or sparkling?
        tr: Su gazsız mı olsun, maden suyu mu?
        en: Water with or without bubbles?
      - id: p42
        text: The orange juice is freshly squeezed.
        tr: Portakal suyu taze sıkılmış.
        en: We make the juice from real oranges here.
      - id: p43
        text: I can make it without alcohol.
        tr: Alkolsüz de yapabilirim.
        en: It can be a mocktail.
      - id: p44
        text: Would you like a straw?
        tr: Pipet ister misiniz?
        en: Do you want a tube to drink through?
      - id: p45
        text: Are you allergic to anything?
        tr: Herhangi bir şeye alerjiniz var mı?
        en: Does any food or drink make you sick?
      - id: p46
        text: Let me check the label.
        tr: Etiketine bakayım.
        en: I will read what is in the bottle.
  - title:
      text: Paying
      tr: Ödeme
    image: fluent-emoji-flat:credit-card
    phrases:
      - id: p47
        text: That's twelve euros, please.
        tr: Hesabınız on iki avro (euro).
        en: The price is €12.
      - id: p48
        text: May I have your room card?
        tr: Oda kartınızı alabilir miyim?
        en: Please give me your key card.
        note:
          tr: Gemide "cruise card" denir.
          en: On a ship, say "cruise card".
      - id: p49
        text: Cash or card?
        tr: Ödeme nakit mi, kartla mı?
        en: How do you want to pay?
      - id: p50
        text: It's included in your package.
        tr: Paketinize dâhil, ücretsiz.
        en: You don't pay extra for it.
      - id: p51
        text: This one isn't included. It costs extra.
        tr: Bu her şey dâhile girmiyor, ekstra ücretli.
        en: You have to pay for this drink.
      - id: p52
        text: Shall I put it on your room account?
        tr: Oda hesabınıza yazayım mı?
        en: Do you want to pay at the end of your stay?
      - id: p53
        text: Would you like to open a tab?
        tr: Hesap (adisyon) açayım mı?
        en: Do you want to pay for all your drinks later?
      - id: p54
        text: Sign here, please. Here's your receipt.
        tr: Şurayı imzalayın lütfen. Buyurun, fişiniz.
        en: Write your name, and keep this paper.
      - id: p55
        text: Here's your change.
        tr: Buyurun, para üstünüz.
        en: This is the money that you get back.
      - id: p56
        text: The card didn't go through.
        tr: Kart geçmedi, ödeme alınamadı.
        en: The payment failed.
      - id: p57
        text: This one is on the house.
        tr: Bu bizim ikramımız.
        en: This drink is a gift from us.
      - id: p58
        text: Cocktails are half price until seven.
        tr: Kokteyller yediye kadar yarı fiyatına, indirimli.
        en: It is happy hour until 7:00.
  - title:
      text: Age checks and refusing
      tr: Yaş kontrolü ve servisi reddetmek
    image: fluent-emoji-flat:no-one-under-eighteen
    phrases:
      - id: p59
        text: May I see your ID, please?
        tr: Kimliğinizi görebilir miyim?
        en: Please show me something with your age on it.
      - id: p60
        text: I can't serve alcohol without ID.
        tr: Kimlik olmadan alkol veremem.
        en: I must see your age first.
      - id: p61
        text: I'm sorry, you're under the drinking age.
        tr: Üzgünüm, yaşınız alkol için tutmuyor.
        en: You are too young for alcohol here.
        note:
          tr: Yaş sınırı ülkeye ve şirkete göre değişir; çoğunlukla 18 ya da 21'dir.
          en: The age depends on the country and the company. It is usually 18 or 21.
      - id: p62
        text: I'm sorry, I can't serve you any more alcohol tonight.
        tr: Üzgünüm, bu gece size daha fazla alkol (içki) veremem.
        en: That was your last alcoholic drink today.
      - id: p63
        text: How about some water or a coffee?
        tr: Su ya da kahve vereyim mi?
        en: Can I offer a drink without alcohol?
      - id: p64
        text: Please don't drive. I'll call you a taxi.
        tr: Lütfen araba kullanmayın, size taksi çağırayım.
        en: A taxi is safer for you now.
      - id: p65
        text: Could you keep your voices down, please?
        tr: Biraz daha sessiz olur musunuz lütfen?
        en: Please be quieter.
      - id: p66
        text: Is this person bothering you?
        tr: Bu kişi sizi rahatsız ediyor mu?
        en: Do you need help with him or her?
      - id: p67
        text: Please don't leave your drink unattended.
        tr: Lütfen içkinizi gözetimsiz bırakmayın.
        en: Keep your glass with you.
  - title:
      text: Problems and closing
      tr: Aksilikler ve kapanış
    image: illustrations:broken-glass
    phrases:
      - id: p68
        text: I'm sorry, we've run out of that.
        tr: Üzgünüm, o bitti, kalmadı.
        en: We have no more of it.
      - id: p69
        text: Sorry, that's the wrong drink. I'll make a new one.
        tr: Pardon, yanlış içecek olmuş. Yenisini yapayım.
        en: I made a mistake and will replace it.
      - id: p70
        text: If you don't like it, I can change it.
        tr: Beğenmediyseniz değiştirebilirim.
        en: You can have a different drink.
      - id: p71
        text: Let me wipe that up.
        tr: Döküleni hemen sileyim.
        en: I will clean the spill.
      - id: p72
        text: Please don't touch the broken glass.
        tr: Bardak kırıldı, lütfen cam kırıklarına dokunmayın.
        en: Leave the pieces, or you may cut yourself.
      - id: p73
        text: Glass isn't allowed at the pool.
        tr: Havuz başında cam bardak yasak.
        en: Please use a plastic cup near the water.
      - id: p74
        text: Last call! We close in fifteen minutes.
        spokenText: Last call! We cloze in fifteen minutes.
        tr: Son siparişler! On beş dakikaya kapatıyoruz.
        en: Order now if you want one more drink.
      - id: p75
        text: I'm sorry, the bar is closed.
        tr: Üzgünüm, bar kapandı.
        en: We have stopped serving.
      - id: p76
        text: We're open until midnight.
        tr: Gece yarısına kadar açığız.
        en: The bar closes at twelve at night.
  - title:
      text: Behind the bar
      tr: Barın arkasında
    image: illustrations:bar-counter
    phrases:
      - id: p77
        text: We need more ice.
        tr: Buz bitiyor, biraz daha buz lazım.
        en: There isn't enough ice.
      - id: p78
        text: We're out of clean glasses.
        tr: Temiz bardak kalmadı.
        en: All the glasses are dirty.
      - id: p79
        text: The keg is empty. I'll change it.
        tr: Fıçı bitti, değiştireyim.
        en: I will connect a new barrel of beer.
      - id: p80
        text: We're running low on vodka and gin.
        tr: Votka ve cin azaldı.
        en: Those bottles are almost finished.
      - id: p81
        text: I'm going to the storeroom.
        tr: Depoya gidiyorum.
        en: I will get more stock.
      - id: p82
        text: Can you cut some lemons?
        tr: Biraz limon keser misin?
        en: Please prepare lemon slices.
      - id: p83
        text: Where's the bottle opener?
        tr: Açacak nerede?
        en: I need the tool for opening bottles.
      - id: p84
        text: Which table is this for?
        tr: Bu hangi masanın?
        en: Where do I take this drink?
      - id: p85
        text: A glass broke in the ice bin. Don't use the ice.
        tr: Buz haznesinde bardak kırıldı. Buzu kullanmayın.
        en: The ice isn't safe because there is glass in it.
      - id: p86
        text: That guest has had too much to drink.
        tr: Şu misafir sarhoş, fazla içmiş.
        en: That person is drunk.
        note:
          tr: Bunu yalnızca ekibe söyleyin; misafirin yüzüne "drunk" demeyin.
          en: Say this only to the team. Don't call a guest "drunk".
      - id: p87
        text: I've counted the stock and closed the register.
        tr: Stok sayımını yaptım, kasayı kapattım.
        en: The bottles and the money are counted.
