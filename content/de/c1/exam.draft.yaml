questions:
  - id: q1
    skill: listening
    audioText: Berichte über ausgetretenes Öl dementieren wir entschieden. Ob menschliches oder technisches Versagen vorlag, wird noch untersucht. Einräumen müssen wir allerdings, dass die Passagiere zu lange im Unklaren gelassen wurden.
    prompt: Was gibt die Reederei nach der Havarie zu?
    answer: eine verspätete Information der Gäste
    distractors:
      - den Austritt von Öl in den Fluss
      - einen Fahrfehler des Schiffsführers
      - Mängel bei der Wartung der Ruderanlage
    tr: Einräumen kabul etmek, dementieren yalanlamak demektir; yalnızca geç bilgilendirme kabul ediliyor.
    en: Einräumen is to admit and dementieren to deny. Only the late information is admitted.
  - id: q2
    skill: listening
    audioText: Bei den freien Tagen hat die Geschäftsführung das Zugeständnis gemacht, auf das wir gedrängt hatten. Die Frage der Vergütung musste hingegen nach sechs Stunden ergebnislos vertagt werden.
    prompt: Wie endete die Sitzung mit der Geschäftsführung?
    answer: Einigung beim Urlaub, Löhne noch offen
    distractors:
      - Einigung bei den Löhnen, Urlaub noch offen
      - Einigung bei Löhnen und Urlaub
      - Löhne und Urlaub noch offen
    tr: İzin konusunda taviz (Zugeständnis) alınmış; ücret konusu ertelenmiş (vertagt).
    en: A concession was won on leave, and the pay question was adjourned (vertagt).
  - id: q3
    skill: listening
    audioText: Ihr Antrag ist fristgerecht eingegangen, konnte aber mangels Einkommensbeleg bislang nicht bewilligt werden. Ein Widerspruch erübrigt sich, da noch kein Bescheid ergangen ist. Es genügt, das Dokument nachzureichen.
    prompt: Was muss der Antragsteller laut Sachbearbeiterin jetzt tun?
    answer: einen fehlenden Nachweis schicken
    distractors:
      - Widerspruch gegen den Bescheid einlegen
      - den Antrag noch einmal neu stellen
      - eine Gebühr überweisen
    tr: Başvuru reddedilmemiş; yalnızca gelir belgesi eksik ve sonradan verilebilir (nachreichen).
    en: The application has not been refused. Only proof of income has to be handed in.
  - id: q4
    skill: listening
    audioText: Die auszutauschenden Teppiche und die zu erneuernde Beschilderung fallen kaum ins Gewicht, die Fenster haben bis zum Herbst Zeit. Keinen Aufschub duldet dagegen die alles andere als lückenlose Dokumentation der Instandhaltung.
    prompt: Welchen Mangel hält die Prüferin für den dringendsten?
    answer: die fehlenden Wartungsnachweise
    distractors:
      - die abgenutzten Teppiche
      - die veraltete Beschilderung im Haus
      - die undichten Fenster
    tr: '"Keinen Aufschub dulden" ertelenemez demektir; söz konusu olan bakım kayıtlarıdır.'
    en: '"Keinen Aufschub dulden" means that it cannot wait, and it refers to the maintenance records.'
  - id: q5
    skill: listening
    audioText: Veranschlagt waren ursprünglich zwei Millionen. Zwischenzeitlich befürchteten wir wegen der vom Denkmalamt verhängten Auflagen Mehrkosten von fünfzig Prozent. Nun dürfte es bei einem Viertel bleiben.
    prompt: Was wird die Sanierung nach jetzigem Stand kosten?
    answer: 2,5 Millionen Euro
    distractors:
      - 2 Millionen Euro
      - 3 Millionen Euro
      - 2,25 Millionen Euro
    tr: Öngörülen (veranschlagt) iki milyona dörtte bir ekleniyor.
    en: A quarter is added to the estimated two million.
  - id: q6
    skill: listening
    audioText: Die Technik mag bahnbrechend sein. Dass sie Übersetzer in absehbarer Zeit völlig verdrängt, halte ich dennoch für abwegig. Deren Arbeitsalltag dürfte allerdings kaum wiederzuerkennen sein.
    prompt: Wie beurteilt die Expertin die Zukunft des Übersetzerberufs?
    answer: Er wird sich wahrscheinlich stark verändern.
    distractors:
      - Er wird mit Sicherheit bald verschwinden.
      - Er wird wahrscheinlich so bleiben, wie er heute ist.
      - Er wird deutlich besser bezahlt werden.
    tr: Mesleğin yok olmasını beklemiyor; "dürfte" ile köklü bir değişimi olası görüyor.
    en: She does not expect the job to vanish, but "dürfte" marks a major change as probable.
  - id: q7
    skill: listening
    audioText: Gemäß dieser Klausel wird die Vertragsstrafe nur fällig, wenn die Reederei den Ausfall selbst zu vertreten hat. Wasserstände und behördliche Anordnungen gelten als höhere Gewalt, eine unvollständige Besatzung ausdrücklich nicht.
    prompt: In welchem Fall muss die Reederei laut Klausel zahlen?
    answer: bei einem Ausfall wegen Personalmangels
    distractors:
      - bei einem Ausfall wegen Hochwassers
      - bei einer behördlichen Sperrung des Flusses
      - bei jedem Ausfall einer Reise
    tr: Şirket yalnızca kendi sorumlu olduğu nedenlerde öder; taşkın ve resmî kapatma mücbir sebeptir.
    en: The company pays only for causes within its control. Floods and official closures are force majeure.
  - id: q8
    skill: listening
    audioText: In der Sache haben Sie gegenüber den Auszubildenden durchaus recht. Ich frage mich nur, ob der voll besetzte Speisesaal ganz der geeignete Ort dafür ist. Man könnte sich dort leicht bloßgestellt fühlen.
    prompt: Was kritisiert die Direktorin an ihrem Oberkellner?
    answer: Er tadelt Mitarbeiter vor den Gästen.
    distractors:
      - Er übersieht die Fehler der Auszubildenden.
      - Er ist fachlich nicht auf dem neuesten Stand.
      - Er behandelt Stammgäste zu kühl.
    tr: Eleştirilerinin içeriğini değil, bunları herkesin önünde yapmasını sorun ediyor.
    en: She objects to where he criticizes the trainees, not to what he says.
  - id: q9
    skill: listening
    audioText: Die Anwohner nehmen die Windräder in Kauf, die Landwirte profitieren sogar, und die Bedenken der Naturschützer sind vom Tisch. Auf Widerstand stößt das Vorhaben einzig beim Beherbergungsgewerbe.
    prompt: Woher kommt der Widerstand gegen den Windpark?
    answer: von den Hoteliers
    distractors:
      - von den Landwirten
      - von den Anwohnern
      - von den Naturschützern
    tr: Plan yalnızca konaklama sektöründe dirençle karşılaşıyor (auf Widerstand stoßen).
    en: The plan meets resistance only in the lodging trade.
  - id: q10
    skill: listening
    audioText: Ein anderes Zimmer bekam ich nicht einmal angeboten, von einer Entschuldigung ganz zu schweigen. Mit der Erstattung vertröstet man mich seit Tagen. Dass ich eine Massage geschenkt bekommen habe, beschwichtigt mich keineswegs.
    prompt: Was hat der Gast aus der Suite bisher tatsächlich erhalten?
    answer: eine kostenlose Behandlung im Spa
    distractors:
      - den Preis für eine Nacht zurück
      - ein gleichwertiges anderes Zimmer
      - eine schriftliche Entschuldigung
    tr: Yalnızca masaj hediye edilmiş; iade konusunda oyalanıyor (vertrösten).
    en: Only the massage was given. On the refund, the guest is being put off.
  - id: q11
    skill: listening
    audioText: Das Gutachten entlastet Sie insofern, als von Vorsatz keine Rede mehr sein kann. Den Vorwurf, Sie hätten fahrlässig gehandelt, räumt es allerdings nicht aus.
    prompt: Was ergibt sich aus dem Gutachten für den Mandanten?
    answer: Er handelte ohne Absicht, aber womöglich unvorsichtig.
    distractors:
      - Er handelte weder absichtlich noch in irgendeiner Weise unvorsichtig.
      - Er handelte nachweislich mit Absicht.
      - Er war an dem Vorfall nicht beteiligt.
    tr: Kasıt (Vorsatz) iddiası düşüyor, ama ihmal (Fahrlässigkeit) dışlanmıyor.
    en: Intent is ruled out, but negligence is not.
  - id: q12
    skill: listening
    audioText: Eine Rücklage haben Sie ja bereits. Ehe wir über Altersvorsorge und breit gestreute Fonds sprechen, sollten Sie den Kredit tilgen, umso mehr, als dessen Zinsen jede Rendite übersteigen.
    prompt: Was soll der Kunde laut Beraterin als Erstes mit seinem Geld tun?
    answer: seine Schulden abbezahlen
    distractors:
      - eine Reserve für Notfälle bilden
      - verschiedene Fonds kaufen
      - für das Alter vorsorgen
    tr: Tilgen borç ödemek demektir; yedek para zaten var, yatırım ise sonra gelecek.
    en: Tilgen means to pay off. The reserve already exists, and investing comes later.
  - id: q13
    skill: listening
    audioText: Irreführend ist der Spruch nicht, und kurz und einprägsam mag er auch sein. Nur ist er derart abgedroschen, dass er ebenso gut für jedes andere Haus im Tal werben könnte.
    prompt: Was stört die Hotelbesitzerin an dem Werbespruch?
    answer: Er ist nicht originell.
    distractors:
      - Er verspricht zu viel.
      - Man kann ihn sich schlecht merken.
      - Er ist zu lang.
    tr: Abgedroschen "basmakalıp" demektir; slogan yanıltıcı değil, akılda da kalıyor.
    en: Abgedroschen means hackneyed. The slogan is neither misleading nor hard to remember.
  - id: q14
    skill: listening
    audioText: Angesichts unserer Zahlen scheiden finanzielle Anreize aus, zumal die Konkurrenz ohnehin mehr zahlt. Abwerben können wir also niemanden. Statt Ruhetage einzuführen, sollten wir gezielt Quereinsteiger qualifizieren.
    prompt: Auf welche Maßnahme gegen den Fachkräftemangel setzt die Personalchefin?
    answer: Menschen aus anderen Berufen zu schulen
    distractors:
      - Personal von der Konkurrenz zu holen
      - die Gehälter im ganzen Konzern zu erhöhen
      - die Öffnungszeiten zu kürzen
    tr: Quereinsteiger başka bir meslekten gelen kişidir; öteki seçenekleri reddediyor.
    en: Quereinsteiger come from other occupations. She rejects the other options.
  - id: q15
    skill: listening
    audioText: Der Eisbär von gestern hat sich längst entfernt, und die Robben ließen sich umgehen. Doch über Nacht ist die Eisdecke zerborsten, und ihre Trümmer machen die Einfahrt in die Bucht unpassierbar.
    prompt: Warum fällt die geplante Anlandung in der Bucht aus?
    answer: Treibende Eisstücke versperren den Weg.
    distractors:
      - Ein Eisbär hält sich am Strand auf.
      - Die Robben dürfen zurzeit nicht gestört werden.
      - Die Bucht ist fest zugefroren.
    tr: Buz örtüsü parçalanmış (zerborsten) ve parçalar girişi kapatmış.
    en: The ice sheet has burst apart, and the pieces block the entrance.
  - id: q16
    skill: listening
    audioText: Gelitten habe ich unter dem Zwiespalt zwischen meinen beiden Sprachen lange genug. Als Bereicherung begreifen konnte ich ihn erst, als ich zu schreiben begann. Missen möchte ich inzwischen keine von beiden.
    prompt: Wie sieht die Autorin ihre Zweisprachigkeit?
    answer: früher als Belastung, heute als Gewinn
    distractors:
      - früher als Gewinn, heute als Belastung
      - früher wie heute als Belastung
      - früher wie heute als Gewinn
    tr: Eskiden ikilem (Zwiespalt) olarak yaşadığı şeyi bugün zenginlik (Bereicherung) sayıyor.
    en: What she once felt as an inner conflict she now sees as an enrichment.
  - id: q17
    skill: listening
    audioText: Anders als mein Kollege halte ich es für verfrüht, dass Sie sich dem Eingriff unterziehen. Bewegung ist dem Knie durchaus zuträglich. Erst wenn die Krankengymnastik nicht anschlägt, sollten wir neu abwägen.
    prompt: Wozu rät die Fachärztin nach dem Befund?
    answer: vorerst auf die Operation zu verzichten
    distractors:
      - sich möglichst bald operieren zu lassen
      - das Knie wochenlang gar nicht zu bewegen
      - eine dritte Meinung einzuholen
    tr: Ameliyatı (Eingriff) ancak fizik tedavi sonuç vermezse düşünüyor.
    en: She would consider surgery only if physiotherapy fails.
  - id: q18
    skill: listening
    audioText: So stichhaltig manche Einwände gegen Zoos auch sind, pauschal untersagen würde ich die Haltung dort nicht. In der Manege hingegen ist sie niemals artgerecht, weshalb ich hier für ein Ende plädiere.
    prompt: Welche Position vertritt die Rednerin zur Haltung von Wildtieren?
    answer: Verbot im Zirkus, aber nicht im Zoo
    distractors:
      - Verbot im Zoo, aber nicht im Zirkus
      - Verbot im Zirkus und im Zoo
      - weder im Zirkus noch im Zoo ein Verbot
    tr: Hayvanat bahçelerini toptan mahkûm etmiyor; sirklerde ise yasaktan yana.
    en: She refuses to condemn zoos wholesale but argues for a ban in circuses.
  - id: q19
    skill: listening
    audioText: Hast du etwa schon wieder Rückenschmerzen? Komisch, die melden sich wohl immer genau dann, wenn die Koffer kommen. Beim Tanzen gestern ging es ja noch ganz gut.
    prompt: Was will die Sprecherin ihrem Kollegen zu verstehen geben?
    answer: Sie glaubt, dass er der Arbeit ausweicht.
    distractors:
      - Sie macht sich ernste Sorgen um seinen Rücken.
      - Sie ist ihm für seine Hilfe dankbar.
      - Sie rät ihm, sich krankzumelden.
    tr: '"Etwa" ve "wohl" kuşku bildirir; sırt ağrısını işten kaçma bahanesi sayıyor.'
    en: "The particles signal suspicion: she takes the backache for an excuse to dodge work."
  - id: q20
    skill: listening
    audioText: "Die Mietobergrenze hat eine Vorgeschichte: Viele Alteingesessene verließen das Viertel, woraufhin der Stadtrat endlich handelte. Vorausgegangen war eine Sanierungswelle, nach der kaum noch eine Wohnung erschwinglich war."
    prompt: Was geschah in dem Viertel zuletzt?
    answer: Die Stadt begrenzte die Mieten.
    distractors:
      - Viele langjährige Bewohner zogen weg.
      - Die Häuser wurden modernisiert.
      - Die Mieten stiegen stark.
    tr: Woraufhin "bunun üzerine" demektir ve zincirin son olayını verir.
    en: Woraufhin means whereupon and introduces the last event in the chain.
  - id: q21
    skill: listening
    audioText: Nur kurz angebraten, zergeht das Reh auf der Zunge, und das Kastanienpüree ist raffiniert abgeschmeckt. Schade nur, dass neben der herben Heidelbeersoße vom Wild am Gaumen kaum etwas übrig bleibt.
    prompt: Was bemängelt die Kritikerin an dem Hauptgang?
    answer: Die Soße überdeckt den Geschmack des Fleisches.
    distractors:
      - Das Fleisch ist zu lange gebraten und daher trocken.
      - Die Beilage ist zu deftig.
      - Das Gericht ist zu süß.
    tr: Buruk (herb) sos o kadar baskın ki etin tadı kayboluyor.
    en: The tart sauce is so dominant that the venison is lost.
  - id: q22
    skill: listening
    audioText: Ihre Fragestellung ist präzise, die aktuelle Forschung wird sauber zitiert und erörtert. Anhand einer Erhebung mit gerade einmal zwölf Teilnehmern lassen sich derart weitreichende Schlussfolgerungen jedoch nicht ziehen.
    prompt: Wo sieht die Betreuerin die Schwäche der Abschlussarbeit?
    answer: Es wurden zu wenige Personen befragt.
    distractors:
      - Die Fragestellung ist zu ungenau formuliert.
      - Fremde Quellen sind nicht gekennzeichnet.
      - Die Literatur ist veraltet.
    tr: On iki kişilik bir araştırmadan (Erhebung) genel sonuç çıkarılamayacağını söylüyor.
    en: She says that a survey of twelve cannot support such conclusions.
  - id: q23
    skill: listening
    audioText: Die Palette hätte vor dem Auslaufen gesichert werden müssen. Wenn der Lehrling nicht so geistesgegenwärtig zur Seite gesprungen wäre, wäre er von ihr getroffen worden.
    prompt: Was ist im Lager des Schiffes tatsächlich passiert?
    answer: Eine Palette kippte um, verletzt wurde niemand.
    distractors:
      - Eine Palette kippte um und verletzte einen Lehrling.
      - Eine Palette wurde rechtzeitig gesichert.
      - Ein Lehrling stürzte von einer Palette.
    tr: '"Hätte gesichert werden müssen" sabitlenmediğini, "wäre getroffen worden" ise kimseye çarpmadığını gösterir.'
    en: The unreal forms show that the pallet was not secured and that the trainee was not hit.
  - id: q24
    skill: listening
    audioText: Für sich genommen wäre die Beherbergung durchaus rentabel. Was dort erwirtschaftet wird, droht jedoch von der Gastronomie aufgezehrt zu werden, die seit Jahren rote Zahlen schreibt.
    prompt: Wie steht das Hotel nach Einschätzung der Beraterin da?
    answer: Die Zimmer bringen Gewinn, das Restaurant Verlust.
    distractors:
      - Das Restaurant bringt Gewinn, die Zimmer bringen Verlust.
      - Zimmer und Restaurant bringen Verlust.
      - Zimmer und Restaurant bringen Gewinn.
    tr: Konaklama kârlı (rentabel); restoran ise zarar ediyor (rote Zahlen schreiben).
    en: The rooms are profitable, while the restaurant is in the red.
  - id: q25
    skill: reading
    passage: Ihrem Antrag wird hinsichtlich der Lehrgangsgebühren in voller Höhe stattgegeben. Eine Übernahme der Fahrtkosten kann mangels Vorlage entsprechender Belege derzeit nicht erfolgen. Bei Nachreichung binnen vier Wochen nach Zugang dieses Bescheids wird hierüber von Amts wegen erneut entschieden; der Einlegung eines Widerspruchs bedarf es insoweit nicht.
    prompt: Was bedeutet dieser Bescheid für die Antragstellerin?
    answer: Sie erhält das Geld für den Kurs und kann das Fahrgeld noch bekommen.
    distractors:
      - Sie erhält das Geld für den Kurs erst, wenn sie weitere Belege vorgelegt hat.
      - Sie muss Widerspruch einlegen, um das Fahrgeld zu bekommen.
      - Sie erhält das Fahrgeld, aber nichts für den Kurs.
    tr: Kurs ücreti onaylanmış; yol parası için itiraza gerek yok, belgeleri sonradan vermek yeterli.
    en: The course fee is granted. For the fares, handing in receipts is enough and no objection is needed.
  - id: q26
    skill: reading
    passage: Bis 90 Tage vor Abfahrt kann der Veranstalter sein Kontingent ganz oder teilweise kostenfrei zurückgeben. Danach gilt dies bis zum 60. Tag vor Abfahrt lediglich für ein Fünftel der gebuchten Kabinen. Für alle darüber hinaus zurückgegebenen Kabinen haftet er vorbehaltlich eines anderweitigen Verkaufs durch die Reederei in voller Höhe.
    prompt: Ein Veranstalter hat 50 Kabinen gebucht und gibt 70 Tage vor der Abfahrt 15 davon zurück. Keine wird weiterverkauft. Wie viele der zurückgegebenen Kabinen muss er bezahlen?
    answer: fünf
    distractors:
      - keine
      - zehn
      - fünfzehn
    tr: 90 ile 60 gün arasında kontenjanın beşte biri, yani 10 kabin ücretsiz iade edilir; kalan 5 kabin ödenir.
    en: Between 90 and 60 days, a fifth of the allotment (ten cabins) is free to return. The other five must be paid for.
  - id: q27
    skill: reading
    passage: "Die viel beschworene Massenarbeitslosigkeit dürfte ausbleiben; erfahrene Fachleute werden allem Anschein nach gefragter sein denn je. Unterschätzt wird hingegen die Tragweite einer unscheinbaren Verschiebung: Gerade jene Routinearbeiten, die sich mühelos automatisieren lassen, waren bislang die Schule des Nachwuchses. Woher die Erfahrenen von morgen kommen sollen, wenn niemand mehr klein anfangen darf, vermag bisher keiner zu sagen."
    prompt: Welche Haltung nimmt der Kommentar zur künstlichen Intelligenz ein?
    answer: Das eigentliche Problem ist der Wegfall von Aufgaben, an denen Anfänger lernen.
    distractors:
      - Das eigentliche Problem ist, dass erfahrene Fachleute massenhaft ihre Stellen verlieren.
      - Die Technik ist zu unzuverlässig für einfache Aufgaben.
      - Die Sorgen um den Arbeitsmarkt sind völlig unbegründet.
    tr: Yazar kitlesel işsizliği abartılı buluyor; asıl tehlikeyi yeni başlayanların deneyim kazanamamasında görüyor.
    en: The writer finds mass unemployment overstated and sees the real risk in beginners gaining no experience.
  - id: q28
    skill: reading
    passage: Dass Ida Brenner die alternde Königin geradezu ergreifend verkörpert, sei unbestritten. Nur steht sie damit auf verlorenem Posten. Die Inszenierung ist weniger eine Deutung des Stoffes als vielmehr dessen vierstündige Bebilderung, und das kostspielige Bühnenbild dient vor allem dazu, diese Leere zu möblieren. Wer in der Pause ging, hat außer einem großen Schlussmonolog nichts versäumt.
    prompt: Wie urteilt der Kritiker insgesamt über den Theaterabend?
    answer: Eine starke Darstellerin kann die zähe Aufführung nicht retten.
    distractors:
      - Die kluge Regie gleicht die Schwächen der Hauptdarstellerin aus.
      - Der Abend überzeugt vor allem dank des Bühnenbilds.
      - Der Abend ist trotz seiner Länge durchweg ergreifend.
    tr: Başrol oyuncusunu övüyor, ama bunun ağır ilerleyen sahnelemeyi kurtarmadığını söylüyor.
    en: He praises the lead but says that she cannot save the long-winded production.
  - id: q29
    skill: reading
    passage: Tausendfach geteilt wurde am Wochenende ein vermeintlicher Beleg dafür, dass die neue Schutzmauer dem Hochwasser nicht standgehalten habe. Der zunächst geäußerte Verdacht einer Bildmanipulation hat sich zwar nicht erhärtet. Entstanden ist die Aufnahme allerdings vor elf Jahren, und zwar dreihundert Kilometer flussabwärts. Der mutmaßliche Urheber des Beitrags hat sein Konto inzwischen gelöscht.
    prompt: Was hat die Überprüfung des Fotos ergeben?
    answer: Es ist echt, wurde aber in einen falschen Zusammenhang gestellt.
    distractors:
      - Es wurde am Computer verändert, zeigt aber das richtige Ereignis.
      - Es ist echt und zeigt das aktuelle Hochwasser.
      - Es wurde vollständig künstlich erzeugt.
    tr: Fotoğrafla oynanmamış; ancak yıllar önce başka bir yerde çekilmiş. Vermeintlich "sözde" demektir.
    en: The photo was not altered, but it was taken elsewhere years ago. Vermeintlich means supposed.
  - id: q30
    skill: reading
    passage: Zwar herrschte stärkerer Seegang als angekündigt, doch hätten die einwandfreien Gurte dem ohne Weiteres standgehalten, wären sie nur nachgespannt worden. Dem Lageristen ist dies nicht anzulasten. Als ausschlaggebend erwies sich vielmehr, dass Deck und Proviantabteilung jeweils davon ausgingen, der abschließende Rundgang obliege der anderen Seite. Eine entsprechende Regelung hätte längst getroffen werden müssen.
    prompt: Worin sieht der Untersuchungsbericht die entscheidende Ursache des Vorfalls?
    answer: Niemand war eindeutig für die Kontrolle zuständig.
    distractors:
      - Der Lagerist hat eine klare Anweisung bewusst missachtet.
      - Der Seegang war stärker als vorhergesagt.
      - Die Gurte waren von schlechter Qualität.
    tr: Rapor, belirleyici nedeni iki bölümün kontrolü birbirinden beklemesinde görüyor.
    en: The report finds it decisive that each department assumed the other would check.
  - id: q31
    skill: reading
    passage: Von einer Massenflucht der Alteingesessenen kann keine Rede sein, wobei das weniger beruhigend ist, als es klingt. Die Kluft zwischen Bestands- und Neuvertragsmieten ist derart gewachsen, dass kaum jemand seinen alten Vertrag aufzugeben wagt. So harrt die Witwe in fünf Zimmern aus, während nebenan eine vierköpfige Familie mit zweien auskommen muss. Verdrängt wird hier niemand; man sitzt fest.
    prompt: Was stellt die Soziologin über die Aufwertung des Viertels fest?
    answer: Wer bleibt, kann sich einen Umzug innerhalb des Viertels nicht mehr leisten.
    distractors:
      - Die meisten langjährigen Mieter haben das Viertel inzwischen verlassen müssen.
      - Die Mieten sind in alten und neuen Verträgen gleich stark gestiegen.
      - Wegen des Leerstands werden große Wohnungen wieder günstiger.
    tr: Eski kiracılar yerinde kalıyor, ama yeni sözleşmeler çok pahalı olduğu için taşınamıyorlar.
    en: Long-term tenants stay, but new leases are so expensive that they cannot move.
  - id: q32
    skill: reading
    passage: Der Nachlass Ihrer Tante fällt Ihnen beiden zu gleichen Teilen zu. Die Kaminuhr, die sie ihrer Nachbarin vermacht hat, ist an diese herauszugeben. Eine Veräußerung des Hauses bedarf Ihres beiderseitigen Einverständnisses. Sollte einer von Ihnen an der Beurkundung nicht teilnehmen können, steht es ihm frei, sich mittels beglaubigter Vollmacht vertreten zu lassen.
    prompt: Was folgt aus dem Schreiben des Notars für die beiden Geschwister?
    answer: Sie können das Haus nur verkaufen, wenn beide zustimmen.
    distractors:
      - Sie müssen das Haus mit der Nachbarin der Tante teilen.
      - Sie müssen zum Verkauf beide persönlich beim Notar erscheinen.
      - Sie dürfen die Kaminuhr zusammen mit dem Haus verkaufen.
    tr: Satış ikisinin onayını gerektirir (bedürfen); vekâletname varsa bizzat gelmek şart değildir.
    en: A sale requires the consent of both. With a power of attorney, they need not both attend.
  - id: q33
    skill: reading
    passage: An der Aufbereitung des Abwassers gibt es nichts auszusetzen, und tatsächlich verfügt die gesamte Flotte über den in jedem Prospekt angepriesenen Landstromanschluss. Nur dass die Schiffe selbst dort, wo der Hafen die nötige Anlage bereithält, aus Kostengründen meist die Motoren laufen lassen. Von einer Wende kann somit kaum gesprochen werden, geschweige denn von „sauberem Reisen“.
    prompt: Was wirft der Artikel der Reederei vor?
    answer: Sie wirbt mit einer Technik, die sie selten nutzt.
    distractors:
      - Sie hat ihre Schiffe gar nicht für Landstrom ausgerüstet.
      - Sie leitet ungereinigtes Abwasser ins Meer.
      - Sie hat ein staatliches Gütesiegel gefälscht.
    tr: Gemilerde karadan elektrik bağlantısı var, ama mümkün olan yerlerde bile çoğunlukla kullanılmıyor.
    en: The ships can take shore power but mostly do not, even where it is available.
  - id: q34
    skill: reading
    passage: "Dass die Dämme der wieder angesiedelten Biber die Frühjahrshochwasser eindämmen würden, hatte man erhofft; dass manche Pappel gefällt würde, in Kauf genommen. Nicht gerechnet hatte man indes damit, wie viel des gestauten Wassers im Boden versickert: Im Dürresommer gedieh das Getreide auf den angrenzenden Äckern, während es wenige Kilometer weiter verdorrte."
    prompt: Welche Wirkung der Biber hat die Fachleute überrascht?
    answer: Die Felder in der Nähe litten weniger unter Trockenheit.
    distractors:
      - Das Hochwasser im Frühjahr fiel deutlich schwächer aus.
      - Am Ufer wurden zahlreiche Bäume gefällt.
      - Der Bestand an Fischen ging stark zurück.
    tr: Taşkınların azalması ve ağaç kaybı bekleniyordu; beklenmeyen, kurak yazda ekinlerin iyi gelişmesiydi.
    en: Lower floods and felled trees were expected. The thriving crops in a dry summer were not.
  - id: q35
    skill: reading
    passage: "Ein Erdbeben legt die Stadt in Trümmer, wenig später fallen Plünderer ein, dann wütet eine Seuche. Jedes Mal erholt sie sich. Zum Verhängnis werden sollte ihr etwas weitaus Unscheinbareres: der Schlamm, den der Fluss Jahr für Jahr in das Hafenbecken trug. Als kein Handelsschiff mehr anlegen konnte, zogen die Kaufleute fort, und mit ihnen ging der Wohlstand."
    prompt: Was führte dem Text zufolge letztlich zum Niedergang der antiken Stadt?
    answer: der Verlust ihres Zugangs zum Meer
    distractors:
      - die Zerstörung durch ein schweres Erdbeben
      - die Plünderung durch fremde Heere
      - der Ausbruch einer Seuche
    tr: Kent depremi, yağmayı ve salgını atlatmış; sonunu limanın dolması getirmiş.
    en: The city survived the quake, the raid and the plague. The silting of its harbor ended it.
  - id: q36
    skill: reading
    passage: Man werde unser Angebot wohlwollend prüfen, hieß es zum Abschied, und ich flog nicht unzufrieden nach Hause. Erst nach Wochen des Schweigens und einem vergeblichen Preisnachlass begriff ich, dass die Entscheidung bereits am Tisch gefallen war. Ein unverblümtes Nein hätte den dortigen Gepflogenheiten widersprochen; man hatte mich nicht hinhalten, sondern mir ermöglichen wollen, das Gesicht zu wahren.
    prompt: Wie deutet die Vertriebsleiterin im Rückblick die Antwort der Geschäftspartner?
    answer: als höflich verpackte Absage
    distractors:
      - als ernst gemeinte Bitte um Bedenkzeit
      - als Versuch, den Preis zu drücken
      - als absichtliche Kränkung
    tr: Karşı taraf, kimse mahcup olmasın diye açıkça hayır dememiş; yanıt aslında retmiş.
    en: The partners avoided a blunt no so that everyone could save face. It was a refusal.
  - id: q37
    skill: grammar
    prompt: Die Sprecherin erklärte, sämtliche Passagiere ___ noch in der Nacht an Land gebracht worden.
    answer: seien
    distractors:
      - hätten
      - würden
      - sei
    tr: Geçmişteki edilgen, dolaylı anlatımda sei/seien + Partizip + worden olur; özne çoğuldur.
    en: The reported past passive is sei or seien, the participle and worden. The subject is plural.
  - id: q38
    skill: grammar
    prompt: „Bitte gedulden Sie sich noch.“ – Der Direktor bat die Belegschaft, sie ___ sich noch gedulden.
    answer: möge
    distractors:
      - mag
      - mochte
      - vermöge
    tr: Kibar bir rica dolaylı anlatımda möge ile aktarılır.
    en: A polite request is reported with möge.
  - id: q39
    skill: grammar
    prompt: „Weil es keine Beweise gab, wurde das Verfahren eingestellt.“ – Das Verfahren wurde ___ ausreichender Beweise eingestellt.
    answer: mangels
    distractors:
      - zwecks
      - mittels
      - anlässlich
    tr: Mangels "bulunmadığı için" demektir; zwecks amaç, mittels araç bildirir.
    en: Mangels means for lack of. Zwecks gives a purpose and mittels a means.
  - id: q40
    skill: grammar
    prompt: „die Unterlagen, die bis Freitag eingereicht werden müssen“ – die bis Freitag ___ Unterlagen
    answer: einzureichenden
    distractors:
      - einreichenden
      - eingereichten
      - zu eingereichten
    tr: Yapılması gerekeni zu + Partizip I bildirir; sıfat gibi çekimlenir.
    en: Zu with the present participle says what must be done, and it is declined like an adjective.
  - id: q41
    skill: grammar
    prompt: Wir besichtigen heute ein seit Jahrzehnten leer ___ und vom Einsturz bedrohtes Kloster.
    answer: stehendes
    distractors:
      - stehenden
      - gestandener
      - zu stehendes
    tr: Süren etken durum Partizip I ister; ek, baştaki ein ve nötr Kloster'e göre -es olur.
    en: An ongoing active state takes the present participle, with -es after ein for neuter Kloster.
  - id: q42
    skill: grammar
    prompt: „Allem Anschein nach hat sich der Hersteller verrechnet.“ Welcher Satz bedeutet dasselbe?
    answer: Der Hersteller dürfte sich verrechnet haben.
    distractors:
      - Der Hersteller will sich verrechnet haben.
      - Der Hersteller hätte sich verrechnen können.
      - Der Hersteller durfte sich verrechnen.
    tr: "\"Allem Anschein nach\" yüksek olasılık bildirir; karşılığı dürfte'dir."
    en: '"Allem Anschein nach" expresses high probability, as dürfte does.'
  - id: q43
    skill: grammar
    prompt: Die Zusage gilt ___ der Zustimmung des Aufsichtsrats; lehnt er ab, ist sie hinfällig.
    answer: vorbehaltlich
    distractors:
      - ungeachtet
      - zugunsten
      - einschließlich
    tr: Vorbehaltlich "onaylanması kaydıyla" demektir.
    en: Vorbehaltlich means subject to.
  - id: q44
    skill: grammar
    prompt: Die Verhandlungen sind nach langer Pause endlich wieder in Gang ___.
    answer: gekommen
    distractors:
      - gestellt
      - genommen
      - getreten
    tr: Kendiliğinden başlamak "in Gang kommen"dir; Perfekt'i sein ile kurulur.
    en: To get going is "in Gang kommen", with sein in the perfect.
  - id: q45
    skill: grammar
    prompt: In welchem Satz darf „es“ nicht fehlen?
    answer: Bei dem Fund handelt es sich um eine Fälschung.
    distractors:
      - Ich bedaure es sehr, dass Sie schon so früh abreisen.
      - Mich freut es, dass Sie gekommen sind.
      - Sie hat es nie bereut, ausgewandert zu sein.
    tr: '"Es handelt sich um" kalıbında es zorunlu öznedir; ötekilerde yan cümleye işaret eder ve atılabilir.'
    en: In "es handelt sich um", es is an obligatory subject. In the others it only points ahead to a clause and can be dropped.
  - id: q46
    skill: grammar
    prompt: Wegen des Baulärms hat die Familie den halben Reisepreis erstattet ___.
    answer: bekommen
    distractors:
      - worden
      - geworden
      - gewesen
    tr: Alıcı özne olduğunda bekommen + Partizip kullanılır; Perfekt'i haben ile kurulur.
    en: When the recipient is the subject, use bekommen with the participle. Its perfect takes haben.
  - id: q47
    skill: grammar
    prompt: Zeugen zufolge soll der Angeklagte am Tatabend in der Nähe des Hafens ___.
    answer: gesehen worden sein
    distractors:
      - gesehen geworden sein
      - gesehen worden haben
      - gesehen werden gewesen
    tr: "Geçmişe dair edilgen iddia: soll + Partizip + worden sein."
    en: A passive claim about the past is soll, the participle and worden sein.
  - id: q48
    skill: grammar
    prompt: Das Angebot ist insofern riskant, ___ die Zinsen nur für ein Jahr garantiert sind.
    answer: als
    distractors:
      - wie
      - desto
      - sodass
    tr: 'Kalıp "insofern …, als" biçimindedir: "şu bakımdan ki".'
    en: The pattern is "insofern …, als", meaning in that.
  - id: q49
    skill: grammar
    prompt: Wir sollten die Stelle intern besetzen, ___ von außen ohnehin kaum Bewerbungen kommen.
    answer: zumal
    distractors:
      - angesichts
      - denn
      - infolgedessen
    tr: Zumal ek ve güçlü bir gerekçe getirir ve fiili sona gönderir.
    en: Zumal adds a further strong reason and sends the verb to the end.
  - id: q50
    skill: grammar
    prompt: Die Vase fiel zu Boden und ___ in tausend Stücke.
    answer: zersprang
    distractors:
      - entsprang
      - übersprang
      - besprang
    tr: Zer- ön eki parçalara ayrılmayı bildirir.
    en: The prefix zer- expresses breaking into pieces.
  - id: q51
    skill: grammar
    prompt: Welcher Satz betont das Verb und ist korrekt gebaut?
    answer: Bereut habe ich diesen Schritt nie.
    distractors:
      - Bereut ich habe diesen Schritt nie.
      - Habe bereut ich diesen Schritt nie.
      - Bereut diesen Schritt ich habe nie.
    tr: Partizip vurgu için başa alınabilir; çekimli fiil yine ikinci sırada kalır.
    en: The participle can be fronted for emphasis, and the conjugated verb stays second.
  - id: q52
    skill: grammar
    prompt: Die Matrosen waren stundenlang ___ ausgesetzt.
    answer: dem eisigen Wind
    distractors:
      - den eisigen Wind
      - des eisigen Windes
      - an den eisigen Wind
    tr: Ausgesetzt sein (maruz kalmak) edatsız Dativ ister.
    en: Ausgesetzt sein takes the dative, with no preposition.
  - id: q53
    skill: grammar
    prompt: So überzeugend Ihr Argument auch ___, es ändert nichts an den Zahlen.
    answer: klingen mag
    distractors:
      - mag klingen
      - zu klingen mag
      - geklungen mag
    tr: '"So … auch" yan cümlesinde mastar ve mag sonda durur.'
    en: In a "so … auch" clause, the infinitive and mag stand at the end.
  - id: q54
    skill: grammar
    prompt: Der Eigentümer verdoppelte die Miete, ___ die Bäckerei noch im selben Monat kündigte.
    answer: woraufhin
    distractors:
      - daraufhin
      - dementsprechend
      - worüber
    tr: Fiil sonda olduğu için ilgi sözcüğü gerekir; woraufhin "bunun üzerine" demektir.
    en: The verb is last, so a relative word is needed. Woraufhin means whereupon.
  - id: q55
    skill: grammar
    prompt: Mit etwas Zitronenschale ___, schmeckt die Soße gleich viel frischer.
    answer: verfeinert
    distractors:
      - verfeinernd
      - verfeinerte
      - zu verfeinern
    tr: Sos işlemi gören taraftır; edilgen anlam için eksiz Partizip II kullanılır.
    en: The sauce undergoes the action, so use the past participle with no ending.
  - id: q56
    skill: grammar
    prompt: ___ zufolge buchen immer mehr Gäste kurzfristig.
    answer: Einer aktuellen Erhebung
    distractors:
      - Eine aktuelle Erhebung
      - Laut einer aktuellen Erhebung
      - Einen aktuellen Erhebungen
    tr: İsimden sonra gelen zufolge Dativ ister; laut ile birlikte kullanılmaz.
    en: Zufolge after its noun takes the dative and is not combined with laut.
  - id: q57
    skill: grammar
    prompt: Im Bericht steht, dass die Luke vor dem Auslaufen ___.
    answer: hätte geschlossen werden müssen
    distractors:
      - hätte geschlossen werden gemusst
      - wäre geschlossen werden müssen
      - hätte geschlossen worden müssen
    tr: Çift mastarlı yan cümlede hätte fiil grubunun başına geçer.
    en: In a subordinate clause with a double infinitive, hätte goes before the other verbs.
  - id: q58
    skill: grammar
    prompt: Er gab nur ___ nach; in Wirklichkeit verfolgte er seinen Plan weiter.
    answer: scheinbar
    distractors:
      - anscheinend
      - mutmaßlich
      - offenkundig
    tr: Scheinbar "görünüşte, ama gerçekte değil" demektir; anscheinend "anlaşılan" demektir.
    en: Scheinbar means in appearance only. Anscheinend means that it is probably true.
  - id: q59
    skill: grammar
    prompt: Die Übernahme ___ am Widerstand der Banken zu scheitern, was alle Beteiligten beunruhigt.
    answer: droht
    distractors:
      - bedroht
      - versteht
      - lässt
    tr: Drohen + zu, kötü bir sonucun yaklaştığını bildirir.
    en: Drohen with zu says that something bad is likely to happen.
  - id: q60
    skill: grammar
    prompt: Der Film ist weniger eine Komödie ___ eine bittere Satire.
    answer: als vielmehr
    distractors:
      - sondern auch
      - wie vielmehr
      - als dass
    tr: 'Kalıp "weniger … als vielmehr" biçimindedir: "-den çok".'
    en: 'The pattern is "weniger … als vielmehr": not so much one as the other.'
  - id: q61
    skill: grammar
    prompt: Eine so weitreichende Änderung bedarf ___.
    answer: eines schriftlichen Beschlusses
    distractors:
      - einen schriftlichen Beschluss
      - einem schriftlichen Beschluss
      - nach einem schriftlichen Beschluss
    tr: Bedürfen Genitiv ister.
    en: Bedürfen takes the genitive.
  - id: q62
    skill: grammar
    prompt: Die Fechterin ist stolz darauf, damals für die Nationalmannschaft ___.
    answer: ausgewählt worden zu sein
    distractors:
      - ausgewählt zu worden sein
      - ausgewählt geworden zu sein
      - ausgewählt worden zu haben
    tr: "Geçmişteki edilgen mastar: Partizip + worden zu sein."
    en: The perfect passive infinitive is the participle and worden zu sein.
  - id: q63
    skill: grammar
    prompt: Die Biber haben am Ufer mehrere Weiden ___.
    answer: gefällt
    distractors:
      - gefallen
      - verfallen
      - zerfallen
    tr: Fällen (devirmek) nesne alır ve düzenlidir; fallen (düşmek) düzensizdir.
    en: Fällen (to fell) takes an object and is regular. Fallen (to fall) is irregular.
  - id: q64
    skill: grammar
    prompt: ___ sie aus dem Urlaub zurück war, klingelte schon wieder das Diensttelefon.
    answer: Kaum dass
    distractors:
      - Sooft dass
      - Ehe dass
      - Kaum ob
    tr: '"Kaum dass" "-er -mez" demektir.'
    en: '"Kaum dass" means as soon as or hardly … when.'
  - id: q65
    skill: grammar
    prompt: Er kann sich kaum ein Zimmer leisten, ___ eine eigene Wohnung.
    answer: geschweige denn
    distractors:
      - abgesehen von
      - außer dass
      - nichtsdestoweniger
    tr: Olumsuz bir yargıdan sonra "geschweige denn" "nerede kaldı" anlamını verir.
    en: After a negative statement, "geschweige denn" means let alone.
  - id: q66
    skill: grammar
    prompt: „Wir beobachten heute Mars und Saturn; Letzterer ist erst nach Mitternacht zu sehen.“ Was ist erst nach Mitternacht zu sehen?
    answer: nur der Saturn
    distractors:
      - nur der Mars
      - jeder der beiden Planeten
      - ein dritter Planet
    tr: Letzterer, anılan iki şeyden ikincisine gönderme yapar.
    en: Letzterer refers to the second of two things mentioned.
  - id: q67
    skill: vocabulary
    prompt: "Der Unfall ging ___ aus: Außer ein paar Kratzern ist niemandem etwas passiert."
    answer: glimpflich
    distractors:
      - gravierend
      - fahrlässig
      - verwerflich
    tr: '"Glimpflich ausgehen" ucuz atlatılmak demektir.'
    en: '"Glimpflich ausgehen" means to end without serious harm.'
  - id: q68
    skill: vocabulary
    prompt: Da sich beide Seiten nicht einigen konnten, soll nun eine frühere Richterin den Streit ___.
    answer: schlichten
    distractors:
      - bergen
      - tilgen
      - veranschlagen
    tr: Bir anlaşmazlığı ara bularak çözmek schlichten'dir.
    en: To settle a dispute as a mediator is schlichten.
  - id: q69
    skill: vocabulary
    prompt: Wir können nicht alle 400 Zimmer prüfen und beschränken uns daher auf zufällig gewählte ___.
    answer: Stichproben
    distractors:
      - Auflagen
      - Vorkehrungen
      - Rücklagen
    tr: Stichprobe rastgele seçilen örnek üzerinde yapılan kontroldür.
    en: A Stichprobe is a random spot check.
  - id: q70
    skill: vocabulary
    prompt: Für Schäden am Gepäck ___ der Veranstalter nur bis zu einer Höhe von 1.000 Euro.
    answer: haftet
    distractors:
      - bewilligt
      - gewährleistet
      - behebt
    tr: '"Haften für" bir zarardan hukuken sorumlu olmak demektir.'
    en: '"Haften für" means to be legally liable for something.'
  - id: q71
    skill: vocabulary
    prompt: Sagen Sie mir offen, wie schlecht die Lage ist, und ___ Sie nichts.
    answer: beschönigen
    distractors:
      - beschwichtigen
      - besiedeln
      - bewilligen
    tr: Beschönigen kötü bir şeyi olduğundan iyi göstermektir; beschwichtigen birini yatıştırmaktır.
    en: Beschönigen is to gloss over something. Beschwichtigen is to calm a person.
  - id: q72
    skill: vocabulary
    prompt: Das neue Gesetz wurde im Mai beschlossen und tritt am 1. Januar in ___.
    answer: Kraft
    distractors:
      - Kauf
      - Gang
      - Macht
    tr: "Yürürlüğe girmek: in Kraft treten."
    en: To come into force is "in Kraft treten".
  - id: q73
    skill: vocabulary
    prompt: Die Garantie war zwar abgelaufen, doch der Händler tauschte das Gerät aus ___ um.
    answer: Kulanz
    distractors:
      - Zumutung
      - Vollmacht
      - Muße
    tr: Kulanz, zorunlu olmadığı hâlde müşteriye gösterilen kolaylıktır.
    en: Kulanz is goodwill shown to a customer without any obligation.
  - id: q74
    skill: vocabulary
    prompt: Die Anwältin hält das Urteil für falsch und wird Berufung ___.
    answer: einlegen
    distractors:
      - einräumen
      - anfechten
      - aufstellen
    tr: "İstinafa başvurmak: Berufung einlegen."
    en: To lodge an appeal is "Berufung einlegen".
  - id: q75
    skill: vocabulary
    prompt: Wenn die Preise schneller steigen als die Löhne, sinkt die ___ der Haushalte.
    answer: Kaufkraft
    distractors:
      - Tragweite
      - Fluktuation
      - Ausdauer
    tr: Kaufkraft alım gücü demektir.
    en: Kaufkraft is purchasing power.
  - id: q76
    skill: vocabulary
    prompt: Eine Prämie soll den Saisonkräften einen ___ bieten, im nächsten Jahr wiederzukommen.
    answer: Anreiz
    distractors:
      - Einwand
      - Vorbehalt
      - Ausstoß
    tr: Anreiz teşvik, özendirici neden demektir.
    en: An Anreiz is an incentive.
  - id: q77
    skill: vocabulary
    prompt: Auf dem ___ Boden der Felseninsel wachsen nur Moose und Flechten.
    answer: kargen
    distractors:
      - deftigen
      - rastlosen
      - heiklen
    tr: Karg verimsiz, çorak demektir.
    en: Karg means barren.
  - id: q78
    skill: vocabulary
    prompt: Seine Spanischkenntnisse hat er sich ganz ohne Kurs selbst ___.
    answer: angeeignet
    distractors:
      - angesiedelt
      - angefertigt
      - angepriesen
    tr: "Bir bilgiyi ya da beceriyi edinmek: sich etwas aneignen."
    en: To acquire knowledge is "sich etwas aneignen".
  - id: q79
    skill: vocabulary
    prompt: Bevor Sie sich entscheiden, sollten Sie Nutzen und Risiken sorgfältig gegeneinander ___.
    answer: abwägen
    distractors:
      - abrufen
      - abwerben
      - abschmecken
    tr: Artıları ve eksileri tartmak abwägen'dir.
    en: To weigh pros and cons is abwägen.
  - id: q80
    skill: vocabulary
    prompt: Ihr Einwand ist ___; ich kann ihn beim besten Willen nicht widerlegen.
    answer: stichhaltig
    distractors:
      - langatmig
      - baufällig
      - fristgerecht
    tr: Stichhaltig sağlam, çürütülemeyen demektir.
    en: A stichhaltig argument is sound and stands up to examination.
  - id: q81
    skill: vocabulary
    prompt: Auf jede freche Bemerkung hat sie sofort eine witzige Antwort. Sie ist ausgesprochen ___.
    answer: schlagfertig
    distractors:
      - zuvorkommend
      - aufgebracht
      - alteingesessen
    tr: Schlagfertig hazırcevap demektir.
    en: Schlagfertig means quick-witted.
  - id: q82
    skill: vocabulary
    prompt: Für Normalverdiener sind Wohnungen in der Innenstadt kaum noch ___.
    answer: erschwinglich
    distractors:
      - einvernehmlich
      - unermesslich
      - ebenbürtig
    tr: Erschwinglich, fiyatı karşılanabilir demektir.
    en: Erschwinglich means affordable.
  - id: q83
    skill: vocabulary
    prompt: Die Journalistin konnte den angeblichen Arzt als Betrüger ___.
    answer: entlarven
    distractors:
      - entlasten
      - verzerren
      - vertuschen
    tr: Entlarven maskesini düşürmek demektir.
    en: Entlarven is to unmask someone.
  - id: q84
    skill: vocabulary
    prompt: Ich habe die Ehefrau des Gastes für seine Mutter gehalten und bin damit voll ___ getreten.
    answer: ins Fettnäpfchen
    distractors:
      - auf den Schlauch
      - unter die Arme
      - vor die Zielscheibe
    tr: '"Ins Fettnäpfchen treten" pot kırmak demektir.'
    en: '"Ins Fettnäpfchen treten" means to put your foot in it.'
  - id: q85
    skill: vocabulary
    prompt: Den Fehler hat die Tagschicht gemacht, aber wir mussten ihn am Abend ___.
    answer: ausbaden
    distractors:
      - ausgraben
      - verstauen
      - verglühen
    tr: Ausbaden, başkasının hatasının ceremesini çekmektir.
    en: Ausbaden is to suffer the consequences of someone else's mistake.
  - id: q86
    skill: vocabulary
    prompt: Ihre Bibliothek hat die Professorin in ihrem Testament der Universität ___.
    answer: vermacht
    distractors:
      - verdankt
      - verkraftet
      - vertagt
    tr: Vasiyetle bırakmak vermachen'dir.
    en: To leave something in a will is vermachen.
  - id: q87
    skill: vocabulary
    prompt: Wegen des Streiks im Hafen sind die Lieferungen ins ___ geraten.
    answer: Stocken
    distractors:
      - Drosseln
      - Innehalten
      - Versickern
    tr: "Aksamaya başlamak: ins Stocken geraten."
    en: To start to stall is "ins Stocken geraten".
  - id: q88
    skill: vocabulary
    prompt: Wer zehn Aufgaben gleichzeitig anfängt, ___ sich leicht und bringt keine zu Ende.
    answer: verzettelt
    distractors:
      - verkörpert
      - verknüpft
      - unterzieht
    tr: Sich verzetteln, çok işe dağılıp asıl işi yapamamak demektir.
    en: Sich verzetteln is to spread yourself too thin.
  - id: q89
    skill: vocabulary
    prompt: Jedes dieser Boote wird von Hand gebaut und existiert nur ein einziges Mal; es ist ein ___.
    answer: Unikat
    distractors:
      - Plagiat
      - Kontingent
      - Gutachten
    tr: Unikat eşi olmayan tek parça demektir.
    en: A Unikat is a one-of-a-kind piece.
  - id: q90
    skill: vocabulary
    prompt: Um die riesigen Entfernungen im All zu ___, vergleicht die Astronomin die Sonne mit einer Orange.
    answer: veranschaulichen
    distractors:
      - beeinträchtigen
      - subventionieren
      - erwirtschaften
    tr: Veranschaulichen bir örnekle gözde canlandırmak demektir.
    en: Veranschaulichen is to illustrate something so that it can be pictured.
