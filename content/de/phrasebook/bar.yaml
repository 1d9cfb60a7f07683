situations:
  - title:
      text: An der Theke
      tr: Barda sipariş alırken
      en: At the counter
    image: illustrations:bar-counter
    phrases:
      - id: p1
        text: Was darf ich Ihnen zu trinken bringen?
        tr: Ne içersiniz, ne alırsınız?
        en: What can I get you to drink?
      - id: p2
        text: Hier ist unsere Getränkekarte.
        tr: Buyurun, içecek menümüz.
        en: Here is our drinks menu.
      - id: p3
        text: Ich bin gleich bei Ihnen.
        tr: Birazdan sizinle ilgileneceğim.
        en: I'll be with you in a moment.
      - id: p4
        text: Wer ist als Nächstes dran?
        tr: Sıra kimde?
        en: Who is next?
      - id: p5
        text: Setzen Sie sich gern, ich bringe es an den Tisch.
        tr: Siz oturun, ben masanıza getiririm.
        en: Have a seat, I'll bring it to your table.
      - id: p6
        text: Noch einmal das Gleiche?
        tr: Aynısından bir tane daha ister misiniz?
        en: The same again?
      - id: p7
        text: Darf es noch eine Runde sein?
        tr: Herkese birer tane daha getireyim mi?
        en: Would you like another round?
      - id: p8
        text: Möchten Sie Nüsse oder Oliven dazu?
        tr: Yanına çerez ya da zeytin ister misiniz?
        en: Would you like nuts or olives with that?
      - id: p9
        text: Darf ich die leeren Gläser mitnehmen?
        tr: Boş bardakları alabilir miyim?
        en: May I take the empty glasses?
      - id: p10
        text: Zum Wohl!
        tr: Şerefe, afiyet olsun!
        en: Cheers, enjoy!
  - title:
      text: Bier und Wein
      tr: Bira ve şarap
      en: Beer and wine
    image: fluent-emoji-flat:beer-mug
    phrases:
      - id: p11
        text: Vom Fass oder aus der Flasche?
        tr: Fıçı bira mı, şişe mi?
        en: Draft or bottled?
      - id: p12
        text: Ein großes oder ein kleines Bier?
        tr: Bira büyük mü olsun, küçük mü?
        en: A large or a small beer?
      - id: p13
        text: Wir haben Pils, Weizen und dunkles Bier.
        tr: Pils, buğday birası ve siyah biramız var.
        en: We have pilsner, wheat beer and dark beer.
      - id: p14
        text: Wir haben auch alkoholfreies Bier.
        tr: Alkolsüz biramız da var.
        en: We also have non-alcoholic beer.
      - id: p15
        text: Möchten Sie Rotwein, Weißwein oder Rosé?
        tr: Şarap kırmızı mı, beyaz mı, roze mi olsun?
        en: Would you like red, white or rosé wine?
      - id: p16
        text: Trocken, halbtrocken oder lieblich?
        tr: Sek mi, dömisek mi, yarı tatlı mı?
        en: Dry, off-dry or medium sweet?
      - id: p17
        text: Möchten Sie ein Glas oder die ganze Flasche?
        tr: Kadeh mi istersiniz, şişe mi?
        en: Would you like a glass or the whole bottle?
      - id: p18
        text: Möchten Sie zuerst probieren?
        tr: Önce tadına bakmak ister misiniz?
        en: Would you like to taste it first?
      - id: p19
        text: Wie viele Gläser darf ich zum Sekt bringen?
        tr: Köpüklü şarabın (şampanyanın) yanına kaç kadeh getireyim?
        en: How many glasses shall I bring with the sparkling wine?
      - id: p20
        text: Darf ich Ihnen nachschenken?
        tr: Kadehinizi doldurayım mı?
        en: May I top up your glass?
  - title:
      text: Cocktails und Spirituosen
      tr: Kokteyller ve sert içkiler
      en: Cocktails and spirits
    image: fluent-emoji-flat:tropical-drink
    phrases:
      - id: p21
        text: Mit oder ohne Eis?
        tr: Buzlu mu, buzsuz mu? Buz ister misiniz?
        en: With or without ice?
      - id: p22
        text: Einfach oder doppelt?
        tr: Tek mi, duble mi?
        en: Single or double?
      - id: p23
        text: Pur oder mit Cola?
        tr: Sek mi, kolalı mı?
        en: Neat or with cola?
      - id: p24
        text: Welchen Whisky möchten Sie?
        tr: Hangi viskiyi istersiniz?
        en: Which whisky would you like?
      - id: p25
        text: Mögen Sie es lieber süß oder sauer?
        tr: Tatlı mı seversiniz, ekşi mi?
        en: Do you prefer it sweet or sour?
      - id: p26
        text: Ich empfehle Ihnen den Cocktail des Tages.
        tr: Günün kokteylini tavsiye ederim (öneririm).
        en: I recommend the cocktail of the day.
      - id: p27
        text: Da sind Rum, Limette und Minze drin.
        tr: İçinde rom, misket limonu ve nane var.
        en: It has rum, lime and mint in it.
      - id: p28
        text: Dieser Cocktail ist ziemlich stark.
        tr: Bu kokteyl oldukça sert.
        en: This cocktail is quite strong.
      - id: p29
        text: Soll ich ihn etwas leichter machen?
        tr: Biraz daha hafif yapayım mı?
        en: Shall I make it a little weaker?
      - id: p30
        text: Das geht auch ohne Alkohol.
        tr: Bunu alkolsüz de yapabilirim.
        en: I can also make it without alcohol.
      - id: p31
        text: Sind Sie gegen etwas allergisch?
        tr: Bir şeye alerjiniz var mı?
        en: Are you allergic to anything?
      - id: p32
        text: Raki trinkt man mit Wasser und Eis.
        tr: Rakı su ve buzla içilir.
        en: Raki is drunk with water and ice.
      - id: p33
        text: Schmeckt Ihnen der Cocktail?
        tr: Kokteyli beğendiniz mi?
        en: Do you like the cocktail?
  - title:
      text: Kaffee und Alkoholfreies
      tr: Kahve ve alkolsüz içecekler
      en: Coffee and soft drinks
    image: fluent-emoji-flat:hot-beverage
    phrases:
      - id: p34
        text: Möchten Sie Milch und Zucker zum Kaffee?
        tr: Kahvenize süt ve şeker ister misiniz?
        en: Would you like milk and sugar with your coffee?
      - id: p35
        text: Wir haben auch Hafermilch und laktosefreie Milch.
        tr: Yulaf sütü ve laktozsuz süt de var.
        en: We also have oat milk and lactose-free milk.
      - id: p36
        text: Normal oder koffeinfrei?
        tr: Normal mi, kafeinsiz mi?
        en: Regular or decaf?
      - id: p37
        text: Schwarzen Tee, grünen Tee oder Kräutertee?
        tr: Siyah çay mı, yeşil çay mı, bitki çayı mı?
        en: Black tea, green tea or herbal tea?
      - id: p38
        text: Möchten Sie einen türkischen Kaffee probieren?
        tr: Türk kahvesi denemek ister misiniz?
        en: Would you like to try a Turkish coffee?
      - id: p39
        text: Stilles Wasser oder Sprudel?
        tr: Normal su mu, soda (maden suyu) mı?
        en: Still or sparkling water?
      - id: p40
        text: Der Orangensaft ist frisch gepresst.
        tr: Portakal suyu taze sıkılmış.
        en: The orange juice is freshly squeezed.
      - id: p41
        text: Mit einer Scheibe Zitrone?
        tr: Bir dilim limon ister misiniz?
        en: With a slice of lemon?
      - id: p42
        text: Brauchen Sie einen Strohhalm?
        tr: Pipet ister misiniz?
        en: Do you need a straw?
      - id: p43
        text: Für hier oder zum Mitnehmen?
        tr: Burada mı içeceksiniz, yanınıza mı alacaksınız?
        en: For here or to go?
  - title:
      text: Kassieren
      tr: Ödeme alırken
      en: Taking payment
    image: illustrations:card-reader
    phrases:
      - id: p44
        text: Das macht zwölf Euro fünfzig.
        tr: Hesabınız on iki avro elli sent.
        en: That's twelve euros fifty.
      - id: p45
        text: Darf ich Ihre Bordkarte haben?
        tr: Gemi (kabin) kartınızı alabilir miyim?
        en: May I have your cruise card?
      - id: p46
        text: Auf welches Zimmer darf ich das buchen?
        tr: Hangi oda numarasına yazayım?
        en: Which room shall I charge it to?
      - id: p47
        text: Zahlen Sie bar oder mit Karte?
        tr: Nakit mi ödeyeceksiniz, kartla mı?
        en: Are you paying cash or by card?
      - id: p48
        text: Das ist in Ihrem Getränkepaket enthalten.
        tr: Bu, içecek paketinize dâhil; ücretsiz.
        en: That is included in your drinks package.
      - id: p49
        text: Das ist leider nicht inklusive und kostet extra.
        tr: Bu maalesef her şey dâhile girmiyor, ekstra ücretli.
        en: I'm afraid that isn't included and costs extra.
      - id: p50
        text: Bis sechs Uhr kosten alle Cocktails die Hälfte.
        tr: Saat altıya kadar bütün kokteyller yarı fiyatına, indirimli.
        en: Until six, all cocktails are half price.
      - id: p51
        text: Ich brauche hier noch Ihre Unterschrift.
        tr: Şuraya bir imzanızı alayım.
        en: I just need your signature here.
      - id: p52
        text: Die Karte geht leider nicht. Haben Sie eine andere?
        tr: Kart maalesef geçmedi. Başka kartınız var mı?
        en: I'm afraid the card doesn't work. Do you have another?
      - id: p53
        text: Ihr Wechselgeld und Ihr Bon, bitte schön.
        tr: Buyurun, para üstünüz ve fişiniz.
        en: Here are your change and your receipt.
  - title:
      text: Alter prüfen und ablehnen
      tr: Yaş kontrolü ve servisi reddetme
      en: Age checks and refusing service
    image: fluent-emoji-flat:identification-card
    phrases:
      - id: p54
        text: Darf ich bitte Ihren Ausweis sehen?
        tr: Kimliğinizi görebilir miyim?
        en: May I see your ID, please?
      - id: p55
        text: Darf ich fragen, wie alt Sie sind?
        tr: Kaç yaşında olduğunuzu sorabilir miyim?
        en: May I ask how old you are?
      - id: p56
        text: Ohne Ausweis darf ich keinen Alkohol ausschenken.
        tr: Kimlik olmadan alkol servisi yapamam.
        en: I can't serve alcohol without ID.
      - id: p57
        text: Dieses Getränk gibt es erst ab achtzehn.
        tr: Bu içkiyi on sekiz yaşından küçüklere vermiyoruz.
        en: You have to be eighteen for this drink.
        note:
          tr: Yaş sınırı ülkeye ve şirkete göre değişir.
          en: The age limit differs by country and company.
      - id: p58
        text: Ich kann Ihnen heute keinen Alkohol mehr geben.
        tr: Bugün size daha fazla alkol veremem.
        en: I can't serve you any more alcohol today.
      - id: p59
        text: Darf ich Ihnen ein Wasser anbieten?
        tr: Size su ikram edeyim mi?
        en: May I offer you a water?
      - id: p60
        text: Soll ich Ihnen ein Taxi rufen?
        tr: Size taksi çağırayım mı?
        en: Shall I call you a taxi?
      - id: p61
        text: Bitte seien Sie etwas leiser.
        tr: Lütfen biraz daha sessiz olun.
        en: Please keep it down a little.
      - id: p62
        text: Werden Sie belästigt?
        tr: Sizi rahatsız eden biri mi var?
        en: Is someone bothering you?
      - id: p63
        text: Ich rufe jetzt den Sicherheitsdienst.
        tr: Güvenliği çağırıyorum.
        en: I'm calling security now.
  - title:
      text: Pannen und Barschluss
      tr: Aksilikler ve kapanış
      en: Mishaps and closing
    image: illustrations:broken-glass
    phrases:
      - id: p64
        text: Das haben wir leider nicht mehr.
        tr: Maalesef ondan kalmadı, bitti.
        en: I'm afraid we've run out of that.
      - id: p65
        text: Ich mache Ihnen sofort ein neues Getränk.
        tr: İçeceğinizi hemen değiştiriyorum, yenisini yapıyorum.
        en: I'll make you a new drink right away.
      - id: p66
        text: Ich gebe Ihnen ein sauberes Glas.
        tr: Size temiz bir bardak vereyim.
        en: I'll give you a clean glass.
      - id: p67
        text: Vorsicht, Scherben! Bitte nicht anfassen.
        tr: Dikkat, bardak kırıldı! Cam kırıklarına dokunmayın.
        en: Careful, broken glass! Please don't touch it.
      - id: p68
        text: Ich wische schnell den Tisch ab.
        tr: Masayı hemen sileyim.
        en: I'll just wipe the table.
      - id: p69
        text: Bitte nehmen Sie keine Gläser mit an den Pool.
        tr: Lütfen havuza cam bardak götürmeyin.
        en: Please don't take glasses to the pool.
      - id: p70
        text: Letzte Runde! Möchten Sie noch etwas bestellen?
        tr: Son siparişler! Başka bir şey ister misiniz?
        en: Last call! Would you like to order anything else?
      - id: p71
        text: Die Bar schließt in zehn Minuten.
        tr: Bar on dakika sonra kapanıyor.
        en: The bar closes in ten minutes.
  - title:
      text: Hinter der Theke
      tr: Bar arkasında
      en: Behind the bar
    image: illustrations:shaker
    phrases:
      - id: p72
        text: Das Eis ist alle. Holst du bitte neues?
        tr: Buz bitti. Getirir misin?
        en: We're out of ice. Will you get some more?
      - id: p73
        text: Das Fass ist leer, ich wechsle es.
        tr: Fıçı bitti, değiştiriyorum.
        en: The keg is empty, I'll change it.
      - id: p74
        text: Wir haben keine sauberen Gläser mehr.
        tr: Temiz bardak kalmadı.
        en: We have no clean glasses left.
      - id: p75
        text: Ich hole Nachschub aus dem Lager.
        tr: Depodan malzeme getireyim.
        en: I'll get more stock from the storeroom.
      - id: p76
        text: Wir müssen Wodka und Gin nachbestellen.
        tr: Votka ve cin sipariş etmemiz lazım.
        en: We need to reorder vodka and gin.
      - id: p77
        text: Soll ich noch Zitronen schneiden?
        tr: Biraz daha limon keseyim mi?
        en: Shall I cut more lemons?
      - id: p78
        text: Wie ist das Rezept für diesen Cocktail?
        tr: Bu kokteyl nasıl yapılıyor, reçetesi ne?
        en: What is the recipe for this cocktail?
      - id: p79
        text: Die Kaffeemaschine geht nicht.
        tr: Kahve makinesi çalışmıyor.
        en: The coffee machine isn't working.
      - id: p80
        text: Der Gast dort ist betrunken.
        tr: Şuradaki misafir sarhoş.
        en: That guest is drunk.
      - id: p81
        text: Im Eis sind Scherben. Nicht benutzen!
        tr: Buzun içinde cam kırığı var. Kullanmayın!
        en: There is broken glass in the ice. Don't use it!
      - id: p82
        text: Ich habe die Kasse und den Bestand gezählt.
        tr: Kasayı ve stoku saydım.
        en: I have counted the till and the stock.
