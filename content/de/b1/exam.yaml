questions:
  - id: q1
    skill: listening
    audioText: Immerhin verzichte ich seit Januar auf Schokolade. Dabei hatte ich mir viel mehr vorgenommen! Die Laufschuhe stehen noch im Karton, und ohne Zigaretten ging es nur drei Tage.
    prompt: Welchen Vorsatz hat die Person bisher eingehalten?
    answer: ganz ohne Schokolade auszukommen
    distractors:
      - mit dem Rauchen aufzuhören
      - regelmäßig laufen zu gehen
      - öfter die Treppe zu nehmen
    tr: '"Verzichten auf" vazgeçmek demektir: ocaktan beri çikolata yemiyor. Koşuya hiç başlamamış, sigarasız da yalnızca üç gün dayanmış.'
    en: '"Verzichten auf" means to do without: no chocolate since January. The speaker never started jogging and lasted only three days without cigarettes.'
  - id: q2
    skill: listening
    audioText: Das Auto musste abgeschleppt werden. Kurz nachdem ich getankt hatte, ging nämlich auf der Autobahn ein Reifen kaputt. Ich habe dann sofort die Werkstatt angerufen.
    prompt: Wann hatte die Person die Panne?
    answer: kurz nach dem Tanken
    distractors:
      - kurz vor dem Tanken
      - kurz nach einem Termin in der Werkstatt
      - kurz vor einem Termin in der Werkstatt
    tr: '"Nachdem ich getankt hatte" yakıt almanın arızadan önce olduğunu gösterir.'
    en: '"Nachdem ich getankt hatte" shows that refueling came before the breakdown.'
  - id: q3
    skill: listening
    audioText: Liebe Gäste, wir legen heute nicht erst um neunzehn Uhr ab, sondern schon um achtzehn Uhr. Bitte seien Sie spätestens eine halbe Stunde vorher wieder an Bord.
    prompt: Wann sollte das Schiff ursprünglich ablegen?
    answer: um 19:00 Uhr
    distractors:
      - um 18:00 Uhr
      - um 17:30 Uhr
      - um 17:00 Uhr
    tr: '"Nicht erst um neunzehn Uhr" eski saati verir; gemi artık 18.00''de kalkıyor.'
    en: '"Nicht erst um neunzehn Uhr" gives the original time. The ship now leaves at 6 p.m.'
  - id: q4
    skill: listening
    audioText: Die Miete beträgt siebenhundert Euro, dazu kommen hundertfünfzig Euro Nebenkosten. Bevor Sie einziehen, zahlen Sie außerdem einmal tausendvierhundert Euro Kaution.
    prompt: Wie viel kostet die Wohnung jeden Monat insgesamt?
    answer: 850 Euro
    distractors:
      - 950 Euro
      - 1.150 Euro
      - 1.400 Euro
    tr: 700 avro kiraya 150 avro yan gider eklenir; depozito bir kez ödenir.
    en: The rent is 700 plus 150 for utilities. The deposit is paid only once.
  - id: q5
    skill: listening
    audioText: Mein Bruder träumt von einer Weltreise mit dem eigenen Segelboot. Wenn ich reich wäre, würde ich ganz normal weiterarbeiten und das meiste spenden.
    prompt: Was würde die Person mit viel Geld tun?
    answer: einen großen Teil anderen geben
    distractors:
      - nur noch halbtags arbeiten
      - dem Bruder ein Boot kaufen
      - ein Jahr lang Pause machen
    tr: Çalışmayı sürdüreceğini ve paranın büyük bölümünü bağışlayacağını (spenden) söylüyor. Tekne, erkek kardeşinin hayali.
    en: The speaker would keep working and donate (spenden) most of it. The boat is the brother's dream.
  - id: q6
    skill: listening
    audioText: Dein Kollege nimmt also keine Rücksicht. An deiner Stelle würde ich die Kabine wechseln, statt noch einmal mit ihm zu sprechen oder dich bei der Chefin über ihn zu beschweren.
    prompt: Welchen Ratschlag gibt die Person?
    answer: eine andere Kabine zu nehmen
    distractors:
      - noch einmal offen zu reden
      - die Chefin zu informieren
      - die Schicht zu tauschen
    tr: Kamara değiştirmeyi öneriyor; "statt" sözcüğünden sonra gelenler önermediği şeyler.
    en: The advice is to change cabins. What follows "statt" is what the speaker would not do.
  - id: q7
    skill: listening
    audioText: Wegen des Hochwassers können wir morgen nicht bis Bamberg fahren. Die Stadtführung findet trotzdem wie geplant statt. Ein Reisebus bringt Sie hin und zum Mittagessen wieder an Bord.
    prompt: Was gilt morgen für den Ausflug nach Bamberg?
    answer: Führung unverändert, Mittagessen auf dem Schiff
    distractors:
      - Führung unverändert, Mittagessen in der Stadt
      - Führung etwas später, Mittagessen auf dem Schiff
      - Führung etwas später, Mittagessen in der Stadt
    tr: Şehir turu planlandığı gibi yapılacak; otobüs misafirleri öğle yemeği için gemiye geri getirecek.
    en: The tour takes place as planned, and a coach brings the guests back on board for lunch.
  - id: q8
    skill: listening
    audioText: Der Brunnen wurde nie beschädigt. Das Rathaus und seine berühmte Glocke wurden dagegen bei einem Feuer zerstört, und das Denkmal des Königs ist nur eine Kopie.
    prompt: Was ist heute noch im Original erhalten?
    answer: der Brunnen
    distractors:
      - das Rathaus
      - die Glocke
      - das Denkmal
    tr: Çeşme hiç zarar görmemiş ("nie beschädigt"). Belediye binası ve çanı yanmış; anıt ise bir kopya.
    en: The fountain was never damaged ("nie beschädigt"). A fire destroyed the town hall and its bell, and the monument is a copy.
  - id: q9
    skill: listening
    audioText: Mehr verdienen werde ich nach dem Kurs nicht, und ins Ausland will ich auch nicht. Ich mache ihn, damit ich endlich vom Restaurant an den Empfang wechseln kann.
    prompt: Wo arbeitet die Person zurzeit?
    answer: im Restaurant
    distractors:
      - an der Rezeption
      - im Housekeeping
      - in der Küche
    tr: '"Vom Restaurant an den Empfang": şu anda restoranda çalışıyor, resepsiyona geçmek istiyor.'
    en: '"Vom Restaurant an den Empfang" shows that the speaker works in the restaurant now.'
  - id: q10
    skill: listening
    audioText: Batterien dürfen nicht weggeworfen werden. Bringt sie bitte ins Büro. Verpackungen kommen in die gelbe Tonne, und Pfandflaschen werden an der Bar gesammelt.
    prompt: Was soll mit den Batterien passieren?
    answer: Sie werden im Büro abgegeben.
    distractors:
      - Sie werden im Lager abgegeben.
      - Sie werden an der Rezeption gesammelt.
      - Sie werden an der Bar gesammelt.
    tr: Piller çöpe atılmayacak, ofise teslim edilecek.
    en: Batteries must not be thrown away. They are handed in at the office.
  - id: q11
    skill: listening
    audioText: Die Bäder sind schon im Winter renoviert worden. Auf die neuen Vorhänge warten wir noch. Letzte Woche wurden die Wände gestrichen und die Teppiche gereinigt.
    prompt: Woran wurde letzte Woche gearbeitet?
    answer: an Wänden und Teppichen
    distractors:
      - an Wänden und Bädern
      - an Bädern und Vorhängen
      - an Teppichen und Bädern
    tr: Geçen hafta duvarlar boyanmış, halılar temizlenmiş. Banyolar kışın yenilenmiş.
    en: Last week the walls were painted and the carpets cleaned. The bathrooms were done in winter.
  - id: q12
    skill: listening
    audioText: Ich habe alles gesehen. Ein Motorrad musste wegen eines Fußgängers stark bremsen. Dem Fußgänger ist nichts passiert, aber der Fahrer ist gestürzt und kann den Arm nicht bewegen.
    prompt: Welche Folgen hatte der Unfall?
    answer: Der Fahrer ist am Arm verletzt.
    distractors:
      - Der Fahrer ist am Bein verletzt.
      - Der Fußgänger ist am Bein verletzt.
      - Beide sind unverletzt geblieben.
    tr: Yayaya bir şey olmamış; sürücü kolunu oynatamıyor.
    en: The pedestrian is unhurt, and the rider cannot move his arm.
  - id: q13
    skill: listening
    audioText: Die Stadt kenne ich schon, und ich möchte weder tauchen noch auf den Vulkan steigen. Da fahre ich lieber zu den Delfinen hinaus, obwohl das Boot ziemlich teuer ist.
    prompt: Was sagt die Person über den Ausflug, den sie wählt?
    answer: Er kostet ziemlich viel Geld.
    distractors:
      - Er dauert den ganzen Tag.
      - Er ist nicht anstrengend.
      - Er beginnt sehr früh.
    tr: Tekne oldukça pahalı olduğu hâlde (obwohl) yunus turunu seçiyor.
    en: The speaker picks the dolphin trip although (obwohl) the boat is quite expensive.
  - id: q14
    skill: listening
    audioText: Ich möchte, dass Sie mir den vollen Preis erstatten. Auch der zweite Lautsprecher ist so stark beschädigt, dass er nicht funktioniert. Schicken Sie mir bitte keinen dritten.
    prompt: Was erfährt man über die gelieferten Lautsprecher?
    answer: Beide Geräte waren beschädigt.
    distractors:
      - Das zweite Gerät war das falsche Modell.
      - Das zweite Gerät ist nie angekommen.
      - Erst das dritte Gerät funktioniert.
    tr: '"Auch der zweite" ilkinin de hasarlı olduğunu gösterir; üçüncüsünü ise istemiyor.'
    en: '"Auch der zweite" shows that the first was damaged too. The caller does not want a third.'
  - id: q15
    skill: listening
    audioText: Ihr Pass ist gültig, und den Mietvertrag haben wir auch schon. Ein neues Foto brauchen Sie nicht mitzubringen. Uns fehlt nur noch der Vertrag mit Ihrem Arbeitgeber.
    prompt: Welches Dokument liegt der Behörde schon vor?
    answer: der Mietvertrag
    distractors:
      - der Arbeitsvertrag
      - die Meldebescheinigung
      - die Geburtsurkunde
    tr: Kira sözleşmesi dairede var; eksik olan iş sözleşmesi.
    en: The office already has the lease. The employment contract is missing.
  - id: q16
    skill: listening
    audioText: "Kurz zur Übergabe: Die Rechnungen sind gedruckt, und das Taxi für Zimmer neun muss noch bestätigt werden. Der Keller ist abgeschlossen, und die Sauna ist ausgeschaltet."
    prompt: Was erfährt die Nachtschicht bei der Übergabe?
    answer: Die Sauna ist schon ausgeschaltet.
    distractors:
      - Das Taxi ist schon bestätigt.
      - Der Keller ist noch offen.
      - Die Rechnungen fehlen noch.
    tr: Sauna kapatılmış, bodrum kilitlenmiş, faturalar basılmış. Yalnızca taksi onay bekliyor.
    en: The sauna is off, the cellar locked and the bills printed. Only the taxi still needs confirming.
  - id: q17
    skill: listening
    audioText: Am Anfang habe ich jeden Tag meine Eltern angerufen, aber danach war das Heimweh noch schlimmer. Erst seitdem ich mit den Kollegen Volleyball spiele, fühle ich mich nicht mehr einsam.
    prompt: Was hat der Person gegen das Heimweh geholfen?
    answer: Volleyball mit den Kollegen
    distractors:
      - Fußball mit den Kollegen
      - Kochen mit den Kollegen
      - Anrufe bei den Eltern
    tr: İş arkadaşlarıyla voleybol oynamaya başladığından beri kendini yalnız hissetmiyor.
    en: The speaker has not felt lonely since starting volleyball with coworkers.
  - id: q18
    skill: listening
    audioText: Wir standen direkt vor der Bühne, und das Publikum war begeistert. Aber die Sängerin verschwand schon nach vierzig Minuten, was mich wirklich enttäuscht hat.
    prompt: Was hat die Person am Konzert gestört?
    answer: Es war viel zu schnell vorbei.
    distractors:
      - Es hat zu spät angefangen.
      - Die Bühne war zu weit weg.
      - Das Publikum war zu laut.
    tr: Şarkıcının kırk dakika sonra sahneden inmesi hayal kırıklığı yaratmış.
    en: The speaker was disappointed that the singer left after forty minutes.
  - id: q19
    skill: listening
    audioText: Die Aubergine ist mit Hackfleisch gefüllt. In der Nudelpfanne sind nur Pilze und Kräuter. Die Suppe wird mit Ente zubereitet, und der Salat enthält geräucherten Fisch.
    prompt: Was enthält der Salat?
    answer: geräucherten Fisch
    distractors:
      - gebratenen Speck
      - gebratene Ente
      - frische Pilze
    tr: Patlıcanda kıyma, çorbada ördek, salatada balık var; makarnada ise yalnızca mantar ve taze ot bulunuyor.
    en: The eggplant has ground meat, the soup duck and the salad fish. The pasta has only mushrooms and herbs.
  - id: q20
    skill: listening
    audioText: Gestohlen wurde der Ring bestimmt nicht. In der Handtasche und in der Schublade habe ich schon gesucht. Dann muss er wohl noch im Tresor liegen.
    prompt: Wo ist der Ring nach Meinung der Person?
    answer: im Tresor
    distractors:
      - in der Handtasche
      - in der Schublade
      - bei einem Dieb
    tr: '"Er muss im Tresor liegen" güçlü bir tahmin bildirir.'
    en: '"Er muss im Tresor liegen" expresses near certainty.'
  - id: q21
    skill: listening
    audioText: Falls Sie innerhalb der Probezeit Überstunden machen, können Sie dafür an einem anderen Tag früher gehen. Bezahlt werden sie erst danach, also ab dem vierten Monat.
    prompt: Ab wann bekommt man hier Geld für Überstunden?
    answer: nach drei Monaten
    distractors:
      - nach vier Monaten
      - nach sechs Monaten
      - nach einem Jahr
    tr: Ödeme dördüncü aydan itibaren, yani üç aylık deneme süresinden sonra başlıyor.
    en: Overtime is paid from the fourth month on, that is, after three months of probation.
  - id: q22
    skill: listening
    audioText: "Bemühen Sie sich bitte darum, rechtzeitig zur Schicht zu kommen. Sonst bin ich zufrieden: Die Gäste loben Sie dafür, dass Sie so höflich sind, und Ihre Rechnungen stimmen immer."
    prompt: Was erfährt man über den Mitarbeiter?
    answer: Er macht beim Abrechnen keine Fehler.
    distractors:
      - Er ist immer pünktlich.
      - Er spricht zu wenig mit den Gästen.
      - Er hilft den Kollegen gern.
    tr: '"Ihre Rechnungen stimmen immer" hesaplarının hep doğru olduğunu söyler. Sorun dakiklik.'
    en: '"Ihre Rechnungen stimmen immer" says that his bills are always right. Punctuality is his problem.'
  - id: q23
    skill: listening
    audioText: Nach Angaben der Stadt fallen morgen wegen eines Streiks sowohl Busse als auch Straßenbahnen aus. Anders als zuerst berichtet, gilt das nicht für die Züge.
    prompt: Was wurde zuerst falsch berichtet?
    answer: dass auch die Züge ausfallen
    distractors:
      - dass auch die Busse ausfallen
      - dass der Streik zwei Tage dauert
      - dass der Streik schon heute beginnt
    tr: İlk haberin aksine ("anders als zuerst berichtet") grev trenleri etkilemiyor.
    en: Contrary to the first report ("anders als zuerst berichtet"), the trains are not affected.
  - id: q24
    skill: listening
    audioText: Das Wetter war herrlich, und so steil war es gar nicht. Aber wir hatten uns im Tal verlaufen, sodass es für den Gipfel zu spät wurde.
    prompt: Warum waren die Wanderer nicht auf dem Gipfel?
    answer: Sie hatten den falschen Weg genommen.
    distractors:
      - Sie hatten zu lange Pause gemacht.
      - Das Wetter war plötzlich schlecht geworden.
      - Sie hatten einem Verletzten geholfen.
    tr: Yollarını kaybettikleri (sich verlaufen) için vakit yetmemiş.
    en: They had lost their way (sich verlaufen) and ran out of time.
  - id: q25
    skill: reading
    passage: Nach ihrem Abschluss arbeitete Frau Tan sechs Jahre in einem kleinen Hotel in Graz. Obwohl sie das Team mochte und gut verdiente, kündigte sie schließlich. Sie wollte mehr Verantwortung übernehmen, doch alle leitenden Stellen waren mit Verwandten des Besitzers besetzt.
    prompt: Was erfährt man über Frau Tans Zeit in Graz?
    answer: Sie hatte dort ein gutes Gehalt.
    distractors:
      - Sie hat dort ein Team geleitet.
      - Sie hat dort ihre Ausbildung gemacht.
      - Sie hat dort bei Verwandten gewohnt.
    tr: Ekip ve maaş iyiydi ama daha fazla sorumluluk alma imkânı yoktu.
    en: The team and pay were fine, but there was no chance of more responsibility.
  - id: q26
    skill: reading
    passage: Möblierte Einzimmerwohnung in zentraler Lage für höchstens sechs Monate zu vermieten. Wegen einer Baustelle gegenüber ist es werktags von 8 bis 16 Uhr laut, deshalb ist die Miete besonders günstig. Haustiere sind nicht erlaubt.
    prompt: Warum kostet diese Wohnung so wenig?
    answer: Man hört dort tagsüber Lärm.
    distractors:
      - Man kann dort nur kurz bleiben.
      - Man muss sich um ein Haustier kümmern.
      - Man muss sie selbst renovieren.
    tr: '"Deshalb" düşük kirayı, iş günlerinde 08.00–16.00 arasındaki inşaat gürültüsüne bağlıyor.'
    en: '"Deshalb" links the low rent to the construction noise from 8 a.m. to 4 p.m. on workdays.'
  - id: q27
    skill: reading
    passage: Wer die Probezeit beendet hat, kann sich bis Ende Mai für eine Weiterbildung anmelden. Die Kurse finden außerhalb der Arbeitszeit statt. Das Hotel übernimmt die Hälfte der Gebühr. Die andere Hälfte wird erstattet, falls Sie nach dem Kurs mindestens zwölf Monate bei uns weiterarbeiten.
    prompt: Frau Berg macht eine Weiterbildung und verlässt das Hotel vierzehn Monate nach dem Kurs. Wie viel von der Gebühr zahlt das Hotel?
    answer: die ganze Gebühr
    distractors:
      - die Hälfte
      - drei Viertel
      - ein Drittel
    tr: Otel yarısını baştan öder; en az on iki ay kaldığı için diğer yarısı da iade edilir.
    en: The hotel pays half, and refunds the other half because she stayed at least twelve months.
  - id: q28
    skill: reading
    passage: "Timo schreibt: Einen Monat lang habe ich abends gelesen oder Freunde getroffen, statt online zu sein. Die gelöschten Spiele habe ich inzwischen zwar wieder heruntergeladen, aber eine neue Gewohnheit ist geblieben: Sobald wir uns an den Tisch setzen, mache ich das Handy aus."
    prompt: Was ist bei Timo nach seinem Versuch wieder wie früher?
    answer: Er hat Spiele auf dem Handy.
    distractors:
      - Er nimmt das Handy mit ins Bett.
      - Er liest beim Essen Nachrichten.
      - Er sieht morgens Videos an.
    tr: Oyunları yeniden indirmiş; kalıcı olan tek şey sofrada telefonu kapatması.
    en: He has downloaded the games again. The only lasting change is at meals.
  - id: q29
    skill: reading
    passage: Sehr geehrter Herr Acar, Ihre Unterlagen sind vollständig, sodass Sie nichts mehr zu schicken brauchen. Sie können Ihre Aufenthaltserlaubnis am 14. Juni abholen und die Gebühr dann bei uns bezahlen. Teilen Sie uns bitte innerhalb einer Woche mit, ob Sie kommen. Sonst wird der Termin neu vergeben.
    prompt: Was steht in dem Brief an Herrn Acar?
    answer: Er muss keine weiteren Papiere schicken.
    distractors:
      - Er muss die Gebühr vorher überweisen.
      - Er muss seinen Pass mitbringen.
      - Sein Termin wurde verschoben.
    tr: Evrakı tam ("vollständig"). Ücreti orada ödeyecek; yalnızca randevuyu onaylaması gerekiyor.
    en: His documents are complete ("vollständig"). He pays there, and only has to confirm the appointment.
  - id: q30
    skill: reading
    passage: "Elif erzählt: Bei uns ist es üblich, aus Höflichkeit zuerst Nein zu sagen, wenn man Essen angeboten bekommt. Deshalb füllte ich meiner deutschen Nachbarin dreimal den Teller, obwohl sie jedes Mal ablehnte. Erst später erfuhr ich, dass sie wirklich satt gewesen war. Das war mir sehr peinlich."
    prompt: Warum war die Situation für Elif peinlich?
    answer: Sie hatte ihrem Gast zu viel gegeben.
    distractors:
      - Sie hatte ihrem Gast zu wenig angeboten.
      - Sie hatte als Gast das Essen abgelehnt.
      - Sie hatte als Gast zu viel gegessen.
    tr: Komşusunun "hayır" yanıtını nezaket sanmış; oysa kadın gerçekten doymuş.
    en: She took the neighbor's no for politeness, but it was meant literally.
  - id: q31
    skill: reading
    passage: Unsere Tochter wünscht sich ein Kaninchen. Einerseits würde sie so lernen, Verantwortung zu übernehmen, andererseits fehlt ihr oft die Geduld. Ganz überzeugt sind wir noch nicht. Bevor wir eins kaufen, kümmern wir uns deshalb in den Ferien um das Kaninchen der Nachbarn.
    prompt: Warum sind die Eltern noch unsicher?
    answer: Die Tochter ist häufig ungeduldig.
    distractors:
      - Die Tochter hat zu wenig Zeit.
      - Die Familie verreist oft in den Ferien.
      - Die Nachbarn sind gegen Haustiere.
    tr: 'Çekinceleri "andererseits" ile söyleniyor: kızları çoğu zaman yeterince sabır (Geduld) göstermiyor.'
    en: '"Andererseits" introduces their doubt: their daughter often lacks patience (Geduld).'
  - id: q32
    skill: reading
    passage: Laut einer Umfrage unter Hotelangestellten steht ein zuverlässiger Dienstplan heute auf Platz eins der Wünsche. Vor fünf Jahren hatte dort noch die Bezahlung gestanden, die jetzt auf Platz zwei folgt. Die Bedeutung eines guten Teams hat sich dagegen nicht verändert.
    prompt: Was steht bei den Befragten heute an zweiter Stelle?
    answer: ein gutes Gehalt
    distractors:
      - planbare Arbeitszeiten
      - nette Kollegen
      - ein sicherer Arbeitsplatz
    tr: Beş yıl önce birinci olan maaş (Bezahlung) artık ikinci; ilk sırada güvenilir vardiya planı var.
    en: Pay (Bezahlung) came first five years ago and is now second, behind a reliable schedule.
  - id: q33
    skill: reading
    passage: "Hinweis für das Personal: Wenn es brennt, muss zuerst der Feuermelder gedrückt werden. Begleiten Sie danach die Gäste durch die Notausgänge zum Sammelplatz. Er befindet sich im Garten, bis die Baustelle auf dem Parkplatz verschwunden ist. Der Hof muss für die Feuerwehr frei bleiben."
    prompt: Wohin sollen die Gäste zurzeit bei einem Feuer gebracht werden?
    answer: in den Garten
    distractors:
      - auf den Parkplatz
      - in den Hof
      - auf den Sportplatz
    tr: Otoparktaki inşaat bitene kadar toplanma yeri bahçede; avlu itfaiye için boş kalmalı.
    en: The assembly point is in the garden until the work on the parking lot ends. The courtyard must stay clear for the fire department.
  - id: q34
    skill: reading
    passage: Jede Nacht schrie der Drache so laut, dass im Dorf niemand schlief. Der König hatte ihm schon seine Krone angeboten und Soldaten geschickt, aber nichts half. Da stieg ein mutiges Mädchen auf den Felsen, sah einen spitzen Stein im Fuß des Tieres und zog ihn heraus. Der Drache bedankte sich und verschwand.
    prompt: Was hatte der König schon versucht?
    answer: Er hatte seine Krone angeboten.
    distractors:
      - Er hatte dem Drachen Gold geschickt.
      - Er hatte eine Mauer bauen lassen.
      - Er hatte einen Zauberer geholt.
    tr: Kral tacını teklif etmiş ve asker göndermiş, ama işe yaramamış.
    en: The king had offered his crown and sent soldiers, in vain.
  - id: q35
    skill: reading
    passage: Früher mussten bei uns an Bord immer die Neuen den Müll sortieren, was oft zu Streit führte. Eine Firma dafür zu bezahlen, war der Leitung zu teuer, und mehr Gehalt gab es auch nicht. Seitdem wir uns alle wöchentlich abwechseln, ist die Zusammenarbeit viel besser.
    prompt: Wie ist das Sortieren des Mülls an Bord heute geregelt?
    answer: Jede Woche ist jemand anderes dran.
    distractors:
      - Jeden Tag ist jemand anderes dran.
      - Jeden Tag machen es alle zusammen.
      - Jede Abteilung sortiert ihren Müll selbst.
    tr: '"Sich wöchentlich abwechseln" işin her hafta sırayla başkasına geçtiğini anlatır.'
    en: '"Sich wöchentlich abwechseln" means that they take turns week by week.'
  - id: q36
    skill: reading
    passage: Lieber Herr Weiß, danke, dass Sie während meines Urlaubs nach dem Garten sehen! Es soll viel regnen, Sie brauchen also nur den Tomaten unter dem Dach Wasser zu geben. Um die Schnecken kümmert sich mein Enkel. Falls Sie Kirschen mögen, nehmen Sie sich gern welche. Jana
    prompt: Welche Aufgabe übernimmt jemand aus Janas Familie?
    answer: etwas gegen die Schnecken tun
    distractors:
      - die reifen Kirschen ernten
      - den Tomaten Wasser geben
      - das Dach im Garten reparieren
    tr: Salyangozlarla Jana'nın torunu (Enkel) ilgilenecek; domatesleri Bay Weiß sulayacak.
    en: Jana's grandson (Enkel) will deal with the snails. Mr. Weiß is to water the tomatoes.
  - id: q37
    skill: grammar
    prompt: Ich habe mir vorgenommen, jeden Tag früher ___.
    answer: aufzustehen
    distractors:
      - zu aufstehen
      - aufstehen
      - aufgestanden
    tr: Ayrılabilen fiillerde zu, ön ek ile kök arasına girer.
    en: In a separable verb, zu goes between the prefix and the stem.
  - id: q38
    skill: grammar
    prompt: Die Prinzessin öffnete die Tür und ___ in den Garten.
    answer: lief
    distractors:
      - gelaufen
      - liefen
      - laufte
    tr: Laufen düzensizdir; Präteritum biçimi lief'tir.
    en: Laufen is irregular. Its simple past is lief.
  - id: q39
    skill: grammar
    prompt: Nachdem die Gäste abgereist ___, putzten wir die Kabinen.
    answer: waren
    distractors:
      - hatten
      - wurden
      - haben
    tr: Önceki olay Plusquamperfekt ile anlatılır; abreisen sein alır.
    en: The earlier event takes the past perfect, and abreisen uses sein.
  - id: q40
    skill: grammar
    prompt: Bitte warten Sie so lange hier, ___ der Kapitän kommt.
    answer: bis
    distractors:
      - seit
      - nachdem
      - als
    tr: Bis, beklemenin ne zamana kadar süreceğini bildirir.
    en: Bis gives the end point of the waiting.
  - id: q41
    skill: grammar
    prompt: Wir nehmen die Wohnung, ___ die Miete ziemlich hoch ist.
    answer: obwohl
    distractors:
      - deshalb
      - trotz
      - aber
    tr: Fiili sonda olan karşıtlık cümlesi obwohl ile başlar.
    en: A contrasting clause with the verb at the end starts with obwohl.
  - id: q42
    skill: grammar
    prompt: Wenn ich jünger ___, würde ich auf einem Schiff arbeiten.
    answer: wäre
    distractors:
      - hätte
      - war
      - sei
    tr: Gerçek dışı koşulda sein fiili wäre olur.
    en: In an unreal condition, sein becomes wäre.
  - id: q43
    skill: grammar
    prompt: Dort sitzt der Gast, ___ ich gestern zum Bahnhof begleitet habe.
    answer: den
    distractors:
      - der
      - dem
      - dessen
    tr: Begleiten Akkusativ ister; eril ilgi zamiri den olur.
    en: '"Begleiten" takes the accusative, so the masculine relative pronoun is "den".'
  - id: q44
    skill: grammar
    prompt: Sie ist eine Freundin, auf ___ ich mich immer verlassen kann.
    answer: die
    distractors:
      - der
      - sie
      - denen
    tr: Sich verlassen auf Akkusativ alır; dişil ilgi zamiri die'dir.
    en: "Sich verlassen auf takes the accusative: auf die."
  - id: q45
    skill: grammar
    prompt: Trotz ___ fand der Ausflug statt.
    answer: des starken Regens
    distractors:
      - den starken Regen
      - der starke Regen
      - des starkem Regen
    tr: "Trotz Genitiv alır: des starken Regens."
    en: "Trotz takes the genitive: des starken Regens."
  - id: q46
    skill: grammar
    prompt: Der Turm ___ Kirche ist über 500 Jahre alt.
    answer: dieser
    distractors:
      - diese
      - dieses
      - diesem
    tr: Dişil isimlerde Genitiv eki -er'dir.
    en: The feminine genitive ending is -er.
  - id: q47
    skill: grammar
    prompt: Ich spreche langsam, ___ mich alle Gäste verstehen.
    answer: damit
    distractors:
      - um
      - dafür
      - deshalb
    tr: Özneler farklı olduğunda amaç damit ile anlatılır.
    en: With two different subjects, purpose is expressed with damit.
  - id: q48
    skill: grammar
    prompt: Glas und Papier müssen immer ___.
    answer: getrennt werden
    distractors:
      - trennen werden
      - getrennt worden
      - zu trennen werden
    tr: "Modal fiille edilgen: Partizip II ve werden."
    en: The passive with a modal verb is the participle plus werden.
  - id: q49
    skill: grammar
    prompt: Der Speisesaal ist im letzten Winter renoviert ___.
    answer: worden
    distractors:
      - geworden
      - werden
      - wurde
    tr: Edilgenin Perfekt'inde geworden değil, worden kullanılır.
    en: The perfect passive uses worden, not geworden.
  - id: q50
    skill: grammar
    prompt: Die Polizei hat lange mit dem ___ gesprochen.
    answer: Zeugen
    distractors:
      - Zeuge
      - Zeuges
      - Zeugin
    tr: Zeuge yalın hâl dışında -n alır.
    en: '"Zeuge" is a weak noun and adds -n everywhere except in the nominative singular.'
  - id: q51
    skill: grammar
    prompt: Zum Frühstück gibt es Joghurt mit ___ Honig.
    answer: türkischem
    distractors:
      - türkischen
      - türkischer
      - türkisches
    tr: Artikel yoksa Dativ ekini sıfat alır; eril isimde -em.
    en: With no article, the adjective carries the masculine dative ending -em.
  - id: q52
    skill: grammar
    prompt: Je öfter du trainierst, desto ___.
    answer: fitter wirst du
    distractors:
      - du wirst fitter
      - fitter du wirst
      - wirst du fitter
    tr: Desto'dan sonra karşılaştırma sıfatı, ardından fiil gelir.
    en: Desto is followed by the comparative and then the verb.
  - id: q53
    skill: grammar
    prompt: Mein Mann isst ___ Fisch noch Fleisch.
    answer: weder
    distractors:
      - entweder
      - sowohl
      - zwar
    tr: '"Ne ... ne de" weder … noch ile söylenir.'
    en: Weder … noch means neither … nor.
  - id: q54
    skill: grammar
    prompt: Sie brauchen das Formular nur noch ___.
    answer: zu unterschreiben
    distractors:
      - unterzuschreiben
      - zu unterschrieben
      - unterschreibt
    tr: '"Brauchen", "nur" ya da "nicht" ile birlikte "zu" + mastar alır. "Unterschreiben" ayrılmadığı için "zu" önde durur.'
    en: With "nur" or "nicht", "brauchen" takes "zu" and the infinitive. "Unterschreiben" is inseparable, so "zu" goes before it.
  - id: q55
    skill: grammar
    prompt: Er ist einfach gegangen, ___ sich zu verabschieden. Das war unhöflich.
    answer: ohne
    distractors:
      - damit
      - obwohl
      - indem
    tr: Ohne … zu, "-meden" anlamına gelir.
    en: Ohne … zu means without doing something.
  - id: q56
    skill: grammar
    prompt: Du musst nichts mehr tun. Die Tür ___ schon seit einer Stunde abgeschlossen.
    answer: ist
    distractors:
      - hat
      - wurde
      - lässt
    tr: Süren bir durum sein ve Partizip II ile anlatılır.
    en: A resulting state is expressed with sein and the participle.
  - id: q57
    skill: grammar
    prompt: Ich rufe dich sofort an, ___ das Schiff morgen im Hafen ist.
    answer: sobald
    distractors:
      - seitdem
      - als
      - ob
    tr: Sobald "-er -mez" demektir.
    en: Sobald means as soon as.
  - id: q58
    skill: grammar
    prompt: Man spart Wasser, ___ man die Pflanzen nur abends gießt.
    answer: indem
    distractors:
      - dadurch
      - deshalb
      - um
    tr: Indem bir işin hangi yolla yapıldığını bildirir.
    en: Indem introduces the means of doing something.
  - id: q59
    skill: grammar
    prompt: Das war das Schönste, ___ ich je gehört habe.
    answer: was
    distractors:
      - wo
      - dass
      - wer
    tr: Nötr isim olarak kullanılan en üstünlük sıfatından (das Schönste) sonra ilgi zamiri "was" olur.
    en: After a superlative used as a neuter noun, the relative pronoun is "was".
  - id: q60
    skill: grammar
    prompt: Ein ___ von mir wohnt seit Jahren in Linz.
    answer: Verwandter
    distractors:
      - Verwandte
      - Verwandten
      - Verwandtem
    tr: "İsimleşmiş sıfat, sıfat gibi çekimlenir: ein Verwandter."
    en: "An adjective used as a noun keeps its ending: ein Verwandter."
  - id: q61
    skill: grammar
    prompt: Bitte sei leise und weck das ___ Kind nicht.
    answer: schlafende
    distractors:
      - geschlafene
      - schlafend
      - schlafendes
    tr: Süren eylem Partizip I ile anlatılır; das'tan sonra -e alır.
    en: An ongoing action takes the present participle, with -e after das.
  - id: q62
    skill: grammar
    prompt: Als Vorspeise empfehle ich den ___ Lachs.
    answer: geräucherten
    distractors:
      - räuchernden
      - geräucherter
      - geräuchert
    tr: Yapılmış işlem Partizip II ile anlatılır; "den" artikelinden sonra sıfat -en alır.
    en: A completed process takes the past participle, with -en after den.
  - id: q63
    skill: grammar
    prompt: Sie ist gestürzt und hat sich ___ Skifahren das Bein gebrochen.
    answer: beim
    distractors:
      - zum
      - ans
      - fürs
    tr: '"Bir şey yaparken" anlamı beim ve isimleşmiş mastarla verilir.'
    en: '"Beim" with an infinitive used as a noun means "while doing something".'
  - id: q64
    skill: grammar
    prompt: Bitte achten Sie ___, dass alle Gläser sauber sind.
    answer: darauf
    distractors:
      - daran
      - dafür
      - worauf
    tr: Achten auf yan cümleye darauf ile bağlanır.
    en: Achten auf points to a following clause with darauf.
  - id: q65
    skill: grammar
    prompt: Die beiden haben sich gestritten und sprechen nicht mehr ___.
    answer: miteinander
    distractors:
      - gegenseitig
      - einander
      - aneinander
    tr: Sprechen mit, karşılıklı anlamda miteinander olur.
    en: The verb is "sprechen mit", and "with each other" is the single word "miteinander".
  - id: q66
    skill: grammar
    prompt: Niemand öffnet die Tür. Die Gäste scheinen noch ___.
    answer: zu schlafen
    distractors:
      - schlafen
      - geschlafen
      - zum Schlafen
    tr: Scheinen, zu ve mastarla kullanılır.
    en: Scheinen takes zu and the infinitive.
  - id: q67
    skill: vocabulary
    prompt: Ein neues Auto kann ich mir nicht ___. Dafür verdiene ich zu wenig.
    answer: leisten
    distractors:
      - lohnen
      - spenden
      - verzichten
    tr: Sich etwas leisten, bir şeye parası yetmek demektir.
    en: Sich etwas leisten means to afford something.
  - id: q68
    skill: vocabulary
    prompt: Wir hatten auf der Autobahn eine ___ und mussten den Wagen abschleppen lassen.
    answer: Panne
    distractors:
      - Strecke
      - Pause
      - Umleitung
    tr: Panne araç arızası demektir.
    en: A Panne is a breakdown.
  - id: q69
    skill: vocabulary
    prompt: Wenn Sie ausziehen und nichts beschädigt ist, bekommen Sie die ___ zurück.
    answer: Kaution
    distractors:
      - Ermäßigung
      - Lieferung
      - Lage
    tr: "Taşınırken geri alınan para depozitodur: Kaution."
    en: "The money that you get back when you move out is the deposit: Kaution."
  - id: q70
    skill: vocabulary
    prompt: Mach die Musik leiser! Du musst auf deine Nachbarn ___ nehmen.
    answer: Rücksicht
    distractors:
      - Aussicht
      - Verständnis
      - Geduld
    tr: Rücksicht nehmen auf, birini düşünerek davranmak demektir.
    en: Rücksicht nehmen auf means to show consideration for.
  - id: q71
    skill: vocabulary
    prompt: Das Konzert muss leider ___, weil die Sängerin krank ist.
    answer: ausfallen
    distractors:
      - stattfinden
      - auftreten
      - ablegen
    tr: Ausfallen iptal olmak demektir.
    en: Ausfallen means to be canceled.
  - id: q72
    skill: vocabulary
    prompt: Wirf die Flasche nicht weg! Im Supermarkt bekommst du dafür 25 Cent ___ zurück.
    answer: Pfand
    distractors:
      - Gehalt
      - Miete
      - Quittung
    tr: Şişe depozitosuna Pfand denir.
    en: The deposit on a bottle is Pfand.
  - id: q73
    skill: vocabulary
    prompt: Mein Pass ist nur noch bis Ende März ___.
    answer: gültig
    distractors:
      - üblich
      - zuständig
      - rechtzeitig
    tr: Gültig geçerli demektir.
    en: Gültig means valid.
  - id: q74
    skill: vocabulary
    prompt: Für Reparaturen bin ich nicht ___. Bitte fragen Sie den Techniker.
    answer: zuständig
    distractors:
      - zuverlässig
      - selbstständig
      - anstrengend
    tr: Zuständig für, bir işten sorumlu ve yetkili demektir.
    en: Zuständig für means responsible for.
  - id: q75
    skill: vocabulary
    prompt: Am Anfang war die Nachtschicht schwer, aber jetzt habe ich mich daran ___.
    answer: gewöhnt
    distractors:
      - gewohnt
      - bemüht
      - entschieden
    tr: Sich gewöhnen an alışmak demektir; gewohnt, wohnen fiilindendir.
    en: Sich gewöhnen an means to get used to. Gewohnt is from wohnen.
  - id: q76
    skill: vocabulary
    prompt: Ich habe eine Allergie. ___ diese Soße Nüsse?
    answer: Enthält
    distractors:
      - Verhält
      - Unterhält
      - Behält
    tr: Enthalten içermek demektir.
    en: Enthalten means to contain.
  - id: q77
    skill: vocabulary
    prompt: "Der Weg zum Gipfel ist weit, aber er ___ sich: Die Aussicht ist wunderbar."
    answer: lohnt
    distractors:
      - leistet
      - lobt
      - bewegt
    tr: Sich lohnen, zahmetine değmek demektir.
    en: Sich lohnen means to be worth it.
  - id: q78
    skill: vocabulary
    prompt: Der Gast hat sich an der Rezeption über den Lärm ___.
    answer: beschwert
    distractors:
      - beworben
      - beschädigt
      - beantragt
    tr: Sich beschweren über, bir şeyden şikâyet etmek demektir.
    en: Sich beschweren über means to complain about.
  - id: q79
    skill: vocabulary
    prompt: Vergiss nicht, den Text zu ___, bevor du den Laptop ausschaltest. Sonst ist er weg.
    answer: speichern
    distractors:
      - sparen
      - löschen
      - streichen
    tr: Dosya kaydetmek speichern'dir; sparen para biriktirmektir.
    en: Speichern is to save a file. Sparen is to save money.
  - id: q80
    skill: vocabulary
    prompt: In den ersten drei Monaten, also in der ___, können beide Seiten schneller kündigen.
    answer: Probezeit
    distractors:
      - Überstunde
      - Übergabe
      - Zukunft
    tr: İşin ilk aylarındaki deneme süresine Probezeit denir.
    en: The trial period of a job is the Probezeit.
  - id: q81
    skill: vocabulary
    prompt: Die Ärztin hat mein Knie genau ___ und dann ein Röntgenbild gemacht.
    answer: untersucht
    distractors:
      - unterstützt
      - versucht
      - überzeugt
    tr: Untersuchen muayene etmek demektir.
    en: Untersuchen means to examine.
  - id: q82
    skill: vocabulary
    prompt: Ich habe den Namen unseres Stammgastes vergessen und bin ganz rot geworden. Das war mir so ___!
    answer: peinlich
    distractors:
      - ehrlich
      - wütend
      - enttäuscht
    tr: Peinlich utandırıcı demektir.
    en: Peinlich means embarrassing.
  - id: q83
    skill: vocabulary
    prompt: Es ___ hier nach Rauch. Brennt irgendwo etwas?
    answer: riecht
    distractors:
      - atmet
      - räuchert
      - warnt
    tr: Nach etwas riechen, bir şey kokmak demektir.
    en: Nach etwas riechen means to smell of something.
  - id: q84
    skill: vocabulary
    prompt: Als ___ zur Ente können Sie Reis oder Kartoffeln wählen.
    answer: Beilage
    distractors:
      - Unterlage
      - Ernährung
      - Verpackung
    tr: Ana yemeğin yanındaki garnitüre Beilage denir.
    en: A side dish is a Beilage.
  - id: q85
    skill: vocabulary
    prompt: "Alles wird teurer: Die Preise sind im letzten Jahr um fünf Prozent ___."
    answer: gestiegen
    distractors:
      - gestürzt
      - verlängert
      - abgenommen
    tr: Steigen yükselmek demektir.
    en: Steigen means to rise.
  - id: q86
    skill: vocabulary
    prompt: Wir hatten keine Karte dabei und haben uns im Wald ___. Erst nach Stunden fanden wir den Weg.
    answer: verlaufen
    distractors:
      - verlassen
      - vermieden
      - verschwunden
    tr: Sich verlaufen yolunu kaybetmek demektir.
    en: Sich verlaufen means to get lost on foot.
  - id: q87
    skill: vocabulary
    prompt: Dass die Deutschen keinen Humor haben, ist nur ein ___.
    answer: Vorurteil
    distractors:
      - Vorsatz
      - Vorhang
      - Kompromiss
    tr: Vorurteil ön yargı demektir.
    en: A Vorurteil is a prejudice.
  - id: q88
    skill: vocabulary
    prompt: Damit bin ich am Ende meines Vortrags. Vielen Dank für Ihre ___!
    answer: Aufmerksamkeit
    distractors:
      - Verantwortung
      - Gewohnheit
      - Weiterbildung
    tr: Sunum "Vielen Dank für Ihre Aufmerksamkeit" sözüyle bitirilir.
    en: "A talk ends with thanks for the audience's attention: Aufmerksamkeit."
  - id: q89
    skill: vocabulary
    prompt: Ich rufe morgen in der Praxis an, um einen Termin zu ___.
    answer: vereinbaren
    distractors:
      - versprechen
      - erstatten
      - erziehen
    tr: "Randevu almak: einen Termin vereinbaren."
    en: Einen Termin vereinbaren means to make an appointment.
  - id: q90
    skill: vocabulary
    prompt: Seit ich im Ausland arbeite, ___ ich meine Familie sehr. Ich habe oft Heimweh.
    answer: vermisse
    distractors:
      - verpasse
      - fehle
      - verzichte
    tr: Birini özlemek vermissen'dir; verpassen tren ya da fırsat kaçırmaktır.
    en: Vermissen is to miss a person. Verpassen is to miss a train.
