questions:
  - id: q1
    skill: listening
    audioText: Julian is arguably the most conscientious on the shortlist, and his rapport with guests is instant. Admittedly, there's something faintly smug about him that the team may find wearing.
    prompt: What reservation does the speaker have about Julian?
    answer: He is too pleased with himself.
    distractors:
      - He is careless about details.
      - He is too frank with guests.
      - He is slow to build relationships.
    tr: Tek çekincesi "smug", yani kendini beğenmiş hâli.
    en: The only criticism is that he is smug.
  - id: q2
    skill: listening
    audioText: Had we been notified sooner, madam, adjoining suites would have posed no difficulty. Should a pair become free, we will move you, and the upgrade will be complimentary.
    prompt: Why are the guests not getting adjoining suites?
    answer: The request reached the hotel too late.
    distractors:
      - The guests objected to the extra charge.
      - The hotel has no suites of that kind.
      - The guests preferred a larger room.
    tr: '"Had we been notified sooner" otele zamanında haber verilmediğini gösterir.'
    en: '"Had we been notified sooner" shows that the hotel was not told in time.'
  - id: q3
    skill: listening
    audioText: My manager's forever phoning, which I can laugh off, and the shifts are no longer than they were. It's the lack of any respite that has taken its toll.
    prompt: What does the speaker say has worn him down?
    answer: never getting a break
    distractors:
      - the length of each shift
      - his manager's constant calls
      - the difficulty of the work
    tr: Onu yıpratan, hiç soluklanamaması (lack of respite).
    en: It is the lack of any respite that has taken its toll.
  - id: q4
    skill: listening
    audioText: I wasn't planning to haggle, and we're happy to order in bulk. I was just wondering whether there might be some leeway on when the invoice falls due.
    prompt: What is the buyer really asking the supplier for?
    answer: more time to pay
    distractors:
      - a lower unit price
      - an earlier delivery
      - a smaller minimum order
    tr: Faturanın vadesi konusunda esneklik (leeway) istiyor.
    en: He wants leeway on when the invoice falls due.
  - id: q5
    skill: listening
    audioText: The departure of long-standing tenants is attributable less to the upheaval of construction, or to suburban sprawl, than to the rent increases that followed refurbishment.
    prompt: According to the planner, what drove most residents away?
    answer: what they were charged after the improvements
    distractors:
      - the noise made during the building work
      - the demolition of their apartment blocks
      - the appeal of new homes in the suburbs
    tr: Ayrılmaların asıl nedeni tadilat sonrası kira artışları.
    en: He attributes the departures to rent increases after refurbishment.
  - id: q6
    skill: listening
    audioText: We were to have spent that August by the sea. The reasons are hazy now, but I would remember those weeks on my aunt's farm all my life.
    prompt: What do we learn about that childhood summer?
    answer: A planned trip to the coast never happened.
    distractors:
      - The family went to the coast for the last time.
      - The speaker has forgotten where he spent it.
      - A trip to his aunt's farm was called off.
    tr: '"Were to have spent" gerçekleşmemiş bir planı anlatır.'
    en: '"Were to have spent" describes a plan that was not carried out.'
  - id: q7
    skill: listening
    audioText: I'm not suggesting anyone was negligent, and the extinguishers can wait until June. I do insist, though, that the third floor not be occupied until the detectors are working.
    prompt: What does the auditor require immediately?
    answer: keeping guests off one floor
    distractors:
      - closing the entire hotel
      - replacing the extinguishers
      - dismissing a careless manager
    tr: Dedektörler düzeltilene kadar üçüncü katın kullanılmamasını şart koşuyor.
    en: He insists that the third floor not be occupied.
  - id: q8
    skill: listening
    audioText: The long-awaited sequel has had some scathing reviews, only half deserved. Her portrayal of the protagonist is riveting; it's the convoluted plot that sinks it.
    prompt: Which summary matches this critic's verdict?
    answer: gripping acting, overcomplicated story
    distractors:
      - gripping acting, predictable story
      - dull acting, overcomplicated story
      - dull acting, predictable story
    tr: Riveting sürükleyici, convoluted aşırı karmaşık demektir.
    en: Riveting means gripping, and convoluted means overcomplicated.
  - id: q9
    skill: listening
    audioText: Much as I sympathize with those whose livelihoods depend on the ships, and unpopular though it will make me, I see no alternative to curbing the influx.
    prompt: What position does the port official take?
    answer: Ship numbers should be limited despite the lost income.
    distractors:
      - Ship numbers should be left alone to protect jobs.
      - Ships should be banned, since they bring no income.
      - Ship numbers should grow once the pier is extended.
    tr: Geçim kaygısını kabul ediyor ama akının sınırlanmasını istiyor.
    en: He concedes the point about livelihoods but still wants to curb the influx.
  - id: q10
    skill: listening
    audioText: There is alleged to have been a bribe, and the mayor is rumored to be implicated. That the files went through the shredder, however, is beyond dispute.
    prompt: What does the editor treat as established fact?
    answer: Papers were destroyed.
    distractors:
      - A bribe was paid.
      - The mayor was involved.
      - The source was lying.
    tr: Yalnızca dosyaların imha edildiği kesin; ötekiler iddia.
    en: Only the shredding is beyond dispute. The rest is alleged.
  - id: q11
    skill: listening
    audioText: Served chilled, the orange wine is superb with duck, if a touch acidic. I'd keep it off the set menu, though; it's something of an acquired taste.
    prompt: What is the sommelier's view of the orange wine?
    answer: It is good, but many people need time to like it.
    distractors:
      - It is too sharp to be served with any food.
      - It is an instant favorite with most diners.
      - It is better warm than it is when chilled.
    tr: '"Acquired taste" zamanla sevilen bir tat demektir.'
    en: An acquired taste is something people only gradually come to like.
  - id: q12
    skill: listening
    audioText: My old master glued everything, as the manuals advise. The method whereby the joints lock themselves, thereby outlasting any glue, came from years of trial and error.
    prompt: How did this craftsman arrive at his technique?
    answer: by experimenting until it worked
    distractors:
      - by copying his first employer
      - by following an old manual
      - by watching his apprentice
    tr: '"Trial and error" deneme yanılma demektir.'
    en: Trial and error means experimenting until something works.
  - id: q13
    skill: listening
    audioText: I resented the nickname, and the shifts were hardly fair. But it wasn't until they went through my locker that I confided in a friend and reported it.
    prompt: What finally made the cook complain?
    answer: Someone interfered with his belongings.
    distractors:
      - He was given an insulting nickname.
      - He was always put on the worst shifts.
      - A friend revealed one of his secrets.
    tr: Bardağı taşıran damla dolabının karıştırılması olmuş.
    en: He only acted when someone went through his locker.
  - id: q14
    skill: listening
    audioText: I split my nest egg in two. The shares plummeted within weeks, and the gain on the gold, which was supposed to compensate, turned out to be negligible.
    prompt: How did the speaker's two investments perform?
    answer: The shares fell sharply, and gold barely rose.
    distractors:
      - The shares fell slightly, and gold barely rose.
      - The shares fell sharply, and gold rose strongly.
      - The shares fell slightly, and gold rose strongly.
    tr: Plummet sert düşüş, negligible yok denecek kadar az demektir.
    en: To plummet is to fall sharply, and a negligible gain is tiny.
  - id: q15
    skill: listening
    audioText: Beyond the glacier rose a wall of ice. Daunting it certainly was, and the sled didn't help, but nothing tested my stamina like the descent.
    prompt: Which part of the expedition did the speaker find hardest?
    answer: coming back down
    distractors:
      - crossing the glacier
      - climbing the ice wall
      - pulling the sled uphill
    tr: Dayanıklılığını asıl sınayan iniş (descent) olmuş.
    en: Nothing tested his stamina like the descent.
  - id: q16
    skill: listening
    audioText: There's no need to opt out of anything. Only after you've given consent is your location shared, and under no circumstances does health data leave the smartwatch.
    prompt: When does this app pass on a user's location?
    answer: only once the user has agreed
    distractors:
      - until the user asks it to stop
      - never, whatever the user chooses
      - only when health data is also sent
    tr: Konum ancak onaydan sonra paylaşılıyor; hiç paylaşılmayan sağlık verisi.
    en: Location is shared only after consent. It is health data that is never shared.
  - id: q17
    skill: listening
    audioText: That my daughter misses the odd nuance in Turkish hardly matters; she gets by, accent and all. The fact that she's become so self-conscious about it is another matter.
    prompt: What worries this father about his daughter's Turkish?
    answer: She feels awkward using it.
    distractors:
      - She has a foreign accent.
      - She misses fine shades of meaning.
      - She cannot manage daily situations.
    tr: Onu kaygılandıran kızının çekingen (self-conscious) olması.
    en: What troubles him is that she has become self-conscious.
  - id: q18
    skill: listening
    audioText: Eleven guests fell ill, and our doctor isolated them promptly. Regrettably, a decision was taken to postpone the announcement, and it is accepted that mistakes were made.
    prompt: What does the spokesman avoid saying?
    answer: who was responsible for the delay
    distractors:
      - whether any guests were isolated
      - whether the announcement was late
      - how many people became sick
    tr: Edilgen cümlelerle gecikmeye kimin yol açtığını gizliyor.
    en: His passives admit the delay but hide who caused it.
  - id: q19
    skill: listening
    audioText: My nephew shall have the orchard and my pocket watch. In the event of his emigrating, he shall relinquish the former, notwithstanding any improvements he has made.
    prompt: Under this will, what happens if the nephew moves abroad?
    answer: He has to give up the land.
    distractors:
      - He has to give up the watch.
      - He has to give up both items.
      - He is allowed to keep both items.
    tr: Yurt dışına taşınırsa meyve bahçesinden vazgeçer; saat her durumda onundur.
    en: He must relinquish the orchard, but the watch remains his.
  - id: q20
    skill: listening
    audioText: Oh, the hotel was a real treat. I wouldn't say the staff exactly overwhelmed us with attention, and who needs hot water? I won't be rushing back.
    prompt: What does the speaker actually think of the hotel?
    answer: It was very bad.
    distractors:
      - It was a pleasant surprise.
      - It was neither good nor bad.
      - It was good but overpriced.
    tr: Hafifletme ve ironiyle otelin berbat olduğunu anlatıyor.
    en: He uses understatement and irony to say that it was awful.
  - id: q21
    skill: listening
    audioText: The otters' return stems from the abundance of fish. That, in turn, is down to the vegetation that the newly arrived beavers' ponds have given rise to.
    prompt: According to the ecologist, what started the chain of events?
    answer: the beavers' arrival
    distractors:
      - the otters' return
      - the increase in fish
      - the growth of plants
    tr: Her şey kunduzların yaptığı göletlerden kaynaklanıyor.
    en: Everything stems from the beavers' ponds.
  - id: q22
    skill: listening
    audioText: I don't mind her phasing out the fax machine, or a youngster overseeing my desk. What I can't accept is her streamlining things without any of us being consulted.
    prompt: What does the head porter object to?
    answer: not having been asked
    distractors:
      - losing the old equipment
      - having a younger supervisor
      - working with fewer colleagues
    tr: İtirazı, kararın kimseye danışılmadan alınmasına.
    en: He minds her deciding without anyone being consulted.
  - id: q23
    skill: listening
    audioText: But for the exercises, you'd have had spinal surgery by now. Given your progress, and barring a relapse, I think we can put that idea to rest.
    prompt: What does the specialist expect?
    answer: Surgery will probably not be needed.
    distractors:
      - Surgery is needed to prevent a relapse.
      - Surgery has already cured the patient.
      - Surgery is too risky to be considered.
    tr: '"Barring a relapse": hastalık nüksetmezse ameliyata gerek kalmayacak.'
    en: '"Barring a relapse" means that unless it returns, no operation is needed.'
  - id: q24
    skill: listening
    audioText: So you'd known since Monday that the strap was worn? Well, you might have mentioned it before I sent two men up to that lifeboat!
    prompt: What is the officer doing when he mentions the strap?
    answer: criticizing someone for not telling him
    distractors:
      - guessing that someone has told him
      - thanking someone for warning him
      - admitting that he forgot a warning
    tr: Buradaki "you might have mentioned it" tahmin değil, sitemdir.
    en: Here "you might have mentioned it" is a reproach, not a guess.
  - id: q25
    skill: reading
    passage: The trouble with our curriculum is not so much that it relies on rote learning as that it stops there. Tedious as they are, tables and verb lists give children something to think with. Yet few are ever asked to apply what they have memorized, let alone question it, and those who can recite are assumed to have understood.
    prompt: What is the writer's main point about memorization?
    answer: It is useful, but it has been mistaken for the goal.
    distractors:
      - It is harmful and should be dropped from schools.
      - It is dull, but it is the only fair thing to test.
      - It is neglected, which explains falling literacy.
    tr: Yazar ezbere değil, ezberin amaç sayılmasına karşı çıkıyor.
    en: The writer objects not to memorizing but to treating it as the end point.
  - id: q26
    skill: reading
    passage: My brother owns next to nothing and has delivered many a lecture on our mother's clutter. It escapes him that he parts with things so cheerfully because he can buy them again by lunchtime. She hoards string and jam jars, having had precious few such guarantees. Of the two, it is his bare apartment that strikes me as the extravagance.
    prompt: What does the writer suggest about her brother's lifestyle?
    answer: It depends on having plenty of money.
    distractors:
      - It was inspired by their mother's habits.
      - It has saved him a great deal of money.
      - It hides how much he secretly keeps.
    tr: Eşyalarını atabiliyor çünkü gerekirse yenisini alacak parası var.
    en: He can discard things only because he can afford to replace them.
  - id: q27
    skill: reading
    passage: The villa's demise was long blamed on the earthquake of 262, by which time, it now appears, its finest rooms were already being used to store amphorae. The harbor may have silted up, in which case the owners would have had little reason to stay. The extent to which either event was decisive is something only further excavation can shed light on.
    prompt: What can be concluded about the villa?
    answer: The cause of its decline is still uncertain.
    distractors:
      - It was destroyed by an earthquake while occupied.
      - It was abandoned because its harbor closed.
      - Its mosaics were laid after the earthquake.
    tr: Ne depremin ne de limanın rolü kesinleşmiş.
    en: Neither the earthquake's role nor the harbor's has been established.
  - id: q28
    skill: reading
    passage: Can we outbuild the resorts along the coast? No. Can we undercut them? Not for long. Why, then, do we go on courting the same families with a smaller pool and an older slide? What we have is a pine forest, a silent bay and no signal. There are people who would pay handsomely for precisely that, and we should tailor everything to them.
    prompt: What is the consultant recommending?
    answer: attracting a narrower group of guests
    distractors:
      - matching the facilities of nearby resorts
      - cutting prices outside the high season
      - moving the resort to a quieter location
    tr: Herkese değil, sessizlik arayan dar bir kitleye yönelmeyi öneriyor.
    en: The consultant wants the resort tailored to one niche, not to everyone.
  - id: q29
    skill: reading
    passage: Leyla Demir spent her savings on a debut album, only to see it vanish without a single review. For years she refused to play anything from it. She went on to win acclaim with a string of polished, eclectic records, yet she has come to regard those first rough accordion tunes as the most honest work she has done.
    prompt: How does Demir now feel about her first album?
    answer: She has grown to value it.
    distractors:
      - She is still embarrassed by it.
      - She regrets that it made her famous.
      - She always considered it her best.
    tr: '"Has come to regard" zamanla fikrinin değiştiğini gösterir.'
    en: '"Has come to regard" shows a gradual change of opinion.'
  - id: q30
    skill: reading
    passage: That Kovac should forfeit his title is not in question, and his remorse, however belated, seems real. Harder to stomach is the federation's outrage. So lucrative were his fights that for six years it turned a blind eye to test results any intern could have read, discovering its principles only on the morning the newspapers did.
    prompt: Whom does the writer criticize most strongly?
    answer: the officials who now condemn the boxer
    distractors:
      - the boxer who took the banned substance
      - the journalists who exposed the story
      - the rivals who claimed the title
    tr: Yıllarca göz yumup şimdi öfkelenen federasyonu ikiyüzlü buluyor.
    en: The writer attacks the federation for ignoring the doping and then acting outraged.
  - id: q31
    skill: reading
    passage: His contract signed and his fare borrowed, my father left for the mines, intending to stay three years. The turmoil at home soon subsided, and by the fifth year he had saved enough for a farm. But with his parents buried and his friends scattered by the same exodus, going back would have meant starting from scratch a second time.
    prompt: Why did the writer's father stay abroad?
    answer: The life he meant to return to had disappeared.
    distractors:
      - He could not afford the journey back home.
      - Political unrest made it dangerous to return.
      - His employer refused to end his contract.
    tr: Parayı biriktirdiğinde anne babası ölmüş, arkadaşları dağılmıştı; dönecek bir hayat kalmamıştı.
    en: By the time he had the money, his parents had died and his friends had left.
  - id: q32
    skill: reading
    passage: Dear Mr. Hale, Keep the rooster if you must; I have stopped grumbling about it. But if you will persist in cutting through my hedge, despite three requests, you can hardly be surprised that we are at odds. I should much prefer an amicable solution, and I trust I shall not need to ask my lawyer what the alternative would be.
    prompt: What is the main purpose of this note?
    answer: to give a polite final warning
    distractors:
      - to apologize for an earlier quarrel
      - to grant permission to use a path
      - to announce that a lawsuit has begun
    tr: Kibar bir dille, devam ederse başka yollara başvuracağını bildiriyor.
    en: It civilly signals that further action will follow if nothing changes.
  - id: q33
    skill: reading
    passage: With its final tests complete, the Halcyon cargo rocket is set to leave for Mars in March. Its makers claim to be on the verge of sending people, as they have claimed for a decade. Backers stand to make immense sums should that ever prove feasible, though even they concede in private that talk of a colony is far-fetched.
    prompt: Which development does the writer consider most certain?
    answer: an uncrewed cargo flight
    distractors:
      - a landing by astronauts
      - a profit for early investors
      - a permanent settlement
    tr: Kargo roketi için "is set to" deniyor; ötekiler koşula bağlı ya da uzak.
    en: The cargo rocket "is set to" launch. The others are conditional or doubtful.
  - id: q34
    skill: reading
    passage: Dear Mrs. Lang, It is within my discretion to waive a cancellation charge, and after your twenty stays I find it hard not to oblige. To do so at a day's notice in August, however, would set a precedent I could not defend to other guests. I will see to it personally that the penthouse is yours, at the standard rate, when you next visit.
    prompt: What is the manager's decision?
    answer: to refuse the request but offer something else
    distractors:
      - to grant the request on this occasion only
      - to pass the request to a senior colleague
      - to refuse the request and withdraw a benefit
    tr: Ücreti silmiyor ama bir sonraki konaklama için çatı katını öneriyor.
    en: The manager will not waive the fee but offers the penthouse next time.
  - id: q35
    skill: reading
    passage: So this man walks in, says he's the insurer's appraiser. Flawless, his paperwork was, and he knows everyone at head office by name. I'm actually wrapping the gems for him to take away. Then he picks up my magnifying glass and holds it at arm's length, like someone reading a menu. Thirty years in the trade, he'd told me.
    prompt: What made the jeweler suspicious?
    answer: The visitor handled a tool like an amateur.
    distractors:
      - The visitor's documents contained an error.
      - The visitor knew too little about the insurer.
      - The visitor was too eager to take the gems.
    tr: Sözde eksper büyüteci bir uzmanın tutmayacağı gibi tutmuş.
    en: A real appraiser would not hold the glass at arm's length.
  - id: q36
    skill: reading
    passage: Junior pursers dread sounding blunt far more than sounding ambiguous. Yet the former merely bruises the recipient for a moment, whereas the latter generates five more emails. Where a request has to be declined, do so in the first line. Such candor can always be softened afterward by a pertinent reason or two; a hope wrongly raised cannot.
    prompt: What does the writer advise for messages that refuse a request?
    answer: being direct, even at some cost to politeness
    distractors:
      - being gentle, even at some cost to clarity
      - giving the refusal by phone and not in writing
      - explaining every reason in as much detail as possible
    tr: '"The former" sert mesajdır; yazar ret için onu yeğliyor.'
    en: '"The former" is the blunt message, which the writer prefers for refusals.'
  - id: q37
    skill: grammar
    prompt: No sooner had the speeches ended ___ the fire alarm went off.
    answer: than
    distractors:
      - that
      - then
      - as
    tr: No sooner, than ile tamamlanır.
    en: '"No sooner" is completed by than.'
  - id: q38
    skill: grammar
    prompt: Little ___ that the quiet man at table six owned the entire fleet.
    answer: did the waiters suspect
    distractors:
      - the waiters suspected
      - the waiters did suspect
      - suspected the waiters
    tr: "Başa gelen little devrik yapı ister: did + özne + fiil."
    en: "An opening little needs inversion: did + subject + verb."
  - id: q39
    skill: grammar
    prompt: ___ the ambassador to arrive early, the side entrance would be opened.
    answer: Were
    distractors:
      - Should
      - Had
      - If
    tr: '"To + fiil" ile devrik koşul were ile kurulur.'
    en: An inverted condition with a to-infinitive uses were.
  - id: q40
    skill: grammar
    prompt: ___ for your assistant's call, we would have released the suite.
    answer: Had it not been
    distractors:
      - Had not it been
      - Were it not being
      - Should it not be
    tr: "Geçmişteki gerçek dışı koşul: Had it not been for."
    en: The unreal past condition is "Had it not been for".
  - id: q41
    skill: grammar
    prompt: Don't take offense. He's usually charming; he ___ difficult today because he's exhausted.
    answer: is just being
    distractors:
      - just is been
      - has just being
      - does just be
    tr: Geçici davranış "be being + sıfat" ile anlatılır.
    en: Temporary behavior is expressed with "be being" + adjective.
  - id: q42
    skill: grammar
    prompt: The council's ___ the waterfront has angered local tenants.
    answer: refusal to protect
    distractors:
      - refusal of protecting
      - refuse to protect
      - refusing of protect
    tr: Refuse to fiili isimleşince de to + fiil alır.
    en: The noun refusal keeps the verb's to-infinitive.
  - id: q43
    skill: grammar
    prompt: The bridge ___ opened last May, but the funding ran out and it was never finished.
    answer: was to have
    distractors:
      - was to having
      - would be to have
      - is to have been
    tr: Gerçekleşmemiş plan "was to have + üçüncü hâl" ile anlatılır.
    en: An unfulfilled plan takes "was to have" + past participle.
  - id: q44
    skill: grammar
    prompt: It is imperative that the emergency exit ___ at any time.
    answer: not be obstructed
    distractors:
      - not to be obstructed
      - be not obstruct
      - not being obstructed
    tr: "Olumsuz edilgen istek kipi: not be + üçüncü hâl."
    en: The negative passive subjunctive is "not be" + past participle.
  - id: q45
    skill: grammar
    prompt: Profitable ___ the route may be, it is ruining the old harbor.
    answer: as
    distractors:
      - although
      - however
      - despite
    tr: Sıfat başa alınınca as (ya da though) kullanılır.
    en: After a fronted adjective, use as (or though).
  - id: q46
    skill: grammar
    prompt: ___ I admire her energy, I can't support this proposal.
    answer: Much as
    distractors:
      - So much
      - As far
      - However
    tr: '"Her ne kadar" anlamı much as ile verilir.'
    en: '"Much as" means although ... very much.'
  - id: q47
    skill: grammar
    prompt: There ___ several secret meetings before last year's contract was signed.
    answer: are said to have been
    distractors:
      - are said to be having
      - is said that there were
      - have said to be
    tr: "Geçmişe dair söylenti: there are said to have been."
    en: A report about the past takes "there are said to have been".
  - id: q48
    skill: grammar
    prompt: The sauce was delicious, ___ a little heavy for a summer lunch.
    answer: if
    distractors:
      - even
      - despite
      - unless
    tr: Fiilsiz yan cümlede if "gerçi, olsa da" anlamı verir.
    en: In a verbless clause, if means although.
  - id: q49
    skill: grammar
    prompt: We have an arrangement ___ apprentices keep half of what they sell.
    answer: whereby
    distractors:
      - thereby
      - whereas
      - by means of
    tr: '"Öyle bir düzen ki" anlamını whereby verir.'
    en: Whereby means "by which" and introduces a clause.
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
      - way
      - part
    tr: '"Tam da o kadar" kalıbı every bit as … as biçimindedir.'
    en: The phrase is "every bit as ... as".
  - id: q52
    skill: grammar
    prompt: At the far end of the valley ___, its roof half buried in snow.
    answer: stood a wooden hut
    distractors:
      - did a wooden hut stand
      - a wooden hut standing
      - was stood it
    tr: Yer ifadesinden sonra fiil, do olmadan öznenin önüne geçer.
    en: After a place expression, the verb precedes the subject without do.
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
    tr: Özne olan dolaylı soru if ile değil, whether ile başlar.
    en: A question clause used as the subject starts with whether, not if.
  - id: q55
    skill: grammar
    prompt: The sale shall proceed, ___ to the approval of both heirs.
    answer: subject
    distractors:
      - subjected
      - provided
      - notwithstanding
    tr: '"… onayına bağlı olarak": subject to.'
    en: '"Subject to" means depending on.'
  - id: q56
    skill: grammar
    prompt: The night staff were upset about the schedule ___ without any warning.
    answer: having been changed
    distractors:
      - had been changed
      - to have been changed
      - was being changed
    tr: Edat + özneden sonra -ing biçimi gelir.
    en: After a preposition and a subject, use an -ing form.
  - id: q57
    skill: grammar
    prompt: Some of these students can barely write a paragraph, ___ a full essay.
    answer: let alone
    distractors:
      - as opposed
      - not so much
      - rather than
    tr: '"… şöyle dursun" anlamı let alone ile verilir.'
    en: '"Let alone" adds something even less possible.'
  - id: q58
    skill: grammar
    prompt: ___ the nurse's quick thinking, he would not have survived the night.
    answer: But for
    distractors:
      - Barring of
      - Given
      - Assuming
    tr: '"… olmasaydı" anlamı but for ile verilir.'
    en: '"But for" means if it had not been for.'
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
    tr: İki cümleyi bağlayan zaman ifadesi by which time'dır.
    en: '"By which time" links the clauses. "By that time" cannot.'
  - id: q61
    skill: grammar
    prompt: She raced across town to the audition, ___ that it had been canceled.
    answer: only to learn
    distractors:
      - only learning to
      - so as to learning
      - never to learning
    tr: Hayal kırıklığı yaratan sonuç "only to + fiil" ile anlatılır.
    en: '"Only to" + verb introduces a disappointing outcome.'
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
    tr: With + isimden sonra çekimli fiil değil, ortaç gelir.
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
    tr: '"… olmasını sağlamak": see to it that.'
    en: '"See to it that" means make sure that.'
  - id: q66
    skill: grammar
    prompt: Guests wishing to extend their stay should ask to ___ before noon.
    answer: do so
    distractors:
      - do such
      - make so
      - be so
    tr: Resmî dilde fiil öbeğinin yerini do so tutar.
    en: In formal style, "do so" replaces a verb phrase.
  - id: q67
    skill: vocabulary
    prompt: The trip was ___ for business, but he spent all week on the golf course.
    answer: ostensibly
    distractors:
      - conscientiously
      - profoundly
      - respectively
    tr: Ostensibly "görünüşte" demektir.
    en: Ostensibly means apparently, but not really.
  - id: q68
    skill: vocabulary
    prompt: For an extra fee, the consulate can ___ your application so that it takes two days, not ten.
    answer: expedite
    distractors:
      - embark
      - evoke
      - excavate
    tr: Bir işlemi hızlandırmak expedite'tır.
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
    en: The idiom is "take its toll on".
  - id: q70
    skill: vocabulary
    prompt: We would love marble floors, but the cost is simply ___.
    answer: prohibitive
    distractors:
      - prohibited
      - prolific
      - prospective
    tr: Karşılanamayacak kadar yüksek fiyat prohibitive'dir.
    en: A prohibitive cost is too high to pay.
  - id: q71
    skill: vocabulary
    prompt: The name rings a ___, but I can't picture her face.
    answer: bell
    distractors:
      - tone
      - chord
      - note
    tr: '"Tanıdık gelmek" ring a bell demektir.'
    en: If something rings a bell, it sounds familiar.
  - id: q72
    skill: vocabulary
    prompt: You have thirty days to ___ the faults listed in this report.
    answer: rectify
    distractors:
      - comply
      - relinquish
      - reassure
    tr: Bir kusuru gidermek rectify'dır; comply ise "uymak" demektir ve with ile kullanılır.
    en: To rectify a fault is to put it right.
  - id: q73
    skill: vocabulary
    prompt: The constant noise from the ships is ___ to marine life, and several species have already left.
    answer: detrimental
    distractors:
      - negligent
      - lethargic
      - apprehensive
    tr: '"Zararlı" anlamında detrimental to kullanılır.'
    en: '"Detrimental to" means harmful to.'
  - id: q74
    skill: vocabulary
    prompt: He inherited a fortune and ___ it on cars and parties within three years.
    answer: squandered
    distractors:
      - plummeted
      - hoarded
      - bequeathed
    tr: Parayı çarçur etmek squander'dır.
    en: To squander money is to waste it.
  - id: q75
    skill: vocabulary
    prompt: The company tried to ___ the outbreak, calling two hundred cases "a few upset stomachs".
    answer: downplay
    distractors:
      - uproot
      - oversee
      - dislodge
    tr: Bir şeyi önemsiz göstermek downplay'dir.
    en: To downplay something is to make it seem less serious.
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
    tr: '"Temkinli" anlamında wary of kullanılır.'
    en: To be wary of someone is to be cautious about them.
  - id: q78
    skill: vocabulary
    prompt: These tablets won't cure the condition, but they should ___ the pain.
    answer: alleviate
    distractors:
      - alienate
      - allege
      - implicate
    tr: Ağrıyı hafifletmek alleviate'tir.
    en: To alleviate pain is to make it less severe.
  - id: q79
    skill: vocabulary
    prompt: After ten years without an accident, the crew had grown ___ and stopped checking the gear.
    answer: complacent
    distractors:
      - complimentary
      - conscientious
      - convoluted
    tr: Rehavete kapılmış kişi complacent'tır.
    en: Complacent people feel so safe that they stop making an effort.
  - id: q80
    skill: vocabulary
    prompt: The builders cut ___ to finish on time, and now the roof leaks.
    answer: corners
    distractors:
      - edges
      - angles
      - sides
    tr: İşin kolayına kaçmak "cut corners" demektir.
    en: To cut corners is to save effort by doing a job badly.
  - id: q81
    skill: vocabulary
    prompt: My grandmother was so ___ that she reused every tea bag, although she had plenty of money.
    answer: frugal
    distractors:
      - versatile
      - candid
      - volatile
    tr: Tutumlu kişi frugal'dır.
    en: A frugal person avoids spending or wasting anything.
  - id: q82
    skill: vocabulary
    prompt: The newly found letters ___ light on why the family left so suddenly.
    answer: shed
    distractors:
      - spill
      - drop
      - pour
    tr: '"Işık tutmak" shed light on demektir.'
    en: To shed light on something is to help explain it.
  - id: q83
    skill: vocabulary
    prompt: Any team that fails to appear will ___ the match.
    answer: forfeit
    distractors:
      - trespass
      - curb
      - discard
    tr: Ceza olarak bir hakkı yitirmek forfeit'tir.
    en: To forfeit something is to lose it as a penalty.
  - id: q84
    skill: vocabulary
    prompt: Don't stand in the corner all evening; go and ___ with the other delegates.
    answer: mingle
    distractors:
      - tailor
      - flatter
      - yearn
    tr: Bir davette insanların arasına karışmak mingle'dır.
    en: To mingle is to move around and talk to people.
  - id: q85
    skill: vocabulary
    prompt: The divorce was surprisingly ___, and they still have lunch together every week.
    answer: amicable
    distractors:
      - adjoining
      - ambiguous
      - antiquated
    tr: Dostça, kavgasız olan şey amicable'dır.
    en: An amicable arrangement is friendly and without quarrels.
  - id: q86
    skill: vocabulary
    prompt: As the delay was our fault, we will ___ the late checkout fee.
    answer: waive
    distractors:
      - waver
      - wave
      - weave
    tr: Bir ücreti almaktan vazgeçmek waive'dir.
    en: To waive a fee is to choose not to charge it.
  - id: q87
    skill: vocabulary
    prompt: The free lunch was just a ___ to get tourists into the carpet store.
    answer: ploy
    distractors:
      - lapse
      - niche
      - quest
    tr: Çıkar için kurulan oyun ploy'dur.
    en: A ploy is a clever trick to gain an advantage.
  - id: q88
    skill: vocabulary
    prompt: After years of hesitating, they finally took the ___ and opened their own hotel.
    answer: plunge
    distractors:
      - splash
      - descent
      - outset
    tr: Büyük bir adımı göze almak "take the plunge" demektir.
    en: To take the plunge is to commit to something risky.
  - id: q89
    skill: vocabulary
    prompt: Leaving your name off the list was an ___, not a deliberate insult.
    answer: oversight
    distractors:
      - overview
      - outbreak
      - upheaval
    tr: Dalgınlıkla yapılan atlama oversight'tır.
    en: An oversight is something missed by accident.
  - id: q90
    skill: vocabulary
    prompt: The plan is attractive on paper, but is it technically ___ with the engines we have?
    answer: feasible
    distractors:
      - pertinent
      - inherent
      - customary
    tr: Yapılabilir olan şey feasible'dır.
    en: A feasible plan can actually be carried out.
