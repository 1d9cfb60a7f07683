questions:
  - id: q1
    skill: listening
    audioText: Einräumen müssen wir, dass die Passagiere zu lange im Unklaren gelassen wurden. Berichte über ausgetretenes Öl dementieren wir dagegen entschieden. Ob menschliches oder technisches Versagen vorlag, wird noch untersucht.
    prompt: Wie äußert sich die Reederei nach der Havarie?
    answer: Sie bestreitet eine Verschmutzung durch Öl.
    distractors:
      - Sie schließt menschliches Versagen aus.
      - Sie räumt einen technischen Defekt ein.
      - Sie verteidigt ihre Informationspolitik.
    tr: '"Dementieren" yalanlamaktır: şirket yağ sızıntısını reddediyor. Kazanın nedeni hâlâ araştırılıyor.'
    en: '"Dementieren" is to deny, and the company denies an oil leak. The cause is still being investigated.'
  - id: q2
    skill: listening
    audioText: Beim Jahresurlaub hat die Geschäftsführung das Zugeständnis gemacht, auf das wir gedrängt hatten. Die Frage der Vergütung musste hingegen nach sechs Stunden ergebnislos vertagt werden.
    prompt: Wie endete die Sitzung mit der Geschäftsführung?
    answer: Einigung beim Urlaub, Löhne noch offen
    distractors:
      - Einigung bei der Arbeitszeit, Löhne noch offen
      - Einigung bei der Arbeitszeit, Urlaub noch offen
      - Einigung bei den Löhnen, Arbeitszeit noch offen
    tr: İzin konusunda taviz (Zugeständnis) alınmış; ücret konusu ertelenmiş (vertagt).
    en: A concession was won on leave, and the pay question was adjourned (vertagt).
  - id: q3
    skill: listening
    audioText: Ihr Antrag ist fristgerecht eingegangen, konnte aber mangels Einkommensbeleg bislang nicht bewilligt werden. Ein Widerspruch erübrigt sich, da noch kein Bescheid ergangen ist. Es genügt, das Dokument nachzureichen.
    prompt: Wie steht es laut Sachbearbeiterin um den Antrag?
    answer: Es ist noch nicht darüber entschieden worden.
    distractors:
      - Er wurde unter Vorbehalt bewilligt.
      - Er wurde aus formalen Gründen abgelehnt.
      - Er wurde an ein anderes Amt abgegeben.
    tr: Başvuru reddedilmemiş; yalnızca gelir belgesi eksik ve sonradan verilebilir (nachreichen).
    en: The application has not been refused. Only proof of income has to be handed in.
  - id: q4
    skill: listening
    audioText: Die nicht ganz lückenlose Dokumentation der Instandhaltung fällt kaum ins Gewicht. Keinen Aufschub duldet dagegen der Austausch des Bodenbelags, während die zu erneuernde Beschilderung und die Fenster bis zum Herbst Zeit haben.
    prompt: Welchen Mangel hält die Prüferin für den dringendsten?
    answer: die abgenutzten Teppichböden
    distractors:
      - die unvollständigen Wartungsnachweise
      - die veralteten Hinweisschilder
      - die undichten Fenster
    tr: '"Keinen Aufschub dulden" ertelenemez demektir; söz konusu olan zemin kaplamasıdır (Bodenbelag).'
    en: '"Keinen Aufschub dulden" means that it cannot wait, and it refers to the floor covering (Bodenbelag).'
  - id: q5
    skill: listening
    audioText: Veranschlagt waren ursprünglich zwei Millionen. Zwischenzeitlich befürchteten wir wegen der vom Denkmalamt verhängten Auflagen Mehrkosten von fünfzig Prozent. Nun dürfte es bei einem Viertel bleiben.
    prompt: Was wird die Sanierung nach jetzigem Stand kosten?
    answer: 2,5 Millionen Euro
    distractors:
      - 3 Millionen Euro
      - 3,25 Millionen Euro
      - 3,75 Millionen Euro
    tr: Öngörülen (veranschlagt) iki milyona dörtte bir oranında ek maliyet geliyor; yüzde elli yalnızca bir ara korkulan artıştı.
    en: A quarter is added to the estimated (veranschlagt) two million. Fifty percent was only an earlier fear.
  - id: q6
    skill: listening
    audioText: Die Technik mag bahnbrechend sein. Dass sie Übersetzer verdrängt oder deren Arbeitsalltag auch nur nennenswert umkrempelt, halte ich dennoch für abwegig. Auf mehr Wertschätzung dürfte die Branche allerdings vergeblich hoffen.
    prompt: Wie beurteilt die Expertin die Zukunft des Übersetzerberufs?
    answer: Er bleibt wahrscheinlich, wie er ist.
    distractors:
      - Er wird vermutlich bald aussterben.
      - Er wird sich wohl stark wandeln.
      - Er dürfte an Ansehen gewinnen.
    tr: Mesleğin yok olacağı ya da belirgin biçimde değişeceği görüşünü yersiz (abwegig) buluyor; saygınlığının artmasını da beklemiyor.
    en: She finds it far-fetched (abwegig) that the job will vanish or change much, and she expects no gain in esteem.
  - id: q7
    skill: listening
    audioText: Abweichend vom Üblichen wird die Vertragsstrafe gemäß dieser Klausel auch dann fällig, wenn der Fluss über die Ufer tritt. Als höhere Gewalt gelten lediglich Niedrigwasser, Arbeitskämpfe und Eisgang.
    prompt: In welchem Fall muss die Reederei laut Klausel zahlen?
    answer: bei einem Ausfall wegen Hochwassers
    distractors:
      - bei einem Ausfall wegen Niedrigwassers
      - bei einem Ausfall wegen eines Streiks
      - bei einem Ausfall wegen Treibeises
    tr: Nehir taştığında (über die Ufer treten) cezai şart ödenir; öteki üç durum bu sözleşmede mücbir sebep (höhere Gewalt) sayılır.
    en: The penalty is due when the river floods (über die Ufer treten). This contract treats the other three as force majeure.
  - id: q8
    skill: listening
    audioText: Dass Sie die Auszubildenden nie vor Gästen bloßstellen, schätze ich sehr. Ich frage mich nur, ob den jungen Leuten damit gedient ist, dass Sie auch hinterher jedes Mal ein Auge zudrücken.
    prompt: Was schätzt die Direktorin an ihrem Oberkellner?
    answer: Er tadelt die Auszubildenden nicht öffentlich.
    distractors:
      - Er verlangt viel von den Auszubildenden.
      - Er bespricht jeden Fehler hinterher.
      - Er kennt die Wünsche der Stammgäste.
    tr: '"Bloßstellen" herkesin önünde küçük düşürmektir; şef garson bunu hiç yapmıyor. Ama hataları sonradan da konuşmuyor.'
    en: '"Bloßstellen" is to show someone up, which he never does. But he lets mistakes pass afterward too.'
  - id: q9
    skill: listening
    audioText: Die Anwohner nehmen die Windräder in Kauf. Auf Widerstand stößt das Vorhaben einzig beim Beherbergungsgewerbe, während die Landwirte sogar profitieren und die Bedenken der Naturschützer vom Tisch sind.
    prompt: Was erfährt man über den geplanten Windpark?
    answer: Die Anwohner finden sich mit ihm ab.
    distractors:
      - Die Naturschützer sind gespalten.
      - Die Landwirte fordern mehr Pacht.
      - Die Hoteliers hoffen auf neue Gäste.
    tr: '"In Kauf nehmen" katlanmak demektir. Karşı çıkan yalnızca konaklama sektörü.'
    en: '"In Kauf nehmen" is to put up with something. Only the hotel trade objects.'
  - id: q10
    skill: listening
    audioText: Ein anderes Zimmer bekam ich nicht einmal angeboten, von einer Entschuldigung ganz zu schweigen. Die geschenkte Massage beschwichtigt mich keineswegs, und mit der Erstattung vertröstet man mich seit Tagen.
    prompt: Wobei wird die verärgerte Urlauberin immer wieder hingehalten?
    answer: bei der Rückzahlung
    distractors:
      - beim Zimmerwechsel
      - beim Gespräch mit der Direktion
      - beim Termin für die Massage
    tr: '"Vertrösten" oyalamaktır ve para iadesi için söyleniyor. Başka oda hiç teklif edilmemiş.'
    en: '"Vertrösten" is to put someone off, and she says it of the refund. Another room was never offered.'
  - id: q11
    skill: listening
    audioText: Dass Sie am Steuer saßen, ist unstrittig, von Vorsatz kann aber keine Rede sein. Das Gutachten ist insofern bedeutsam, als es nun auch den Vorwurf der Fahrlässigkeit ausräumt.
    prompt: Was ergibt sich aus dem Gutachten für den Mandanten?
    answer: Er handelte weder absichtlich noch unvorsichtig.
    distractors:
      - Er handelte ohne Absicht, aber womöglich unvorsichtig.
      - Er handelte unvorsichtig, womöglich sogar mit Absicht.
      - Er war an dem Vorfall offenbar nicht beteiligt.
    tr: Kasıt (Vorsatz) söz konusu değil; rapor ihmal (Fahrlässigkeit) suçlamasını da ortadan kaldırıyor (ausräumen).
    en: Intent (Vorsatz) is ruled out, and the report also dispels (ausräumen) the charge of negligence.
  - id: q12
    skill: listening
    audioText: Eine Rücklage haben Sie ja bereits. Ehe wir über Altersvorsorge und breit gestreute Fonds sprechen, sollten Sie den Kredit tilgen, umso mehr, als dessen Zinsen jede Rendite übersteigen.
    prompt: Was erfährt man über die Finanzen des Kunden?
    answer: Er hat bereits Geld für Notfälle zurückgelegt.
    distractors:
      - Er hat einen zinsgünstigen Kredit.
      - Er hat sein Geld zu einseitig angelegt.
      - Er zahlt schon in eine private Rente ein.
    tr: '"Rücklage" kenara ayrılmış paradır. Kredinin faizi ise her getiriden yüksek.'
    en: A "Rücklage" is a reserve. The interest on his loan exceeds any return.
  - id: q13
    skill: listening
    audioText: Der Spruch ist derart abgedroschen, dass er ebenso gut für jedes andere Haus im Tal werben könnte. Da hilft es wenig, dass er kurz, einprägsam und keineswegs irreführend ist.
    prompt: Was gesteht die Hotelbesitzerin dem Werbespruch zu?
    answer: Er weckt keine falschen Erwartungen.
    distractors:
      - Er spricht jüngere Gäste an.
      - Er passt gerade zu ihrem Haus.
      - Er klingt angenehm modern.
    tr: '"Abgedroschen" basmakalıp demektir; slogan yanıltıcı değil, akılda da kalıyor.'
    en: '"Abgedroschen" means overused. The slogan is neither misleading nor hard to remember.'
  - id: q14
    skill: listening
    audioText: Quereinsteiger zu qualifizieren dauert zu lange, und finanzielle Anreize scheiden angesichts unserer Zahlen aus. Um einen zweiten Ruhetag kommen wir also nicht herum, zumal sich niemand abwerben lässt.
    prompt: Auf welche Maßnahme gegen den Fachkräftemangel setzt die Personalchefin?
    answer: die Öffnungszeiten kürzen
    distractors:
      - Personal von der Konkurrenz holen
      - höhere Prämien zahlen
      - Menschen aus anderen Berufen schulen
    tr: '"Um etwas nicht herumkommen" bir şeyden kaçınamamak demektir: işletme haftada bir gün daha kapalı kalacak (Ruhetag).'
    en: '"Um etwas nicht herumkommen" means that it is unavoidable: the business will close on a second day (Ruhetag).'
  - id: q15
    skill: listening
    audioText: Der Eisbär von gestern hat sich längst entfernt, und die Robben ließen sich umgehen. Doch über Nacht ist die Eisdecke zerborsten, und ihre Trümmer machen die Einfahrt in die Bucht unpassierbar.
    prompt: Was erfährt man über die Lage in der Bucht?
    answer: Der Eisbär ist nicht mehr dort.
    distractors:
      - Die Robben versperren den Strand.
      - Das Wasser ist über Nacht zugefroren.
      - Der Wind treibt das Eis aufs Meer.
    tr: Kutup ayısı çoktan uzaklaşmış ("hat sich entfernt"). Girişi, kırılan buzun parçaları kapatıyor.
    en: The polar bear has long since left ("hat sich entfernt"). Broken ice blocks the entrance.
  - id: q16
    skill: listening
    audioText: Nachgesagt wird mir gern ein Zwiespalt zwischen meinen beiden Sprachen. Empfunden habe ich ihn nicht einmal als Kind. Schon damals war mir jede eine Bereicherung, und missen möchte ich nach wie vor keine.
    prompt: Wie sieht die Autorin ihre Zweisprachigkeit?
    answer: früher wie heute als Gewinn
    distractors:
      - früher als Gewinn, heute als Belastung
      - früher wie heute als Belastung
      - früher als Belastung, heute als Gewinn
    tr: İkilemi (Zwiespalt) ona başkaları yakıştırıyor; kendisi iki dilini de çocukluğundan beri zenginlik (Bereicherung) sayıyor.
    en: Others attribute an inner conflict (Zwiespalt) to her. She has seen both languages as an enrichment since childhood.
  - id: q17
    skill: listening
    audioText: Anders als mein Kollege verspreche ich mir vom Abwarten nichts, und Schonung ist dem Knie eher abträglich. Den Eingriff hinauszuzögern, etwa für ein weiteres Gutachten, hielte ich für fahrlässig.
    prompt: Wozu rät die Fachärztin nach dem Befund?
    answer: sich möglichst bald operieren zu lassen
    distractors:
      - vorerst auf die Operation zu verzichten
      - das Knie wochenlang gar nicht zu bewegen
      - eine dritte Meinung einzuholen
    tr: Ameliyatı (Eingriff) geciktirmeyi (hinauszögern) ihmalkârlık sayıyor.
    en: She would consider it negligent to delay (hinauszögern) the operation (Eingriff).
  - id: q18
    skill: listening
    audioText: So stichhaltig die Einwände gegen Wildtiere in der Manege auch sind, untersagen würde ich die Haltung dort ebenso wenig wie in Tierparks. Ich plädiere vielmehr für strengere Auflagen.
    prompt: Welche Position vertritt die Rednerin zur Haltung von Wildtieren?
    answer: weder im Zirkus noch im Zoo ein Verbot
    distractors:
      - Verbot im Zoo, aber nicht im Zirkus
      - Verbot sowohl im Zirkus als auch im Zoo
      - Verbot im Zirkus, aber nicht im Zoo
    tr: '"Ebenso wenig wie" iki yasağı da reddeder: sirkte (Manege) de hayvanat bahçesinde de yalnızca daha sıkı koşullar istiyor.'
    en: '"Ebenso wenig wie" rejects both bans. For the circus (Manege) and for zoos she wants only stricter conditions.'
  - id: q19
    skill: listening
    audioText: Hast du etwa schon wieder Rückenschmerzen? Komisch, die melden sich wohl immer genau dann, wenn die Koffer kommen. Beim Tanzen gestern ging es ja noch ganz gut.
    prompt: Vor welcher Arbeit drückt sich der Kollege nach Ansicht der Sprecherin?
    answer: vor dem Gepäckdienst
    distractors:
      - vor dem Laden des Proviants
      - vor dem Frühdienst
      - vor dem Aufräumen nach Feiern
    tr: '"Etwa" ve "wohl" kuşku bildirir; sırt ağrısını bavul taşımaktan kaçma bahanesi sayıyor.'
    en: 'The particles "etwa" and "wohl" signal suspicion: she sees the backache as an excuse not to carry suitcases.'
  - id: q20
    skill: listening
    audioText: Saniert wurde erst, nachdem der Stadtrat eine Mietobergrenze beschlossen hatte. Vorausgegangen war dem Beschluss der Wegzug vieler Alteingesessener, für die kaum noch eine Wohnung erschwinglich gewesen war.
    prompt: Was geschah in dem Viertel zuletzt?
    answer: Die Häuser wurden modernisiert.
    distractors:
      - Viele langjährige Bewohner zogen weg.
      - Die Stadt begrenzte die Mieten.
      - Die Mieten stiegen stark.
    tr: '"Erst, nachdem" tadilatın kira sınırından sonra yapıldığını, "vorausgegangen war" ise taşınmaların daha önce olduğunu gösterir.'
    en: '"Erst, nachdem" puts the renovation after the rent cap. "Vorausgegangen war" shows that the residents had left earlier.'
  - id: q21
    skill: listening
    audioText: Die herbe Heidelbeersoße lässt dem Wild durchaus den Vortritt. Schade nur, dass das Kastanienpüree, offenbar nie abgeschmeckt, am Gaumen so fad bleibt, zumal das Reh, kurz angebraten, auf der Zunge zergeht.
    prompt: Was bemängelt die Kritikerin an dem Hauptgang?
    answer: Die Beilage ist zu schwach gewürzt.
    distractors:
      - Das Fleisch ist zäh geworden.
      - Die Soße überdeckt den Geschmack des Fleisches.
      - Die Soße ist für ein Wildgericht zu süß.
    tr: Sosu ve eti övüyor; kestane püresi ise tadı ayarlanmadığı (abschmecken) için yavan (fad) kalmış.
    en: She praises the sauce and the meat, but the chestnut purée was never seasoned to taste and is bland (fad).
  - id: q22
    skill: listening
    audioText: Ihre Erhebung ist trotz der überschaubaren Teilnehmerzahl aussagekräftig. Was in den letzten fünfzehn Jahren erschienen ist, erörtern Sie allerdings mit keinem Wort, so präzise Ihre Fragestellung und so sauber Ihre Zitate auch sind.
    prompt: Wo sieht die Betreuerin die Schwäche der Abschlussarbeit?
    answer: Die verwendete Literatur ist veraltet.
    distractors:
      - Die Fragestellung ist zu ungenau formuliert.
      - Fremde Quellen sind nicht gekennzeichnet.
      - Es wurden zu wenige Personen befragt.
    tr: Son on beş yılın yayınları hiç ele alınmamış (erörtern); anketi ise katılımcı az olsa da anlamlı buluyor.
    en: Nothing published in the last fifteen years is discussed (erörtern). She finds the survey meaningful despite its size.
  - id: q23
    skill: listening
    audioText: Die Palette hätte gar nicht besser festgezurrt werden können und kippte dennoch. Wäre der Lehrling rechtzeitig gewarnt worden, hätte er ihr noch ausweichen können.
    prompt: Was ist bei dem Zwischenfall an Bord tatsächlich passiert?
    answer: Eine gesicherte Palette traf den Lehrling.
    distractors:
      - Eine ungesicherte Palette traf den Lehrling.
      - Eine gesicherte Palette verfehlte den Lehrling.
      - Eine ungesicherte Palette verfehlte den Lehrling.
    tr: '"Hätte nicht besser festgezurrt werden können" paletin iyi sabitlendiğini, "hätte ausweichen können" ise çırağın kaçamadığını gösterir.'
    en: '"Hätte nicht besser festgezurrt werden können" shows that the pallet was well secured, and "hätte ausweichen können" that the trainee did not get out of the way.'
  - id: q24
    skill: listening
    audioText: Für sich genommen wäre die Gastronomie durchaus rentabel. Was dort erwirtschaftet wird, droht jedoch von der Beherbergung aufgezehrt zu werden, die seit Jahren rote Zahlen schreibt.
    prompt: Wie steht das Hotel nach Einschätzung der Beraterin da?
    answer: Das Restaurant bringt Gewinn, die Zimmer Verlust.
    distractors:
      - Die Zimmer bringen Gewinn, das Restaurant Verlust.
      - Zimmer und Restaurant bringen Verlust.
      - Zimmer und Restaurant bringen Gewinn.
    tr: Restoran kârlı (rentabel); konaklama (Beherbergung) ise zarar ediyor (rote Zahlen schreiben).
    en: The restaurant is profitable, while the rooms (Beherbergung) are in the red (rote Zahlen schreiben).
  - id: q25
    skill: reading
    passage: Ihrem Antrag wird hinsichtlich der Lehrgangsgebühren in voller Höhe stattgegeben. Eine Übernahme der Fahrtkosten kann mangels Vorlage entsprechender Belege derzeit nicht erfolgen. Bei Nachreichung binnen vier Wochen nach Zugang dieses Bescheids wird hierüber von Amts wegen erneut entschieden; der Einlegung eines Widerspruchs bedarf es insoweit nicht.
    prompt: Was geht aus dem Bescheid hervor?
    answer: Die Kursgebühren werden vollständig übernommen.
    distractors:
      - Die Fahrtkosten werden pauschal erstattet.
      - Ein Widerspruch ist binnen vier Wochen nötig.
      - Die Zahlung erfolgt erst nach dem Lehrgang.
    tr: Kurs ücreti onaylanmış; yol parası için belgeleri sonradan vermek yeterli, kurum kendiliğinden (von Amts wegen) yeniden karar verir.
    en: "The course fee is granted. For the fares, sending receipts is enough: the office then decides again on its own (von Amts wegen)."
  - id: q26
    skill: reading
    passage: 'Ein Veranstalter hat 50 Kabinen gebucht und gibt 70 Tage vor der Abfahrt 10 davon zurück; keine wird weiterverkauft. Im Vertrag steht: „Bis 90 Tage vor Abfahrt kann der Veranstalter sein Kontingent ganz oder teilweise kostenfrei zurückgeben. Danach gilt dies bis zum 60. Tag vor Abfahrt lediglich für ein Fünftel der gebuchten Kabinen. Für alle darüber hinaus zurückgegebenen Kabinen haftet er vorbehaltlich eines anderweitigen Verkaufs durch die Reederei in voller Höhe.“'
    prompt: Wie viele der zurückgegebenen Kabinen muss der Veranstalter bezahlen?
    answer: keine
    distractors:
      - zwei
      - fünf
      - zehn
    tr: 90. ve 60. günler arasında kontenjanın beşte biri, yani on kabin ücretsiz iade edilebilir.
    en: Between 90 and 60 days, a fifth of the allotment, here ten cabins, is free to return.
  - id: q27
    skill: reading
    passage: "Die viel beschworene Massenarbeitslosigkeit dürfte ausbleiben, und auch der Nachwuchs arbeitet sich allem Anschein nach rascher ein denn je. Unterschätzt wird hingegen die Tragweite einer unscheinbaren Verschiebung: Gerade jene Routinearbeiten, die sich mühelos automatisieren lassen, waren bislang die Atempausen des Arbeitstags. Wie lange durchhält, wer von früh bis spät ausschließlich knifflige Fälle auf den Tisch bekommt, vermag bisher keiner zu sagen."
    prompt: Worin sieht der Kommentar das eigentliche Problem der Automatisierung?
    answer: Fachleuten bleiben nur noch die anstrengendsten Aufgaben.
    distractors:
      - Erfahrene verlernen ihr Handwerk, wenn die Routine wegfällt.
      - Anfängern fehlen künftig die Aufgaben, an denen sie lernen.
      - Die Schulen bilden für Tätigkeiten aus, die bald wegfallen.
    tr: Rutin işler gün içinde soluklanma fırsatıydı (Atempausen); onlar kalkınca geriye yalnızca çetrefilli (knifflig) işler kalıyor.
    en: Routine tasks were the breathers (Atempausen) of the working day. Without them, only the tricky (knifflig) cases remain.
  - id: q28
    skill: reading
    passage: Dass Ida Brenner die alternde Königin geradezu ergreifend verkörpert, sei unbestritten. Nur steht sie damit auf verlorenem Posten. Die Inszenierung ist weniger eine Deutung des Stoffes als vielmehr dessen vierstündige Bebilderung, und das kostspielige Bühnenbild dient vor allem dazu, diese Leere zu möblieren. Wer in der Pause ging, hat außer einem großen Schlussmonolog nichts versäumt.
    prompt: Was wirft der Kritiker der Inszenierung vor?
    answer: Sie illustriert den Stoff nur.
    distractors:
      - Sie aktualisiert den Stoff gewaltsam.
      - Sie ist ganz auf den Star zugeschnitten.
      - Sie erstickt den Stoff in Deutungen.
    tr: Reji bir yorum (Deutung) değil, yalnızca dört saatlik bir resimleme (Bebilderung).
    en: The production is less an interpretation (Deutung) than four hours of illustration (Bebilderung).
  - id: q29
    skill: reading
    passage: Tausendfach geteilt wurde am Wochenende ein vermeintlicher Beleg dafür, dass die neue Schutzmauer dem Hochwasser nicht standgehalten habe. Der zunächst geäußerte Verdacht einer Bildmanipulation hat sich zwar nicht erhärtet. Entstanden ist die Aufnahme allerdings vor elf Jahren, und zwar dreihundert Kilometer flussabwärts. Der mutmaßliche Urheber des Beitrags hat sein Konto inzwischen gelöscht.
    prompt: Was hat die Überprüfung des Beitrags ergeben?
    answer: Das Konto, von dem er wohl stammt, besteht nicht mehr.
    distractors:
      - Das Foto zeigt denselben Ort vor elf Jahren.
      - Das Foto wurde nachträglich bearbeitet.
      - Sein Urheber hat das Foto selbst aufgenommen.
    tr: Paylaşımı yaptığı sanılan kişi hesabını silmiş. Fotoğraf montaj değil, ama başka bir yerde çekilmiş.
    en: The presumed author has deleted the account. The photo was not edited, but was taken elsewhere.
  - id: q30
    skill: reading
    passage: Zwar herrschte stärkerer Seegang als angekündigt, doch hätten die einwandfreien Gurte dem ohne Weiteres standgehalten, wären sie nur nachgespannt worden. Dem Lageristen ist dies nicht anzulasten. Als ausschlaggebend erwies sich vielmehr, dass Deck und Proviantabteilung jeweils davon ausgingen, der abschließende Rundgang obliege der anderen Seite. Eine entsprechende Regelung hätte längst getroffen werden müssen.
    prompt: Was stellt der Untersuchungsbericht fest?
    answer: Die See war rauer, als man vorhergesagt hatte.
    distractors:
      - Die Gurte waren bereits abgenutzt.
      - Der Lagerist war nicht eingewiesen.
      - Der Rundgang fiel aus Zeitmangel aus.
    tr: Deniz bildirilenden daha dalgalıymış. Kayışlar sağlammış; kontrol turu, sorumlusu belli olmadığı için yapılmamış.
    en: The sea was rougher than forecast. The straps were sound, and the round was missed because nobody was responsible.
  - id: q31
    skill: reading
    passage: Von einer Massenflucht der Alteingesessenen kann keine Rede sein, wobei das weniger beruhigend ist, als es klingt. Die Kluft zwischen Bestands- und Neuvertragsmieten ist derart gewachsen, dass kaum jemand seinen alten Vertrag aufs Spiel zu setzen wagt. So harrt die Witwe lieber neben der defekten Heizung aus, als den Eigentümer zu behelligen, der ja Eigenbedarf anmelden könnte. Verdrängt wird hier niemand; man hält still.
    prompt: Was stellt der Text über die Lage der Mieter fest?
    answer: Viele nehmen Mängel stillschweigend hin.
    distractors:
      - Viele bleiben in viel zu großen Wohnungen.
      - Viele vermieten heimlich Zimmer weiter.
      - Viele lassen sich den Auszug bezahlen.
    tr: Eski kiracılar ucuz sözleşmelerini riske atmamak (aufs Spiel setzen) için arızaları ev sahibine bildirmiyor.
    en: Long-term tenants keep quiet about defects so as not to risk (aufs Spiel setzen) their cheap leases.
  - id: q32
    skill: reading
    passage: Der Nachlass Ihrer Tante fällt Ihnen beiden zu gleichen Teilen zu. Die Kaminuhr, die sie ihrer Nachbarin vermacht hat, ist an diese herauszugeben. Eine Veräußerung des Hauses bedarf Ihres beiderseitigen Einverständnisses. Sollte einer von Ihnen an der Beurkundung nicht teilnehmen können, steht es ihm frei, sich mittels beglaubigter Vollmacht vertreten zu lassen.
    prompt: Wozu sind die Geschwister laut dem Schreiben des Notars verpflichtet?
    answer: einen Gegenstand aus dem Erbe abzugeben
    distractors:
      - das Haus zuerst der Nachbarin anzubieten
      - bei einem Verkauf persönlich zu erscheinen
      - einen gemeinsamen Vertreter zu benennen
    tr: '"Ist herauszugeben" zorunluluk bildirir: şömine saati komşuya verilmelidir. Vekil atamak ise isteğe bağlıdır (es steht ihm frei).'
    en: '"Ist herauszugeben" states a duty: the clock must go to the neighbor. Appointing a proxy is optional (es steht ihm frei).'
  - id: q33
    skill: reading
    passage: An der Aufbereitung des Abwassers gibt es nichts auszusetzen, und tatsächlich verfügt die gesamte Flotte über den in jedem Prospekt angepriesenen Landstromanschluss. Nur dass die Schiffe selbst dort, wo der Hafen die nötige Anlage bereithält, aus Kostengründen meist die Motoren laufen lassen. Von einer Wende kann somit kaum gesprochen werden, geschweige denn von „sauberem Reisen“.
    prompt: Was bestätigt der Artikel über die Flotte?
    answer: Alle Schiffe können Strom von Land beziehen.
    distractors:
      - Nur die neuen Schiffe klären ihr Abwasser.
      - Der Verbrauch pro Gast ist gesunken.
      - Die Motoren laufen nur in Häfen ohne Anlage.
    tr: Gemilerde karadan elektrik bağlantısı var, ama mümkün olan yerlerde bile çoğunlukla kullanılmıyor.
    en: The ships can take shore power but mostly do not, even where it is available.
  - id: q34
    skill: reading
    passage: "Dass die Dämme der wieder angesiedelten Biber die Frühjahrshochwasser eindämmen würden, hatte man erhofft; dass manche Pappel gefällt würde, in Kauf genommen. Nicht gerechnet hatte man indes damit, wie viel des gestauten Wassers im Boden versickert: Im Dürresommer gedieh das Getreide auf den angrenzenden Äckern, während es wenige Kilometer weiter verdorrte."
    prompt: Welchen Nachteil der Biber hatte man von vornherein hingenommen?
    answer: den Verlust einiger Bäume
    distractors:
      - überschwemmte Äcker
      - untergrabene Uferwege
      - Hindernisse für Fische
    tr: Bazı kavakların devrilmesi baştan göze alınmış ("in Kauf genommen").
    en: The felling of some poplars had been accepted ("in Kauf genommen").
  - id: q35
    skill: reading
    passage: "Ein Erdbeben legt die Stadt in Trümmer, wenig später fallen Plünderer ein, dann wütet eine Seuche. Jedes Mal erholt sie sich. Zum Verhängnis werden sollte ihr etwas weitaus Unscheinbareres: der Schlamm, den der Fluss Jahr für Jahr in das Hafenbecken trug. Als kein Handelsschiff mehr anlegen konnte, zogen die Kaufleute fort, und mit ihnen ging der Wohlstand."
    prompt: Was widerfuhr der Stadt als Nächstes nach dem Erdbeben?
    answer: Sie wurde ausgeraubt.
    distractors:
      - Eine Krankheit brach aus.
      - Die Kaufleute zogen fort.
      - Der Hafen verlandete.
    tr: Depremden az sonra yağmacılar (Plünderer) gelmiş; salgın ve limanın dolması daha sonra.
    en: Looters (Plünderer) came soon after the quake. The plague and the silting came later.
  - id: q36
    skill: reading
    passage: "Man werde unser Angebot in Ruhe prüfen, hieß es zum Abschied, und da ein unverblümtes Nein den dortigen Gepflogenheiten widerspricht, schrieb ich den Auftrag ab. Mein Chef witterte hinter dem wochenlangen Schweigen Taktik und drängte auf einen Nachlass. Beide lagen wir daneben: Die Partner hatten schlicht gemeint, was sie sagten, und unterschrieben, kaum dass die letzte Abteilung gehört worden war."
    prompt: Wie deutet die Verfasserin im Rückblick die Antwort der Geschäftspartner?
    answer: als ehrliche Bitte um Bedenkzeit
    distractors:
      - als höflich verpackte Absage
      - als Versuch, den Preis zu drücken
      - als bewusstes Spiel auf Zeit
    tr: "Yazar yanıtı ret, şefi ise taktik sanmış; ikisi de yanılmış (danebenliegen): karşı taraf teklifi gerçekten incelemek istemiş."
    en: "She took it for a refusal and her boss for a tactic. Both were wrong (danebenliegen): the partners really wanted time to review it."
  - id: q37
    skill: grammar
    prompt: Die Sprecherin erklärte, sämtliche Passagiere ___ noch in der Nacht an Land gebracht worden.
    answer: seien
    distractors:
      - hätten
      - würden
      - sei
    tr: Geçmişteki edilgen, dolaylı anlatımda "sei/seien" + Partizip II + "worden" biçimini alır; burada özne çoğuldur.
    en: The reported past passive is "sei" or "seien" with the participle and "worden". Here the subject is plural.
  - id: q38
    skill: grammar
    prompt: „Bitte gedulden Sie sich noch.“ – Der Direktor bat die Belegschaft, sie ___ sich noch gedulden.
    answer: möge
    distractors:
      - mag
      - mochte
      - vermöge
    tr: Kibar bir rica dolaylı anlatımda "möge" ile aktarılır.
    en: A polite request is reported with "möge".
  - id: q39
    skill: grammar
    prompt: Weil man ihm nichts nachweisen konnte, wurde er ___ ausreichender Beweise freigesprochen.
    answer: mangels
    distractors:
      - zwecks
      - mittels
      - anlässlich
    tr: '"Mangels" bir şeyin eksikliğini neden olarak gösterir; "zwecks" amaç, "mittels" araç bildirir.'
    en: '"Mangels" means "for lack of". "Zwecks" gives a purpose and "mittels" a means.'
  - id: q40
    skill: grammar
    prompt: „die Unterlagen, die bis Freitag eingereicht werden müssen“ – die bis Freitag ___ Unterlagen
    answer: einzureichenden
    distractors:
      - einreichenden
      - eingereichten
      - zu eingereichten
    tr: Yapılması gerekeni "zu" + Partizip I bildirir; bu biçim sıfat gibi çekimlenir.
    en: '"Zu" with the present participle says what must be done, and it is declined like an adjective.'
  - id: q41
    skill: grammar
    prompt: Wir besichtigen heute ein seit Jahrzehnten leer ___ und vom Einsturz bedrohtes Kloster.
    answer: stehendes
    distractors:
      - stehenden
      - gestandener
      - zu stehendes
    tr: Süren etken durum Partizip I ister; "Kloster" nötr olduğu için "ein" sözcüğünden sonra -es eki gelir.
    en: An ongoing active state takes the present participle. "Kloster" is neuter, so the ending after "ein" is -es.
  - id: q42
    skill: grammar
    prompt: „Allem Anschein nach hat sich der Hersteller verrechnet.“ Welcher Satz bedeutet dasselbe?
    answer: Der Hersteller dürfte sich verrechnet haben.
    distractors:
      - Der Hersteller will sich verrechnet haben.
      - Der Hersteller hätte sich verrechnen können.
      - Der Hersteller durfte sich verrechnen.
    tr: '"Allem Anschein nach" yüksek olasılık bildirir; aynı anlamı "dürfte" verir. "Will" ise öznenin kendi iddiasını aktarır.'
    en: "\"Allem Anschein nach\" expresses high probability, as \"dürfte\" does. \"Will\" reports the subject's own claim."
  - id: q43
    skill: grammar
    prompt: Die Zusage gilt ___ der Zustimmung des Aufsichtsrats; lehnt er ab, ist sie hinfällig.
    answer: vorbehaltlich
    distractors:
      - ungeachtet
      - zugunsten
      - einschließlich
    tr: '"Vorbehaltlich der Zustimmung" onaylanması kaydıyla demektir; "ungeachtet" ise "-e bakılmaksızın" anlamına gelir.'
    en: '"Vorbehaltlich" means "subject to". "Ungeachtet" means "regardless of".'
  - id: q44
    skill: grammar
    prompt: Die Verhandlungen sind nach langer Pause endlich wieder in Gang ___.
    answer: gekommen
    distractors:
      - gegangen
      - genommen
      - getreten
    tr: "\"In Gang kommen\" işlemeye başlamak demektir; Perfekt'i \"sein\" ile kurulur."
    en: '"In Gang kommen" means to get going, and its perfect takes "sein".'
  - id: q45
    skill: grammar
    prompt: In welchem Satz darf „es“ nicht fehlen?
    answer: Bei dem Fund handelt es sich um eine Fälschung.
    distractors:
      - Ich bedaure es sehr, dass Sie schon abreisen.
      - Mich freut es, dass Sie gekommen sind.
      - Sie hat es nie bereut, ausgewandert zu sein.
    tr: '"Es handelt sich um" kalıbında "es" zorunlu öznedir; öteki cümlelerde yan cümleye işaret eder ve atılabilir.'
    en: In "es handelt sich um", "es" is an obligatory subject. In the other sentences it only points ahead to a clause and can be dropped.
  - id: q46
    skill: grammar
    prompt: Wegen des Baulärms hat die Familie den halben Reisepreis erstattet ___.
    answer: bekommen
    distractors:
      - worden
      - geworden
      - gewesen
    tr: Alıcı özne olduğunda "bekommen" + Partizip II kullanılır; Perfekt'i "haben" ile kurulur.
    en: When the recipient is the subject, use "bekommen" with the participle. Its perfect takes "haben".
  - id: q47
    skill: grammar
    prompt: Zeugen zufolge soll der Angeklagte am Tatabend in der Nähe des Hafens ___.
    answer: gesehen worden sein
    distractors:
      - gesehen geworden sein
      - gesehen worden haben
      - gesehen werden gewesen
    tr: Geçmişe dair edilgen bir iddia "soll" + Partizip II + "worden sein" ile aktarılır.
    en: A passive claim about the past takes "soll", the participle and "worden sein".
  - id: q48
    skill: grammar
    prompt: Das Angebot ist insofern riskant, ___ die Zinsen nur für ein Jahr garantiert sind.
    answer: als
    distractors:
      - wie
      - desto
      - sodass
    tr: 'Kalıp "insofern …, als" biçimindedir: "şu bakımdan ki".'
    en: The pattern is "insofern …, als", which means "in that" or "insofar as".
  - id: q49
    skill: grammar
    prompt: Wir sollten die Stelle intern besetzen, ___ von außen ohnehin kaum Bewerbungen kommen.
    answer: zumal
    distractors:
      - angesichts
      - denn
      - infolgedessen
    tr: '"Zumal" ek ve güçlü bir gerekçe getirir ve fiili sona gönderir; "denn" ile fiil ikinci sırada kalırdı.'
    en: '"Zumal" adds a further strong reason and sends the verb to the end. After "denn", the verb would stay second.'
  - id: q50
    skill: grammar
    prompt: Die Vase fiel zu Boden und ___ in tausend Stücke.
    answer: zersprang
    distractors:
      - entsprang
      - übersprang
      - versprang
    tr: '"Zer-" ön eki parçalara ayrılmayı bildirir.'
    en: The prefix "zer-" expresses breaking into pieces.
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
    tr: '"Ausgesetzt sein" (maruz kalmak) edatsız Dativ ister.'
    en: '"Ausgesetzt sein" (to be exposed) takes the dative, with no preposition.'
  - id: q53
    skill: grammar
    prompt: So überzeugend Ihr Argument auch ___, es ändert nichts an den Zahlen.
    answer: klingen mag
    distractors:
      - mag klingen
      - zu klingen mag
      - geklungen mag
    tr: '"So … auch" yan cümlesinde önce mastar gelir, çekimli fiil "mag" en sonda durur.'
    en: In a "so … auch" clause, the conjugated verb "mag" comes last, after the infinitive.
  - id: q54
    skill: grammar
    prompt: Der Eigentümer verdoppelte die Miete, ___ die Bäckerei noch im selben Monat kündigte.
    answer: woraufhin
    distractors:
      - daraufhin
      - dementsprechend
      - worüber
    tr: Fiil sonda olduğu için yan cümle kuran "woraufhin" (bunun üzerine) gerekir; "daraufhin" ana cümlede kullanılır.
    en: The verb is last, so the relative word "woraufhin" (after which) is needed. "Daraufhin" belongs in a main clause.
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
      - Einer aktueller Erhebung
    tr: İsimden sonra gelen "zufolge" Dativ ister ve "laut" ile birlikte kullanılmaz; "einer" sözcüğünden sonra sıfat -en alır.
    en: '"Zufolge" after its noun takes the dative and is not combined with "laut". After "einer", the adjective ends in -en.'
  - id: q57
    skill: grammar
    prompt: Im Bericht steht, dass die Luke vor dem Auslaufen ___.
    answer: hätte geschlossen werden müssen
    distractors:
      - hätte geschlossen werden gemusst
      - wäre geschlossen werden müssen
      - hätte geschlossen worden müssen
    tr: Modal fiilli bu yapı "hätte" ile kurulur ve mastar hâlindeki "werden müssen" ile biter; "worden" ve "gemusst" kullanılmaz.
    en: With a modal verb, this form takes "hätte" and ends in the infinitives "werden müssen", not "worden" or "gemusst".
  - id: q58
    skill: grammar
    prompt: Er gab nur ___ nach; in Wirklichkeit verfolgte er seinen Plan weiter.
    answer: scheinbar
    distractors:
      - anscheinend
      - mutmaßlich
      - offenkundig
    tr: '"Scheinbar" sözcüğü "görünüşte, ama gerçekte değil" anlamına gelir; "anscheinend" ise "anlaşılan" demektir.'
    en: '"Scheinbar" means in appearance only. "Anscheinend" means that something is probably true.'
  - id: q59
    skill: grammar
    prompt: Die Übernahme ___ am Widerstand der Banken zu scheitern, was alle Beteiligten beunruhigt.
    answer: droht
    distractors:
      - bedroht
      - versteht
      - lässt
    tr: '"Drohen" + "zu", kötü bir sonucun yaklaştığını bildirir.'
    en: '"Drohen" with "zu" says that something bad is in danger of happening.'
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
      - ein schriftlicher Beschluss
    tr: '"Bedürfen" (gerektirmek) Genitiv ister.'
    en: '"Bedürfen" (to require) takes the genitive.'
  - id: q62
    skill: grammar
    prompt: Die Fechterin ist stolz darauf, damals für die Nationalmannschaft ___.
    answer: ausgewählt worden zu sein
    distractors:
      - ausgewählt zu worden sein
      - ausgewählt geworden zu sein
      - ausgewählt worden zu haben
    tr: Geçmişteki edilgen mastar Partizip II + "worden zu sein" ile kurulur.
    en: The perfect passive infinitive is the participle followed by "worden zu sein".
  - id: q63
    skill: grammar
    prompt: Die Biber haben am Ufer mehrere Weiden ___.
    answer: gefällt
    distractors:
      - gefallen
      - verfallen
      - zerfallen
    tr: '"Fällen" (ağaç devirmek) nesne alır ve düzenlidir; "fallen" (düşmek) nesne almaz ve düzensizdir.'
    en: '"Fällen" (to cut down) takes an object and is regular. "Fallen" (to fall) takes none and is irregular.'
  - id: q64
    skill: grammar
    prompt: ___ sie aus dem Urlaub zurück war, klingelte schon wieder das Diensttelefon.
    answer: Kaum dass
    distractors:
      - Sobald dass
      - Als dass
      - Kaum ob
    tr: '"Kaum dass", Türkçedeki "-er -mez" yapısının karşılığıdır: döner dönmez.'
    en: '"Kaum dass" means "as soon as" or "hardly … when".'
  - id: q65
    skill: grammar
    prompt: Er kann sich kaum ein Zimmer leisten, ___ eine eigene Wohnung.
    answer: geschweige denn
    distractors:
      - abgesehen von
      - außer dass
      - nichtsdestoweniger
    tr: '"Geschweige denn", olumsuz bir yargıdan sonra "… şöyle dursun" anlamını verir.'
    en: After a negative statement, "geschweige denn" means "let alone".
  - id: q66
    skill: grammar
    prompt: „Wir beobachten heute Mars und Saturn; Letzterer ist erst nach Mitternacht zu sehen.“ Was ist erst nach Mitternacht zu sehen?
    answer: nur der Saturn
    distractors:
      - nur der Mars
      - beide Planeten
      - keiner der beiden
    tr: '"Letzterer", anılan iki şeyden ikincisine gönderme yapar.'
    en: '"Letzterer" refers to the second of two things mentioned.'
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
      - vermitteln
    tr: '"Einen Streit schlichten" bir anlaşmazlığı ara buluculukla çözmektir; "vermitteln" ise "in einem Streit vermitteln" biçiminde kullanılır.'
    en: '"Einen Streit schlichten" is to settle a dispute. "Vermitteln" needs a preposition: "in einem Streit vermitteln".'
  - id: q69
    skill: vocabulary
    prompt: Wir können nicht alle 400 Zimmer prüfen und beschränken uns daher auf ___.
    answer: Stichproben
    distractors:
      - Auflagen
      - Kostproben
      - Rücklagen
    tr: '"Stichprobe" rastgele seçilen örnek üzerinde yapılan kontroldür; "Kostprobe" ise tadımlık demektir.'
    en: A "Stichprobe" is a random spot check. A "Kostprobe" is a sample to taste.
  - id: q70
    skill: vocabulary
    prompt: Für Schäden am Gepäck ___ der Veranstalter nur bis zu einer Höhe von 1.000 Euro.
    answer: haftet
    distractors:
      - verantwortet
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
      - begünstigen
      - bewilligen
    tr: '"Beschönigen" kötü bir şeyi olduğundan iyi göstermek, "beschwichtigen" ise birini yatıştırmak demektir.'
    en: '"Beschönigen" is to make something sound better than it is. "Beschwichtigen" is to calm a person.'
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
    tr: '"Kulanz", zorunlu olmadığı hâlde müşteriye gösterilen kolaylıktır.'
    en: '"Kulanz" is goodwill shown to a customer without any obligation.'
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
      - Rendite
      - Konjunktur
    tr: '"Kaufkraft" alım gücü demektir.'
    en: '"Kaufkraft" is purchasing power.'
  - id: q76
    skill: vocabulary
    prompt: Eine Prämie soll den Saisonkräften einen ___ bieten, im nächsten Jahr wiederzukommen.
    answer: Anreiz
    distractors:
      - Einwand
      - Vorbehalt
      - Ausstoß
    tr: '"Anreiz" teşvik, özendirici neden demektir.'
    en: An "Anreiz" is an incentive.
  - id: q77
    skill: vocabulary
    prompt: Auf dem ___ Boden der Felseninsel wachsen nur Moose und Flechten.
    answer: kargen
    distractors:
      - deftigen
      - rastlosen
      - heiklen
    tr: '"Karg" verimsiz, çorak demektir.'
    en: '"Karg" describes poor soil on which little grows.'
  - id: q78
    skill: vocabulary
    prompt: Seine Spanischkenntnisse hat er sich ganz ohne Kurs selbst ___.
    answer: angeeignet
    distractors:
      - angewöhnt
      - angefertigt
      - angenommen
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
    tr: '"Abwägen" artıları ve eksileri tartmak demektir.'
    en: '"Abwägen" means to weigh pros and cons.'
  - id: q80
    skill: vocabulary
    prompt: Ihr Einwand ist ___; ich kann ihn beim besten Willen nicht widerlegen.
    answer: stichhaltig
    distractors:
      - langatmig
      - hinfällig
      - abwegig
    tr: '"Stichhaltig" sağlam, çürütülemeyen demektir; "hinfällig" geçersiz, "abwegig" ise yersiz anlamına gelir.'
    en: An argument that is "stichhaltig" is sound. "Hinfällig" means no longer valid, and "abwegig" means far-fetched.
  - id: q81
    skill: vocabulary
    prompt: Auf jede freche Bemerkung hat sie sofort eine witzige Antwort. Sie ist ausgesprochen ___.
    answer: schlagfertig
    distractors:
      - umgänglich
      - aufgebracht
      - leichtfertig
    tr: '"Schlagfertig" hazırcevap demektir; "leichtfertig" ise düşüncesiz anlamına gelir.'
    en: '"Schlagfertig" means quick-witted. "Leichtfertig" means careless.'
  - id: q82
    skill: vocabulary
    prompt: Für Normalverdiener sind Wohnungen in der Innenstadt kaum noch ___.
    answer: erschwinglich
    distractors:
      - zahlungsfähig
      - unermesslich
      - ebenbürtig
    tr: '"Erschwinglich" bütçeye uygun demektir; "zahlungsfähig" ise ödeme gücü olan kişi ya da şirket için kullanılır.'
    en: '"Erschwinglich" means affordable. "Zahlungsfähig" describes a person or company that is able to pay.'
  - id: q83
    skill: vocabulary
    prompt: Die Journalistin konnte den angeblichen Arzt als Betrüger ___.
    answer: entlarven
    distractors:
      - entlasten
      - entpuppen
      - vertuschen
    tr: '"Entlarven" birinin maskesini düşürmek demektir; "entpuppen" yalnızca dönüşlü kullanılır: sich als Betrüger entpuppen.'
    en: '"Entlarven" is to unmask someone. "Entpuppen" is only reflexive: sich als Betrüger entpuppen.'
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
      - ausspülen
      - ausbrüten
    tr: '"Ausbaden" bir hatanın, çoğu zaman da başkasının hatasının ceremesini çekmek demektir.'
    en: "\"Ausbaden\" is to suffer the consequences of a mistake, often someone else's."
  - id: q86
    skill: vocabulary
    prompt: Ihre Bibliothek hat die Professorin in ihrem Testament der Universität ___.
    answer: vermacht
    distractors:
      - verdankt
      - verkraftet
      - vertagt
    tr: '"Vermachen" vasiyetle bırakmak demektir.'
    en: '"Vermachen" means to leave something to someone in a will.'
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
      - verwechselt
      - verknüpft
      - unterzieht
    tr: '"Sich verzetteln" çok işe dağılıp asıl işi yapamamak demektir.'
    en: '"Sich verzetteln" is to lose focus by doing too many things at once.'
  - id: q89
    skill: vocabulary
    prompt: Jedes dieser Boote wird von Hand gebaut und existiert nur ein einziges Mal; es ist ein ___.
    answer: Unikat
    distractors:
      - Plagiat
      - Kontingent
      - Gutachten
    tr: '"Unikat" eşi olmayan tek parça demektir.'
    en: A "Unikat" is a one-of-a-kind piece.
  - id: q90
    skill: vocabulary
    prompt: Um die riesigen Entfernungen im All zu ___, vergleicht die Astronomin die Sonne mit einer Orange.
    answer: veranschaulichen
    distractors:
      - vernachlässigen
      - verkörpern
      - veranlassen
    tr: '"Veranschaulichen" bir şeyi örnekle somutlaştırmak demektir.'
    en: '"Veranschaulichen" is to illustrate something so that it can be pictured.'
