questions:
  - id: q1
    skill: listening
    audioText: Julian is arguably the most conscientious on the shortlist, and his rapport with guests is instant. Admittedly, there's something faintly smug about him that the team may find wearing.
    prompt: What does the speaker say in Julian's favor?
    answer: He takes great care over his work.
    distractors:
      - He is popular with the whole team.
      - He is modest about his abilities.
      - He stays calm with difficult guests.
    tr: '"Conscientious" işini özenle yapan demektir. Kendini beğenmişliği ise ekibi yorabilir.'
    en: '"Conscientious" means careful and thorough. His smugness may tire the team.'
  - id: q2
    skill: listening
    audioText: Had we been notified sooner, madam, adjoining suites would have posed no difficulty. Should a pair become free, we will move you, and the upgrade will be complimentary.
    prompt: What does the hotel undertake to do?
    answer: rehouse the guests at no cost if it can
    distractors:
      - upgrade one of the two rooms at once
      - refund the difference in the rate
      - hold adjoining suites from tomorrow
    tr: '"Should a pair become free": yan yana iki süit boşalırsa misafirler ücretsiz taşınacak.'
    en: If a pair becomes free, the guests will be moved and the upgrade will be complimentary.
  - id: q3
    skill: listening
    audioText: It's the lack of any respite that has taken its toll. My manager's forever phoning, but I can laugh that off, and the shifts are no longer than they were.
    prompt: What does the speaker say about his manager's calls?
    answer: He doesn't take them to heart.
    distractors:
      - They intrude on his days off.
      - They have become more frequent.
      - He has stopped answering them.
    tr: '"I can laugh that off": aramaları dert etmiyor. Onu yıpratan hiç ara verememek.'
    en: He can "laugh that off". What has worn him down is the lack of any break.
  - id: q4
    skill: listening
    audioText: I wasn't planning to haggle, and we're happy to order in bulk. I was just wondering whether there might be some leeway on when the invoice falls due.
    prompt: What is the buyer prepared to do?
    answer: purchase a large quantity
    distractors:
      - settle the invoice early
      - accept a later delivery
      - commit to a longer contract
    tr: '"Happy to order in bulk": toplu alıma razı. İstediği, ödeme vadesinde esneklik.'
    en: The buyer is "happy to order in bulk" and wants more time to pay.
  - id: q5
    skill: listening
    audioText: The departure of long-standing tenants is attributable less to the rent increases that followed refurbishment, or to the lure of the suburbs, than to the sheer upheaval of construction.
    prompt: According to the planner, what drove most residents away?
    answer: the building work itself
    distractors:
      - the rent increases that followed
      - the loss of a sense of community
      - the pressure from new landlords
    tr: '"Less to ... than to ..." kalıbında asıl neden sonda gelir: inşaatın yarattığı kargaşa.'
    en: 'In "less to ... than to ...", the main cause comes last: the upheaval of construction.'
  - id: q6
    skill: listening
    audioText: We were to have spent that August by the sea. The reasons are hazy now, but I would remember those weeks on my aunt's farm all my life.
    prompt: What do we learn about that childhood summer?
    answer: It was spent somewhere other than planned.
    distractors:
      - It was the family's last one by the sea.
      - It has almost faded from his memory.
      - It was the first of many on the farm.
    tr: '"Were to have spent" gerçekleşmemiş bir planı anlatır.'
    en: '"Were to have spent" describes a plan that was not carried out.'
  - id: q7
    skill: listening
    audioText: I'm not suggesting anyone was negligent, and the extinguishers can wait until June. I do insist, though, that the third floor not be occupied until the detectors are working.
    prompt: What is the auditor willing to leave until later?
    answer: dealing with the extinguishers
    distractors:
      - dealing with the exit signs
      - dealing with the detectors
      - dealing with the fire doors
    tr: Söndürücüler hazirana kadar bekleyebilir; üçüncü kat ise dedektörler çalışana dek boş kalmalı.
    en: The extinguishers "can wait until June". The third floor must be empty now.
  - id: q8
    skill: listening
    audioText: The long-awaited sequel has had some scathing reviews, only half deserved. The star's portrayal of the protagonist is riveting; it's the convoluted plot that sinks the movie.
    prompt: Which summary matches this critic's verdict?
    answer: gripping acting, overcomplicated story
    distractors:
      - gripping acting, predictable story
      - stunning effects, predictable story
      - clever story, miscast leading actor
    tr: '"Riveting" oyunculuğu över; "convoluted" olay örgüsünün fazla karmaşık olduğunu söyler.'
    en: The portrayal is "riveting", but the plot is "convoluted".
  - id: q9
    skill: listening
    audioText: Much as I sympathize with those who want the influx curbed, and tempting though higher docking fees may be, too many livelihoods are at stake for me to support either.
    prompt: What position does the port official take?
    answer: Ship numbers and charges should both be left as they are.
    distractors:
      - Ship numbers should fall, but charges should not rise.
      - Charges should rise, but ship numbers should not fall.
      - Ship numbers should fall, and charges should rise.
    tr: İki öneriye de hak veriyor ama çok kişinin geçimi söz konusu olduğu için ikisini de desteklemiyor.
    en: '"Much as" and "tempting though" only concede. Too many jobs are at stake for him "to support either".'
  - id: q10
    skill: listening
    audioText: There is alleged to have been a bribe. That the files went through the shredder is beyond dispute, and the mayor is rumored to be implicated.
    prompt: What does the editor treat as established fact?
    answer: Papers were destroyed.
    distractors:
      - Money changed hands.
      - The mayor was questioned.
      - A contract was awarded.
    tr: Yalnızca dosyaların imha edildiği kesin; ötekiler iddia.
    en: Only the shredding is "beyond dispute". The bribe is "alleged", and the mayor's part is "rumored".
  - id: q11
    skill: listening
    audioText: Served chilled, the orange wine is superb with duck, if a touch acidic. I'd keep it off the set menu, though; it's something of an acquired taste.
    prompt: What minor fault does the sommelier find in the wine?
    answer: It is slightly sharp.
    distractors:
      - It overpowers the duck.
      - It looks a little cloudy.
      - It goes dull when chilled.
    tr: '"If a touch acidic" şarabın biraz asitli olduğunu kabul eder.'
    en: '"If a touch acidic" concedes that it is slightly sharp.'
  - id: q12
    skill: listening
    audioText: I'd love to claim years of trial and error, but I owe the method whereby the joints lock to the boy I was training. Neither my old master nor any manual ever mentioned it.
    prompt: How did this craftsman arrive at his technique?
    answer: by picking it up from a junior
    distractors:
      - by taking apart an antique
      - by misreading an old manual
      - by correcting his master's mistake
    tr: Yöntemi, yetiştirdiği çırağa borçlu. "I'd love to claim", deneme yanılmayla bulmadığını gösterir.
    en: He owes it to "the boy I was training". "I'd love to claim" shows that it was not trial and error.
  - id: q13
    skill: listening
    audioText: It wasn't until they went through my locker that I confided in a friend and reported it. I'd resented the nickname for months, and the shifts were hardly fair.
    prompt: What finally made the cook complain?
    answer: Someone searched his things.
    distractors:
      - A friend urged him to speak up.
      - A younger cook got the same treatment.
      - His nickname was used in front of guests.
    tr: Bardağı taşıran damla dolabının karıştırılması olmuş.
    en: "\"It wasn't until\" marks the turning point: someone searched his locker. He had put up with the rest."
  - id: q14
    skill: listening
    audioText: I split my nest egg in two. The shares plummeted within weeks, and the gain on the gold, which was supposed to compensate, turned out to be negligible.
    prompt: How did the speaker's gold perform?
    answer: It went up, but only by a trivial amount.
    distractors:
      - It fell almost as sharply as the shares.
      - It made up for about half of the loss.
      - It soared just after being sold.
    tr: '"The gain ... turned out to be negligible": altın yok denecek kadar az kazandırmış.'
    en: The gain on the gold was "negligible".
  - id: q15
    skill: listening
    audioText: Daunting the ice wall certainly was, yet nothing tested my stamina like hauling our provisions, not even the descent or picking a way across the glacier.
    prompt: Which part of the expedition did the speaker find hardest?
    answer: dragging the supplies
    distractors:
      - crossing the glacier
      - waiting out the storms
      - coming back down
    tr: Dayanıklılığını asıl sınayan, erzakı çekerek taşımak (hauling our provisions) olmuş.
    en: To haul provisions is to drag supplies. He says that nothing else tested his stamina as much.
  - id: q16
    skill: listening
    audioText: There's no need to opt out of anything. Only after you've given consent is your location shared, and under no circumstances does health data leave the smartwatch.
    prompt: What does the speaker say about health data?
    answer: It is kept on the device in every case.
    distractors:
      - It is shared only with the user's consent.
      - It is shared unless the user opts out.
      - It is made anonymous before it is sent.
    tr: '"Under no circumstances": sağlık verisi saatten hiç çıkmaz. Onayla paylaşılan, konumdur.'
    en: '"Under no circumstances" does it leave the watch. Consent applies to location.'
  - id: q17
    skill: listening
    audioText: The fact that my daughter has become so self-conscious about her Turkish does trouble me. That she misses the odd nuance hardly matters; she gets by, accent and all.
    prompt: What does the father say about his daughter's Turkish?
    answer: It is good enough for her to manage.
    distractors:
      - It is better spoken than written.
      - It improves with each summer visit.
      - It has no trace of a foreign accent.
    tr: '"She gets by": aksanına rağmen idare ediyor. Babayı üzen, konuşurken çekinmesi.'
    en: '"She gets by, accent and all." What troubles him is that she is self-conscious.'
  - id: q18
    skill: listening
    audioText: Our doctor isolated the sick guests, and the captain chose to postpone the announcement. The port was alerted that evening. The cabins were then disinfected on my orders.
    prompt: Which piece of information does the spokesman leave out?
    answer: who informed the port authorities
    distractors:
      - who isolated the sick guests
      - who delayed the announcement
      - who had the cabins cleaned
    tr: 'Edilgen "the port was alerted" cümlesi limana kimin haber verdiğini söylemiyor. Öteki işlerin sorumluları belli: doktor, kaptan ve sözcünün kendisi.'
    en: The passive "the port was alerted" does not say who did it. The other actions are credited to the doctor, the captain and the speaker.
  - id: q19
    skill: listening
    audioText: My nephew shall have the orchard and my pocket watch. In the event of his emigrating, he shall relinquish the former, notwithstanding any improvements he has made.
    prompt: Under this will, what happens if the nephew moves abroad?
    answer: He loses the land but keeps the watch.
    distractors:
      - He loses the land but is paid for improvements.
      - He keeps the land if he has improved it.
      - He loses both the land and the watch.
    tr: '"The former" ilk sayılan şeyi, yani meyve bahçesini gösterir; "relinquish" ise vazgeçmek demektir. Saat onda kalır.'
    en: '"The former" is the first item named, the orchard, and to "relinquish" it is to give it up. The watch remains his.'
  - id: q20
    skill: listening
    audioText: Oh, the hotel was a real treat. I wouldn't say the staff exactly overwhelmed us with attention, and who needs hot water? I won't be rushing back.
    prompt: What does the speaker imply about the hotel's staff?
    answer: They largely ignored the guests.
    distractors:
      - They were suffocatingly attentive.
      - They were its one redeeming feature.
      - They hurried the guests out.
    tr: "\"I wouldn't say the staff exactly overwhelmed us\" alaycı bir ifadedir; personel ilgisizmiş."
    en: Saying that they didn't exactly overwhelm the guests with attention is ironic understatement.
  - id: q21
    skill: listening
    audioText: The otters' return stems from the abundance of fish. That, in turn, is down to the vegetation that the newly arrived beavers' ponds have given rise to.
    prompt: According to the ecologist, what directly caused the increase in fish?
    answer: the growth of plants
    distractors:
      - the spread of insects
      - the otters' absence
      - the cooler water
    tr: '"That, in turn, is down to the vegetation": balık bolluğunun doğrudan nedeni bitki örtüsü.'
    en: The abundance of fish "is down to the vegetation", which the ponds produced.
  - id: q22
    skill: listening
    audioText: I have no quarrel with her streamlining things without our being consulted, or with her phasing out the fax machine. What I can't accept is someone half my age overseeing my desk.
    prompt: What does the head porter object to?
    answer: the age of the person above him
    distractors:
      - the loss of the old equipment
      - the failure to consult him
      - the pace of the changes
    tr: İtirazı, yarı yaşındaki birinin kendisini denetlemesine. "I have no quarrel with", öteki değişikliklere karşı çıkmadığını gösterir.
    en: He cannot accept "someone half my age overseeing my desk". He has "no quarrel with" the other changes.
  - id: q23
    skill: listening
    audioText: But for the exercises, you'd have had spinal surgery by now. Given your progress, and barring a relapse, I think we can put that idea to rest.
    prompt: What does the specialist name as the one thing that could still lead to surgery?
    answer: a return of the old trouble
    distractors:
      - a reaction to the medication
      - the result of the next scan
      - a failure to keep exercising
    tr: '"Barring a relapse": hastalık nüksetmedikçe ameliyat gerekmeyecek.'
    en: '"Barring a relapse" means unless the problem comes back.'
  - id: q24
    skill: listening
    audioText: So you'd known since Monday that the strap was worn? Well, you might have mentioned it before I sent two men up to that lifeboat!
    prompt: What is the officer doing when he mentions the strap?
    answer: criticizing someone for not telling him
    distractors:
      - reproaching himself for not checking it
      - conceding that he may have been told
      - explaining why he kept the men back
    tr: Buradaki "you might have mentioned it" tahmin değil, sitemdir.
    en: Here "you might have mentioned it" is a reproach, not a guess.
  - id: q25
    skill: reading
    passage: The usual defense of rote learning, that it gives children something to think with, has never persuaded me; I can still recite my tables and verb lists, and have yet to have a thought with them. Nor do they hearten the slow, whom they merely expose. If they deserve their place, it is because so much of adult life is tedious, and one had better be inured to it early.
    prompt: What does the writer say about tables and verb lists?
    answer: They teach children to put up with boredom.
    distractors:
      - They supply the raw material for reasoning.
      - They are soon forgotten unless applied.
      - They give weaker students confidence.
    tr: Yazara göre ezberin tek yararı, çocuğa sıkıcı bir işe katlanmayı öğretmesidir.
    en: Their one merit is that they accustom a child to tedium.
  - id: q26
    skill: reading
    passage: My brother, who earns little and owns less, has delivered many a lecture on our mother's clutter, none of which dates from our childhood. She counts her jam jars nightly; he, with the same furrowed brow, counts his forty possessions and lies awake over the forty-first. It escapes him that I am the only one in the family who can go a whole day without thinking about things.
    prompt: What does the brother fail to realize, in the writer's view?
    answer: that he is as obsessive as their mother
    distractors:
      - that his habits depend on being well off
      - that he is reacting against his childhood
      - that he relies on what their mother keeps
    tr: Kardeşi de eşyayı annesi kadar kafasına takıyor; yalnızca ters yönde.
    en: He thinks about possessions as constantly as she does.
  - id: q27
    skill: reading
    passage: The villa was long thought to have been in decline well before the earthquake of 262. It now appears that its finest rooms were newly decorated at the time and came through without a crack. What the tremor did do was raise the seabed by some two meters, leaving the quay high and dry, whereupon the owners had little reason to stay.
    prompt: What does the evidence now suggest about the villa?
    answer: It lost its harbor because of the earthquake.
    distractors:
      - It became a storehouse before the earthquake.
      - It was rebuilt soon after the earthquake.
      - It was abandoned long before the earthquake.
    tr: Deprem binaya zarar vermemiş ama deniz tabanını yükseltip limanı kullanılmaz kılmış.
    en: The earthquake raised the seabed and left the quay dry.
  - id: q28
    skill: reading
    passage: Can we outdo the retreats in the hills for silence? No. Can we lure the laptop crowd or the surfers? Not with this signal and these waves. Why, then, do we go on courting them? What we have is a bay that is knee-deep for a hundred yards and not a car in sight. Anyone who has ever pushed a stroller would pay handsomely for precisely that.
    prompt: What is the consultant recommending?
    answer: targeting guests with young children
    distractors:
      - targeting guests who want seclusion
      - targeting guests who work remotely
      - targeting guests who enjoy sports
    tr: Danışman sığ koyu ve trafiksiz ortamı, küçük çocuklu ailelere satmayı öneriyor.
    en: The shallow bay and the lack of traffic suit people who travel with a stroller.
  - id: q29
    skill: reading
    passage: Leyla Demir spent her savings on a debut album, only to see it vanish without a single review. She went on to win acclaim with a string of bolder and more confessional records, all in much the same vein. The debut, she now says, was cautious, accomplished and not especially heartfelt, yet with its tangos, hymns and sea shanties it covered more ground than she ever has since.
    prompt: How does Demir now regard her first album?
    answer: as her most varied work
    distractors:
      - as her most sincere work
      - as her most daring work
      - as her most immature work
    tr: İlk albümünde tangodan ilahiye pek çok tür varmış; sonraki albümleri ise birbirine benziyor.
    en: She has never since ranged so widely as on that album.
  - id: q30
    skill: reading
    passage: A lifetime ban is out of all proportion to what Kovac did, and one can say so without being taken in by tears that arrived so punctually for the cameras. Harder still to stomach is the federation's outrage. So lucrative were his fights that for six years it turned a blind eye to test results any intern could have read.
    prompt: What is the writer's view of Kovac?
    answer: His penalty is harsh, and his regret seems staged.
    distractors:
      - His penalty is fair, and his regret seems staged.
      - His penalty is harsh, and his regret seems sincere.
      - His penalty is fair, and his regret seems sincere.
    tr: Yazar ömür boyu men cezasını orantısız, gözyaşlarını ise prova edilmiş buluyor.
    en: The ban is "out of all proportion", and his tears arrived on cue.
  - id: q31
    skill: reading
    passage: His contract signed and his fare borrowed, my father left for the mines, intending to stay three years. The turmoil at home soon subsided, and we children wrote monthly, begging him to return. But with the lender taking one half of his wages and our upkeep the other, the farm without which he would not show his face remained forever three years off.
    prompt: Why did the writer's father stay abroad?
    answer: He had not saved enough to go back.
    distractors:
      - He had nobody left to go back to.
      - He thought it unsafe to go back.
      - His children had put down roots.
    tr: Borç ve eve yolladığı para yüzünden hiç birikim yapamamış; eli boş dönmek istememiş.
    en: His wages went on the debt and the family, so he never had the price of a farm.
  - id: q32
    skill: reading
    passage: Dear Mr. Hale, Keep the rooster if you must; I have stopped grumbling about it. Nor, whatever you may have heard, have I the slightest intention of troubling a lawyer. But since you will persist in cutting through my hedge, you can hardly be surprised to find the nursery's invoice enclosed. I trust that you will know what to do with it.
    prompt: What is the main purpose of this note?
    answer: to request compensation for the hedge
    distractors:
      - to threaten legal action over the hedge
      - to threaten legal action over the noise
      - to request an apology for the noise
    tr: Yazan kişi avukata gitmeyeceğini söylüyor ve fidanlığın faturasının ödenmesini bekliyor.
    en: The writer rules out lawyers and encloses the bill for new plants.
  - id: q33
    skill: reading
    passage: "With its final tests complete, the Halcyon rocket is set to leave for Mars in March, a date that nobody disputes. Its makers claim to be on the verge of sending people, as they have claimed for a decade. Backers profess no opinion on that, or on talk of a colony: they stand to make immense sums from the freight contracts, they say, should no human ever set foot aboard."
    prompt: What do we learn about the rocket's backers?
    answer: They expect cargo alone to make them rich.
    distractors:
      - They doubt that a settlement is realistic.
      - They doubt that it will leave on schedule.
      - They expect a crew to fly within a decade.
    tr: Yatırımcılar, insanlı uçuş olsun olmasın, yük sözleşmelerinden büyük kazanç bekliyor.
    en: They count on the freight contracts, whether or not anyone ever flies.
  - id: q34
    skill: reading
    passage: Dear Mrs. Lang, It is within my discretion to waive a cancellation charge or to carry it forward, and after your twenty stays I find it hard not to oblige. To do either at a day's notice in August, however, would set a precedent I could not defend. Knowing that you would not exchange number 12 for the penthouse, I will see to it that next summer it is billed as though it were January.
    prompt: What does the manager offer Mrs. Lang?
    answer: a lower rate for her usual room next time
    distractors:
      - a better room at no extra cost next time
      - a free cancellation on this occasion only
      - a credit for the amount of the charge
    tr: Müdür iptal ücretini silmiyor; bir sonraki gelişinde her zamanki odasını kış fiyatından veriyor.
    en: The charge stands, but her customary room will be billed at the winter rate.
  - id: q35
    skill: reading
    passage: So this man walks in, says he's the insurer's appraiser. Nothing odd about his paperwork, he's in no hurry, and he handles my magnifying glass like he was born with it. I'm actually wrapping the gems for him. Then I ask after old Perkins at head office, just to see, and he says they had lunch on Friday. Six years ago, I went to that funeral.
    prompt: What made the jeweler suspicious?
    answer: The visitor knew too little about the insurer.
    distractors:
      - The visitor handled a tool like an amateur.
      - The visitor's documents were too perfect.
      - The visitor was too eager to take the gems.
    tr: Adam, yıllar önce ölmüş biriyle cuma günü yemek yediğini söyleyince kendini ele vermiş.
    en: He claimed to have just lunched with a man who had died years before.
  - id: q36
    skill: reading
    passage: Junior pursers are commonly told to decline in the first line, or else to prepare the ground with reasons. Yet the former merely bruises the recipient, whereas the latter invites a rebuttal of each reason in turn. Lead instead with whatever you are able to do. By the time the guest reaches what you are not, it will often have ceased to matter.
    prompt: What does the writer advise for messages that refuse a request?
    answer: suggesting an alternative before refusing
    distractors:
      - refusing first and then explaining why
      - explaining why first and then refusing
      - refusing briefly without giving reasons
    tr: Yazar, önce yapılabilecek olanın söylenmesini, reddin ondan sonra gelmesini öneriyor.
    en: The writer says to lead with what can be done and only then to decline.
  - id: q37
    skill: grammar
    prompt: No sooner had the speeches ended ___ the fire alarm went off.
    answer: than
    distractors:
      - that
      - then
      - as
    tr: '"No sooner" kalıbı "than" ile tamamlanır.'
    en: '"No sooner" contains a comparative, so it is completed by "than".'
  - id: q38
    skill: grammar
    prompt: Little ___ that the quiet man at table six owned the entire fleet.
    answer: did the waiters suspect
    distractors:
      - the waiters suspected
      - the waiters did suspect
      - suspected the waiters
    tr: 'Başa gelen "little" devrik yapı ister: "did" + özne + fiil.'
    en: 'An opening "little" needs inversion: "did" + subject + verb.'
  - id: q39
    skill: grammar
    prompt: ___ the ambassador to arrive early, the side entrance would be opened.
    answer: Were
    distractors:
      - Should
      - Had
      - If
    tr: Özneden sonra "to" + fiil geliyorsa devrik koşul "were" ile kurulur. "Should" ise yalın fiil ister.
    en: An inverted condition with a to-infinitive uses "were". "Should" would need the bare verb.
  - id: q40
    skill: grammar
    prompt: ___ for your assistant's call, we would have released the suite.
    answer: Had it not been
    distractors:
      - Hadn't it been
      - If it has not been
      - Should it not be
    tr: Geçmişteki gerçek dışı koşul "had it not been for" ile kurulur; bu devrik yapıda "not" kısaltılmaz.
    en: The unreal past condition is "had it not been for". "Not" is never contracted in this inversion.
  - id: q41
    skill: grammar
    prompt: Don't take offense. He's usually charming; he ___ difficult today because he's exhausted.
    answer: is just being
    distractors:
      - is just been
      - has just being
      - just being
    tr: Geçici davranış "am/is/are being" + sıfat ile anlatılır.
    en: Temporary behavior is expressed with "am/is/are being" + adjective.
  - id: q42
    skill: grammar
    prompt: The council's ___ the waterfront has angered local tenants.
    answer: refusal to protect
    distractors:
      - refusal of protecting
      - refuse to protect
      - refusal from protecting
    tr: '"Refuse" fiili gibi "refusal" ismi de "to" + fiil alır.'
    en: Like the verb "refuse", the noun "refusal" takes a to-infinitive.
  - id: q43
    skill: grammar
    prompt: The bridge ___ opened last May, but the funding ran out and it was never finished.
    answer: was to have
    distractors:
      - was to having
      - must have
      - is to have been
    tr: Gerçekleşmemiş plan "was to have + üçüncü hâl" ile anlatılır.
    en: An unfulfilled plan takes "was to have" + past participle.
  - id: q44
    skill: grammar
    prompt: It is imperative that the emergency exit ___ at any time.
    answer: not be obstructed
    distractors:
      - not to be obstructed
      - doesn't be obstructed
      - not being obstructed
    tr: '"It is imperative that" kalıbından sonra olumsuz edilgen istek kipi "not be" + üçüncü hâl ile kurulur.'
    en: The negative passive subjunctive is "not be" + past participle.
  - id: q45
    skill: grammar
    prompt: Profitable ___ the route may be, it is ruining the old harbor.
    answer: as
    distractors:
      - although
      - however
      - despite
    tr: Sıfat başa alınınca "as" ya da "though" kullanılır; "although" kullanılmaz.
    en: After a fronted adjective, use "as" or "though", but not "although".
  - id: q46
    skill: grammar
    prompt: ___ I admire her energy, I can't support this proposal.
    answer: Much as
    distractors:
      - So much
      - As far
      - However
    tr: '"Her ne kadar" anlamı "much as" ile verilir. "However" için ardından "much" gerekirdi.'
    en: '"Much as I admire" means "although I greatly admire". "However" would need "much" after it.'
  - id: q47
    skill: grammar
    prompt: There ___ several secret meetings before last year's contract was signed.
    answer: are said to have been
    distractors:
      - are said to be having
      - is said that there were
      - have said to be
    tr: Geçmişe dair bir söylenti "there are said to have been" ile aktarılır.
    en: A report about the past takes "there are said to have been".
  - id: q48
    skill: grammar
    prompt: The sauce was delicious, ___ a little heavy for a summer lunch.
    answer: if
    distractors:
      - even
      - despite
      - unless
    tr: Fiilsiz bir yan cümlede "if", "gerçi, olsa da" anlamı verebilir.
    en: In a verbless clause like this one, "if" can mean "although".
  - id: q49
    skill: grammar
    prompt: We have an arrangement ___ apprentices keep half of what they sell.
    answer: whereby
    distractors:
      - thereby
      - whereas
      - by means of
    tr: '"Öyle bir düzen ki" anlamını "whereby" verir. "Thereby" ise "böylece" demektir.'
    en: '"Whereby" means "by which" and introduces a clause. "Thereby" means "in that way" and cannot link it to the noun.'
  - id: q50
    skill: grammar
    prompt: It was not until the second week ___ how isolated she felt.
    answer: that we realized
    distractors:
      - did we realize
      - when did we realize
      - that did we realize
    tr: '"It was not until … that" kalıbında devrik yapı olmaz.'
    en: '"It was not until ... that" takes normal word order.'
  - id: q51
    skill: grammar
    prompt: Property can be every ___ as volatile as the stock market.
    answer: bit
    distractors:
      - much
      - piece
      - part
    tr: '"En az … kadar" anlamındaki kalıp "every bit as … as" biçimindedir.'
    en: '"Every bit as ... as" is an emphatic way to say "just as ... as".'
  - id: q52
    skill: grammar
    prompt: At the far end of the valley ___, its roof half buried in snow.
    answer: stood a wooden hut
    distractors:
      - did a wooden hut stand
      - a wooden hut standing
      - it stood a wooden hut
    tr: Başa alınan yer ifadesinden sonra fiilin kendisi öznenin önüne geçebilir; "did" kullanılmaz.
    en: After a fronted place expression, the main verb itself can precede the subject. "Did" is not used.
  - id: q53
    skill: grammar
    prompt: Only after the story had appeared online ___ the breach.
    answer: did the company admit
    distractors:
      - the company admitted
      - the company did admit
      - admitted the company
    tr: '"Only after" yan cümlesinden sonra ana cümle devrik olur.'
    en: After an "only after" clause, the main clause is inverted.
  - id: q54
    skill: grammar
    prompt: ___ the children will keep up their Turkish or not remains to be seen.
    answer: Whether
    distractors:
      - If
      - That
      - What
    tr: Özne olan dolaylı soru "if" ile değil, "whether" ile başlar.
    en: A question clause used as the subject starts with "whether", not "if".
  - id: q55
    skill: grammar
    prompt: The sale shall proceed, ___ to the approval of both heirs.
    answer: subject
    distractors:
      - subjected
      - provided
      - notwithstanding
    tr: '"Subject to" bir koşula bağlı olarak demektir. "Subjected to" ise maruz bırakılmış anlamındadır.'
    en: '"Subject to" means "conditional on". "Subjected to" means "made to undergo".'
  - id: q56
    skill: grammar
    prompt: The night staff were upset about the schedule ___ without any warning.
    answer: having been changed
    distractors:
      - had been changed
      - to have been changed
      - was being changed
    tr: '"About" bir edattır; ardından gelen özne çekimli fiil değil, -ing biçimi alır.'
    en: '"About" is a preposition, so the subject after it takes an -ing form, not a finite verb.'
  - id: q57
    skill: grammar
    prompt: Some of these students can barely write a paragraph, ___ a full essay.
    answer: let alone
    distractors:
      - as opposed
      - not so much
      - rather than
    tr: '"… şöyle dursun" anlamı "let alone" ile verilir.'
    en: '"Let alone" adds something even less possible.'
  - id: q58
    skill: grammar
    prompt: ___ the nurse's quick thinking, he would not have survived the night.
    answer: But for
    distractors:
      - Unless
      - Given
      - Assuming
    tr: '"… olmasaydı" anlamı "but for" ile verilir. "Unless" ise isim değil, cümle ister.'
    en: '"But for" means "if it had not been for". "Unless" would need a clause.'
  - id: q59
    skill: grammar
    prompt: Many ___ has regretted signing that contract unread.
    answer: a sailor
    distractors:
      - sailors
      - of sailors
      - the sailor
    tr: Tekil fiille "many a + tekil isim" kullanılır.
    en: '"Many a" takes a singular noun and a singular verb.'
  - id: q60
    skill: grammar
    prompt: The rescue team arrived at dawn, ___ the storm had blown itself out.
    answer: by which time
    distractors:
      - by that time
      - in which case
      - until which
    tr: İki cümleyi "by which time" bağlar. "By that time" bağlaç değildir; yeni bir cümle gerektirir.
    en: '"By which time" links the clauses. "By that time" cannot.'
  - id: q61
    skill: grammar
    prompt: She raced across town to the audition, ___ that it had been canceled.
    answer: only to learn
    distractors:
      - only to learning
      - so as to learn
      - just for learning
    tr: Hayal kırıklığı yaratan sonuç "only to" + fiil ile anlatılır. "So as to" ise amaç bildirir.
    en: '"Only to" + verb introduces a disappointing outcome. "So as to" would make it her purpose.'
  - id: q62
    skill: grammar
    prompt: ___ was the pressure to win that two athletes hid their injuries.
    answer: Such
    distractors:
      - So
      - Too much
      - How great
    tr: İsimle devrik sonuç cümlesi "Such was … that" olur.
    en: With a noun, the inverted pattern is "Such was ... that".
  - id: q63
    skill: grammar
    prompt: With the last factory ___, there was nothing to keep young people in the town.
    answer: gone
    distractors:
      - went
      - had gone
      - was gone
    tr: '"With" + isim yapısından sonra çekimli fiil değil, ortaç gelir.'
    en: '"With" + noun takes a participle, not a finite verb.'
  - id: q64
    skill: grammar
    prompt: The two airlines are on the verge ___ a merger.
    answer: of announcing
    distractors:
      - to announce
      - to announcing
      - for announcing
    tr: Kalıp "on the verge of + -ing" biçimindedir.
    en: The pattern is "on the verge of" + -ing.
  - id: q65
    skill: grammar
    prompt: Please see ___ that the minibar is restocked before they return.
    answer: to it
    distractors:
      - it to
      - for it
      - about
    tr: '"See to it that" bir şeyin olmasını sağlamak demektir.'
    en: '"See to it that" means "make sure that".'
  - id: q66
    skill: grammar
    prompt: Guests wishing to extend their stay should ask to ___ before noon.
    answer: do so
    distractors:
      - do such
      - make so
      - be so
    tr: Resmî dilde fiil öbeğinin ("extend their stay") yerini "do so" tutar.
    en: In formal style, "do so" replaces a verb phrase.
  - id: q67
    skill: vocabulary
    prompt: The trip was ___ for business, but he spent all week on the golf course.
    answer: ostensibly
    distractors:
      - ostentatiously
      - profoundly
      - respectively
    tr: '"Ostensibly" görünüşte demektir; "ostentatiously" ise gösterişli biçimde anlamındadır.'
    en: '"Ostensibly" means apparently, but perhaps not really. "Ostentatiously" means in a showy way.'
  - id: q68
    skill: vocabulary
    prompt: For an extra fee, the consulate can ___ your application so that it takes two days, not ten.
    answer: expedite
    distractors:
      - expend
      - expire
      - exacerbate
    tr: '"Expedite" bir işlemi hızlandırmak demektir.'
    en: To expedite a process is to speed it up.
  - id: q69
    skill: vocabulary
    prompt: Years of night shifts have taken their ___ on his health.
    answer: toll
    distractors:
      - fare
      - fee
      - charge
    tr: Kalıp "take its toll on" (yıpratmak) biçimindedir.
    en: If something "takes its toll on" you, it gradually harms you.
  - id: q70
    skill: vocabulary
    prompt: We would love marble floors, but the cost is simply ___.
    answer: prohibitive
    distractors:
      - prohibited
      - prolific
      - prospective
    tr: '"Prohibitive" karşılanamayacak kadar yüksek bir bedeli anlatır; "prohibited" ise yasak demektir.'
    en: A "prohibitive" cost is too high to pay. "Prohibited" means forbidden.
  - id: q71
    skill: vocabulary
    prompt: The name rings a ___, but I can't picture her face.
    answer: bell
    distractors:
      - tone
      - chord
      - note
    tr: '"Ring a bell" tanıdık gelmek demektir.'
    en: If something rings a bell, it sounds familiar.
  - id: q72
    skill: vocabulary
    prompt: You have thirty days to ___ the faults listed in this report.
    answer: rectify
    distractors:
      - comply
      - relinquish
      - reassure
    tr: '"Rectify" bir kusuru gidermek demektir; "comply" ise uymak anlamındadır ve "with" ile kullanılır.'
    en: To "rectify" a fault is to put it right. "Comply" means obey and takes "with".
  - id: q73
    skill: vocabulary
    prompt: The constant noise from the ships is ___ to marine life, and several species have already left.
    answer: detrimental
    distractors:
      - negligent
      - susceptible
      - derogatory
    tr: '"Detrimental to" bir şeye zararlı demektir; "derogatory" ise aşağılayıcı sözler için kullanılır.'
    en: '"Detrimental to" means "harmful to". "Derogatory" describes insulting words.'
  - id: q74
    skill: vocabulary
    prompt: He inherited a fortune and ___ it on cars and parties within three years.
    answer: squandered
    distractors:
      - plummeted
      - hoarded
      - bequeathed
    tr: '"Squander" parayı çarçur etmek demektir.'
    en: To squander money is to waste it.
  - id: q75
    skill: vocabulary
    prompt: The company tried to ___ the outbreak, calling two hundred cases "a few upset stomachs".
    answer: downplay
    distractors:
      - downsize
      - oversee
      - overstate
    tr: '"Downplay" bir şeyi olduğundan önemsiz göstermek, "overstate" ise abartmak demektir.'
    en: To "downplay" something is to make it seem less serious. To "overstate" it is the opposite.
  - id: q76
    skill: vocabulary
    prompt: Nobody laughed; the captain's opening joke fell completely ___.
    answer: flat
    distractors:
      - blunt
      - low
      - plain
    tr: Şakanın tutmaması "fall flat" ile anlatılır.
    en: A joke that falls flat fails to amuse.
  - id: q77
    skill: vocabulary
    prompt: Having been cheated once, she is ___ of anyone offering easy profits.
    answer: wary
    distractors:
      - wry
      - irate
      - gullible
    tr: '"Wary of" birine karşı temkinli demektir.'
    en: To be wary of someone is to be cautious about them.
  - id: q78
    skill: vocabulary
    prompt: These tablets won't cure the condition, but they should ___ the pain.
    answer: alleviate
    distractors:
      - alienate
      - elevate
      - aggravate
    tr: '"Alleviate" hafifletmek, "aggravate" ise ağırlaştırmak demektir.'
    en: To "alleviate" pain is to make it less severe. To "aggravate" it is to make it worse.
  - id: q79
    skill: vocabulary
    prompt: After ten years without an accident, the crew had grown ___ and stopped checking the gear.
    answer: complacent
    distractors:
      - complimentary
      - conscientious
      - convoluted
    tr: '"Complacent" rehavete kapılmış demektir.'
    en: Complacent people feel so safe that they stop making an effort.
  - id: q80
    skill: vocabulary
    prompt: The builders cut ___ to finish on time, and now the roof leaks.
    answer: corners
    distractors:
      - edges
      - angles
      - sides
    tr: '"Cut corners" işin kolayına kaçmak demektir.'
    en: To cut corners is to save effort by doing a job badly.
  - id: q81
    skill: vocabulary
    prompt: My grandmother was so ___ that she reused every tea bag, although she had plenty of money.
    answer: frugal
    distractors:
      - versatile
      - candid
      - volatile
    tr: '"Frugal" tutumlu demektir.'
    en: A "frugal" person spends little and avoids waste.
  - id: q82
    skill: vocabulary
    prompt: The newly found letters ___ light on why the family left so suddenly.
    answer: shed
    distractors:
      - spill
      - drop
      - pour
    tr: '"Shed light on" bir konuya ışık tutmak demektir.'
    en: To shed light on something is to help explain it.
  - id: q83
    skill: vocabulary
    prompt: Any team that fails to appear will ___ the match.
    answer: forfeit
    distractors:
      - trespass
      - curb
      - discard
    tr: '"Forfeit" ceza olarak bir hakkı yitirmek, maçta ise hükmen yenilmek demektir.'
    en: To forfeit something is to lose it as a penalty.
  - id: q84
    skill: vocabulary
    prompt: Don't stand in the corner all evening; go and ___ with the other delegates.
    answer: mingle
    distractors:
      - merge
      - meddle
      - mangle
    tr: '"Mingle" bir davette insanların arasına karışmak demektir; "meddle" ise başkasının işine karışmaktır.'
    en: To "mingle" is to move around and talk to people. To "meddle" is to interfere.
  - id: q85
    skill: vocabulary
    prompt: The divorce was surprisingly ___, and they still have lunch together every week.
    answer: amicable
    distractors:
      - acrimonious
      - ambiguous
      - antiquated
    tr: '"Amicable" dostça, kavgasız demektir; "acrimonious" bunun karşıtıdır.'
    en: An "amicable" divorce is friendly and without quarrels. "Acrimonious" is the opposite.
  - id: q86
    skill: vocabulary
    prompt: As the delay was our fault, we will ___ the late checkout fee.
    answer: waive
    distractors:
      - waver
      - wave
      - weave
    tr: '"Waive" bir ücreti almaktan vazgeçmek demektir; aynı okunan "wave" ise el sallamaktır.'
    en: To "waive" a fee is to choose not to charge it. "Wave" sounds the same but is a different verb.
  - id: q87
    skill: vocabulary
    prompt: The free lunch was just a ___ to get tourists into the carpet store.
    answer: ploy
    distractors:
      - lapse
      - niche
      - quest
    tr: '"Ploy" çıkar sağlamak için başvurulan hile demektir.'
    en: A ploy is a clever trick to gain an advantage.
  - id: q88
    skill: vocabulary
    prompt: After years of hesitating, they finally took the ___ and opened their own hotel.
    answer: plunge
    distractors:
      - splash
      - descent
      - outset
    tr: '"Take the plunge" cesaretini toplayıp büyük bir adım atmak demektir.'
    en: To take the plunge is to commit to something risky.
  - id: q89
    skill: vocabulary
    prompt: Leaving your name off the list was an ___, not a deliberate insult.
    answer: oversight
    distractors:
      - overview
      - outlook
      - insight
    tr: '"Oversight" dalgınlıkla gözden kaçırma demektir; "overview" ise genel bakıştır.'
    en: An "oversight" is something missed by accident. An "overview" is a general summary.
  - id: q90
    skill: vocabulary
    prompt: The plan is attractive on paper, but is it technically ___ with the engines we have?
    answer: feasible
    distractors:
      - pertinent
      - inherent
      - customary
    tr: '"Feasible" yapılabilir, uygulanabilir demektir.'
    en: A feasible plan can actually be carried out.
