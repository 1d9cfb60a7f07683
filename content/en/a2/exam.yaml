questions:
  - id: q1
    skill: listening
    audioText: Sorry! There were so many cars on the road that the trip took an hour. I heard my alarm and caught the usual bus.
    prompt: Why was the speaker late this morning?
    answer: There was a lot of traffic.
    distractors:
      - The alarm clock didn't ring.
      - The bus left early.
      - The car didn't start.
    tr: Alarmı duymuş, otobüse de yetişmiş ama yol arabalarla doluymuş.
    en: The speaker woke up and caught the bus, but the road was full of cars.
  - id: q2
    skill: listening
    audioText: That bicycle belongs to the woman who lives in the next apartment. Mine is in the garage, and my son keeps his on the balcony.
    prompt: Who does the bicycle belong to?
    answer: a neighbor
    distractors:
      - the speaker
      - the speaker's son
      - a visitor
    tr: Bisiklet yan dairede oturan kadının, yani bir komşunun.
    en: It belongs to the woman in the next apartment, so she is a neighbor.
  - id: q3
    skill: listening
    audioText: Leo hurt his finger while he was washing a glass. So I had to cut the bread and open the jar of jam for him.
    prompt: What was Leo doing when he hurt himself?
    answer: washing a glass
    distractors:
      - cutting some bread
      - opening a jar
      - cleaning the oven
    tr: '"While he was washing" kaza sırasında süren işi anlatır.'
    en: '"While he was washing" tells you what was happening at that moment.'
  - id: q4
    skill: listening
    audioText: We have a few eggs and a little oil, and that's enough. There isn't much flour left, but there's a lot of garlic.
    prompt: What does the cook need to buy?
    answer: flour
    distractors:
      - garlic
      - oil
      - eggs
    tr: "\"There isn't much flour left\" unun azaldığını gösterir; diğerleri yeterli."
    en: There isn't much flour left. There is enough of everything else.
  - id: q5
    skill: listening
    audioText: The black laptop was cheaper and had a bigger screen, but I travel a lot, so I took the gray one. It's much lighter.
    prompt: Why did the speaker choose the gray laptop?
    answer: It weighs less.
    distractors:
      - It costs less.
      - Its screen is bigger.
      - Its battery is better.
    tr: Lighter "daha hafif" demektir. Daha ucuz ve büyük ekranlı olan siyahtı.
    en: Lighter means that it weighs less. The black one was cheaper and bigger.
  - id: q6
    skill: listening
    audioText: The castle is our most famous building, and the mosque is the most beautiful. The tower is older than both, and the bridge is the newest.
    prompt: Which place is the oldest, according to the guide?
    answer: the tower
    distractors:
      - the castle
      - the mosque
      - the bridge
    tr: Kule, kaleden de camiden de eski; köprü ise en yenisi.
    en: The tower is older than the castle and the mosque, and the bridge is the newest.
  - id: q7
    skill: listening
    audioText: Passengers for the six fifteen flight to Rome, we are sorry for the delay. Your flight now leaves at six fifty from gate fourteen.
    prompt: What are the new gate and time for the Rome flight?
    answer: gate 14, 6:50
    distractors:
      - gate 14, 6:15
      - gate 40, 6:50
      - gate 40, 6:15
    tr: Uçak artık 6.50'de (six fifty), 14 (fourteen) numaralı kapıdan kalkıyor.
    en: The flight now leaves at six fifty from gate fourteen.
  - id: q8
    skill: listening
    audioText: I'm working late on Monday and Tuesday, and I'm going to the theater on Thursday. I'm not doing anything on the evening before that.
    prompt: On which evening can the speaker meet?
    answer: Wednesday
    distractors:
      - Monday
      - Tuesday
      - Thursday
    tr: Pazartesi, salı ve perşembe için planı var; yalnızca çarşamba boş.
    en: The speaker has plans on Monday, Tuesday and Thursday.
  - id: q9
    skill: listening
    audioText: Tomorrow will start with fog. We'll see a little sun at about eleven, but there will probably be a storm after lunch.
    prompt: What will the weather probably be like tomorrow afternoon?
    answer: stormy
    distractors:
      - foggy
      - sunny and dry
      - snowy
    tr: Sis sabah, güneş öğleye doğru; öğle yemeğinden sonra fırtına bekleniyor.
    en: The fog and the sun come in the morning. A storm will probably come after lunch.
  - id: q10
    skill: listening
    audioText: I'll send someone to fix the lamp right away, sir. I'm afraid the mirror and the television will have to wait until tomorrow.
    prompt: What will the hotel fix today?
    answer: the lamp
    distractors:
      - the mirror
      - the door
      - the television
    tr: Lamba için hemen ("right away") biri gelecek; ayna ve televizyon yarına kalıyor.
    en: "\"Right away\" means now, so the lamp is today's job. The mirror and the television must wait."
  - id: q11
    skill: listening
    audioText: You have to be here by seven, but you don't have to work on Sundays. Everyone must wear a uniform and a tie.
    prompt: What is not necessary in this job?
    answer: working on Sundays
    distractors:
      - wearing a uniform
      - arriving by seven
      - wearing a tie
    tr: "\"Don't have to\" zorunlu olmayan şeyi gösterir: pazar günleri çalışmak. \"Have to\" ve \"must\" ise zorunluluk bildirir."
    en: "\"Don't have to\" shows what is not necessary: Sunday work. \"Have to\" and \"must\" give the rules."
  - id: q12
    skill: listening
    audioText: Take one pill in the morning and another at night. You shouldn't take them on an empty stomach, so eat something first.
    prompt: How many pills should the customer take each day?
    answer: two
    distractors:
      - one
      - three
      - four
    tr: "Sabah bir tane, gece bir tane daha (another): günde iki hap."
    en: One in the morning and another at night make two pills a day.
  - id: q13
    skill: listening
    audioText: The soup was lovely, thanks. We'll think about dessert later. Oh, I've just dropped my fork. Could I have another one?
    prompt: What does the customer ask the waiter to bring?
    answer: a clean fork
    distractors:
      - some more soup
      - a dessert
      - the bill
    tr: Çatalını düşürmüş; "another one" başka bir çatal demektir.
    en: The customer dropped a fork, and "another one" means another fork.
  - id: q14
    skill: listening
    audioText: I used to love basketball. These days I don't mind playing tennis, but I prefer going fishing. And I hate skiing!
    prompt: Which activity does the speaker enjoy most now?
    answer: fishing
    distractors:
      - tennis
      - skiing
      - basketball
    tr: Basketbol geçmişte kalmış; tenis fena değil, ama balık tutmayı tercih ediyor.
    en: Basketball is in the past, and the speaker prefers fishing to tennis.
  - id: q15
    skill: listening
    audioText: Nadia is a nurse, and her parents wanted her to become a lawyer. But she has decided to change jobs and learn to fly planes.
    prompt: What job does Nadia hope to have?
    answer: pilot
    distractors:
      - nurse
      - chef
      - lawyer
    tr: '"Learn to fly planes" pilot olmak istediğini gösterir.'
    en: She has decided to learn to fly planes, and that is a pilot's job. Being a lawyer was her parents' idea.
  - id: q16
    skill: listening
    audioText: I've been on two cruises, and I've ridden an elephant. I saw camels in the desert once, but I was too afraid to get on one.
    prompt: What has the speaker never done?
    answer: ridden a camel
    distractors:
      - ridden an elephant
      - seen a desert
      - been on a cruise
    tr: Çölü görmüş ama deveye binmeyi hiç denememiş.
    en: The speaker has seen the desert but has never tried riding a camel.
  - id: q17
    skill: listening
    audioText: We've already put out the vases and the napkins, and Sam has just finished the balloons. The candles haven't arrived yet.
    prompt: What still has to go on the tables?
    answer: the candles
    distractors:
      - the napkins
      - the vases
      - the balloons
    tr: "\"Haven't arrived yet\" mumların henüz gelmediğini gösterir."
    en: The candles haven't arrived yet. The other things are done.
  - id: q18
    skill: listening
    audioText: The police have found my bag. My passport and my wallet were still inside, but the money wasn't there.
    prompt: What was still in the bag when the police found it?
    answer: the passport and the wallet
    distractors:
      - the passport and the camera
      - the keys and the wallet
      - the keys and the camera
    tr: Çanta, pasaport ve cüzdan bulunmuş; yalnızca para yok.
    en: The bag, the passport and the wallet came back. Only the money is gone.
  - id: q19
    skill: listening
    audioText: I've lived in this city for eight years. I worked in a factory for five, and then I started at this office three years ago.
    prompt: How long has the speaker worked at this office?
    answer: for three years
    distractors:
      - for eight years
      - for five years
      - for thirteen years
    tr: Şimdiki ofiste üç yıl önce başlamış; sekiz yıl şehirde yaşadığı süredir.
    en: '"Started three years ago" means "for three years". Eight years is his time in the city.'
  - id: q20
    skill: listening
    audioText: I bought my son a wooden toy. My daughter already has a lot of rings, so I got her a necklace. It's made of silver.
    prompt: What did the speaker buy for his daughter?
    answer: a silver necklace
    distractors:
      - a wooden necklace
      - a silver ring
      - a wooden toy
    tr: Oyuncak oğluna, kolye kızına; kolye gümüşten yapılmış.
    en: The toy is for the son. The daughter's necklace is made of silver.
  - id: q21
    skill: listening
    audioText: I like the color of these jeans, and the legs aren't too long. But they aren't big enough for me. I can't sit down in them!
    prompt: Why is the customer returning the jeans?
    answer: They are too tight.
    distractors:
      - They are too loose.
      - They are too long.
      - They are the wrong color.
    tr: '"Not big enough" yeterince büyük değil, yani dar demektir.'
    en: '"Not big enough" means that they are too tight.'
  - id: q22
    skill: listening
    audioText: Walk along the river, past the church, and then cross the bridge. You'll see a statue there. The subway entrance is right next to it.
    prompt: Where is the subway entrance?
    answer: across the bridge, by a statue
    distractors:
      - across the bridge, by a church
      - before the bridge, by a statue
      - before the bridge, by a church
    tr: Kilise geçilecek, köprüden karşıya geçilecek; giriş heykelin yanında.
    en: You pass the church and cross the bridge. The entrance is next to the statue.
  - id: q23
    skill: listening
    audioText: If it's dry, we'll climb the hill and have a picnic. If it isn't, we won't stay at the hotel. We'll go to the castle.
    prompt: What will the friends do if the weather is bad?
    answer: visit a castle
    distractors:
      - climb a hill
      - have a picnic
      - stay at the hotel
    tr: Hava kuru olmazsa otelde kalmayıp kaleye gidecekler.
    en: If it rains, they will go to the castle and not stay at the hotel.
  - id: q24
    skill: listening
    audioText: Omar, you work fast, you carry the trays carefully and you always look tidy. I'd just like you to talk to customers more clearly.
    prompt: What does the manager want Omar to improve?
    answer: the way he speaks
    distractors:
      - the way he walks
      - his speed
      - his uniform
    tr: 'Yönetici yalnızca daha anlaşılır konuşmasını istiyor: "more clearly".'
    en: The manager only asks him to talk more clearly.
  - id: q25
    skill: reading
    passage: Dear neighbors, workers are coming to fix the elevator on Tuesday. You won't be able to use it from 8 a.m. to 1 p.m. If you need help with heavy bags, call Mr. Reed by Monday evening. You don't have to move your cars.
    prompt: When will the elevator start working again?
    answer: on Tuesday afternoon
    distractors:
      - on Monday evening
      - on Tuesday morning
      - on Wednesday morning
    tr: Asansör salı günü 08.00 ile 13.00 arasında kapalı; öğleden sonra yeniden çalışacak.
    en: The work on Tuesday ends at 1 p.m., so the elevator will work again that afternoon.
  - id: q26
    skill: reading
    passage: Hi Kim, I've already cleaned the sink, and your socks are in the washing machine with mine. I wanted to take out the garbage too, but I had to hurry to work. Could you do it? Don't go shopping. I'll get bread on my way home. Ela
    prompt: Which job does Ela ask Kim to do?
    answer: take out the garbage
    distractors:
      - clean the kitchen sink
      - wash the socks
      - buy some bread
    tr: Lavabo ve çoraplar tamam, ekmeği Ela alacak; çöp Kim'e kalıyor.
    en: Ela has done the sink and the socks and will buy the bread. The garbage is Kim's job.
  - id: q27
    skill: reading
    passage: Victor was born in a small village and grew up on a farm. At eighteen, he moved to the city and found a job in a shoe factory. There he met Rosa, who worked in the office. Two years after their wedding, he started university. He retired five years ago.
    prompt: Where did Victor meet his wife?
    answer: at work
    distractors:
      - at university
      - in his village
      - at a wedding
    tr: Rosa ile fabrikada, yani iş yerinde tanışmış; üniversiteye sonra gitmiş.
    en: Rosa worked in the office of the same factory. University came later.
  - id: q28
    skill: reading
    passage: Each passenger can take one suitcase and one small bag for free. The suitcase can weigh up to 20 kilos and the small bag up to 8 kilos. If your suitcase is heavier, you will have to pay €10 for each extra kilo.
    prompt: Your suitcase weighs 22 kilos and your small bag weighs 6. What happens?
    answer: You pay €20.
    distractors:
      - You pay €10.
      - You pay €60.
      - You pay nothing.
    tr: Bavul sınırı iki kilo aşıyor; kilo başına 10 avrodan 20 avro eder.
    en: The suitcase is two kilos too heavy, and each extra kilo costs €10.
  - id: q29
    skill: reading
    passage: Thank you for renting from us. You must not smoke in the car or drive it abroad. You don't have to wash it, clean it or fill it with gas. Just phone us an hour before you bring it back, because someone has to open the gate for you.
    prompt: What must every driver do before returning the car?
    answer: call the office
    distractors:
      - wash the outside
      - go to a gas station
      - clean the seats
    tr: Arabayı getirmeden bir saat önce telefon etmek gerekiyor. Yıkamak, temizlemek ve depoyu doldurmak şart değil.
    en: Drivers must phone an hour before they return the car. Washing, cleaning and gas aren't necessary.
  - id: q30
    skill: reading
    passage: We ate here last Friday. The mushroom soup was excellent, and I've never had a better steak. It wasn't expensive, either. But we waited fifty minutes for the main course, and our waiter wasn't very polite. We didn't have enough time for dessert.
    prompt: What did the writer think of the restaurant?
    answer: The food was better than the service.
    distractors:
      - The service was better than the food.
      - The dessert was the worst part.
      - The prices were too high.
    tr: Yemekleri beğenmiş, ama çok beklemiş ve garson kibar değilmiş.
    en: The writer liked the food but waited a long time, and the waiter wasn't polite.
  - id: q31
    skill: reading
    passage: Mia, I know we agreed to go to the lake on Saturday, but I forgot that I'm seeing the dentist at noon. Why don't we go on Sunday? The weather will probably be warmer, too. I'll bring the food and my tent. Jonas
    prompt: Why can't Jonas go to the lake on Saturday?
    answer: He has an appointment.
    distractors:
      - He has to go to work.
      - The weather will be stormy.
      - His family is visiting him.
    tr: Cumartesi öğlen dişçiye gidecek (I'm seeing the dentist); bu yüzden pazar gününü öneriyor.
    en: He is seeing the dentist at noon on Saturday, so he suggests Sunday.
  - id: q32
    skill: reading
    passage: To get online, open the hotel website and type in your room number and phone number. We will send you a message with your password. You can use it for three days. If you need the printer, ask the staff at the front desk to turn it on.
    prompt: How does a guest get the internet password?
    answer: in a phone message
    distractors:
      - from the front desk staff
      - on the room key
      - from the printer
    tr: Oda ve telefon numarası yazılınca şifre mesajla gönderiliyor.
    en: The hotel sends the password to the guest's phone.
  - id: q33
    skill: reading
    passage: Don't they fit? You can return shoes and boots for up to 30 days if you haven't worn them outside. In the first week, we will give you your money back. After that, you can only choose something different at the same price. Please bring your receipt.
    prompt: Pia bought boots ten days ago. She has the receipt and hasn't worn them. What can she do?
    answer: only exchange them
    distractors:
      - get half of her money back
      - get all of her money back
      - nothing at all
    tr: Para iadesi yalnızca ilk hafta yapılıyor; sonrasında 30. güne kadar sadece değişim mümkün.
    en: She can get money back only in the first week. After ten days she can still exchange the boots.
  - id: q34
    skill: reading
    passage: Most of our hotel's breakfast is local. The honey is produced by a family in the next village, and they also make our strawberry jam. The cheese is brought from a farm in the hills. Everything is served with warm bread, which is baked in our own kitchen.
    prompt: Which food is made in the hotel?
    answer: the bread
    distractors:
      - the honey
      - the jam
      - the cheese
    tr: '"Is baked in our own kitchen" ekmeğin otelde yapıldığını gösterir.'
    en: The bread is baked in the hotel's own kitchen. The rest comes from other places.
  - id: q35
    skill: reading
    passage: Our evening English classes start on October 3. Beginners can join level one right away. We ask everyone else to take a short test first, so we can find the right class for them. Please bring a notebook. You don't have to buy a dictionary.
    prompt: What does a beginner have to do for this course?
    answer: bring a notebook
    distractors:
      - take a short test
      - buy a dictionary
      - pay by October 3
    tr: Herkes defter getirmeli. Yeni başlayanlar sınava girmiyor; sözlük almak da gerekmiyor.
    en: Everyone needs a notebook. Beginners don't take the test, and nobody has to buy a dictionary.
  - id: q36
    skill: reading
    passage: Dear Anna, I've passed my English exam, so I can work on a ship next spring! Before I start, I'd like to buy a motorcycle, but I haven't saved enough yet. As soon as the hotel closes for the winter, I'm going to stay with my parents. Keep in touch! Deniz
    prompt: What has Deniz already done?
    answer: passed a language test
    distractors:
      - bought a motorcycle
      - started work on a ship
      - saved enough money
    tr: "\"I've passed my English exam\": sınavı geçmiş. Gemi ve motosiklet ileriye dönük planlar; parası da henüz yetmiyor."
    en: Deniz has passed the English exam. The ship and the motorcycle are plans, and there isn't enough money yet.
  - id: q37
    skill: grammar
    prompt: I ___ the answer now, so please don't tell me.
    answer: know
    distractors:
      - am knowing
      - knowing
      - am know
    tr: Know bir durum fiilidir; şu an için de -ing almaz.
    en: '"Know" describes a state, not an action, so it has no -ing form here.'
  - id: q38
    skill: grammar
    prompt: Our towels are blue. The green ones are ___.
    answer: theirs
    distractors:
      - their
      - there's
      - they
    tr: Arkasından isim gelmediği için theirs (onlarınki) gerekir.
    en: 'There is no noun after the gap, so use "theirs". "Their" needs a noun: their towels.'
  - id: q39
    skill: grammar
    prompt: The last bus didn't come, ___ we had to walk home.
    answer: so
    distractors:
      - because of
      - if
      - that
    tr: Sonuç "so" (bu yüzden) ile bağlanır. "Because of" ise neden bildirir ve ardından isim gelir.
    en: '"So" introduces a result. "Because of" gives a reason and needs a noun.'
  - id: q40
    skill: grammar
    prompt: Where ___ your grandparents born?
    answer: were
    distractors:
      - did
      - was
      - have
    tr: Doğum için was/were born kullanılır; özne çoğuldur.
    en: Use "was" or "were" with "born". "Grandparents" is plural, so it takes "were".
  - id: q41
    skill: grammar
    prompt: We ___ dinner when the lights suddenly went out.
    answer: were having
    distractors:
      - are having
      - have had
      - was having
    tr: Geçmişte süren iş was/were + -ing ile anlatılır; we ile were kullanılır.
    en: Use "was" or "were" + -ing for an action in progress in the past. "We" takes "were".
  - id: q42
    skill: grammar
    prompt: This tea needs ___ honey. Just half a teaspoon, please.
    answer: a little
    distractors:
      - a few
      - many
      - a lot
    tr: Honey sayılamaz; az miktar için a little kullanılır.
    en: Honey is uncountable, so a small amount is "a little".
  - id: q43
    skill: grammar
    prompt: My cough is ___ today than it was yesterday.
    answer: worse
    distractors:
      - worst
      - more bad
      - bad
    tr: "Bad düzensizdir: bad, worse, the worst."
    en: '"Than" needs a comparative, and "bad" is irregular: bad, worse, the worst.'
  - id: q44
    skill: grammar
    prompt: August is ___ month of the year on this island.
    answer: the most crowded
    distractors:
      - the more crowded
      - most crowded than
      - more crowded
    tr: Uzun sıfatlarda "en" anlamı "the most" ile verilir.
    en: The superlative of a long adjective uses "the most".
  - id: q45
    skill: grammar
    prompt: Tom is only fifteen. He isn't ___ to rent a car.
    answer: old enough
    distractors:
      - enough old
      - too much old
      - as old
    tr: Enough sıfattan sonra gelir.
    en: '"Enough" comes after an adjective: old enough.'
  - id: q46
    skill: grammar
    prompt: How about ___ a boat on the river this afternoon?
    answer: renting
    distractors:
      - to rent
      - to renting
      - rented
    tr: '"How about"tan sonra fiil -ing alır.'
    en: '"How about" is followed by the -ing form.'
  - id: q47
    skill: grammar
    prompt: "\"It's cold in here.\" \"Is it? ___ the window for you.\""
    answer: I'll close
    distractors:
      - I close
      - I'll closing
      - I closing
    tr: O anda verilen karar ve teklif will + yalın fiille söylenir.
    en: Use "will" + the base form for an offer that you decide to make now.
  - id: q48
    skill: grammar
    prompt: There was no elevator, so yesterday we ___ carry the boxes upstairs.
    answer: had to
    distractors:
      - must
      - have to
      - must to
    tr: Geçmişteki zorunluluk had to ile anlatılır.
    en: For something that was necessary in the past, use "had to". "Must" has no past form.
  - id: q49
    skill: grammar
    prompt: You ___ swim here. It's very dangerous, and it's against the rules.
    answer: must not
    distractors:
      - don't must
      - don't have to
      - must not to
    tr: Yasak "must not" + yalın fiille anlatılır. "Don't have to" yalnızca "gerek yok" demektir.
    en: "\"Must not\" + the base form means that something is forbidden. \"Don't have to\" only means that it isn't necessary."
  - id: q50
    skill: grammar
    prompt: You have a fever. I think you should ___ in bed.
    answer: stay
    distractors:
      - to stay
      - staying
      - stayed
    tr: Should'dan sonra fiil yalın hâlde gelir.
    en: '"Should" is followed by the base form, without "to".'
  - id: q51
    skill: grammar
    prompt: My roommate is very good at ___ people's names.
    answer: remembering
    distractors:
      - remember
      - to remember
      - remembers
    tr: '"Good at" kalıbından sonra fiil -ing alır.'
    en: After "good at", use the -ing form.
  - id: q52
    skill: grammar
    prompt: Last year, they decided ___ a small café by the sea.
    answer: to open
    distractors:
      - opening
      - open
      - for opening
    tr: Decide'dan sonra to + fiil gelir.
    en: '"Decide" is followed by "to" + the verb, not by the -ing form.'
  - id: q53
    skill: grammar
    prompt: Has your brother ever ___ in a helicopter?
    answer: flown
    distractors:
      - flew
      - fly
      - flying
    tr: '"Has … ever" ile fiilin üçüncü hâli kullanılır: fly, flew, flown.'
    en: "The present perfect needs the past participle: flown."
  - id: q54
    skill: grammar
    prompt: Don't take my plate, please. I haven't finished ___.
    answer: yet
    distractors:
      - just
      - ago
      - never
    tr: Olumsuz cümlenin sonunda "henüz" anlamını yet verir.
    en: '"Yet" means "until now" and usually goes at the end of a negative sentence.'
  - id: q55
    skill: grammar
    prompt: Somebody ___ my bicycle last Saturday.
    answer: stole
    distractors:
      - has stolen
      - stolen
      - was stolen
    tr: '"Last Saturday" bitmiş bir zamandır; past simple gerekir.'
    en: '"Last Saturday" is a finished time, so use the past simple.'
  - id: q56
    skill: grammar
    prompt: Maya and I have been friends ___ we were six.
    answer: since
    distractors:
      - for
      - from
      - during
    tr: Başlangıç noktası "since" ile, süre ise "for" ile verilir.
    en: '"Since" gives the time when something started. "For" gives a length of time.'
  - id: q57
    skill: grammar
    prompt: I went to the bank ___ some dollars.
    answer: to get
    distractors:
      - for get
      - for to get
      - get
    tr: Amaç to + fiil ile anlatılır.
    en: Use "to" + the verb to say why you do something. Do not add "for".
  - id: q58
    skill: grammar
    prompt: The sofa isn't as comfortable ___ my bed.
    answer: as
    distractors:
      - than
      - like
      - from
    tr: Eşitlik karşılaştırması "as … as" ile yapılır.
    en: The pattern is "not as … as".
  - id: q59
    skill: grammar
    prompt: If you ___ now, you'll miss the last ferry.
    answer: don't leave
    distractors:
      - won't leaving
      - didn't leave
      - not leave
    tr: Gelecekle ilgili koşulda if'ten sonra geniş zaman gelir.
    en: For a real future condition, use the present simple after "if".
  - id: q60
    skill: grammar
    prompt: My father ___ have a beard, but now he doesn't.
    answer: used to
    distractors:
      - uses to
      - was used to
      - use to
    tr: Artık sürmeyen geçmiş durum used to ile anlatılır.
    en: "\"Used to\" describes something that was true in the past but isn't now."
  - id: q61
    skill: grammar
    prompt: Do you know anyone ___ can fix a washing machine?
    answer: who
    distractors:
      - which
      - he
      - what
    tr: Kişiyi tanımlayan yan cümle who ile başlar.
    en: Use "who" for people. "Which" is for things.
  - id: q62
    skill: grammar
    prompt: A lot of tea ___ near the Black Sea.
    answer: is grown
    distractors:
      - is grow
      - are grown
      - grown
    tr: Edilgen yapı is + üçüncü hâldir; tea sayılamadığı için is kullanılır.
    en: The passive is a form of "be" + the past participle. "Tea" is uncountable, so it takes "is".
  - id: q63
    skill: grammar
    prompt: The boss wants ___ early tomorrow.
    answer: us to come
    distractors:
      - that we come
      - we to come
      - us come
    tr: Birinden bir şey istemek "want + kişi + to + fiil" ile söylenir.
    en: The pattern is "want someone to do something".
  - id: q64
    skill: grammar
    prompt: I'll send you a postcard when I ___ in Lisbon.
    answer: arrive
    distractors:
      - will arrive
      - arrived
      - arriving
    tr: Zaman bildiren "when" yan cümlesinde gelecek için "will" değil, geniş zaman kullanılır.
    en: After "when" in a time clause, use the present simple for the future, not "will".
  - id: q65
    skill: grammar
    prompt: The radio is too loud. Please turn ___.
    answer: it off
    distractors:
      - off it
      - it of
      - off them
    tr: "Zamir, fiil ile off arasına girer: turn it off."
    en: A pronoun such as "it" goes between the verb and "off".
  - id: q66
    skill: grammar
    prompt: The speech was so ___ that I fell asleep.
    answer: boring
    distractors:
      - bored
      - bore
      - boringly
    tr: Duyguya yol açan şey -ing'li sıfatla anlatılır.
    en: The thing that causes the feeling takes the -ing adjective.
  - id: q67
    skill: vocabulary
    prompt: My aunt will stop working next year. She is going to ___ at sixty-five.
    answer: retire
    distractors:
      - return
      - grow up
      - earn
    tr: Retire emekli olmak demektir.
    en: To retire is to stop working because of your age.
  - id: q68
    skill: vocabulary
    prompt: There's only one pizza for the three of us, so we'll have to ___ it.
    answer: share
    distractors:
      - borrow
      - join
      - spend
    tr: Share paylaşmak demektir.
    en: To share is to give each person a part.
  - id: q69
    skill: vocabulary
    prompt: Wait until the water ___, and then add the pasta.
    answer: boils
    distractors:
      - bakes
      - burns
      - mixes
    tr: Su için "kaynamak" boil ile söylenir.
    en: Water boils when it is very hot and makes bubbles.
  - id: q70
    skill: vocabulary
    prompt: Could you cut me a thin ___ of cheese?
    answer: slice
    distractors:
      - jar
      - basket
      - spoon
    tr: Slice dilim demektir.
    en: A slice is a thin, flat piece.
  - id: q71
    skill: vocabulary
    prompt: How much does this package ___? – About two kilos.
    answer: weigh
    distractors:
      - count
      - pack
      - fit
    tr: Weigh "ağırlığında olmak" demektir.
    en: Use "weigh" to ask or say how heavy something is.
  - id: q72
    skill: vocabulary
    prompt: Our train is late. There is a ___ of forty minutes.
    answer: delay
    distractors:
      - late
      - degree
      - speed
    tr: Delay gecikme, rötar demektir.
    en: A delay is the time that you wait when something is late.
  - id: q73
    skill: vocabulary
    prompt: I have an ___ with the eye doctor at half past three.
    answer: appointment
    distractors:
      - anniversary
      - entrance
      - advice
    tr: Appointment doktor gibi biriyle alınan randevudur.
    en: An appointment is a meeting at a fixed time.
  - id: q74
    skill: vocabulary
    prompt: I can't see the road because the ___ is so thick this morning.
    answer: fog
    distractors:
      - wind
      - temperature
      - sun
    tr: Fog sis demektir.
    en: Fog is low cloud that makes it hard to see.
  - id: q75
    skill: vocabulary
    prompt: I won't tell anybody your secret. I ___!
    answer: promise
    distractors:
      - prepare
      - prefer
      - produce
    tr: Promise söz vermek demektir.
    en: To promise is to say that you will certainly do something.
  - id: q76
    skill: vocabulary
    prompt: You can get this medicine at the ___ on the corner.
    answer: pharmacy
    distractors:
      - bakery
      - library
      - farm
    tr: Pharmacy eczane demektir.
    en: A pharmacy is a store that sells medicine.
  - id: q77
    skill: vocabulary
    prompt: In her new job, she ___ two thousand euros a month.
    answer: earns
    distractors:
      - wins
      - passes
      - becomes
    tr: Çalışarak para kazanmak earn, yarışta kazanmak win ile söylenir.
    en: You earn money by working. You win a game or a prize.
  - id: q78
    skill: vocabulary
    prompt: I've never left my own country, but I'd love to work ___.
    answer: abroad
    distractors:
      - foreign
      - local
      - stranger
    tr: '"Abroad" yurt dışında demektir. "Foreign" (yabancı) ise sıfattır ve bir isimle kullanılır.'
    en: '"Abroad" means in another country. "Foreign" is an adjective: a foreign country.'
  - id: q79
    skill: vocabulary
    prompt: Stop that man! He's a ___! He took my handbag!
    answer: thief
    distractors:
      - coach
      - passenger
      - beginner
    tr: Thief hırsız demektir.
    en: A thief is a person who steals.
  - id: q80
    skill: vocabulary
    prompt: Put the letter in the ___ and write the address on the front.
    answer: envelope
    distractors:
      - stamp
      - keyboard
      - dictionary
    tr: Envelope zarf, stamp pul demektir.
    en: An envelope is the paper cover for a letter.
  - id: q81
    skill: vocabulary
    prompt: This warm sweater is made of ___ from our own sheep.
    answer: wool
    distractors:
      - cotton
      - silk
      - wood
    tr: Wool yün demektir; wood (tahta) ile karıştırmayın.
    en: Wool is the soft hair of sheep.
  - id: q82
    skill: vocabulary
    prompt: These pants are too ___. They fall down when I walk.
    answer: loose
    distractors:
      - tight
      - lost
      - lose
    tr: Loose bol, tight dar demektir.
    en: Loose clothes are too big for you.
  - id: q83
    skill: vocabulary
    prompt: My battery is almost dead. Where can I ___ my phone?
    answer: plug in
    distractors:
      - download
      - fill in
      - turn off
    tr: Plug in fişe takmak demektir.
    en: To plug in is to connect something to electricity.
  - id: q84
    skill: vocabulary
    prompt: Please ___ on the door before you go into the office.
    answer: knock
    distractors:
      - cross
      - drop
      - climb
    tr: Knock kapıyı çalmak demektir.
    en: To knock is to hit a door so that people know you are there.
  - id: q85
    skill: vocabulary
    prompt: It's midnight and my daughter isn't home yet. I'm very ___ about her.
    answer: worried
    distractors:
      - careful
      - strange
      - dangerous
    tr: '"Worried about" biri için endişeli olmak demektir.'
    en: You are worried when you think that something bad may happen.
  - id: q86
    skill: vocabulary
    prompt: Sorry, I made a ___. Your room is 23, not 32.
    answer: mistake
    distractors:
      - wrong
      - "false"
      - surprise
    tr: Hata yapmak "make a mistake" kalıbıyla söylenir.
    en: To make a mistake is to do or say something wrong.
  - id: q87
    skill: vocabulary
    prompt: I need a ___ to climb up to the roof.
    answer: ladder
    distractors:
      - hammer
      - letter
      - floor
    tr: Ladder taşınabilir merdivendir.
    en: A ladder has steps and helps you reach high places.
  - id: q88
    skill: vocabulary
    prompt: I don't understand this rule. Can you ___ it to me?
    answer: explain
    distractors:
      - exchange
      - improve
      - practice
    tr: Explain açıklamak demektir.
    en: To explain is to make something easy to understand.
  - id: q89
    skill: vocabulary
    prompt: Ben always says "please" and "thank you". He's a very ___ boy.
    answer: polite
    distractors:
      - lucky
      - famous
      - single
    tr: Polite kibar demektir.
    en: A polite person has good manners.
  - id: q90
    skill: vocabulary
    prompt: I ___ fifty euros every week because I want to buy a car next year.
    answer: save
    distractors:
      - miss
      - spend
      - lose
    tr: Save para biriktirmek demektir.
    en: To save money is to keep it for later.
