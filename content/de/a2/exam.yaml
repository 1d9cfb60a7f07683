questions:
  - id: q1
    skill: listening
    audioText: Eigentlich wollten wir am Sonntag ein Boot mieten, aber es gab keins mehr. Zum Schwimmen war es zu kalt, deshalb sind wir drei Stunden durch den Wald gelaufen.
    prompt: Warum sind die Freunde nicht Boot gefahren?
    answer: Es war kein Boot mehr frei.
    distractors:
      - Es war zu kalt auf dem Wasser.
      - Die Boote waren ihnen zu teuer.
      - Der Wind war am Sonntag zu stark.
    tr: Kiralık tekne kalmamış, hava da yüzmek için fazla soğukmuş; bu yüzden ormanda yürüyüş yapmışlar.
    en: No boat was left and it was too cold for swimming, so they walked through the forest.
  - id: q2
    skill: listening
    audioText: Tut mir leid, Chef. Ich bin pünktlich aufgestanden und habe die Straßenbahn auch bekommen. Aber dann bin ich eingeschlafen und erst an der letzten Haltestelle ausgestiegen.
    prompt: Warum kommt die Person zu spät zur Arbeit?
    answer: Sie ist zu weit gefahren.
    distractors:
      - Sie hat die falsche Bahn genommen.
      - Sie hat ihren Schlüssel gesucht.
      - Sie hat die Bahn verpasst.
    tr: Tramvayda uyuyakalmış ve ancak son durakta inmiş.
    en: The speaker fell asleep on the tram and did not get off until the last stop.
  - id: q3
    skill: listening
    audioText: Nein, der schwarze gehört mir nicht, meiner ist braun. Die Kreditkarte hatte ich zum Glück zu Hause gelassen, aber mein Ausweis ist noch darin.
    prompt: Welchen Geldbeutel sucht die Person im Fundbüro?
    answer: braun, mit Ausweis
    distractors:
      - blau, mit Ausweis
      - blau, mit Kreditkarte
      - schwarz, mit Ausweis
    tr: Cüzdanı kahverengi; içinde kimliği var, kredi kartı ise evdeymiş.
    en: The wallet is brown and contains an ID card. The credit card was at home.
  - id: q4
    skill: listening
    audioText: Der Pullover passt mir gut, den nehme ich. Die Jacke gefällt mir auch, aber sie ist mir viel zu eng. Haben Sie noch eine andere Größe?
    prompt: Was sagt die Person im Kaufhaus?
    answer: Der Pullover passt gut.
    distractors:
      - Die Jacke ist zu weit.
      - Der Pullover ist zu eng.
      - Die Jacke ist zu dunkel.
    tr: Kazağın bedeni uygun, ama ceket dar (eng) geliyor; yani daha büyük bir ceket gerekiyor.
    en: The sweater fits, but the jacket is too tight (eng).
  - id: q5
    skill: listening
    audioText: Das Zimmer zur Straße kostet neunzig Euro. Im Zimmer zum Garten hören Sie den Verkehr nicht, dafür zahlen Sie zwanzig Euro mehr.
    prompt: Was kostet das ruhigere Zimmer?
    answer: 110 €
    distractors:
      - 90 €
      - 70 €
      - 100 €
    tr: "Trafiğin duyulmadığı bahçe tarafındaki oda yirmi avro daha pahalı: 90 + 20 = 110 avro."
    en: "The garden room, where you cannot hear the traffic, costs twenty euros more: 90 + 20 = 110."
  - id: q6
    skill: listening
    audioText: Am berühmtesten ist die Burg, aber für zwei Stunden ist sie zu weit weg. Weil das Museum heute geschlossen ist, empfehle ich Ihnen den Turm hinter der Brücke.
    prompt: Welche Sehenswürdigkeit sollen die Gäste heute besuchen?
    answer: den Turm
    distractors:
      - die Burg
      - das Museum
      - die Brücke
    tr: Kale çok uzak, müze kapalı; önerilen yer kule.
    en: The castle is too far and the museum is closed, so the tower is recommended.
  - id: q7
    skill: listening
    audioText: "Achtung an Gleis vier: Der Zug nach Bremen, Abfahrt neun Uhr, hat zwanzig Minuten Verspätung und fährt heute von Gleis sieben."
    prompt: Wann und wo fährt der Zug nach Bremen heute ab?
    answer: 9:20 Uhr, Gleis 7
    distractors:
      - 9:20 Uhr, Gleis 4
      - 9:40 Uhr, Gleis 4
      - 9:40 Uhr, Gleis 7
    tr: Dokuz treni yirmi dakika gecikmeli ve yedinci perondan kalkıyor.
    en: The nine o'clock train is twenty minutes late and leaves from track seven.
  - id: q8
    skill: listening
    audioText: Auf Bäume durfte ich nie klettern. Sonst waren meine Eltern nicht so streng. Ich durfte allein auf den Spielplatz gehen, abends fernsehen und auch Bonbons essen.
    prompt: Was war für die Person als Kind verboten?
    answer: auf Bäume klettern
    distractors:
      - abends fernsehen
      - Bonbons essen
      - allein draußen spielen
    tr: '"Durfte ich nie" hiç izin verilmediğini gösterir; yasak olan, ağaca tırmanmaktı.'
    en: '"Durfte ich nie" means that it was never allowed, and it refers to climbing trees.'
  - id: q9
    skill: listening
    audioText: Könnten Sie mir gleich ein Bügeleisen bringen? Ich muss in zwanzig Minuten los. Ein Kissen und eine Decke hätte ich auch gern, aber erst heute Abend.
    prompt: Wann muss der Hotelgast weggehen?
    answer: in zwanzig Minuten
    distractors:
      - in einer halben Stunde
      - in zwei Stunden
      - erst heute Abend
    tr: '"Ich muss in zwanzig Minuten los" yirmi dakika sonra çıkması gerektiğini söyler.'
    en: '"Ich muss in zwanzig Minuten los" means that the guest must leave in twenty minutes.'
  - id: q10
    skill: listening
    audioText: Hier ist die Praxis Doktor Winter. Wir müssen Ihren Termin am Dienstagvormittag leider verschieben. Bitte kommen Sie zwei Tage später, um fünfzehn Uhr.
    prompt: Wann ist der neue Termin in der Praxis?
    answer: Donnerstagnachmittag
    distractors:
      - Mittwochnachmittag
      - Mittwochvormittag
      - Freitagnachmittag
    tr: Salı günkü randevu iki gün sonraya, yani perşembe saat 15.00'e alınıyor.
    en: The Tuesday appointment moves by two days, to Thursday at 3 p.m.
  - id: q11
    skill: listening
    audioText: Ich schlafe schlecht, weil ich die ganze Nacht husten muss. Das Fieber ist zum Glück seit gestern weg, und Hals und Kopf tun auch nicht mehr weh.
    prompt: Was sagt die Person in der Apotheke?
    answer: Der Hals tut nicht mehr weh.
    distractors:
      - Der Husten ist seit gestern weg.
      - Das Fieber kommt in der Nacht.
      - Der Kopf tut immer noch weh.
    tr: Ateşi ve ağrıları geçmiş; yalnızca öksürüğü sürüyor.
    en: The fever and the pain are gone. Only the cough remains.
  - id: q12
    skill: listening
    audioText: Das Foto von Herrn Sommer ist alt. Früher hatte er einen Bart, jetzt rasiert er sich jeden Tag. Aber seinen grauen Hut trägt er immer noch.
    prompt: Wie sieht Herr Sommer heute aus?
    answer: mit Hut, ohne Bart
    distractors:
      - mit Hut und Bart
      - ohne Hut, mit Bart
      - ohne Hut und ohne Bart
    tr: Sakalı eskiden varmış; şapkayı ise hâlâ takıyor.
    en: He used to have a beard, and he still wears his hat.
  - id: q13
    skill: listening
    audioText: Für die runde Vase möchte ich fünfzehn Euro, für das alte Radio zehn Euro mehr. Wenn Sie beides nehmen, zahlen Sie nur fünfunddreißig.
    prompt: Was kostet das alte Radio ohne die Vase?
    answer: 25 €
    distractors:
      - 15 €
      - 20 €
      - 10 €
    tr: Vazo 15 avro; radyo on avro daha pahalı (zehn Euro mehr), yani 25 avro. 35 avro, ikisinin indirimli fiyatı.
    en: The vase is 15 euros, and the radio is "zehn Euro mehr", so 25. The reduced price for both is 35.
  - id: q14
    skill: listening
    audioText: Die Eier kommen erst zum Schluss in die Pfanne. Auch mit dem Knoblauch und den Tomaten wartest du noch. Die gibst du dazu, wenn die Pilze braun sind.
    prompt: Was kommt bei diesem Rezept zuerst in die Pfanne?
    answer: die Pilze
    distractors:
      - der Knoblauch
      - die Eier
      - die Tomaten
    tr: Önce mantarlar kızartılıyor; sarımsak ve domates sonra, yumurta en son ekleniyor.
    en: The mushrooms are fried first. Garlic and tomatoes follow, and the eggs come last.
  - id: q15
    skill: listening
    audioText: Hier ist Zimmer dreißig. Die Heizung geht wieder, danke. Aber im Bad habe ich keinen Strom für den Föhn. Er ist nicht kaputt, denn neben dem Fernseher funktioniert er.
    prompt: Wo funktioniert der Föhn?
    answer: neben dem Fernseher
    distractors:
      - neben dem Bett
      - neben dem Waschbecken
      - neben der Heizung
    tr: Banyoda elektrik yok, ama makine televizyonun yanında çalışıyor.
    en: There is no power in the bathroom, but the dryer works next to the TV.
  - id: q16
    skill: listening
    audioText: Ihre Musik stört mich nicht, und der Kinderwagen darf gern im Keller stehen. Aber seit drei Tagen liegen Ihre Mülltüten auf der Treppe. Kümmern Sie sich bitte darum!
    prompt: Wo liegt der Müll seit drei Tagen?
    answer: auf der Treppe
    distractors:
      - vor der Wohnungstür
      - im Keller
      - neben den Tonnen
    tr: Müzik ve bebek arabası onu rahatsız etmiyor; sorun merdivendeki çöp.
    en: The music and the stroller are no problem. The trash on the stairs is.
  - id: q17
    skill: listening
    audioText: Fahren Sie rechts an der Kirche vorbei. Durch den Park dürfen Sie nicht, nehmen Sie deshalb die Brücke. Am anderen Ufer biegen Sie links ab.
    prompt: Wie sollen die Radfahrer nach der Kirche fahren?
    answer: über die Brücke, dann links
    distractors:
      - durch den Park, dann links
      - durch den Park, dann rechts
      - am Ufer entlang, dann rechts
    tr: Parktan geçmek yasak; köprüden geçip karşı kıyıda sola dönülecek.
    en: Cycling through the park is not allowed. They cross the bridge and turn left on the other bank.
  - id: q18
    skill: listening
    audioText: Ich habe seit letzter Woche ein Konto bei Ihnen. Bargeld habe ich schon am Automaten geholt. Aber wie kommt meine Miete auf das Konto von meinem Vermieter?
    prompt: Was hat die Person schon gemacht?
    answer: Sie hat Geld abgehoben.
    distractors:
      - Sie hat die Miete überwiesen.
      - Sie hat eine Karte bestellt.
      - Sie hat den Vermieter angerufen.
    tr: Nakit parası var; kirayı ev sahibinin hesabına göndermek istiyor.
    en: The speaker already has cash and wants to send the rent to the landlord's account.
  - id: q19
    skill: listening
    audioText: Onkel Rainer wollte Pilot werden, und für seine Eltern war Polizist der beste Beruf. Aber nach einem Praktikum hat er gelernt, wie man Autos repariert. Das macht er bis heute.
    prompt: Welchen Beruf haben Rainers Eltern am besten gefunden?
    answer: Polizist
    distractors:
      - Pilot
      - Mechaniker
      - Lehrer
    tr: Kendisi pilot olmak istemiş, ailesi polisliği beğenmiş; sonunda tamirci olmuş.
    en: He wanted to be a pilot, his parents favored the police, and he became a mechanic.
  - id: q20
    skill: listening
    audioText: Guten Tag, Frau Kaya, hier ist die Firma Lenz. Heute Nachmittag erreichen Sie bei uns niemanden, wir haben eine Besprechung. Würden Sie morgen vor neun Uhr zurückrufen?
    prompt: Wann soll Frau Kaya bei der Firma anrufen?
    answer: morgen vor 9 Uhr
    distractors:
      - morgen nach 9 Uhr
      - heute vor der Besprechung
      - heute nach der Besprechung
    tr: Bugün öğleden sonra firmada herkes toplantıda; Bayan Kaya'nın yarın dokuzdan önce araması isteniyor.
    en: The caller is in a meeting today and wants a call back tomorrow before nine.
  - id: q21
    skill: listening
    audioText: Letzten Sommer haben wir in den Bergen im Zelt übernachtet. Nie wieder! Diesmal fahren wir mit der Fähre auf eine Insel, und das Doppelzimmer mit Frühstück ist schon gebucht.
    prompt: Wo hat das Paar letzten Sommer übernachtet?
    answer: in den Bergen, im Zelt
    distractors:
      - am Meer, im Zelt
      - am Meer, im Hotel
      - auf einer Insel, im Hotel
    tr: Dağda, çadırda geçen yaz kalmışlar; bu yıl feribotla adaya gidip otel odasında kalacaklar.
    en: The mountains and the tent were last summer. This year they are taking a ferry to an island and have booked a hotel room.
  - id: q22
    skill: listening
    audioText: Mit dem Bildschirm und der Tastatur bin ich zufrieden. Aber schon nach zwei Stunden geht das Gerät aus, und ich brauche wieder das Ladekabel.
    prompt: Wann ist der Akku bei diesem Gerät leer?
    answer: nach zwei Stunden
    distractors:
      - nach drei Stunden
      - nach vier Stunden
      - nach zwölf Stunden
    tr: Cihaz iki saat sonra kapanıyor ve şarj edilmesi gerekiyor; yani batarya zayıf.
    en: The device turns off after only two hours and needs charging, so the battery is weak.
  - id: q23
    skill: listening
    audioText: Der Nebel ist bis Mittag weg, danach gibt es ein kurzes Gewitter. Am Abend regnet es nicht mehr. Trotzdem bleibt das Deck geschlossen, denn der Wind wird sehr stark.
    prompt: Was kommt direkt nach dem Nebel?
    answer: ein Gewitter
    distractors:
      - viel Sonne
      - starker Wind
      - langer Regen
    tr: Sisten sonra kısa bir fırtına (Gewitter) var; şiddetli rüzgâr akşam çıkacak.
    en: A short thunderstorm follows the fog. The strong wind comes in the evening.
  - id: q24
    skill: listening
    audioText: Hallo Deniz, könntest du vielleicht Saft und Bier holen? Du musst doch keine Torte kaufen, die macht der Koch. Um die Luftballons und das Geschenk kümmere ich mich.
    prompt: Was besorgt die Person selbst für die Party?
    answer: Luftballons und Geschenk
    distractors:
      - Torte und Geschenk
      - Torte und Getränke
      - Luftballons und Getränke
    tr: Deniz'den meyve suyu ve bira isteniyor. Pastayı aşçı yapacak; balonlarla hediyeyi de konuşan kişi alacak.
    en: Deniz is asked to get juice and beer. The cook is making the cake, and the speaker is getting the balloons and the gift.
  - id: q25
    skill: reading
    passage: "Elif schreibt: Bis Februar war ich im Vormittagskurs, und er hat mir sehr gefallen. Seit März muss ich aber schon um sechs Uhr im Hotel anfangen, deshalb gehe ich jetzt abends in die Schule. Der Kurs ist leider teurer, und die Lehrerin ist strenger."
    prompt: Was schreibt Elif über ihren Abendkurs?
    answer: Die Lehrerin ist strenger.
    distractors:
      - Die Gruppe ist viel kleiner.
      - Der Kurs ist billiger.
      - Der Kurs beginnt um sechs.
    tr: Akşam kursu daha pahalı, öğretmeni de daha sert. Saat altı, oteldeki işinin başlama saati.
    en: The evening course costs more and its teacher is stricter. Six o'clock is when she starts work.
  - id: q26
    skill: reading
    passage: Jan hat für seine Mutter einen Schal ausgesucht. Dann hat er gehört, dass sie schon drei hat. Jetzt schenkt er ihn seiner Schwester, und der Mutter gibt er ein Parfüm. Dem Vater bringt er Schokolade mit, den Großeltern eine Kerze.
    prompt: Wer bekommt von Jan den Schal?
    answer: seine Schwester
    distractors:
      - seine Mutter
      - sein Vater
      - seine Großmutter
    tr: Atkı aslında annesi içindi, ama Jan onu kız kardeşine veriyor.
    en: The scarf was meant for his mother, but Jan gives it to his sister.
  - id: q27
    skill: reading
    passage: Liebe Helfer, ich komme erst um elf. Legt den Teppich bitte ins Wohnzimmer und lasst die Kartons im Flur. Das Regal sollte ins Schlafzimmer, aber dort ist nicht genug Platz. Tragt es deshalb nach unten in den Keller. Die Bilder hänge ich selbst an die Wand.
    prompt: Was sollen die Helfer beim Umzug mit dem Regal machen?
    answer: es in den Keller bringen
    distractors:
      - es ins Schlafzimmer stellen
      - es im Flur lassen
      - es an die Wand hängen
    tr: Raf yatak odasına sığmıyor; bodruma götürülecek.
    en: The shelf does not fit in the bedroom, so it goes to the basement.
  - id: q28
    skill: reading
    passage: Am 14. Juni ist unser Sommerturnier! Alle Mannschaften aus dem Verein stehen schon auf der Liste und müssen nichts tun. Du hast noch kein Team, möchtest aber teilnehmen? Dann melde dich bis Freitag im Büro an. Kinder unter zwölf dürfen leider nur zuschauen.
    prompt: Was gilt beim Turnier für die Mannschaften aus dem Verein?
    answer: Sie sind schon angemeldet.
    distractors:
      - Sie melden sich bis Freitag an.
      - Sie brauchen zwölf Spieler.
      - Sie bringen eine Liste ins Büro.
    tr: Kulüp takımları zaten listede; bir şey yapmaları gerekmiyor.
    en: The club's teams are already on the list and need to do nothing.
  - id: q29
    skill: reading
    passage: "Information für Fluggäste: Wenn Sie noch keine Bordkarte haben, benutzen Sie bitte unsere Automaten. Mit Bordkarte können Sie direkt zur Kontrolle gehen, aber nur, wenn Ihr Gepäck nicht mehr als zwölf Kilo wiegt. Alles andere geben Sie bitte vorher am Schalter ab."
    prompt: Frau Demir hat schon eine Bordkarte. Ihr Koffer wiegt zwölf Kilo. Wohin muss sie zuerst?
    answer: zur Kontrolle
    distractors:
      - zum Automaten
      - zum Schalter
      - zur Information
    tr: Biniş kartı var ve bavulu on iki kiloyu geçmiyor; doğrudan kontrole gidebilir.
    en: She has a boarding pass and her case is not over twelve kilos, so she can go straight to security.
  - id: q30
    skill: reading
    passage: Ich habe mir im Salon Mia die Haare schneiden und färben lassen. Ich bin sofort an die Reihe gekommen und habe weniger bezahlt als bei meinem alten Friseur. Die Haare sind jetzt genau so kurz, wie ich wollte, aber leider viel dunkler als auf dem Foto.
    prompt: Was schreibt die Kundin über den Friseur?
    answer: Sie musste nicht warten.
    distractors:
      - Die Haare sind zu kurz geworden.
      - Die Farbe ist zu hell geworden.
      - Es war teurer als früher.
    tr: '"Sofort an die Reihe gekommen" hiç beklemediğini gösterir. Renk açık değil, fazla koyu olmuş.'
    en: '"Sofort an die Reihe gekommen" means that she did not wait. The color was too dark, not too light.'
  - id: q31
    skill: reading
    passage: "So arbeiten wir: Wäsche mit Flecken wird in den roten Korb gelegt und zuerst mit der Hand gewaschen. Alles andere kommt sofort in die Maschine und danach in den Trockner. Gebügelt werden nur Tischdecken und Hemden."
    prompt: Wofür ist in dieser Wäscherei der rote Korb?
    answer: für die Handwäsche
    distractors:
      - für die Bügelwäsche
      - für die nasse Wäsche
      - für die Kochwäsche
    tr: Lekeli çamaşırlar kırmızı sepete konur ve önce elde yıkanır.
    en: Stained laundry goes into the red basket and is washed by hand first.
  - id: q32
    skill: reading
    passage: "Herr Arslan erzählt: Mein Hähnchen war sehr gut und ist schnell gekommen. Dazu habe ich aber nicht meinen Wein bekommen, sondern das Bier vom Nachbartisch. Dem Kellner hat das sehr leidgetan, und ich musste den Nachtisch nicht bezahlen. Trinkgeld habe ich ihm trotzdem gegeben."
    prompt: Was hat der Kellner Herrn Arslan zum Essen gebracht?
    answer: ein Bier
    distractors:
      - einen Wein
      - ein Wasser
      - einen Tee
    tr: Bay Arslan şarap istemiş, garson bira getirmiş. Buna rağmen ("trotzdem") bahşiş vermiş.
    en: Mr. Arslan ordered wine, but the waiter brought beer. He left a tip anyway ("trotzdem").
  - id: q33
    skill: reading
    passage: Liebe Oma, sonst bin ich ja jedes Jahr an Weihnachten bei Mama und Papa. Diesmal habe ich an den Feiertagen leider nicht frei. Aber wir schmücken hier an Bord einen Tannenbaum, und für die Crew gibt es ein Fest. Nächsten Monat besuche ich zuerst Paul in Wien und dann dich. Deine Nina
    prompt: Was macht Nina nach den Feiertagen zuerst?
    answer: Sie besucht Paul.
    distractors:
      - Sie besucht die Oma.
      - Sie besucht die Eltern.
      - Sie bekommt Besuch von der Oma.
    tr: Gelecek ay önce Viyana'daki Paul'ü, sonra büyükannesini ziyaret edecek.
    en: Next month she will visit Paul in Vienna first, and then her grandma.
  - id: q34
    skill: reading
    passage: Liebe Besucher, Brot und Obst von zu Hause machen unsere Tiere krank. Am Eingang können Sie aber Tüten mit dem richtigen Futter kaufen. Es ist nur für die Elefanten. Alle anderen Tiere, auch die Affen, werden von unseren Mitarbeitern gefüttert.
    prompt: Was dürfen die Besucher in diesem Zoo tun?
    answer: den Elefanten Zoofutter geben
    distractors:
      - den Ziegen Zoofutter geben
      - den Affen Zoofutter geben
      - den Ziegen eigenes Brot geben
    tr: Ziyaretçiler yalnızca filleri, o da girişte satılan yemle besleyebilir.
    en: Only the elephants may be fed, and only with the food sold at the entrance.
  - id: q35
    skill: reading
    passage: "Helga erinnert sich: Karl und ich waren als Kinder in einer Klasse, aber ich habe ihn langweilig gefunden. Als ich in Köln studiert habe, haben wir uns plötzlich im Zug wiedergesehen. Verliebt haben wir uns erst auf der Hochzeit von meiner Freundin. Zwei Jahre später haben wir geheiratet."
    prompt: Wo hat Helga ihren Mann zum ersten Mal gesehen?
    answer: in der Schule
    distractors:
      - auf einer Hochzeit
      - in einem Zug
      - an der Universität
    tr: Onu çocukken, aynı sınıftayken tanımış; âşık olmaları çok sonra.
    en: She knew him as a child, when they were in the same class. They fell in love much later.
  - id: q36
    skill: reading
    passage: Haben Sie etwas auf Ihrem Liegestuhl vergessen? Am selben Tag finden Sie Ihre Sachen bis 20 Uhr an der Poolbar. Danach bringen wir Badeanzüge, Mützen und andere Kleidung in die Wäscherei. Nach allen anderen Dingen fragen Sie bitte an der Rezeption.
    prompt: Ein Gast hat gestern seine Jacke auf einem Liegestuhl vergessen. Wo ist sie jetzt?
    answer: in der Wäscherei
    distractors:
      - an der Poolbar
      - an der Rezeption
      - im Fundbüro
    tr: Eşyalar yalnızca aynı gün barda kalır; ertesi gün giysiler çamaşırhanede, öteki her şey resepsiyondadır.
    en: Items stay at the bar only on the same day. After that, clothes are in the laundry and everything else is at reception.
  - id: q37
    skill: grammar
    prompt: Am See haben wir zufällig unsere Lehrerin ___.
    answer: getroffen
    distractors:
      - treffen
      - trafen
      - trifft
    tr: 'Perfekt, "haben" ve Partizip ile kurulur. "Treffen" düzensizdir: hat getroffen.'
    en: 'The perfect needs "haben" and the participle. "Treffen" is irregular: hat getroffen.'
  - id: q38
    skill: grammar
    prompt: Es war kalt, also habe ich zwei Pullover ___.
    answer: angezogen
    distractors:
      - anzogen
      - anzieht
      - anziehen
    tr: "Ayrılabilen fiilin Partizip'inde -ge- araya girer; \"ziehen\" düzensizdir: an-ge-zogen."
    en: 'In the participle of a separable verb, -ge- goes in the middle, and "ziehen" is irregular: an-ge-zogen.'
  - id: q39
    skill: grammar
    prompt: Wer hat gestern den Drucker ___?
    answer: repariert
    distractors:
      - reparieren
      - reparierte
      - reparierten
    tr: "\"Hat\" ile Partizip gerekir. -ieren ile biten fiillerin Partizip'i \"ge-\" almaz ve -t ile biter."
    en: '"Hat" needs the participle. For verbs ending in -ieren, it ends in -t and has no "ge-".'
  - id: q40
    skill: grammar
    prompt: Tarek bleibt heute zu Hause, weil er für die Prüfung ___.
    answer: üben muss
    distractors:
      - muss üben
      - übt müssen
      - muss übt
    tr: Weil cümlesinde çekimli fiil en sonda, mastardan sonra gelir.
    en: In a clause with "weil", the conjugated verb comes last, after the infinitive.
  - id: q41
    skill: grammar
    prompt: Zum Geburtstag schenke ich ___ Bruder einen Rucksack.
    answer: meinem
    distractors:
      - meinen
      - meiner
      - mein
    tr: "Hediyeyi alan kişi Dativ olur: meinem Bruder."
    en: "The person who receives the gift is in the dative: meinem Bruder."
  - id: q42
    skill: grammar
    prompt: Anna probiert die Stiefel an, aber sie passen ___ nicht.
    answer: ihr
    distractors:
      - sie
      - ihn
      - ihre
    tr: Passen Dativ ister; sie (Anna) → ihr.
    en: "Passen takes the dative: sie (Anna) → ihr."
  - id: q43
    skill: grammar
    prompt: Wohin kommt der Spiegel? – Häng ihn bitte neben ___ Tür.
    answer: die
    distractors:
      - der
      - dem
      - den
    tr: '"Nereye?" sorusunda neben Akkusativ alır: neben die Tür.'
    en: "For a destination, neben takes the accusative: neben die Tür."
  - id: q44
    skill: grammar
    prompt: Kinder, ihr müsst ___ beeilen, der Bus kommt gleich!
    answer: euch
    distractors:
      - sich
      - ihr
      - uns
    tr: Ihr öznesinin dönüşlü zamiri euch'tur.
    en: The reflexive pronoun for "ihr" is "euch".
  - id: q45
    skill: grammar
    prompt: Der Sessel ist genauso bequem ___ das Sofa.
    answer: wie
    distractors:
      - als
      - dass
      - von
    tr: Eşitlik "genauso … wie" ile, fark ise als ile anlatılır.
    en: Use "genauso … wie" for things that are equal, and "als" for a difference.
  - id: q46
    skill: grammar
    prompt: Von allen Städten hat mir Passau am ___ gefallen.
    answer: besten
    distractors:
      - besser
      - guten
      - beste
    tr: '"Von allen" en üstünlük derecesini gerektirir. "Gut" düzensizdir: gut, besser, am besten.'
    en: '"Von allen" calls for the superlative. "Gut" is irregular: gut, besser, am besten.'
  - id: q47
    skill: grammar
    prompt: Meine Frau findet, dass ___.
    answer: die Luft hier besser ist
    distractors:
      - die Luft ist hier besser
      - ist die Luft hier besser
      - hier ist die Luft besser
    tr: Dass cümlesinde çekimli fiil sona gider.
    en: In a clause with "dass", the conjugated verb goes to the end.
  - id: q48
    skill: grammar
    prompt: Wenn wir die Fähre verpassen, ___ im Hafen übernachten.
    answer: müssen wir
    distractors:
      - wir müssen
      - dann wir müssen
      - wir dann müssen
    tr: '"Wenn" cümlesi baştaysa ana cümlede çekimli fiil özneden önce gelir.'
    en: After an opening clause with "wenn", the conjugated verb of the main clause comes before its subject.
  - id: q49
    skill: grammar
    prompt: Als ich klein war, ___ ich jeden Abend um sieben ins Bett gehen.
    answer: musste
    distractors:
      - muss
      - gemusst
      - musstet
    tr: '"Als ich klein war" geçmişi anlatır; "müssen" fiilinin geçmiş biçimi "ich musste" olur.'
    en: '"Als ich klein war" is about the past, and the past of "ich muss" is "ich musste".'
  - id: q50
    skill: grammar
    prompt: ___ Sie mich morgen bitte um halb sechs wecken?
    answer: Würden
    distractors:
      - Hätten
      - Wären
      - Wurden
    tr: Kibar rica "würden" ve mastarla kurulur. Noktasız "wurden" ise "werden" fiilinin geçmiş zamanıdır.
    en: A polite request uses "würden" with an infinitive. "Wurden", without the umlaut, is the past of "werden".
  - id: q51
    skill: grammar
    prompt: Ich warte schon seit ___ Monat auf einen Termin.
    answer: einem
    distractors:
      - einen
      - einer
      - ein
    tr: Seit Dativ ister; der Monat → einem Monat.
    en: "Seit takes the dative: der Monat → einem Monat."
  - id: q52
    skill: grammar
    prompt: Mit so einer Erkältung ___ du lieber im Bett bleiben.
    answer: solltest
    distractors:
      - sollte
      - solltet
      - sollten
    tr: Tavsiye sollte ile verilir; du ile solltest olur.
    en: Advice uses "sollte", which becomes "solltest" with "du".
  - id: q53
    skill: grammar
    prompt: Der Fahrer trägt einen ___ Anzug.
    answer: blauen
    distractors:
      - blauer
      - blaues
      - blaue
    tr: Eril Akkusativ'de einen'den sonra sıfat -en alır.
    en: After "einen", the masculine accusative adjective ends in -en.
  - id: q54
    skill: grammar
    prompt: Was kostet das ___ Bild dort an der Wand?
    answer: kleine
    distractors:
      - kleines
      - kleinen
      - kleiner
    tr: '"Das" artikelinden sonra sıfat -e alır. "Kleines" ise "ein" ile kullanılır: ein kleines Bild.'
    en: 'After "das", the adjective ends in -e. "Kleines" goes with "ein": ein kleines Bild.'
  - id: q55
    skill: grammar
    prompt: Die Nudeln gibt es heute mit einer ___ Soße.
    answer: scharfen
    distractors:
      - scharfe
      - scharfer
      - scharfem
    tr: Dativ'de artikelden sonra sıfat her zaman -en alır.
    en: In the dative, an adjective after an article always ends in -en.
  - id: q56
    skill: grammar
    prompt: ___ Brötchen möchten Sie? – Dieses hier, mit Sesam.
    answer: Welches
    distractors:
      - Welcher
      - Welchen
      - Welchem
    tr: Brötchen nötrdür; Akkusativ'de welches olur.
    en: Brötchen is neuter, so the accusative is welches.
  - id: q57
    skill: grammar
    prompt: Herr und Frau Koch suchen ___ Sohn. Er war gerade noch am Pool.
    answer: ihren
    distractors:
      - ihrem
      - ihr
      - ihrer
    tr: "\"Onların\" ihr'dir; Sohn eril Akkusativ nesne olduğu için -en alır."
    en: '"Their" is "ihr", and it takes -en because "Sohn" is a masculine accusative object.'
  - id: q58
    skill: grammar
    prompt: Der Aufzug funktioniert nicht, ___ nehmen wir die Treppe.
    answer: deshalb
    distractors:
      - denn
      - weil
      - sondern
    tr: '"Deshalb" sonucu bildirir ve hemen ardından fiil gelir. "Denn" ve "weil" ise neden bildirir.'
    en: '"Deshalb" gives the result, and the verb follows it directly. "Denn" and "weil" give a reason.'
  - id: q59
    skill: grammar
    prompt: Nächste Woche habe ich frei. Ich freue mich schon ___ den Urlaub.
    answer: auf
    distractors:
      - an
      - mit
      - nach
    tr: "Gelecekteki bir şeyi sevinçle beklemek: sich freuen auf."
    en: To look forward to something is "sich freuen auf".
  - id: q60
    skill: grammar
    prompt: ___ interessierst du dich? – Für alte Autos.
    answer: Wofür
    distractors:
      - Worüber
      - Dafür
      - Für wen
    tr: 'Bir şey sorulurken wo + edat kullanılır: wofür. "Für wen" kişiler içindir.'
    en: 'To ask about a thing, join "wo" to the preposition: wofür. "Für wen" is for people.'
  - id: q61
    skill: grammar
    prompt: Wissen Sie, ___ das Flugzeug aus Izmir schon gelandet ist oder noch nicht?
    answer: ob
    distractors:
      - wenn
      - dass
      - als
    tr: Dolaylı evet/hayır sorusu "ob" ile başlar. "Wenn" ise koşul bildirir.
    en: An indirect yes/no question starts with "ob". "Wenn" is for conditions.
  - id: q62
    skill: grammar
    prompt: Du verstehst das Formular nicht? Warte, ich erkläre ___.
    answer: es dir
    distractors:
      - ihn dir
      - es dich
      - dich ihm
    tr: Formular nötrdür (es); kişi Dativ olur (dir). İki zamirden Akkusativ önce gelir.
    en: Formular is neuter (es) and the person is in the dative (dir). The accusative pronoun comes first.
  - id: q63
    skill: grammar
    prompt: Meine Cousine ist letztes Jahr Polizistin ___.
    answer: geworden
    distractors:
      - worden
      - wurde
      - werden
    tr: "\"Werden\" (olmak) fiilinin Perfekt'i \"ist geworden\" biçimindedir. \"Worden\" yalnızca edilgen yapıda kullanılır."
    en: The perfect of "werden" (to become) is "ist geworden". "Worden" is only used in the passive.
  - id: q64
    skill: grammar
    prompt: Im Sommer fahren wir mit dem Zug ___ Schweiz.
    answer: in die
    distractors:
      - nach
      - an die
      - zum
    tr: Artikelli ülke adlarında yön "in + Akkusativ" ile söylenir.
    en: For a country with an article, the destination takes "in" with the accusative, not "nach".
  - id: q65
    skill: grammar
    prompt: Die Hemden ___ jeden Morgen von zwei Kollegen gebügelt.
    answer: werden
    distractors:
      - wird
      - haben
      - lassen
    tr: Edilgen werden + Partizip ile kurulur; özne çoğuldur.
    en: The passive is "werden" with the participle, and the subject "die Hemden" is plural.
  - id: q66
    skill: grammar
    prompt: ___ unsere Tochter 2015 geboren wurde, haben wir noch in Bursa gewohnt.
    answer: Als
    distractors:
      - Wenn
      - Wann
      - Ob
    tr: Geçmişte bir kez olan olay için "als" kullanılır; "wenn" tekrarlanan olaylar içindir.
    en: Use "als" for a single event in the past. For the past, "wenn" means "whenever".
  - id: q67
    skill: vocabulary
    prompt: Wie sieht Ihr Koffer aus? Können Sie ihn genau ___?
    answer: beschreiben
    distractors:
      - unterschreiben
      - erzählen
      - bestellen
    tr: Bir şeyin görünüşünü tarif etmek "beschreiben", bir olayı anlatmak ise "erzählen" fiiliyle söylenir.
    en: '"Beschreiben" is to say what something looks like. "Erzählen" is to tell a story.'
  - id: q68
    skill: vocabulary
    prompt: Du hast zehn Stunden gearbeitet. Leg dich aufs Sofa, du musst dich ___.
    answer: ausruhen
    distractors:
      - beeilen
      - bewegen
      - ärgern
    tr: '"Sich ausruhen" dinlenmek, "sich beeilen" ise acele etmek demektir.'
    en: '"Sich ausruhen" is to rest. "Sich beeilen" is to hurry.'
  - id: q69
    skill: vocabulary
    prompt: Meine Haare sind noch nass. Wo ist der ___? Ich möchte sie trocknen.
    answer: Föhn
    distractors:
      - Kamm
      - Spiegel
      - Ofen
    tr: Saç, kurutma makinesiyle (Föhn) kurutulur.
    en: You dry your hair with a hair dryer (Föhn).
  - id: q70
    skill: vocabulary
    prompt: Nur 39 Euro für ein Doppelzimmer? Das ist wirklich ___.
    answer: günstig
    distractors:
      - teuer
      - kostenlos
      - dringend
    tr: '"Nur" (yalnızca) fiyatın düşük olduğunu gösterir: günstig. "Kostenlos" ise ücretsiz demektir.'
    en: '"Nur" (only) shows that the price is low: günstig. "Kostenlos" means free of charge.'
  - id: q71
    skill: vocabulary
    prompt: Diese Brücke kennt man auf der ganzen Welt. Sie ist sehr ___.
    answer: berühmt
    distractors:
      - besetzt
      - fremd
      - bequem
    tr: "Herkesin tanıdığı şey ünlüdür: berühmt."
    en: "Something that everyone knows is famous: berühmt."
  - id: q72
    skill: vocabulary
    prompt: So viele Autos und Busse! In der Stadt ist mir zu viel ___.
    answer: Verkehr
    distractors:
      - Verein
      - Fahrt
      - Gepäck
    tr: '"Verkehr" trafik demektir; "Fahrt" ise tek bir yolculuktur.'
    en: '"Verkehr" is traffic. "Fahrt" is a single ride or trip.'
  - id: q73
    skill: vocabulary
    prompt: Wann kommt der nächste Bus? – Schau doch auf den ___.
    answer: Fahrplan
    distractors:
      - Stadtplan
      - Ausweis
      - Führerschein
    tr: Kalkış saatleri tarifede (Fahrplan) yazar; "Stadtplan" şehir haritasıdır.
    en: Departure times are on the timetable ("Fahrplan"). A "Stadtplan" is a city map.
  - id: q74
    skill: vocabulary
    prompt: Ich bin krank und kann nicht kommen. Ich muss den Termin leider ___.
    answer: absagen
    distractors:
      - abheben
      - zusagen
      - ausfallen
    tr: 'Randevuyu iptal etmek: den Termin absagen. "Ausfallen" nesne almaz: Der Termin fällt aus.'
    en: 'To cancel an appointment is "den Termin absagen". "Ausfallen" takes no object: Der Termin fällt aus.'
  - id: q75
    skill: vocabulary
    prompt: Ich habe mich in den Finger geschnitten. Hast du ein ___ für mich?
    answer: Pflaster
    distractors:
      - Fieber
      - Kissen
      - Messer
    tr: Kesiğe yara bandı (Pflaster) yapıştırılır.
    en: You put an adhesive bandage (Pflaster) on a cut.
  - id: q76
    skill: vocabulary
    prompt: Das Fahrrad ist nicht neu. Ich habe es ___ gekauft.
    answer: gebraucht
    distractors:
      - gebracht
      - gebucht
      - gebaut
    tr: İkinci el eşya için "gebraucht" denir. "Gebracht" ise "bringen" (getirmek) fiilinden gelir.
    en: A secondhand item is "gebraucht". "Gebracht" comes from "bringen" (to bring).
  - id: q77
    skill: vocabulary
    prompt: Sechs Brötchen und zwei Brezeln. Brauchen Sie eine ___ zum Tragen?
    answer: Tüte
    distractors:
      - Tasse
      - Torte
      - Münze
    tr: Alınanlar poşette ya da kese kâğıdında (Tüte) taşınır.
    en: You carry your shopping in a bag (Tüte).
  - id: q78
    skill: vocabulary
    prompt: Ist das deine Sonnenbrille? – Nein, sie ___ meiner Kollegin.
    answer: gehört
    distractors:
      - hört
      - besitzt
      - bekommt
    tr: "Birine ait olmak: gehören + Dativ."
    en: To belong to someone is gehören with the dative.
  - id: q79
    skill: vocabulary
    prompt: Drei zu null! Unsere Mannschaft hat das Spiel ___.
    answer: gewonnen
    distractors:
      - gewogen
      - geworden
      - teilgenommen
    tr: "Maçı kazanmak gewinnen'dir: hat gewonnen."
    en: "To win a game is gewinnen: hat gewonnen."
  - id: q80
    skill: vocabulary
    prompt: Die Nachbarn feiern sehr laut. Bei diesem ___ kann ich nicht schlafen.
    answer: Lärm
    distractors:
      - Nebel
      - Fleck
      - Wunsch
    tr: '"Lärm" gürültü demektir; "Nebel" sis, "Fleck" ise lekedir.'
    en: '"Lärm" is noise. "Nebel" is fog, and "Fleck" is a stain.'
  - id: q81
    skill: vocabulary
    prompt: Das Boot liegt auf der anderen Seite vom Fluss, am linken ___.
    answer: Ufer
    distractors:
      - Gleis
      - Meer
      - Schalter
    tr: Nehrin kıyısı Ufer'dir.
    en: The bank of a river is the Ufer.
  - id: q82
    skill: vocabulary
    prompt: Ich brauche Bargeld. Wo kann ich hier hundert Euro ___?
    answer: abheben
    distractors:
      - einzahlen
      - überweisen
      - abgeben
    tr: Hesaptan para çekmek "abheben", hesaba para yatırmak "einzahlen", havale yapmak "überweisen" ile söylenir.
    en: '"Abheben" is to withdraw money. "Einzahlen" is to deposit it, and "überweisen" is to transfer it.'
  - id: q83
    skill: vocabulary
    prompt: In ihrem neuen Beruf ___ Selma 2800 Euro im Monat.
    answer: verdient
    distractors:
      - gewinnt
      - kostet
      - dauert
    tr: Çalışarak para kazanmak "verdienen", maç ya da ödül kazanmak ise "gewinnen" ile söylenir.
    en: '"Verdienen" is to earn money by working. "Gewinnen" is to win a game or a prize.'
  - id: q84
    skill: vocabulary
    prompt: Ich habe dreimal im Büro angerufen, aber es war immer ___. Jemand hat lange telefoniert.
    answer: besetzt
    distractors:
      - beschäftigt
      - gebucht
      - bequem
    tr: Telefon hattı meşgulse "besetzt" denir; "beschäftigt" kişiler için kullanılır.
    en: A busy phone line is "besetzt". A busy person is "beschäftigt".
  - id: q85
    skill: vocabulary
    prompt: Die Reparatur kostet nichts, denn das Gerät hat noch ein Jahr ___.
    answer: Garantie
    distractors:
      - Verspätung
      - Ausbildung
      - Rechnung
    tr: Garanti süresi içinde onarım ücretsizdir.
    en: Repairs are free while the device is under warranty (Garantie).
  - id: q86
    skill: vocabulary
    prompt: Die Socken sind ganz ___. Sie müssen in die Waschmaschine.
    answer: schmutzig
    distractors:
      - sauber
      - bequem
      - scharf
    tr: 'Yıkanması gereken çamaşır kirlidir: schmutzig. "Sauber" bunun tersidir.'
    en: Laundry that needs washing is "schmutzig" (dirty). "Sauber" is the opposite.
  - id: q87
    skill: vocabulary
    prompt: Die zwei Brüder sehen fast gleich aus. Ich ___ sie immer.
    answer: verwechsle
    distractors:
      - wechsle
      - mische
      - überweise
    tr: İki kişiyi birbiriyle karıştırmak "verwechseln" ile söylenir. "Mischen" malzemeleri karıştırmak, "wechseln" değiştirmek demektir.
    en: '"Verwechseln" is to mistake one for the other. "Mischen" is to mix things together, and "wechseln" is to change.'
  - id: q88
    skill: vocabulary
    prompt: Vor dem Fest ___ wir das Wohnzimmer mit Kerzen und Blumen.
    answer: schmücken
    distractors:
      - schmecken
      - füttern
      - wecken
    tr: Süslemek schmücken'dir; schmecken tatla ilgilidir.
    en: To decorate is schmücken. Schmecken is about taste.
  - id: q89
    skill: vocabulary
    prompt: Sag Marta nichts von der Party! Es soll eine ___ sein.
    answer: Überraschung
    distractors:
      - Überweisung
      - Erinnerung
      - Besprechung
    tr: "Önceden söylenmeyen güzel şey sürprizdir: Überraschung."
    en: "Something nice that is kept secret is a surprise: Überraschung."
  - id: q90
    skill: vocabulary
    prompt: Dein Vorschlag ist gut. Ich bin damit ___.
    answer: einverstanden
    distractors:
      - eingeladen
      - verstanden
      - interessiert
    tr: Bir öneriyi kabul etmek "einverstanden sein" ile söylenir. "Verstanden" ise "verstehen" (anlamak) fiilinden gelir.
    en: '"Einverstanden sein" is to agree to something. "Verstanden" only means understood.'
