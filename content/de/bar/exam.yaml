questions:
  - id: q1
    skill: listening
    audioText: Ein Bier vom Fass, bitte, ohne Limonade. Aber ein halber Liter ist mir zu viel.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, ein kleines Pils.
    distractors:
      - Gern, ein großes Pils.
      - Gern, ein kleines Radler.
      - Gern, ein großes Radler.
    tr: Gazozsuz istediği için Radler olmaz; yarım litre de fazla geliyor.
    en: Without lemonade it is not a Radler, and half a liter is too much.
  - id: q2
    skill: listening
    audioText: Einen einfachen Whisky, bitte. Nichts Süßes dazu, aber machen Sie das Glas mit Würfeln voll.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Natürlich, dann mit viel Eis.
    distractors:
      - Natürlich, dann pur.
      - Natürlich, dann einen doppelten.
      - Natürlich, dann mit Cola.
    tr: '"Würfel" buz küpleridir; bardağın dolmasını istiyor.'
    en: '"Würfel" are ice cubes, and she wants the glass full of them.'
  - id: q3
    skill: listening
    audioText: Einen Cappuccino, bitte. Ich lebe allerdings vegan.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann nehme ich Hafermilch.
    distractors:
      - Dann mache ich ihn koffeinfrei.
      - Dann bringe ich ein Kännchen.
      - Dann gebe ich Ihnen einen Becher mit Deckel.
    tr: Vegan misafire inek sütü yerine yulaf sütü verilir.
    en: A vegan guest gets oat milk in place of cow's milk.
  - id: q4
    skill: listening
    audioText: Wie viel schenken Sie denn von dem Obstbrand ein?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Vier Zentiliter.
    distractors:
      - Aus Birnen.
      - Aus Österreich.
      - Vierzig Prozent.
    tr: Misafir bardağa konan miktarı soruyor.
    en: The guest asks how much is poured.
  - id: q5
    skill: listening
    audioText: Bitte nichts Bitteres, nichts Scharfes und nichts Cremiges. Ich mag süßes Obst.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann empfehle ich etwas Fruchtiges mit Erdbeeren.
    distractors:
      - Dann empfehle ich etwas Herbes mit Tonic.
      - Dann empfehle ich etwas Scharfes mit Ingwer.
      - Dann empfehle ich etwas Cremiges mit Kokosnuss.
    tr: Misafir tatlı meyve seviyor; diğer üçünü istemiyor.
    en: He likes sweet fruit and rules out the other three.
  - id: q6
    skill: listening
    audioText: Mein Bier schmeckt schal, und Schaum hat es auch keinen mehr.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Entschuldigung, ich zapfe Ihnen ein frisches.
    distractors:
      - Entschuldigung, ich wische sofort den Tisch ab.
      - Entschuldigung, ich korrigiere die Rechnung.
      - Entschuldigung, ich bringe das fehlende gleich.
    tr: '"Schal" gazı kaçmış demektir; yenisi doldurulur.'
    en: '"Schal" is flat, so pour a fresh one.'
  - id: q7
    skill: listening
    audioText: Ich habe für die ganze Reise im Voraus bezahlt. Ist der Mojito da auch dabei?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ja, das gehört zu Ihrem Getränkepaket.
    distractors:
      - Ja, ich brauche nur Ihre Bordkarte.
      - Ja, wir nehmen auch Bargeld.
      - Ja, Sie können getrennt zahlen.
    tr: Misafir mojitonun önceden ödediği pakete dâhil olup olmadığını soruyor.
    en: He asks if the mojito is part of what he paid for in advance.
  - id: q8
    skill: listening
    audioText: Limetten und Eis reichen für heute. Aber für die Mojitos fehlen uns die grünen Blätter.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gut, ich wasche noch Minze.
    distractors:
      - Gut, ich schneide noch Limetten.
      - Gut, ich hole noch Eiswürfel.
      - Gut, ich poliere noch Gläser.
    tr: Mojitodaki yeşil yapraklar nanedir.
    en: The green leaves in a mojito are mint.
  - id: q9
    skill: listening
    audioText: Eine Flasche Sekt für uns drei. Ach, und gleich kommen noch zwei Freunde dazu.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, ich bringe fünf Sektgläser.
    distractors:
      - Gern, ich bringe zwei Sektgläser.
      - Gern, ich bringe drei Sektgläser.
      - Gern, ich bringe vier Sektgläser.
    tr: 'Üç kişiye iki kişi daha katılacak: beş kadeh.'
    en: 'Two friends will join the three: five glasses.'
  - id: q10
    skill: listening
    audioText: Ich bin allergisch gegen Schalenfrüchte. Kann ich diesen Sirup trinken?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich sehe nach, ob Mandeln darin sind.
    distractors:
      - Ich sehe nach, ob Eiweiß darin ist.
      - Ich sehe nach, ob Milch darin ist.
      - Ich sehe nach, ob Alkohol darin ist.
    tr: Badem sert kabuklu yemişlerdendir (Schalenfrüchte).
    en: Almonds are tree nuts (Schalenfrüchte).
  - id: q11
    skill: listening
    audioText: Dieser Rotwein hat gar keinen Schraubverschluss. Womit mache ich ihn auf?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Hier ist der Korkenzieher.
    distractors:
      - Hier ist der Stößel.
      - Hier ist das Barmaß.
      - Hier ist der Flaschenöffner.
    tr: Çevirmeli kapağı olmayan şarap tirbuşonla açılır.
    en: Wine with no screw cap is opened with a corkscrew.
  - id: q12
    skill: listening
    audioText: Wir haben vorhin zwei Cocktails bestellt. Wann kommen die denn?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: In etwa fünf Minuten.
    distractors:
      - Bis ein Uhr nachts.
      - Ab elf Uhr vormittags.
      - Seit zwei Jahren.
    tr: Misafir içeceklerin ne zaman geleceğini soruyor.
    en: The guest asks when the drinks will come.
  - id: q13
    skill: listening
    audioText: Auf meinem Liegestuhl ist es so heiß. Können Sie für etwas Schatten sorgen?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ja, ich öffne den Sonnenschirm für Sie.
    distractors:
      - Ja, ich fülle es in einen Plastikbecher um.
      - Ja, bis fünf Uhr zum halben Preis.
      - Ja, der Barhocker ist noch frei.
    tr: Misafir gölge (Schatten) istiyor.
    en: The guest wants shade (Schatten).
  - id: q14
    skill: listening
    audioText: Wir nehmen einen halben Liter von dem offenen Roten, ohne Wasser.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, eine Karaffe Rotwein.
    distractors:
      - Gern, eine Weinschorle.
      - Gern, ein Glas Sekt.
      - Gern, eine Flasche Weißwein.
    tr: Yarım litre açık kırmızı şarap karafla gelir.
    en: Half a liter of house red comes in a carafe.
  - id: q15
    skill: listening
    audioText: Wir bekommen langsam Hunger. Ob es nebenan wohl noch einen Tisch für zwei gibt?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich frage gern im Restaurant nach.
    distractors:
      - Ich rufe Ihnen gern ein Taxi.
      - Ich rufe sofort den Sicherheitsdienst.
      - Ich frage gleich an der Rezeption, ob er dort ist.
    tr: Misafirler acıktı ve yemek için masa arıyor.
    en: The guests are hungry and want a table for dinner.
  - id: q16
    skill: listening
    audioText: Das Programm ist durchgelaufen, die Gläser sind sauber. Stellst du sie ins Regal?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: In Ordnung, ich räume die Spülmaschine aus.
    distractors:
      - In Ordnung, ich wechsle das Fass.
      - In Ordnung, ich bringe das Leergut weg.
      - In Ordnung, ich kontrolliere den Lieferschein.
    tr: Yıkama programı bitti; bardaklar makineden çıkarılacak.
    en: The wash cycle has finished, so the glasses come out of the machine.
  - id: q17
    skill: listening
    audioText: Der Geschmack ist genau richtig. Der Cocktail ist mir nur nicht kalt genug.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Dann gebe ich noch ein paar Eiswürfel dazu.
    distractors:
      - Dann gebe ich noch etwas Sirup dazu.
      - Dann gebe ich noch etwas Limettensaft dazu.
      - Dann gebe ich Ihnen einen neuen Strohhalm.
    tr: Tadı iyi, yalnızca yeterince soğuk değil.
    en: The taste is right, but it is not cold enough.
  - id: q18
    skill: listening
    audioText: Meine Tochter ist erst vierzehn. Kann sie auch so einen bunten Cocktail haben?
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ja, ohne Alkohol geht das natürlich.
    distractors:
      - Ja, der Führerschein reicht mir.
      - Ja, ich warte, bis Sie ihn geholt haben.
      - Ja, das muss ich bei allen jungen Gästen tun.
    tr: On dört yaşındaki çocuğa kokteyl ancak alkolsüz verilir.
    en: A fourteen-year-old can have a cocktail only without alcohol.
  - id: q19
    skill: listening
    audioText: Ich habe den Cocktail fertig gemixt. Worin serviere ich ihn?
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Er kommt ins Longdrinkglas.
    distractors:
      - Er wird gerührt, nicht geschüttelt.
      - Er wird mit einer Gurke garniert.
      - Er kostet neun Euro fünfzig.
    tr: '"Worin" neyin içinde demektir; bardak soruluyor.'
    en: '"Worin" means in what, so he asks about the glass.'
  - id: q20
    skill: listening
    audioText: Meine Frau ist erkältet und möchte etwas Heißes. Ich nehme ein Pils.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, der Tee für die Dame, das Bier für den Herrn.
    distractors:
      - Gern, das Bier für die Dame, der Tee für den Herrn.
      - Gern, zweimal Tee für Sie beide.
      - Gern, zweimal Bier für Sie beide.
    tr: Hanımefendi sıcak bir şey, beyefendi bira istiyor.
    en: His wife wants something hot, and he has a beer.
  - id: q21
    skill: listening
    audioText: Vom Tonic brauchen wir immer sechs Kisten im Lager. Ich habe gerade fünf gezählt.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gut, dann bestelle ich eine Kiste nach.
    distractors:
      - Gut, dann bestelle ich zwei Kisten nach.
      - Gut, dann bestelle ich vier Kisten nach.
      - Gut, dann bestelle ich sechs Kisten nach.
    tr: 'Altı kasa olmalı, beş var: bir kasa eksik.'
    en: Six crates are needed and there are five, so one is missing.
  - id: q22
    skill: listening
    audioText: Das war lecker! Noch einmal das Gleiche für alle am Tisch, bitte.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, ich bringe noch eine Runde.
    distractors:
      - Gern, ich bringe die Rechnung.
      - Gern, ich bringe die Getränkekarte.
      - Gern, ich bringe Oliven und Erdnüsse.
    tr: Herkese aynısından bir tane daha, yeni bir "Runde"dir.
    en: The same again for everyone is another round.
  - id: q23
    skill: listening
    audioText: Die Kasse und den Müll übernehme ich. Kümmere du dich bitte um das Gerät für den Espresso.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Mache ich, ich reinige die Kaffeemaschine.
    distractors:
      - Mache ich, ich rechne die Kasse ab.
      - Mache ich, ich leere die Mülleimer.
      - Mache ich, ich schließe das Lager ab.
    tr: Size düşen iş espresso makinesidir.
    en: Your job is the espresso machine.
  - id: q24
    skill: listening
    audioText: Ich kenne diesen Wein nicht. Ich wüsste gern erst, wie er schmeckt.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Natürlich, probieren Sie einen Schluck.
    distractors:
      - Natürlich, der Jahrgang steht hier auf dem Etikett.
      - Natürlich, den gibt es auch als offenen Wein.
      - Natürlich, ich hole einen Weinkühler.
    tr: Misafir önce tadına bakmak istiyor.
    en: The guest wants to taste it first.
  - id: q25
    skill: listening
    audioText: Das hier ist Gin mit Tonic. Ich wollte aber Rum mit Cola, und den hat jetzt der Herr dort.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Das tut mir leid. Ich habe die Bestellungen verwechselt.
    distractors:
      - Das tut mir leid. Das Glas war wohl nicht richtig gespült.
      - Das tut mir leid. Mit dem Sprung kommt das Glas sofort weg.
      - Das tut mir leid. Ich fülle das Glas bis zum Strich auf.
    tr: İki misafirin içecekleri karışmış.
    en: Two guests' drinks have been mixed up.
  - id: q26
    skill: listening
    audioText: Ich hätte gern Saft, aber halb und halb mit Sprudel gemischt.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gern, eine Apfelschorle.
    distractors:
      - Gern, einen Orangensaft.
      - Gern, ein Leitungswasser.
      - Gern, einen Kräutertee.
    tr: Sodayla yarı yarıya karıştırılan meyve suyu Schorle'dir.
    en: Juice mixed half and half with sparkling water is a Schorle.
  - id: q27
    skill: listening
    audioText: Dreizehn Euro fünfzig? Hier sind zwanzig. Machen Sie fünfzehn.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Danke, dann bekommen Sie fünf Euro zurück.
    distractors:
      - Danke, dann bekommen Sie zwei Euro zurück.
      - Danke, dann bekommen Sie drei Euro zurück.
      - Danke, dann bekommen Sie acht Euro zurück.
    tr: Misafir bahşişle 15 avro ödüyor; 20'den 5 avro kalır.
    en: She pays 15 with the tip, which leaves 5 from 20.
  - id: q28
    skill: listening
    audioText: Der Herr am Ende der Theke kann kaum noch stehen. Er hat für heute genug.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Verstanden, er bekommt nur noch Alkoholfreies.
    distractors:
      - Verstanden, sein Getränk geht aufs Haus.
      - Verstanden, ich frage ihn nach dem Ausweis.
      - Verstanden, ich lasse ihn noch unterschreiben.
    tr: Ayakta zor duran misafire artık alkol verilmez.
    en: A guest who can hardly stand gets no more alcohol.
  - id: q29
    skill: listening
    audioText: Es ist so schön hier draußen. Aber seit die Sonne weg ist, ist mir ein bisschen kalt.
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Ich bringe Ihnen gern eine Decke.
    distractors:
      - Ich bewahre das Glas auf und rufe den Arzt.
      - Ich hole einen Lappen, das ist nicht schlimm.
      - Ich suche Ihnen einen Platz im Schatten.
    tr: Misafir üşüyor (mir ist kalt); battaniye getirilir.
    en: The guest feels cold (mir ist kalt), so bring a blanket.
  - id: q30
    skill: listening
    audioText: Eine heiße Schokolade, bitte, aber ohne das Weiße obendrauf.
    voice: male
    prompt: Was antworten Sie?
    instruction:
      tr: Dinleyin ve uygun cevabı seçin.
      en: Listen and choose the reply that fits.
    answer: Gut, dann lasse ich die Sahne weg.
    distractors:
      - Gut, dann werfe ich die Sahne weg.
      - Gut, dann stelle ich die Sahne kalt.
      - Gut, dann schreibe ich das Datum auf die Sahne.
    tr: Üstteki beyaz şey kremadır; misafir onu istemiyor.
    en: The white topping is cream, and he does not want it.
  - id: q31
    skill: listening
    audioText: Buchen Sie das bitte auf die Kabine siebenhunderteinundvierzig.
    prompt: Auf welche Kabine buchen Sie?
    instruction:
      tr: Hangi kabine yazarsınız?
      en: Which cabin do you charge?
    answer: Kabine 741
    distractors:
      - Kabine 417
      - Kabine 471
      - Kabine 714
    tr: Siebenhundert 700, einundvierzig 41'dir.
    en: Siebenhundert is 700, and einundvierzig is 41.
  - id: q32
    skill: listening
    audioText: In unseren Hauscocktail kommen fünf Zentiliter Rum, zwei Zentiliter Saft und drei Zentiliter Sirup.
    voice: male
    prompt: Wie viel Sirup nehmen Sie?
    instruction:
      tr: Ne kadar şurup koyarsınız?
      en: How much syrup do you use?
    answer: 3 cl
    distractors:
      - 2 cl
      - 4 cl
      - 5 cl
    tr: Şurup üç (drei) santilitredir.
    en: The syrup is three (drei) centiliters.
  - id: q33
    skill: listening
    audioText: Rum und Whisky sind heute gekommen, Weinbrand haben wir noch genug. Nur auf den Gin warten wir noch.
    prompt: Was wurde nicht geliefert und fehlt?
    instruction:
      tr: Hangisi gelmedi ve eksik?
      en: What was not delivered and is lacking?
    answer: Gin
    distractors:
      - Rum
      - Whisky
      - Weinbrand
    tr: Hâlâ beklenen tek içki cindir.
    en: They are still waiting only for the gin.
  - id: q34
    skill: listening
    audioText: Die Gruppe kommt um sieben. Der Sekt soll aber schon eine halbe Stunde vorher bereitstehen.
    voice: male
    prompt: Wann muss der Sekt bereitstehen?
    instruction:
      tr: Köpüklü şarap ne zaman hazır olmalı?
      en: When must the sparkling wine be ready?
    answer: um 18:30 Uhr
    distractors:
      - um 17:30 Uhr
      - um 18:00 Uhr
      - um 19:30 Uhr
    tr: 'Yediden yarım saat önce: 18.30.'
    en: Half an hour before seven is 18:30.
  - id: q35
    skill: listening
    audioText: Der Mixer läuft wieder. Aber die Gäste können im Moment nur bar bezahlen, der Techniker kommt gleich.
    prompt: Was ist kaputt?
    instruction:
      tr: Bozuk olan ne?
      en: What is broken?
    answer: das Kartenlesegerät
    distractors:
      - der Mixer
      - der Zapfhahn
      - die Spülmaschine
    tr: Yalnızca nakit ödenebiliyorsa kart cihazı bozuktur.
    en: If guests can only pay cash, the card reader is broken.
  - id: q36
    skill: listening
    audioText: An der Tür zieht es. Wir setzen uns lieber nach hinten, wo der Musiker spielt.
    voice: male
    prompt: Wo sitzen die Gäste gleich?
    instruction:
      tr: Misafirler nereye oturacak?
      en: Where will the guests sit?
    answer: am Klavier
    distractors:
      - an der Theke
      - am Pool
      - neben der Tür
    tr: Müzisyenin çaldığı yere, piyanonun yanına geçiyorlar.
    en: They are moving to where the musician plays.
  - id: q37
    skill: reading
    passage: 'Rezept Sonnendeck: Rum, Orangensaft und Erdbeersirup mit Eis schütteln und abseihen. Früher kam Minze ins Glas, das machen wir nicht mehr. An den Rand steckt ihr ein Stück Ananas.'
    prompt: Womit wird der Cocktail garniert?
    instruction:
      tr: Kokteyl neyle süslenir?
      en: What is the cocktail garnished with?
    answer: mit Ananas
    distractors:
      - mit einer Orangenscheibe
      - mit Minze
      - mit einer Erdbeere
    tr: Bardağın kenarına ananas takılır; portakal ve çilek içindedir.
    en: Pineapple goes on the rim. The orange and strawberry are in the drink.
  - id: q38
    skill: reading
    passage: 'Getränkepaket Basis: Enthalten sind Filterkaffee und Tee, Pils vom Fass, Säfte aus der Flasche sowie alle offenen Weine und Schaumweine. Andere Kaffees und Biere und frisch gepresste Säfte kosten extra.'
    prompt: Was ist im Paket enthalten?
    instruction:
      tr: Pakete hangisi dâhil?
      en: What is included in the package?
    answer: ein Glas Sekt
    distractors:
      - ein Cappuccino
      - ein Weizenbier
      - ein frischer Orangensaft
    tr: Sekt bir köpüklü şaraptır (Schaumwein); diğer üçü ücretlidir.
    en: Sekt is a sparkling wine (Schaumwein). The other three cost extra.
  - id: q39
    skill: reading
    passage: 'Lieferung von heute: Bestellt waren je zehn Kisten Cola, Tonic, Limonade und Mineralwasser. Cola und Tonic stimmen. Von der Limonade kamen zwölf Kisten, vom Wasser acht. Bitte auf dem Lieferschein notieren.'
    prompt: Wovon wurde zu wenig geliefert?
    instruction:
      tr: Hangisi eksik geldi?
      en: What was delivered short?
    answer: Mineralwasser
    distractors:
      - Tonic
      - Cola
      - Limonade
    tr: On kasa yerine sekiz kasa su gelmiş.
    en: Eight crates of water came instead of ten.
  - id: q40
    skill: reading
    passage: Hallo Can, der Kühlschrank ist voll, und den Techniker habe ich schon erreicht. In der Kasse sind aber fast keine Münzen mehr. Bitte erledige das, bevor du öffnest. Die Zitronen kannst du danach schneiden.
    prompt: Was soll Can vor dem Öffnen tun?
    instruction:
      tr: Can barı açmadan önce ne yapmalı?
      en: What should Can do before opening?
    answer: Wechselgeld holen
    distractors:
      - den Kühlschrank auffüllen
      - den Techniker anrufen
      - Zitronen schneiden
    tr: Kasada bozuk para (Münzen) kalmamış.
    en: The till is almost out of coins (Münzen).
  - id: q41
    skill: reading
    passage: 'Diese Woche in der Bar: Dienstag Weinprobe, Mittwoch Tanzabend, Freitag Cocktails zum halben Preis. Am Sonntag zeigt unser Barchef, wie man Cocktails mixt, und jeder darf selbst an den Shaker.'
    prompt: Wann können die Gäste selbst mixen?
    instruction:
      tr: Misafirler ne zaman kendileri kokteyl yapabilir?
      en: When can guests mix drinks themselves?
    answer: am Sonntag
    distractors:
      - am Dienstag
      - am Mittwoch
      - am Freitag
    tr: Pazar günü herkes shaker'ı kendi kullanabiliyor.
    en: On Sunday everyone may use the shaker.
  - id: q42
    skill: reading
    passage: 'Übergabe: An der Theke lag gestern ein Autoschlüssel. Ich hatte ihn zuerst in die Kasse gelegt. Weil das Büro der Barchefin zu war, hat ihn der Sicherheitsdienst nach Feierabend zum Empfang gebracht.'
    prompt: Wo ist der Schlüssel jetzt?
    instruction:
      tr: Anahtar şimdi nerede?
      en: Where is the key now?
    answer: an der Rezeption
    distractors:
      - in der Kasse
      - beim Sicherheitsdienst
      - im Büro der Barchefin
    tr: Güvenlik anahtarı resepsiyona (Empfang) götürmüş.
    en: Security took it to reception (Empfang).
  - id: q43
    skill: reading
    passage: Die Poolbar öffnet morgen erst um elf Uhr, weil die ganze Crew vorher den Notfall probt. Die Inventur verschieben wir auf Montag. Für die Feier am Abend bitte nur Plastikbecher nehmen, es wird windig.
    prompt: Warum öffnet die Poolbar später?
    instruction:
      tr: Havuz barı neden geç açılıyor?
      en: Why does the pool bar open later?
    answer: wegen einer Übung
    distractors:
      - wegen des Windes
      - wegen der Inventur
      - wegen einer Feier
    tr: '"Den Notfall proben" acil durum tatbikatı yapmaktır.'
    en: '"Den Notfall proben" is to hold an emergency drill.'
  - id: q44
    skill: reading
    passage: 'Bericht, 23:40 Uhr: Ich habe Herrn K. keinen Alkohol mehr ausgeschenkt. Sein Freund wollte für ihn bestellen, der Barchef hat das abgelehnt. Den Sicherheitsdienst brauchten wir nicht: Frau K. hat ihren Mann abgeholt.'
    prompt: Wer hat Herrn K. aus der Bar begleitet?
    instruction:
      tr: Bay K.'yi bardan kim götürdü?
      en: Who left the bar with Mr. K.?
    answer: seine Frau
    distractors:
      - ein Freund
      - der Barchef
      - der Sicherheitsdienst
    tr: Onu eşi gelip almış.
    en: His wife came to get him.
  - id: q45
    skill: reading
    passage: 'Bewertung: Alle schwärmen von der Aussicht, aber wir hatten nur Nebel. Der Kaffee war in Ordnung, die Musik etwas zu laut. Wiederkommen werden wir wegen der Barkeeperin: So gut hat noch niemand für uns gemixt.'
    prompt: Was lobt der Gast besonders?
    instruction:
      tr: Misafir en çok neyi övüyor?
      en: What does the guest praise most?
    answer: die Cocktails
    distractors:
      - den Kaffee
      - die Musik
      - die Aussicht
    tr: Övgü, barmenin hazırladığı kokteyllere (gemixt).
    en: The praise is for what the bartender mixed.
  - id: q46
    skill: grammar
    prompt: Wo ist der Shaker? – ___ steht neben dem Mixer.
    answer: Er
    distractors:
      - Es
      - Sie
      - Ihn
    tr: '"Der Shaker" eril olduğu için zamiri "er"dir.'
    en: '"Der Shaker" is masculine, so its pronoun is "er".'
  - id: q47
    skill: grammar
    prompt: ___ Sektglas hat einen Sprung.
    answer: Das
    distractors:
      - Der
      - Die
      - Den
    tr: 'Bileşik isim son sözcüğün artikelini alır: das Glas.'
    en: 'A compound takes the article of its last part: das Glas.'
  - id: q48
    skill: grammar
    prompt: Selin, ___ bitte die Eisschaufel und nicht das Glas!
    answer: nimm
    distractors:
      - nehm
      - nimmst
      - nimmt
    tr: '"Nehmen" fiilinin "du" emri "nimm"dir.'
    en: The "du" imperative of "nehmen" is "nimm".
  - id: q49
    skill: grammar
    prompt: Was ___ Sie trinken, Herr Vogel?
    answer: möchten
    distractors:
      - möchtest
      - möchte
      - möchtet
    tr: '"Sie" ile fiil -en ile biter.'
    en: With "Sie" the verb ends in -en.
  - id: q50
    skill: grammar
    prompt: Wir haben heute leider ___ Orangensaft mehr.
    answer: keinen
    distractors:
      - kein
      - keine
      - keinem
    tr: '"Der Saft" Akkusativ''de "keinen" alır.'
    en: '"Der Saft" takes "keinen" in the accusative.'
  - id: q51
    skill: grammar
    prompt: Für ___ ist das Weizenbier?
    answer: wen
    distractors:
      - wer
      - wem
      - wessen
    tr: '"Für" Akkusativ ister: für wen.'
    en: '"Für" takes the accusative: für wen.'
  - id: q52
    skill: grammar
    prompt: Die Gäste möchten drei ___ Mineralwasser.
    answer: Flaschen
    distractors:
      - Flasche
      - der Flasche
      - von Flasche
    tr: Dişil ölçü isimleri sayıdan sonra çoğul olur.
    en: Feminine measure nouns are plural after a number.
  - id: q53
    skill: grammar
    prompt: Für den Cappuccino schäume ich die Milch ___.
    answer: auf
    distractors:
      - aus
      - an
      - ab
    tr: Süt köpürtmek "aufschäumen"dir.
    en: To froth milk is "aufschäumen".
  - id: q54
    skill: grammar
    prompt: Der Likör ist viel süßer ___ der Weinbrand.
    answer: als
    distractors:
      - wie
      - von
      - dann
    tr: Üstünlük karşılaştırmasında "als" kullanılır.
    en: A comparative is followed by "als".
  - id: q55
    skill: grammar
    prompt: Frau Lang, darf ich ___ noch ein Glas einschenken?
    answer: Ihnen
    distractors:
      - Sie
      - Ihre
      - Ihren
    tr: 'İçki kime konuyorsa o kişi Dativ olur: Ihnen.'
    en: 'The person you pour for is in the dative: Ihnen.'
  - id: q56
    skill: grammar
    prompt: Wein macht man ___ Trauben.
    answer: aus
    distractors:
      - bei
      - nach
      - zu
    tr: Ham madde "aus" ile söylenir.
    en: '"Aus" names what something is made from.'
  - id: q57
    skill: grammar
    prompt: Zuerst schüttle ich den Cocktail, danach ___ ihn ins Glas.
    answer: gieße ich
    distractors:
      - ich gieße
      - ich gießen
      - gießen ich
    tr: '"Danach"tan hemen sonra fiil gelir.'
    en: The verb comes right after "danach".
  - id: q58
    skill: grammar
    prompt: Der Gast ___ den Beleg noch unterschreiben.
    answer: muss
    distractors:
      - musst
      - müsst
      - müssen
    tr: '"Müssen" üçüncü tekil kişide "muss" olur.'
    en: The third person singular of "müssen" is "muss".
  - id: q59
    skill: grammar
    prompt: Spirituosen gibt es bei uns erst ___ achtzehn Jahren.
    answer: ab
    distractors:
      - um
      - bis
      - an
    tr: Alt yaş sınırı "ab" ile söylenir.
    en: '"Ab" gives a minimum age.'
  - id: q60
    skill: grammar
    prompt: Wenn Sie Ingwer ___, empfehle ich diesen Cocktail.
    answer: mögen
    distractors:
      - mag
      - magst
      - gemocht
    tr: '"Sie" öznesiyle fiil "mögen" olur ve yan cümlenin sonunda durur.'
    en: With "Sie" the verb is "mögen", at the end of its clause.
  - id: q61
    skill: grammar
    prompt: Ich weiß nicht, ___ der Sirup Nüsse enthält oder nicht.
    answer: ob
    distractors:
      - dass
      - weil
      - wenn
    tr: '"Olup olmadığını" anlamı "ob" ile verilir.'
    en: '"Whether or not" is "ob".'
  - id: q62
    skill: grammar
    prompt: Entschuldigung, ich habe etwas Rotwein ___.
    answer: verschüttet
    distractors:
      - verschüttete
      - verschütten
      - verschütte
    tr: '"Ver-" ile başlayan fiil "ge-" almaz.'
    en: A verb with "ver-" takes no "ge-".
  - id: q63
    skill: grammar
    prompt: Der Gast fährt noch Auto, ___ trinkt er nur Wasser.
    answer: deshalb
    distractors:
      - weil
      - dass
      - obwohl
    tr: Sonuç bildiren ve arkasından fiil gelen sözcük "deshalb"dır.
    en: '"Deshalb" gives a result, and the verb follows it.'
  - id: q64
    skill: grammar
    prompt: Die Flaschen ___ jeden Montag gezählt.
    answer: werden
    distractors:
      - wird
      - haben
      - wirst
    tr: Edilgen yapı "werden" ile kurulur; özne çoğuldur.
    en: The passive uses "werden", and the subject is plural.
  - id: q65
    skill: grammar
    prompt: ___ wir die Kasse abgerechnet haben, schließen wir die Bar ab.
    answer: Nachdem
    distractors:
      - Danach
      - Nach
      - Vorher
    tr: Yan cümleyi başlatan bağlaç "nachdem"dir.
    en: Only "nachdem" can start a subordinate clause.
  - id: q66
    skill: grammar
    prompt: Während ___ Konzerts benutzen wir den Mixer nicht.
    answer: des
    distractors:
      - der
      - das
      - den
    tr: '"Während" Genitiv ister: des Konzerts.'
    en: '"Während" takes the genitive: des Konzerts.'
  - id: q67
    skill: vocabulary
    prompt: Vier Zentiliter misst du mit dem ___ ab.
    answer: Barmaß
    distractors:
      - Barsieb
      - Barhocker
      - Stößel
    tr: Ölçü kabı "das Barmaß"tır.
    en: The jigger is "das Barmaß".
  - id: q68
    skill: vocabulary
    prompt: Weinbrand serviert man im bauchigen ___.
    answer: Schwenker
    distractors:
      - Bierkrug
      - Weinkühler
      - Shaker
    tr: Konyak kadehi "der Schwenker"dir.
    en: A brandy snifter is "der Schwenker".
  - id: q69
    skill: vocabulary
    prompt: Ich schneide die Zitrone in dünne ___.
    answer: Scheiben
    distractors:
      - Scherben
      - Schaufeln
      - Dosen
    tr: Dilim "die Scheibe", cam kırığı "die Scherbe"dir.
    en: A slice is "die Scheibe". "Die Scherbe" is a shard.
  - id: q70
    skill: vocabulary
    prompt: Damit die Theke trocken bleibt, stelle ich das Glas auf einen ___.
    answer: Untersetzer
    distractors:
      - Strohhalm
      - Flaschenöffner
      - Zapfhahn
    tr: Bardak altlığı "der Untersetzer"dir.
    en: A coaster is "der Untersetzer".
  - id: q71
    skill: vocabulary
    prompt: Stilles Wasser hat keine ___.
    answer: Kohlensäure
    distractors:
      - Flasche
      - Temperatur
      - Karaffe
    tr: Gazsız suda karbondioksit (Kohlensäure) yoktur.
    en: Still water has no carbonation (Kohlensäure).
  - id: q72
    skill: vocabulary
    prompt: Bier mit Zitronenlimonade heißt ___.
    answer: Radler
    distractors:
      - Pils
      - Weizenbier
      - Obstbrand
    tr: Gazozlu bira "das Radler"dir.
    en: Beer with lemon soda is "das Radler".
  - id: q73
    skill: vocabulary
    prompt: Aus dem Zapfhahn kommt nichts mehr. Das ___ ist leer.
    answer: Fass
    distractors:
      - Tablett
      - Kännchen
      - Etikett
    tr: Musluğa bira fıçıdan (Fass) gelir.
    en: The tap is fed from the keg (Fass).
  - id: q74
    skill: vocabulary
    prompt: Ich möchte nachher schlafen. Ist der Kaffee ___?
    answer: koffeinfrei
    distractors:
      - alkoholfrei
      - volljährig
      - doppelt
    tr: Uykuyu kaçırmayan kahve kafeinsizdir.
    en: Coffee that lets you sleep is decaffeinated.
  - id: q75
    skill: vocabulary
    prompt: Dieser Wein ist nicht trocken, sondern eher süß, also ___.
    answer: lieblich
    distractors:
      - herb
      - schal
      - freundlich
    tr: Tatlımsı şarap "lieblich"tir.
    en: A sweetish wine is "lieblich".
  - id: q76
    skill: vocabulary
    prompt: Der Wein ist von 2019. Das war ein guter ___.
    answer: Jahrgang
    distractors:
      - Jahrestag
      - Bestand
      - Feierabend
    tr: Şarabın rekolte yılı "der Jahrgang"dır.
    en: A wine's vintage is "der Jahrgang".
  - id: q77
    skill: vocabulary
    prompt: 'Ohne Eis, ohne Wasser, ohne Cola: Ich trinke den Rum ___.'
    answer: pur
    distractors:
      - leer
      - gemischt
      - getrennt
    tr: Hiçbir şey katılmamış içki "pur"dur.
    en: A drink with nothing added is "pur".
  - id: q78
    skill: vocabulary
    prompt: Zum Schluss ___ ich das Glas mit einer Kirsche.
    answer: garniere
    distractors:
      - poliere
      - kassiere
      - kontrolliere
    tr: Süslemek "garnieren"dir.
    en: To garnish is "garnieren".
  - id: q79
    skill: vocabulary
    prompt: Auf dem Schiff bezahlen die Gäste alles mit der ___.
    answer: Bordkarte
    distractors:
      - Getränkekarte
      - Postkarte
      - Landkarte
    tr: Gemide ödeme kartı "die Bordkarte"dir.
    en: The card for paying on board is "die Bordkarte".
  - id: q80
    skill: vocabulary
    prompt: Mit achtzehn Jahren ist man in Deutschland ___.
    answer: volljährig
    distractors:
      - vollständig
      - betrunken
      - jährlich
    tr: Reşit "volljährig" demektir.
    en: Of legal age is "volljährig".
  - id: q81
    skill: vocabulary
    prompt: Bei dieser Hitze ist eine kalte Limonade sehr ___.
    answer: erfrischend
    distractors:
      - erkältet
      - verantwortlich
      - erschrocken
    tr: Ferahlatıcı "erfrischend" demektir.
    en: Refreshing is "erfrischend".
  - id: q82
    skill: vocabulary
    prompt: Von Milch bekomme ich Bauchschmerzen. Ich ___ sie nicht.
    answer: vertrage
    distractors:
      - verstehe
      - verwechsle
      - vergesse
    tr: Bir yiyecek dokunuyorsa "nicht vertragen" denir.
    en: If a food disagrees with you, use "nicht vertragen".
  - id: q83
    skill: vocabulary
    prompt: Die Theke ist nass. Gib mir bitte einen ___.
    answer: Lappen
    distractors:
      - Korken
      - Fleck
      - Schaum
    tr: Silmek için bez (Lappen) gerekir.
    en: You wipe with a cloth (Lappen).
  - id: q84
    skill: vocabulary
    prompt: Sie müssen nichts bezahlen. Das Getränk geht aufs ___.
    answer: Haus
    distractors:
      - Dach
      - Lager
      - Geld
    tr: İşletmenin ikramı için "aufs Haus gehen" denir.
    en: 'A free drink is "on the house": aufs Haus.'
  - id: q85
    skill: vocabulary
    prompt: An betrunkene Gäste dürfen wir keinen Alkohol ___.
    answer: ausschenken
    distractors:
      - ausschalten
      - abschließen
      - aufschäumen
    tr: İçki servisi yapmak "ausschenken"dir.
    en: To serve alcohol is "ausschenken".
  - id: q86
    skill: vocabulary
    prompt: Leere Pfandflaschen und Kisten nennt man ___.
    answer: Leergut
    distractors:
      - Bargeld
      - Lieferschein
      - Trinkgeld
    tr: Depozitolu boşların adı "das Leergut"tur.
    en: Returnable empties are "das Leergut".
  - id: q87
    skill: vocabulary
    prompt: Die Bar ist zu, alles ist sauber. Endlich haben wir ___!
    answer: Feierabend
    distractors:
      - Jugendschutz
      - Bestellung
      - Geburtsdatum
    tr: Mesai bitimi "der Feierabend"dır.
    en: The end of the working day is "der Feierabend".
  - id: q88
    skill: vocabulary
    prompt: Am Pool servieren wir nicht im Glas, sondern im ___.
    answer: Plastikbecher
    distractors:
      - Sonnenschirm
      - Mülleimer
      - Kühlschrank
    tr: Havuz başında plastik bardak kullanılır.
    en: Drinks at the pool come in plastic cups.
  - id: q89
    skill: vocabulary
    prompt: Alles dreht sich. Mir ist ___.
    answer: schwindlig
    distractors:
      - fruchtig
      - langweilig
      - barfuß
    tr: Başı dönen kişi "mir ist schwindlig" der.
    en: Someone who feels dizzy says "mir ist schwindlig".
  - id: q90
    skill: vocabulary
    prompt: Der Mann lässt die Frau nicht in Ruhe. Er ___ sie.
    answer: belästigt
    distractors:
      - bestätigt
      - bestellt
      - bezahlt
    tr: Rahatsız etmek, taciz etmek "belästigen"dir.
    en: To harass is "belästigen".
