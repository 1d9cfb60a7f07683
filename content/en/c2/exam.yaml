questions:
  - id: q1
    skill: listening
    audioText: Mr. Dale was nothing if not punctual, and I can't say his handwriting was ever less than legible. Of his eleven years' contribution to our strategy, I need say no more.
    prompt: What is this reference meant to convey about Mr. Dale?
    answer: He was undistinguished, though always on time.
    distractors:
      - He was undistinguished, though always courteous.
      - He was invaluable, though seldom on time.
      - He was invaluable, though seldom courteous.
    tr: '"Nothing if not punctual" son derece dakik demektir. Yalnızca böyle önemsiz özellikleri övmek, över gibi yaparak yermektir.'
    en: '"Nothing if not punctual" means always on time. Praising only such trivial qualities damns him with faint praise.'
  - id: q2
    skill: listening
    audioText: Far be it from me to dispute my opponent's export figures, which may be impeccable. Be that as it may, in a debate on soil erosion they are the reddest of herrings.
    prompt: How does the debater treat his opponent's figures?
    answer: as trade data irrelevant to a debate on land
    distractors:
      - as land data irrelevant to a debate on trade
      - as trade data too shaky for a debate on land
      - as land data too shaky for a debate on trade
    tr: İhracat rakamlarına itiraz etmiyor; ama toprak erozyonu tartışmasında onları konuyu saptıran bir ayrıntı (red herring) sayıyor.
    en: He does not dispute the export figures, but calls them a red herring in a debate on soil erosion.
  - id: q3
    skill: listening
    audioText: The charterer shall make good all damage within thirty days, save insofar as it results from weather, failing which the owner may terminate this agreement without further notice.
    prompt: What does this clause provide about repairs and termination?
    answer: Storm damage is exempt; the owner need give no more warning.
    distractors:
      - Storm damage is exempt; the owner must give a final warning.
      - Storm damage is included; the owner need give no more warning.
      - Storm damage is included; the owner must give a final warning.
    tr: Hava kaynaklı hasar kapsam dışıdır (save insofar as); öteki hasarlar giderilmezse sözleşme başka bir ihtar olmadan feshedilebilir.
    en: '"Save insofar as" excepts weather damage. If other damage is not made good, the owner may terminate without further notice.'
  - id: q4
    skill: listening
    audioText: To have cleared that shoal, the pilot would have had to have known what no chart then showed. Only with hindsight does the minute he spent confirming his position look culpable.
    prompt: What does the investigator conclude about the pilot?
    answer: He is blameless, since the hazard was uncharted.
    distractors:
      - He is blameless, since he was given a false position.
      - He is at fault, since he misread the chart.
      - He is at fault, since he lingered over his position.
    tr: Sığlıktan kaçınması için haritada olmayan bir şeyi bilmiş olması gerekirdi; yani kusurlu değil.
    en: To avoid the shoal he would have had to know something that no chart showed.
  - id: q5
    skill: listening
    audioText: Oh, nobody's being dismissed. They're being released into the wider talent ecosystem, so to speak. All forty of them, by Friday, with a security guard on hand to assist the attrition.
    prompt: What is the speaker telling his colleague?
    answer: Forty people are being fired within days.
    distractors:
      - Forty people are being fired in stages over a year.
      - Forty people are being transferred within days.
      - Forty people are being transferred in stages over a year.
    tr: "Konuşan, örtmeceyle alay ediyor: kırk kişi cumaya kadar işten çıkarılacak."
    en: "He is mocking the euphemism: forty people are being dismissed by Friday."
  - id: q6
    skill: listening
    audioText: I grant that she didn't put a finger wrong, and at fifteen, too. But I was none the more moved for that, and all the swaying struck me as more histrionic than heartfelt.
    prompt: What is the judge's opinion of the young musician?
    answer: accurate but unmoving, with an overdone manner
    distractors:
      - accurate but unmoving, with an inhibited manner
      - flawed but moving, with an overdone manner
      - flawed but moving, with an inhibited manner
    tr: Tekniğini kusursuz buluyor ama hiç duygulanmamış (none the more moved); "histrionic" ise abartılı demektir.
    en: He grants her technique, but was none the more moved for it and found her swaying histrionic.
  - id: q7
    skill: listening
    audioText: You will appreciate, sir, that since my staff fall so far short of your standards, it would be unkind to detain you. Might I suggest that eleven would be a convenient hour for the car?
    prompt: What is the manager actually doing?
    answer: expelling a guest who has faulted the service
    distractors:
      - expelling a guest who has disturbed other guests
      - placating a guest who has faulted the service
      - placating a guest whom other guests have disturbed
    tr: "Buz gibi nezaketin ardında açık bir mesaj var: personeli yetersiz bulan misafirden otelden ayrılması isteniyor."
    en: The guest has found fault with the staff, and the icy politeness conceals an order to leave.
  - id: q8
    skill: listening
    audioText: I'm not sending the thesis back because the sample is small; not all small samples mislead. Had you not cherry-picked which trials to report, we'd be drinking to your doctorate now.
    prompt: Why is the examiner returning the thesis?
    answer: Some results were left out.
    distractors:
      - Some results were made up.
      - The sample was too small.
      - The sample was not random.
    tr: Olumsuzluk reddi değil, gerekçeyi kapsıyor; asıl neden verilerin seçilerek kullanılması.
    en: The negation applies to the reason, not the rejection. The real fault is cherry-picking.
  - id: q9
    skill: listening
    audioText: The chief was never one to use a word where a nod would do. When, fool that I was, I wrecked a pump, he logged it as his own error and never alluded to it.
    prompt: What kind of man was the chief engineer?
    answer: a man of few words who covered for a subordinate
    distractors:
      - a man of few words who confessed to his own blunder
      - a man of harsh words who covered for a subordinate
      - a man of harsh words who confessed to his own blunder
    tr: Az konuşan biriymiş; konuşanın hatasını da üstlenip bir daha sözünü etmemiş.
    en: He spoke little, and he took the blame for the speaker without ever mentioning it.
  - id: q10
    skill: listening
    audioText: "Minister, you've prevaricated for ten minutes and offered us a junior clerk as a scapegoat. So let me ask again: who do you suppose told him that the report had better not see daylight?"
    prompt: What does the interviewer's question take for granted?
    answer: that someone told the clerk to bury the report
    distractors:
      - that someone told the clerk to leak the report
      - that someone told the minister to bury the report
      - that someone told the minister to leak the report
    tr: '"Sizce ona kim söyledi?" sorusu, birinin memura raporu gizlemesini (not see daylight) söylediğini varsayar.'
    en: Asking who told the clerk presupposes that somebody did, and a report that does not "see daylight" is suppressed.
  - id: q11
    skill: listening
    audioText: The provenance is faultless, and we can ill afford to lose the sale. Yet, faced with a word coined fifty years after the author's death, I cannot but draw the obvious conclusion.
    prompt: What is the expert's verdict on the manuscript?
    answer: forged, to judge by its vocabulary
    distractors:
      - forged, to judge by its ownership records
      - genuine, despite its vocabulary
      - genuine, despite its ownership records
    tr: '"Cannot but draw the obvious conclusion" kaçınılmaz bir sonucu bildirir: metindeki bir sözcük, yazarın ölümünden sonra türetilmiş.'
    en: '"Cannot but draw the obvious conclusion" marks an unavoidable verdict, based on an anachronism.'
  - id: q12
    skill: listening
    audioText: Harris fancies he's masterminding this little gambit. It hasn't dawned on him who's been nudging him up the board, or how cheerfully she'll sacrifice him once the chairman's been ousted.
    prompt: What is the speaker saying about Harris?
    answer: He is the unwitting tool of the chairman's enemy.
    distractors:
      - He is the unwitting tool of the chairman himself.
      - He is the secret partner of the chairman's enemy.
      - He is the secret partner of the chairman himself.
    tr: Satranç benzetmesine göre Harris kendini oyuncu sanıyor; oysa başkanı devirmek isteyen kadının feda edeceği bir piyondur.
    en: In the chess metaphor, he thinks that he is a player but is the pawn of a woman who wants the chairman ousted.
  - id: q13
    skill: listening
    audioText: The hatch had worked itself loose, and the next lurch knocked me flat. With the hoist jammed solid, there was nothing for it but to claw my way forward, rivet by rivet.
    prompt: How did the speaker make his way forward?
    answer: by dragging himself, as the lifting gear was stuck
    distractors:
      - by dragging himself, as the lifting gear had come loose
      - by making a dash, as the lifting gear was stuck
      - by making a dash, as the lifting gear had come loose
    tr: '"Claw my way" tutuna tutuna, güçlükle ilerlemeyi anlatır. Vinç sıkışmış (jammed); gevşeyen ise ambar kapağıdır.'
    en: '"Claw my way" describes slow, effortful movement using the hands. The hoist was jammed; it was the hatch that came loose.'
  - id: q14
    skill: listening
    audioText: About this patient, be the odds what they may, I haven't a qualm, nor do I see anything intrinsically wrong in the procedure. I vote no only lest today's mercy become tomorrow's routine.
    prompt: Where does the board member stand on the request?
    answer: against, although this case itself does not worry him
    distractors:
      - against, although setting a precedent does not worry him
      - in favor, although this case itself worries him
      - in favor, although setting a precedent worries him
    tr: Bu vakada içi rahat; kaygısı, istisnanın kurala dönüşmesi (lest).
    en: He has no qualms about this case, but refuses lest the exception become the rule.
  - id: q15
    skill: listening
    audioText: Say what you will, the man could cook. But for all his genius, and try as I might to be grateful, no sauce was ever worth berating a child of sixteen until she fainted.
    prompt: How does the chef now regard his former teacher?
    answer: as gifted, but inexcusable in his verbal abuse
    distractors:
      - as gifted, but inexcusable in his physical violence
      - as overrated, and inexcusable in his verbal abuse
      - as overrated, and inexcusable in his physical violence
    tr: Yeteneğini teslim ediyor; ama "for all his genius" ile bunun bir çocuğu azarlamayı (berate) haklı çıkarmadığını söylüyor.
    en: He concedes the genius, but denies that it justified berating, or fiercely scolding, a child.
  - id: q16
    skill: listening
    audioText: Were you to see your way to restoring shore leave, I might conceivably be in a position to recommend suspending the stoppage. Short of abandoning the pay claim, that's as far as I can go.
    prompt: What is the union delegate offering?
    answer: a possible pause in the strike in return for restored leave
    distractors:
      - a possible pause in the strike in return for restored bonuses
      - a possible end to the pay claim in return for restored leave
      - a possible end to the pay claim in return for restored bonuses
    tr: Kara izni geri verilirse grevin askıya alınmasını önerebilir; "short of" ücret talebinden vazgeçmediğini gösterir.
    en: He might recommend suspending the stoppage if shore leave is restored, but stops short of abandoning the pay claim.
  - id: q17
    skill: listening
    audioText: Nobody regrets more than I do that my remarks should have been so widely misconstrued, and if umbrage has been taken in some quarters, then that is, of course, a matter of profound sadness.
    prompt: What does the chief executive treat as fact, and what as only possible?
    answer: misunderstanding as fact, offense as possible
    distractors:
      - offense as fact, misunderstanding as possible
      - misquotation as fact, offense as possible
      - offense as fact, misquotation as possible
    tr: '"Regrets that" yanlış anlaşılmayı (misconstrued) olgu sayar; "if umbrage has been taken" ise gücenmeyi yalnızca bir olasılık olarak anar.'
    en: '"Regrets that" presupposes that he was misconstrued, while "if umbrage has been taken" leaves the offense open.'
  - id: q18
    skill: listening
    audioText: The niece would have us believe that he eschewed all company but hers in those last years. Well, she would say that, wouldn't she, with forty canvases and the will still in dispute?
    prompt: How does the biographer regard the niece, and what does she claim?
    answer: "skeptically: she says that the painter saw nobody else"
    distractors:
      - "skeptically: she says that the painter promised her his work"
      - "trustingly: she says that the painter saw nobody else"
      - "trustingly: she says that the painter promised her his work"
    tr: Yeğen, ressamın kendisinden başka kimseyle görüşmediğini öne sürüyor; "she would say that" bunun onun işine geldiğini ima eder.
    en: She claims that he shunned everyone else, and "she would say that" implies that this is just what her interests require.
  - id: q19
    skill: listening
    audioText: The consignment can't be permitted to be unloaded until it's been inspected. And inspection, I'm officiously informed, is only allowed to be carried out on goods that have already been set down ashore.
    prompt: Why is the shipment stuck?
    answer: It must be checked before it is landed, but can be checked only on land.
    distractors:
      - It must be checked before it is loaded, but can be checked only on board.
      - It must be paid for before it is landed, but can be paid for only on land.
      - It must be paid for before it is loaded, but can be paid for only on board.
    tr: Boşaltma için muayene, muayene için de yükün boşaltılmış olması gerekiyor; bu tam bir kısır döngüdür.
    en: "Unloading requires an inspection, and inspection requires unloading: a catch-22."
  - id: q20
    skill: listening
    audioText: He who spills the wine may be forgiven, as may he who forgets it. But to hover, to fawn, to be seen to serve, is to present the guest with a bill for gratitude.
    prompt: What does the butler consider the worst fault in service?
    answer: making a display of one's devotion
    distractors:
      - making a display of one's expertise
      - hinting to a guest that a tip is due
      - letting a guest see that one is flustered
    tr: Ona göre hata bağışlanır; göze sokulan, yaltaklanan hizmet ise bağışlanmaz.
    en: He forgives slips, but not obsequious service that asks to be noticed.
  - id: q21
    skill: listening
    audioText: The cannon played their part, as did the allies' indifference. But they merely fixed the date. A treasury moribund for a century had settled the outcome, more surely than is generally allowed.
    prompt: How does the historian weigh the causes of the city's fall?
    answer: Finances decided the result, and artillery only the timing.
    distractors:
      - Finances decided the result, and famine only the timing.
      - Feuding decided the result, and artillery only the timing.
      - Feuding decided the result, and famine only the timing.
    tr: Toplar ve müttefikler etkili olmuş; ama belirleyici olan, yüzyıldır can çekişen hazinedir.
    en: Cannon and allies played a part, but the moribund treasury had settled the outcome.
  - id: q22
    skill: listening
    audioText: Rebalance the blood? Clinically proven, my foot. Not that it'll do your guests any injury, other than in the region of the wallet, but so much for your medical spa.
    prompt: What is the doctor's view of the product?
    answer: It is useless but harmless.
    distractors:
      - It is useless and dangerous.
      - It is effective but overpriced.
      - It is promising but untested.
    tr: '"My foot" iddiayı alayla reddeder; zararının ise yalnızca cüzdana olacağını söylüyor.'
    en: '"My foot" dismisses the claim, and he says that only the wallet will suffer.'
  - id: q23
    skill: listening
    audioText: Mom's better, since you ask. Not that you did. And no, I don't begrudge you the vacation. I'd have told you about her fall, had you called. Even once.
    prompt: What is the brother's real grievance?
    answer: His sister never called to ask about their mother.
    distractors:
      - His sister took a vacation while he nursed their mother.
      - His sister never thanked him for nursing their mother.
      - His sister ignored his news of their mother's fall.
    tr: Eksiltili cümleler ("Not that you did", "had you called") kız kardeşinin ilgisizliğine sitemdir.
    en: The elliptical remarks reproach her for never asking or calling.
  - id: q24
    skill: listening
    audioText: Whether these tremors are harbingers of anything has yet to be established, and until such time as it is, I'd evacuate nobody. As for the big one, though, it's not if but when.
    prompt: What is the seismologist's position on a major earthquake?
    answer: It is inevitable; evacuation would be premature.
    distractors:
      - It is inevitable; evacuation would be prudent.
      - It is merely possible; evacuation would be premature.
      - It is merely possible; evacuation would be prudent.
    tr: '"Not if but when" depremin kesin olduğunu anlatır; yine de sarsıntıların anlamı anlaşılana dek kimseyi tahliye etmezdi.'
    en: '"Not if but when" makes the event certain, yet he would evacuate nobody until the tremors are understood.'
  - id: q25
    skill: reading
    passage: Gone are the orchestras, and scarcely less spectral is the staff. What remains is a rickety edifice whose proprietors, having discovered that damp photographs well, refer to it as patina and charge accordingly. The buckets on the grand staircase are emptied with a regularity that was never accorded to the gutters. Only the accounts, one gathers, are in an excellent state of repair.
    prompt: What does the writer suggest about the hotel's present owners?
    answer: They are prospering, and pass off neglect as charm.
    distractors:
      - They are struggling, and pass off neglect as charm.
      - They are prospering, and hide the damp from cameras.
      - They are struggling, and hide the damp from cameras.
    tr: Sahipleri bakımsızlığı "patina" diye pazarlıyor; kasaları doluyken onarım yapmıyorlar.
    en: They market neglect as patina, although their accounts are in excellent repair.
  - id: q26
    skill: reading
    passage: The Charterer hereby irrevocably undertakes to indemnify the Owner against all claims brought by passengers, and the costs thereof, save insofar as the same arise from the gross negligence of the Owner or its servants. The Owner shall give notice of any such claim within ten days, failing which it shall have no recourse hereunder.
    prompt: A passenger sues over a minor lapse by the Owner's crew, and the Owner gives notice a week later. Who pays?
    answer: the Charterer, for both the claim and its costs
    distractors:
      - the Charterer, for the claim but not for its costs
      - the Owner, since its own servants were at fault
      - the Owner, since the notice came too late
    tr: '"Save insofar as" yalnızca ağır ihmali kapsam dışında bırakır. Bildirim on gün içinde yapılmıştır; "the costs thereof" masrafları da kapsar.'
    en: Only gross negligence is excepted, notice came within ten days, and "the costs thereof" are covered too.
  - id: q27
    skill: reading
    passage: That executives who linger over breakfast earn more is not in dispute; the sample is ample and the arithmetic sound. Nor do the authors omit the customary caveat, though they bury it in a footnote. It seems merely not to have detained them that the liberty to dawdle until ten is among the things that a corner office confers, and that a junior clerk who emulated the habit would be unlikely to be promoted for it.
    prompt: Which criticism does the reviewer make of the breakfast study?
    answer: It may have the causation backward, and it plays down its caveat.
    distractors:
      - It may have the causation backward, and it offers no caveat at all.
      - It may have a biased sample, and it plays down its caveat.
      - It may have a biased sample, and it offers no caveat at all.
    tr: Yazara göre uzun kahvaltı başarıyı değil, yüksek mevki uzun kahvaltıyı getiriyor olabilir. Çekince ise bir dipnota gömülmüş.
    en: Seniority may produce leisurely breakfasts, not the reverse, and the caveat is buried in a footnote.
  - id: q28
    skill: reading
    passage: So the Harcourts had not asked him. Well, and what of it? He had always found their evenings insufferable; tomorrow he would have the whole night for his book, and what could be pleasanter? Really, it was a deliverance. Edmund went down to the hall, where it was now quite dark, and ran his hand once more along the inside of the mailbox, the flap of which had been known to stick.
    prompt: What does the passage invite the reader to conclude about Edmund?
    answer: He still hopes for an invitation that he claims not to want.
    distractors:
      - He regrets spurning an invitation that he claims not to want.
      - He still hopes for an apology that he claims not to want.
      - He regrets spurning an apology that he claims not to want.
    tr: Serbest dolaylı anlatım Edmund'un kendini avutmasını verir; davranışları ise umursadığını gösterir.
    en: The free indirect speech gives his excuses, while his actions show that he cares.
  - id: q29
    skill: reading
    passage: The conviction, shared by regulators and traders alike and fortified by a decade of burgeoning returns, that the new instruments had so scattered risk as to render it innocuous was precisely what licensed its accumulation. Villains there were, but they are a distraction, as is the quarrel over the austerity that ensued. Each house, believing itself insured by the others, built a story higher; the channels laid to carry losses away proved equally serviceable for contagion.
    prompt: What is the economist's central point about the crash?
    answer: Faith in new instruments bred risk; misconduct is a side issue.
    distractors:
      - Faith in new instruments bred risk; misconduct made it fatal.
      - Faith in the regulators bred risk; misconduct is a side issue.
      - Faith in the regulators bred risk; misconduct then made it fatal.
    tr: Yeni araçların riski dağıttığına duyulan güven herkesi daha fazla risk almaya itmiş; suçlular ise yazara göre asıl mesele değil.
    en: Confidence that the new instruments had spread risk led everyone to take on more. The villains are "a distraction".
  - id: q30
    skill: reading
    passage: To point out that the ban on split infinitives has no basis in history and does nothing for clarity is to mistake its purpose, and the stickler is right to be unmoved. A rule that made sense could be worked out by anybody. It is exactly because this one must be expensively acquired that it does its job, which was never to help the reader understand the writer, but to help him place her.
    prompt: According to the linguist, what does observing the rule against split infinitives reveal about a writer?
    answer: her social background
    distractors:
      - her concern for the reader
      - her fear of criticism
      - her approximate age
    tr: Yazara göre kural anlaşılırlığa değil, kimin "bizden" olduğunu göstermeye yarıyor.
    en: "The rule serves as a shibboleth: it shows who has had a certain schooling."
  - id: q31
    skill: reading
    passage: The bride's father, a great bear of a man who made his fortune in gravel, had laid on too lavish a spread for the groom's people, who winced at the swans and thought the tiara gauche. They themselves came frayed at the cuff, in a car held together by string, and with some forty thousand acres among them. It takes generations to learn to shout so quietly, and I doubt that the swans cost half as much effort.
    prompt: How does the columnist view the old families' disdain for display?
    answer: as a display that takes more work than their host's
    distractors:
      - as a display that takes more money than their host's
      - as a cover for their envy of their host's fortune
      - as a cover for the loss of their ancestral land
    tr: Yıpranmış ceket de bir gösteriştir (to shout so quietly); yazara göre kuğular bunun yarısı kadar bile emek istememiştir.
    en: The frayed cuff is a way to "shout quietly", and the writer doubts that the swans cost half as much effort.
  - id: q32
    skill: reading
    passage: Each time a machine masters some feat once deemed the hallmark of thought, skeptics declare that the feat, qua feat, never required thought at all, and are charged with moving the goalposts. Move them we do. But inasmuch as the tests were only ever conjectures about what cognition involves, to revise one on seeing it passed by mere brute calculation is no more cheating than it is cheating to redraw a map on reaching the coast.
    prompt: How does the philosopher regard the habit of changing the tests for machine thought?
    answer: as legitimate, since the tests were merely provisional
    distractors:
      - as legitimate, since the machines had been fed the answers
      - as evasive, since the tests had been agreed in advance
      - as futile, since thought cannot be tested at all
    tr: Ölçütlerin değiştiğini kabul ediyor, ama bunu hile değil, öğrenme sayıyor.
    en: She admits that the tests have changed, but regards this as learning, not cheating.
  - id: q33
    skill: reading
    passage: I returned to find the cove at once thriving and extinct, what with the smoothie bars and the fishermen mending, for tips, nets that had never been wet. I was by turns indignant and bereft, and had half composed a lament on the commodifying of the pristine when I noticed, laminated beside the cash register, the article in which the place was first pronounced off the beaten track. It was, I thought, rather well written. I had forgotten what a young face they printed above my name.
    prompt: What does the travel writer reveal about the article on display at the cove?
    answer: She admired its prose, and it was her own.
    distractors:
      - She winced at its prose, and it was her own.
      - She admired its prose, and it was a rival's.
      - She winced at its prose, and it was a rival's.
    tr: Yazıyı beğeniyor; adının üstündeki genç yüz ise koyu ünlü edip bozan bu yazıyı kendisinin yazdığını gösteriyor.
    en: She finds it well written, and the face above her name shows that she wrote the piece that spoiled the cove.
  - id: q34
    skill: reading
    passage: I am not the least bit squeamish about how Mr. Voss came by his money; few fortunes would survive inspection. Nor has he so much as hinted at a condition, much less stipulated one. He has no need to. A gift amounting to a third of our budget, renewable each year at his pleasure, will see to it that we anticipate his wishes without his ever having to lift a finger.
    prompt: What position does the trustee take on the donation?
    answer: No terms have been suggested, but its renewal would breed deference.
    distractors:
      - No terms have been suggested, but its origin would bring disgrace.
      - Terms have been quietly implied, and its renewal would breed deference.
      - Terms have been quietly implied, and its origin would bring disgrace.
    tr: Paranın kaynağını dert etmiyor, bağışçı da hiçbir şart ima etmemiş; asıl kaygısı, her yıl yenilenen bağışın kurumu minnet altında bırakması.
    en: The source does not worry her, and no condition has been hinted at. She fears being beholden to an annual gift.
  - id: q35
    skill: reading
    passage: Nothing in the original has Professor Lane omitted, and nothing added; every pomegranate is present and accounted for. Would that the poem were. Ms. Aydin, who turns the nightingale into a thrush and mislays an entire couplet, would be failed by any examiner, and rightly. Yet it is in her cadences, and hers alone, that a reader without Turkish will catch his breath at the very place where a reader in Istanbul does.
    prompt: Which translation of the poem does the critic prefer, and why?
    answer: Aydin's, for its effect despite its liberties
    distractors:
      - Lane's, for its effect despite its liberties
      - Aydin's, for its fidelity despite its flatness
      - Lane's, for its fidelity despite its flatness
    tr: Lane'in sözcüğü sözcüğüne çevirisi her şeyi aktarıp şiiri yitirmiş; Aydin'in serbest çevirisi ise aynı etkiyi uyandırıyor.
    en: Lane's verbatim version keeps everything but the poem, while Aydin's free one recreates its effect.
  - id: q36
    skill: reading
    passage: The location is nothing short of superb, and demand in the region anything but meager. Even the conference wing, white elephant though it is, could be borne. I have looked for an external cause commensurate with losses on this scale, and should have been glad to find one. There is, in short, nothing wrong with the Bellevue that would survive the appointment of a general manager with a different surname from yours.
    prompt: What is the consultant's message to the family?
    answer: An outsider must take charge; the conference wing is bearable.
    distractors:
      - An outsider must take charge; the conference wing has to close.
      - A relative must take charge; the conference wing is bearable.
      - A relative must take charge; the conference wing has to close.
    tr: Konum ve talep iyi, konferans kanadının yükü de taşınabilir; sorun, genel müdürün aileden biri olması.
    en: Even the conference wing "could be borne". The problems would end with a manager from outside the family.
  - id: q37
    skill: grammar
    prompt: She rang the supplier nine times before lunch; she is nothing ___ persistent.
    answer: if not
    distractors:
      - but not
      - unless
      - if ever
    tr: '"Nothing if not + sıfat", "her şeyden önce, son derece" anlamında bir vurgudur.'
    en: '"Nothing if not" with an adjective means extremely.'
  - id: q38
    skill: grammar
    prompt: I shall spare you the details. ___ it to say that the ambassador has not been invited back.
    answer: Suffice
    distractors:
      - Suffices
      - Sufficient
      - Sufficing
    tr: '"Suffice it to say" kalıplaşmış bir istek kipidir; fiil yalın kalır.'
    en: '"Suffice it to say" is a fixed subjunctive with the base form.'
  - id: q39
    skill: grammar
    prompt: Long gone ___ when a porter could retire on his tips.
    answer: are the days
    distractors:
      - the days are
      - is the days
      - have the days
    tr: Öne alınan tümleçten sonra be, çoğul öznenin önüne geçer ve ona uyar.
    en: After a fronted complement, "be" precedes the plural subject and agrees with it.
  - id: q40
    skill: grammar
    prompt: The balance shall be paid by March 1, ___ which the booking shall be deemed canceled.
    answer: failing
    distractors:
      - missing
      - save
      - defaulting
    tr: Hukuk dilinde "aksi takdirde" failing which ile söylenir.
    en: In legal English, "failing which" means if that does not happen.
  - id: q41
    skill: grammar
    prompt: A few yards farther to port and we ___ the reef that night.
    answer: would have struck
    distractors:
      - had been striking
      - will have struck
      - must have been struck
    tr: '"İsim öbeği + and" örtük bir geçmiş koşuldur; sonucu would have ile kurulur.'
    en: The phrase before "and" is an implied past condition, so the result takes "would have".
  - id: q42
    skill: grammar
    prompt: I read the manual twice and was ___ the wiser for it.
    answer: none
    distractors:
      - neither
      - "no"
      - nor
    tr: '"None the + karşılaştırma", "hiç de daha ... değil" demektir.'
    en: The pattern is "none the" with a comparative.
  - id: q43
    skill: grammar
    prompt: He is no more a qualified surgeon ___ I am the Queen of Sheba.
    answer: than
    distractors:
      - as
      - that
      - but
    tr: '"No more X than Y", iki önermenin de aynı ölçüde yanlış olduğunu söyler.'
    en: '"No more X than Y" says that both are equally untrue.'
  - id: q44
    skill: grammar
    prompt: '"Not all of the samples were contaminated" is contradicted by which statement?'
    answer: None of the samples escaped contamination.
    distractors:
      - Only some of the samples were contaminated.
      - All but two of the samples were contaminated.
      - Not a few of the samples were contaminated.
    tr: '"Not all" en az bir örneğin temiz olduğunu söyler; bununla yalnızca hepsinin kirlendiği önermesi çelişir.'
    en: '"Not all" means that at least one was clean. Only the claim that none escaped denies that.'
  - id: q45
    skill: grammar
    prompt: Fool ___ I was, I signed without reading the second page.
    answer: that
    distractors:
      - who
      - what
      - which
    tr: '"İsim + that I was" kişinin kendini nitelediği kalıplaşmış bir yapıdır.'
    en: The fixed frame is a noun followed by "that I was".
  - id: q46
    skill: grammar
    prompt: He left his savings, such ___ were, to the seamen's mission.
    answer: as they
    distractors:
      - that they
      - as it
      - like they
    tr: '"Such as they were", "az da olsa, olduğu kadarıyla" demektir; savings çoğuldur.'
    en: '"Such as they were" signals that they were meager. Savings is plural.'
  - id: q47
    skill: grammar
    prompt: Who do you suppose ___ the memo to the press?
    answer: leaked
    distractors:
      - that leaked
      - did he leak
      - he leaked
    tr: Soru sözcüğü yan cümlenin öznesiyse "that" ya da ikinci bir özne kullanılamaz.
    en: When "who" is the subject of the embedded clause, neither "that" nor another subject can appear.
  - id: q48
    skill: grammar
    prompt: With two lawsuits pending, the company can ___ afford another scandal.
    answer: ill
    distractors:
      - sick
      - poor
      - hard
    tr: '"Can ill afford", bir şeyi kaldıracak durumda olmamak demektir.'
    en: '"Can ill afford" means "is in no position to bear".'
  - id: q49
    skill: grammar
    prompt: One cannot but ___ the forger's patience.
    answer: admire
    distractors:
      - to admire
      - admiring
      - be admired
    tr: '"Cannot but" yalın fiil alır ve "-memek elde değil" demektir.'
    en: '"Cannot but" takes the bare infinitive.'
  - id: q50
    skill: grammar
    prompt: It need ___ be said that the duchess did not carry her own luggage.
    answer: hardly
    distractors:
      - hardly to
      - not to
      - scarcely to
    tr: Kip fiili olarak "need", "hardly" ile birlikte "to" almadan kullanılır.
    en: As a modal, "need" combines with "hardly" and a bare infinitive.
  - id: q51
    skill: grammar
    prompt: The steward ___ through the crowd to reach the injured child.
    answer: elbowed his way
    distractors:
      - elbowed the way
      - elbowed him a way
      - elbowed himself his way
    tr: Bu yapı fiil + iyelik + way + yön biçiminde kurulur.
    en: The construction consists of a verb, a possessive, "way" and a direction.
  - id: q52
    skill: grammar
    prompt: They spoke in whispers lest the patient ___ them.
    answer: overhear
    distractors:
      - would not overhear
      - to overhear
      - not overhear
    tr: Lest zaten "-mesin diye" demektir; ardından olumsuzluk eki olmadan yalın fiil gelir.
    en: Lest already contains the negative idea and takes the subjunctive.
  - id: q53
    skill: grammar
    prompt: Every complaint, ___ it trivial or grave, is read by the captain.
    answer: be
    distractors:
      - whether
      - is
      - being
    tr: '"Be it ... or ...", "ister ... ister ... olsun" anlamındaki istek kipidir.'
    en: '"Be it ... or ..." is a subjunctive meaning whether it is.'
  - id: q54
    skill: grammar
    prompt: It was far too grand ___ for so modest a couple.
    answer: a wedding
    distractors:
      - wedding
      - the wedding
      - of wedding
    tr: "Too + sıfattan sonra belirsiz artikel gelir: too grand a wedding."
    en: After "too" and an adjective, the indefinite article precedes the noun.
  - id: q55
    skill: grammar
    prompt: ___ all his bluster, he has never actually fired anyone.
    answer: For
    distractors:
      - By
      - At
      - Though
    tr: '"For all + isim", "-e rağmen" demektir.'
    en: '"For all" with a noun means despite.'
  - id: q56
    skill: grammar
    prompt: The restaurant will open on Friday, come what ___.
    answer: may
    distractors:
      - can
      - shall
      - comes
    tr: '"Come what may", "ne olursa olsun" anlamında kalıplaşmıştır.'
    en: '"Come what may" is the fixed phrase for whatever happens.'
  - id: q57
    skill: grammar
    prompt: The ease with which guests who have never held the necessary permits obtain cabins on our ships ___ now being investigated.
    answer: is
    distractors:
      - are
      - were
      - have
    tr: Öznenin çekirdeği tekil ease sözcüğüdür; aradaki çoğul isimler fiili etkilemez.
    en: The head of the subject is the singular "ease", not the plural nouns after it.
  - id: q58
    skill: grammar
    prompt: Short ___ the entire crew, there is little that the company can do to end the dispute.
    answer: of replacing
    distractors:
      - to replace
      - from replacing
      - of replace
    tr: '"Short of + -ing", "-meyi saymazsak" demektir.'
    en: '"Short of" with -ing means without going as far as.'
  - id: q59
    skill: grammar
    prompt: "In strictly formal usage: The prize will go to ___ the judges believe has shown the most promise."
    answer: whoever
    distractors:
      - whomever
      - whom
      - whosever
    tr: Zamir "has shown" fiilinin öznesidir; to edatı ve araya giren "the judges believe" bunu değiştirmez.
    en: The pronoun is the subject of "has shown", despite the preposition "to" and the inserted "the judges believe".
  - id: q60
    skill: grammar
    prompt: The brochure would ___ us believe that it never rains on the island.
    answer: have
    distractors:
      - get
      - want
      - like
    tr: '"Would have us believe", inanmamızı istediği ama kuşkulu bir iddiayı aktarır.'
    en: '"Would have us believe" introduces a claim that the speaker doubts.'
  - id: q61
    skill: grammar
    prompt: The seals on the container appear to have been ___.
    answer: tampered with
    distractors:
      - tampered
      - tampering with
      - tampered with them
    tr: Edatlı fiil edilgen olunca edat sonda kalır ve nesne tekrarlanmaz.
    en: In a prepositional passive, the preposition stays and the object is not repeated.
  - id: q62
    skill: grammar
    prompt: The dining room was paneled in walnut, as ___ the flagship of the line.
    answer: befitted
    distractors:
      - it befitted to
      - was befitted
      - befitted to
    tr: As cümleciğinde özne bulunmaz ve befit edatsız nesne alır.
    en: This as-clause has no subject, and befit takes a direct object.
  - id: q63
    skill: grammar
    prompt: The general advanced rather farther than ___ prudent.
    answer: was
    distractors:
      - it
      - he was being
      - did
    tr: 'Than cümleciğinde özne düşer: "than was prudent".'
    en: 'The than-clause has no subject: "than was prudent".'
  - id: q64
    skill: grammar
    prompt: He walked out without so ___ as a glance at his benefactor.
    answer: much
    distractors:
      - little
      - far
      - long
    tr: '"Without so much as", "... bile olmadan" demektir.'
    en: '"Without so much as" means without even.'
  - id: q65
    skill: grammar
    prompt: ___ with the strike and the heat wave, it has been a wretched season.
    answer: What
    distractors:
      - How
      - Such
      - Which
    tr: '"What with A and B" birkaç nedeni birlikte sıralar.'
    en: '"What with" lists several causes together.'
  - id: q66
    skill: grammar
    prompt: ___ that I had listened to her while there was still time!
    answer: Would
    distractors:
      - Should
      - May
      - Might
    tr: Eski ve edebî "would that", "keşke" demektir.
    en: The literary "would that" means if only.
  - id: q67
    skill: vocabulary
    prompt: After a ___ handshake and two words of welcome, our host forgot that we existed.
    answer: perfunctory
    distractors:
      - protracted
      - painstaking
      - fastidious
    tr: Perfunctory, âdet yerini bulsun diye yapılan demektir.
    en: A perfunctory act is done as a mere formality, without care.
  - id: q68
    skill: vocabulary
    prompt: The new owners have removed every last ___ of the hotel's former elegance.
    answer: vestige
    distractors:
      - vestibule
      - edifice
      - harbinger
    tr: Vestige, yok olmuş bir şeyden kalan iz demektir.
    en: A vestige is a remaining trace of something that has gone.
  - id: q69
    skill: vocabulary
    prompt: The reporting duties proved so ___ that two clerks had to be hired to cope with them.
    answer: onerous
    distractors:
      - odorous
      - ephemeral
      - opulent
    tr: Onerous, ağır ve külfetli demektir.
    en: Onerous duties are heavy and burdensome.
  - id: q70
    skill: vocabulary
    prompt: After twenty years of not speaking, the brothers finally agreed to bury the ___.
    answer: hatchet
    distractors:
      - gauntlet
      - cleaver
      - olive branch
    tr: '"Bury the hatchet" barışmak demektir.'
    en: To bury the hatchet is to end a quarrel.
  - id: q71
    skill: vocabulary
    prompt: Ridiculed for years for her warnings, she was ___ when the dam failed exactly as she had predicted.
    answer: vindicated
    distractors:
      - indemnified
      - placated
      - condoned
    tr: Vindicate, haklı çıkarmak demektir.
    en: To be vindicated is to be proved right after being doubted.
  - id: q72
    skill: vocabulary
    prompt: "The captain does not ___ words: he told us that the drill was a disgrace."
    answer: mince
    distractors:
      - grind
      - chop
      - shred
    tr: '"Not mince words", sözünü sakınmamak demektir.'
    en: Someone who does not mince words speaks bluntly.
  - id: q73
    skill: vocabulary
    prompt: Rudeness we can tolerate, but spitting at a waiter is beyond the ___.
    answer: pale
    distractors:
      - brink
      - helm
      - hatch
    tr: '"Beyond the pale", kabul edilebilir sınırların dışında demektir.'
    en: Behavior that is beyond the pale is wholly unacceptable.
  - id: q74
    skill: vocabulary
    prompt: It is ___ of the minister to feign surprise at a report that she herself commissioned and read.
    answer: disingenuous
    distractors:
      - ingenuous
      - disinterested
      - unequivocal
    tr: Disingenuous, bilmiyormuş gibi davranan, samimiyetsiz demektir.
    en: It is disingenuous to pretend to know less than one does.
  - id: q75
    skill: vocabulary
    prompt: The wristwatch on a Roman soldier is the film's most glaring ___.
    answer: anachronism
    distractors:
      - aphorism
      - allegory
      - affectation
    tr: Ait olmadığı bir döneme yerleştirilen şey anachronism'dir.
    en: An anachronism is something placed in the wrong period.
  - id: q76
    skill: vocabulary
    prompt: The captain never authorized the crew's card games, but his silence was taken as ___ approval.
    answer: tacit
    distractors:
      - taciturn
      - verbatim
      - tactile
    tr: Tacit, dile getirilmeden anlaşılan demektir; taciturn az konuşan kişiyi niteler.
    en: Tacit approval is unspoken. Taciturn describes a person who says little.
  - id: q77
    skill: vocabulary
    prompt: With a recession looming, hotel groups are ___ down the hatches.
    answer: battening
    distractors:
      - battering
      - buttoning
      - hoisting
    tr: '"Batten down the hatches", zor günlere hazırlanmak demektir.'
    en: To batten down the hatches is to prepare for trouble.
  - id: q78
    skill: vocabulary
    prompt: He had no ___ about reading his rival's mail, and slept perfectly well afterward.
    answer: qualms
    distractors:
      - foibles
      - caveats
      - vicissitudes
    tr: '"Have no qualms about", hiç vicdan rahatsızlığı duymamak demektir.'
    en: To have no qualms is to feel no moral unease.
  - id: q79
    skill: vocabulary
    prompt: The new assistant tried to ___ himself with the director by laughing at all her jokes.
    answer: ingratiate
    distractors:
      - infatuate
      - gratify
      - acquiesce
    tr: '"Ingratiate oneself with", birinin gözüne girmeye çalışmak demektir.'
    en: To ingratiate oneself with someone is to seek favor by pleasing them.
  - id: q80
    skill: vocabulary
    prompt: To advertise the liner as unsinkable was an act of sheer ___ that fate soon punished.
    answer: hubris
    distractors:
      - aplomb
      - stoicism
      - austerity
    tr: Hubris, yıkıma götüren aşırı kibirdir.
    en: Hubris is the excessive pride that leads to a fall.
  - id: q81
    skill: vocabulary
    prompt: Management remained ___, refusing to yield on even the smallest point.
    answer: intransigent
    distractors:
      - intransitive
      - conciliatory
      - incipient
    tr: Intransigent, uzlaşmaya yanaşmayan demektir.
    en: An intransigent party refuses to compromise.
  - id: q82
    skill: vocabulary
    prompt: At low tide the pools ___ with tiny crabs and shrimp.
    answer: teem
    distractors:
      - ebb
      - wane
      - wallow
    tr: '"Teem with", bir şeyle kaynamak demektir.'
    en: A place that teems with creatures is full of them.
  - id: q83
    skill: vocabulary
    prompt: Having mocked the plan in public, he had to eat humble ___ when it succeeded.
    answer: pie
    distractors:
      - cake
      - bread
      - herring
    tr: '"Eat humble pie", yanıldığını kabul edip özür dilemek zorunda kalmaktır.'
    en: To eat humble pie is to admit, with embarrassment, that you were wrong.
  - id: q84
    skill: vocabulary
    prompt: A lifelong minimalist, the architect ___ ornament of any kind.
    answer: eschews
    distractors:
      - espouses
      - ensues
      - emulates
    tr: Eschew, bir şeyden ilke olarak uzak durmak demektir.
    en: To eschew something is to avoid it on principle.
  - id: q85
    skill: vocabulary
    prompt: The groom has a well-known ___ for loud shirts and slow horses.
    answer: penchant
    distractors:
      - pendant
      - panacea
      - quandary
    tr: '"A penchant for", bir şeye düşkünlük demektir.'
    en: A penchant for something is a particular liking for it.
  - id: q86
    skill: vocabulary
    prompt: Two independent witnesses came forward to ___ her account, and the jury believed it.
    answer: corroborate
    distractors:
      - collaborate
      - exonerate
      - acquit
    tr: Corroborate, bir ifadeyi başka kanıtla doğrulamaktır.
    en: To corroborate an account is to support it with further evidence.
  - id: q87
    skill: vocabulary
    prompt: The document ___ to be a letter from Napoleon, but the paper was made in 1950.
    answer: purports
    distractors:
      - posits
      - debunks
      - stipulates
    tr: '"Purport to be", öyle olduğu iddiasını taşımak demektir.'
    en: To purport to be something is to claim to be it, perhaps falsely.
  - id: q88
    skill: vocabulary
    prompt: She paid for her own studies so as not to be ___ to anyone.
    answer: beholden
    distractors:
      - beheld
      - bereft
      - begrudged
    tr: '"Beholden to", birine minnet borcu altında demektir.'
    en: To be beholden to someone is to owe them for a favor.
  - id: q89
    skill: vocabulary
    prompt: The salary will be ___ with the successful candidate's experience.
    answer: commensurate
    distractors:
      - commiserate
      - incumbent
      - attuned
    tr: '"Commensurate with", "… ile orantılı" demektir.'
    en: Commensurate with means in proportion to.
  - id: q90
    skill: vocabulary
    prompt: After twelve arduous years, her plan for a maritime academy has at last come to ___.
    answer: fruition
    distractors:
      - posterity
      - provenance
      - attrition
    tr: '"Come to fruition", meyvesini vermek, gerçekleşmek demektir.'
    en: A plan that comes to fruition is finally realized.
