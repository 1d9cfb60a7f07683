questions:
  - id: q1
    level: A1
    skill: grammar
    prompt: My parents ___ from Trabzon.
    answer: are
    distractors:
      - is
      - am
      - be
    tr: '"My parents" çoğuldur; çoğul özneyle "are" kullanılır.'
    en: '"My parents" is plural, so use "are".'
  - id: q2
    level: A1
    skill: grammar
    prompt: Mr. Green is here with ___ wife, Mrs. Green.
    answer: his
    distractors:
      - her
      - he
      - him
    tr: Bir erkekten söz ederken "onun" anlamında "his" kullanılır; ardından gelen kişinin kadın olması bunu değiştirmez.
    en: Mr. Green is a man, so use "his", even before "wife".
  - id: q3
    level: A1
    skill: grammar
    prompt: Our neighbor ___ coffee every morning.
    answer: drinks
    distractors:
      - drink
      - drinking
      - is drink
    tr: '"Our neighbor" tek bir kişidir (he/she); geniş zamanda fiil -s alır.'
    en: '"Our neighbor" is "he" or "she", so the present simple verb takes -s.'
  - id: q4
    level: A1
    skill: grammar
    prompt: ___ your brother have a bike?
    instruction:
      tr: Soruyu tamamlayan sözcüğü seçin.
    answer: Does
    distractors:
      - Do
      - Is
      - Are
    tr: '"Your brother" yerine "he" denebilir; bu yüzden geniş zaman sorusu "does" ile başlar.'
    en: '"Your brother" is "he", so the question with "have" starts with "does".'
  - id: q5
    level: A1
    skill: grammar
    prompt: ___ two banks on this street.
    answer: There are
    distractors:
      - There is
      - There have
      - Have
    tr: Birden fazla şey için "var" anlamında "there are" kullanılır.
    en: Use "there are" for two or more things.
  - id: q6
    level: A1
    skill: grammar
    prompt: My little sister can ___ very well.
    answer: swim
    distractors:
      - swims
      - to swim
      - swimming
    tr: '"Can" sözcüğünden sonra fiil yalın kalır; "to" ya da ek almaz.'
    en: After "can", the verb has no "to" and no ending.
  - id: q7
    level: A1
    skill: grammar
    prompt: Look! The children ___ in the garden now.
    answer: are playing
    distractors:
      - is playing
      - plays
      - is play
    tr: Şu anda olan bir iş "am/is/are" ve -ing ile anlatılır; "children" çoğul olduğu için "are" gerekir.
    en: The action is happening now and "children" is plural, so use "are" and the -ing form.
  - id: q8
    level: A1
    skill: vocabulary
    prompt: It's very cold outside. Please ___ the window.
    answer: close
    distractors:
      - stop
      - finish
      - turn off
    tr: Pencereyi ya da kapıyı kapatmak "close" ile söylenir; "turn off" ışık ve cihazlar içindir.
    en: You close a window or a door. You turn off a light or a machine.
  - id: q9
    level: A1
    skill: vocabulary
    prompt: Today is Friday, so tomorrow is ___.
    answer: Saturday
    distractors:
      - Thursday
      - Sunday
      - Wednesday
    tr: "Cumadan sonraki gün cumartesidir: Saturday."
    en: Saturday is the day after Friday.
  - id: q10
    level: A1
    skill: vocabulary
    prompt: I want a glass of water. I'm very ___.
    answer: thirsty
    distractors:
      - hungry
      - thirty
      - angry
    tr: "Su isteyen kişi susamıştır: thirsty."
    en: When you want to drink, you are thirsty.
  - id: q11
    level: A1
    skill: vocabulary
    prompt: This coat is 900 dollars. I can't buy it because it's too ___.
    answer: expensive
    distractors:
      - cheap
      - rich
      - difficult
    tr: "Fiyatı çok yüksek olan şey pahalıdır: expensive."
    en: A thing that costs a lot of money is expensive.
  - id: q12
    level: A1
    skill: vocabulary
    prompt: They have two children, a son and a ___.
    answer: daughter
    distractors:
      - sister
      - mother
      - wife
    tr: İngilizcede "son" oğul, "daughter" kız evlat demektir. "Sister" ise kız kardeştir.
    en: A person's child is a son or a daughter.
  - id: q13
    level: A1
    skill: reading
    passage: I'm Nora. On Monday, I go to the gym in the morning, and I work in the evening. On Sunday, I stay at home all day.
    prompt: When does Nora go to the gym?
    instruction:
      tr: Nora spor salonuna ne zaman gidiyor?
    answer: on Monday morning
    distractors:
      - on Monday evening
      - on Sunday morning
      - on Sunday evening
    tr: Nora pazartesi sabahı spora gidiyor, akşam çalışıyor.
    en: On Monday she goes to the gym in the morning and works in the evening.
  - id: q14
    level: A1
    skill: reading
    passage: Dan, please buy some milk. The money is in the red bag on the chair. Your keys are on the kitchen table, under your book. Love, Mom
    prompt: Where is the money for Dan?
    instruction:
      tr: Dan için bırakılan para nerede?
    answer: in the bag on the chair
    distractors:
      - under the book
      - on the kitchen table
      - next to the keys
    tr: Para sandalyedeki kırmızı çantada; masadaki kitabın altında anahtarlar var.
    en: The money is in the bag. The keys are under the book.
  - id: q15
    level: A1
    skill: reading
    passage: Leo has a brother and a sister. His sister lives with their mother and has a cat. His brother lives in Rome. He has a dog. Leo doesn't like animals.
    prompt: Who has a dog?
    instruction:
      tr: Kimin köpeği var?
    answer: Leo's brother
    distractors:
      - Leo
      - Leo's sister
      - Leo's mother
    tr: "\"He has a dog\" cümlesindeki he, Leo'nun erkek kardeşidir."
    en: '"He" in "He has a dog" is the brother.'
  - id: q16
    level: A2
    skill: grammar
    prompt: We ___ a new fridge two days ago.
    answer: bought
    distractors:
      - have bought
      - buy
      - were buy
    tr: '"Ago" geçmişte bitmiş bir zamanı gösterir; past simple gerekir.'
    en: '"Ago" points to a finished time, so use the past simple.'
  - id: q17
    level: A2
    skill: grammar
    prompt: The train is much ___ than the bus.
    answer: faster
    distractors:
      - more fast
      - fastest
      - fast
    tr: "Kısa sıfatlar karşılaştırmada -er alır: faster than."
    en: To compare with "than", add -er to a short adjective.
  - id: q18
    level: A2
    skill: grammar
    prompt: Have you ever ___ on a ship?
    answer: been
    distractors:
      - was
      - be
      - being
    tr: '"Have you ever" kalıbından sonra fiilin üçüncü hâli gelir.'
    en: '"Have you ever" is followed by the past participle.'
  - id: q19
    level: A2
    skill: grammar
    prompt: If it ___ tomorrow, we'll stay at home.
    answer: rains
    distractors:
      - will rain
      - rained
      - rain
    tr: Gelecekle ilgili gerçek bir koşulda "if" sözcüğünden sonra geniş zaman kullanılır.
    en: For a real future condition, use the present simple after "if".
  - id: q20
    level: A2
    skill: grammar
    prompt: I ___ dinner when the lights suddenly went out.
    answer: was cooking
    distractors:
      - am cooking
      - have cooked
      - were cooking
    tr: Geçmişte sürerken kesilen iş "was/were" ve -ing ile anlatılır; "I" öznesiyle "was" kullanılır.
    en: After "I", use "was" and the -ing form for an action that was in progress when something else happened.
  - id: q21
    level: A2
    skill: grammar
    prompt: Hurry up! We don't have ___ time.
    answer: much
    distractors:
      - many
      - a few
      - a lot
    tr: '"Time" burada sayılamaz; bu yüzden "much" gerekir. "A lot" ise isimden önce "of" ister.'
    en: '"Time" is uncountable here, so use "much". "A lot" would need "of".'
  - id: q22
    level: A2
    skill: vocabulary
    prompt: I forgot my wallet. Can you ___ me ten dollars?
    answer: lend
    distractors:
      - borrow
      - spend
      - cost
    tr: Lend ödünç vermek, borrow ödünç almak demektir.
    en: To lend is to give for a short time. To borrow is to take.
  - id: q23
    level: A2
    skill: vocabulary
    prompt: We got to the station late and ___ our train, so we waited for the next one.
    answer: missed
    distractors:
      - lost
      - failed
      - escaped
    tr: Bir taşıtı kaçırmak "miss" ile söylenir; "lose" kaybetmek, "escape" kaçmak demektir.
    en: When you are too late for a train, you miss it.
  - id: q24
    level: A2
    skill: vocabulary
    prompt: These jeans look nice. Can I ___ them on to check the size?
    answer: try
    distractors:
      - take
      - look
      - prove
    tr: Giysi denemek "try on" ile söylenir.
    en: You try on clothes to see if they fit.
  - id: q25
    level: A2
    skill: vocabulary
    prompt: The bus was so ___ that I couldn't find a seat.
    answer: crowded
    distractors:
      - empty
      - quiet
      - comfortable
    tr: "İnsanla dolu bir yer kalabalıktır: crowded."
    en: A crowded place is full of people.
  - id: q26
    level: A2
    skill: reading
    passage: Hi Josh, I tried to pay for our movie tickets online, but my card didn't work. You walk past the theater on your way, so could you do it? The café at six o'clock is still fine for me. Mia
    prompt: Why is Mia writing to Josh?
    answer: to ask him to get the tickets
    distractors:
      - to change the meeting place
      - to change the meeting time
      - to suggest a different movie
    tr: Mia biletleri alamamış ve Josh'tan almasını istiyor; yer ve saat aynı.
    en: She couldn't pay online, so Josh must buy the tickets. The place and time are the same.
  - id: q27
    level: A2
    skill: reading
    passage: Last summer, Hannah stayed at a hotel only two minutes from the beach. It didn't rain once, and although her room was above a club, she slept better than at home. But after ten days of the same chicken and rice, she was happy to leave.
    prompt: What was the problem with Hannah's vacation?
    answer: The meals were boring.
    distractors:
      - The weather was bad.
      - The beach was far away.
      - The room was noisy.
    tr: Her akşam aynı yemek çıkmış; hava, plaj ve oda iyiymiş.
    en: She got the same dinner every night. Everything else was fine.
  - id: q28
    level: B1
    skill: grammar
    prompt: If I ___ more free time, I would learn to play the piano.
    answer: had
    distractors:
      - have
      - will have
      - am having
    tr: Şimdiki gerçek dışı durumda if + past simple, ana cümlede would kullanılır.
    en: An unreal present condition takes "if" and the past simple, with "would" in the main clause.
  - id: q29
    level: B1
    skill: grammar
    prompt: The old bridge ___ by a storm last winter.
    answer: was damaged
    distractors:
      - damaged
      - has been damaged
      - was damaging
    tr: Köprü eylemden etkilenendir ve zaman bitmiştir; past simple edilgen gerekir.
    en: The bridge received the action at a finished time, so use the past simple passive.
  - id: q30
    level: B1
    skill: grammar
    prompt: Olga ___ for this company since 2019, and she still loves it.
    answer: has been working
    distractors:
      - is working
      - works
      - is being working
    tr: Geçmişte başlayıp hâlâ süren iş, since ile present perfect continuous alır.
    en: Use the present perfect continuous with "since" for an activity that is still going on.
  - id: q31
    level: B1
    skill: grammar
    prompt: Could you tell me what time ___?
    answer: the museum opens
    distractors:
      - does the museum open
      - opens the museum
      - does the museum opens
    tr: "Dolaylı soruda düz cümle sırası kullanılır: önce özne, sonra fiil."
    en: "An indirect question has statement word order: subject, then verb."
  - id: q32
    level: B1
    skill: vocabulary
    prompt: The printer has ___ out of paper again, so I'll order some more.
    answer: run
    distractors:
      - put
      - taken
      - finished
    tr: Run out of, bir şeyin tükenmesi demektir.
    en: To run out of something is to have none left.
  - id: q33
    level: B1
    skill: vocabulary
    prompt: Rents are so high that many young people can't ___ to live downtown.
    answer: afford
    distractors:
      - spend
      - cost
      - succeed
    tr: Can't afford to, "parası yetmemek" demektir.
    en: If you can't afford to do something, you don't have enough money for it.
  - id: q34
    level: B1
    skill: vocabulary
    prompt: Please ___ me to call the dentist, or I'm sure I'll forget.
    answer: remind
    distractors:
      - remember
      - memorize
      - notice
    tr: Remind hatırlatmak, remember hatırlamak demektir.
    en: To remind someone is to help that person remember.
  - id: q35
    level: B1
    skill: reading
    passage: When Pedro's company closed its office, he expected to hate working from home. In fact, he gets more done than he used to. He does miss chatting with his coworkers over lunch, but he wouldn't go back to spending two hours a day in traffic, even for a higher salary.
    prompt: What does Pedro miss about the office?
    answer: the conversations at lunchtime
    distractors:
      - the higher salary he earned
      - having fixed working hours
      - getting help from coworkers
    tr: Pedro öğle yemeğinde iş arkadaşlarıyla sohbet etmeyi özlüyor.
    en: He misses "chatting with his coworkers over lunch".
  - id: q36
    level: B1
    skill: reading
    passage: Even if you cancel early or find someone to take your place, fees for cooking classes are not refunded unless we have had to reschedule. Students who miss a class because of illness will be sent the recipes and a video instead, as long as they provide a doctor's note.
    prompt: Who can get money back, according to the notice?
    answer: anyone whose class is moved to another date
    distractors:
      - anyone who is replaced by another student
      - anyone who cancels well before the class
      - anyone who brings a note from a doctor
    tr: Ücret yalnızca okul dersin tarihini değiştirirse iade ediliyor.
    en: Fees are refunded only if the school reschedules the class.
  - id: q37
    level: B2
    skill: grammar
    prompt: If we had left ten minutes earlier, we ___ yesterday's ferry.
    answer: would have caught
    distractors:
      - would catch
      - had caught
      - would have been caught
    tr: Geçmişte gerçekleşmemiş koşulun sonucu would have + üçüncü hâl ile kurulur.
    en: The result of an unreal past condition takes would have + past participle.
  - id: q38
    level: B2
    skill: grammar
    prompt: It took me months to get used to ___ on the left.
    answer: driving
    distractors:
      - drive
      - be driving
      - have driven
    tr: '"Get used to" kalıbındaki "to" edattır; ardından gelen fiil -ing alır.'
    en: In "get used to", the word "to" is a preposition, so the verb takes -ing.
  - id: q39
    level: B2
    skill: grammar
    prompt: Rita ___ have seen us at the concert; she was abroad that whole week.
    answer: can't
    distractors:
      - needn't
      - must
      - might
    tr: Geçmişte bir şeyin imkânsız olduğu can't have + üçüncü hâl ile söylenir.
    en: "\"Can't have\" shows that you are sure something did not happen."
  - id: q40
    level: B2
    skill: grammar
    prompt: ___ her lack of experience, she was offered the position.
    answer: Despite
    distractors:
      - Although
      - However
      - In spite
    tr: "\"Despite\" sözcüğünden sonra isim ya da -ing'li fiil gelir. \"Although\" yan cümle ister; \"in spite\" ise \"of\" olmadan kullanılmaz."
    en: '"Despite" takes a noun or an -ing form. "Although" needs a clause, and "in spite" needs "of".'
  - id: q41
    level: B2
    skill: vocabulary
    prompt: When planning the route, we need to take the weather into ___.
    answer: account
    distractors:
      - attention
      - regard
      - mind
    tr: Take into account, "hesaba katmak" demektir.
    en: To take something into account is to consider it.
  - id: q42
    level: B2
    skill: vocabulary
    prompt: He was ___ to lend me his car, and it took an hour to persuade him.
    answer: reluctant
    distractors:
      - eager
      - incapable
      - unconscious
    tr: "İkna edilmesi gereken kişi isteksizdir: reluctant."
    en: A reluctant person does not want to do something and needs persuading.
  - id: q43
    level: B2
    skill: vocabulary
    prompt: The airline gave us free tickets to ___ for the long delay.
    answer: make up
    distractors:
      - put up
      - take over
      - come up
    tr: Make up for, "telafi etmek" demektir.
    en: To make up for something is to compensate for it.
  - id: q44
    level: B2
    skill: reading
    passage: Tourist taxes are often presented as a cure for overcrowding, yet there is little evidence that even steep summer rates put anyone off. That is not to say that they are pointless. Provided the revenue goes toward buses and street cleaning rather than disappearing into campaigns for lesser-known regions, residents may at least find the crowds easier to live with.
    prompt: What is the writer's main point about tourist taxes?
    answer: They can help if they pay for everyday local services.
    distractors:
      - They can help if they pay to advertise quieter areas.
      - They can help if they apply only in the peak season.
      - They can help if they are high enough to deter visitors.
    tr: Yazara göre vergi kalabalığı azaltmaz ama gelir otobüs ve sokak temizliğine giderse işe yarar.
    en: The tax won't reduce crowds, but it is useful if it pays for buses and street cleaning.
  - id: q45
    level: B2
    skill: reading
    passage: Given the praise heaped on this novel, I had high hopes, and the last two hundred pages more than met them. It is all the more frustrating, then, that many readers will never get that far, having been hurled at top speed through three centuries and a dozen narrators without the faintest idea of who is speaking.
    prompt: What does the reviewer suggest about the novel?
    answer: Its opening is confusing.
    distractors:
      - Its opening is too slow.
      - Its ending feels rushed.
      - Its ending is predictable.
    tr: Eleştirmen sonunu övüyor; ilk bölümlerde ise kimin kim olduğu anlaşılmıyor.
    en: The ending is praised. In the first chapters the reader can't tell who is who.
  - id: q46
    level: C1
    skill: grammar
    prompt: Not until the guests had left ___ that the painting was missing.
    answer: did we realize
    distractors:
      - we realized
      - we did realize
      - that we realized
    tr: Cümle "not until" ile başlayınca ana cümle devrik olur.
    en: After an opening "not until" clause, the main clause is inverted.
  - id: q47
    level: C1
    skill: grammar
    prompt: ___ for your timely warning, we would have signed the contract.
    answer: Had it not been
    distractors:
      - If it has not been
      - Were it not being
      - Should it not be
    tr: '"Had it not been for", geçmiş için "… olmasaydı" anlamındaki devrik koşuldur.'
    en: '"Had it not been for" is the inverted form of "if it had not been for".'
  - id: q48
    level: C1
    skill: grammar
    prompt: ___ as I admire her determination, I cannot support the proposal.
    answer: Much
    distractors:
      - Even
      - Though
      - However
    tr: '"Much as", "her ne kadar … olsa da" anlamında bir karşıtlık kalıbıdır.'
    en: '"Much as I admire" means "although I greatly admire".'
  - id: q49
    level: C1
    skill: vocabulary
    prompt: Far from easing the housing shortage, the new rules have only ___ it.
    answer: exacerbated
    distractors:
      - alleviated
      - exasperated
      - substantiated
    tr: Exacerbate bir sorunu ağırlaştırmaktır; exasperate ise bir kişiyi çileden çıkarmaktır.
    en: To exacerbate is to make a problem worse. To exasperate is to irritate a person.
  - id: q50
    level: C1
    skill: vocabulary
    prompt: Coastal towns bore the ___ of the storm, while inland areas escaped lightly.
    answer: brunt
    distractors:
      - blunt
      - grudge
      - crux
    tr: Bear the brunt of, bir şeyin en ağır etkisine maruz kalmak demektir.
    en: To bear the brunt of something is to suffer the worst of it.
  - id: q51
    level: C1
    skill: vocabulary
    prompt: The report ___ over the safety failures, giving them a single vague sentence.
    answer: glosses
    distractors:
      - polishes
      - mulls
      - pores
    tr: Gloss over, rahatsız edici bir konuyu geçiştirmek demektir.
    en: To gloss over something is to treat it briefly in order to hide its importance.
  - id: q52
    level: C1
    skill: vocabulary
    prompt: A noisy open office is hardly ___ to careful thinking.
    answer: conducive
    distractors:
      - conclusive
      - compatible
      - coherent
    tr: '"Conducive to" elverişli demektir; "compatible" ise "with" alır.'
    en: '"Conducive to" means helping something to happen. "Compatible" would take "with".'
  - id: q53
    level: C1
    skill: reading
    passage: The board, genuinely undecided about the relocation, was at pains to stress that every view would be weighed, and employees duly submitted theirs by the hundred. That a single afternoon had been set aside for the weighing, and that the verdict has since been deferred three times, reflects, we are asked to believe, nothing more than a crowded calendar.
    prompt: What does the writer imply about the consultation?
    answer: It drew a far larger response than the board had bargained for.
    distractors:
      - Its outcome had been settled well before it was launched.
      - Its questions were worded so as to produce approval.
      - Its deadline was timed to keep most staff from replying.
    tr: Yönetim yalnızca birkaç yanıt bekliyormuş; yüzlercesi gelince hazırlıksız yakalanmış.
    en: The board set aside one afternoon to read the replies, and they came by the hundred.
  - id: q54
    level: C1
    skill: reading
    passage: One need not assume bad faith to see why targets so often backfire. Once rewards hinge on an indicator, most employees gravitate toward whatever moves it. The less tangible work does not thereby disappear; it merely devolves upon the conscientious few who cannot bear to see it left undone. The figures duly improve; whether anything else does is another matter.
    prompt: What does the writer say that targets do to conscientious employees?
    answer: They leave them with the work that others avoid.
    distractors:
      - They lead them to neglect what is not measured.
      - They make them lose faith in their managers.
      - They tempt them to misreport their results.
    tr: Ölçülmeyen işleri başkaları bırakır; bu işler vicdanlı çalışanların üzerine kalır.
    en: The unmeasured work "devolves upon" the few who can't bear to leave it undone.
  - id: q55
    level: C2
    skill: vocabulary
    prompt: The minister gave the proposal short ___, dismissing it in a single sentence.
    answer: shrift
    distractors:
      - thrift
      - shift
      - sprint
    tr: '"Give short shrift", bir şeyi üzerinde durmadan reddetmek demektir.'
    en: To give something short shrift is to dismiss it with little attention.
  - id: q56
    level: C2
    skill: vocabulary
    prompt: "His argument is ___: it sounds compelling but collapses under the slightest scrutiny."
    answer: specious
    distractors:
      - trenchant
      - abstruse
      - laconic
    tr: Specious, doğru görünen ama aslında çürük olan demektir.
    en: A specious argument seems right but is actually false.
  - id: q57
    level: C2
    skill: vocabulary
    prompt: She took ___ at the suggestion that her success was due to family connections.
    answer: umbrage
    distractors:
      - dudgeon
      - rancor
      - chagrin
    tr: '"Take umbrage at", alınmak ve gücenmek demektir; öteki sözcükler take ile bu kalıbı kurmaz.'
    en: To take umbrage at something is to be offended by it. The other nouns do not form this phrase.
  - id: q58
    level: C2
    skill: grammar
    prompt: Far ___ from me to question the verdict, but one witness was never heard.
    answer: be it
    distractors:
      - it be
      - is it
      - were it
    tr: '"Far be it from me to …", istek kipiyle kurulmuş kalıplaşmış bir ifadedir: "haddim değil ama".'
    en: '"Far be it from me to …" is a fixed subjunctive phrase that introduces a criticism.'
  - id: q59
    level: C2
    skill: grammar
    prompt: All staff, ___ they ever so senior, must submit to the same security checks.
    answer: be
    distractors:
      - are
      - should
      - being
    tr: '"Be they ever so …", "ne kadar … olurlarsa olsunlar" anlamında yazınsal bir kalıptır.'
    en: '"Be they ever so senior" is a literary subjunctive meaning "however senior they may be".'
  - id: q60
    level: C2
    skill: reading
    passage: It would be churlish to deny Professor Hale's industry. No laundry list has escaped his notice, nor, having been noticed, has any been denied its paragraph. If the poet herself remains somewhat elusive amid this embarrassment of particulars, the reader may take comfort in knowing that nothing so vulgar as a point of view has been allowed to come between him and the archive.
    prompt: What is the critic's verdict on the biography?
    answer: It is diligent but unselective.
    distractors:
      - It is diligent but opinionated.
      - It is diligent but indiscreet.
      - It is diligent but ungenerous.
    tr: "Eleştirmen över gibi yaparak yeriyor: yazar her şeyi toplamış ama önemliyi önemsizden ayıramamış."
    en: "The praise is ironic: the author has gathered everything but cannot tell what matters."
