questions:
  - id: q1
    skill: listening
    audioText: An übertriebenen Selbstzweifeln leidet unser neuer Direktor nicht gerade. Und dass er sich im Dienst verausgabte, wird ihm selbst sein ärgster Feind nicht nachsagen können.
    prompt: Was hält die Sprecherin von dem neuen Direktor?
    answer: Er ist selbstgewiss und schont sich.
    distractors:
      - Er ist selbstgewiss und duldet keine Kritik.
      - Er ist fleißig und duldet keine Kritik.
      - Er ist fleißig und macht sich Feinde.
    tr: "İki ifade de ironiktir: Müdür kendinden hiç kuşku duymuyor ve işte kendini pek yormuyor."
    en: "Both remarks are ironic understatement: he has no self-doubt and hardly exerts himself."
  - id: q2
    skill: listening
    audioText: Der bislang unbescholtene Prokurist ist der Untreue nicht bloß bezichtigt, sondern lückenlos überführt worden. Zu ahnden vermag das Gericht sie gleichwohl nicht, denn inzwischen ist Verjährung eingetreten.
    prompt: Was erfährt man über den Prokuristen?
    answer: Seine Schuld ist zweifelsfrei erwiesen.
    distractors:
      - Er wurde mangels Beweisen freigesprochen.
      - Er war schon früher in Verdacht geraten.
      - Er kam mit einer milden Strafe davon.
    tr: '"Lückenlos überführt": suçu eksiksiz kanıtlanmış; ancak zaman aşımı nedeniyle ceza verilemiyor.'
    en: '"Lückenlos überführt" means proven guilty beyond doubt, though the offense is time-barred.'
  - id: q3
    skill: listening
    audioText: Zum Eklat ist es gottlob nicht gekommen, von einem Einlenken kann indes ebenso wenig die Rede sein. Es steht zu befürchten, dass man drüben bis zur Wahl weiter laviert.
    prompt: Was erfährt man über die Gespräche?
    answer: Ein offener Bruch ist ausgeblieben.
    distractors:
      - Sie sind bis nach der Wahl ausgesetzt.
      - Die Gegenseite hat erstmals nachgegeben.
      - Frühere Zusagen wurden zurückgenommen.
    tr: '"Zum Eklat ist es nicht gekommen": açık bir kopuş yaşanmamış; karşı taraf oyalamayı sürdürüyor.'
    en: There has been no "Eklat", or open rupture. The other side just keeps maneuvering.
  - id: q4
    skill: listening
    audioText: Als die Firma ins Schlingern geriet, dachte Petersen nicht daran, die Segel zu streichen. Ausgebootet haben ihn dann ausgerechnet jene, die er in der Flaute selbst angeheuert hatte.
    prompt: Wer hat Petersen um seinen Posten gebracht?
    answer: Leute, die er in schlechten Zeiten eingestellt hatte
    distractors:
      - Leute, die er in guten Zeiten eingestellt hatte
      - Leute, die er in guten Zeiten übergangen hatte
      - Leute, die er in der Krise entlassen wollte
    tr: Onu saf dışı bırakanlar (ausbooten), durgun dönemde (Flaute) kendi işe aldığı (anheuern) kişiler.
    en: He was ousted (ausbooten) by people he had hired (anheuern) during a slump (Flaute).
  - id: q5
    skill: listening
    audioText: Was sich zunächst wie Trödel ausnahm, hat sich als echtes, tadellos erhaltenes Kleinod entpuppt. Veräußern können wir die Uhr dennoch nicht, solange ihre Provenienz derart dubios anmutet.
    prompt: Was hat die Prüfung der Uhr ergeben?
    answer: Sie ist in einwandfreiem Zustand.
    distractors:
      - Sie ist eine meisterhafte Fälschung.
      - Sie stammt nachweislich aus einem Raub.
      - Sie ist echt, aber ohne großen Wert.
    tr: Saat "tadellos erhalten", yani kusursuz durumda; kökeni ise yalnızca şüpheli.
    en: It is "tadellos erhalten", perfectly preserved. Its provenance is only dubious.
  - id: q6
    skill: listening
    audioText: Der Vorstand spricht von einem Jahr der Konsolidierung. Damit lässt sich freilich kaum kaschieren, wie schwer die Verbindlichkeiten zu Buche schlagen, und die Talsohle liegt erst noch vor uns.
    prompt: Was lässt sich bei dem Unternehmen kaum verbergen?
    answer: die hohe Verschuldung
    distractors:
      - der Verlust an Aufträgen
      - der geplante Stellenabbau
      - der Streit im Vorstand
    tr: Borçlar (Verbindlichkeiten) gizleniyor ve dip noktasına (Talsohle) henüz gelinmedi.
    en: The liabilities are being disguised, and the bottom has not been reached.
  - id: q7
    skill: listening
    audioText: Diesen Ton verbitte ich mir, und ich kann nicht umhin, Ihr Ansinnen zurückzuweisen. Ob Sie unter diesen Umständen weiterhin bei uns logieren möchten, stelle ich Ihnen anheim.
    prompt: Was hat der Gast offenbar zuvor getan?
    answer: Er hat in ungehöriger Weise etwas verlangt.
    distractors:
      - Er hat mit seiner sofortigen Abreise gedroht.
      - Er hat eine Angestellte zu Unrecht beschuldigt.
      - Er hat sich über ein Verbot hinweggesetzt.
    tr: '"Ansinnen" yersiz bir istektir; "diesen Ton verbitte ich mir" üslubun da uygunsuz olduğunu gösterir.'
    en: An "Ansinnen" is an unreasonable demand, and she also objects to his tone.
  - id: q8
    skill: listening
    audioText: Hanebüchen nannten die Koryphäen ihre These seinerzeit. Inzwischen ist sie derart untermauert, dass vielmehr die Lehrbücher jener Herren obsolet geworden sind.
    prompt: Wie wurde die These der Forscherin anfangs aufgenommen?
    answer: Führende Fachleute hielten sie für blanken Unsinn.
    distractors:
      - Führende Fachleute schwiegen sie einfach tot.
      - Führende Fachleute hielten sie für längst überholt.
      - Führende Fachleute fanden sie kühn, aber unbelegt.
    tr: '"Hanebüchen" saçma sapan, "Koryphäen" ise alanın önde gelenleri demektir.'
    en: The "Koryphäen", the leading experts, called it "hanebüchen", outrageous nonsense.
  - id: q9
    skill: listening
    audioText: Dass er mich beim Platzhirsch der Abteilung über den grünen Klee lobte, geschah in bester Absicht. Erwiesen hat er mir damit allerdings einen Bärendienst.
    prompt: Wie und vor wem hat der Kollege die Sprecherin gelobt?
    answer: überschwänglich, vor dem tonangebenden Mann
    distractors:
      - überschwänglich, vor dem größten Neider
      - gönnerhaft, vor dem größten Neider
      - scheinheilig, vor dem ärgsten Schwätzer
    tr: '"Über den grünen Klee loben" göklere çıkarmaktır; Platzhirsch ise bir yerde sözü geçen kişidir.'
    en: '"Über den grünen Klee loben" is to praise to the skies, and a Platzhirsch is the dominant figure in a place.'
  - id: q10
    skill: listening
    audioText: Ausweislich des Gutachtens haben Sie Ihren Obliegenheiten zuwidergehandelt und den Anspruch mithin verwirkt. Unbeschadet dessen erstatten wir der langen Geschäftsbeziehung halber nach eigenem Ermessen ein Drittel.
    prompt: Was geht laut der Versicherung aus dem Gutachten hervor?
    answer: Der Kunde hat gegen seine Pflichten verstoßen.
    distractors:
      - Der Kunde hat den Schaden zu hoch beziffert.
      - Der Kunde trägt ein Drittel der Schuld.
      - Der Kunde war seit Langem unterversichert.
    tr: '"Obliegenheiten zuwiderhandeln" yükümlülüklere aykırı davranmaktır. Üçte bir, iyi niyetle ödeniyor.'
    en: "\"Obliegenheiten zuwiderhandeln\" is to breach one's duties. The third is paid as a gesture."
  - id: q11
    skill: listening
    audioText: Zu gefallen suchte er nie, und Ämter wusste er sich vom Leibe zu halten. Ihn zu beugen aber vermochten weder Drohungen noch Schmeicheleien.
    prompt: Was erfährt man über den Verstorbenen?
    answer: Er ging offiziellen Posten aus dem Weg.
    distractors:
      - Er hielt sich trotz Drohungen im Amt.
      - Er verlor wegen seiner Haltung ein Amt.
      - Er legte aus Protest alle Ämter nieder.
    tr: '"Sich etwas vom Leibe halten" bir şeyi kendinden uzak tutmaktır; burada makamlar için söyleniyor.'
    en: '"Sich etwas vom Leibe halten" is to keep something at bay, here public offices.'
  - id: q12
    skill: listening
    audioText: "Über die Löhne wären wir uns, wiewohl zermürbt, längst einig. Zum Zankapfel wurde erst das Junktim, auf das die Gegenseite pocht: kein Abschluss ohne neue Pausenregelung."
    prompt: Woran hängen die Verhandlungen fest?
    answer: Die Gegenseite knüpft den Abschluss an die Pausen.
    distractors:
      - Die Gegenseite knüpft den Abschluss an die Laufzeit.
      - Die Gegenseite will die Laufzeit ausklammern.
      - Die Gegenseite stellt die Löhne wieder infrage.
    tr: Junktim, iki konunun birbirine şart koşulmasıdır.
    en: A Junktim makes one issue conditional on another.
  - id: q13
    skill: listening
    audioText: Betörend soll er sein? Zunächst verströmt er eine geradezu penetrante Süße, und hat die sich endlich verflüchtigt, bleibt nichts als ein Hauch von modrigem Keller.
    prompt: Wie verändert sich der Duft mit der Zeit?
    answer: von aufdringlich süß zu leicht muffig
    distractors:
      - von aufdringlich süß zu fein herb
      - von stechend scharf zu fein herb
      - von betörend frisch zu seifig
    tr: Baştaki keskin (penetrant) tatlılık uçuyor, geriye küfümsü (modrig) bir koku kalıyor.
    en: The overpowering sweetness evaporates and leaves something musty.
  - id: q14
    skill: listening
    audioText: Gewiss, das Damoklesschwert der Räumung hängt nicht mehr über uns. Bedenkt man aber, was von Rücklagen und Ruf übrig ist, war das Urteil ein Pyrrhussieg.
    prompt: Was hat die Sprecherin durch den Prozess weitgehend eingebüßt?
    answer: ihre Ersparnisse und ihr Ansehen
    distractors:
      - ihre Ersparnisse und ihre Gesundheit
      - ihre Freunde und ihre Gesundheit
      - ihre Wohnung und ihre Freunde
    tr: Tahliye tehdidi kalkmış; ama birikimleri ve itibarı eridiği için bu bir Pirus zaferi (Pyrrhussieg).
    en: The threat of eviction is gone, but the loss of savings and reputation makes it a Pyrrhic victory.
  - id: q15
    skill: listening
    audioText: Integer ist er, umtriebig obendrein, und von Dünkel keine Spur. Wäre er nur nicht so wankelmütig, ich gäbe ihm leichten Herzens meine Stimme.
    prompt: Was hält die Sprecherin dem Kandidaten zugute?
    answer: Er ist redlich und rührig.
    distractors:
      - Er ist redlich und besonnen.
      - Er ist beredt und besonnen.
      - Er ist beredt und standhaft.
    tr: '"Integer" dürüst, "umtriebig" girişken demektir. Kusuru kararsızlığı (wankelmütig).'
    en: '"Integer" is upright and "umtriebig" is energetic. His flaw is that he is fickle (wankelmütig).'
  - id: q16
    skill: listening
    audioText: Was die Drohnen kosten, ist mir einerlei. Aber ich hebe nicht eher die Hand dafür, als bis jeder einzelne Flug unter Richtervorbehalt steht. Alles andere leistete der Willkür Vorschub.
    prompt: Wovon macht die Abgeordnete ihre Zustimmung abhängig?
    answer: von einer gerichtlichen Erlaubnis für jeden Einsatz
    distractors:
      - von einer gerichtlichen Prüfung des gesamten Gesetzes
      - von einer nachträglichen Kontrolle aller Einsätze
      - von einer festen Obergrenze für die Kosten
    tr: '"Richtervorbehalt" her uçuş için önceden hâkim izni gerekmesi demektir; maliyet umurunda değil.'
    en: '"Richtervorbehalt" means that a judge must approve each flight in advance. The cost is all the same to her.'
  - id: q17
    skill: listening
    audioText: Bin ich seit sechs am Malochen, kommt der Neue und verhunzt mir die ganze Soße. Und ich? Darf nicht mal aufmucken, weil, der ist ja der Neffe vom Chef.
    prompt: Was sagt die Köchin über den Vorfall?
    answer: Sie muss ihn widerspruchslos hinnehmen.
    distractors:
      - Sie muss die Soße nun selbst neu ansetzen.
      - Sie wurde dafür vom Chef zurechtgewiesen.
      - Sie hat den Neuen dafür angeschnauzt.
    tr: '"Darf nicht mal aufmucken": yeni gelen şefin yeğeni olduğu için sesini bile çıkaramıyor.'
    en: "\"Darf nicht mal aufmucken\" means that she may not even protest, since he is the boss's nephew."
  - id: q18
    skill: listening
    audioText: Dass mir hier keiner eilt! Schön getragen, die Streicher, mit Inbrunst meinetwegen, aber werdet mir um Himmels willen nicht schwülstig.
    prompt: Welches Tempo verlangt die Dirigentin, und wovor warnt sie?
    answer: ein gemessenes; vor zu viel Pathos
    distractors:
      - ein zügiges; vor zu viel Pathos
      - ein zügiges; vor dem Schleppen
      - ein freies; vor zu viel Schärfe
    tr: '"Getragen" ağır tempolu, "Inbrunst" coşku ve tutku demektir; ama icra ağdalı (schwülstig) olmamalı.'
    en: '"Getragen" means slow, and "Inbrunst" is fervor, but the playing must not be bombastic ("schwülstig").'
  - id: q19
    skill: listening
    audioText: Der Kameradschaft unter Tage entsinnen sich die Zeitzeugen hier ausgiebig. Indem die Schau aber sämtliche Entbehrungen ausblendet, verklärt sie, was aufzuarbeiten sie vorgibt.
    prompt: Was nimmt laut der Historikerin in der Ausstellung breiten Raum ein?
    answer: der Zusammenhalt der Bergleute
    distractors:
      - der Stolz auf die Technik
      - die Arbeitskämpfe der Bergleute
      - das Leben in den Siedlungen
    tr: '"Unter Tage" maden ocağında demektir. Dayanışma uzun uzun anlatılıyor, yoksunluklar ise görmezden geliniyor.'
    en: '"Unter Tage" means down the mine. The comradeship is recalled at length, while the hardships are left out.'
  - id: q20
    skill: listening
    audioText: "Formal ist das Zeugnis tadellos, und das „stets bemüht“ ließe sich verschmerzen. Der eigentliche Makel ist eine Auslassung: Einem Kassierer attestiert man gemeinhin Ehrlichkeit."
    prompt: Wie wird die Wendung „stets bemüht“ in diesem Zeugnis bewertet?
    answer: als gerade noch hinnehmbar
    distractors:
      - als der eigentliche Makel
      - als rechtlich unzulässig
      - als bloßes Versehen
    tr: '"Ließe sich verschmerzen" katlanılabilir demektir. Asıl kusur, dürüstlükten hiç söz edilmemesi.'
    en: '"Ließe sich verschmerzen" means that one could live with it. The real blemish is the omission of honesty.'
  - id: q21
    skill: listening
    audioText: Anderswo frönt man der Effekthascherei und protzt mit Blattgold. Hier ist derlei verpönt; alles ist gediegen, und das lässt man sich freilich auch bezahlen.
    prompt: Wie beschreibt die Sprecherin dieses Hotel?
    answer: unaufdringlich und teuer
    distractors:
      - altmodisch und teuer
      - altmodisch und herzlich
      - unaufdringlich und herzlich
    tr: Gediegen, gösterişsiz ama kaliteli demektir; "sich etwas bezahlen lassen" fiyatın yüksek olduğunu anlatır.
    en: Gediegen means of solid, understated quality, and "sich etwas bezahlen lassen" means charging well for it.
  - id: q22
    skill: listening
    audioText: Dass der Landrat Gelder veruntreut habe, wird bislang bloß kolportiert; er selbst spricht von Verleumdung. Die Vetternwirtschaft hingegen, die im Frühjahr ruchbar wurde, ist aktenkundig.
    prompt: Wie steht es um den Vorwurf der Veruntreuung?
    answer: Er ist bisher nichts als ein Gerücht.
    distractors:
      - Er hat sich als Verleumdung erwiesen.
      - Er ist seit dem Frühjahr aktenkundig.
      - Er wird vom Landrat nur halb bestritten.
    tr: '"Wird bloß kolportiert" yalnızca söylenti olduğunu anlatır. Belgeli olan, kayırmacılıktır.'
    en: It is "bloß kolportiert", merely rumored. It is the nepotism that is on record.
  - id: q23
    skill: listening
    audioText: Ich sah uns schon mit Sack und Pack ausziehen und das Lokal sang- und klanglos verschwinden. Gestern haben wir den Pachtvertrag dann mit Ach und Krach unter Dach und Fach gebracht.
    prompt: Wie ist der Pachtvertrag zustande gekommen?
    answer: nur mit knapper Not
    distractors:
      - nach lautem Streit
      - in aller Stille
      - in größter Eile
    tr: '"Mit Ach und Krach" güçbela demektir; kavga anlamı taşımaz.'
    en: '"Mit Ach und Krach" means only just, and implies no quarrel.'
  - id: q24
    skill: listening
    audioText: Natürlich liebäugle ich damit, das Zepter abzugeben, und meine Tochter sträubt sich ja auch gar nicht. Aber so ein Schritt ist nun einmal unwiderruflich, da wird man ja wohl zaudern dürfen.
    prompt: Was lässt die Seniorchefin mit der Übergabe ihres Hotels zögern?
    answer: die Endgültigkeit der Entscheidung
    distractors:
      - das Widerstreben ihrer Tochter
      - die Unerfahrenheit ihrer Tochter
      - die Furcht vor der eigenen Untätigkeit
    tr: Kızı karşı çıkmıyor (sich sträuben); onu duraksatan, bu adımın geri alınamaz (unwiderruflich) olması.
    en: Her daughter is not resisting (sich sträuben). She hesitates because the step is irrevocable (unwiderruflich).
  - id: q25
    skill: reading
    passage: "Man wird diesem Debüt, einem Familienroman von achthundert Seiten, nicht eine schiefe Wendung nachweisen können. Der Duktus sitzt wie ein geerbter Frack: tadellos, nur eben auf einen anderen zugeschnitten. Wo der Verfasser feinsinnig ist, war es vor ihm schon ein Größerer, und so legt man das Buch mit dem dringenden Wunsch beiseite, wieder einmal die Vorbilder zu lesen."
    prompt: Wie lautet das Gesamturteil über den Roman?
    answer: Er ist makellos, aber nachgeahmt.
    distractors:
      - Er ist makellos, aber ohne Wärme.
      - Er ist feinsinnig, aber zu lang.
      - Er ist feinsinnig, aber ohne Handlung.
    tr: Üslup, miras kalmış bir frak gibi kusursuz ama başkasına ait; yazarın kendi sesi yok.
    en: "The prose is assured but derivative: the author has no voice of his own."
  - id: q26
    skill: reading
    passage: Wer aus dem Umstand, dass sich eine Entscheidung anbahnt, ohne dass wir ihrer gewahr würden, auf deren Unfreiheit schließt, postuliert stillschweigend, unser sei allein, was im Lichte der Aufmerksamkeit geschieht. Dann aber wäre dem Virtuosen sein Spiel so wenig zuzurechnen wie dem Schlagfertigen sein Witz. Nicht die Befunde sind mithin zu beanstanden, die auch außerhalb des Labors gelten mögen, sondern die Prämisse, unter der man sie liest.
    prompt: Welchen Denkfehler rügt der Text?
    answer: Freiheit mit Bewusstheit gleichzusetzen
    distractors:
      - Freiheit mit Grundlosigkeit gleichzusetzen
      - von Laborbefunden auf den Alltag zu schließen
      - zeitliche Abfolge für Verursachung zu halten
    tr: Yanlış öncül, yalnızca farkında olarak (gewahr werden) yaptığımız şeyin bize ait sayılmasıdır.
    en: The false premise is that only what we are aware of (gewahr werden) counts as ours.
  - id: q27
    skill: reading
    passage: Anzuprangern versteht sie wie keine Zweite, und da sie nie ein Amt bekleidete, darf sie es reinen Gewissens tun. Auch wird sie nie persönlich, und für jedes der so markig gegeißelten Übel hat sie ein Labsal zur Hand. Nur wenn die Rede auf die Zeche zu kommen droht, befällt die Wortgewaltige eine geradezu klösterliche Schweigsamkeit.
    prompt: Was wird der Rednerin vorgehalten?
    answer: Sie verspricht Abhilfe, ohne die Kosten zu nennen.
    distractors:
      - Sie schmäht Personen, statt Zustände zu rügen.
      - Sie prangert an, was sie selbst verschuldet hat.
      - Sie erzeugt Ängste, ohne Lösungen zu bieten.
    tr: Konuşmacı her derde çare vadediyor ama hesabı ("Zeche") kimin ödeyeceğini söylemiyor.
    en: She has a remedy for every ill but stays silent about the "Zeche", the bill.
  - id: q28
    skill: reading
    passage: 'Des Hauses Glanz überdauerte zwei Kriege, und mochte die mondäne Welt auch südlicheren Gestaden huldigen, dem Zuge entstiegen der zahlenden Gäste noch immer genug. Nach dem Brande aber ward es prächtiger aufgeführt denn zuvor, und an ebendieser Pracht verblutete es: Was den Flammen entgangen war, fiel den Gläubigern anheim.'
    prompt: Was führte dem Text zufolge zum Ende des Kurhotels?
    answer: Der Wiederaufbau verschlang das Vermögen.
    distractors:
      - Die Kundschaft zog es an wärmere Küsten.
      - Die Kundschaft war durch die Kriege verarmt.
      - Die Züge hielten nicht mehr am Ort.
    tr: Müşterisi yeterliymiş; oteli, yangından sonraki gösterişli inşaat alacaklıların eline düşürmüş.
    en: It still had enough guests. The lavish rebuilding after the fire handed it to its creditors.
  - id: q29
    skill: reading
    passage: Handelt der Versicherte seiner Anzeigeobliegenheit vorsätzlich zuwider, so verwirkt er den Anspruch; bei grober Fahrlässigkeit ist der Versicherer, unbeschadet der Rechte am Vertrag nicht beteiligter Geschädigter, zur Kürzung befugt. Beides gilt, den Fall der Arglist ausgenommen, nicht, soweit die Verletzung weder für die Feststellung noch für den Umfang des Schadens ursächlich war.
    prompt: Was bleibt nach dieser Klausel von einer Kürzung ausdrücklich unberührt?
    answer: die Ansprüche geschädigter Dritter
    distractors:
      - die Pflicht zur Zahlung der Prämie
      - mögliche Rückgriffsansprüche des Versicherers
      - das Kündigungsrecht des Versicherers
    tr: '"Unbeschadet" saklı kalmak kaydıyla demektir; saklı tutulan, sözleşmeye taraf olmayan mağdurların haklarıdır.'
    en: '"Unbeschadet" means without prejudice to, here the rights of injured parties outside the contract.'
  - id: q30
    skill: reading
    passage: Der Maulkorb hat der Satire selten geschadet; er nötigte sie zur Doppelbödigkeit. Auch den Beifall der Obrigkeit, die sich in der ersten Reihe auf die Schenkel schlägt, hat sie noch stets verwunden. Zum Verhängnis wird ihr erst der Saal, der schon nickt, ehe der Vorhang sich hebt. Wo niemand mehr sitzt, den sie zu bekehren hätte, ist auch die schärfste Pointe nur mehr ein Kalauer.
    prompt: Welche These vertritt der Text über Satire?
    answer: Sie verpufft, wenn nur Gleichgesinnte zuhören.
    distractors:
      - Sie verpufft, wenn die Mächtigen mitlachen.
      - Sie verpufft, wenn sie der Zensur ausweichen muss.
      - Sie verpufft, wenn die Wirklichkeit sie überholt.
    tr: Hiciv sansürü de iktidarın alkışını da atlatmış (verwinden); onu etkisiz kılan, salonda ikna edilecek (bekehren) kimsenin kalmaması.
    en: Satire has gotten over (verwinden) both censorship and applause from the powerful. It fails when nobody is left to convert (bekehren).
  - id: q31
    skill: reading
    passage: Man hatte sie also nicht eingeladen. Zur Hochzeit der eigenen Nichte! Sie wartete auf die Empörung, die sich nun doch wohl einzustellen hatte; allein sie blieb aus. Wer hatte denn damals, am offenen Grab, vom Silber angefangen? Wer drei Briefe ungeöffnet zurückgehen lassen? Nein, den anderen war nichts vorzuwerfen. Im Flur mied sie den Spiegel.
    prompt: Was geht in der Figur vor?
    answer: Sie gibt sich die Schuld an einem Zerwürfnis.
    distractors:
      - Sie schämt sich ihrer Erleichterung.
      - Sie schämt sich ihrer Eifersucht.
      - Sie redet sich eine tiefe Kränkung mühsam klein.
    tr: '"Kim?" sorularının cevabı kendisidir; küslüğün suçunu başkalarında değil, kendinde buluyor.'
    en: She herself is the answer to her "who" questions, and she blames the rift on nobody else.
  - id: q32
    skill: reading
    passage: "Gegen den Verfall des Deutschen wird gewettert, seit es geschrieben wird; träfe auch nur die Hälfte zu, wir verständigten uns längst durch Grunzen. Man blättere in den Sündenregistern der Beckmesser von vorgestern: Kaum eine der dort gegeißelten Marotten hat ihre Kritiker überlebt, und zwar nicht, weil das Zetern gefruchtet hätte, sondern weil sich der Reiz des Neuen abnutzte."
    prompt: Was hält der Verfasser den Klagen über den Sprachverfall entgegen?
    answer: Sprachmoden verschwinden meist von selbst.
    distractors:
      - Heutige Regeln galten einst als Unarten.
      - Neue Formen gleichen jeden Verlust wieder aus.
      - Schrift und Rede folgen eigenen Gesetzen.
    tr: Eskiden yerilen dil modaları (Marotten), eleştiriler işe yaradığı (fruchten) için değil, çekiciliklerini yitirdikleri için kaybolmuş.
    en: The fads (Marotten) once condemned died out because their novelty wore off, not because the scolding worked (fruchten).
  - id: q33
    skill: reading
    passage: Einbüßen wird das Gedicht in jedem Falle etwas; zu wählen hat der Übersetzer nur, was. Wer der Nachtigall um der Treue willen ihren Namen lässt und das, was in ihr mitschwingt, in die Fußnote verbannt, liefert einen ausgestopften Vogel. Mir ist ein anderer lieber, sofern er nur singt, und zwar nicht schöner, sondern ebenso.
    prompt: Welche Art der Übersetzung verwirft die Verfasserin als leblos?
    answer: eine, die Nebentöne nur in Anmerkungen erklärt
    distractors:
      - eine, die fremde Bilder durch heimische ersetzt
      - eine, die Verse in nüchterner Prosa wiedergibt
      - eine, die dem Reim zuliebe den Sinn opfert
    tr: Sözcüğü aynen bırakıp çağrışımlarını (was mitschwingt) dipnota süren çeviriyi "doldurulmuş kuş"a benzetiyor.
    en: A version that keeps the word and banishes its overtones (was mitschwingt) to a footnote is what she calls a stuffed bird.
  - id: q34
    skill: reading
    passage: Um ihretwillen, damit ihr nichts aufgebürdet werde, hatte der Vater einst verfügt, man möge ihn nicht behandeln, wenn er die Seinen nicht mehr erkenne. Nun erkennt er niemanden, sitzt aber summend in der Sonne und verlangt nach Kuchen. Seither hadert sie mit dem Papier, das ihr die Entscheidung hatte abnehmen sollen.
    prompt: Was bezweckte der Vater einst mit seiner Verfügung?
    answer: Er wollte eine Angehörige entlasten.
    distractors:
      - Er wollte selbstbestimmt bleiben.
      - Er wollte seine Würde wahren.
      - Er wollte sich Schmerzen ersparen.
    tr: '"Um ihretwillen" onun hatırı için demektir: baba, kızına hiçbir yük binmesin (aufbürden) istemiş.'
    en: '"Um ihretwillen" means for her sake: he wanted no burden to be placed on her (aufbürden).'
  - id: q35
    skill: reading
    passage: Frisch gewagt ist halb gewonnen, gewiss; doch auf diesen einen Fanfarenstoß kommt ein Dutzend erhobener Zeigefinger, vom Spatzen in der Hand bis zum Schuster und seinem Leisten. Dass der Volksmund für jeden Ausgang gleichermaßen vorgesorgt habe, ist mithin eine Mär. Geprägt haben ihn Leute, die sich einen zweiten Versuch nicht leisten konnten.
    prompt: Was besagt der Text über Sprichwörter?
    answer: Sie mahnen eher zur Vorsicht, als dass sie ermutigen.
    distractors:
      - Sie rechtfertigen eher im Nachhinein, als dass sie anleiten.
      - Sie bewahrheiten sich, weil man sein Handeln nach ihnen richtet.
      - Sie widersprechen einander so oft, dass sie sich aufheben.
    tr: Cesaret veren tek söze karşılık bir düzine uyarı ("erhobener Zeigefinger") vardır.
    en: For one call to boldness there are a dozen warnings ("erhobene Zeigefinger").
  - id: q36
    skill: reading
    passage: 'Wenn ich, die ich aus freien Stücken gehe und den Neubau neidlos anderen Händen überlasse, vierzig Jahre Revue passieren lasse, Jahre, deren Unwägbarkeiten die Meinen klaglos und, wie sie versichern, gern mitgetragen haben, so bleibt ein einziger Wermutstropfen: dass darüber, wessen Hände dies sein werden, entgegen altem Brauch über meinen Kopf hinweg befunden wurde.'
    prompt: Was trübt den Abschied der Kapitänin?
    answer: dass sie bei ihrer Nachfolge nicht mitreden durfte
    distractors:
      - dass sie das neue Schiff nicht selbst führen wird
      - dass das neue Schiff nun doch nicht gebaut wird
      - dass ihre Familie ihr die Jahre auf See nachträgt
    tr: '"Über meinen Kopf hinweg" ona sorulmadan demektir; halefi o katılmadan belirlenmiş.'
    en: '"Über meinen Kopf hinweg" means that her successor was chosen without consulting her.'
  - id: q37
    skill: grammar
    prompt: Wir laufen morgen aus, ___, was wolle.
    answer: komme
    distractors:
      - kommt
      - käme
      - gekommen
    tr: "Kalıp Konjunktiv I ile kurulur: komme, was wolle."
    en: "The formula uses Konjunktiv I: komme, was wolle."
  - id: q38
    skill: grammar
    prompt: Man bezichtigte den Zahlmeister ___.
    answer: des schweren Betrugs
    distractors:
      - dem schweren Betrug
      - mit schwerem Betrug
      - für schweren Betrug
    tr: Bezichtigen suçu Genitiv'de alır.
    en: Bezichtigen takes the offense in the genitive.
  - id: q39
    skill: grammar
    prompt: Der Preis ging an das Spätwerk Ilse Brandts, ___ der Nachkriegslyrik.
    answer: einer lange verkannten Meisterin
    distractors:
      - eine lange verkannte Meisterin
      - einer lange verkannter Meisterin
      - eines lange verkannten Meisterin
    tr: Açıklayıcı öbek, bağlı olduğu isimle aynı hâlde (Genitiv) olur.
    en: An apposition agrees in case with its noun, here the genitive.
  - id: q40
    skill: grammar
    prompt: Nach diesem Eklat ___ zu befürchten, dass die Gespräche scheitern.
    answer: steht
    distractors:
      - liegt
      - sitzt
      - hält
    tr: Kalıp "es steht zu befürchten" (korkulur ki) biçimindedir.
    en: The set phrase is "es steht zu befürchten".
  - id: q41
    skill: grammar
    prompt: Mit dieser Bemerkung hat er ___ sich mit dem Kapitän endgültig verdorben.
    answer: es
    distractors:
      - das
      - ihn
      - dessen
    tr: "Deyimde değişmez bir es bulunur: es sich mit jemandem verderben."
    en: 'The idiom has a fixed "es": es sich mit jemandem verderben.'
  - id: q42
    skill: grammar
    prompt: Der angebliche Graf entpuppte sich ___.
    answer: als ein gewöhnlicher Hochstapler
    distractors:
      - für einen gewöhnlichen Hochstapler
      - zu einem gewöhnlichen Hochstapler
      - als eines gewöhnlichen Hochstaplers
    tr: Sich entpuppen, als ve yalın hâlle kullanılır.
    en: '"Sich entpuppen" takes "als" with the nominative.'
  - id: q43
    skill: grammar
    prompt: Neben dem Palast nimmt sich unser Gasthof recht bescheiden ___.
    answer: aus
    distractors:
      - an
      - ab
      - heraus
    tr: Sich ausnehmen, "… görünmek" anlamındadır.
    en: Sich ausnehmen means to look a certain way.
  - id: q44
    skill: grammar
    prompt: Welche Form ist ein altertümliches Präteritum? „Er ritt davon und ___ nie mehr gesehen.“
    answer: ward
    distractors:
      - würde
      - worden
      - werde
    tr: Ward, wurde'nin eski biçimidir.
    en: '"Ward" is the archaic form of "wurde".'
  - id: q45
    skill: grammar
    prompt: Die Zeitschrift erscheint ___, also alle zwei Wochen.
    answer: zweiwöchentlich
    distractors:
      - zweiwöchig
      - wochenlang
      - halbwöchentlich
    tr: -lich tekrarı, -ig ise süreyi bildirir.
    en: The suffix -lich marks repetition, and -ig marks duration.
  - id: q46
    skill: grammar
    prompt: Was ___ es dem Dichter, wenn er allen Ruhm gewänne und darüber verstummte?
    answer: hülfe
    distractors:
      - geholfen
      - half
      - hülfest
    tr: Helfen'in eski Konjunktiv II biçimi hülfe'dir.
    en: '"Gewänne" makes the sentence hypothetical, and the old Konjunktiv II of "helfen" is "hülfe".'
  - id: q47
    skill: grammar
    prompt: Die Direktorin hat sich jede Einmischung in ihre Angelegenheiten energisch ___.
    answer: verbeten
    distractors:
      - verbittet
      - verbat
      - verbietet
    tr: "Sich etwas verbitten: verbat, hat verbeten."
    en: '"Sich etwas verbitten" follows "bitten": verbat, hat verbeten.'
  - id: q48
    skill: grammar
    prompt: Wir verwahren uns entschieden ___ diese haltlosen Unterstellungen.
    answer: gegen
    distractors:
      - vor
      - über
      - für
    tr: Sich verwahren gegen, bir şeyi kesinlikle reddetmektir.
    en: Sich verwahren gegen means to protest against.
  - id: q49
    skill: grammar
    prompt: Die von den auf ihren Ruf ___ Gelehrten verworfene These erwies sich als richtig.
    answer: bedachten
    distractors:
      - bedachte
      - bedenkenden
      - bedachter
    tr: İçteki niteleme "von den … Gelehrten" öbeğine aittir; Dativ çoğulda -en alır.
    en: The inner attribute belongs to "von den … Gelehrten" and takes dative plural -en.
  - id: q50
    skill: grammar
    prompt: Der guten Ordnung ___ bestätigen wir den Eingang Ihres Schreibens.
    answer: halber
    distractors:
      - kraft
      - vermöge
      - ausweislich
    tr: Bu seçeneklerden yalnızca halber isimden sonra gelir.
    en: Of these words, only "halber" follows its noun.
  - id: q51
    skill: grammar
    prompt: ___ zuwider ließ der Pächter das Lager unverschlossen.
    answer: Allen Anweisungen
    distractors:
      - Aller Anweisungen
      - Alle Anweisungen
      - Gegen alle Anweisungen
    tr: Zuwider, Dativ isimden sonra gelir.
    en: Zuwider follows a dative noun.
  - id: q52
    skill: grammar
    prompt: Niemand vermochte den alten Herrn ___.
    answer: umzustimmen
    distractors:
      - umstimmen
      - umgestimmt
      - zu umstimmen
    tr: Vermögen, können'den farklı olarak zu ister.
    en: Unlike "können", "vermögen" takes "zu", which goes inside a separable verb.
  - id: q53
    skill: grammar
    prompt: Die Rettung des Theaters ist allein ___ der Intendantin; Geld bekam sie dafür nicht.
    answer: das Verdienst
    distractors:
      - der Verdienst
      - die Verdienst
      - den Verdienst
    tr: '"Das Verdienst" takdire değer hizmet, "der Verdienst" ise kazanç demektir.'
    en: Das Verdienst is merit, while der Verdienst is earnings.
  - id: q54
    skill: grammar
    prompt: Geben Sie uns ein Zeichen des Entgegenkommens, und ___ es nur ein symbolisches.
    answer: sei
    distractors:
      - ist
      - werde
      - habe
    tr: 'Kalıp "und sei es nur"dur: hiç değilse.'
    en: 'The set phrase is "und sei es nur": even if only.'
  - id: q55
    skill: grammar
    prompt: ___ gab sie das Haus ihrer Eltern zum Verkauf frei.
    answer: Schweren Herzens
    distractors:
      - Schweres Herzens
      - Schwerem Herzen
      - Schweres Herz
    tr: "Zarf görevindeki Genitiv kalıbı: schweren Herzens."
    en: The adverbial genitive is "schweren Herzens".
  - id: q56
    skill: grammar
    prompt: Ich gehe nicht eher, ___ bis man mich angehört hat.
    answer: als
    distractors:
      - wie
      - dass
      - wenn
    tr: Kalıp "nicht eher …, als bis" biçimindedir.
    en: The pattern is "nicht eher …, als bis".
  - id: q57
    skill: grammar
    prompt: "Die Dirigentin mahnt das Orchester: „Dass ___ ja keiner zu früh einsetzt!“"
    answer: mir
    distractors:
      - mich
      - meiner
      - ich
    tr: Konuşanın ilgisini gösteren serbest Dativ kullanılır.
    en: The free dative shows the speaker's personal concern.
  - id: q58
    skill: grammar
    prompt: Der Konzern entledigte sich kurzerhand ___.
    answer: seiner maroden Werke
    distractors:
      - seinen maroden Werken
      - seine maroden Werke
      - von seine maroden Werke
    tr: Sich entledigen Genitiv alır.
    en: Sich entledigen takes the genitive.
  - id: q59
    skill: grammar
    prompt: Nach dem Schiffbruch verschlug ___ auf eine unwirtliche Insel.
    answer: es ihn
    distractors:
      - er sich
      - es ihm
      - er es
    tr: "Kişisiz kalıp Akkusativ alır: es verschlägt jemanden irgendwohin."
    en: "The impersonal phrase takes an accusative: es verschlägt jemanden irgendwohin."
  - id: q60
    skill: grammar
    prompt: Wie lautet das Sprichwort? „___ will Weile haben.“
    answer: Gut Ding
    distractors:
      - Gutes Ding
      - Ein gut Ding
      - Das gute Ding
    tr: Atasözünde artikel yoktur ve sıfat ek almaz.
    en: The proverb has no article and an uninflected adjective.
  - id: q61
    skill: grammar
    prompt: Um ___ willen verzichtete sie auf ihr Erbe.
    answer: des lieben Friedens
    distractors:
      - dem lieben Frieden
      - den lieben Frieden
      - der liebe Frieden
    tr: Um … willen Genitiv alır.
    en: Um … willen takes the genitive.
  - id: q62
    skill: grammar
    prompt: Er unterschrieb wider ___.
    answer: besseres Wissen
    distractors:
      - besseren Wissens
      - besserem Wissen
      - besserer Wissen
    tr: Wider, gegen gibi Akkusativ alır.
    en: Like "gegen", "wider" takes the accusative.
  - id: q63
    skill: grammar
    prompt: Der Minister bestritt alles. Er habe nichts gewusst, und seine Beamten ___ ihn auch nie gewarnt.
    answer: hätten
    distractors:
      - habe
      - seien
      - würden
    tr: Çoğulda Konjunktiv I haber kipiyle aynı olduğundan hätten kullanılır.
    en: The plural Konjunktiv I "haben" looks like the indicative, so "hätten" replaces it.
  - id: q64
    skill: grammar
    prompt: Das darf man mit ___ einen Skandal nennen.
    answer: Fug und Recht
    distractors:
      - Recht und Fug
      - dem Fug und dem Recht
      - Fugen und Rechten
    tr: İkilemenin sırası sabittir ve artikel almaz.
    en: The twin formula has a fixed order and no article.
  - id: q65
    skill: grammar
    prompt: Du wirst das Hotel ___ verkaufen wollen?
    answer: doch nicht etwa
    distractors:
      - etwa doch nicht
      - nicht doch etwa
      - etwa nicht doch
    tr: "Bu sözcüklerin sırası sabittir: doch nicht etwa."
    en: "The order of the particles is fixed: doch nicht etwa."
  - id: q66
    skill: grammar
    prompt: Dieses ewige ___ mit dem Geld ist unerträglich.
    answer: Geprotze
    distractors:
      - Protzerei
      - Protzigkeit
      - Geprotzte
    tr: '"Ge-…-e" kalıbı, yinelenen bir eylemi küçümseyerek adlandırır ve nötr isim yapar. "Protzerei" dişildir; "diese" isterdi.'
    en: The pattern "Ge-…-e" names a repeated action disparagingly and is neuter. "Protzerei" is feminine and would need "diese".
  - id: q67
    skill: vocabulary
    prompt: Mit plumpen Komplimenten versuchte er, sich bei der neuen Chefin ___.
    answer: anzubiedern
    distractors:
      - einzubürgern
      - zu mokieren
      - zu mausern
    tr: Sich anbiedern yaranmaya çalışmak demektir.
    en: Sich anbiedern means to curry favor.
  - id: q68
    skill: vocabulary
    prompt: Auf die lange Anklage antwortete sie ___ mit einem einzigen Wort.
    answer: lakonisch
    distractors:
      - schwülstig
      - ausufernd
      - epigonal
    tr: Lakonisch, kısa ve kuru demektir.
    en: Lakonisch means terse.
  - id: q69
    skill: vocabulary
    prompt: Dreißig Jahre lang lenkte sie die ___ der Reederei.
    answer: Geschicke
    distractors:
      - Geschicklichkeiten
      - Schickungen
      - Geschichten
    tr: "Bir kurumu yönetmek: die Geschicke lenken."
    en: To guide an institution's fortunes is "die Geschicke lenken".
  - id: q70
    skill: vocabulary
    prompt: Der Verkäufer hatte den Schaden bewusst verschwiegen; das Gericht sah darin ___.
    answer: Arglist
    distractors:
      - Argwohn
      - Inbrunst
      - Wehmut
    tr: Arglist hile ve kötü niyet, Argwohn ise kuşku demektir.
    en: Arglist is intent to deceive. Argwohn is suspicion.
  - id: q71
    skill: vocabulary
    prompt: Indem er den Handschlag verweigerte, ___ er den Botschafter vor aller Augen.
    answer: brüskierte
    distractors:
      - goutierte
      - kondolierte
      - redigierte
    tr: Brüskieren birini kabaca terslemektir.
    en: Brüskieren means to snub.
  - id: q72
    skill: vocabulary
    prompt: Jedem Abschied ___ eine gewisse Wehmut inne.
    answer: wohnt
    distractors:
      - hält
      - liegt
      - lebt
    tr: Innewohnen, özünde bulunmak demektir.
    en: Innewohnen means to be inherent in.
  - id: q73
    skill: vocabulary
    prompt: Der Ring ist kaum zehn Euro wert, hat für mich aber großen ___ Wert.
    answer: ideellen
    distractors:
      - idealen
      - ideologischen
      - idyllischen
    tr: "Manevi değer: ideeller Wert."
    en: Non-material value is "ideeller Wert".
  - id: q74
    skill: vocabulary
    prompt: Aus „nun“ wurde im Druck „nie“, ein ___ Fehler, der die Aussage ins Gegenteil verkehrt.
    answer: sinnentstellender
    distractors:
      - sinnbildlicher
      - sinnstiftender
      - feinsinniger
    tr: Sinnentstellend, anlamı bozan demektir.
    en: Sinnentstellend means distorting the meaning.
  - id: q75
    skill: vocabulary
    prompt: Der kleine Schönheitsfehler soll ihre Leistung keineswegs ___.
    answer: schmälern
    distractors:
      - verengen
      - einmotten
      - abflauen
    tr: Bir başarının değerini azaltmak schmälern ile söylenir.
    en: To detract from an achievement is schmälern.
  - id: q76
    skill: vocabulary
    prompt: "Er beschwert sich aus Prinzip und prozessiert gegen jeden: ein notorischer ___."
    answer: Querulant
    distractors:
      - Scharlatan
      - Weggefährte
      - Platzhirsch
    tr: Querulant, durmadan şikâyet edip dava açan kişidir.
    en: A Querulant is a habitual complainer.
  - id: q77
    skill: vocabulary
    prompt: Die Soldaten verstanden das französische Wort nicht und ___ es bis zur Unkenntlichkeit.
    answer: verballhornten
    distractors:
      - verhökerten
      - veruntreuten
      - verwirkten
    tr: Verballhornen bir sözcüğü bozarak değiştirmektir.
    en: Verballhornen means to corrupt a word.
  - id: q78
    skill: vocabulary
    prompt: Allen ___ zum Trotz wurde die Saison ein voller Erfolg.
    answer: Unkenrufen
    distractors:
      - Bärendiensten
      - Froschrufen
      - Katzensprüngen
    tr: '"Unkenrufe" kötümser kehanetler demektir; kalıp "allen Unkenrufen zum Trotz" biçimindedir.'
    en: Unkenrufe are prophecies of doom, as in "allen Unkenrufen zum Trotz".
  - id: q79
    skill: vocabulary
    prompt: Der Veranstalter versuchte, die Mehrkosten auf die Kunden ___.
    answer: abzuwälzen
    distractors:
      - abzutrotzen
      - abzuwandeln
      - auszuloten
    tr: "Bir yükü başkasının üstüne yıkmak: abwälzen auf."
    en: To shift a burden onto someone is abwälzen auf.
  - id: q80
    skill: vocabulary
    prompt: Nach zähem Ringen konnte die Gewerkschaft der Leitung zwei freie Tage ___.
    answer: abtrotzen
    distractors:
      - aufbürden
      - anprangern
      - einbüßen
    tr: Abtrotzen, direnerek koparmak demektir.
    en: Abtrotzen means to wrest something from someone.
  - id: q81
    skill: vocabulary
    prompt: "Kaum war das Leck gestopft, kam die nächste ___: Auch der Motor war hinüber."
    answer: Hiobsbotschaft
    distractors:
      - Gretchenfrage
      - Binsenweisheit
      - Flaschenpost
    tr: Hiobsbotschaft kara haber demektir.
    en: A Hiobsbotschaft is a piece of terrible news.
  - id: q82
    skill: vocabulary
    prompt: Unklare Regeln leisten dem Missbrauch ___.
    answer: Vorschub
    distractors:
      - Vorschuss
      - Nachschub
      - Vorsprung
    tr: "Kötü bir şeye zemin hazırlamak: Vorschub leisten."
    en: To encourage something bad is "Vorschub leisten".
  - id: q83
    skill: vocabulary
    prompt: Ihre Warnung ___ ungehört, und das Unglück nahm seinen Lauf.
    answer: verhallte
    distractors:
      - verwelkte
      - verströmte
      - verjährte
    tr: "Bir uyarının karşılıksız kalması: ungehört verhallen."
    en: A warning that goes unheeded "verhallt ungehört".
  - id: q84
    skill: vocabulary
    prompt: "Beide Lager ringen um die ___: Wer bestimmt, wie die Ereignisse zu verstehen sind?"
    answer: Deutungshoheit
    distractors:
      - Verhältnismäßigkeit
      - Obliegenheit
      - Vergänglichkeit
    tr: Deutungshoheit, olayları yorumlama tekeli demektir.
    en: Deutungshoheit is the power to define how events are interpreted.
  - id: q85
    skill: vocabulary
    prompt: Erst gegen Morgen ___ der Sturm ab, und die See beruhigte sich.
    answer: flaute
    distractors:
      - ächzte
      - toste
      - blasste
    tr: Rüzgârın dinmesi abflauen ile söylenir.
    en: When wind dies down, it "flaut ab".
  - id: q86
    skill: vocabulary
    prompt: Seit dem Unfall ___ er mit seinem Schicksal und fragt sich, warum es gerade ihn traf.
    answer: hadert
    distractors:
      - liebäugelt
      - zaudert
      - wettert
    tr: "Kaderine isyan etmek: mit dem Schicksal hadern."
    en: To rail at your fate is "mit dem Schicksal hadern".
  - id: q87
    skill: vocabulary
    prompt: Im Ruhestand kann sie endlich ungestört ihrer Sammelleidenschaft ___.
    answer: frönen
    distractors:
      - schwelgen
      - protzen
      - pochen
    tr: '"Frönen" Dativ alır ve bir tutkuya kendini vermek demektir; "schwelgen" ise "in" edatını ister.'
    en: '"Frönen" takes the dative and means to indulge in something. "Schwelgen" would need "in".'
  - id: q88
    skill: vocabulary
    prompt: Hätte er den Rat seiner Ärztin ___, wäre ihm die Operation erspart geblieben.
    answer: beherzigt
    distractors:
      - bewahrheitet
      - beschworen
      - bezichtigt
    tr: "Bir öğüdü tutmak: einen Rat beherzigen."
    en: To take advice to heart is beherzigen.
  - id: q89
    skill: vocabulary
    prompt: Der Verkauf des Stammhauses war eine tiefe ___ in der Firmengeschichte; danach war nichts mehr wie zuvor.
    answer: Zäsur
    distractors:
      - Zensur
      - Partitur
      - Nuance
    tr: Zäsur dönüm noktası ve kopuş, Zensur ise sansür demektir.
    en: A Zäsur is a decisive break. Zensur is censorship.
  - id: q90
    skill: vocabulary
    prompt: Die vielen Ausnahmen ___ das Grundrecht nach und nach aus, bis nur die Hülle bleibt.
    answer: höhlen
    distractors:
      - loten
      - booten
      - ufern
    tr: Aushöhlen, içini boşaltmak demektir.
    en: Aushöhlen means to hollow out.
