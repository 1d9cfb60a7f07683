questions:
  - id: q1
    skill: listening
    audioText: Whoever was staying upstairs must have left the water running. It can't have been the pipes, since the plumber tested them, and rain couldn't have reached that far from the balcony.
    prompt: What does the engineer think caused the water damage?
    answer: A guest did not turn off a faucet.
    distractors:
      - A pipe in the wall was leaking.
      - The plumber left the water on.
      - Rain came in from the balcony.
    tr: "\"Must have\" vardığı sonucu, \"can't have\" elediği olasılıkları gösterir."
    en: "\"Must have\" marks the conclusion, and \"can't have\" rules out the other causes."
  - id: q2
    skill: listening
    audioText: You should have told me the campsite provided everything. I needn't have bought that sleeping bag, and I could have spent the money on a waterproof jacket.
    prompt: What did the speaker buy for the camping trip?
    answer: a sleeping bag but no jacket
    distractors:
      - a jacket but no sleeping bag
      - both a jacket and a sleeping bag
      - neither a jacket nor a sleeping bag
    tr: "\"Needn't have bought\" uyku tulumunun boş yere alındığını, \"could have spent\" ise ceketin alınmadığını anlatır."
    en: "\"Needn't have bought\" means that the sleeping bag was bought. \"Could have spent\" means that the jacket was not."
  - id: q3
    skill: listening
    audioText: By the time you reopen in May, we'll have finished every guest room. The electricians will still be working in the lobby, though, and the spa phase has been postponed until the fall.
    prompt: What will be complete when the hotel reopens?
    answer: the guest rooms only
    distractors:
      - the guest rooms and the spa
      - the spa and the lobby
      - the guest rooms and the lobby
    tr: Mayısa kadar odalar bitmiş olacak; lobide iş sürecek, spa ise ertelendi.
    en: The rooms will have been finished. Work on the lobby will continue, and the spa is postponed.
  - id: q4
    skill: listening
    audioText: If I hadn't dropped out, I'd probably be sitting behind a microscope today, on a much better salary. Still, I wouldn't swap my life for that one.
    prompt: What would the speaker probably be today if he had finished his studies?
    answer: a scientist
    distractors:
      - an accountant
      - a radio host
      - an attorney
    tr: Okulu bırakmasaydı (if I hadn't dropped out) bugün mikroskop başında olacaktı; bu da bilim insanına işaret eder.
    en: If he had not dropped out, he would be "sitting behind a microscope", which suggests a scientist.
  - id: q5
    skill: listening
    audioText: According to legend, the prince was betrayed by his brother and lies in a tomb beneath this tower. However, he is now thought to have fled abroad and died of old age.
    prompt: What does the traditional story say about the prince?
    answer: He is buried under the tower.
    distractors:
      - He betrayed his own brother.
      - He escaped to another country.
      - He hid in the castle for years.
    tr: Kulenin altında gömülü olduğu efsanedir; bugün yurt dışına kaçtığı düşünülüyor.
    en: The tomb under the tower is the legend. He is now thought to have fled abroad.
  - id: q6
    skill: listening
    audioText: When we questioned him, he did confess to having forgotten to lock up. He denied taking the bottles, though, and he insisted that he'd never lent anyone his key.
    prompt: Which two things did the bartender say he had not done?
    answer: stealing bottles and lending his key
    distractors:
      - stealing bottles and leaving a door open
      - breaking bottles and lending his key
      - breaking bottles and leaving a door open
    tr: Şişeleri aldığını inkâr etmiş (denied), anahtarını da kimseye vermediğini söylemiş. Kapıyı kilitlemeyi unuttuğunu ise kabul etmiş.
    en: He denied the theft and lending his key, but confessed to not locking up.
  - id: q7
    skill: listening
    audioText: You needn't stay the full eight months to get a flight home, and overtime makes no difference. We'll pay provided that you give a month's notice. Otherwise, it comes out of your wages.
    prompt: On what condition is the flight home free?
    answer: giving enough notice
    distractors:
      - completing the contract
      - working overtime
      - signing a second contract
    tr: '"Provided that" koşulu bildirir: ayrılmadan bir ay önce haber vermek. Sekiz ayı tamamlamak şart değil.'
    en: "\"Provided that\" gives the condition: a month's notice. Staying the full eight months is not necessary."
  - id: q8
    skill: listening
    audioText: Plastic bottles were banned years ago, and our route has already been moved away from the coral. Low-emission engines are being fitted across the fleet, and shore power is expected to be introduced later.
    prompt: Which measure is in progress at the moment?
    answer: fitting cleaner engines
    distractors:
      - banning plastic bottles
      - changing the route near the reef
      - connecting to power on shore
    tr: '"Are being fitted" şu anda süren işi gösterir.'
    en: '"Are being fitted" describes work that is happening now.'
  - id: q9
    skill: listening
    audioText: Revenue soared last year and peaked in August. But our costs went up considerably too, so we ended up with a modest decline in profit.
    prompt: What happened at the resort last year?
    answer: Revenue rose sharply, and profit fell slightly.
    distractors:
      - Revenue rose slightly, and profit fell sharply.
      - Revenue fell sharply, and profit rose slightly.
      - Revenue fell slightly, and profit rose sharply.
    tr: Soar hızla yükselmek, "a modest decline" ise küçük bir düşüş demektir.
    en: To soar is to rise sharply, and a modest decline is a slight fall.
  - id: q10
    skill: listening
    audioText: Everyone assumed the shark picture had been taken in Australia last week. Actually, it does show our beach, but it turns out to date from ten years ago.
    prompt: What is the truth about the shark photo?
    answer: It is old and was taken locally.
    distractors:
      - It is recent and was taken locally.
      - It is old and was taken abroad.
      - It is recent and was taken abroad.
    tr: Fotoğraf gerçekten oradaki plajda çekilmiş, ama on yıl öncesine ait olduğu ortaya çıkmış.
    en: The photo does show the local beach, but it turns out to be ten years old.
  - id: q11
    skill: listening
    audioText: I appreciate your letter, and the new room is fine. Nevertheless, a voucher is inadequate compensation. Having paid for two nights surrounded by mold, I expect that amount to be returned.
    prompt: What has the hotel evidently done for this guest so far?
    answer: changed the room and offered a voucher
    distractors:
      - changed the room and refunded two nights
      - cleaned the room and offered a voucher
      - cleaned the room and refunded two nights
    tr: Misafir yeni odadan ve yetersiz bulduğu kupondan söz ediyor; para iadesini ise hâlâ bekliyor.
    en: The guest mentions the new room and an inadequate voucher, and is still waiting for the money.
  - id: q12
    skill: listening
    audioText: He denied ever having been in the bank, and nobody recalled seeing him. Even his partner defended him. He'd have gotten away with it if he'd worn gloves to handle those false contracts.
    prompt: What gave the man away in the end?
    answer: He had left fingerprints.
    distractors:
      - He confessed during the trial.
      - A witness had seen him at the bank.
      - His business partner accused him.
    tr: "\"If he'd worn gloves\" eldiven takmadığını gösterir; demek ki sahte sözleşmelerde parmak izi bırakmış."
    en: "\"If he'd worn gloves\" shows that he wore none, so he must have left fingerprints on the false contracts."
  - id: q13
    skill: listening
    audioText: You're unlikely to break even in the first year, and there are bound to be setbacks. After that, though, the truck may well turn a decent profit, so I'm approving the loan.
    prompt: What does the adviser expect of the food truck?
    answer: It will start badly but may do well later.
    distractors:
      - It will start well but may struggle later.
      - It will start badly and may never recover.
      - It will start well and may keep growing.
    tr: İlk yıl başa baş gelmesi pek olası değil, ama sonra pekâlâ kâr edebilir.
    en: It is unlikely to break even in the first year, but may well be profitable afterward.
  - id: q14
    skill: listening
    audioText: There's no point in cutting down on coffee, since you hardly drink any. It's definitely worth increasing the dose. Lying in bed for longer won't help, and I know you can't switch shifts.
    prompt: What does the doctor recommend?
    answer: taking more medicine
    distractors:
      - drinking less coffee
      - going to bed earlier
      - changing to day shifts
    tr: "\"It's worth increasing the dose\" öneriyi verir: dozu artırmak. \"There's no point\" ise yararsız olanı gösterir."
    en: "\"It's worth\" marks the advice, and \"there's no point\" marks what will not help."
  - id: q15
    skill: listening
    audioText: What bothers me is that we hardly interact with people anymore. It's not that I'm afraid of being made redundant or can't keep up with the software. The kiosks never even break down.
    prompt: What does the receptionist say about the kiosks?
    answer: They work without any faults.
    distractors:
      - They are hard to learn to use.
      - They put people's jobs at risk.
      - They leave more time for guests.
    tr: '"The kiosks never even break down": hiç bozulmuyorlar. Asıl kaygısı misafirlerle etkileşimin azalması.'
    en: The kiosks "never even break down". The only concern is having less contact with guests.
  - id: q16
    skill: listening
    audioText: On the whole, these guests tend not to complain because they doubt it would change anything, not out of courtesy. So don't take it for granted that they've enjoyed the meal.
    prompt: According to the trainer, why do these guests rarely complain?
    answer: They expect no result.
    distractors:
      - They are easy to please.
      - They are unsure of their English.
      - They want to be polite.
    tr: Şikâyetin bir şeyi değiştireceğine inanmıyorlar (they doubt it would change anything); neden nezaket değil.
    en: They "doubt it would change anything". "Not out of courtesy" rules out politeness.
  - id: q17
    skill: listening
    audioText: If we're being diverted to Gothenburg, don't bother with accommodation or tomorrow's flight. I have to be in Oslo tonight, however late it is, so put me on the train.
    prompt: How will the passenger get to Oslo?
    answer: by train today, from another airport
    distractors:
      - by plane today, after a short stopover
      - by plane tomorrow, after a hotel night
      - by train tomorrow, after a hotel night
    tr: Uçak Göteborg'a yönlendiriliyor; yolcu konaklamayı istemeyip bu akşam trenle devam edecek.
    en: The flight is diverted to Gothenburg, and the passenger will continue by rail tonight.
  - id: q18
    skill: listening
    audioText: The second house, the one on the outskirts, is nowhere near as expensive as the first, and yet it's almost as spacious. We'd need only half the mortgage.
    prompt: How does the second house compare with the first?
    answer: much cheaper and slightly smaller
    distractors:
      - much cheaper and much smaller
      - slightly cheaper and much smaller
      - slightly cheaper and slightly smaller
    tr: '"Nowhere near as expensive" çok daha ucuz, "almost as spacious" biraz daha küçük demektir.'
    en: '"Nowhere near as expensive" is a big difference, and "almost as spacious" is a small one.'
  - id: q19
    skill: listening
    audioText: We're expecting two hundred delegates at the banquet, most of whom have gone for the lobster, and a handful of whom have yet to get back to us.
    prompt: What does the manager say about the delegates' meals?
    answer: Most want lobster, and a few have not chosen.
    distractors:
      - A few want lobster, and most have not chosen.
      - All of them have asked for lobster.
      - None of them has chosen a dish yet.
    tr: '"Most of whom" çoğunun ıstakoz seçtiğini, "a handful of whom" birkaçının yanıt vermediğini söyler.'
    en: Most have picked the lobster, and a handful have yet to reply.
  - id: q20
    skill: listening
    audioText: Having reached the summit and rested there, I was heading for the hut when I heard the avalanche. Knocked off my feet, I lay unconscious for several minutes.
    prompt: When did the avalanche hit the hiker?
    answer: on the way down from the top
    distractors:
      - on the way up to the top
      - while he was resting at the top
      - after he had reached the hut
    tr: '"Having reached the summit" zirveye daha önce varıldığını gösterir; çığ inişte gelmiş.'
    en: '"Having reached the summit" comes first. He was heading back when it hit.'
  - id: q21
    skill: listening
    audioText: I don't mind being told when I've mixed a cocktail wrong, and there's no need to involve the manager. I'd just rather you didn't bring it up in front of the guests.
    prompt: What has the colleague evidently been doing?
    answer: correcting the speaker in public
    distractors:
      - reporting the speaker to the manager
      - changing the speaker's recipes
      - serving the speaker's guests
    tr: "\"I'd rather you didn't bring it up in front of the guests\": iş arkadaşı hatalarını misafirlerin önünde söylüyormuş."
    en: "\"I'd rather you didn't\" shows what the colleague does now: bringing up mistakes in front of the guests."
  - id: q22
    skill: listening
    audioText: Those of us who signed are actually in favor of the new road, and we want the vote to go ahead. We simply insist that the council build a tunnel instead of demolishing the market.
    prompt: What does the petition demand?
    answer: that the road be put underground
    distractors:
      - that the road project be canceled
      - that the old market be demolished
      - that the vote be postponed
    tr: Yola karşı değiller; pazar yıkılmasın diye tünel yapılmasını istiyorlar.
    en: They support the road, but want a tunnel so that the market is saved.
  - id: q23
    skill: listening
    audioText: We were due to reach Malta at seven, but now anticipate arriving at noon. As a precaution, tonight's deck party has been called off, whereas the show and the captain's dinner are to go ahead.
    prompt: Which event has been canceled?
    answer: the deck party
    distractors:
      - the theater show
      - the stop in Malta
      - the captain's dinner
    tr: Call off iptal etmek demektir; Malta'ya varış yalnızca gecikiyor.
    en: '"Called off" means canceled. The arrival in Malta is only delayed.'
  - id: q24
    skill: listening
    audioText: The lamb was remarkably tender. What a pity that what they poured over it was utterly bland. The portions were far from small, and the oysters more than lived up to their reputation.
    prompt: Which part of the meal disappointed the critic?
    answer: the sauce
    distractors:
      - the oysters
      - the lamb
      - the portions
    tr: '"What they poured over it" (üzerine döktükleri) sostur ve "utterly bland", yani tamamen yavan bulunmuş. Ötekiler övülüyor.'
    en: '"What they poured over it" is the sauce, and it was "utterly bland". Everything else is praised.'
  - id: q25
    skill: reading
    passage: Both candidates are clearly competent. Mr. Silva has been with us considerably longer, and it was he who reorganized the linen system on his own initiative in March. Ms. Rao, by contrast, has never supervised a team. If she had not come across so much better when we questioned them both last week, the post would undoubtedly have gone to him.
    prompt: Why was Ms. Rao chosen for the post?
    answer: She had performed better in the interview.
    distractors:
      - She had solved a problem without being asked.
      - She had supervised a team during a shortage.
      - She had been with the company for longer.
    tr: Kıdem ve inisiyatif Bay Silva'dan yana; ama görüşmede çok daha iyi izlenim bırakan (come across) Bayan Rao olmuş.
    en: Length of service and initiative favored Mr. Silva, but she came across much better in the interview.
  - id: q26
    skill: reading
    passage: "Clause 9: The employee shall receive a bonus on condition that the contract is completed in full. Employees who leave early lose this right, whether on medical or on family grounds and even if proper notice has been given. The sole exception is where the remaining hours have already been worked in addition to normal duties."
    prompt: Who is entitled to the bonus?
    answer: a cook who made up the lost time in overtime
    distractors:
      - a cook who left early to care for a sick parent
      - a cook who resigned early with proper notice
      - a cook whom the ship's doctor sent home early
    tr: Erken ayrılanlar ikramiyeyi kaybeder; tek istisna, kalan saatlerin önceden fazla mesaiyle çalışılmış olmasıdır.
    en: Leaving early means losing the bonus, unless the remaining hours have already been worked as overtime.
  - id: q27
    skill: reading
    passage: Regarding the noise, the construction site next door is beyond our control. Moreover, it was mentioned in your booking confirmation and reflected in your rate. Nevertheless, you should not have had to ask three times before being offered another room. This was unacceptable, and we enclose a voucher as a gesture of goodwill.
    prompt: What does the hotel accept responsibility for?
    answer: the slow response to the complaint
    distractors:
      - the noise from the building work
      - the lack of warning about the work
      - the price that the guest was charged
    tr: Gürültü komşu inşaattan geliyordu ve önceden bildirilmişti; otel yalnızca geç yanıt verdiğini kabul ediyor.
    en: The noise was outside its control and had been announced. It admits only the delay.
  - id: q28
    skill: reading
    passage: "The article claims that shark attacks on this coast have doubled, and its numbers are genuine: I was able to verify them with the coast guard. What it fails to mention is that they were collected over a decade ago, before the safety nets were put up. Not a single attack has been recorded since."
    prompt: What is the writer's main criticism of the article?
    answer: Its figures are out of date.
    distractors:
      - Its figures cannot be confirmed.
      - Its figures are for another coast.
      - Its figures are invented.
    tr: Rakamlar gerçek, ama on yıldan daha eski; o zamandan beri hiç saldırı kaydedilmemiş.
    en: The numbers are genuine but more than ten years old, and there have been no attacks since.
  - id: q29
    skill: reading
    passage: The breakthrough is often described as pure coincidence, since it began when an assistant left some test tubes out overnight. Yet a number of laboratories had had the same accident and simply thrown the samples away. Dr. Okafor not only noticed that the germs had died but also carried out six years of experiments to learn why.
    prompt: What does the text say about the accident with the test tubes?
    answer: It had also happened elsewhere.
    distractors:
      - It was caused by Dr. Okafor.
      - It went unnoticed for six years.
      - It proved impossible to repeat.
    tr: Aynı kaza başka laboratuvarlarda da yaşanmış; farkı yaratan, sonucu fark edip altı yıl boyunca araştırmak olmuş.
    en: Other laboratories had the same accident. What made the difference was noticing the result and studying it for six years.
  - id: q30
    skill: reading
    passage: We may text you to ask about a suspicious payment or to say that your card has been blocked. Be aware that criminals can copy our logo and may know your full name, so neither proves that a message is genuine. Under no circumstances, however, do we quote your balance in a text, even if you have asked us to.
    prompt: According to the bank, which message is certainly a scam?
    answer: one that says how much is in your account
    distractors:
      - one that asks whether you made a certain payment
      - one that addresses you by your full name
      - one that tells you that your card was blocked
    tr: Banka şüpheli ödemeyi sorabilir ve kartın bloke edildiğini bildirebilir; ama mesajda asla bakiye yazmaz.
    en: The bank may ask about a payment or report a blocked card, but never states the balance in a text.
  - id: q31
    skill: reading
    passage: Crowds gather around the huge abstract sculptures, which are widely considered to be the artist's masterpieces. To my eye, they are nowhere near as striking as the little pencil sketches hanging, largely overlooked, in the corridor. Drawn in minutes and never meant to be shown, these alone are worth the price of admission.
    prompt: What do we learn about the sketches in the exhibition?
    answer: They were not intended for display.
    distractors:
      - They were discovered only recently.
      - They were studies for the sculptures.
      - They are the artist's earliest works.
    tr: '"Never meant to be shown": eskizler sergilenmek için çizilmemiş. Kalabalığı çeken ise heykeller.'
    en: The sketches were "never meant to be shown". It is the sculptures that draw the crowds.
  - id: q32
    skill: reading
    passage: Shoppers are often told that milk and eggs are kept at the back so as to lead them past as much temptation as possible. The stores' own planning documents tell a duller story. Impulse purchases are a welcome side effect, but what determines the layout is the need to move chilled goods from truck to shelf within minutes.
    prompt: Why do stores put everyday items at the back, according to the text?
    answer: so that deliveries are easier to handle
    distractors:
      - so that the entrance is less crowded
      - so that shoppers can find them quickly
      - so that shoppers have to pass more products
    tr: Plansız alışveriş yalnızca bir yan etki; asıl neden soğuk ürünleri kamyondan rafa hızla taşımak.
    en: Impulse buying is only a side effect. The real reason is to move chilled goods quickly from the truck.
  - id: q33
    skill: reading
    passage: I had assumed that I would be handing cardboard boxes to the homeless and the unemployed. Instead, half of the people in line had come straight from work, some still in uniform. With inflation pushing up rent and utilities, a wage is no longer enough to make ends meet. They pick their own items from well-stocked shelves, which helps protect their dignity.
    prompt: What does the writer say about visitors to the food bank?
    answer: They select their own food.
    distractors:
      - They receive ready-packed boxes.
      - They help to stock the shelves.
      - They pay a small fee.
    tr: '"They pick their own items": ürünleri raflardan kendileri seçiyor. Evsizlere koli dağıtmak yalnızca yazarın beklentisiymiş.'
    en: They "pick their own items". Handing boxes to the homeless was only what the writer had expected.
  - id: q34
    skill: reading
    passage: A lawyer assured Elena that, having bought the desk with all its contents, she was under no obligation to mention the banknotes in the drawer. For a week she tried to justify keeping them; after all, the old man who had hidden them was dead. But her conscience would not let her sleep, and on Sunday his daughter received an unexpected envelope.
    prompt: What was Elena's legal position regarding the money?
    answer: She was free to keep all of it.
    distractors:
      - She had to inform the man's family.
      - She had a week to report it.
      - She was entitled to only half of it.
    tr: Yasal zorunluluğu yoktu; vicdanı rahat etmediği için parayı ölen adamın kızına gönderdi.
    en: She had no legal obligation, but her conscience made her send it to the man's daughter.
  - id: q35
    skill: reading
    passage: Nobody could object to plastic straws being banned on board, but passengers should not be led to believe that their vacation has become green. By far the largest share of a ship's carbon footprint comes from its fuel, as the company's brochure openly admits. On what becomes of the tons of garbage produced each week, however, it has remarkably little to say.
    prompt: What does the writer criticize about the company's brochure?
    answer: It hardly mentions waste.
    distractors:
      - It hardly mentions fuel.
      - It gives false figures for fuel.
      - It gives false figures for waste.
    tr: Broşür yakıtın etkisini açıkça kabul ediyor; çöplere ne olduğu konusunda ise neredeyse hiçbir şey söylemiyor.
    en: The brochure is open about fuel, but it has "remarkably little to say" about the garbage.
  - id: q36
    skill: reading
    passage: Rarely did a day pass in my first year without Mr. Adler sending me back to redo a room. Never once did I hear him say "well done," and I would go home furious. Only when I moved to a hotel where nobody checked anything did I understand what he had given me. If anyone deserves my gratitude tonight, it is that impossible man.
    prompt: When did the speaker come to appreciate her first mentor?
    answer: after she went to work elsewhere
    distractors:
      - after she began training others
      - after he finally praised her
      - after he announced his retirement
    tr: '"Only when I moved to a hotel…": titizliğinin değerini, kimsenin denetim yapmadığı bir otele geçince anlamış.'
    en: '"Only when" marks the turning point: her move to a hotel where nobody checked anything.'
  - id: q37
    skill: grammar
    prompt: The floor is completely dry, so the water ___ from this bathroom last night.
    answer: can't have come
    distractors:
      - mustn't come
      - can't be coming
      - needn't come
    tr: Geçmişle ilgili "olmuş olamaz" çıkarımı can't have ve üçüncü hâl ile yapılır.
    en: Use "can't have" and the past participle when you are sure that something did not happen.
  - id: q38
    skill: grammar
    prompt: We got soaked. We ___ the forecast before we set off, but nobody thought of it.
    answer: should have checked
    distractors:
      - must have checked
      - should be checking
      - needn't have checked
    tr: Yapılması gerekip de yapılmayan iş should have ile anlatılır.
    en: '"Should have" describes the right action that was not taken.'
  - id: q39
    skill: grammar
    prompt: By next June, Rosa ___ on this ship for exactly ten years.
    answer: will have been working
    distractors:
      - will be working
      - has been working
      - would be worked
    tr: Gelecekteki bir ana kadar geçen süre future perfect continuous ile anlatılır.
    en: Use the future perfect continuous for a duration up to a future point.
  - id: q40
    skill: grammar
    prompt: If I had accepted that offer in 2015, I ___ in Dubai now.
    answer: would be living
    distractors:
      - will be living
      - had been living
      - will have lived
    tr: Geçmişteki koşulun bugünkü sonucu would ve yalın ya da sürekli biçimle kurulur.
    en: An unreal past condition with a present result takes "would", not "will".
  - id: q41
    skill: grammar
    prompt: I miss Grandpa. If only I ___ him more often while he was alive.
    answer: had visited
    distractors:
      - have visited
      - would visit
      - was visiting
    tr: Geçmişe dönük pişmanlık if only ve past perfect ile anlatılır.
    en: Use "if only" with the past perfect for a regret about the past.
  - id: q42
    skill: grammar
    prompt: The tower is believed ___ by Roman soldiers two thousand years ago.
    answer: to have been built
    distractors:
      - to have built
      - that it was built
      - having been built
    tr: Geçmişe ait edilgen iddia "to have been" ve üçüncü hâl ile kurulur.
    en: A passive claim about the past takes "to have been" and the participle.
  - id: q43
    skill: grammar
    prompt: The guest accused the porter ___ her suitcase.
    answer: of damaging
    distractors:
      - for damaging
      - to damage
      - that he damaged
    tr: Accuse, of ve -ing ile kullanılır.
    en: The pattern is "accuse someone of doing something".
  - id: q44
    skill: grammar
    prompt: You must renew your medical certificate this week; ___, you won't be allowed to board.
    answer: otherwise
    distractors:
      - provided
      - even if
      - whereas
    tr: Otherwise "aksi takdirde" demektir.
    en: '"Otherwise" introduces what happens if you do not act.'
  - id: q45
    skill: grammar
    prompt: My grandparents ___ a farm near Kars, but they sold it years ago.
    answer: used to own
    distractors:
      - would own
      - were used to own
      - were owning
    tr: Geçmişteki durumlar için would değil, used to kullanılır.
    en: A past state takes "used to". For past habits, "would" works only with repeated actions.
  - id: q46
    skill: grammar
    prompt: You can't use the pool at the moment because it ___.
    answer: is being repainted
    distractors:
      - is repainting
      - has been repainting
      - is been repainted
    tr: Şu anda süren edilgen iş is being ve üçüncü hâl ile anlatılır.
    en: The present continuous passive is "is being" and the participle.
  - id: q47
    skill: grammar
    prompt: Occupancy went from 60 to 75 percent, so it rose ___ fifteen percentage points.
    answer: by
    distractors:
      - to
      - at
      - of
    tr: Değişimin miktarı by ile, varılan düzey to ile verilir.
    en: '"By" gives the size of a change. "To" gives the final level.'
  - id: q48
    skill: grammar
    prompt: The thief appears ___ through the kitchen window sometime last night.
    answer: to have entered
    distractors:
      - to enter
      - having entered
      - that he entered
    tr: Appear'dan sonra geçmişteki olay "to have" ve üçüncü hâl ile verilir.
    en: After appear, an earlier event takes the perfect infinitive.
  - id: q49
    skill: grammar
    prompt: Nobody likes ___ in front of their colleagues.
    answer: being criticized
    distractors:
      - been criticized
      - having criticized
      - to criticized
    tr: Edilgen -ing biçimi being ve üçüncü hâldir.
    en: The passive -ing form is "being" and the past participle.
  - id: q50
    skill: grammar
    prompt: With so many new staff, there are ___ to be a few mistakes on the first night.
    answer: bound
    distractors:
      - probable
      - possible
      - surely
    tr: '"Be bound to" kesin görülen bir sonucu anlatır; probable ve possible bu yapıda kullanılmaz.'
    en: '"Be bound to" expresses certainty. Probable and possible do not take this pattern.'
  - id: q51
    skill: grammar
    prompt: There's no point ___ for the bus. The last one left an hour ago.
    answer: in waiting
    distractors:
      - on waiting
      - of wait
      - for waiting
    tr: Kalıp "there's no point in" ve -ing biçimidir.
    en: The pattern is "there's no point in" with -ing.
  - id: q52
    skill: grammar
    prompt: ___ guests really want after a long flight is a friendly face.
    answer: What
    distractors:
      - That
      - Which
      - It
    tr: Vurgulu cümle "What … is" kalıbıyla kurulur.
    en: '"What" means "the thing that" here and puts the stress on the end of the sentence.'
  - id: q53
    skill: grammar
    prompt: Most of the paintings ___ in the robbery have never been found.
    answer: stolen
    distractors:
      - stealing
      - were stolen
      - which stolen
    tr: Kısaltılmış edilgen sıfat cümleciğinde yalnızca üçüncü hâl kalır.
    en: A reduced passive relative clause keeps only the past participle.
  - id: q54
    skill: grammar
    prompt: ___ carefully you plan a trip, something always goes wrong.
    answer: However
    distractors:
      - Whatever
      - No matter
      - Although
    tr: Sıfat ya da zarftan önce "ne kadar … olursa olsun" anlamında however gelir.
    en: Before an adjective or adverb, "however" means "no matter how".
  - id: q55
    skill: grammar
    prompt: The new apartment is nearly twice ___ our old one.
    answer: as big as
    distractors:
      - bigger as
      - so big than
      - as bigger as
    tr: Kat bildirirken "twice as … as" kullanılır.
    en: The pattern for multiples is "twice as … as".
  - id: q56
    skill: grammar
    prompt: We hired thirty extra waiters, none of ___ had worked at a banquet before.
    answer: whom
    distractors:
      - them
      - who
      - whose
    tr: Virgülle bağlanan cümlecikte edattan sonra kişiler için whom gelir.
    en: After a preposition in a relative clause, use "whom" for people. "None of them" would need "and" or a new sentence.
  - id: q57
    skill: grammar
    prompt: ___ all the cabins, the stewards went for their break.
    answer: Having cleaned
    distractors:
      - Having been cleaned
      - Cleaned
      - Have cleaned
    tr: Öznenin daha önce bitirdiği iş having ve üçüncü hâl ile anlatılır.
    en: Use "having" and the participle for something that the subject did first.
  - id: q58
    skill: grammar
    prompt: We closed the door quietly so ___ wake the baby.
    answer: as not to
    distractors:
      - that not to
      - as to don't
      - not that we
    tr: Olumsuz amaç "so as not to" ile verilir.
    en: A negative purpose is expressed with "so as not to".
  - id: q59
    skill: grammar
    prompt: You've been avoiding him for weeks. It's high time you ___ the problem with him.
    answer: discussed
    distractors:
      - will discuss
      - have discussed
      - are discussing
    tr: "\"It's high time\"dan sonra geçmiş zaman biçimi kullanılır."
    en: "\"It's high time\" is followed by a past form."
  - id: q60
    skill: grammar
    prompt: The residents demanded that the old bridge ___ immediately.
    answer: be repaired
    distractors:
      - to be repaired
      - being repaired
      - repairs
    tr: Demand that'ten sonra fiil yalın kalır; edilgende be kullanılır.
    en: 'After "demand that", use the base form: be repaired.'
  - id: q61
    skill: grammar
    prompt: We were on the point of ___ when the captain announced the delay.
    answer: sailing
    distractors:
      - sail
      - to sail
      - being sail
    tr: '"On the point of"tan sonra -ing gelir.'
    en: '"On the point of" is followed by -ing.'
  - id: q62
    skill: grammar
    prompt: Poor Daniel ___ on the subway yesterday and had to cancel all his cards.
    answer: had his wallet stolen
    distractors:
      - was stolen his wallet
      - got stolen his wallet
      - had his wallet stealing
    tr: Başa gelen kötü olay have, nesne ve üçüncü hâl ile anlatılır.
    en: For something bad that happens to you, use "have", the object and the participle.
  - id: q63
    skill: grammar
    prompt: I finally got the trainee ___ the checklist after every room.
    answer: to use
    distractors:
      - use
      - used
      - that he uses
    tr: '"Get + kişi"den sonra to gelir; have ise yalın fiil alır.'
    en: The pattern is "get someone to do", whereas "have someone do" has no "to".
  - id: q64
    skill: grammar
    prompt: ___ you need any further help, please call the front desk.
    answer: Should
    distractors:
      - Would
      - Were
      - Had
    tr: Resmî koşul cümlesinde if yerine should başa gelebilir.
    en: In a formal condition, "should" can replace "if".
  - id: q65
    skill: grammar
    prompt: Will the show start on time? – I'm afraid ___. The singer is stuck in traffic.
    answer: not
    distractors:
      - "no"
      - so not
      - it isn't
    tr: Olumsuz bir cümlenin yerini "I'm afraid not" tutar.
    en: "\"I'm afraid not\" replaces a whole negative clause."
  - id: q66
    skill: grammar
    prompt: Not only ___ our luggage, but they also refused to apologize.
    answer: did they lose
    distractors:
      - they lost
      - they did lose
      - lost they
    tr: Cümle not only ile başlayınca yardımcı fiil öznenin önüne geçer.
    en: After an opening "not only", the auxiliary comes before the subject.
  - id: q67
    skill: vocabulary
    prompt: I'm already managing two teams, so I can't ___ any more responsibility.
    answer: take on
    distractors:
      - take after
      - fall for
      - own up
    tr: Take on üstlenmek demektir.
    en: To take on is to accept work or responsibility.
  - id: q68
    skill: vocabulary
    prompt: We badly ___ how long the hike would take and were still walking after dark.
    answer: underestimated
    distractors:
      - exaggerated
      - postponed
      - supervised
    tr: Underestimate, olduğundan az tahmin etmek demektir.
    en: To underestimate is to guess too low.
  - id: q69
    skill: vocabulary
    prompt: She ___ the job because the wage was too low, and stayed where she was.
    answer: turned down
    distractors:
      - dropped out
      - paid off
      - carried out
    tr: Turn down bir teklifi reddetmek demektir.
    en: To turn down an offer is to refuse it.
  - id: q70
    skill: vocabulary
    prompt: He sent flowers to ___ forgetting their anniversary.
    answer: make up for
    distractors:
      - live up to
      - keep up with
      - look up to
    tr: Make up for telafi etmek demektir.
    en: To make up for something is to do something good after a mistake.
  - id: q71
    skill: vocabulary
    prompt: When her aunt died, Meral ___ the house and a pearl necklace, as the will stated.
    answer: inherited
    distractors:
      - pursued
      - anticipated
      - launched
    tr: Inherit miras olarak almak demektir.
    en: To inherit is to receive property from someone who has died.
  - id: q72
    skill: vocabulary
    prompt: The safety course is ___. You cannot join the ship without it.
    answer: compulsory
    distractors:
      - controversial
      - competent
      - contemporary
    tr: Compulsory zorunlu demektir.
    en: Something compulsory is required by a rule.
  - id: q73
    skill: vocabulary
    prompt: After two years of ___, the lake has almost dried up.
    answer: drought
    distractors:
      - blizzard
      - avalanche
      - mold
    tr: Drought kuraklık demektir.
    en: A drought is a long period without rain.
  - id: q74
    skill: vocabulary
    prompt: "The report is clearly ___: it gives only the company's side of the story."
    answer: biased
    distractors:
      - thorough
      - stranded
      - redundant
    tr: Biased taraflı demektir.
    en: A biased report unfairly favors one side.
  - id: q75
    skill: vocabulary
    prompt: He sold tickets for cruises that did not exist and was sent to prison for ___.
    answer: fraud
    distractors:
      - grief
      - poverty
      - evidence
    tr: Fraud dolandırıcılık demektir.
    en: Fraud is the crime of deceiving people to get money.
  - id: q76
    skill: vocabulary
    prompt: We made no profit in our first year, but no loss either. We just ___.
    answer: broke even
    distractors:
      - went bankrupt
      - fell behind
      - dropped out
    tr: Break even, ne kâr ne zarar etmek demektir.
    en: To break even is to earn exactly as much as you spend.
  - id: q77
    skill: vocabulary
    prompt: With three people off sick, we could barely ___ with the number of orders.
    answer: cope
    distractors:
      - tolerate
      - overcome
      - assess
    tr: Cope with başa çıkmak demektir; öteki fiiller with almaz.
    en: '"Cope with" means to manage a difficult situation. The other verbs take a direct object.'
  - id: q78
    skill: vocabulary
    prompt: The strike is expected to ___ flights all weekend, causing long delays.
    answer: disrupt
    distractors:
      - demolish
      - deceive
      - donate
    tr: Disrupt aksatmak demektir.
    en: To disrupt is to stop something from running normally.
  - id: q79
    skill: vocabulary
    prompt: To buy the house, they took out a twenty-five-year ___ from the bank.
    answer: mortgage
    distractors:
      - pension
      - revenue
      - voucher
    tr: Konut kredisine mortgage denir.
    en: A mortgage is a loan for buying a home.
  - id: q80
    skill: vocabulary
    prompt: We have a date for the wedding but no ___. Every hall in town is booked.
    answer: venue
    distractors:
      - clause
      - summit
      - phase
    tr: Bir etkinliğin yapıldığı mekân venue'dür.
    en: A venue is the place where an event is held.
  - id: q81
    skill: vocabulary
    prompt: Twelve dollars for a small bottle of water? That's a complete ___!
    answer: rip-off
    distractors:
      - setback
      - close call
      - breakthrough
    tr: Değerinden çok pahalı olan şeye rip-off (kazık) denir.
    en: A rip-off costs far more than it should.
  - id: q82
    skill: vocabulary
    prompt: This argument is between Ali and me, so please don't ___.
    answer: interfere
    distractors:
      - conceal
      - neglect
      - verify
    tr: Interfere, başkasının işine karışmak demektir.
    en: To interfere is to get involved where you are not wanted.
  - id: q83
    skill: vocabulary
    prompt: We hadn't planned to meet. It was pure ___ that we were on the same flight.
    answer: coincidence
    distractors:
      - conscience
      - courtesy
      - compromise
    tr: Coincidence rastlantı demektir.
    en: A coincidence is something that happens by chance.
  - id: q84
    skill: vocabulary
    prompt: The storm may miss us, but we are tying down the deck chairs as a ___.
    answer: precaution
    distractors:
      - prospect
      - privilege
      - petition
    tr: Precaution önlem demektir.
    en: A precaution is something done in advance to prevent harm.
  - id: q85
    skill: vocabulary
    prompt: The email looked so genuine that even our accountant ___ it and sent the money.
    answer: fell for
    distractors:
      - called off
      - brought up
      - cut down on
    tr: Fall for bir hileye kanmak demektir.
    en: To fall for a trick is to be deceived by it.
  - id: q86
    skill: vocabulary
    prompt: The meal was neither good nor terrible, just ___.
    answer: mediocre
    distractors:
      - superb
      - breathtaking
      - severe
    tr: Mediocre vasat demektir.
    en: Mediocre means of only average quality.
  - id: q87
    skill: vocabulary
    prompt: It was no accident. She ___ left my name off the list.
    answer: deliberately
    distractors:
      - accidentally
      - considerably
      - carelessly
    tr: Deliberately kasten demektir.
    en: Deliberately means on purpose.
  - id: q88
    skill: vocabulary
    prompt: We caught only a brief ___ of the leopard before it vanished into the grass.
    answer: glimpse
    distractors:
      - gesture
      - sketch
      - herd
    tr: '"Catch a glimpse" bir an için görmek demektir.'
    en: To catch a glimpse is to see something for a moment.
  - id: q89
    skill: vocabulary
    prompt: Our singer has lost her voice. Could you ___ for her tonight?
    answer: fill in
    distractors:
      - own up
      - pay off
      - take after
    tr: Fill in for, birinin yerine geçici olarak bakmak demektir.
    en: To fill in for someone is to do their job while they are away.
  - id: q90
    skill: vocabulary
    prompt: Despite all his awards, the chef is very ___ and never talks about his success.
    answer: modest
    distractors:
      - furious
      - demanding
      - addicted
    tr: Modest alçak gönüllü demektir.
    en: A modest person does not boast.
