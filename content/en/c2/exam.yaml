questions:
  - id: q1
    skill: listening
    audioText: Mr. Dale was nothing if not punctual, and I can't say his handwriting was ever less than legible. Of his eleven years' contribution to our strategy, I need say no more.
    prompt: Which of these does the referee actually assert about Mr. Dale?
    answer: What he wrote could always be read.
    distractors:
      - He was always decently dressed.
      - He kept his desk in perfect order.
      - He had no hand in the firm's strategy.
    tr: "\"I can't say ... ever less than legible\" yazısının hep okunaklı olduğunu söyler. Strateji hakkında ise bilerek hiçbir şey söylenmez."
    en: '"Never less than legible" means always readable. About strategy the referee pointedly asserts nothing.'
  - id: q2
    skill: listening
    audioText: Far be it from me to dispute my opponent's export figures, which may be impeccable. Be that as it may, in a debate on soil erosion they are the reddest of herrings.
    prompt: What does the debater say about his opponent's figures?
    answer: They may be quite accurate.
    distractors:
      - They may be the latest available.
      - They come from a reputable source.
      - They undermine her own case.
    tr: Rakamların kusursuz olabileceğini kabul ediyor; itirazı konuyla ilgisiz olmaları ("red herring").
    en: He grants that they "may be impeccable". His objection is that they are irrelevant.
  - id: q3
    skill: listening
    audioText: The charterer shall make good all damage within thirty days, save insofar as it results from weather, failing which the owner may terminate this agreement without further notice.
    prompt: What follows under this clause if the charterer leaves damage from a loading accident unrepaired for six weeks?
    answer: The owner may terminate without warning.
    distractors:
      - The owner may terminate after giving notice.
      - The owner may repair it at the charterer's cost.
      - The owner acquires no right to terminate.
    tr: Tek istisna hava koşullarından doğan hasardır. Otuz gün geçince gemi sahibi ayrıca bildirimde bulunmadan sözleşmeyi feshedebilir.
    en: Only weather damage is excepted. After thirty days the owner may terminate "without further notice".
  - id: q4
    skill: listening
    audioText: To have cleared that shoal, the pilot would have had to have known what no chart then showed. Only with hindsight does the minute he spent confirming his position look culpable.
    prompt: What do we learn about the pilot's conduct before the accident?
    answer: He took some time to verify where he was.
    distractors:
      - He slowed down to wait for assistance.
      - He briefly handed over to a colleague.
      - He relied on a chart that he knew to be old.
    tr: Kılavuz kaptan konumunu doğrulamak için bir dakika harcamış; bu ancak sonradan bakınca kusur gibi görünüyor.
    en: He spent a minute confirming his position, which looks culpable "only with hindsight".
  - id: q5
    skill: listening
    audioText: Oh, nobody's being dismissed. They're being released into the wider talent ecosystem, so to speak. All forty of them, by Friday, with a security guard on hand to assist the attrition.
    prompt: What does the speaker imply about the forty employees?
    answer: They will be gone within days.
    distractors:
      - They will be let go in stages.
      - They will be rehired as contractors.
      - They will be pressed into resigning.
    tr: 'Süslü sözlerin ardındaki gerçek: kırk kişinin hepsi cumaya kadar işten çıkarılacak.'
    en: Behind the euphemisms, all forty are being dismissed by Friday.
  - id: q6
    skill: listening
    audioText: I grant that she didn't put a finger wrong, and at fifteen, too. But I was none the more moved for that, and all the swaying struck me as more histrionic than heartfelt.
    prompt: What does the judge concede about the young musician?
    answer: Her accuracy was notable for her age.
    distractors:
      - Her feeling for the music was genuine.
      - Her stage presence was beyond her years.
      - Her choice of piece was courageous.
    tr: On beş yaşında tek hata yapmadığını kabul ediyor; duygusunu ise yapmacık buluyor.
    en: She "didn't put a finger wrong, and at fifteen, too". Her feeling struck the judge as histrionic.
  - id: q7
    skill: listening
    audioText: You will appreciate, sir, that since my staff fall so far short of your standards, it would be unkind to detain you. Might I suggest that eleven would be a convenient hour for the car?
    prompt: What has the guest evidently been doing?
    answer: finding fault with the employees
    distractors:
      - disturbing the other guests at night
      - putting off settling his account
      - outstaying his reservation
    tr: Müdür, personeli beğenmeyen misafiri kibar bir dille otelden çıkarıyor.
    en: '"My staff fall so far short of your standards" echoes his complaints, and the manager is politely expelling him.'
  - id: q8
    skill: listening
    audioText: I'm not sending the thesis back because the sample is small; not all small samples mislead. Had you not cherry-picked which trials to report, we'd be drinking to your doctorate now.
    prompt: Why is the examiner returning the thesis?
    answer: Some results were left out.
    distractors:
      - The conclusions were overstated.
      - The hypothesis was changed afterward.
      - The sample was not random.
    tr: Olumsuzluk reddi değil, gerekçeyi kapsıyor; asıl neden verilerin seçilerek kullanılması.
    en: The negation applies to the reason, not the rejection. The real fault is cherry-picking.
  - id: q9
    skill: listening
    audioText: The chief was never one to use a word where a nod would do. When, fool that I was, I wrecked a pump, he logged it as his own error and never alluded to it.
    prompt: What did the chief engineer do after the pump was wrecked?
    answer: He entered a false account in the records.
    distractors:
      - He repaired it overnight without a word.
      - He made the speaker rebuild it unaided.
      - He alluded to it only once, years later.
    tr: Hatayı kayıtlara kendi hatası olarak geçirmiş ve bir daha sözünü etmemiş.
    en: He logged the speaker's error as his own and never mentioned it.
  - id: q10
    skill: listening
    audioText: "Minister, you've prevaricated for ten minutes and offered us a junior clerk as a scapegoat. So let me ask again: who do you suppose told him that the report had better not see daylight?"
    prompt: What does the interviewer accuse the minister of doing during the interview?
    answer: shifting the blame onto a subordinate
    distractors:
      - feigning ignorance of the report
      - hiding behind an ongoing inquiry
      - contradicting an earlier statement
    tr: '"Offered us a junior clerk as a scapegoat": bakan suçu bir memura yüklemiş.'
    en: The minister has "offered us a junior clerk as a scapegoat".
  - id: q11
    skill: listening
    audioText: The provenance is faultless, and we can ill afford to lose the sale. Yet, faced with a word coined fifty years after the author's death, I cannot but draw the obvious conclusion.
    prompt: What does the expert say about the manuscript?
    answer: Its ownership history is beyond reproach.
    distractors:
      - Its handwriting is wholly convincing.
      - Its paper is of the right period.
      - Its ink postdates the author's death.
    tr: '"The provenance is faultless": geçmişi kusursuz. Sahte olduğunu gösteren, sonradan türetilmiş bir sözcük.'
    en: '"The provenance is faultless." It is a word coined later that shows it to be a forgery.'
  - id: q12
    skill: listening
    audioText: Harris fancies he's masterminding this little gambit. It hasn't dawned on him who's been nudging him up the board, or how cheerfully she'll sacrifice him once the chairman's been ousted.
    prompt: What does the speaker take for granted?
    answer: that the chairman is going to lose his position
    distractors:
      - that Harris knows more than he lets on
      - that the chairman has seen through the plot
      - that Harris will end up on the board
    tr: "\"Once the chairman's been ousted\" başkanın devrileceğini varsayar. \"Board\" burada satranç tahtasıdır."
    en: "\"Once the chairman's been ousted\" presupposes his fall. The \"board\" is a chessboard."
  - id: q13
    skill: listening
    audioText: The hatch had worked itself loose, and the next lurch knocked me flat. With the hoist jammed solid, there was nothing for it but to claw my way forward, rivet by rivet.
    prompt: What threw the speaker to the deck?
    answer: a sudden movement of the vessel
    distractors:
      - a sudden gust of wind
      - a blow from the loose hatch
      - a wave breaking over the side
    tr: '"The next lurch knocked me flat": onu geminin ani yalpası devirmiş.'
    en: A "lurch" is a sudden roll of the ship, and it knocked him flat.
  - id: q14
    skill: listening
    audioText: About this patient, be the odds what they may, I haven't a qualm, nor do I see anything intrinsically wrong in the procedure. I vote no only lest today's mercy become tomorrow's routine.
    prompt: How do this patient's chances bear on the board member's vote?
    answer: They play no part in it whatsoever.
    distractors:
      - They are too slim to justify the risk.
      - They make him regret having to vote no.
      - They persuade him to make an exception.
    tr: '"Be the odds what they may": hastanın şansı kararını etkilemiyor; ret oyunun tek nedeni emsal kaygısı.'
    en: '"Be the odds what they may" sets them aside. He votes no only for fear of a precedent.'
  - id: q15
    skill: listening
    audioText: Say what you will, the man could cook. But for all his genius, and try as I might to be grateful, no sauce was ever worth berating a child of sixteen until she fainted.
    prompt: What does the chef say about his own feelings toward his former teacher?
    answer: He has made a vain effort to feel thankful.
    distractors:
      - He has made a vain effort to despise him.
      - He fears that he has come to resemble him.
      - He is grateful in spite of everything.
    tr: '"Try as I might to be grateful": minnet duymaya çalışsa da ustasının zalimliğini affedemiyor.'
    en: "\"Try as I might to be grateful\" means that the effort fails in the face of the man's cruelty."
  - id: q16
    skill: listening
    audioText: Were you to see your way to restoring shore leave, I might conceivably be in a position to recommend suspending the stoppage. Short of abandoning the pay claim, that's as far as I can go.
    prompt: What does the union delegate want from the other side at this point?
    answer: permission for the crew to go ashore again
    distractors:
      - an improved offer on the pay claim
      - reinstatement of the suspended strikers
      - a form of words that saves his face
    tr: Kara izninin geri verilmesini istiyor; karşılığında greve ara verilmesini önerebilir.
    en: He asks them to restore shore leave, and might then recommend a pause in the strike.
  - id: q17
    skill: listening
    audioText: Nobody regrets more than I do that my remarks should have been so widely misconstrued, and if umbrage has been taken in some quarters, then that is, of course, a matter of profound sadness.
    prompt: What does the chief executive present as an established fact?
    answer: that a great many people misread the remarks
    distractors:
      - that some people were offended by the remarks
      - that the remarks were quoted out of context
      - that the remarks were clumsily worded
    tr: Yanlış anlaşılmayı olgu olarak sunuyor; alınganlığı ise "if" ile yalnızca olasılık sayıyor.
    en: The remarks "have been so widely misconstrued". Offense comes only after an "if".
  - id: q18
    skill: listening
    audioText: The niece would have us believe that he eschewed all company but hers in those last years. Well, she would say that, wouldn't she, with forty canvases and the will still in dispute?
    prompt: What has the niece claimed, according to the biographer?
    answer: that the painter shunned everyone except her
    distractors:
      - that the painter promised her forty canvases
      - that the painter was lucid to the very end
      - that the painter meant to change his will
    tr: '"Eschewed all company but hers": yeğenine göre ressam ondan başka kimseyle görüşmüyormuş.'
    en: She says that he "eschewed all company but hers", which the biographer doubts.
  - id: q19
    skill: listening
    audioText: The consignment can't be permitted to be unloaded until it's been inspected. And inspection, I'm officiously informed, is only allowed to be carried out on goods that have already been set down ashore.
    prompt: What does the speaker convey about the person who explained the rule?
    answer: The person was self-important about it.
    distractors:
      - The person was unaware of its absurdity.
      - The person was hinting at a bribe.
      - The person was speaking off the record.
    tr: '"Officiously", işgüzar ve kendini önemseyen bir tavırla demektir; "officially" ile karıştırmayın.'
    en: '"Officiously" means in a bossy, self-important way.'
  - id: q20
    skill: listening
    audioText: He who spills the wine may be forgiven, as may he who forgets it. But to hover, to fawn, to be seen to serve, is to present the guest with a bill for gratitude.
    prompt: What does the butler consider the worst fault in service?
    answer: making a display of one's attentiveness
    distractors:
      - presuming on a guest's friendliness
      - correcting a guest in front of others
      - letting a guest see that one is flustered
    tr: Ona göre hata bağışlanır; göze sokulan, yaltaklanan hizmet ise bağışlanmaz.
    en: He forgives slips, but not obsequious service that asks to be noticed.
  - id: q21
    skill: listening
    audioText: The cannon played their part, as did the allies' indifference. But they merely fixed the date. A treasury moribund for a century had settled the outcome, more surely than is generally allowed.
    prompt: What does the historian suggest about other accounts of the city's fall?
    answer: They underrate the state of its finances.
    distractors:
      - They underrate the effect of the cannon.
      - They treat the outcome as inevitable.
      - They are too lenient toward its allies.
    tr: '"More surely than is generally allowed": hazinenin payı genellikle küçümseniyor.'
    en: The treasury settled the outcome "more surely than is generally allowed".
  - id: q22
    skill: listening
    audioText: Rebalance the blood? Clinically proven, my foot. Not that it'll do your guests any injury, other than in the region of the wallet, but so much for your medical spa.
    prompt: What is the doctor's view of the product?
    answer: It will cost the guests money and do nothing else.
    distractors:
      - It may keep guests from seeking real treatment.
      - It works, but only because guests expect it to.
      - It has been tested, but only by its own makers.
    tr: '"My foot" iddiayı alayla reddeder; zararının ise yalnızca cüzdana olacağını söylüyor.'
    en: '"My foot" dismisses the claim, and he says that only the wallet will suffer.'
  - id: q23
    skill: listening
    audioText: Mom's better, since you ask. Not that you did. And no, I don't begrudge you the vacation. I'd have told you about her fall, had you called. Even once.
    prompt: What does the brother reveal?
    answer: He did not tell his sister about the accident.
    distractors:
      - He had to cancel a vacation of his own.
      - He left messages that his sister ignored.
      - He has been making light of their mother's state.
    tr: "\"I'd have told you ... had you called\": kız kardeşi hiç aramadığı için düşmeyi ona söylememiş."
    en: "\"I'd have told you about her fall, had you called\" means that he didn't tell her."
  - id: q24
    skill: listening
    audioText: Whether these tremors are harbingers of anything has yet to be established, and until such time as it is, I'd evacuate nobody. As for the big one, though, it's not if but when.
    prompt: What would make the seismologist consider an evacuation?
    answer: proof that the tremors foreshadow something
    distractors:
      - any further increase in the tremors' strength
      - a failure to establish the tremors' cause
      - a sudden pause in the current tremors
    tr: '"Until such time as it is": sarsıntıların bir şeyin habercisi olduğu kanıtlanana dek kimseyi tahliye etmez.'
    en: Nobody should be evacuated until it is established that the tremors are harbingers.
  - id: q25
    skill: reading
    passage: Gone are the orchestras, and scarcely less spectral is the staff. What remains is a rickety edifice whose proprietors, lacking the effrontery to call it patina, deploy a mobile grove of potted palms whenever a photographer is expected. The buckets on the grand staircase are whisked away with an alacrity that was never accorded to the gutters. Only the accounts, one gathers, let in more water than the roof.
    prompt: What does the writer suggest about the hotel's present owners?
    answer: They are struggling, and hide the damp from cameras.
    distractors:
      - They are struggling, and pass off neglect as charm.
      - They are prospering, and pass off neglect as charm.
      - They are prospering, and keep the damp out of sight.
    tr: Fotoğrafçı gelince rutubetin önüne palmiye konuyor; hesaplar da çatıdan beter su alıyor.
    en: Palms are moved in front of the damp for photographers, and the accounts leak worse than the roof.
  - id: q26
    skill: reading
    passage: The Charterer hereby irrevocably undertakes to indemnify the Owner against all claims brought by passengers, and the costs thereof, save insofar as the same arise from the gross negligence of the Owner or its servants. The Owner shall give notice of any such claim no later than the third business day thereafter, failing which it shall have no recourse hereunder.
    prompt: A passenger sues over a minor lapse by the Owner's crew, and the Owner gives notice a week later. Who pays?
    answer: the Owner, since the notice came too late
    distractors:
      - the Owner, since its own servants were at fault
      - the Charterer, for both the claim and its costs
      - the Charterer, for the claim but not for its costs
    tr: Hafif kusur tazminat kapsamındadır; ancak bildirim üç iş günü içinde yapılmadığı için donatan başvuru hakkını yitirir.
    en: A minor lapse would be covered, but notice was due within three business days, so the Owner has no recourse.
  - id: q27
    skill: reading
    passage: That the habit preceded the fortune is not in dispute; the authors have been scrupulous about dates. It seems merely not to have detained them that, by recruiting their leisurely breakfasters exclusively in the dining room of the Grand Hotel, they were unlikely to meet the many who dawdled their way to ruin. One combs even the footnotes in vain for the customary murmur of diffidence.
    prompt: Which criticism does the reviewer make of the breakfast study?
    answer: It may have a biased sample, and it offers no caveat at all.
    distractors:
      - It may have a biased sample, and it plays down its caveat.
      - It may have the causation backward, and it buries its caveat.
      - It may have the causation backward, and it offers no caveat.
    tr: Denekler yalnızca lüks bir otelin kahvaltı salonundan seçilmiş; çekince ise dipnotta bile yok.
    en: The subjects were all found in one grand hotel, and not even a footnote qualifies the claim.
  - id: q28
    skill: reading
    passage: So Harcourt was sorry, and had taken four pages to say so. Well, he should have them back by the morning post, without a word; what use had anyone for Harcourt's contrition? Really, it was a deliverance. Edmund strolled down to the corner, where it was now quite dark, and ascertained once more that the slot of the mailbox would not admit a hand beyond the wrist.
    prompt: What does the passage invite the reader to conclude about Edmund?
    answer: He regrets spurning an apology that he claims not to want.
    distractors:
      - He still hopes for an invitation that he claims not to want.
      - He regrets spurning an invitation that he claims not to want.
      - He still hopes for an apology that he claims not to want.
    tr: Edmund özür mektubunu geri çevirdiğine memnun olduğunu söylüyor ama postayı geri almanın yolunu arıyor.
    en: He tells himself that he was right to send back the apology, yet he wonders how to retrieve the envelope.
  - id: q29
    skill: reading
    passage: The conviction, fortified by a decade of burgeoning returns, that whatever the watchdogs had not forbidden must be innocuous was precisely what licensed the accumulation of risk; the much-maligned new instruments, which nobody trusted, were incidental. Even so, the edifice might have merely sagged. That it fell is owing to the handful of houses that, at the first tremor, took to falsifying their books.
    prompt: What is the economist's central point about the crash?
    answer: Faith in the regulators bred risk; misconduct then made it fatal.
    distractors:
      - Faith in new instruments bred risk; misconduct is a side issue.
      - Faith in new instruments bred risk; misconduct made it fatal.
      - Faith in the regulators bred risk; misconduct is a side issue.
    tr: Denetçilere duyulan güven riski büyütmüş; sarsıntıyı çöküşe çeviren ise defterlerdeki sahtecilik olmuş.
    en: Trust in the watchdogs licensed the risk, and falsified books turned a setback into ruin.
  - id: q30
    skill: reading
    passage: It is tempting to read the unsplit infinitive as a badge of breeding, or else of timidity, but the ban was drummed into duke and docker alike, and those who observe it do so without a flicker of anxiety. Then, within a decade, the schools let it drop. It does nothing for clarity and never did; what it does, as dependably as the rings of a felled oak, is date her.
    prompt: According to the linguist, what does observing the rule against split infinitives reveal about a writer?
    answer: her approximate age
    distractors:
      - her social background
      - her fear of criticism
      - her concern for the reader
    tr: Kural yalnızca belli bir dönemde herkese öğretildiği için, ona uymak yazarın kuşağını ele verir.
    en: The rule was drilled into rich and poor alike until it was dropped, so it dates the writer.
  - id: q31
    skill: reading
    passage: The bride's father, who made his fortune in gravel, had laid on too lavish a spread for the groom's people, who winced at the swans and thought the tiara gauche. They would not have his money as a gift, and I believe them. But their own grandfather kept peacocks, and the family's horror of ostentation can be dated with some precision to the week in which the last of its forty thousand acres went under the hammer.
    prompt: How does the columnist view the old families' disdain for display?
    answer: as a cover for the loss of their ancestral land
    distractors:
      - as a display that takes more work than their host's
      - as a cover for their envy of their host's fortune
      - as a way of keeping newcomers in their place
    tr: Aile gösterişi, toprakları elden gittikten sonra küçümsemeye başlamış; sadelik bir örtü.
    en: They discovered their distaste for display only when the last of their acres was sold.
  - id: q32
    skill: reading
    passage: Each time a machine masters some feat once deemed the hallmark of thought, skeptics declare that the feat, qua feat, never required thought at all, and liken themselves to mapmakers correcting a coastline. The comparison flatters them. Thought can be tested as well as anything else, and they had themselves stipulated what would count. One who discovers the flaw in a wager only upon losing it is not ordinarily called a cartographer.
    prompt: How does the philosopher regard the habit of changing the tests for machine thought?
    answer: as evasive, since the tests had been agreed in advance
    distractors:
      - as legitimate, since the tests were merely provisional
      - as legitimate, since the machines were fed the answers
      - as futile, since thought cannot be tested at all
    tr: Filozofa göre koşulları önceden kabul edip kaybedince değiştirmek, bahisten caymaktır.
    en: Having accepted the terms beforehand, the skeptics are like a gambler who won't pay.
  - id: q33
    skill: reading
    passage: I returned to find the cove at once thriving and extinct, what with the smoothie bars and the fishermen mending, for tips, nets that had never been wet. I had half composed a lament on the commodifying of the pristine when I noticed, laminated beside the cash register, the article that had done the damage. I searched it for one sentence I would not have given a finger to have written. For thirty years that man has been getting everywhere a month before me.
    prompt: What does the travel writer reveal about the article on display at the cove?
    answer: She admired its prose, and it was a rival's.
    distractors:
      - She admired its prose, and it was her own.
      - She winced at its prose, and it was her own.
      - She winced at its prose, and it was a rival's.
    tr: Yazı, hep kendisinden önce davranan bir meslektaşına ait ve yazar her cümlesini kıskanıyor.
    en: She would have given anything to write it, and it is by the man who always gets there first.
  - id: q34
    skill: reading
    passage: It is a single payment, so we need not fear being kept on a leash. Nor has Mr. Voss stipulated anything; he has merely found occasion, thrice, to wonder aloud how his nephew's application is faring. I could perhaps affect deafness. But few fortunes would survive inspection less well than his, and whatever we carve over the door, the public will read there the names of the men who died in his mines.
    prompt: What position does the trustee take on the donation?
    answer: Terms have been quietly implied, and its origin would bring disgrace.
    distractors:
      - No terms have been suggested, but its renewal would breed deference.
      - No terms have been suggested, but its origin would bring disgrace.
      - Terms have been implied, and its renewal would breed deference.
    tr: Voss yeğeninin başvurusunu anarak koşulunu sezdirmiş; servetinin kaynağı da kurumu lekeleyecek. Bağış tek seferlik.
    en: He keeps mentioning his nephew's application, and the source of the money would taint the institution. The gift is a single payment.
  - id: q35
    skill: reading
    passage: Ms. Aydin, who turns the nightingale into a thrush and mislays an entire couplet, has written a ravishing poem; would that it were the one on the facing page. Professor Lane has omitted nothing and added nothing, least of all music, and no reader will catch his breath at a line of it. Yet it is his plodding company, and his alone, that I would wish on anyone who had come to meet the poet rather than her interpreter.
    prompt: Which translation of the poem does the critic prefer, and why?
    answer: Lane's, for its fidelity despite its flatness
    distractors:
      - Aydin's, for its effect despite its liberties
      - Lane's, for its effect despite its liberties
      - Aydin's, for its fidelity despite its flatness
    tr: Eleştirmen, sönük de olsa şairin söylediğini aktaran Lane'in çevirisini seçiyor.
    en: Lane's version plods, but it alone gives the reader what the poet wrote.
  - id: q36
    skill: reading
    passage: The location is nothing short of superb, and demand in the region anything but meager. No hotel of this size, however, can go on feeding a white elephant like the conference wing. Three hired managers in succession have known as much and, having no stake beyond their next bonus, have held their tongues. There is little else wrong with the Bellevue that would survive the appointment of one who shared your surname.
    prompt: What is the consultant's message to the family?
    answer: A relative must take charge; the conference wing has to close.
    distractors:
      - An outsider must take charge; the conference wing is bearable.
      - An outsider must take charge; the conference wing must go.
      - A relative must take charge; the conference wing is bearable.
    tr: Danışman konferans kanadının kapatılmasını ve yönetimin yeniden aileden birine geçmesini öneriyor.
    en: The white elephant can't be kept, and the manager should share the family's surname.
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
