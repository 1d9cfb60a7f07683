questions:
  - id: q1
    skill: listening
    audioText: Whoever was staying upstairs must have left the water running. It can't have been the pipes, since the plumber tested them, and rain couldn't have reached that far from the balcony.
    prompt: Why does the engineer rule out rain as the cause?
    answer: The damage is too far from the balcony.
    distractors:
      - The balcony door had been kept shut.
      - The weather had been dry all week.
      - The roof had just been tested.
    tr: "\"Rain couldn't have reached that far\": yağmur balkondan oraya kadar ulaşamazdı."
    en: Rain "couldn't have reached that far from the balcony".
  - id: q2
    skill: listening
    audioText: You should have told me the campsite provided everything. I needn't have bought that sleeping bag, and I could have spent the money on a waterproof jacket.
    prompt: What does the speaker regret?
    answer: spending money on something unnecessary
    distractors:
      - leaving a waterproof jacket at home
      - not bringing a sleeping bag
      - trusting the campsite's description
    tr: "\"I needn't have bought\" uyku tulumunu boşuna aldığını gösterir."
    en: "\"I needn't have bought\" means that the sleeping bag was bought but not needed."
  - id: q3
    skill: listening
    audioText: By the time you reopen in May, we'll have finished every guest room. The electricians will still be working in the lobby, though, and the spa phase has been postponed until the fall.
    prompt: What will be happening in the hotel when it reopens?
    answer: Electrical work will be going on in the lobby.
    distractors:
      - The last guest rooms will be getting painted.
      - Builders will still be finishing the spa.
      - The lobby will be serving as a restaurant.
    tr: Mayısta elektrikçiler hâlâ lobide çalışıyor olacak; spa işi sonbahara ertelendi.
    en: The electricians will still be in the lobby. Work on the spa won't start until the fall.
  - id: q4
    skill: listening
    audioText: If I hadn't dropped out, I'd probably be sitting behind a microscope today, on a much better salary. Still, I wouldn't swap my life for that one.
    prompt: What does the speaker say about the career that he missed?
    answer: It would have paid him more.
    distractors:
      - It would have bored him.
      - It would have pleased his parents.
      - It would have been more secure.
    tr: Okulu bırakmasaydı maaşı çok daha iyi olurdu; yine de hayatını değişmek istemiyor.
    en: He would be "on a much better salary", though he wouldn't swap his life for it.
  - id: q5
    skill: listening
    audioText: According to legend, the prince was betrayed by his brother and lies in a tomb beneath this tower. However, he is now thought to have fled abroad and died of old age.
    prompt: What does the traditional story say about the prince?
    answer: He is buried under the tower.
    distractors:
      - He was imprisoned in the tower.
      - He betrayed his own brother.
      - He escaped from the tower in disguise.
    tr: Kulenin altında gömülü olduğu efsanedir; bugün yurt dışına kaçtığı düşünülüyor.
    en: The tomb under the tower is the legend. He is now thought to have fled abroad.
  - id: q6
    skill: listening
    audioText: When we questioned him, he did confess to having forgotten to lock up. He denied taking the bottles, though, and he insisted that he'd never lent anyone his key.
    prompt: What did the bartender admit?
    answer: that he had not locked up
    distractors:
      - that he had lent someone his key
      - that he had lost his key
      - that he had taken one bottle
    tr: Kapıyı kilitlemeyi unuttuğunu itiraf etmiş; şişeleri aldığını ve anahtarını verdiğini reddetmiş.
    en: He confessed to forgetting to lock up, and denied the rest.
  - id: q7
    skill: listening
    audioText: You needn't stay the full eight months to get a flight home, and overtime makes no difference. We'll pay provided that you give a month's notice. Otherwise, it comes out of your wages.
    prompt: On what condition is the flight home free?
    answer: warning the company a month ahead
    distractors:
      - completing the full contract
      - working at least eight months
      - signing a second contract
    tr: '"Provided that" koşulu bildirir: ayrılmadan bir ay önce haber vermek. Sekiz ayı tamamlamak şart değil.'
    en: "\"Provided that\" gives the condition: a month's notice. Staying the full eight months is not necessary."
  - id: q8
    skill: listening
    audioText: Plastic bottles were banned years ago, and our route has already been moved away from the coral. Low-emission engines are being fitted across the fleet, and shore power is expected to be introduced later.
    prompt: What has the company already completed?
    answer: a change to its route
    distractors:
      - a ban on plastic straws
      - a switch to shore power
      - a refit of its engines
    tr: Rota mercanlardan uzaklaştırılmış bile. Yasaklanan pipet değil şişe; motorlar hâlâ takılıyor.
    en: The route "has already been moved". The ban was on bottles, and the engines are still being fitted.
  - id: q9
    skill: listening
    audioText: Revenue soared last year and peaked in August. But our costs went up considerably too, so we ended up with a modest decline in profit.
    prompt: What does the speaker say about last year's costs and profit?
    answer: Costs rose a lot, and profit fell a little.
    distractors:
      - Costs rose a little, and profit fell a lot.
      - Costs rose a lot, but profit rose a little.
      - Costs rose a lot, and profit stayed the same.
    tr: '"Considerably" büyük artışı, "a modest decline" küçük bir düşüşü anlatır.'
    en: Costs went up "considerably", and there was "a modest decline" in profit.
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
    prompt: What is the guest asking for?
    answer: the price of two nights
    distractors:
      - a refund of the whole stay
      - a voucher of higher value
      - a written apology
    tr: Küflü odada geçen iki gecenin ücretini geri istiyor; kuponu yetersiz buluyor.
    en: The guest expects the amount paid for two nights to be returned.
  - id: q12
    skill: listening
    audioText: He denied ever having been in the bank, and nobody recalled seeing him. Even his partner defended him. He'd have gotten away with it if he'd worn gloves to handle those false contracts.
    prompt: What do we learn about the man's partner?
    answer: The partner took his side.
    distractors:
      - The partner gave him away.
      - The partner forged the contracts.
      - The partner was seen at the bank.
    tr: '"Even his partner defended him": ortağı onu savunmuş. Onu ele veren parmak izleri.'
    en: '"Even his partner defended him." It was his fingerprints that gave him away.'
  - id: q13
    skill: listening
    audioText: You're unlikely to break even in the first year, and there are bound to be setbacks. After that, though, the truck may well turn a decent profit, so I'm approving the loan.
    prompt: What does the adviser regard as certain?
    answer: that some things will go wrong
    distractors:
      - that the first year will end in a loss
      - that the truck will pay off in the end
      - that a second loan will be needed
    tr: '"Bound to" kesinlik bildirir; ilk yılın zararı ve sonraki kâr yalnızca olasılıktır.'
    en: '"There are bound to be setbacks" is certain. "Unlikely" and "may well" are not.'
  - id: q14
    skill: listening
    audioText: There's no point in cutting down on coffee, since you hardly drink any. It's definitely worth increasing the dose. Lying in bed for longer won't help, and I know you can't switch shifts.
    prompt: What does the doctor recommend?
    answer: taking more medicine
    distractors:
      - drinking less coffee
      - keeping regular hours
      - changing to day shifts
    tr: "\"It's worth increasing the dose\" öneriyi verir: dozu artırmak. \"There's no point\" ise yararsız olanı gösterir."
    en: "\"It's worth\" marks the advice, and \"there's no point\" marks what will not help."
  - id: q15
    skill: listening
    audioText: What bothers me is that we hardly interact with people anymore. It's not that I'm afraid of being made redundant or can't keep up with the software. The kiosks never even break down.
    prompt: What does the receptionist say about the kiosks?
    answer: They work without any faults.
    distractors:
      - They confuse the older guests.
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
      - They prefer to do it online later.
      - They fear getting staff into trouble.
      - They consider it bad manners.
    tr: Şikâyetin bir şeyi değiştireceğine inanmıyorlar (they doubt it would change anything); neden nezaket değil.
    en: They "doubt it would change anything". "Not out of courtesy" rules out politeness.
  - id: q17
    skill: listening
    audioText: If we're being diverted to Gothenburg, don't bother with accommodation or tomorrow's flight. I have to be in Oslo tonight, however late it is, so put me on the train.
    prompt: What does the passenger turn down?
    answer: a place to stay for the night
    distractors:
      - a seat on a late train
      - a refund of the fare
      - a bus ride to Gothenburg
    tr: "\"Don't bother with accommodation\": konaklamayı ve ertesi günkü uçuşu istemiyor, treni istiyor."
    en: "\"Don't bother with accommodation\" refuses the hotel. The passenger wants the train."
  - id: q18
    skill: listening
    audioText: The second house, the one on the outskirts, is nowhere near as expensive as the first, and yet it's almost as spacious. We'd need only half the mortgage.
    prompt: How does the second house compare with the first?
    answer: much cheaper and slightly smaller
    distractors:
      - much cheaper and slightly larger
      - slightly cheaper and much larger
      - slightly dearer and much larger
    tr: '"Nowhere near as expensive" çok daha ucuz, "almost as spacious" biraz daha küçük demektir.'
    en: '"Nowhere near as expensive" is a big difference, and "almost as spacious" is a small one.'
  - id: q19
    skill: listening
    audioText: We're expecting two hundred delegates at the banquet, most of whom have gone for the lobster, and a handful of whom have yet to get back to us.
    prompt: What does the manager say about a small number of the delegates?
    answer: They haven't replied so far.
    distractors:
      - They can't eat lobster.
      - They have changed their order.
      - They won't be attending.
    tr: '"Have yet to get back to us" henüz yanıt vermediklerini söyler.'
    en: A handful "have yet to get back to us", so they haven't replied.
  - id: q20
    skill: listening
    audioText: Having reached the summit and rested there, I was heading for the hut when I heard the avalanche. Knocked off my feet, I lay unconscious for several minutes.
    prompt: What happened to the hiker just after the avalanche struck?
    answer: He passed out for a while.
    distractors:
      - He crawled to the hut.
      - He dug himself out.
      - He lost sight of the path.
    tr: '"I lay unconscious": birkaç dakika baygın kalmış.'
    en: He "lay unconscious for several minutes".
  - id: q21
    skill: listening
    audioText: I don't mind being told when I've mixed a cocktail wrong, and there's no need to involve the manager. I'd just rather you didn't bring it up in front of the guests.
    prompt: What is the speaker willing to accept?
    answer: having mistakes pointed out
    distractors:
      - talking it over with the manager
      - following the colleague's recipes
      - apologizing to the guests
    tr: Hatasının söylenmesine itirazı yok; yalnızca bunun misafirlerin önünde yapılmasını istemiyor.
    en: The speaker doesn't mind being told, only being told in front of guests.
  - id: q22
    skill: listening
    audioText: Those of us who signed are actually in favor of the new road, and we want the vote to go ahead. We simply insist that the council build a tunnel instead of demolishing the market.
    prompt: What do the people who signed the petition support?
    answer: building the new road
    distractors:
      - postponing the vote
      - moving the market
      - canceling the tunnel
    tr: İmzacılar yeni yoldan yana; yalnızca pazarın yıkılması yerine tünel istiyorlar.
    en: They are "in favor of the new road", as long as it goes through a tunnel.
  - id: q23
    skill: listening
    audioText: We were due to reach Malta at seven, but now anticipate arriving at noon. As a precaution, tonight's deck party has been called off, whereas the show and the captain's dinner are to go ahead.
    prompt: How has the arrival in Malta changed?
    answer: It will be five hours later.
    distractors:
      - It will be seven hours later.
      - It will be two hours later.
      - It will be a whole day later.
    tr: "Varış yediden öğlen on ikiye kaymış: beş saat."
    en: The ship was due at seven and is now expected at noon.
  - id: q24
    skill: listening
    audioText: The lamb was remarkably tender. What a pity that what they poured over it was utterly bland. The portions were far from small, and the oysters more than lived up to their reputation.
    prompt: Which part of the meal disappointed the critic?
    answer: the sauce
    distractors:
      - the oysters
      - the meat
      - the portions
    tr: '"What they poured over it" (üzerine döktükleri) sostur ve "utterly bland", yani tamamen yavan bulunmuş. Ötekiler övülüyor.'
    en: '"What they poured over it" is the sauce, and it was "utterly bland". Everything else is praised.'
  - id: q25
    skill: reading
    passage: Both candidates are clearly competent. Mr. Silva came across considerably better when we questioned them last week, and it was he who reorganized the linen system on his own initiative in March. Ms. Rao, moreover, has never supervised a team. If our agreement with the union did not oblige us to put years of service first, the post would undoubtedly have gone to him.
    prompt: Why was Ms. Rao chosen for the post?
    answer: She had been with the company for longer.
    distractors:
      - She had performed better in the interview.
      - She had solved a problem on her own.
      - She had led a team during a shortage.
    tr: Mülakat ve girişkenlik Bay Silva'nın lehineydi; kararı Bayan Rao'nun kıdemi belirledi.
    en: Mr. Silva had the other strengths. Her extra years of service decided it.
  - id: q26
    skill: reading
    passage: "Clause 9: The employee shall receive a bonus on condition that the contract is completed in full. Employees who leave early lose this right, regardless of any notice given or overtime worked. Those declared unfit for duty are compensated by the insurer instead. The sole exception is where departure is made necessary by the serious illness of a close relative."
    prompt: Who is entitled to the bonus?
    answer: a cook who left early to care for a sick parent
    distractors:
      - a cook who made up the lost time in overtime
      - a cook who resigned early with proper notice
      - a cook whom the ship's doctor sent home early
    tr: Tek istisna, yakın bir aile üyesinin ağır hastalığı nedeniyle ayrılmaktır.
    en: The sole exception is the serious illness of a close relative.
  - id: q27
    skill: reading
    passage: Regarding the noise, the construction site next door is beyond our control. Moreover, it was mentioned in your booking confirmation, and you were offered another room within the hour. Nevertheless, the reduction that applies while the work continues should have appeared on your bill. This was unacceptable, and we enclose a check for the difference.
    prompt: What does the hotel accept responsibility for?
    answer: the price that the guest was charged
    distractors:
      - the slow response to the complaint
      - the lack of warning about the work
      - the noise from the building work
    tr: Otel yalnızca inşaat dönemindeki indirimin uygulanmamasını kendi hatası sayıyor.
    en: The hotel admits only that the reduced rate should have been applied.
  - id: q28
    skill: reading
    passage: "The article warns our swimmers that shark attacks have doubled, and its numbers are both genuine and recent: I was able to verify them with the coast guard. Forty cases in a year is certainly alarming. What it fails to mention is that they were recorded two thousand miles away, beside a different ocean."
    prompt: What is the writer's main criticism of the article?
    answer: Its figures are for another coast.
    distractors:
      - Its figures are out of date.
      - Its figures cannot be confirmed.
      - Its figures are too small to matter.
    tr: Sayılar gerçek ve güncel ama başka bir okyanusun kıyısına ait.
    en: The numbers are genuine and recent, but they were recorded beside a different ocean.
  - id: q29
    skill: reading
    passage: The breakthrough is often described as pure coincidence, since it began when an assistant left some test tubes out overnight and Dr. Okafor saw at once that the germs had died. Yet however often the mistake was deliberately copied, in her laboratory or in others, they survived. It took her six years to achieve the same result by an entirely different method.
    prompt: What does the text say about the accident with the test tubes?
    answer: It proved impossible to repeat.
    distractors:
      - It had also happened elsewhere.
      - It was caused by Dr. Okafor.
      - It went unnoticed at first.
    tr: Kazayı yeniden oluşturma denemeleri sonuç vermemiş; buluş başka bir yöntemle gelmiş.
    en: No attempt to reproduce the accident ever succeeded.
  - id: q30
    skill: reading
    passage: We may text you to confirm your balance, to ask about a suspicious payment or to say that your card has been blocked. Be aware that criminals can copy our logo and often try to win your trust with personal details found online. Under no circumstances, therefore, do we identify you in a text by anything other than your customer number.
    prompt: According to the bank, which message is certainly a scam?
    answer: one that addresses you by your full name
    distractors:
      - one that says how much is in your account
      - one that asks about a certain payment
      - one that says that your card was blocked
    tr: Banka mesajlarında müşterinin adını hiçbir koşulda kullanmıyor.
    en: '"Under no circumstances" does the bank use your name in a text.'
  - id: q31
    skill: reading
    passage: Crowds gather around the huge abstract sculptures, which are widely considered to be the artist's masterpieces. To my eye, they are nowhere near as striking as the little pencil portraits that have hung for decades, largely overlooked, in the corridor. Sketched for a school exhibition before she had attempted anything else, these alone are worth the price of admission.
    prompt: What do we learn about the sketches in the exhibition?
    answer: They are the artist's earliest works.
    distractors:
      - They were not intended for display.
      - They were discovered only recently.
      - They were studies for the sculptures.
    tr: Eskizler, sanatçı daha başka hiçbir şey üretmeden, okul yıllarında çizilmiş.
    en: She drew them as a schoolgirl, before she had made anything else.
  - id: q32
    skill: reading
    passage: "Shoppers are often told that milk and eggs are kept at the back so as to lead them past as much temptation as possible, or else to be near the loading dock. The stores' own planning documents tell a duller story. Both are welcome side effects, but what determines the layout is the fire code: wherever these goods stand, carts pile up, and the doors must be kept clear."
    prompt: Why do stores put everyday items at the back, according to the text?
    answer: so that the entrance is less crowded
    distractors:
      - so that deliveries are easier to handle
      - so that chilled goods stay cold
      - so that shoppers pass more products
    tr: Belirleyici olan, herkesin aldığı ürünlerin önündeki kalabalığı kapıdan uzak tutmak.
    en: The layout keeps the people who gather at those shelves away from the doors.
  - id: q33
    skill: reading
    passage: I had assumed that we volunteers would do the giving and they the receiving. Instead, the people in line, nearly all of them laid off when the factory closed, unload the truck and fill the racks before collecting a ready-packed box. No money changes hands, but nobody feels that it is charity, which helps protect their dignity.
    prompt: What does the writer say about visitors to the food bank?
    answer: They help to stock the shelves.
    distractors:
      - They select their own food.
      - They mostly have jobs.
      - They pay a small fee.
    tr: Gelenler kutularını almadan önce kamyonu boşaltıp rafları dolduruyor.
    en: They unload the truck and fill the racks before collecting a box.
  - id: q34
    skill: reading
    passage: A lawyer informed Elena that, although she had bought the desk with all its contents, the banknotes in the drawer had to be split equally between the finder and the heir. For a week she tried to feel pleased about her share. But her conscience would not let her sleep, and on Sunday the old man's daughter received the entire sum.
    prompt: What was Elena's legal position regarding the money?
    answer: She was entitled to only half of it.
    distractors:
      - She was free to keep all of it.
      - She had to return all of it.
      - She had a week to report it.
    tr: Avukata göre para, bulan ile mirasçı arasında eşit bölünür.
    en: By law the finder and the heir share it equally.
  - id: q35
    skill: reading
    passage: Nobody could object to plastic straws being banned on board, and the brochure's detailed account of what becomes of the garbage appears to be accurate. By far the largest share of a ship's carbon footprint, however, comes from its fuel. The brochure devotes four pages to this, yet the consumption that it quotes is barely half of what the company's own accounts reveal.
    prompt: What does the writer criticize about the company's brochure?
    answer: It gives false figures for fuel.
    distractors:
      - It hardly mentions fuel.
      - It hardly mentions waste.
      - It gives false figures for waste.
    tr: Broşürdeki yakıt miktarı, şirketin kendi hesaplarındakinin yarısı.
    en: The brochure's fuel figure is half of what the company's accounts show.
  - id: q36
    skill: reading
    passage: Rarely did a day pass in my first year without Mr. Adler sending me back to redo a room, and I would go home furious. Neither a season at another hotel nor having trainees of my own softened my opinion. Only when, six years on, he ran a finger along my shelf and murmured "well done" did I understand what he had given me.
    prompt: When did the speaker come to appreciate her first mentor?
    answer: after he finally praised her
    distractors:
      - after she went to work elsewhere
      - after she began training others
      - after he announced his retirement
    tr: Değerini, ilk kez "aferin" dediği gün anlamış.
    en: She understood only when he said "well done" for the first time.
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
