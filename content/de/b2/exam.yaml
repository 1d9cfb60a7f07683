questions:
  - id: q1
    skill: listening
    audioText: Hätte ich damals die Stelle in Zürich angenommen, wäre ich vermutlich längst befördert worden. Im Nachhinein bereue ich meine Entscheidung allerdings keineswegs.
    prompt: Was wäre nach Ansicht der Sprecherin in Zürich wohl geschehen?
    answer: Sie hätte inzwischen eine höhere Position.
    distractors:
      - Sie hätte ihren Mann nie kennengelernt.
      - Sie hätte bald Heimweh bekommen.
      - Sie hätte längst wieder gekündigt.
    tr: '"Wäre ich längst befördert worden" çoktan terfi etmiş olurdum demektir.'
    en: '"Wäre ich längst befördert worden" means that she would have been promoted long ago.'
  - id: q2
    skill: listening
    audioText: Die Familie war im Nachbarhaus gut untergebracht, und die Entschädigung war angemessen. Nur hätten wir sie vor der Anreise benachrichtigen müssen, anstatt sie hier vor vollendete Tatsachen zu stellen.
    prompt: Was sagt die Empfangschefin über die Familie?
    answer: Sie hat einen ausreichenden Ausgleich erhalten.
    distractors:
      - Sie wurde vor der Anreise angerufen.
      - Sie war im Nachbarhaus unzufrieden.
      - Sie hat lange auf ein Zimmer gewartet.
    tr: Tazminat yeterliymiş ("angemessen"); hata, aileye önceden haber verilmemesi.
    en: The compensation was adequate ("angemessen"). The mistake was not telling the family beforehand.
  - id: q3
    skill: listening
    audioText: Für die defekte Dichtung gebe ich Ihnen eine Frist von einer Woche. Die Temperaturlisten hingegen sind unverzüglich vorzulegen, und die Filter sind bis Monatsende zu reinigen.
    prompt: Was muss die Küche sofort tun?
    answer: die Temperaturlisten zeigen
    distractors:
      - die Dichtung austauschen
      - die Filter sauber machen
      - die Temperatur senken
    tr: '"Sind unverzüglich vorzulegen", listelerin derhâl gösterilmesi gerektiği anlamına gelir; öteki işler için süre tanınıyor.'
    en: '"Sind unverzüglich vorzulegen" means that the logs must be shown at once. The other tasks have later deadlines.'
  - id: q4
    skill: listening
    audioText: Das Gerät lässt sich durchaus auseinandernehmen, und das Ersatzteil wäre sogar lieferbar. Der Aufwand stünde allerdings in keinem Verhältnis zum Wert der Maschine.
    prompt: Was sagt die Sprecherin über das defekte Gerät?
    answer: Es ließe sich ohne Weiteres zerlegen.
    distractors:
      - Das Ersatzteil hat eine lange Lieferzeit.
      - Das Ersatzteil ist teurer als ein neues Gerät.
      - Die Reparatur würde sich gerade noch lohnen.
    tr: '"Lässt sich durchaus auseinandernehmen": cihaz sökülebiliyor. Orantısız olan parçanın fiyatı değil, harcanacak emek.'
    en: It can certainly be taken apart. What is out of proportion is the effort, not the price of the part.
  - id: q5
    skill: listening
    audioText: Der Mann erklärte, er sei in jener Nacht zwar an dem Geschäft vorbeigekommen, habe es aber nie betreten. Er bestreitet außerdem, etwas über die gestohlenen Uhren zu wissen.
    prompt: Was hat der Verdächtige dem Bericht nach ausgesagt?
    answer: Er sei in der Nacht an dem Laden vorbeigegangen.
    distractors:
      - Er habe die Uhren von einem Bekannten gekauft.
      - Er sei nur tagsüber im Laden gewesen.
      - Er habe jemanden aus dem Laden laufen sehen.
    tr: Adam yalnızca o gece dükkânın önünden geçtiğini kabul ediyor; içeri girdiğini reddediyor.
    en: He admits only to walking past the store, and denies entering it.
  - id: q6
    skill: listening
    audioText: Marco will ja früher Küchenchef in einem Luxushotel gewesen sein. Dabei wusste er gestern nicht einmal, wie man eine einfache Soße bindet.
    prompt: Was berichtet die Sprecherin über Marco?
    answer: Er selbst behauptet, er habe eine Küche geleitet.
    distractors:
      - Andere behaupten, er habe eine Küche geleitet.
      - Er hatte früher den Wunsch, eine Küche zu leiten.
      - Er hat sich beworben, um eine Küche zu leiten.
    tr: "\"Will … gewesen sein\" Marco'nun kendi iddiasını aktarır; konuşan buna kuşkuyla bakıyor."
    en: "\"Will … gewesen sein\" reports Marco's own claim, and the speaker doubts it."
  - id: q7
    skill: listening
    audioText: Infolge der anhaltenden Dürre mussten wir in diesem Jahr erstmals Futter zukaufen. Folglich ist auch unsere Milch teurer geworden, obwohl Löhne und Nachfrage gleich geblieben sind.
    prompt: Was ist laut der Landwirtin unverändert geblieben?
    answer: die Personalkosten und die Nachfrage
    distractors:
      - die Milchmenge und die Nachfrage
      - die Milchmenge und die Energiekosten
      - die Futterkosten und der Milchpreis
    tr: Ücretler ve talep aynı kalmış; süt, dışarıdan yem alındığı için pahalanmış.
    en: Wages and demand have stayed the same. The milk costs more because feed had to be bought.
  - id: q8
    skill: listening
    audioText: Sofern Sie Ihren Vertrag verlängern, bekommen Sie ab April die Gehaltserhöhung, es sei denn, unsere Auslastung geht bis dahin erheblich zurück. Der Nachtzuschlag bleibt davon unberührt.
    prompt: Was erfährt der Mitarbeiter über den Nachtzuschlag?
    answer: Er bleibt so hoch wie bisher.
    distractors:
      - Er geht in der Gehaltserhöhung auf.
      - Er hängt künftig von der Auslastung ab.
      - Er steigt mit dem neuen Vertrag.
    tr: '"Bleibt davon unberührt": gece zammı bu koşulların hiçbirinden etkilenmiyor.'
    en: '"Bleibt davon unberührt" means that none of this affects the night supplement.'
  - id: q9
    skill: listening
    audioText: Mein Mann pendelt vor allem wegen des Austauschs mit den Kollegen, wohingegen ich darauf gut verzichten könnte. Ich bevorzuge das Büro nur, weil mich zu Hause ständig etwas ablenkt.
    prompt: Warum fährt die Sprecherin lieber ins Büro?
    answer: Sie wird dort weniger gestört.
    distractors:
      - Sie trennt so Beruf und Freizeit.
      - Sie braucht den Austausch im Team.
      - Sie wird dort eher wahrgenommen.
    tr: İş arkadaşlarıyla görüşmek için ofise giden kişi eşidir. Kendisi ise evde sürekli dikkati dağıldığı (ablenken) için ofisi tercih ediyor.
    en: It is her husband who wants contact with colleagues. She prefers the office because she is constantly distracted (ablenken) at home.
  - id: q10
    skill: listening
    audioText: Bei der Beschwerde heute blieb der Neue so gelassen, als hätte er nie etwas anderes gemacht. Dabei hat er bis vor Kurzem noch die Schulbank gedrückt.
    prompt: Was hat der neue Rezeptionist vor dieser Stelle gemacht?
    answer: Er ist selbst noch zur Schule gegangen.
    distractors:
      - Er hat am Telefon Kunden betreut.
      - Er ist als Flugbegleiter gereist.
      - Er hat in einer Klinik gearbeitet.
    tr: '"Die Schulbank drücken" öğrenci olmak demektir. "Als hätte er nie etwas anderes gemacht" ise gerçek olmayan bir benzetmedir.'
    en: '"Die Schulbank drücken" means to be at school. "Als hätte er nie etwas anderes gemacht" is only an unreal comparison.'
  - id: q11
    skill: listening
    audioText: Eine Entscheidung kann ich erst treffen, wenn mir Ihr Kostenvoranschlag vorliegt. Der Saal kommt für uns jedenfalls durchaus in Frage, und mit dem Ablauf bin ich einverstanden.
    prompt: Was findet die Kundin für ihre Tagung bereits passend?
    answer: den Raum und das Programm
    distractors:
      - den Raum und das Menü
      - den Termin und das Menü
      - den Termin und das Programm
    tr: Salonu uygun buluyor ("kommt in Frage"), akışı da onaylıyor. Fiyat teklifini (Kostenvoranschlag) ise henüz görmedi.
    en: The hall is an option ("kommt in Frage") and she agrees to the schedule. She has not yet seen the cost estimate.
  - id: q12
    skill: listening
    audioText: Sollte Ihre Gruppe am Sammelplatz nicht vollzählig sein, so verständigen Sie unverzüglich die Einsatzleitung. Zum Funkgerät greifen Sie nur, sofern das Telefon ausgefallen ist. Suchen Sie keinesfalls auf eigene Faust.
    prompt: Wie sind fehlende Personen nach dieser Anweisung zu melden?
    answer: telefonisch, notfalls per Funk
    distractors:
      - per Funk, notfalls telefonisch
      - per Funk, notfalls persönlich
      - telefonisch, notfalls persönlich
    tr: '"Nur, sofern" koşul bildirir: bu talimata göre telsiz yalnızca telefon çalışmıyorsa kullanılır.'
    en: '"Nur, sofern" sets a condition: under this instruction, the radio is used only if the phone is down.'
  - id: q13
    skill: listening
    audioText: Ich habe die vielen Schichten weder aus Mitleid noch aus Angst vor einer Kündigung übernommen, sondern aus reinem Ehrgeiz. Am Ende konnte ich vor Erschöpfung kaum noch schlafen.
    prompt: Warum hat die Sprecherin die zusätzlichen Schichten übernommen?
    answer: Sie wollte beruflich weiterkommen.
    distractors:
      - Sie konnte schlecht Nein sagen.
      - Sie fürchtete um ihre Stelle.
      - Sie wollte sich ablenken.
    tr: '"Aus reinem Ehrgeiz" nedenin yükselme hırsı olduğunu gösterir.'
    en: '"Aus reinem Ehrgeiz" shows that her motive was ambition.'
  - id: q14
    skill: listening
    audioText: Über eine Mietminderung reden wir später, und beauftragen Sie bloß nicht selbst eine Firma. Zeigen Sie den Mangel zunächst per Brief an und setzen Sie eine angemessene Frist.
    prompt: Was soll der Mieter als Erstes tun?
    answer: den Schaden schriftlich melden
    distractors:
      - den Schaden mit Fotos festhalten
      - ein Angebot einer Firma einholen
      - die Mietminderung ankündigen
    tr: '"Zunächst per Brief anzeigen": önce kusur yazılı olarak bildirilecek.'
    en: '"Zunächst" marks the first step, which is to report the defect by letter.'
  - id: q15
    skill: listening
    audioText: Den Ärger über die laute Baustelle kann ich durchaus nachvollziehen. Unfreundlich war unser Team jedoch keineswegs, und der Vorwurf, die Zimmer seien schmutzig und überteuert, ist maßlos übertrieben.
    prompt: Wie reagiert die Direktorin auf die Kritik am Umgangston ihres Teams?
    answer: Sie weist sie vollständig zurück.
    distractors:
      - Sie hält sie für teilweise berechtigt.
      - Sie erklärt sie mit der Baustelle.
      - Sie kann sie gut nachvollziehen.
    tr: '"Keineswegs" kesin bir rettir. Anlayışla karşıladığı, inşaat gürültüsü şikâyetidir.'
    en: '"Keineswegs" is a flat denial. What she understands is the anger about the noise.'
  - id: q16
    skill: listening
    audioText: Sie dürften Ihre Daten auf einer gefälschten Seite eingegeben haben. Am Automaten kann es nicht passiert sein, und Ihre Karte hatten Sie ja immer bei sich.
    prompt: Welche Erklärungen für den Datendiebstahl schließt die Bankangestellte aus?
    answer: einen manipulierten Automaten und eine gestohlene Karte
    distractors:
      - eine falsche Internetseite und einen Fehler der Bank
      - einen Fehler der Bank und einen manipulierten Automaten
      - einen Fehler der Bank und eine gestohlene Karte
    tr: '"Kann nicht passiert sein" ATM olasılığını dışlar; kart da hep müşterinin yanındaymış. Sahte siteyi ise olası görüyor ("dürften").'
    en: '"Kann nicht passiert sein" rules out the ATM, and the customer always had the card. She thinks a fake website likely ("dürften").'
  - id: q17
    skill: listening
    audioText: Niemand will die Kreuzfahrtschiffe ganz aus dem Hafen verbannen. Doch selbst wenn uns dadurch Einnahmen entgehen, kommen wir nicht darum herum, ihre Zahl zu begrenzen.
    prompt: Welche mögliche Folge ihres Vorschlags nimmt die Rednerin in Kauf?
    answer: weniger Einnahmen
    distractors:
      - Klagen der Reedereien
      - Streit mit Nachbarhäfen
      - mehr Busverkehr
    tr: Yasak istemiyor; ama gelir azalsa bile (selbst wenn) sayının sınırlanmasını savunuyor.
    en: She wants no ban, but a limit even if (selbst wenn) income falls.
  - id: q18
    skill: listening
    audioText: Die Teilnehmer durften mittags kurz schlafen, wodurch ihre Fehlerquote sank. Ein Einfluss auf das Arbeitstempo ließ sich nicht nachweisen, und die Daten zu den Krankheitstagen sind noch auszuwerten.
    prompt: Was ist bei der Studie noch offen?
    answer: ob sich die Fehlzeiten verändert haben
    distractors:
      - ob die Wirkung auf Dauer anhält
      - ob die Zahl der Fehler gesunken ist
      - ob der Nachtschlaf darunter leidet
    tr: Hastalık günlerine ilişkin veriler henüz değerlendirilmemiş ("noch auszuwerten").
    en: The data on sick days are "noch auszuwerten", still to be analyzed.
  - id: q19
    skill: listening
    audioText: Obwohl die Nachfrage stark geschwankt hat, konnten wir die durchschnittliche Auslastung gegenüber dem Vorjahr um sechs Prozentpunkte auf achtundsiebzig Prozent steigern.
    prompt: Wie hoch war die Auslastung des Hotels im Vorjahr?
    answer: 72 Prozent
    distractors:
      - 78 Prozent
      - 84 Prozent
      - 76 Prozent
    tr: Doluluk altı puan (um) artarak yüzde 78'e (auf) çıkmış; önceki yıl yüzde 72 idi.
    en: It rose by (um) six points to (auf) 78 percent, so it was 72 before.
  - id: q20
    skill: listening
    audioText: An der Glaubwürdigkeit der Figuren habe ich nichts auszusetzen. Die Handlung war allerdings zu vorhersehbar, als dass sie mich hätte fesseln können.
    prompt: Was sagt die Leserin über den Krimi?
    answer: Er war ihr nicht spannend genug.
    distractors:
      - Die Figuren waren ihr zu unglaubwürdig.
      - Er hat sie trotz seiner Schwächen gefesselt.
      - Die Auflösung war ihr zu weit hergeholt.
    tr: '"Zu vorhersehbar, als dass ...": olay örgüsü onu sürükleyemeyecek kadar tahmin edilebilirmiş.'
    en: '"Zu vorhersehbar, als dass ..." means that the plot was too predictable to grip her.'
  - id: q21
    skill: listening
    audioText: Gegen drei habe ich eine Scheibe zerbrechen hören und gleich darauf einen jungen Mann zur Tür laufen sehen. Vorher sollen sich zwei Gäste gestritten haben, sagt jedenfalls der Wachmann.
    prompt: Von wem weiß die Nachtportierin von dem Streit?
    answer: von einem Mann vom Sicherheitsdienst
    distractors:
      - von einem Gast aus dem Nebenzimmer
      - von einem Kollegen an der Bar
      - von einem der beiden Beteiligten
    tr: '"Sollen sich gestritten haben" kavgayı güvenlik görevlisinden öğrendiğini gösterir. Camın kırıldığını kendisi duymuş, adamı kendisi görmüş.'
    en: "\"Sollen sich gestritten haben\" marks the argument as the guard's account. She heard the glass and saw the man herself."
  - id: q22
    skill: listening
    audioText: Der Fisch war verdorben und ist bereits entsorgt. Anstatt dass Sie uns Ersatz schicken, erwarte ich bis Freitag eine Gutschrift. Andernfalls suchen wir uns einen anderen Lieferanten.
    prompt: Was verlangt die Einkäuferin von dem Händler?
    answer: dass er ihr den Betrag bis Freitag gutschreibt
    distractors:
      - dass er bis Freitag frische Ware liefert
      - dass er noch heute frische Ware liefert
      - dass er die Ware noch heute abholt
    tr: Yeni mal istemiyor; cumaya kadar tutarın hesabına alacak yazılmasını (Gutschrift) bekliyor.
    en: She wants no replacement, but a credit note (Gutschrift) by Friday.
  - id: q23
    skill: listening
    audioText: Grundsätzlich befürworte ich ja eine autofreie Innenstadt. Nur hätte erst das Busnetz ausgebaut werden müssen, bevor man sämtliche Parkplätze abschafft.
    prompt: Was hätte nach Ansicht der Geschäftsfrau zuerst geschehen müssen?
    answer: Man hätte mehr Buslinien einrichten müssen.
    distractors:
      - Man hätte Parkhäuser bauen müssen.
      - Man hätte die Händler fragen müssen.
      - Man hätte Lieferzonen schaffen müssen.
    tr: Hedefi destekliyor; ama otoparklar kaldırılmadan önce otobüs ağının genişletilmesi gerektiğini söylüyor.
    en: She supports the goal, but the buses should have been expanded before parking was removed.
  - id: q24
    skill: listening
    audioText: Die Arbeiten in der Bar dürften sich im Gegensatz zum Umbau des Theaters bis in die erste Reise hinein verzögern. Sauna und Bibliothek werden wir bis zum Auslaufen fertiggestellt haben.
    prompt: Was wird bei der Abfahrt des Schiffes voraussichtlich noch nicht fertig sein?
    answer: die Bar
    distractors:
      - das Theater
      - die Sauna
      - die Bibliothek
    tr: Tiyatro, sauna ve kütüphane o zamana kadar bitmiş olacak; bardaki işler gecikiyor.
    en: The theater, sauna and library will be done by then. The bar is delayed.
  - id: q25
    skill: reading
    passage: Stornierungen haben schriftlich zu erfolgen. Geht die Absage später als sieben Tage vor der Anreise ein, so sind 80 Prozent des vereinbarten Preises zu entrichten, es sei denn, das Zimmer lässt sich anderweitig vergeben. Persönliche Gründe, einschließlich Krankheit, können nicht berücksichtigt werden; Umbuchungen gelten als Stornierung.
    prompt: Ein Gast bucht zehn Tage vor der Anreise schriftlich um; sein Zimmer bleibt leer. Was muss er nach dieser Regel zahlen?
    answer: überhaupt nichts
    distractors:
      - vier Fünftel des Preises
      - ein Fünftel des Preises
      - den vollen Preis
    tr: Tarih değişikliği iptal sayılır, ama ücret yalnızca gelişe yedi günden az kala doğar.
    en: Rebooking counts as canceling, but the fee applies only with under seven days' notice.
  - id: q26
    skill: reading
    passage: Für unser Bordrestaurant suchen wir eine belastbare Persönlichkeit, die bereits Personalverantwortung getragen hat. Erfahrung auf Schiffen wäre wünschenswert, ist jedoch keineswegs Bedingung. Auch wer mit unserem Kassensystem nicht vertraut ist, wird gründlich eingearbeitet. Die Stelle ist ausnahmslos auf acht Monate befristet.
    prompt: Was sagt die Anzeige über die Stelle?
    answer: Sie endet in jedem Fall nach acht Monaten.
    distractors:
      - Sie kann nach einer Saison verlängert werden.
      - Sie setzt Erfahrung an Bord voraus.
      - Sie eignet sich als erste Führungsaufgabe.
    tr: '"Ausnahmslos befristet" istisnasız süreli demektir. Yöneticilik deneyimi şart, gemi deneyimi değil.'
    en: '"Ausnahmslos befristet" means fixed-term without exception. Leadership experience is required, ship experience is not.'
  - id: q27
    skill: reading
    passage: Die Reederei soll den Verkauf zweier Schiffe planen. Ein ehemaliger Kapitän will sogar an Gesprächen mit Investoren teilgenommen haben. Eine Sprecherin bestätigte lediglich den Rückgang des Umsatzes gegenüber dem Vorjahr; von einem Stellenabbau könne keine Rede sein, und zu Gerüchten äußere man sich grundsätzlich nicht.
    prompt: Wer behauptet, bei Gesprächen mit Investoren dabei gewesen zu sein?
    answer: ein früherer Kapitän
    distractors:
      - ein Mitglied des Betriebsrats
      - ein früherer Manager
      - eine Sprecherin der Reederei
    tr: '"Will teilgenommen haben" eski kaptanın kendi iddiasını aktarır.'
    en: '"Will teilgenommen haben" reports the former captain''s own claim.'
  - id: q28
    skill: reading
    passage: "Dass sich immer weniger Menschen ehrenamtlich engagierten, ist ein verbreiteter Irrtum. Gewandelt haben sich vielmehr die Motive: Wer heute hilft, möchte dabei etwas für den Lebenslauf lernen. Für Vorstand, Kasse oder Jugendtraining finden Vereine folglich mühelos Bewerber, wohingegen sich oft jahrelang niemand meldet, der den Rasen mäht und die Hecken schneidet."
    prompt: Welche Aufgabe nennt der Text als Beispiel dafür, dass Freiwillige fehlen?
    answer: die Pflege der Anlagen
    distractors:
      - die Verwaltung der Finanzen
      - den Vorsitz des Vereins
      - das wöchentliche Training
    tr: Çimleri biçecek ve çitleri budayacak biri çoğu zaman yıllarca bulunamıyor.
    en: Often nobody volunteers for years to mow the lawn and cut the hedges.
  - id: q29
    skill: reading
    passage: An Appellen, defekte Geräte reparieren zu lassen, mangelt es nicht, und auch Zuschüsse für Reparaturcafés sind gut gemeint. Doch was nützt der beste Wille, wenn sich ein verklebtes Gehäuse nicht öffnen lässt, ohne dass es zerbricht? Solange die Hersteller nicht verpflichtet werden, ihre Produkte zerlegbar zu konstruieren, bleibt all das wirkungslos.
    prompt: Was fordert die Verfasserin des Kommentars zum Thema Reparieren?
    answer: Geräte sollen sich öffnen lassen.
    distractors:
      - Ersatzteile sollen lange lieferbar sein.
      - Anleitungen sollen frei zugänglich sein.
      - Reparaturen sollen bezuschusst werden.
    tr: Yazara göre üreticiler cihazları açılabilir yapmaya zorlanmadıkça hiçbir şey değişmez.
    en: She says that nothing will change until makers are obliged to build devices that can be opened.
  - id: q30
    skill: reading
    passage: Sehr geehrter Herr Seidel, Ihr Zimmer hätte selbstverständlich um 15 Uhr bezugsfertig sein müssen; dieses Versehen bedauern wir. Auf die Wartung des Schwimmbads hatten wir hingegen bereits bei Ihrer Buchung hingewiesen. Eine Erstattung kommt insofern nicht in Frage. Gern laden wir Sie stattdessen bei Ihrem nächsten Aufenthalt zum Abendessen ein.
    prompt: Wie reagiert das Hotel auf die Bewertung von Herrn Seidel?
    answer: Es bedauert die Wartezeit und bietet ein Essen an.
    distractors:
      - Es bedauert den Lärm und bietet ein Essen an.
      - Es bedauert den Lärm und bietet einen Rabatt an.
      - Es bedauert die Wartung und erstattet einen Teil.
    tr: Otel yalnızca odanın geç hazırlandığını kabul ediyor; para iadesi yerine bir akşam yemeği sunuyor.
    en: The hotel admits only that the room was late, and offers a dinner instead of a refund.
  - id: q31
    skill: reading
    passage: "Beschäftigte in begrünten Büros sind einer Befragung zufolge zufriedener als andere. Die Forschenden warnen dennoch vor voreiligen Schlüssen: Dadurch, dass dieselben Firmen meist auch überdurchschnittliche Gehälter böten, lasse sich der Einfluss der Zimmerpflanzen nicht getrennt nachweisen. Dazu seien weitere Untersuchungen nötig."
    prompt: Was könnte die höhere Zufriedenheit laut den Forschenden ebenfalls erklären?
    answer: eine bessere Bezahlung
    distractors:
      - ein freundlicherer Führungsstil
      - mehr Tageslicht in den Räumen
      - eine freiere Einteilung der Arbeitszeit
    tr: Aynı şirketler çoğunlukla daha yüksek maaş da verdiği için bitkilerin etkisi ayrı ölçülemiyor.
    en: The same firms mostly pay above-average salaries, so the effect of the plants cannot be isolated.
  - id: q32
    skill: reading
    passage: Vor ihrer Abreise hatte Frau Aydemir vor allem die Behörden gefürchtet. Doch die Anerkennung ihres Diploms verlief ebenso reibungslos wie später die Einbürgerung, und selbst der Dialekt war eine Hürde, die sich rasch überwinden ließ. Völlig unterschätzt hatte sie dagegen, wie viele Jahre vergehen würden, bis aus netten Kollegen Menschen wurden, die sie auch einmal zu sich einluden.
    prompt: Was erfährt man über Frau Aydemir?
    answer: Sie hat inzwischen die Staatsbürgerschaft.
    distractors:
      - Sie wartete lange auf die Anerkennung.
      - Sie hat bis heute Mühe mit dem Dialekt.
      - Sie fand bei der Arbeit schnell Freunde.
    tr: Denklik de vatandaşlığa geçiş (Einbürgerung) de sorunsuz olmuş; arkadaş edinmek ise yıllar almış.
    en: Recognition and naturalization (Einbürgerung) both went smoothly. Making friends took years.
  - id: q33
    skill: reading
    passage: Endlich widmet das Stadtmuseum einer Bildhauerin eine Ausstellung, deren beeindruckendes Werk viel zu lange übersehen wurde. Leider stehen die über achtzig aus ganz Europa zusammengetragenen Figuren zu dicht beieinander, als dass man auch nur eine in Ruhe betrachten könnte. Mit der Hälfte wäre der Künstlerin besser gedient gewesen.
    prompt: Was bemängelt der Kritiker an der Ausstellung der Bildhauerin?
    answer: Die Werke haben zu wenig Platz.
    distractors:
      - Die Werke sind schlecht beleuchtet.
      - Die Texte handeln nur von ihrem Leben.
      - Das Spätwerk fehlt fast völlig.
    tr: Eserleri etkileyici buluyor; ama tek tek incelenemeyecek kadar sık yerleştirilmişler.
    en: He finds the works impressive, but they stand too close together to be viewed.
  - id: q34
    skill: reading
    passage: Einschließlich des Sonnendecks sind sämtliche Bereiche stufenlos zugänglich. Zwei rollstuhlgerechte Kabinen stellen wir gegen einen geringen Zuschlag zur Verfügung. Weder eine gesonderte Anmeldung noch eine Begleitperson ist erforderlich. Aufgrund schwankender Wasserstände kann sich der Ausstieg an manchen Anlegestellen allerdings verzögern.
    prompt: Was gilt auf diesem Flussschiff für Gäste im Rollstuhl?
    answer: Sie erreichen auch das Sonnendeck ohne Treppe.
    distractors:
      - Sie brauchen an Land eine Begleitperson.
      - Sie zahlen für ihre Kabine keinen Aufpreis.
      - Sie müssen den Rollstuhl vorher anmelden.
    tr: '"Einschließlich des Sonnendecks": güneş güvertesi dâhil her yere basamaksız ulaşılıyor.'
    en: All areas, "einschließlich des Sonnendecks", can be reached without steps.
  - id: q35
    skill: reading
    passage: Nach eingehender Prüfung Ihres Konzepts halten wir die Zielgruppe für klar bestimmt und die erwarteten Umsätze trotz der starken Konkurrenz für realistisch. Der Gewährung des Darlehens in voller Höhe steht demnach nichts im Wege, vorausgesetzt, Sie legen uns bis Ende März den unterschriebenen Mietvertrag für das Ladenlokal vor.
    prompt: Was muss die Gründerin noch tun, um den Kredit zu bekommen?
    answer: nachweisen, dass sie Geschäftsräume gemietet hat
    distractors:
      - nachweisen, dass sie genug Eigenkapital hat
      - ihre Zielgruppe genauer bestimmen
      - ihre Umsätze vorsichtiger schätzen
    tr: '"Vorausgesetzt" bir koşul bildirir: kira sözleşmesi sunulursa kredinin tamamı verilecek.'
    en: '"Vorausgesetzt" sets a condition: the full loan is granted if she submits the lease.'
  - id: q36
    skill: reading
    passage: In einem Versuch durfte die Hälfte der Teilnehmenden ihren Glücksbringer behalten. Dass diese Gruppe mehr Rätsel löste, lag entgegen den Erwartungen weder an größerer Gelassenheit noch an einem höheren Tempo. Auch gewagte Lösungswege wählte sie nicht häufiger. Sie blieb vielmehr selbst dann noch bei der Sache, als die anderen den Stift längst weggelegt hatten.
    prompt: Welche Erklärung für den Erfolg der Gruppe mit Glücksbringer hatte man erwartet?
    answer: mehr Ruhe oder mehr Tempo
    distractors:
      - mehr Ausdauer oder mehr Ehrgeiz
      - mehr Ehrgeiz oder mehr Ruhe
      - mehr Ausdauer oder mehr Tempo
    tr: '"Entgegen den Erwartungen" beklenenin sakinlik ya da hız olduğunu gösterir; asıl neden sebat çıkmış.'
    en: '"Entgegen den Erwartungen" shows that calm or speed was expected. The real reason was persistence.'
  - id: q37
    skill: grammar
    prompt: Ohne deinen Anruf ___ ich gestern bestimmt nicht rechtzeitig aufgewacht.
    answer: wäre
    distractors:
      - hätte
      - würde
      - sei
    tr: Geçmişteki gerçek dışı durum Konjunktiv II ister; aufwachen sein ile çekildiği için wäre olur.
    en: "An unreal past needs Konjunktiv II, and aufwachen takes sein: wäre."
  - id: q38
    skill: grammar
    prompt: "Der Fehler war vermeidbar: Wir hätten die Gästeliste vorher ___."
    answer: kontrollieren sollen
    distractors:
      - kontrollieren gesollt
      - kontrolliert sollen
      - zu kontrollieren sollen
    tr: Hätte ile modal fiil kullanılırken iki mastar yan yana gelir.
    en: With hätte and a modal verb, use the double infinitive.
  - id: q39
    skill: grammar
    prompt: Als kleiner Betrieb sind wir ___ zuverlässige Lieferanten angewiesen.
    answer: auf
    distractors:
      - an
      - für
      - über
    tr: Angewiesen sıfatı auf + Akkusativ ile kullanılır.
    en: Angewiesen takes auf with the accusative.
  - id: q40
    skill: grammar
    prompt: Die Winzerin, ___ Betrieb wir morgen besichtigen, hat mehrere Preise gewonnen.
    answer: deren
    distractors:
      - dessen
      - derer
      - denen
    tr: İlgi zamiri sahibine (die Winzerin) uyar; dişil Genitiv deren'dir.
    en: The pronoun agrees with the owner, die Winzerin, so the genitive is deren.
  - id: q41
    skill: grammar
    prompt: „Die Fluchtwege sind jederzeit freizuhalten.“ Welcher Satz bedeutet dasselbe?
    answer: Sie müssen immer freigehalten werden.
    distractors:
      - Sie sind immer freigehalten worden.
      - Sie werden angeblich immer freigehalten.
      - Sie dürften immer freigehalten werden.
    tr: Kurallarda sein + zu + mastar, müssen ile kurulan edilgen cümleye denktir.
    en: In a rule, sein + zu + infinitive equals a passive with müssen.
  - id: q42
    skill: grammar
    prompt: Der Fleck auf dem Teppich ___ sich leider nicht mehr entfernen.
    answer: lässt
    distractors:
      - kann
      - wird
      - ist
    tr: '"Sich lassen + mastar", "yapılabilir" anlamında edilgenin yerini tutar.'
    en: '"Sich lassen + infinitive" replaces a passive with können.'
  - id: q43
    skill: grammar
    prompt: Der Minister erklärte, er ___ von den Plänen nichts gewusst. (Konjunktiv I)
    answer: habe
    distractors:
      - sei
      - hatte
      - werde
    tr: Wissen, Perfekt'i haben ile kurar; Konjunktiv I biçimi "er habe"dir.
    en: Wissen takes haben, and its Konjunktiv I form is "er habe".
  - id: q44
    skill: grammar
    prompt: "Der Zeuge behauptet von sich, alles gesehen zu haben. Anders gesagt: Er ___ alles gesehen haben."
    answer: will
    distractors:
      - soll
      - muss
      - dürfte
    tr: Kişinin kendisiyle ilgili iddiası wollen ile, başkalarının söylediği sollen ile aktarılır.
    en: Wollen reports a person's claim about himself. Sollen reports what others say.
  - id: q45
    skill: grammar
    prompt: ___ eines technischen Defekts blieb die Schleuse zwei Tage geschlossen.
    answer: Infolge
    distractors:
      - Folglich
      - Demnach
      - Dadurch
    tr: Genitiv alan ve neden bildiren edat infolge'dir; ötekiler zarftır.
    en: Infolge is the preposition of cause with the genitive. The others are adverbs.
  - id: q46
    skill: grammar
    prompt: Das Fest findet im Garten statt, ___, es gibt ein Gewitter; dann feiern wir im Saal.
    answer: es sei denn
    distractors:
      - vorausgesetzt
      - sofern
      - selbst wenn
    tr: İstisna "es sei denn" (… olmadıkça) ile bildirilir; ardından düz cümle sırası gelir.
    en: '"Es sei denn" (unless) introduces the exception, with main-clause order.'
  - id: q47
    skill: grammar
    prompt: Im Sommer ist die Insel überfüllt, ___ im Winter kaum ein Hotel geöffnet hat.
    answer: wohingegen
    distractors:
      - im Gegensatz
      - dagegen
      - stattdessen
    tr: Fiili sona gönderen karşıtlık bağlacı wohingegen'dir.
    en: Wohingegen is the contrast conjunction that sends the verb to the end.
  - id: q48
    skill: grammar
    prompt: Er gibt Anweisungen, als ___.
    answer: wäre er der Direktor
    distractors:
      - er der Direktor wäre
      - ob wäre er der Direktor
      - er wäre der Direktor
    tr: Ob olmadan kullanılan als'tan hemen sonra çekimli fiil gelir.
    en: After als without ob, the conjugated verb comes immediately.
  - id: q49
    skill: grammar
    prompt: Für Ihre Tagung können wir Ihnen drei Räume zur Verfügung ___.
    answer: stellen
    distractors:
      - stehen
      - setzen
      - bringen
    tr: '"Birine bir şey tahsis etmek" zur Verfügung stellen kalıbıyla söylenir.'
    en: To make something available is zur Verfügung stellen.
  - id: q50
    skill: grammar
    prompt: Der im vergangenen Herbst von Hand ___ Riesling wird im Mai abgefüllt.
    answer: geerntete
    distractors:
      - erntende
      - geernteten
      - zu erntende
    tr: Bitmiş ve edilgen bir iş Partizip II ile anlatılır; der'den sonra ek -e olur.
    en: A completed passive action takes the past participle, with -e after der.
  - id: q51
    skill: grammar
    prompt: ___ der Alarm ertönen, so begeben Sie sich bitte zum Sammelplatz.
    answer: Sollte
    distractors:
      - Falls
      - Wenn
      - Wäre
    tr: '"Wenn" kullanılmayan koşul cümlesinde çekimli fiil başa gelir. Burada "ertönen" mastarına yalnızca "sollte" uyar; "wenn" ve "falls" ile "ertönt" denirdi.'
    en: In a condition without "wenn", the conjugated verb comes first. Only "sollte" fits the infinitive "ertönen"; "wenn" and "falls" would need "ertönt".
  - id: q52
    skill: grammar
    prompt: Als sie das Ergebnis hörte, zitterte sie ___ Aufregung am ganzen Körper.
    answer: vor
    distractors:
      - für
      - an
      - um
    tr: İstem dışı bedensel tepkilerin nedeni vor ile söylenir.
    en: The cause of an involuntary physical reaction takes vor.
  - id: q53
    skill: grammar
    prompt: ___ das Essen nicht schmeckt, der soll es dem Koch selbst sagen.
    answer: Wem
    distractors:
      - Wer
      - Wen
      - Wessen
    tr: "Schmecken kişiyi Dativ'de ister: wem."
    en: "Schmecken takes the person in the dative: wem."
  - id: q54
    skill: grammar
    prompt: In der Branche herrscht ein großer Mangel ___ ausgebildeten Köchen.
    answer: an
    distractors:
      - auf
      - nach
      - zu
    tr: '"Mangel" ismi "an" + Dativ ile kullanılır.'
    en: The noun "Mangel" takes "an" with the dative.
  - id: q55
    skill: grammar
    prompt: Die Tür ist unbeschädigt. Der Täter muss gestern Nacht einen Schlüssel ___.
    answer: gehabt haben
    distractors:
      - haben gehabt
      - gehabt zu haben
      - gehabt sein
    tr: Geçmişe yönelik tahmin modal fiil + Partizip + haben ile kurulur.
    en: A guess about the past takes a modal verb, the participle and haben.
  - id: q56
    skill: grammar
    prompt: ___ man mir das doppelte Gehalt anbieten würde, würde ich nicht in diese Firma zurückgehen.
    answer: Selbst wenn
    distractors:
      - Dennoch
      - Allerdings
      - Trotz
    tr: '"-se bile" anlamındaki varsayım selbst wenn ile kurulur.'
    en: Selbst wenn means even if and introduces a hypothetical concession.
  - id: q57
    skill: grammar
    prompt: Wir konnten Energie ___ sparen, dass wir alle Lampen ausgetauscht haben.
    answer: dadurch
    distractors:
      - darauf
      - indem
      - wodurch
    tr: Yöntem "dadurch …, dass" kalıbıyla bildirilir.
    en: The means is expressed with "dadurch …, dass".
  - id: q58
    skill: grammar
    prompt: "„Als sie in Hamburg ankam, regnete es.“ Das heißt: ___ ihrer Ankunft in Hamburg regnete es."
    answer: Bei
    distractors:
      - Seit
      - Vor
      - Bis zu
    tr: Als ile anlatılan eş zamanlılık, isimle bei + Dativ olarak söylenir.
    en: A clause with "als" for the same moment becomes "bei" with a noun.
  - id: q59
    skill: grammar
    prompt: Durch die neue Heizung hat das Hotel seine Kosten deutlich ___.
    answer: gesenkt
    distractors:
      - gesunken
      - gefallen
      - zurückgegangen
    tr: Nesne alan fiil senken'dir (düşürmek); sinken nesne almaz.
    en: Senken takes an object (to lower). Sinken does not.
  - id: q60
    skill: grammar
    prompt: Das Angebot ist zu gut, ___ wir es ablehnen könnten.
    answer: als dass
    distractors:
      - sodass
      - ohne dass
      - als ob
    tr: '"Zu + sıfat" kalıbından sonra çekimli yan cümle als dass ile gelir.'
    en: After "zu + adjective", a full clause starts with als dass.
  - id: q61
    skill: grammar
    prompt: Auf den Straßen ___ gestern bis in den Morgen getanzt und gesungen.
    answer: wurde
    distractors:
      - wurden
      - hat
      - wurde es
    tr: Öznesiz edilgende fiil tekildir; başta başka bir öğe varsa es düşer.
    en: The impersonal passive is singular, and "es" is dropped when something else comes first.
  - id: q62
    skill: grammar
    prompt: Die Direktorin hat das Schloss noch in derselben Nacht ___.
    answer: austauschen lassen
    distractors:
      - ausgetauscht lassen
      - auszutauschen gelassen
      - lassen ausgetauscht
    tr: Lassen başka bir mastarla Perfekt'te mastar olarak kalır.
    en: With another infinitive, lassen forms the perfect as a double infinitive.
  - id: q63
    skill: grammar
    prompt: Der Händler bestätigt, dass die beschädigte Ware bis Montag ___.
    answer: zurückgegeben werden kann
    distractors:
      - kann zurückgegeben geworden
      - zurückgeben werden kann
      - zurückgegeben worden kann
    tr: Yan cümlede sıra Partizip + werden + çekimli modal fiildir.
    en: In a subordinate clause, the order is participle, werden, modal verb.
  - id: q64
    skill: grammar
    prompt: In der Region wurden mehrere ___ Wölfe beobachtet.
    answer: junge
    distractors:
      - jungen
      - junger
      - jungem
    tr: "Mehrere'den sonra sıfat, artikel yokmuş gibi çekimlenir: mehrere junge Wölfe."
    en: After mehrere, the adjective takes the ending that it has without an article.
  - id: q65
    skill: grammar
    prompt: Die Hausdame hat den Plan sofort ___, dabei aber ein Detail ___.
    answer: umgesetzt … übersehen
    distractors:
      - umsetzt … übersehen
      - umgesetzt … übergesehen
      - umsetzt … übergesehen
    tr: Umsetzen ayrılır (umgesetzt); "gözden kaçırmak" anlamındaki übersehen ayrılmaz.
    en: Umsetzen is separable (umgesetzt). Übersehen, to overlook, is not.
  - id: q66
    skill: grammar
    prompt: "Keine Sorge: Bis die ersten Gäste eintreffen, werden die Handwerker längst ___."
    answer: gegangen sein
    distractors:
      - gegangen haben
      - gegangen worden
      - zu gehen sein
    tr: Futur II, werden + Partizip + sein/haben ile kurulur; gehen sein alır.
    en: The future perfect is werden, the participle and sein or haben. Gehen takes sein.
  - id: q67
    skill: vocabulary
    prompt: Die Verhandlungen sind an den hohen Forderungen ___; es gibt keinen Vertrag.
    answer: gescheitert
    distractors:
      - gezögert
      - verdorben
      - ausgestorben
    tr: An etwas scheitern, bir şey yüzünden başarısız olmak demektir.
    en: An etwas scheitern means to fail because of something.
  - id: q68
    skill: vocabulary
    prompt: Ich habe Ihre Nachricht nicht absichtlich gelöscht, es war ein ___.
    answer: Versehen
    distractors:
      - Vorwurf
      - Verdacht
      - Anspruch
    tr: İstemeden yapılan hata Versehen'dir.
    en: An unintentional mistake is ein Versehen.
  - id: q69
    skill: vocabulary
    prompt: Wer auch unter großem Zeitdruck ruhig und gut arbeitet, ist ___.
    answer: belastbar
    distractors:
      - überfordert
      - bedürftig
      - befristet
    tr: Belastbar, baskıya ve yoğunluğa dayanıklı demektir.
    en: Belastbar means able to cope with pressure.
  - id: q70
    skill: vocabulary
    prompt: Jeder Betrieb muss die gesetzlichen Vorschriften ___.
    answer: einhalten
    distractors:
      - unterhalten
      - aufhalten
      - anhalten
    tr: Kurallara uymak Vorschriften einhalten diye söylenir.
    en: To comply with regulations is Vorschriften einhalten.
  - id: q71
    skill: vocabulary
    prompt: Nach dem Einbruch ___ die Polizei gegen zwei frühere Angestellte.
    answer: ermittelt
    distractors:
      - vermittelt
      - bestreitet
      - verständigt
    tr: Gegen jemanden ermitteln, biri hakkında soruşturma yürütmek demektir.
    en: Gegen jemanden ermitteln means to investigate someone.
  - id: q72
    skill: vocabulary
    prompt: Nach nur zwei Jahren wurde sie zur Abteilungsleiterin ___.
    answer: befördert
    distractors:
      - gefordert
      - befürwortet
      - gesteigert
    tr: Terfi etmek "zu … befördert werden" ile söylenir.
    en: To be promoted is "zu … befördert werden".
  - id: q73
    skill: vocabulary
    prompt: Der milde Winter hatte schwere ___ auf den Skitourismus.
    answer: Auswirkungen
    distractors:
      - Ausstattungen
      - Voraussetzungen
      - Ursachen
    tr: Auswirkungen auf, bir şey üzerindeki etkiler demektir.
    en: Auswirkungen auf means effects on.
  - id: q74
    skill: vocabulary
    prompt: Für Arbeit an Feiertagen erhalten Sie zusätzlich zum Lohn einen ___ von 50 Prozent.
    answer: Zuschlag
    distractors:
      - Zugriff
      - Umschlag
      - Anschlag
    tr: Ücrete eklenen pay Zuschlag'dır.
    en: An extra payment on top of the wage is ein Zuschlag.
  - id: q75
    skill: vocabulary
    prompt: Wenn Sie zwanzig Zimmer buchen, können wir Ihnen beim Preis etwas ___.
    answer: entgegenkommen
    distractors:
      - auseinandernehmen
      - entgegennehmen
      - unterbringen
    tr: Jemandem entgegenkommen, pazarlıkta kolaylık göstermek demektir.
    en: Jemandem entgegenkommen means to make someone a concession.
  - id: q76
    skill: vocabulary
    prompt: Er hält sich für klüger als alle anderen und wirkt dadurch ziemlich ___.
    answer: überheblich
    distractors:
      - bescheiden
      - aufgeschlossen
      - erheblich
    tr: "Kendini üstün gören kişi kibirlidir: überheblich."
    en: "Someone who thinks himself superior is arrogant: überheblich."
  - id: q77
    skill: vocabulary
    prompt: An den steilen Hängen der Mosel wird seit der Römerzeit Wein ___.
    answer: angebaut
    distractors:
      - aufgebaut
      - umgebaut
      - eingebaut
    tr: Tarım ürünü yetiştirmek anbauen ile söylenir.
    en: To grow a crop is anbauen.
  - id: q78
    skill: vocabulary
    prompt: Mit regelmäßiger Bewegung kann man Rückenschmerzen ___, sodass sie gar nicht erst entstehen.
    answer: vorbeugen
    distractors:
      - verbeugen
      - nachgeben
      - vorwerfen
    tr: Bir hastalığı önlemek vorbeugen demektir; sich verbeugen eğilerek selam vermektir.
    en: To prevent is vorbeugen. Sich verbeugen means to bow.
  - id: q79
    skill: vocabulary
    prompt: Ihre Ideen haben wesentlich zum Erfolg des Projekts ___.
    answer: beigetragen
    distractors:
      - übertragen
      - vorgetragen
      - beantragt
    tr: Zu etwas beitragen, bir şeye katkıda bulunmak demektir.
    en: Zu etwas beitragen means to contribute to something.
  - id: q80
    skill: vocabulary
    prompt: Jeder Beschäftigte hat einen gesetzlichen ___ auf bezahlten Urlaub.
    answer: Anspruch
    distractors:
      - Anteil
      - Aufwand
      - Ausgleich
    tr: Anspruch auf, bir şey üzerinde hak demektir.
    en: Anspruch auf means an entitlement to.
  - id: q81
    skill: vocabulary
    prompt: Um das Café zu eröffnen, musste sie bei der Bank ein ___ aufnehmen.
    answer: Darlehen
    distractors:
      - Stipendium
      - Bedürfnis
      - Gehalt
    tr: Kredi çekmek "ein Darlehen aufnehmen" diye söylenir.
    en: To take out a loan is "ein Darlehen aufnehmen".
  - id: q82
    skill: vocabulary
    prompt: "Bleiben Sie in Ihrer Antwort ___: Nennen Sie Fakten und lassen Sie Gefühle beiseite."
    answer: sachlich
    distractors:
      - sächlich
      - ausgelassen
      - gereizt
    tr: Duygulara değil olgulara dayanan üslup sachlich'tir; sächlich dil bilgisinde nötr demektir.
    en: Sachlich means objective. Sächlich is the grammatical term for neuter.
  - id: q83
    skill: vocabulary
    prompt: Als der Anrufer nach meiner Geheimzahl fragte, wurde ich ___ und legte auf.
    answer: misstrauisch
    distractors:
      - zuversichtlich
      - glaubwürdig
      - umstritten
    tr: Kuşkulanan kişi misstrauisch olur.
    en: Someone who starts to suspect something becomes misstrauisch.
  - id: q84
    skill: vocabulary
    prompt: Die Fragebögen sind eingesammelt; nun müssen die Antworten statistisch ___ werden.
    answer: ausgewertet
    distractors:
      - ausgebeutet
      - ausgelöst
      - ausgewandert
    tr: Verileri değerlendirmek auswerten ile söylenir.
    en: To analyze data is auswerten.
  - id: q85
    skill: vocabulary
    prompt: Sie bekommt immer die schlechtesten Schichten und fühlt sich gegenüber den anderen ___.
    answer: benachteiligt
    distractors:
      - benachrichtigt
      - bevorzugt
      - berücksichtigt
    tr: Haksız yere geri planda bırakılan kişi benachteiligt'tir.
    en: Someone who is treated worse than others is benachteiligt.
  - id: q86
    skill: vocabulary
    prompt: Dass man zu Ostern Eier versteckt, ist ein alter ___.
    answer: Brauch
    distractors:
      - Verbrauch
      - Ablauf
      - Vorrat
    tr: Gelenek ve âdet Brauch demektir; Verbrauch tüketimdir.
    en: A custom is ein Brauch. Verbrauch means consumption.
  - id: q87
    skill: vocabulary
    prompt: Jeden Abend landet das halbe Buffet im Müll. Was für eine ___!
    answer: Verschwendung
    distractors:
      - Einschränkung
      - Herausforderung
      - Entschädigung
    tr: İsraf Verschwendung demektir.
    en: Waste of something useful is Verschwendung.
  - id: q88
    skill: vocabulary
    prompt: Wegen des Hafenstreiks gibt es einen ___ bei frischem Obst; wir bekommen nur die halbe Menge.
    answer: Engpass
    distractors:
      - Vorsprung
      - Überfluss
      - Zusammenhalt
    tr: Tedarikteki darboğaz Engpass'tır.
    en: A shortage in supply is ein Engpass.
  - id: q89
    skill: vocabulary
    prompt: Der Tee kann die Übelkeit nicht ganz beseitigen, aber immerhin etwas ___.
    answer: lindern
    distractors:
      - hindern
      - abschaffen
      - entsorgen
    tr: Bir rahatsızlığı hafifletmek lindern ile söylenir.
    en: To ease pain or a symptom is "lindern".
  - id: q90
    skill: vocabulary
    prompt: Die Kindheit auf dem Land hat ihren Charakter stark ___.
    answer: geprägt
    distractors:
      - geerbt
      - gedeutet
      - gereift
    tr: Prägen, kalıcı biçimde şekillendirmek demektir.
    en: Prägen means to shape in a lasting way.
