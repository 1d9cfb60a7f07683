questions:
  - id: q1
    skill: listening
    audioText: Sorry! There were so many cars on the road that the trip took an hour. I heard my alarm and caught the usual bus.
    prompt: Why was the speaker late this morning?
    answer: The roads were very busy.
    distractors:
      - The alarm didn't ring.
      - The bus left early.
      - The bus didn't come.
    tr: Alarmı duymuş, otobüse de yetişmiş ama yol arabalarla doluymuş.
    en: The speaker woke up and caught the bus, but the road was full of cars.
  - id: q2
    skill: listening
    audioText: That bicycle belongs to the woman who lives in the next apartment. Mine is in the garage, and my son keeps his on the balcony.
    prompt: Where is the speaker's own bicycle?
    answer: in the garage
    distractors:
      - on the balcony
      - in the apartment
      - at a neighbor's
    tr: '"Mine is in the garage": konuşanın bisikleti garajda. Balkondaki oğlunun.'
    en: "\"Mine is in the garage.\" The son's bicycle is on the balcony."
  - id: q3
    skill: listening
    audioText: Leo hurt his finger while he was washing a glass. So I had to cut the bread and open the jar of jam for him.
    prompt: What was Leo doing when he hurt himself?
    answer: washing a glass
    distractors:
      - cutting some bread
      - opening a jar
      - closing a window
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
    prompt: What was better about the black laptop?
    answer: the price and the screen
    distractors:
      - the price and the weight
      - the weight and the battery
      - the price and the battery
    tr: Siyah olan daha ucuz ve ekranı daha büyüktü; hafif olan gri.
    en: The black one was cheaper and had a bigger screen. The gray one is lighter.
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
      - gate 40, 7:15
    tr: Uçak artık 6.50'de (six fifty), 14 (fourteen) numaralı kapıdan kalkıyor.
    en: The flight now leaves at six fifty from gate fourteen.
  - id: q8
    skill: listening
    audioText: I'm working late on Monday and Tuesday, and I'm going to the theater on Thursday. I'm not doing anything on the evening before that.
    prompt: On which evening can the speaker meet?
    answer: Wednesday
    distractors:
      - Friday
      - Tuesday
      - Thursday
    tr: Pazartesi, salı ve perşembe için planı var; yalnızca çarşamba boş.
    en: The speaker has plans on Monday, Tuesday and Thursday.
  - id: q9
    skill: listening
    audioText: Tomorrow will start with fog. We'll see a little sun at about eleven, but there will probably be a storm after lunch.
    prompt: When will there be some sun tomorrow?
    answer: late in the morning
    distractors:
      - early in the day
      - just after lunch
      - in the evening
    tr: Güneş on bir civarında görünecek; gün sisle başlayacak.
    en: There will be a little sun at about eleven.
  - id: q10
    skill: listening
    audioText: I'll send someone to fix the lamp right away, sir. I'm afraid the mirror and the television will have to wait until tomorrow.
    prompt: What will the hotel fix today?
    answer: the lamp
    distractors:
      - the mirror
      - the shower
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
    prompt: When should the customer take the pills?
    answer: morning and night, after food
    distractors:
      - morning and night, before food
      - three times a day, after food
      - three times a day, before food
    tr: Sabah ve gece birer hap alınacak; önce bir şey yemek gerekiyor.
    en: Take one in the morning and one at night, and eat something first.
  - id: q13
    skill: listening
    audioText: The soup was lovely, thanks. We'll think about dessert later. Oh, I've just dropped my fork. Could I have another one?
    prompt: What does the customer ask the waiter to bring?
    answer: another fork
    distractors:
      - another spoon
      - the dessert menu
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
    prompt: What did Nadia's parents want her to be?
    answer: a lawyer
    distractors:
      - a nurse
      - a doctor
      - a pilot
    tr: Ailesi avukat olmasını istemiş. Nadia hemşire ve pilot olmak istiyor.
    en: Her parents wanted her to become a lawyer. She is a nurse and wants to fly.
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
      - the passport and the keys
      - the wallet and the money
      - the keys and the phone
    tr: Çanta, pasaport ve cüzdan bulunmuş; yalnızca para yok.
    en: The bag, the passport and the wallet came back. Only the money is gone.
  - id: q19
    skill: listening
    audioText: I've lived in this city for eight years. I worked in a factory for five, and then I started at this office three years ago.
    prompt: How long did the speaker work in a factory?
    answer: for five years
    distractors:
      - for three years
      - for eight years
      - for two years
    tr: Fabrikada beş yıl çalışmış; üç yıldır ofiste, sekiz yıldır bu şehirde.
    en: The factory job lasted five years. Three is the office, and eight is the city.
  - id: q20
    skill: listening
    audioText: I bought my son a wooden toy. My daughter already has a lot of rings, so I got her a necklace. It's made of silver.
    prompt: Why did the speaker choose a necklace for his daughter?
    answer: She already has many rings.
    distractors:
      - She has lost her old one.
      - She is too old for toys.
      - She asked him for one.
    tr: Kızının zaten çok yüzüğü olduğu için kolye almış.
    en: She "already has a lot of rings", so he got her something different.
  - id: q21
    skill: listening
    audioText: I like the color of these jeans, and the legs aren't too long. But they aren't big enough for me. I can't sit down in them!
    prompt: Why is the customer returning the jeans?
    answer: They are too small.
    distractors:
      - They are too short.
      - They are too long.
      - They are too dark.
    tr: '"Not big enough" yeterince büyük değil, yani dar demektir.'
    en: '"Not big enough" means that they are too tight.'
  - id: q22
    skill: listening
    audioText: Walk along the river, past the church, and then cross the bridge. You'll see a statue there. The subway entrance is right next to it.
    prompt: Where is the subway entrance?
    answer: next to a statue
    distractors:
      - next to a church
      - under the bridge
      - across from the church
    tr: Kilise geçilecek, köprüden karşıya geçilecek; giriş heykelin yanında.
    en: You pass the church and cross the bridge. The entrance is next to the statue.
  - id: q23
    skill: listening
    audioText: If it's dry, we'll climb the hill and have a picnic. If it isn't, we won't stay at the hotel. We'll go to the castle.
    prompt: What will the friends do if the weather is bad?
    answer: visit a castle
    distractors:
      - visit a museum
      - go to a restaurant
      - stay at the hotel
    tr: Hava kuru olmazsa otelde kalmayıp kaleye gidecekler.
    en: If it rains, they will go to the castle and not stay at the hotel.
  - id: q24
    skill: listening
    audioText: Omar, you work fast, you carry the trays carefully and you always look tidy. I'd just like you to talk to customers more clearly.
    prompt: What does the manager want Omar to improve?
    answer: the way he speaks
    distractors:
      - the way he carries trays
      - the way he looks
      - the speed of his work
    tr: 'Yönetici yalnızca daha anlaşılır konuşmasını istiyor: "more clearly".'
    en: The manager only asks him to talk more clearly.
  - id: q25
    skill: reading
    passage: Dear neighbors, workers are coming to fix the elevator on Tuesday. You won't be able to use it from 8 a.m. to 1 p.m. If you need help with heavy bags, call Mr. Reed by Monday evening. You don't have to move your cars.
    prompt: What should people do by Monday evening?
    answer: call if they need help
    distractors:
      - move their cars
      - take their bags downstairs
      - leave a key with Mr. Reed
    tr: Ağır çantalar için yardım isteyenler pazartesi akşamına kadar aramalı. Arabaları çekmek gerekmiyor.
    en: People who need help with bags should call by Monday evening. The cars can stay.
  - id: q26
    skill: reading
    passage: Hi Kim, I've already taken out the garbage, and your socks are in the washing machine with mine. I wanted to clean the sink too, but I had to hurry to work. Could you do it? Don't go shopping. I'll get bread on my way home. Ela
    prompt: Which job does Ela ask Kim to do?
    answer: clean the kitchen sink
    distractors:
      - take out the garbage
      - wash the socks
      - buy some bread
    tr: Ela evyeyi temizleyemeden çıkmış; "Could you do it?" bunu kastediyor.
    en: Ela had no time for the sink. "Could you do it?" means that job.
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
    passage: Each passenger can take one suitcase and one small bag for free. The suitcase can weigh up to 20 kilos and the small bag up to 8 kilos. If your suitcase is heavier, you will have to pay €20 for each extra kilo.
    prompt: Your suitcase weighs 22 kilos and your small bag weighs 6. What happens?
    answer: You pay €40.
    distractors:
      - You pay €20.
      - You pay €10.
      - You pay nothing.
    tr: Bavul iki kilo fazla ve her fazla kilo 20 avro.
    en: The suitcase is two kilos too heavy, and each extra kilo costs €20.
  - id: q29
    skill: reading
    passage: Thank you for renting from us. You must not smoke in the car or drive it abroad. You don't have to wash it, fill it with gas or phone us before you bring it back. Just brush the seats and the floor, because the next driver won't want your sand.
    prompt: What must every driver do before returning the car?
    answer: clean the inside of it
    distractors:
      - wash the outside
      - go to a gas station
      - call the office
    tr: Koltuklardaki ve yerdeki kum temizlenmeli; diğerleri gerekli değil.
    en: Drivers must brush the seats and the floor. They don't have to do the other things.
  - id: q30
    skill: reading
    passage: We ate here last Friday. I've never had a better steak, and our waiter was very polite. We waited thirty minutes for a table, but we didn't mind, because the garden is lovely. I only stopped smiling when I saw the bill. We didn't have enough money for a taxi home.
    prompt: What didn't the writer like at the restaurant?
    answer: the price
    distractors:
      - the waiter
      - the steak
      - the long wait
    tr: Yemek ve servis iyiymiş ama hesap çok yüksek gelmiş.
    en: The food and the service were good, but the bill was too high.
  - id: q31
    skill: reading
    passage: Mia, I know we agreed to go to the lake on Saturday, but I forgot that I'm seeing the dentist at noon. Why don't we go on Sunday? The weather will probably be warmer, too. I'll bring the food and my tent. Jonas
    prompt: Why can't Jonas go to the lake on Saturday?
    answer: He has to see a dentist.
    distractors:
      - He has to go to work.
      - His car is at the garage.
      - His parents are visiting.
    tr: Cumartesi öğlen dişçiye gidecek (I'm seeing the dentist); bu yüzden pazar gününü öneriyor.
    en: He is seeing the dentist at noon on Saturday, so he suggests Sunday.
  - id: q32
    skill: reading
    passage: To get online, open the hotel website and type in your room number and phone number. We will send you a message with your password. You can use it for three days. If you need the printer, ask the staff at the front desk to turn it on.
    prompt: What does a guest have to type in to get a password?
    answer: a room number and a phone number
    distractors:
      - a room number and a last name
      - a last name and an email address
      - an email address and a room number
    tr: Sitede oda numarası ve telefon numarası yazılır; şifre mesajla gelir.
    en: The guest types in a room number and a phone number.
  - id: q33
    skill: reading
    passage: Don't they fit? You can return sale shoes and boots for up to 30 days if you haven't worn them outside. In the first week, we will give you all your money back. After that, you will get only 50 percent. We don't exchange sale items. Please bring your receipt.
    prompt: Pia bought boots ten days ago. She has the receipt and hasn't worn them. What can she do?
    answer: get half of her money back
    distractors:
      - only exchange them
      - get all her money back
      - nothing at all
    tr: İlk haftadan sonra paranın yalnızca yarısı iade ediliyor.
    en: After the first week, the store gives back only 50 percent.
  - id: q34
    skill: reading
    passage: Most of our hotel's breakfast is local. The honey is produced by a family in the next village, and they also make our strawberry jam. The bread is brought from town while it is still warm. Try it with our white cheese, which is prepared in our own kitchen.
    prompt: Which food is made in the hotel?
    answer: the cheese
    distractors:
      - the honey
      - the jam
      - the bread
    tr: Peynir otelin kendi mutfağında yapılıyor; diğerleri dışarıdan geliyor.
    en: The cheese is made in the hotel's own kitchen.
  - id: q35
    skill: reading
    passage: Our evening English classes start on October 3, and you can pay at the end of the month. Beginners can join level one right away. We ask everyone else to take a short test first. We will give you a notebook, but all students must buy their own dictionary.
    prompt: What does a beginner have to do for this course?
    answer: buy a dictionary
    distractors:
      - take a short test
      - bring a notebook
      - pay by October 3
    tr: Herkesin sözlük alması gerekiyor. Yeni başlayanlar sınava girmiyor, defteri kurs veriyor.
    en: Every student must buy a dictionary. Beginners take no test, and notebooks are free.
  - id: q36
    skill: reading
    passage: Dear Anna, I've finally got my motorcycle! I saved for a year to pay for it. I'd like to work on a ship next spring, but I haven't taken my English exam yet. As soon as the hotel closes for the winter, I'm going to stay with my parents and study. Keep in touch! Deniz
    prompt: What has Deniz already done?
    answer: bought a motorcycle
    distractors:
      - passed an exam
      - found a new job
      - moved back home
    tr: Deniz motosikleti almış. Sınav, taşınma ve yeni iş henüz gerçekleşmedi.
    en: Deniz has bought the motorcycle. The exam, the move and the job are in the future.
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
